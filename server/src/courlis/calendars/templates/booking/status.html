{% extends "booking/layout.html" %}
{% from "booking/icons.html" import icon %}
{% block title %}
  {%- if event.cancelled_at %}{{ _("Meeting cancelled") }}
  {%- elif is_over %}{{ _("This meeting is over") }}
  {%- else %}{{ _("You’re booked") }}{% endif -%}
{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  <span class="avatar status-icon {{ 'confirmed' if not event.cancelled_at }}">{{ icon("x" if event.cancelled_at else "check") }}</span>
  <h1>{{ self.title() }}</h1>
  {% if is_cancellable and event.attendee_email %}
    <p>{{ _("Your confirmation goes to %(address)s.", address=event.attendee_email) }}</p>
  {% endif %}
  {% include "booking/summary.html" %}
  {% if is_cancellable %}
    <a class="button button-primary" href="{{ url_for('.download_booking', token=event.booking_token) }}">{{ _("Add to my calendar") }}</a>
    <div class="actions">
      {% if page_url %}
        <a class="button" href="{{ url_for('.show_reschedule_form', token=event.booking_token) }}">{{ _("Reschedule") }}</a>
      {% endif %}
      <a class="button" href="{{ url_for('.show_cancellation_form', token=event.booking_token) }}">{{ _("Cancel") }}</a>
    </div>
  {% elif page_url and (event.cancelled_at or is_over) %}
    <a class="button" href="{{ page_url }}">{{ _("Book another time") }}</a>
  {% endif %}
{% endblock %}
