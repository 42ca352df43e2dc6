{% extends "console.html" %}
{% block console_content %}
  <h2 class="label">Purchases</h2>
  <form class="card stack" method="post" action="{{ url_for('.set_purchase_outcome') }}">
    <p>A purchase in the app now ends as <code>{{ current_outcome }}</code>. No money is taken.</p>
    <div class="row">
      {% for outcome in outcomes %}<button class="button" name="outcome" value="{{ outcome }}">{{ outcome | capitalize }}</button>{% endfor %}
    </div>
  </form>

  <h2 class="label">An account’s plan</h2>
  <form class="card stack" method="post" action="{{ url_for('.change_plan') }}">
    <label class="field"><span class="label">Account</span><input type="email" name="email" value="{{ email }}" required></label>
    <div class="row">
      {% for name in actions %}<button class="button" name="action" value="{{ name }}">{{ name }}</button>{% endfor %}
    </div>
  </form>
{% endblock %}
