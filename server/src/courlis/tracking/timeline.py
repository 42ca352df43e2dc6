"""Tracking data in the shape that the API returns."""

from collections import Counter, defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import contains_eager, joinedload

from courlis.core.bulk_statements import match_any
from courlis.core.database import db
from courlis.mail.models import Message
from courlis.mail.recipients import list_recipients
from courlis.tracking.models import IS_COUNTED_EVENT, TrackingEvent, TrackingEventKind
from courlis.tracking.schemas import (
    ScoreComponentResponse,
    TrackingCountsResponse,
    TrackingEventResponse,
)
from courlis.tracking.scores import load_score_components

MAX_THREAD_EVENT_COUNT = 200


def select_events() -> Select[TrackingEvent]:
    """Select events with the rows that `describe_event` reads."""
    return (
        select(TrackingEvent)
        .join(TrackingEvent.message)
        .options(contains_eager(TrackingEvent.message), joinedload(TrackingEvent.link))
    )


def describe_event(event: TrackingEvent) -> TrackingEventResponse:
    recipients = list_recipients(event.message)
    # All recipients get the same URLs, so an event identifies only a sole recipient.
    recipient = recipients[0] if len(recipients) == 1 else None
    return TrackingEventResponse(
        id=event.id,
        message_id=event.message_id,
        thread_id=event.message.thread_id,
        subject=event.message.subject,
        kind=event.kind,
        classification=event.classification,
        is_dismissed=event.is_dismissed,
        at=event.at,
        label=event.link.label,
        recipient=recipient["address"] if recipient else None,
        recipient_name=(recipient["name"] or recipient["address"]) if recipient else None,
        recipient_count=len(recipients),
        user_agent=event.user_agent,
        ip_country=event.ip_country,
    )


def list_thread_events(thread_id: UUID) -> list[TrackingEventResponse]:
    """Return the thread's latest events, newest first."""
    statement = (
        select_events()
        .where(Message.thread_id == thread_id)
        .order_by(TrackingEvent.at.desc())
        .limit(MAX_THREAD_EVENT_COUNT)
    )
    return [describe_event(event) for event in db.session.scalars(statement)]


def get_score_breakdown(thread_id: UUID) -> list[ScoreComponentResponse]:
    return [
        ScoreComponentResponse.model_validate(component)
        for component in load_score_components(thread_id)
    ]


def count_events_by_thread(thread_ids: Collection[UUID]) -> dict[UUID, TrackingCountsResponse]:
    """Return the counts of every id in `thread_ids`, from one query."""
    statement = (
        select(Message.thread_id, TrackingEvent.kind, func.count())
        .join_from(TrackingEvent, Message)
        .where(match_any(Message.thread_id, thread_ids), IS_COUNTED_EVENT)
        .group_by(Message.thread_id, TrackingEvent.kind)
    )
    counts: dict[UUID, Counter[TrackingEventKind]] = defaultdict(Counter)
    for thread_id, kind, event_count in db.session.execute(statement):
        counts[thread_id][kind] = event_count
    return {
        thread_id: TrackingCountsResponse(
            open_count=counts[thread_id][TrackingEventKind.OPEN],
            click_count=counts[thread_id][TrackingEventKind.CLICK],
            attachment_view_count=counts[thread_id][TrackingEventKind.ATTACHMENT_VIEW],
        )
        for thread_id in thread_ids
    }
