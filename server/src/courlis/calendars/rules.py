"""The slots of a booking page. Weekly hours are wall-clock times in the owner's time zone."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from itertools import accumulate

from courlis.calendars.models import BookingPage
from courlis.service_interfaces.calendars import TimeRange

BOOKING_HORIZON = timedelta(days=180)
ONE_DAY = timedelta(days=1)


def get_day_start(day: date, zone: tzinfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def convert_wall_time(day: date, wall_time: str, zone: tzinfo) -> datetime:
    """Return the instant of `wall_time`, which is HH:MM from 00:00 to 24:00."""
    hours, minutes = map(int, wall_time.split(":"))
    local_time = datetime.combine(day, time.min, zone) + timedelta(hours=hours, minutes=minutes)
    return local_time.astimezone(UTC)


def iterate_day_slots(page: BookingPage, day: date, zone: tzinfo) -> Iterator[TimeRange]:
    for period in page.weekly_hours:
        if period["weekday"] != day.isoweekday():
            continue
        start = convert_wall_time(day, period["start"], zone)
        period_end = convert_wall_time(day, period["end"], zone)
        while start + page.slot_duration <= period_end:
            yield TimeRange(start, start + page.slot_duration)
            start += page.slot_duration + page.buffer_duration


def list_offered_slots(
    page: BookingPage, zone: tzinfo, window: TimeRange, now: datetime
) -> list[TimeRange]:
    """Return the slots that start in `window`, in order, whether or not the owner is busy."""
    earliest = max(window.start, now + timedelta(minutes=page.minimum_notice_minutes))
    latest = min(window.end, now + BOOKING_HORIZON)
    first_day, last_day = earliest.astimezone(zone).date(), latest.astimezone(zone).date()
    days = {first_day + ONE_DAY * index for index in range((last_day - first_day).days + 1)}
    return sorted(
        slot
        for day in days.difference(page.days_off)
        for slot in iterate_day_slots(page, day, zone)
        if earliest <= slot.start < latest
    )


def remove_busy_slots(
    slots: Iterable[TimeRange], busy_ranges: Iterable[TimeRange], buffer: timedelta
) -> list[TimeRange]:
    """Keep the slots that are at least `buffer` away from every busy range."""
    sorted_ranges = sorted(busy_ranges)
    starts = [busy_range.start for busy_range in sorted_ranges]
    latest_ends = list(accumulate((busy_range.end for busy_range in sorted_ranges), max))

    def is_free(slot: TimeRange) -> bool:
        earlier_count = bisect_left(starts, slot.end + buffer)
        return earlier_count == 0 or latest_ends[earlier_count - 1] <= slot.start - buffer

    return list(filter(is_free, slots))
