from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from courlis.core.database import db
from courlis.follow_ups.scheduling import load_open_follow_ups
from courlis.inbox.message_bodies import build_presentation, render_body
from courlis.inbox.thread_lists import get_thread_fields
from courlis.inbox.thread_schemas import MessageAttachment, ThreadDetail, ThreadMessage
from courlis.inbox.unsubscribing import find_subscription
from courlis.mail.correspondents import find_thread_contact, find_thread_deal
from courlis.mail.models import Message, MessageBody, Participant, Thread
from courlis.tracking.timeline import get_score_breakdown, list_thread_events

# The app requests the bodies beyond these limits one at a time, as the user opens them.
MAX_BODY_COUNT = 20
MAX_BODY_BYTES = 100_000


def list_addresses(participants: Sequence[Participant]) -> list[str]:
    return [participant["address"] for participant in participants]


def build_thread_message(message: Message, includes_body: bool = True) -> ThreadMessage:
    body = render_body(message) if includes_body else None
    recipients = [*message.to, *message.cc, *message.bcc, *message.reply_to]
    return ThreadMessage(
        id=message.id,
        thread_id=message.thread_id,
        subject=message.subject,
        from_address=message.from_address,
        from_name=message.from_name,
        to=list_addresses(message.to),
        cc=list_addresses(message.cc),
        bcc=list_addresses(message.bcc),
        reply_to=list_addresses(message.reply_to),
        recipient_names={item["address"]: item["name"] for item in recipients if item["name"]},
        sent_at=message.sent_at,
        snippet=message.snippet,
        kind=message.kind,
        sent_by_user=message.sent_by_user,
        unread=message.unread,
        tracked=message.tracked,
        encrypted=message.encrypted,
        send_state=message.send_state,
        attachments=[MessageAttachment.model_validate(item) for item in message.attachments],
        body_html=body.html if body else None,
        body_text=message.body_text if body else None,
        presentation=build_presentation(message, body) if body else None,
    )


def load_newest_bodies(thread: Thread) -> set[UUID]:
    """Load the bodies that fit the limits into the session and return their message ids."""
    body_bytes = func.octet_length(MessageBody.html) + func.octet_length(MessageBody.text)
    rows = db.session.execute(
        select(Message.id, body_bytes)
        .join(Message.body)
        .where(Message.thread_id == thread.id)
        .order_by(Message.sent_at.desc(), Message.created_at.desc(), Message.id.desc())
        .limit(MAX_BODY_COUNT)
    )
    message_ids: set[UUID] = set()
    total_bytes = 0
    for message_id, byte_count in rows:
        total_bytes += byte_count
        if not message_ids or total_bytes <= MAX_BODY_BYTES:
            message_ids.add(message_id)
    statement = select(Message).where(Message.id.in_(message_ids)).options(joinedload(Message.body))
    db.session.scalars(statement).all()
    return message_ids


def build_thread_detail(thread: Thread) -> ThreadDetail:
    statement = (
        select(Message)
        .where(Message.thread_id == thread.id)
        .order_by(Message.sent_at, Message.created_at, Message.id)
        .options(joinedload(Message.attachments))
    )
    messages = db.session.scalars(statement).unique().all()
    loaded_ids = load_newest_bodies(thread)
    contact = find_thread_contact(thread)
    return ThreadDetail(
        **get_thread_fields(thread),
        messages=[build_thread_message(message, message.id in loaded_ids) for message in messages],
        contact_id=contact and contact.id,
        contact=contact,
        follow_up=load_open_follow_ups([thread.id]).get(thread.id),
        deal=find_thread_deal(thread, contact),
        tracking_events=list_thread_events(thread.id),
        score_breakdown=get_score_breakdown(thread.id),
        subscription=find_subscription(messages[-1]) if messages else None,
    )
