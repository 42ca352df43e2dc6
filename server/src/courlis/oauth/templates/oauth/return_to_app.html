{% extends "page.html" %}
{% block title %}{{ _("Finish in the app") }}{% endblock %}
{% block main_class %}page page-centered{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <a class="button button-primary" href="{{ deep_link }}">{{ _("Return to Courlis") }}</a>
{% endblock %}
