"""The iTIP REPLY with which the attendee of an event answers the user's invitation."""

import icalendar
from sqlalchemy import Select, all_, select

from courlis.calendars.events import CalendarUpdatedEvent
from courlis.calendars.ics_reading import (
    MALFORMED_DATA_ERRORS,
    convert_to_instant,
    parse_calendar,
    read_text,
)
from courlis.calendars.invitation_reading import IS_CALENDAR_ATTACHMENT, fetch_calendar_content
from courlis.calendars.models import AttendeeStatus, Event, ItipMethod
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.mail.models import Message, Thread
from courlis.mailboxes.models import Mailbox, MailboxStatus


def select_unprocessed_replies() -> Select[Event, Message]:
    """Select each upcoming event with the calendar mail that its attendee has sent since."""
    is_attendee_thread = (Thread.user_id == Event.user_id) & (
        Thread.correspondent_address == Event.attendee_email
    )
    return (
        select(Event, Message)
        .join_from(Event, Thread, is_attendee_thread)
        .join(Message, Message.thread_id == Thread.id)
        .where(
            Event.attendee_email.is_not(None),
            Event.end > get_current_time(),
            Event.cancelled_at.is_(None),
            Thread.mailbox.has(Mailbox.is_active & (Mailbox.status == MailboxStatus.OK)),
            Message.from_address == Event.attendee_email,
            Message.created_at >= Event.created_at,
            Message.id != all_(Event.processed_reply_ids),
            ~Message.is_expunged,
            Message.attachments.any(IS_CALENDAR_ATTACHMENT),
        )
    )


def is_reply_to(component: icalendar.Event, event: Event) -> bool:
    """A reply that names another start answers the event as it was before a move."""
    return read_text(component, "UID") == event.uid and (
        "DTSTART" not in component
        or convert_to_instant(component.start, event.user.zone_info) == event.start
    )


def parse_attendee_status(content: bytes, event: Event) -> AttendeeStatus | None:
    """Return None unless `content` is a well-formed answer of the attendee of `event`."""
    try:
        calendar = parse_calendar(content)
        statuses = (
            AttendeeStatus(attendee.params["PARTSTAT"].lower())
            for component in calendar.events
            if is_reply_to(component, event)
            for attendee in component.attendees
            if attendee.email.lower() == event.attendee_email
        )
        is_reply = read_text(calendar, "METHOD").upper() == ItipMethod.REPLY
        return next(statuses, None) if is_reply else None
    except MALFORMED_DATA_ERRORS:
        return None


def process_reply(event: Event, message: Message) -> None:
    content = fetch_calendar_content(message) or b""
    db.session.refresh(event, with_for_update=True)
    if message.id in event.processed_reply_ids:
        return
    event.processed_reply_ids = [*event.processed_reply_ids, message.id]
    if status := parse_attendee_status(content, event):
        event.attendee_status = status
        emit_after_commit(event.user_id, CalendarUpdatedEvent())
