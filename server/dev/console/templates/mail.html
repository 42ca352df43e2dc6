{% extends "console.html" %}
{% block console_content %}
  <h2 class="label">Sign-in codes</h2>
  <div class="card stack">
    {% for mail in code_mails %}
      <p><code>{{ mail.code }}</code> for {{ mail.recipient }}</p>
    {% else %}
      <p>Ask for a code in the app as {{ demo_email }} or any other address, then reload this page.</p>
    {% endfor %}
  </div>

  <h2 class="label">Mailbox settings</h2>
  <form class="card stack" method="post" action="{{ url_for('.create_account') }}">
    <p>
      Every address that has received mail or a code has a mailbox. Its password is
      <code>{{ password }}</code>. The app finds the servers of a <code>.example</code> address by
      itself; for any other, enter IMAP <code>{{ host }}:{{ ports.imap_tls }}</code> (TLS) and
      SMTP <code>{{ host }}:{{ ports.smtp_starttls }}</code> (STARTTLS).
    </p>
    <label class="field"><span class="label">Another address</span><input type="email" name="address" required></label>
    <div class="row"><button class="button">Create its mailbox</button></div>
  </form>

  <h2 class="label">What recipients received</h2>
  {% for mail in received_mails %}
    <form class="card stack" method="post" action="{{ url_for('.act_as_recipient', address=mail.recipient, index=mail.index) }}">
      <p class="caption">To {{ mail.recipient }} · {{ mail.message["Date"] }}</p>
      <strong>{{ mail.message["Subject"] }}</strong>
      <pre>{{ mail.text | truncate(600) }}</pre>
      {% for file_name in mail.attachment_names %}<p class="caption">Attached: {{ file_name }}</p>{% endfor %}
      {% for url, label in mail.links.items() %}<a href="{{ url }}" target="_blank">Click: {{ label }}</a>{% endfor %}
      <div class="row">
        {% if mail.pixel_path %}
          {% for name in open_clients %}<button class="button" name="client" value="{{ name }}">{{ name }}</button>{% endfor %}
        {% endif %}
        {% for name in replies %}<button class="button" name="reply" value="{{ name }}">{{ name }}</button>{% endfor %}
      </div>
    </form>
  {% else %}
    <p class="card">Mail sent from the app appears here.</p>
  {% endfor %}
{% endblock %}
