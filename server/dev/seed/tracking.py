"""Backdated requests for the seeded messages, recorded by the real tracking code."""

from datetime import timedelta

from sqlalchemy import select, update

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Message
from courlis.mail.thread_summaries import refresh_threads
from courlis.tracking.instrumentation import add_tracking, create_attachment_link
from courlis.tracking.models import (
    TrackedLink,
    TrackedMessage,
    TrackingClassification,
    TrackingEventKind,
    TrackingRequest,
)
from courlis.tracking.recording import record_pending_requests
from dev.seed.conversations import load_conversations

EVENT_TYPES = {
    "open": (TrackingEventKind.OPEN, TrackingClassification.HUMAN),
    "click": (TrackingEventKind.CLICK, TrackingClassification.HUMAN),
    "attachment_view": (TrackingEventKind.ATTACHMENT_VIEW, TrackingClassification.HUMAN),
    "privacy": (TrackingEventKind.OPEN, TrackingClassification.PRIVACY_PROXY),
    "scan": (TrackingEventKind.OPEN, TrackingClassification.AUTOMATED),
}
MAX_ACTIVITY_DURATION = timedelta(hours=30)


def mark_as_tracked(message: Message) -> dict[TrackingEventKind, TrackedLink]:
    message.tracked = True
    message.thread.is_kept_in_inbox = True
    add_tracking(message, message.body_html)
    for attachment in message.attachments:
        create_attachment_link(attachment)
    db.session.execute(
        update(TrackedMessage)
        .filter_by(message_id=message.id)
        .values(instrumented_at=message.sent_at)
    )
    refresh_threads([message.thread_id])
    return {
        link.kind: link
        for link in db.session.scalars(select(TrackedLink).filter_by(message_id=message.id))
    }


def seed_message_events(message: Message, event_names: list[str]) -> None:
    links = mark_as_tracked(message)
    interval = min(get_current_time() - message.sent_at, MAX_ACTIVITY_DURATION) / (
        len(event_names) + 1
    )
    for event_number, event_name in enumerate(event_names, start=1):
        kind, classification = EVENT_TYPES[event_name]
        request = TrackingRequest(
            link=links[kind],
            at=message.sent_at + interval * event_number,
            classification=classification,
            user_agent="Mozilla/5.0 (Macintosh)",
            ip_country="FR" if classification == TrackingClassification.HUMAN else "",
            device_id="",
        )
        db.session.add(request)
    record_pending_requests(links[TrackingEventKind.OPEN].id)


def seed_tracking(user: User) -> None:
    for conversation in load_conversations():
        for message_index, seed_message in enumerate(conversation.messages):
            if seed_message.tracking_events:
                statement = select(Message).filter_by(
                    user_id=user.id, message_id_header=conversation.get_message_id(message_index)
                )
                seed_message_events(
                    db.session.scalars(statement).one(), seed_message.tracking_events
                )
                db.session.commit()
