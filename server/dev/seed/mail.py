"""Delivers the seeded conversations to the emulator and reads them through the real sync."""

import mimetypes
from datetime import datetime
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formataddr
from html import escape

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mailboxes.connections import connect_with_password
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.schemas import MailboxConnectionRequest
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.mail_emulator import get_mail_emulator
from dev.seed.conversations import SeedConversation, load_conversations
from dev.seed.sample_files import render_sample_file

PORTFOLIO_LINK = '<a href="https://studio-vela.example/work">portfolio</a>'
NEWSLETTER_HTML = """<table width="600" cellpadding="32" style="background:#f7f3ea;color:#22303c">
<tr><td style="background:#27384a;color:#ffffff;font:30px Georgia">{name}</td></tr>
<tr><td style="font:20px/1.6 Georgia"><h1 style="font-weight:normal">{subject}</h1>{body}</td></tr>
</table>"""


def convert_text_to_html(text: str) -> str:
    return "".join(f"<p>{escape(paragraph)}</p>" for paragraph in text.split("\n\n"))


def set_body(mail: EmailMessage, conversation: SeedConversation, message_index: int) -> None:
    message = conversation.messages[message_index]
    if conversation.is_newsletter:
        mail["List-Unsubscribe"] = f"<mailto:{conversation.address}?subject=unsubscribe>"
        mail.set_content(message.text)
        html = NEWSLETTER_HTML.format(
            name=conversation.name,
            subject=conversation.subject,
            body=convert_text_to_html(message.text),
        )
        mail.add_alternative(html, subtype="html")
    elif message.is_from_user:
        text = f"{message.text}\n\nAlex"
        mail.set_content(text)
        mail.add_alternative(
            convert_text_to_html(text).replace("portfolio", PORTFOLIO_LINK), subtype="html"
        )
    elif conversation.address.startswith("no-reply@"):
        mail.set_content(message.text)
    else:
        mail.set_content(f"{message.text}\n\n{conversation.name.split()[0]}")


def build_mail(
    user: User, conversation: SeedConversation, message_index: int, sent_at: datetime
) -> bytes:
    message = conversation.messages[message_index]
    parties = [
        formataddr((conversation.name, conversation.address)),
        formataddr((user.name, user.email)),
    ]
    references = [f"<{conversation.get_message_id(index)}>" for index in range(message_index)]
    mail = EmailMessage(SMTP)
    mail["From"], mail["To"] = reversed(parties) if message.is_from_user else parties
    mail["Subject"] = f"Re: {conversation.subject}" if references else conversation.subject
    mail["Date"] = sent_at
    mail["Message-ID"] = f"<{conversation.get_message_id(message_index)}>"
    if references:
        mail["In-Reply-To"] = references[-1]
        mail["References"] = " ".join(references)
    set_body(mail, conversation, message_index)
    if file_name := message.attachment_name:
        main_type, subtype = str(mimetypes.guess_type(file_name)[0]).split("/")
        mail.add_attachment(render_sample_file(file_name), main_type, subtype, filename=file_name)
    return mail.as_bytes()


def deliver_conversations(user: User) -> None:
    local_now = get_current_time().astimezone(user.zone_info)
    deliveries = [
        (message.get_sent_time(local_now), conversation, message_index)
        for conversation in load_conversations()
        for message_index, message in enumerate(conversation.messages)
    ]
    for sent_at, conversation, message_index in sorted(deliveries, key=lambda item: item[0]):
        message = conversation.messages[message_index]
        get_mail_emulator().add_message(
            user.email,
            build_mail(user, conversation, message_index, sent_at),
            folder="Sent" if message.is_from_user else "INBOX",
            flags=[] if message.is_unread else ["\\Seen"],
            received_at=sent_at,
        )


def seed_mailbox(user: User) -> Mailbox:
    deliver_conversations(user)
    request = MailboxConnectionRequest.model_validate(
        get_mail_emulator().build_mailbox_request(user.email)
    )
    mailbox = connect_with_password(user, request)
    mailbox.signature = f"{user.name}\n{user.company}"
    db.session.commit()
    if not sync_mailbox_now(mailbox.id):
        raise RuntimeError("The sync of the demo mailbox failed")
    return mailbox
