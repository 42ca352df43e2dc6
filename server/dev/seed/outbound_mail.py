"""Templates, a draft, a scheduled message and an encrypted one."""

from datetime import timedelta

from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Participant
from courlis.mail.thread_summaries import refresh_threads
from courlis.mailboxes.models import Mailbox
from courlis.outbound_mail.bodies import build_body_html
from courlis.outbound_mail.delivery import attempt_delivery
from courlis.outbound_mail.drafts import save_draft
from courlis.outbound_mail.models import MessageTemplate
from courlis.outbound_mail.outbox import lock_delivery
from courlis.outbound_mail.outgoing_message import OutgoingAttachment, OutgoingMessage
from courlis.outbound_mail.queueing import queue_message
from dev.seed.sample_files import render_sample_file

DEMO_PIN = "482913"

# Name, subject and text.
TEMPLATES = [
    (
        "Send a quote",
        "Your quote",
        "Hi {first name},\n\nThank you for the brief. The quote is attached and is valid for "
        "30 days. I’m happy to go through it on a call.",
    ),
    (
        "After a first call",
        "Next steps",
        "Hi {first name},\n\nIt was a pleasure to talk. I’ll send you a proposal by the end of "
        "the week.",
    ),
    (
        "Relance de facture",
        "Facture en attente",
        "Bonjour {prénom},\n\nSauf erreur de ma part, ma dernière facture n’a pas encore été "
        "réglée. Pourriez-vous me dire où elle en est ?",
    ),
]


def seed_draft(mailbox: Mailbox) -> None:
    text = "Hi Tobias,\n\nI had another idea for the stand: fabric walls that you can reuse."
    save_draft(
        OutgoingMessage(
            mailbox=mailbox,
            to=[Participant(name="Tobias Keller", address="tobias@lindwerk.example")],
            subject="A lighter option for the stand",
            body_html=build_body_html(text, mailbox.signature),
            tracked=True,
        )
    )


def seed_scheduled_message(mailbox: Mailbox) -> None:
    text = "Hi Yanis,\n\nHere is the agenda that I suggest for our first workshop."
    send_day = get_current_time().astimezone(mailbox.user.zone_info) + timedelta(days=2)
    queue_message(
        OutgoingMessage(
            mailbox=mailbox,
            to=[Participant(name="Yanis Benali", address="yanis@oree.example")],
            subject="Workshop agenda",
            body_html=build_body_html(text, mailbox.signature),
            send_at=send_day.replace(hour=9, minute=0, second=0, microsecond=0),
        )
    )


def seed_secure_message(mailbox: Mailbox) -> None:
    text = (
        "Hi Camille,\n\nHere are my bank details for the deposit. Please call me to confirm them."
    )
    file_name = "Bank details.pdf"
    message = queue_message(
        OutgoingMessage(
            mailbox=mailbox,
            to=[Participant(name="Camille Morel", address="camille@maison-lenne.example")],
            subject="Bank details for the deposit",
            body_html=build_body_html(text, mailbox.signature),
            attachments=[
                OutgoingAttachment(file_name, "application/pdf", render_sample_file(file_name))
            ],
            tracked=True,
            pin=DEMO_PIN,
        )
    )
    attempt_delivery(lock_delivery(mailbox.user, message.id))
    message.sent_at -= timedelta(days=2)
    refresh_threads([message.thread_id])


def seed_outbound_mail(user: User) -> None:
    mailbox = db.session.scalars(select(Mailbox).where(Mailbox.user_id == user.id)).one()
    db.session.add_all(
        MessageTemplate(user_id=user.id, name=name, subject=subject, body_text=text)
        for name, subject, text in TEMPLATES
    )
    seed_draft(mailbox)
    seed_scheduled_message(mailbox)
    seed_secure_message(mailbox)
    db.session.commit()
