"""The mail that arrived in answer to a follow-up's message."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from courlis.core.database import db
from courlis.follow_ups.models import FollowUp
from courlis.mail.models import Message, MessageKind, Thread

# A sender's Date header can be behind; the time at which the mail was stored then decides.
MAX_CLOCK_SKEW = timedelta(days=1)


def list_responses(follow_up: FollowUp, kind: MessageKind) -> Sequence[Message]:
    """Return later mail of `kind`: in the thread from anyone, or anywhere from a recipient."""
    sent_at = follow_up.message.sent_at
    addresses = follow_up.recipient_addresses
    is_related_thread = (Thread.id == follow_up.thread_id) | Thread.correspondent_address.in_(
        addresses
    )
    is_in_thread = Message.thread_id == follow_up.thread_id
    is_new = (Message.created_at > follow_up.created_at) & (
        Message.sent_at > sent_at - MAX_CLOCK_SKEW
    )
    statement = (
        select(Message)
        .join(Thread)
        .where(Thread.user_id == follow_up.user_id, is_related_thread)
        .where(Message.kind == kind, ~Message.sent_by_user, ~Message.is_draft)
        .where(is_in_thread | Message.from_address.in_(addresses))
        .where(is_new | (is_in_thread & (Message.sent_at > sent_at)))
    )
    return db.session.scalars(statement).all()
