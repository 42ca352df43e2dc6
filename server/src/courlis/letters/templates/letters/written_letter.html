{% extends "letters/address_sheet.html" %}
{% block content %}
<p>{{ _("%(city)s, %(date)s", city=letter.sender_address.city, date=date_text) }}</p>
<p>{{ _("Subject: %(subject)s", subject=letter.subject) }}</p>
<p>{{ letter.text }}</p>
<p>{{ letter.sender_address.name }}</p>
{% endblock %}
