{% extends "console.html" %}
{% block console_content %}
  {% for url, letter in letters.items() %}
    <p class="card"><a href="{{ url }}">{{ letter.subject }}</a> to {{ letter.recipient_address.name }} · {{ letter.status }}</p>
  {% else %}
    <p class="card">Letters submitted in the app appear here, each with the mailroom's link.</p>
  {% endfor %}
{% endblock %}
