"""Booking a slot, for the public page and for the phone receptionist."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from courlis.calendars.availability import list_free_slots
from courlis.calendars.event_changes import (
    add_event,
    cancel_event,
    change_event,
    generate_booking_token,
)
from courlis.calendars.models import BookingPage, Event, EventSource
from courlis.calendars.rules import list_offered_slots
from courlis.core.clock import get_current_time
from courlis.core.errors import ConflictError, InvalidInputError
from courlis.core.i18n import Locale, gettext, use_locale
from courlis.core.locks import acquire_transaction_lock
from courlis.core.notifications import NotificationKind, notify_user
from courlis.core.task_queue import enqueue_after_commit
from courlis.crm.contact_records import ContactRecord, ensure_contact
from courlis.crm.models import ContactSource
from courlis.crm.rules import convert_to_e164
from courlis.service_interfaces.calendars import TimeRange

CONTACT_SOURCES = {
    EventSource.BOOKING: ContactSource.BOOKING,
    EventSource.RECEPTIONIST: ContactSource.CALL,
    EventSource.MANUAL: ContactSource.MANUAL,
}


@dataclass(frozen=True, kw_only=True)
class Attendee:
    name: str
    # Lower case.
    email: str | None = None
    # E.164.
    phone: str | None = None
    locale: Locale | None = None
    timezone: str | None = None
    # Set when the caller has already found or created the contact.
    contact_id: UUID | None = None


class SlotTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("slot_taken", "The slot at start is no longer free")


class SlotNotOfferedError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("slot_not_offered", "start is not the start of an offered slot")


def parse_phone(text: str | None, country: str) -> str | None:
    """Return `text` in E.164, or None if it is empty."""
    phone = convert_to_e164(text, country) if text else None
    if text and phone is None:
        raise InvalidInputError("attendee_phone_invalid", "phone must be a possible phone number")
    return phone


def lock_bookings(user_id: UUID) -> None:
    acquire_transaction_lock("bookings", user_id)


def reserve_slot(
    page: BookingPage, start: datetime, ignored_event_id: UUID | None = None
) -> dict[str, datetime]:
    """Return the time columns of an event in the free slot at `start`.

    The exclusion constraint forbids overlapping bookings. The lock orders competing requests,
    which could otherwise deadlock on that constraint.
    """
    window = TimeRange(start, start + timedelta.resolution)
    if not list_offered_slots(page, page.user.zone_info, window, get_current_time()):
        raise SlotNotOfferedError
    lock_bookings(page.user_id)
    free_slots = list_free_slots(page, *window, ignored_event_id)
    if not free_slots:
        raise SlotTakenError
    slot = free_slots[0]
    return {"start": slot.start, "end": slot.end, "reserved_until": slot.end + page.buffer_duration}


def link_contact(user_id: UUID, attendee: Attendee, source: EventSource) -> UUID | None:
    if attendee.contact_id or not (attendee.name or attendee.email or attendee.phone):
        return attendee.contact_id
    record = ContactRecord(
        name=attendee.name,
        emails=[attendee.email] if attendee.email else [],
        phones=[attendee.phone] if attendee.phone else [],
    )
    return ensure_contact(user_id, record, CONTACT_SOURCES[source]).id


def build_title(page: BookingPage, attendee: Attendee) -> str:
    """Both calendars show this title, so it names both people."""
    with use_locale(page.user.locale):
        names = filter(None, [attendee.name or attendee.phone, page.user.name])
        return " / ".join(names) or gettext("Meeting")


def notify_owner(event: Event, kind: NotificationKind) -> None:
    path = "calendar" if event.cancelled_at else f"events/{event.id}"
    name = event.attendee_name or event.title
    notify_user(event.user_id, kind, event.id, path=path, name=name, time=event.start)


def book_slot(
    page: BookingPage, start: datetime, attendee: Attendee, source: EventSource, notes: str = ""
) -> Event:
    """Book the slot at `start`, or raise SlotTakenError or SlotNotOfferedError before any write."""
    event = Event(
        **reserve_slot(page, start),
        user_id=page.user_id,
        source=source,
        title=build_title(page, attendee),
        description=notes,
        contact_id=link_contact(page.user_id, attendee, source),
        attendee_name=attendee.name,
        attendee_email=attendee.email,
        attendee_phone=attendee.phone,
        attendee_locale=attendee.locale,
        attendee_timezone=attendee.timezone,
        booking_token=generate_booking_token(),
    )
    # The link of a video room reaches the attendee by mail only.
    add_event(event, has_video=page.has_video and attendee.email is not None)
    notify_owner(event, NotificationKind.BOOKING)
    enqueue_after_commit("default.apply_follow_up_stop_rules", page.user_id)
    return event


def reschedule_booking(page: BookingPage, event: Event, start: datetime) -> None:
    if start != event.start:
        change_event(event, reserve_slot(page, start, event.id))
        notify_owner(event, NotificationKind.BOOKING_RESCHEDULED)


def cancel_booking(event: Event) -> None:
    cancel_event(event)
    notify_owner(event, NotificationKind.BOOKING_CANCELLED)
