{% extends "secure_messages/layout.html" %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
{% set message = secure_message.message %}
<div class="lock-badge">{% include "secure_messages/lock_icon.html" %}</div>
<h1>{{ _("Encrypted message") }}</h1>
<p>{{ _("Enter the PIN that %(sender)s gave you.", sender=message.from_name or message.from_address) }}</p>
<form class="card stack" method="post" action="{{ url_for('.open_secure_message', token=secure_message.token) }}">
  <div class="field">
    <label class="label" for="pin">{{ _("6-digit PIN") }}</label>
    <input id="pin" name="pin" inputmode="numeric" autocomplete="off" placeholder="······" required autofocus
           aria-describedby="pin-status" {% if error_code %}aria-invalid="true"{% endif %}>
    <div id="pin-status">
      {% if error_code == "wrong_pin" %}
      <p class="field-error" role="alert">{{ _("That PIN isn’t right.") }}</p>
      {% elif error_code == "malformed_pin" %}
      <p class="field-error" role="alert">{{ _("The PIN has 6 digits.") }}</p>
      {% elif error_code == "expired_grant" %}
      <p class="field-error" role="alert">{{ _("Enter the PIN again to download this file.") }}</p>
      {% endif %}
      <p class="caption">{{ ngettext("%(num)d attempt left before the message locks.", "%(num)d attempts left before the message locks.", secure_message.remaining_attempts) }}</p>
    </div>
  </div>
  <button class="button button-primary">{{ _("Open the message") }}</button>
</form>
{% endblock %}
