"""What stops or postpones a follow-up. The rules read stored rows, so they can be rechecked."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from courlis.calendars.models import BOOKED_SOURCES, Event
from courlis.core.bulk_statements import match_any
from courlis.core.database import db
from courlis.crm.models import Contact, Deal
from courlis.follow_ups.events import emit_follow_up_changed
from courlis.follow_ups.models import OPEN_STATES, CancelReason, FollowUp, FollowUpState
from courlis.follow_ups.responses import list_responses
from courlis.follow_ups.timing import get_earliest_time, suggest_due_time
from courlis.mail.models import Message, MessageKind, SendState
from courlis.mail.thread_summaries import refresh_threads
from courlis.outbound_mail.models import Delivery


def has_row(*conditions: ColumnElement[bool]) -> bool:
    return bool(db.session.scalar(select(exists().where(*conditions))))


def has_bounced(follow_up: FollowUp) -> bool:
    recipients = set(follow_up.recipient_addresses)
    return any(
        bounce.is_permanent_failure and recipients & set(bounce.failed_recipients or recipients)
        for bounce in list_responses(follow_up, MessageKind.BOUNCE)
    )


def find_cancel_reason(follow_up: FollowUp) -> CancelReason | None:
    is_recipient = (Contact.user_id == follow_up.user_id) & Contact.emails.overlap(
        follow_up.recipient_addresses
    )
    contact_ids = select(Contact.id).where(is_recipient)
    is_their_deal = Deal.contact_id.in_(contact_ids) | (Deal.thread_id == follow_up.thread_id)
    if has_bounced(follow_up):
        return CancelReason.BOUNCE
    if has_row(is_recipient, Contact.do_not_contact.is_(True)):
        return CancelReason.DO_NOT_CONTACT
    if has_row(
        Deal.user_id == follow_up.user_id, is_their_deal, Deal.closed_at >= follow_up.created_at
    ):
        return CancelReason.DEAL_CLOSED
    if has_row(
        Event.contact_id.in_(contact_ids),
        Event.source.in_(BOOKED_SOURCES),
        Event.cancelled_at.is_(None),
        Event.created_at >= follow_up.created_at,
    ):
        return CancelReason.MEETING_BOOKED
    return None


def apply_stop_rules(follow_up: FollowUp) -> None:
    """Skip, cancel or postpone an open follow-up that the caller has locked."""
    if list_responses(follow_up, MessageKind.HUMAN):
        follow_up.state = FollowUpState.SKIPPED_REPLY
    elif cancel_reason := find_cancel_reason(follow_up):
        follow_up.state = FollowUpState.CANCELLED
        follow_up.cancel_reason = cancel_reason
    elif (earliest := get_earliest_time(follow_up)) > follow_up.due_at:
        follow_up.due_at = suggest_due_time(follow_up, earliest)
    else:
        return
    emit_follow_up_changed(follow_up)


def lock_follow_ups(*conditions: ColumnElement[bool]) -> Sequence[FollowUp]:
    statement = (
        select(FollowUp).where(*conditions).order_by(FollowUp.id).with_for_update(of=FollowUp)
    )
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def withdraw_if_answered(follow_up: FollowUp) -> None:
    """Take back a follow-up that is still in the outbox when the reply arrives."""
    queued_delivery = (
        select(Delivery)
        .join(Message)
        .where(Message.id == follow_up.id, Message.send_state == SendState.QUEUED)
    )
    delivery = db.session.scalar(queued_delivery.with_for_update(skip_locked=True))
    if delivery and list_responses(follow_up, MessageKind.HUMAN):
        follow_up.state = FollowUpState.SKIPPED_REPLY
        follow_up.sent_at = None
        db.session.delete(delivery.message)
        refresh_threads([follow_up.thread_id])


def apply_stop_rules_for_mail(user_id: UUID, new_messages: Sequence[Message]) -> None:
    is_affected = match_any(FollowUp.thread_id, {message.thread_id for message in new_messages})
    is_affected |= FollowUp.recipient_addresses.overlap(
        list({message.from_address for message in new_messages})
    )
    is_queued = exists().where(Delivery.message_id == FollowUp.id, Delivery.due_at.is_not(None))
    follow_ups = lock_follow_ups(
        FollowUp.user_id == user_id, is_affected, FollowUp.state.in_(OPEN_STATES) | is_queued
    )
    # Withdrawing a follow-up deletes the next attempt's row by cascade, so that one goes first.
    for follow_up in sorted(follow_ups, key=lambda follow_up: follow_up.attempt, reverse=True):
        if follow_up.state in OPEN_STATES:
            apply_stop_rules(follow_up)
        else:
            withdraw_if_answered(follow_up)
