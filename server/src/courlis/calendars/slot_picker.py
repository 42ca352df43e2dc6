"""The month, day and times that a public page offers, in the visitor's time zone."""

from calendar import Calendar
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.core import get_global
from flask import request

from courlis.auth.schemas import get_timezone_names
from courlis.calendars.availability import list_free_slots
from courlis.calendars.models import BookingPage
from courlis.calendars.rules import BOOKING_HORIZON, ONE_DAY, get_day_start
from courlis.core.clock import get_current_time


@dataclass(frozen=True, kw_only=True)
class SlotPicker:
    zone: ZoneInfo
    timezone_names: list[str]
    month: date
    previous_month: date | None
    next_month: date | None
    weeks: list[list[date]]
    starts_by_day: dict[date, list[datetime]]
    # None when the month has no free slot.
    selected_day: date | None


@cache
def list_city_timezones() -> frozenset[str]:
    territories = get_global("zone_territories")
    # CLDR gives the territory 001 to zones that are a plain offset.
    return frozenset(name for name in get_timezone_names() if territories.get(name, "001") != "001")


def get_next_month(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=32)).replace(day=1)


def group_free_slots(
    page: BookingPage, month: date, zone: ZoneInfo, ignored_event_id: UUID | None
) -> dict[date, list[datetime]]:
    start, end = get_day_start(month, zone), get_day_start(get_next_month(month), zone)
    starts_by_day = defaultdict(list)
    for slot in list_free_slots(page, start, end, ignored_event_id):
        starts_by_day[slot.start.astimezone(zone).date()].append(slot.start)
    return dict(starts_by_day)


def build_slot_picker(
    page: BookingPage, default_zone: ZoneInfo, ignored_event_id: UUID | None = None
) -> SlotPicker:
    """Use the request's `timezone` and `date`. Without a date, open the first free day."""
    timezone = request.values.get("timezone", "")
    zone = ZoneInfo(timezone) if timezone in get_timezone_names() else default_zone
    today = get_current_time().astimezone(zone).date()
    last_day = today + BOOKING_HORIZON
    requested_day = request.values.get("date", type=date.fromisoformat)
    month = min(max(requested_day or today, today), last_day).replace(day=1)
    starts_by_day = group_free_slots(page, month, zone, ignored_event_id)
    while not (starts_by_day or requested_day) and get_next_month(month) <= last_day:
        month = get_next_month(month)
        starts_by_day = group_free_slots(page, month, zone, ignored_event_id)
    weeks = Calendar().monthdatescalendar(month.year, month.month)
    first_free_day = min(starts_by_day, default=None)
    return SlotPicker(
        zone=zone,
        timezone_names=sorted(
            list_city_timezones() | {zone.key}, key=lambda name: name.rpartition("/")[2]
        ),
        month=month,
        previous_month=(month - ONE_DAY).replace(day=1) if month > today else None,
        next_month=get_next_month(month) if get_next_month(month) <= last_day else None,
        weeks=[week for week in weeks if week[-1] >= today],
        starts_by_day=starts_by_day,
        selected_day=requested_day if requested_day in starts_by_day else first_free_day,
    )
