{% extends "secure_messages/layout.html" %}
{% block main_class %}page message-page{% endblock %}
{% block content %}
{% set message = secure_message.message %}
<p class="label lock-label">{% include "secure_messages/lock_icon.html" %}{{ _("Encrypted message") }}</p>
<h1>{{ message.subject or _("Encrypted message") }}</h1>
<p><span class="sender">{{ message.from_name }}</span> <span class="caption">{{ message.from_address }}</span></p>
{# The body was sanitised before it was encrypted. #}
<article class="card message-body" dir="auto">{{ content.body_html | safe }}</article>
{% if content.attachments %}
<form class="stack" method="post">
  <input type="hidden" name="grant" value="{{ grant }}">
  {% for attachment in content.attachments %}
  <button class="button file" formaction="{{ url_for('.download_attachment', token=secure_message.token, attachment_index=loop.index0) }}">
    <span>{{ attachment.name }}</span>
    <span class="label">{{ _("Download") }}</span>
  </button>
  {% endfor %}
</form>
{% endif %}
<p class="caption">{{ _("You can open this message with its PIN until %(date)s.", date=expiry_date) }}</p>
{% endblock %}
