{% extends "console.html" %}
{% block console_content %}
  <h2 class="label">What phones received</h2>
  {% for sms in messages %}
    <form class="card stack" method="post">
      <p class="caption">To {{ sms.recipient }} · {{ sms.sent_at }}</p>
      <p>{{ sms.text }}</p>
      <input type="hidden" name="sender" value="{{ sms.recipient }}">
      {% set keyword = "START" if is_opted_out(sms.recipient) else "STOP" %}
      <div class="row"><button class="button" name="text" value="{{ keyword }}">Reply {{ keyword }}</button></div>
    </form>
  {% else %}
    <p class="card">Text messages appear here. A reminder goes 24 hours before a meeting whose guest has a phone number.</p>
  {% endfor %}
{% endblock %}
