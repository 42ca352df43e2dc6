{% extends "page.html" %}
{% block title %}{{ _("Email tracking") }}{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  <p class="label">{{ _("Your choice") }}</p>
  <h1>{{ _("Email tracking") }}</h1>
  <p>{{ wording }}</p>
  {% if is_refused %}
    <p class="notice notice-success" role="status">{{ _("Tracking is off. Nothing more is recorded, including for emails already sent.") }}</p>
  {% elif is_allowed %}
    <p class="notice notice-success" role="status">{{ _("Tracking is allowed. You can change your mind here at any time.") }}</p>
  {% endif %}
  <form method="post" class="stack">
    {% if not is_refused %}
      <button class="button" name="answer" value="refuse">{{ _("Refuse tracking") }}</button>
    {% endif %}
    {% if has_one_recipient and not is_allowed %}
      <button class="button" name="answer" value="allow">{{ _("Allow tracking") }}</button>
    {% endif %}
  </form>
  <p class="caption">{{ _("Your choice applies to this sender, for every address that this email went to. You will still receive their emails, and their links keep working.") }}</p>
{% endblock %}
