{% extends "booking/layout.html" %}
{% block title %}{{ _("Cancel this meeting?") }}{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  {% include "booking/summary.html" %}
  <form method="post" class="stack">
    <button class="button button-destructive">{{ _("Cancel the meeting") }}</button>
    <a class="button" href="{{ event.booking_url }}">{{ _("Keep the meeting") }}</a>
  </form>
{% endblock %}
