{% from "booking/icons.html" import icon %}
{% macro build_day_url(day) %}?{{ {"date": day, "timezone": picker.zone.key} | urlencode }}{% endmacro %}
{% macro render_month_link(month, icon_name, label) %}
  {% if month %}
    <a id="{{ icon_name }}" class="month-link" href="{{ build_day_url(month) }}" aria-label="{{ label }}">{{ icon(icon_name) }}</a>
  {% else %}
    <span class="month-link">{{ icon(icon_name) }}</span>
  {% endif %}
{% endmacro %}
<nav id="month" class="card month" aria-labelledby="month-name" tabindex="-1" data-region>
  <div class="month-header">
    {{ render_month_link(picker.previous_month, "chevron-left", _("Previous month")) }}
    <h2 id="month-name">{{ wording.format_day(picker.month, "LLLL y") | capitalize }}</h2>
    {{ render_month_link(picker.next_month, "chevron-right", _("Next month")) }}
  </div>
  <div class="days">
    {% for day in picker.weeks[0] %}<span class="label" aria-hidden="true">{{ wording.format_day(day, "EEEEE") }}</span>{% endfor %}
    {% for week in picker.weeks %}
      {% for day in week %}
        {% if day in picker.starts_by_day %}
          <a id="day-{{ day }}" class="day" href="{{ build_day_url(day) }}" aria-label="{{ wording.format_day(day) }}" {% if day == picker.selected_day %}aria-current="date"{% endif %}>{{ day.day }}</a>
        {% else %}
          <span class="day" aria-hidden="true">{{ day.day if day.month == picker.month.month }}</span>
        {% endif %}
      {% endfor %}
    {% endfor %}
  </div>
</nav>
