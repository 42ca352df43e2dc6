"""Threading of responses that cite no Message-ID.

An equal subject alone joins nothing: the message must present itself as a response, and share a
correspondent with a recent message.
"""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select

from courlis.core.bulk_statements import match_any
from courlis.core.database import db
from courlis.mail.models import Message
from courlis.mail.thread_merging import merge_threads
from courlis.mail.thread_summaries import AUTOMATIC_RESPONSE_KINDS, list_correspondents
from courlis.mailboxes.models import Mailbox

REPLY_WINDOW = timedelta(days=90)
AUTOMATIC_RESPONSE_WINDOW = timedelta(days=5)
CLOCK_SKEW = timedelta(minutes=1)


def match_recipients(addresses: Collection[str]) -> ColumnElement[bool]:
    columns = (Message.to, Message.cc, Message.bcc)
    return or_(
        false(),
        *(column.contains([{"address": address}]) for column in columns for address in addresses),
    )


def find_latest_thread_id(
    reply: Message, window: timedelta, *conditions: ColumnElement[bool]
) -> UUID | None:
    statement = select(Message.thread_id).where(
        Message.mailbox_id == reply.mailbox_id,
        Message.thread_id != reply.thread_id,
        Message.sent_at.between(reply.sent_at - window, reply.sent_at + CLOCK_SKEW),
        ~Message.is_draft,
        *conditions,
    )
    return db.session.scalar(statement.order_by(Message.sent_at.desc()).limit(1))


def find_original_thread_id(reply: Message) -> UUID | None:
    addresses = reply.failed_recipients or [
        person["address"] for person in list_correspondents(reply)
    ]
    thread_id = find_latest_thread_id(
        reply,
        REPLY_WINDOW,
        Message.subject_key == reply.subject_key,
        Message.from_address.in_(addresses) | match_recipients(addresses),
        Message.kind.not_in(AUTOMATIC_RESPONSE_KINDS),
    )
    if thread_id or reply.kind not in AUTOMATIC_RESPONSE_KINDS:
        return thread_id
    # Bounces and out-of-office replies often have a subject of their own.
    return find_latest_thread_id(
        reply, AUTOMATIC_RESPONSE_WINDOW, Message.sent_by_user & match_recipients(addresses)
    )


def link_replies_by_subject(mailbox: Mailbox, subject_keys: Collection[str]) -> set[UUID]:
    """Merge each unlinked reply that has one of `subject_keys` into its original's thread.

    Call this when the reply or a possible original arrives. It returns the changed thread ids.
    """
    statement = select(Message).where(
        Message.mailbox_id == mailbox.id,
        Message.is_unlinked_reply,
        match_any(Message.subject_key, subject_keys),
    )
    changed_thread_ids: set[UUID] = set()
    for reply in db.session.scalars(statement.order_by(Message.sent_at.desc())).all():
        db.session.refresh(reply, ["thread_id"])
        if original_thread_id := find_original_thread_id(reply):
            reply.is_unlinked_reply = False
            changed_thread_ids |= {original_thread_id, reply.thread_id}
            merge_threads({original_thread_id, reply.thread_id})
    return changed_thread_ids
