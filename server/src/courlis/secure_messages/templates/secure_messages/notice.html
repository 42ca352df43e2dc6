<p>{{ _("%(sender)s sent you an encrypted message.", sender=sender) }}</p>
<p><a href="{{ url }}"><b>{{ _("Open the message") }}</b></a></p>
<p>
  {{ _("You’ll need the 6-digit PIN, which the sender gives you separately.") }}
  {{ ngettext("The link works for %(num)d day.", "The link works for %(num)d days.", lifetime_days) }}
</p>
