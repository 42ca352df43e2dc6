"""iCalendar (RFC 5545) and iTIP (RFC 5546) output."""

from collections.abc import Iterable
from datetime import UTC
from typing import IO
from uuid import UUID

import icalendar
from sqlalchemy.orm import selectinload

from courlis.calendars.event_queries import select_active_events
from courlis.calendars.models import BOOKED_SOURCES, Event, ItipMethod
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.service_interfaces.calendars import EventDetails

PRODUCT_ID = "-//Courlis//Courlis//EN"
CALENDAR_END = b"END:VCALENDAR\r\n"


def build_calendar(
    components: Iterable[icalendar.Component], method: ItipMethod | None = None
) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", PRODUCT_ID)
    if method:
        calendar.add("METHOD", method.value)
    calendar.subcomponents.extend(components)
    return bytes(calendar.to_ical())


def build_properties(details: EventDetails) -> dict[str, object]:
    start, end = details.start.astimezone(UTC), details.end.astimezone(UTC)
    return {
        "SUMMARY": details.title,
        "DESCRIPTION": details.description,
        "LOCATION": details.location,
        "DTSTART": start.date() if details.all_day else start,
        "DTEND": end.date() if details.all_day else end,
        "TRANSP": "OPAQUE" if details.is_busy else "TRANSPARENT",
    }


def set_properties(component: icalendar.Component, properties: dict[str, object]) -> None:
    """Replace `properties` and the DTSTAMP of `component`. An empty string removes a property."""
    for name, value in {**properties, "DTSTAMP": get_current_time()}.items():
        component.pop(name, None)
        if value != "":
            component.add(name, value)


def build_component(uid: str, details: EventDetails, **properties: object) -> icalendar.Event:
    component = icalendar.Event()
    set_properties(component, {"UID": uid, **build_properties(details), **properties})
    return component


def build_address(address: str, name: str, **parameters: str) -> icalendar.vCalAddress:
    return icalendar.vCalAddress(f"mailto:{address}", params={"CN": name or address, **parameters})


def build_invitation(event: Event, method: ItipMethod, organizer: str, attendee: str) -> str:
    is_booked = event.source in BOOKED_SOURCES
    component = build_component(
        event.uid,
        event.details,
        # A visitor chooses both the description and the recipient, so it is never mailed.
        DESCRIPTION=event.booking_url if is_booked else event.description,
        SEQUENCE=event.sequence,
        STATUS="CANCELLED" if method == ItipMethod.CANCEL else "CONFIRMED",
        ORGANIZER=build_address(organizer, event.user.name),
        ATTENDEE=build_address(
            attendee,
            event.attendee_name,
            PARTSTAT="ACCEPTED" if is_booked else "NEEDS-ACTION",
            RSVP="FALSE" if is_booked else "TRUE",
        ),
    )
    return build_calendar([component], method).decode()


def write_events_ics(user_id: UUID, output: IO[bytes]) -> None:
    """Write one event at a time, so that memory does not grow with the calendar."""
    statement = select_active_events(user_id).options(selectinload(Event.room))
    output.write(build_calendar([]).removesuffix(CALENDAR_END))
    for event in db.session.scalars(
        statement.order_by(Event.start).execution_options(yield_per=200)
    ):
        output.write(build_component(event.uid, event.details).to_ical())
    output.write(CALENDAR_END)
