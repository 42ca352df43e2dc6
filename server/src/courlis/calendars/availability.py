from datetime import datetime
from uuid import UUID

from courlis.auth.models import User
from courlis.calendars.event_queries import match_time_range, select_active_events
from courlis.calendars.models import BookingPage, Event
from courlis.calendars.rules import get_day_start, list_offered_slots, remove_busy_slots
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.service_interfaces.calendars import TimeRange


def list_busy_ranges(
    user: User, window: TimeRange, ignored_event_id: UUID | None
) -> list[TimeRange]:
    rows = db.session.execute(
        select_active_events(user.id)
        .with_only_columns(Event.start, Event.end, Event.all_day)
        .where(match_time_range(user, *window))
        .where(Event.is_busy, Event.start < Event.end, Event.id != ignored_event_id)
    )
    zone = user.zone_info
    return [
        TimeRange(get_day_start(start.date(), zone), get_day_start(end.date(), zone))
        if all_day
        else TimeRange(start, end)
        for start, end, all_day in rows
    ]


def list_free_slots(
    page: BookingPage, start: datetime, end: datetime, ignored_event_id: UUID | None = None
) -> list[TimeRange]:
    """Return the bookable slots that begin from `start` to `end`, even if the page is off."""
    user = page.user
    slots = list_offered_slots(page, user.zone_info, TimeRange(start, end), get_current_time())
    if not slots:
        return []
    buffer = page.buffer_duration
    busy_window = TimeRange(slots[0].start - buffer, slots[-1].end + buffer)
    return remove_busy_slots(slots, list_busy_ranges(user, busy_window, ignored_event_id), buffer)
