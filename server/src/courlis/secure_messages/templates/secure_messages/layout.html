{% extends "page.html" %}
{% block title %}{{ _("Encrypted message") }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('secure_message_pages.static', filename='secure_message.css') }}">
{% endblock %}
