{% extends "console.html" %}
{% block console_content %}
  <h2 class="label">Call a receptionist by typing</h2>
  {% for receptionist in receptionists %}
    <form class="card stack" method="post">
      <input type="hidden" name="to" value="{{ receptionist.phone_number }}">
      <label class="field"><span class="label">Your number, or empty to withhold it</span><input name="from" value="06 39 98 77 01"></label>
      <button class="button button-primary">Call {{ receptionist.user.email }}</button>
    </form>
  {% else %}
    <p class="card">Switch on the receptionist in the app, under More.</p>
  {% endfor %}
{% endblock %}
