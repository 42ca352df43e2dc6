"""Turning a message's pending requests into tracking events."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from courlis.auth.models import DeviceSession
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.mail.models import Message
from courlis.mail.recipients import list_recipient_addresses
from courlis.mail.thread_summaries import lock_threads
from courlis.tracking.consents import check_recipients
from courlis.tracking.events import TrackingRecordedEvent
from courlis.tracking.models import (
    TrackedLink,
    TrackedMessage,
    TrackingClassification,
    TrackingEvent,
    TrackingEventKind,
    TrackingRequest,
)
from courlis.tracking.rules import (
    IGNORED_OPEN_WINDOW,
    REPEAT_WINDOW,
    find_burst_events,
    remove_repeats,
)
from courlis.tracking.scores import recompute_scores
from courlis.tracking.timeline import describe_event


def take_pending_requests(message: Message) -> Sequence[TrackingRequest]:
    link_ids = select(TrackedLink.id).where(TrackedLink.message_id == message.id)
    statement = delete(TrackingRequest).where(TrackingRequest.link_id.in_(link_ids))
    return db.session.scalars(
        statement.returning(TrackingRequest), execution_options={"synchronize_session": False}
    ).all()


def filter_recordable_requests(
    message: Message, requests: Sequence[TrackingRequest]
) -> list[TrackingRequest]:
    """Drop what must leave no record: refused tracking, the sender's devices and early opens."""
    tracked_message = db.session.scalar(
        select(TrackedMessage).where(TrackedMessage.message_id == message.id)
    )
    if tracked_message is None or tracked_message.user.deleted_at:
        return []
    if not check_recipients(tracked_message.user, list_recipient_addresses(message)).can_track:
        return []
    sender_device_ids = set(
        db.session.scalars(
            select(DeviceSession.device_id).where(DeviceSession.user_id == message.user_id)
        )
    )
    earliest_open_at = max(tracked_message.instrumented_at, message.sent_at) + IGNORED_OPEN_WINDOW
    return [
        request
        for request in requests
        if request.device_id not in sender_device_ids
        and (request.link.kind != TrackingEventKind.OPEN or request.at > earliest_open_at)
    ]


def build_event(request: TrackingRequest) -> TrackingEvent:
    return TrackingEvent(
        user_id=request.link.user_id,
        message_id=request.link.message_id,
        link_id=request.link_id,
        kind=request.link.kind,
        classification=request.classification,
        at=request.at,
        user_agent=request.user_agent,
        ip_country=request.ip_country,
    )


def store_events(message: Message, requests: Sequence[TrackingRequest]) -> list[TrackingEvent]:
    """Apply the burst and repeat rules, and return the events that were added."""
    window_start = min(request.at for request in requests) - REPEAT_WINDOW
    stored_events = set(
        db.session.scalars(
            select(TrackingEvent).where(
                TrackingEvent.message_id == message.id, TrackingEvent.at >= window_start
            )
        )
    )
    events = sorted([*stored_events, *map(build_event, requests)], key=lambda event: event.at)
    for event in find_burst_events(events):
        event.classification = TrackingClassification.AUTOMATED
    new_events = [event for event in remove_repeats(events) if event not in stored_events]
    db.session.add_all(new_events)
    db.session.flush()
    return new_events


def record_pending_requests(link_id: UUID) -> int:
    """Process the pending requests of the link's message and return how many there were."""
    message = db.session.scalar(select(Message).join(TrackedLink).where(TrackedLink.id == link_id))
    if message is None:
        orphan_deletion = delete(TrackingRequest).where(TrackingRequest.link_id == link_id)
        return len(db.session.execute(orphan_deletion.returning(TrackingRequest.id)).all())
    lock_threads([message.thread_id])
    requests = take_pending_requests(message)
    if recordable_requests := filter_recordable_requests(message, requests):
        new_events = store_events(message, recordable_requests)
        recompute_scores([message.thread_id])
        for event in new_events:
            payload = TrackingRecordedEvent(
                **dict(describe_event(event)), intent_score=message.thread.intent_score
            )
            emit_after_commit(message.user_id, payload)
    return len(requests)
