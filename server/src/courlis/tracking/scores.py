"""Reading the inputs of intent scores and storing the results."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from courlis.core.bulk_statements import match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Message, MessageKind, SendState, Thread
from courlis.mail.thread_summaries import emit_threads_updated, lock_threads
from courlis.tracking.contact_scores import update_contact_scores
from courlis.tracking.models import IS_COUNTED_EVENT, ThreadScore, TrackingEvent
from courlis.tracking.score_rules import (
    HOT_SCORE_THRESHOLD,
    FactorTimes,
    ScoreComponent,
    ScoreFactor,
    clamp_adjustment,
    compute_intent_score,
    find_timely_reply,
    get_next_decay_time,
    list_score_components,
)

IS_DELIVERED_MESSAGE = Message.send_state.is_(None) | (Message.send_state == SendState.SENT)


def load_reply_times(thread_ids: Collection[UUID]) -> dict[UUID, datetime | None]:
    statement = select(Message.thread_id, Message.sent_at, Message.sent_by_user).where(
        match_any(Message.thread_id, thread_ids),
        Message.kind == MessageKind.HUMAN,
        IS_DELIVERED_MESSAGE,
    )
    messages_by_thread = defaultdict(list)
    for thread_id, sent_at, sent_by_user in db.session.execute(statement):
        # A Date header has no fraction of a second, while a send from Courlis has one.
        messages_by_thread[thread_id].append((sent_at.replace(microsecond=0), sent_by_user))
    return {
        thread_id: find_timely_reply(messages) for thread_id, messages in messages_by_thread.items()
    }


def load_factor_times(
    thread_ids: Collection[UUID],
) -> dict[UUID, dict[ScoreFactor, list[datetime]]]:
    factor_times: dict[UUID, dict[ScoreFactor, list[datetime]]] = {
        thread_id: defaultdict(list) for thread_id in thread_ids
    }
    statement = (
        select(Message.thread_id, TrackingEvent.kind, TrackingEvent.at)
        .join_from(TrackingEvent, Message)
        .where(match_any(Message.thread_id, thread_ids), IS_COUNTED_EVENT)
    )
    for thread_id, kind, at in db.session.execute(statement):
        factor_times[thread_id][ScoreFactor(kind)].append(at)
    for thread_id, reply_at in load_reply_times(thread_ids).items():
        if reply_at:
            factor_times[thread_id][ScoreFactor.REPLY].append(reply_at)
    return factor_times


def load_thread_scores(thread_ids: Collection[UUID]) -> dict[UUID, ThreadScore]:
    rows = db.session.scalars(
        select(ThreadScore).where(match_any(ThreadScore.thread_id, thread_ids))
    )
    return {row.thread_id: row for row in rows}


def create_thread_score(thread: Thread) -> ThreadScore:
    thread_score = ThreadScore(user_id=thread.user_id, thread_id=thread.id)
    db.session.add(thread_score)
    return thread_score


def build_components(
    factor_times: FactorTimes, thread_score: ThreadScore | None
) -> list[ScoreComponent]:
    now = get_current_time()
    if thread_score is None:
        return list_score_components(factor_times, now)
    return list_score_components(
        factor_times, now, thread_score.adjustment, thread_score.adjustment_reason
    )


def load_score_components(thread_id: UUID) -> list[ScoreComponent]:
    factor_times = load_factor_times([thread_id])[thread_id]
    return build_components(factor_times, load_thread_scores([thread_id]).get(thread_id))


def recompute_scores(thread_ids: Collection[UUID]) -> None:
    """Store each thread's intent score, and emit `thread:updated` for those that changed."""
    if not thread_ids:
        return
    threads = lock_threads(thread_ids)
    factor_times = load_factor_times(thread_ids)
    thread_scores = load_thread_scores(thread_ids)
    changed_threads = []
    for thread in threads:
        thread_score = thread_scores.get(thread.id)
        score = compute_intent_score(build_components(factor_times[thread.id], thread_score))
        next_decay_at = get_next_decay_time(factor_times[thread.id], get_current_time())
        has_become_hot = thread.intent_score < HOT_SCORE_THRESHOLD <= score
        if thread_score or next_decay_at or has_become_hot:
            thread_score = thread_score or create_thread_score(thread)
            thread_score.next_decay_at = next_decay_at
            if has_become_hot:
                thread_score.is_hot_alert_pending = True
        if score != thread.intent_score:
            thread.intent_score = score
            changed_threads.append(thread)
    db.session.flush()
    emit_threads_updated(changed_threads)
    addresses = {thread.correspondent_address for thread in changed_threads}
    for user_id in sorted({thread.user_id for thread in changed_threads}):
        update_contact_scores(user_id, addresses)


def set_score_adjustment(thread: Thread, adjustment: int, reason: str) -> None:
    """Store the AI's adjustment, clamped to ±20, and recompute the score."""
    lock_threads([thread.id])
    thread_score = load_thread_scores([thread.id]).get(thread.id) or create_thread_score(thread)
    thread_score.adjustment = clamp_adjustment(adjustment)
    thread_score.adjustment_reason = reason
    recompute_scores([thread.id])
