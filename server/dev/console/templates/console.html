{% extends "page.html" %}
{% block title %}{{ page_title }} · Dev console{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('.static', filename='console.css') }}">{% endblock %}
{% block main_class %}page console{% endblock %}
{% block content %}
  <h1>Dev console</h1>
  <nav class="row">
    {% for title, endpoint in console_pages.items() %}
      <a class="button" href="{{ url_for(endpoint) }}" {% if title == page_title %}aria-current="page"{% endif %}>{{ title }}</a>
    {% endfor %}
  </nav>
  {% for message in get_flashed_messages() %}<p class="notice" role="status">{{ message }}</p>{% endfor %}
  {% block console_content %}{% endblock %}
{% endblock %}
