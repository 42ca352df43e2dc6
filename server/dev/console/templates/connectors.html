{% extends "console.html" %}
{% block console_content %}
  <p class="card">
    In the app, connect Twenty, EspoCRM or Nextcloud Notes at <code>{{ tools_url }}</code> and WebDAV
    at <code>{{ drive_url }}</code>, as <code>{{ username }}</code> with the key or password
    <code>{{ secret }}</code>. The drive's files are in <code>{{ drive_directory }}</code>.
  </p>
  {% for title, records in collections.items() %}
    <details class="card">
      <summary>{{ title }}: {{ records | length }}</summary>
      <pre>{{ records | pprint }}</pre>
    </details>
  {% endfor %}
{% endblock %}
