{% extends "page.html" %}
{% set content_url = url_for('.send_attachment', token=token) %}
{% block title %}{{ attachment.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('.static', filename='attachment.css') }}">{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  {% if is_viewable and attachment.content_type.startswith('image/') %}
    <img class="file-preview" src="{{ content_url }}" alt="">
  {% else %}
    <svg class="file-icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M6 2h9l5 5v13a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zM14 2v6h6M8 13h8M8 17h8"/></svg>
  {% endif %}
  <p class="label">{{ _("Shared by %(name)s", name=attachment.message.from_name or attachment.message.from_address) }}</p>
  <h1>{{ attachment.name }}</h1>
  <p class="caption">
    {% if attachment.size >= 1048576 %}{{ _("%(size)s MB", size=(attachment.size / 1048576) | round | int) }}
    {% else %}{{ _("%(size)s KB", size=(attachment.size / 1024) | round(method='ceil') | int) }}{% endif %}
  </p>
  <div class="stack">
    {% if is_viewable %}<a class="button button-primary" href="{{ content_url }}">{{ _("View the file") }}</a>{% endif %}
    <a class="button {{ '' if is_viewable else 'button-primary' }}" href="{{ content_url }}?download">{{ _("Download") }}</a>
  </div>
  {% if attachment.message.tracked %}
    <p class="caption">{{ _("The sender can see that this page was opened, unless you refused tracking with the link at the end of their email.") }}</p>
  {% endif %}
{% endblock %}
