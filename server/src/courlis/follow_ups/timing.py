"""The due time of a follow-up."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta

from sqlalchemy import func, select

from courlis.core.database import db
from courlis.follow_ups.models import FollowUp
from courlis.follow_ups.responses import list_responses
from courlis.follow_ups.return_dates import find_return_date
from courlis.follow_ups.rules import MIN_GAP, SendingWindow
from courlis.mail.models import Message, MessageKind, Thread
from courlis.mail.quotes import remove_quoted_text
from courlis.outbound_mail.models import Delivery
from courlis.tracking.models import IS_COUNTED_EVENT, TrackingEvent

MAX_ACTIVITY_SAMPLE_COUNT = 200


def get_sending_window(follow_up: FollowUp) -> SendingWindow:
    return SendingWindow(follow_up.user.zone_info, follow_up.user.country)


def list_activity_times(follow_up: FollowUp) -> list[datetime]:
    is_their_thread = (Thread.user_id == follow_up.user_id) & Thread.correspondent_address.in_(
        follow_up.recipient_addresses
    )
    opens = (
        select(TrackingEvent.at).join(Message).join(Thread).where(is_their_thread, IS_COUNTED_EVENT)
    )
    replies = (
        select(Message.sent_at)
        .join(Thread)
        .where(is_their_thread, ~Message.sent_by_user, Message.kind == MessageKind.HUMAN)
    )
    return list(db.session.scalars(opens.union_all(replies).limit(MAX_ACTIVITY_SAMPLE_COUNT)))


def get_last_written_time(follow_up: FollowUp) -> datetime:
    """Return when the user's last message in the thread left, or is scheduled to leave."""
    statement = (
        select(func.max(func.greatest(Message.sent_at, Delivery.due_at)))
        .outerjoin_from(Message, Delivery)
        .where(Message.thread_id == follow_up.thread_id, Message.sent_by_user)
    )
    return db.session.scalar(statement) or follow_up.message.sent_at


def list_lower_bounds(follow_up: FollowUp) -> Iterator[datetime]:
    yield get_last_written_time(follow_up) + MIN_GAP
    last_follow_up_time = db.session.scalar(
        select(func.max(FollowUp.sent_at)).where(
            FollowUp.user_id == follow_up.user_id,
            FollowUp.recipient_addresses.overlap(follow_up.recipient_addresses),
        )
    )
    if last_follow_up_time:
        yield last_follow_up_time + MIN_GAP
    zone = follow_up.user.zone_info
    for auto_reply in list_responses(follow_up, MessageKind.AUTO_REPLY):
        text = remove_quoted_text(auto_reply.body_text) or auto_reply.subject
        if return_date := find_return_date(text, auto_reply.sent_at.astimezone(zone).date()):
            yield datetime.combine(return_date + timedelta(days=1), time.min, zone)


def get_earliest_time(follow_up: FollowUp) -> datetime:
    return max(list_lower_bounds(follow_up))


def suggest_due_time(follow_up: FollowUp, earliest: datetime) -> datetime:
    window = get_sending_window(follow_up)
    return window.get_next_workday_time(
        earliest, window.suggest_local_time(list_activity_times(follow_up))
    )
