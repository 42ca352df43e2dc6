"""Sending the invitations, cancellations and answers that `calendars` queued."""

import logging
from datetime import timedelta

from sqlalchemy import select

from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.calendars.models import CalendarMail
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.mail.models import Participant
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.selection import find_primary_mailbox
from courlis.outbound_mail.bodies import build_body_html
from courlis.outbound_mail.outgoing_message import CalendarPart, OutgoingMessage
from courlis.outbound_mail.queueing import queue_message
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.system_mailer import SystemMail, SystemMailAttachment

RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_DURATION = timedelta(days=1)

logger = logging.getLogger(__name__)


def send_from_mailbox(mail: CalendarMail, mailbox: Mailbox) -> None:
    queue_message(
        OutgoingMessage(
            mailbox=mailbox,
            to=[Participant(name="", address=mail.recipient)],
            subject=mail.subject,
            body_html=build_body_html(mail.text),
            calendar_part=CalendarPart(mail.method, mail.calendar_content),
        )
    )


def send_from_operator(mail: CalendarMail) -> None:
    mailbox = find_primary_mailbox(mail.user)
    content_type = f"text/calendar; charset=utf-8; method={mail.method}"
    get_services().system_mailer.send_mail(
        SystemMail(
            recipient=mail.recipient,
            subject=mail.subject,
            text=mail.text,
            attachments=[
                SystemMailAttachment("invite.ics", content_type, mail.calendar_content.encode())
            ],
            sender_name=mail.user.name or "Courlis",
            reply_to=mailbox.address if mailbox else mail.user.email,
        )
    )


def send_calendar_mail(mail: CalendarMail) -> None:
    mailbox = db.session.get(Mailbox, mail.mailbox_id) if mail.mailbox_id else None
    if mail.user.deleted_at or get_current_time() - mail.created_at > MAX_RETRY_DURATION:
        logger.warning("Calendar mail %s was dropped", mail.id)
    elif mailbox and mailbox.is_active and has_feature(mail.user, Feature.WRITE):
        send_from_mailbox(mail, mailbox)
    else:
        send_from_operator(mail)


def claim_due_mail() -> CalendarMail | None:
    return db.session.scalar(
        select(CalendarMail)
        .where(CalendarMail.due_at <= get_current_time())
        .order_by(CalendarMail.position)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


@celery.task(name="send.send_calendar_mails")
def send_calendar_mails() -> None:
    while mail := claim_due_mail():
        try:
            with db.session.begin_nested():
                send_calendar_mail(mail)
                db.session.delete(mail)
        except Exception as error:
            # The queue is shared, so one failing row must not stay at its head.
            logger.error("Calendar mail %s failed with %s", mail.id, type(error).__name__)
            mail.due_at = get_current_time() + RETRY_DELAY
        db.session.commit()


schedule_periodic_task("send.send_calendar_mails", timedelta(seconds=30))
