{% from "booking/icons.html" import icon %}
<ul class="card stack summary">
  {% if event.user.name or event.user.company %}
    <li>{{ icon("user") }} {{ [event.user.name, event.user.company] | select | join(" · ") }}</li>
  {% endif %}
  <li>{{ icon("calendar") }} <span class="event-time {{ 'cancelled' if event.cancelled_at }}">{{ wording.format_event_time(event) }}</span></li>
  {% if event.location %}<li>{{ icon("map-pin") }} {{ event.location }}</li>{% endif %}
  {% if event.video_room %}<li>{{ icon("video") }} <a href="{{ event.video_room }}">{{ _("Open the video room") }}</a></li>{% endif %}
</ul>
