{% from "booking/icons.html" import icon %}
<div id="times" class="stack" data-region>
  <input type="hidden" name="timezone" value="{{ picker.zone.key }}">
  <input type="hidden" name="date" value="{{ picker.selected_day or picker.month }}">
  {% if errors.start %}
    <p class="notice" role="alert" tabindex="-1" autofocus>{{ icon("alert") }} {{ errors.start }}</p>
  {% endif %}
  {% if picker.selected_day %}
    <fieldset>
      <legend class="label">{{ wording.format_day(picker.selected_day) }}</legend>
      <div class="slots">
        {% set weekday = wording.format_day(picker.selected_day, "EEEE") %}
        {% for start in picker.starts_by_day[picker.selected_day] %}
          {% set time = wording.format_clock_time(start, picker.zone) %}
          <label class="slot">
            <input type="radio" name="start" value="{{ start.isoformat() }}" required
              data-submit-label="{{ _('Book %(weekday)s at %(time)s', weekday=weekday, time=time) }}"
              {{ "checked" if request.form.start == start.isoformat() }}>
            <span>{{ time }}</span>
          </label>
        {% endfor %}
      </div>
    </fieldset>
  {% else %}
    <p class="card" role="status">{{ _("There are no free times this month.") }}</p>
  {% endif %}
</div>
