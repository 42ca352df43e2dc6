"""Opening and answering a mail as its recipient. Each function returns a line for the console."""

from datetime import timedelta
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import make_msgid
from uuid import UUID

from flask import current_app

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Message
from courlis.tracking.rules import IGNORED_OPEN_WINDOW
from dev.console.received_mail import MESSAGE_ID_HEADER, ReceivedMail
from dev.mail_emulator import get_mail_emulator

# Button label to HTTP method and User-Agent.
OPEN_CLIENTS = {
    "Open": ("GET", "Mozilla/5.0 (Windows NT 10.0) Thunderbird/128.0"),
    "Open as Apple’s privacy proxy": ("GET", "Mozilla/5.0"),
    "Open as a scanner": ("HEAD", "Scanner"),
}
OUT_OF_OFFICE = "Reply out of office"
REPLIES = {
    "Reply yes": "Thank you, this looks good to us. Could we have a call this week?",
    "Reply no": "Unfortunately this is over our budget, so we will not go ahead.",
    OUT_OF_OFFICE: "I am out of the office and will be back on {return_date:%d %B %Y}.",
}
ABSENCE_DURATION = timedelta(days=10)


def open_mail(mail: ReceivedMail, client_name: str) -> str:
    message = db.get_or_404(Message, UUID(mail.message[MESSAGE_ID_HEADER]))
    is_too_early = get_current_time() <= message.sent_at + IGNORED_OPEN_WINDOW
    method, user_agent = OPEN_CLIENTS[client_name]
    current_app.test_client().open(
        mail.pixel_path, method=method, headers={"User-Agent": user_agent}
    )
    if is_too_early:
        return "This open came within 5 seconds of sending, so Courlis ignores it. Open it again."
    return f"Opened as {mail.recipient}."


def reply_to_mail(mail: ReceivedMail, reply_name: str) -> str:
    now = get_current_time()
    sender = mail.message["From"].addresses[0]
    named_recipients = {person.addr_spec: person for person in mail.message["To"].addresses}
    reply = EmailMessage(SMTP)
    reply["From"] = named_recipients.get(mail.recipient, mail.recipient)
    reply["To"] = sender
    reply["Subject"] = f"Re: {mail.message.get('Subject', '').removeprefix('Re: ')}"
    reply["Date"] = now
    reply["Message-ID"] = make_msgid(domain="mail.example")
    reply["In-Reply-To"] = reply["References"] = str(mail.message["Message-ID"])
    if reply_name == OUT_OF_OFFICE:
        reply["Auto-Submitted"] = "auto-replied"
    reply.set_content(REPLIES[reply_name].format(return_date=now + ABSENCE_DURATION))
    get_mail_emulator().add_message(sender.addr_spec, reply.as_bytes())
    return f"Replied as {mail.recipient}."
