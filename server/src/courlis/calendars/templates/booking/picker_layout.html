{# The script replaces each element that has `data-region` when the day or time zone changes. #}
{% extends "booking/layout.html" %}
{% from "booking/icons.html" import icon %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="{{ url_for('.static', filename='slot_picker.css') }}">
<script type="module" src="{{ url_for('.static', filename='slot_picker.js') }}"></script>
{% endblock %}
{% block main_class %}page picker-page{% endblock %}
{% block content %}
  <header class="host">
    <span class="avatar" aria-hidden="true">{{ wording.get_initials(page.user.name or page.user.company) or icon("calendar") }}</span>
    <div>
      <p class="caption">{{ [page.user.name, page.user.company] | select | join(" · ") }}</p>
      <h1>{{ self.title() }}</h1>
    </div>
  </header>

  <form id="timezone-form" class="facts" action="{{ request.path }}">
    <span>{{ icon("clock") }} {{ page.slot_minutes }} min</span>
    {% if page.has_video %}<span>{{ icon("video") }} {{ _("Video") }}</span>{% endif %}
    <label>
      {{ icon("globe") }}
      <select id="timezone" name="timezone" aria-label="{{ _('Time zone') }}" {{ "data-is-default" if not (event or request.values.timezone) }}>
        {%- for name in picker.timezone_names %}<option value="{{ name }}"{{ " selected" if name == picker.zone.key }}>{{ wording.format_zone(name) }}</option>{% endfor -%}
      </select>
    </label>
    <noscript><button class="button">{{ _("Apply") }}</button></noscript>
  </form>

  <form id="booking-form" class="picker" method="post" action="{{ request.path }}">
    {% include "booking/month.html" %}
    {% include "booking/times.html" %}
    <div class="details">
      {% block details %}{% endblock %}
      <button id="submit-button" class="button button-primary" data-default-label="{{ self.submit_label() }}">{% block submit_label %}{% endblock %}</button>
    </div>
  </form>
{% endblock %}
