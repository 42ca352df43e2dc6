{% extends "page.html" %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('.static', filename='booking.css') }}">
{% endblock %}
