{% extends "page.html" %}
{% set status_names = {"submitted": _("To post"), "posted": _("Posted"), "delivered": _("Delivered"), "returned": _("Returned to sender"), "failed": _("Failed")} %}
{% block title %}{{ _("Mailroom") }}{% endblock %}
{% block content %}
  <p class="label">{{ _("Mailroom") }} · {{ letter.reference }}</p>
  <h1>{{ status_names[letter.status] }}</h1>
  {% if has_error %}
    <p class="notice notice-error" role="alert">{{ _("Nothing was recorded. Check that the step is still open, that its field is filled in, and that the scan is a readable PDF without a password.") }}</p>
  {% endif %}
  <div class="card stack">
    <p>{% for line in recipient_lines %}{{ line }}<br>{% endfor %}</p>
    {% if letter.provider_ref %}<p class="label">{{ letter.provider_ref }}</p>{% endif %}
    {% if letter.status == "submitted" %}
      <a href="{{ url_for('.download_letter', token=token) }}">{{ _("Download the letter") }}</a>
    {% endif %}
  </div>
  {% for status in next_statuses %}
    <form class="card stack" method="post" enctype="multipart/form-data">
      <label class="field">
        {% if status == "posted" %}
          <span class="label">{{ _("Tracking number") }}</span><input name="trackingNumber" maxlength="40" required>
        {% elif status == "delivered" %}
          <span class="label">{{ _("Scanned acknowledgement (PDF)") }}</span><input name="file" type="file" accept="application/pdf" required>
        {% else %}
          <span class="label">{{ _("Reason, shown to the sender") }}</span><input name="note" maxlength="200" required>
        {% endif %}
      </label>
      <button class="button {{ 'button-primary' if loop.first }}" name="status" value="{{ status }}">{{ _("Record: %(status)s", status=status_names[status]) }}</button>
    </form>
  {% endfor %}
{% endblock %}
