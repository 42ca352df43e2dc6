{% extends "secure_messages/layout.html" %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
<div class="lock-badge lock-badge-closed">{% include "secure_messages/lock_icon.html" %}</div>
{% if secure_message.state == "locked" %}
<h1>{{ _("This message is locked") }}</h1>
<p>{{ _("A wrong PIN was entered five times, so it can no longer be opened.") }}</p>
{% elif secure_message.state == "expired" %}
<h1>{{ _("This message has expired") }}</h1>
{% else %}
<h1>{{ _("The sender withdrew this message") }}</h1>
{% endif %}
<p class="caption">{{ _("If you still need it, ask the sender to send it again.") }}</p>
{% endblock %}
