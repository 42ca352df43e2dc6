{% extends "console.html" %}
{% block console_content %}
  {% for turn in call.turns %}
    <div class="card"><p class="label">{{ turn.speaker }}</p><p>{{ turn.text }}</p></div>
  {% endfor %}
  {% if call.is_finished %}
    <p class="notice notice-success">The call has ended: {{ call.outcome }}.</p>
  {% else %}
    <form class="stack" method="post">
      {% if call.dialogue_state.step == "transfer" %}
        <button class="button" name="action" value="fail_transfer">{{ call.dialogue_state.transfer_number }} does not answer</button>
      {% else %}
        <label class="field"><span class="label">Your words, or one key</span><input name="text" maxlength="500" pattern=".*\w.*|[*#]" autocomplete="off" required autofocus></label>
        <button class="button button-primary" name="action" value="say">Say</button>
      {% endif %}
      <button class="button" name="action" value="hang_up" formnovalidate>Hang up</button>
    </form>
  {% endif %}
{% endblock %}
