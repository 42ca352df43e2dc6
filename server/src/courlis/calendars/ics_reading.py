"""Reading iCalendar data from other calendars and from mail."""

from datetime import UTC, date, datetime, tzinfo
from threading import Lock

import icalendar
import recurring_ical_events
from icalendar.timezone import tzp

from courlis.calendars.rules import get_day_start
from courlis.service_interfaces.calendars import EventDetails, TimeRange

RECURRENCE_PROPERTIES = ("RRULE", "RDATE", "RECURRENCE-ID")
SUBDAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}
# The libraries report malformed data through all of these.
MALFORMED_DATA_ERRORS = (ValueError, LookupError, TypeError, AttributeError, OverflowError)

parser_lock = Lock()


class InvalidCalendarError(ValueError):
    pass


def parse_calendar(content: bytes) -> icalendar.Calendar:
    # icalendar caches each VTIMEZONE by its TZID for the whole process, and Outlook gives
    # different zones the same TZID. Selecting the provider clears that cache.
    with parser_lock:
        tzp.use_zoneinfo()
        try:
            calendar = icalendar.Calendar.from_ical(content.replace(b"\x00", b""))
        except MALFORMED_DATA_ERRORS as error:
            raise InvalidCalendarError(f"Parsing failed with {type(error).__name__}") from None
    if not isinstance(calendar, icalendar.Calendar):
        raise InvalidCalendarError("The root component must be a VCALENDAR")
    return calendar


def convert_to_instant(value: date, zone: tzinfo) -> datetime:
    """Read a floating time in `zone`, and a date as midnight UTC."""
    if isinstance(value, datetime):
        return value.replace(tzinfo=value.tzinfo or zone).astimezone(UTC)
    return get_day_start(value, UTC)


def read_text(component: icalendar.Component, name: str) -> str:
    return str(component.get(name, ""))


def is_cancelled(component: icalendar.Component) -> bool:
    return read_text(component, "STATUS").upper() == "CANCELLED"


def is_recurring(calendar: icalendar.Calendar) -> bool:
    return any(name in event for event in calendar.events for name in RECURRENCE_PROPERTIES)


def read_details(component: icalendar.Event, zone: tzinfo) -> EventDetails:
    try:
        start = convert_to_instant(component.start, zone)
        end = convert_to_instant(component.end, zone)
    except MALFORMED_DATA_ERRORS:
        raise InvalidCalendarError("DTSTART, DTEND or DURATION is not valid") from None
    return EventDetails(
        title=read_text(component, "SUMMARY"),
        description=read_text(component, "DESCRIPTION"),
        location=read_text(component, "LOCATION"),
        start=start,
        end=max(start, end),
        all_day=not isinstance(component.start, datetime),
        is_busy=read_text(component, "TRANSP").upper() != "TRANSPARENT",
    )


def is_subdaily(rule: icalendar.vRecur) -> bool:
    return not SUBDAILY_FREQUENCIES.isdisjoint(rule.get("FREQ", [])) or any(
        len(rule.get(name, [])) > 1 for name in ("BYMINUTE", "BYSECOND")
    )


def expand_calendar(
    calendar: icalendar.Calendar, window: TimeRange, zone: tzinfo
) -> dict[str, EventDetails]:
    """Return the occurrences in `window` that are not cancelled, by UID and recurrence id."""
    try:
        # Such a rule can have millions of occurrences.
        if any(is_subdaily(rule) for event in calendar.events for rule in event.rrules):
            raise InvalidCalendarError("RRULE must not repeat within a day")
        components = recurring_ical_events.of(calendar).between(*window)
        has_series = is_recurring(calendar)
        return {
            build_occurrence_key(component, zone, has_series): read_details(component, zone)
            for component in components
            if not is_cancelled(component)
        }
    except MALFORMED_DATA_ERRORS as error:
        raise InvalidCalendarError(f"Expansion failed with {type(error).__name__}") from None


def build_occurrence_key(component: icalendar.Component, zone: tzinfo, has_series: bool) -> str:
    """The key of a single event holds no time, so that it survives a move."""
    uid = read_text(component, "UID")
    if not has_series:
        return uid
    return f"{uid}/{convert_to_instant(component.decoded('RECURRENCE-ID'), zone).isoformat()}"
