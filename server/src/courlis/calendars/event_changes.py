"""Creating, changing and cancelling an event, with everything that follows from it."""

import secrets
from collections.abc import Mapping
from datetime import timedelta

from courlis.calendars.attendee_mail import MailReason, mail_attendee
from courlis.calendars.events import CalendarUpdatedEvent
from courlis.calendars.models import Event
from courlis.calendars.reminders import update_reminder
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import enqueue_after_commit
from courlis.mailboxes.selection import find_primary_mailbox
from courlis.video.rooms import create_room

ROOM_GRACE_PERIOD = timedelta(hours=12)


def generate_booking_token() -> str:
    return secrets.token_urlsafe(24)


def set_video_room(event: Event, has_video: bool) -> None:
    expires_at = event.end + ROOM_GRACE_PERIOD
    if has_video and event.room:
        event.room.expires_at = expires_at
    elif has_video:
        event.room = create_room(event.user_id, expires_at)
    elif event.room:
        db.session.delete(event.room)
        event.room = None


def publish_change(event: Event) -> None:
    event.needs_export = True
    db.session.flush()
    update_reminder(event)
    enqueue_after_commit("sync.sync_user_calendars", event.user_id)
    emit_after_commit(event.user_id, CalendarUpdatedEvent())


def add_event(event: Event, has_video: bool) -> None:
    db.session.add(event)
    db.session.flush()
    mailbox = find_primary_mailbox(event.user)
    event.organizer_email = mailbox.address if mailbox else None
    set_video_room(event, has_video)
    mail_attendee(event, MailReason.CREATED)
    publish_change(event)


def change_event(event: Event, values: Mapping[str, object], has_video: bool | None = None) -> None:
    """Set the columns in `values`. With `has_video` None, the event keeps its video room."""
    previous_details = event.details
    has_new_attendee = values.get("attendee_email", event.attendee_email) != event.attendee_email
    event.sequence += 1
    if has_new_attendee:
        mail_attendee(event, MailReason.CANCELLED)
        event.booking_token = event.booking_token and generate_booking_token()
        event.attendee_status = None
    # The owner may overlap their own events, so only a booked slot has a reservation.
    if (values.get("start", event.start), values.get("end", event.end)) != (event.start, event.end):
        event.reserved_until = None
        event.attendee_status = None
    for column_name, value in values.items():
        setattr(event, column_name, value)
    set_video_room(event, event.room is not None if has_video is None else has_video)
    if has_new_attendee:
        mail_attendee(event, MailReason.CREATED)
    elif event.details != previous_details:
        mail_attendee(event, MailReason.UPDATED)
    publish_change(event)


def cancel_event(event: Event) -> None:
    event.cancelled_at = get_current_time()
    event.reserved_until = None
    event.sequence += 1
    set_video_room(event, has_video=False)
    mail_attendee(event, MailReason.CANCELLED)
    publish_change(event)
