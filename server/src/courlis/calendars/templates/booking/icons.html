{# Lucide icons (ISC licence). #}
{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {%- if name == "clock" %}<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>
  {%- elif name == "video" %}<path d="m16 13 5.2 3.5a.5.5 0 0 0 .8-.4V7.9a.5.5 0 0 0-.8-.4L16 10.5"/><rect x="2" y="6" width="14" height="12" rx="2"/>
  {%- elif name == "globe" %}<circle cx="12" cy="12" r="10"/><path d="M12 2a14.5 14.5 0 0 0 0 20 14.5 14.5 0 0 0 0-20M2 12h20"/>
  {%- elif name == "calendar" %}<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M8 2v4M16 2v4M3 10h18"/>
  {%- elif name == "user" %}<circle cx="12" cy="8" r="5"/><path d="M20 21a8 8 0 0 0-16 0"/>
  {%- elif name == "map-pin" %}<path d="M20 10c0 6-8 12-8 12s-8-6-8-12a8 8 0 0 1 16 0"/><circle cx="12" cy="10" r="3"/>
  {%- elif name == "alert" %}<path d="m21.7 18-8-14a2 2 0 0 0-3.5 0l-8 14A2 2 0 0 0 4 21h16a2 2 0 0 0 1.7-3M12 9v4M12 17h.01"/>
  {%- elif name == "check" %}<path d="M20 6 9 17l-5-5"/>
  {%- elif name == "x" %}<path d="M18 6 6 18M6 6l12 12"/>
  {%- elif name == "chevron-left" %}<path d="m15 18-6-6 6-6"/>
  {%- elif name == "chevron-right" %}<path d="m9 18 6-6-6-6"/>
  {%- endif -%}
</svg>
{%- endmacro %}
