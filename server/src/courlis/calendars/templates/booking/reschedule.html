{% extends "booking/picker_layout.html" %}
{% block title %}{{ _("Pick a new time") }}{% endblock %}
{% block submit_label %}{{ _("Move the meeting") }}{% endblock %}
{% block details %}
  <h2 class="label">{{ _("Currently booked") }}</h2>
  {% include "booking/summary.html" %}
  <a class="button" href="{{ event.booking_url }}">{{ _("Keep this time") }}</a>
{% endblock %}
