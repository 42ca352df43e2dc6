{% extends "booking/picker_layout.html" %}
{% block title %}{{ _("Book a meeting") }}{% endblock %}
{% block submit_label %}{{ _("Book this meeting") }}{% endblock %}
{% block details %}
  {% macro render_field(name, label) %}
    <div class="field">
      <label class="label" for="{{ name }}">{{ label }}</label>
      {% set error_attributes = {"aria-invalid": "true", "aria-describedby": name ~ "-error", "autofocus": ""} %}
      {{ caller(dict(error_attributes if name in errors else {}, id=name, name=name) | xmlattr) }}
      {% if name in errors %}<p id="{{ name }}-error" class="field-error">{{ errors[name] }}</p>{% endif %}
    </div>
  {% endmacro %}
  {% call(attributes) render_field("name", _("Your name")) %}
    <input {{ attributes }} value="{{ request.form.name }}" autocomplete="name" maxlength="200" required>
  {% endcall %}
  {% call(attributes) render_field("email", _("Email address")) %}
    <input {{ attributes }} value="{{ request.form.email }}" type="email" autocomplete="email" maxlength="254" required>
  {% endcall %}
  {% call(attributes) render_field("phone", _("Mobile, for a reminder (optional)") if page.sms_reminder and page.is_sms_available else _("Phone (optional)")) %}
    <input {{ attributes }} value="{{ request.form.phone }}" type="tel" autocomplete="tel" maxlength="40">
  {% endcall %}
  {% call(attributes) render_field("notes", _("Message (optional)")) %}
    <textarea {{ attributes }} rows="2" maxlength="2000">{{ request.form.notes }}</textarea>
  {% endcall %}
  <label class="consent caption">
    <input type="checkbox" name="allowsTracking" {{ "checked" if request.form.allowsTracking }}>
    <span>{{ tracking_wording }} {{ _("(optional)") }}</span>
  </label>
{% endblock %}
