<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Courlis</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <main class="{% block main_class %}page{% endblock %}">{% block content %}{% endblock %}</main>
    {% block footer %}
    <footer class="wordmark">
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="22" height="22">
      Courlis
    </footer>
    {% endblock %}
  </body>
</html>
