{% extends "page.html" %}
{% block title %}{{ _("This meeting has ended") }}{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  <p class="label">{{ _("Video meeting") }}</p>
  <h1>{{ self.title() }}</h1>
  <p>{{ _("The link has expired or the meeting was cancelled. Ask the organiser for a new one.") }}</p>
{% endblock %}
