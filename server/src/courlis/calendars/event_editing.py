"""Events that the user creates and edits in the app."""

from datetime import datetime, time
from typing import Any

from courlis.auth.current_user import find_created_row, get_owned_row
from courlis.auth.models import User
from courlis.calendars.bookings import Attendee, link_contact, lock_bookings, parse_phone
from courlis.calendars.event_changes import add_event, change_event
from courlis.calendars.event_schemas import EventCreate, EventUpdate
from courlis.calendars.models import Event, EventSource
from courlis.core.errors import ConflictError, InvalidInputError
from courlis.crm.models import Contact

ATTENDEE_FIELDS = {"contact_id", "attendee_email", "attendee_phone"}
DERIVED_FIELDS = {"has_video", *ATTENDEE_FIELDS}


def check_times(start: datetime, end: datetime, all_day: bool) -> None:
    if end <= start:
        raise InvalidInputError("event_ends_before_start", "end must be after start")
    if all_day and not start.time() == end.time() == time.min:
        raise InvalidInputError("validation_error", "With allDay, start and end must be 00:00 UTC")


def build_attendee_columns(user: User, request: EventUpdate, event: Event) -> dict[str, Any]:
    """Return the attendee of `event` after `request`, linked to their contact."""
    fields = request.model_dump(include=ATTENDEE_FIELDS, exclude_unset=True, by_alias=False)
    if not fields:
        return {}
    email = fields.get("attendee_email", event.attendee_email)
    phone = parse_phone(fields.get("attendee_phone", event.attendee_phone), user.country)
    contact_id = fields.get(
        "contact_id", event.contact_id if email == event.attendee_email else None
    )
    attendee = Attendee(name="", email=email, phone=phone, contact_id=contact_id)
    contact_id = link_contact(user.id, attendee, EventSource.MANUAL)
    return {
        "contact_id": contact_id,
        "attendee_name": get_owned_row(Contact, contact_id, user).name if contact_id else "",
        "attendee_email": email,
        "attendee_phone": phone,
    }


def create_manual_event(user: User, request: EventCreate) -> Event:
    check_times(request.start, request.end, bool(request.all_day))
    lock_bookings(user.id)
    if created_event := find_created_row(Event, request.id, user):
        return created_event
    columns = request.model_dump(
        exclude={"id", *DERIVED_FIELDS}, exclude_unset=True, by_alias=False
    )
    columns |= build_attendee_columns(user, request, Event())
    event = Event(id=request.id, user_id=user.id, source=EventSource.MANUAL, **columns)
    add_event(event, bool(request.has_video))
    return event


def require_editable(event: Event) -> None:
    if not event.is_editable:
        raise ConflictError("event_read_only", "The event can be changed only in its own calendar")


def edit_event(event: Event, request: EventUpdate) -> None:
    require_editable(event)
    if event.source == EventSource.EXTERNAL and request.model_fields_set & DERIVED_FIELDS:
        raise InvalidInputError("validation_error", "An external event takes no attendee or room")
    columns = request.model_dump(exclude=DERIVED_FIELDS, exclude_unset=True, by_alias=False)
    times = {name: columns.get(name, getattr(event, name)) for name in ("start", "end", "all_day")}
    check_times(**times)
    columns |= build_attendee_columns(event.user, request, event)
    change_event(event, columns, request.has_video)
