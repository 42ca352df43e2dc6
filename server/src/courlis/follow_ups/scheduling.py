"""Creating follow-ups, and finding the open ones."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from courlis.core.bulk_statements import match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.follow_ups.draft_templates import build_template_draft
from courlis.follow_ups.events import emit_follow_up_changed
from courlis.follow_ups.models import OPEN_STATES, FollowUp, FollowUpState
from courlis.follow_ups.rules import MAX_ATTEMPT_COUNT, MIN_GAP
from courlis.follow_ups.stop_rules import apply_stop_rules
from courlis.follow_ups.timing import get_last_written_time, suggest_due_time
from courlis.mail.models import Message, Thread
from courlis.mail.thread_summaries import lock_threads


def load_open_follow_ups(thread_ids: Collection[UUID]) -> dict[UUID, FollowUp]:
    statement = select(FollowUp).where(
        match_any(FollowUp.thread_id, thread_ids), FollowUp.state.in_(OPEN_STATES)
    )
    return {follow_up.thread_id: follow_up for follow_up in db.session.scalars(statement)}


def count_sent_follow_ups(thread_id: UUID) -> int:
    statement = select(func.count()).where(
        FollowUp.thread_id == thread_id, FollowUp.state == FollowUpState.SENT
    )
    return db.session.execute(statement).scalar_one()


def schedule_follow_up(message: Message, delay_days: int = MIN_GAP.days) -> FollowUp | None:
    """Reschedule the thread's open follow-up or create one. Return None after the last attempt."""
    db.session.flush()
    lock_threads([message.thread_id])
    follow_up = load_open_follow_ups([message.thread_id]).get(message.thread_id)
    if follow_up is None:
        attempt = count_sent_follow_ups(message.thread_id) + 1
        if attempt > MAX_ATTEMPT_COUNT or not message.to:
            return None
        follow_up = create_follow_up_row(message, attempt, delay_days)
    follow_up.delay_days = delay_days
    earliest = get_last_written_time(follow_up) + timedelta(days=delay_days)
    follow_up.due_at = suggest_due_time(follow_up, max(earliest, get_current_time()))
    emit_follow_up_changed(follow_up)
    apply_stop_rules(follow_up)
    return follow_up


def create_follow_up_row(message: Message, attempt: int, delay_days: int) -> FollowUp:
    user = message.thread.mailbox.user
    follow_up = FollowUp(
        user=user,
        thread_id=message.thread_id,
        message=message,
        recipient_addresses=[person["address"] for person in message.to],
        attempt=attempt,
        delay_days=delay_days,
        due_at=get_current_time(),
        draft_body=build_template_draft(message, attempt, user.locale),
    )
    db.session.add(follow_up)
    db.session.flush()
    return follow_up


def schedule_thread_follow_up(thread: Thread, delay_days: int) -> FollowUp:
    """Follow up the user's last message in `thread`, or raise a 409 that says why not."""
    own_messages = select(Message).where(Message.thread_id == thread.id, Message.sent_by_user)
    message = db.session.scalar(own_messages.order_by(Message.sent_at.desc()).limit(1))
    if message is None or not message.to:
        raise ConflictError("follow_up_nothing_sent", "The thread has no message from the user")
    follow_up = schedule_follow_up(message, delay_days)
    if follow_up is None:
        raise ConflictError(
            "follow_up_limit", f"A thread has at most {MAX_ATTEMPT_COUNT} follow-ups"
        )
    if follow_up.state not in OPEN_STATES:
        cause = follow_up.cancel_reason or follow_up.state
        raise ConflictError(f"follow_up_{cause}", f"The stop rule {cause} applies to the thread")
    return follow_up
