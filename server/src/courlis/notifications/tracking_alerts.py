"""Alerts for opens and hot leads.

A scanner's first requests count as human until the rest of its burst is processed, so an alert
waits until the burst window has passed and the thread has no unprocessed request.
"""

from datetime import timedelta

from sqlalchemy import select

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.notifications import NotificationKind, notify_user
from courlis.mail.models import Message, Thread
from courlis.tracking.models import (
    IS_COUNTED_EVENT,
    ThreadScore,
    TrackedLink,
    TrackingEvent,
    TrackingRequest,
)
from courlis.tracking.rules import BURST_WINDOW
from courlis.tracking.score_rules import HOT_SCORE_THRESHOLD
from courlis.tracking.timeline import describe_event

MAX_EVENT_AGE = timedelta(minutes=15)

THREADS_WITH_PENDING_REQUESTS = (
    select(Message.thread_id).join_from(TrackingRequest, TrackedLink).join(Message).correlate(None)
)
THREADS_WITH_PENDING_ALERTS = (
    select(Message.thread_id)
    .join_from(TrackingEvent, Message)
    .where(TrackingEvent.is_alert_pending)
)


def send_event_alert(event: TrackingEvent) -> None:
    description = describe_event(event)
    notify_user(
        event.user_id,
        NotificationKind(event.kind),
        event.message_id,
        path=f"threads/{description.thread_id}",
        name=description.recipient_name or "",
        subject=description.subject,
    )


def send_pending_event_alerts() -> None:
    now = get_current_time()
    statement = (
        select(TrackingEvent, IS_COUNTED_EVENT)
        .join(TrackingEvent.message)
        .where(
            TrackingEvent.is_alert_pending,
            TrackingEvent.created_at < now - BURST_WINDOW,
            Message.thread_id.not_in(THREADS_WITH_PENDING_REQUESTS),
        )
        .order_by(TrackingEvent.at)
        .with_for_update(of=TrackingEvent, skip_locked=True)
    )
    for event, is_counted in db.session.execute(statement).all():
        event.is_alert_pending = False
        if is_counted and now - event.at <= MAX_EVENT_AGE:
            send_event_alert(event)


def send_hot_lead_alert(thread: Thread) -> None:
    name = thread.participants[0]["name"] if thread.participants else ""
    notify_user(
        thread.user_id,
        NotificationKind.HOT_LEAD,
        thread.id,
        path=f"threads/{thread.id}",
        name=name or thread.correspondent_address,
        subject=thread.subject,
    )


def send_pending_hot_lead_alerts() -> None:
    statement = (
        select(ThreadScore, Thread)
        .join_from(ThreadScore, Thread)
        .where(
            ThreadScore.is_hot_alert_pending,
            Thread.id.not_in(THREADS_WITH_PENDING_REQUESTS),
            Thread.id.not_in(THREADS_WITH_PENDING_ALERTS),
        )
        .with_for_update(of=ThreadScore, skip_locked=True)
    )
    for thread_score, thread in db.session.execute(statement).all():
        thread_score.is_hot_alert_pending = False
        if thread.intent_score >= HOT_SCORE_THRESHOLD:
            send_hot_lead_alert(thread)
