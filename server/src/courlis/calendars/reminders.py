"""The SMS that an attendee receives 24 hours before an appointment."""

from datetime import timedelta
from uuid import UUID

from courlis.calendars.booking_settings import ensure_booking_page
from courlis.calendars.event_queries import select_active_events
from courlis.calendars.models import Event
from courlis.calendars.wording import (
    format_clock_time,
    format_day,
    format_zone,
    get_attendee_locale,
    get_attendee_zone,
    get_host_name,
)
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.i18n import gettext, use_locale
from courlis.sms.queueing import cancel_queued_sms, queue_sms

REMINDER_LEAD_TIME = timedelta(hours=24)


def build_reminder_text(event: Event) -> str:
    zone = get_attendee_zone(event)
    with use_locale(get_attendee_locale(event)):
        return gettext(
            "Reminder: meeting with {name} on {day} at {time}, {zone}. Reply STOP to opt out."
        ).format(
            name=get_host_name(event.user),
            day=format_day(event.start.astimezone(zone).date()),
            time=format_clock_time(event.start, zone),
            zone=format_zone(zone.key),
        )


def update_reminder(event: Event) -> None:
    """Make the queued reminder match `event`. An event less than 24 hours away gets none."""
    key_prefix = f"reminder:{event.id}:"
    cancel_queued_sms(event.user_id, key_prefix)
    due_at = event.start - REMINDER_LEAD_TIME
    if event.cancelled_at or event.all_day or due_at < get_current_time():
        return
    if event.attendee_phone and ensure_booking_page(event.user).sms_reminder:
        idempotency_key = f"{key_prefix}{event.start.timestamp():.0f}"
        text = build_reminder_text(event)
        queue_sms(event.user_id, idempotency_key, event.attendee_phone, text, due_at)


def update_upcoming_reminders(user_id: UUID) -> None:
    statement = select_active_events(user_id).where(
        Event.attendee_phone.is_not(None), Event.start > get_current_time() + REMINDER_LEAD_TIME
    )
    for event in db.session.scalars(statement).all():
        update_reminder(event)
