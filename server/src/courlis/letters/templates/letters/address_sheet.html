<!doctype html>
<meta charset="utf-8">
<style>
  @page { size: A4; margin: 20mm 22mm; }
  body { margin: 0; font: 11pt/1.45 sans-serif; overflow-wrap: anywhere; }
  p { white-space: pre-wrap; }
  .sender { height: 32mm; margin: 0; font-size: 10pt; }
  /* The position of the window of a DL envelope. */
  .recipient { height: 42mm; margin: 0 -12mm 0 82mm; font-size: 10pt; }
</style>
<p class="sender">{{ sender_lines | join("\n") }}</p>
<p class="recipient">{{ recipient_lines | join("\n") }}</p>
<p><strong>{{ _("Registered letter with acknowledgement of receipt") }}</strong></p>
{% block content %}<p>{{ letter.reference }}</p>{% endblock %}
