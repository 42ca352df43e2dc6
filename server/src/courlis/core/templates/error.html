{% extends "page.html" %}
{% block title %}
  {%- if status_code == 404 %}{{ _("This page doesn’t exist") }}
  {%- elif status_code == 429 %}{{ _("Too many attempts") }}
  {%- else %}{{ _("Something went wrong") }}{% endif -%}
{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  <p class="label">{{ status_code }}</p>
  <h1>{{ self.title() }}</h1>
  {% if status_code == 404 %}
    <p>{{ _("The link may be incomplete or no longer in use. Ask the sender for a new one.") }}</p>
  {% else %}
    <p>{{ _("Please try again in a few minutes.") }}</p>
  {% endif %}
{% endblock %}
