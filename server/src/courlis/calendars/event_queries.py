from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from courlis.auth.models import User
from courlis.calendars.event_schemas import EventPage, EventResponse
from courlis.calendars.models import CalendarConnection, Event, SyncedCalendar
from courlis.core.database import db
from courlis.core.page_rendering import build_public_url
from courlis.video.models import ROOM_PATH, VideoRoom


def select_active_events(user_id: UUID) -> Select[Event]:
    return select(Event).where(Event.user_id == user_id, Event.cancelled_at.is_(None))


def match_overlap(start: datetime, end: datetime) -> ColumnElement[bool]:
    """An event of zero length matches when it is at `start`."""
    return and_(Event.start < end, Event.end >= start, (Event.end > start) | (Event.start == start))


def match_time_range(user: User, start: datetime, end: datetime) -> ColumnElement[bool]:
    """All-day events have no time zone, so they are compared with the user's wall clock."""
    wall_start = start.astimezone(user.zone_info).replace(tzinfo=UTC)
    wall_end = end.astimezone(user.zone_info).replace(tzinfo=UTC)
    return (~Event.all_day & match_overlap(start, end)) | (
        Event.all_day & match_overlap(wall_start, wall_end)
    )


def select_events_in_range(user: User, start: datetime, end: datetime) -> Select[Event]:
    statement = select_active_events(user.id).where(match_time_range(user, start, end))
    return statement.order_by(Event.start, Event.id)


def load_event_page(user: User, start: datetime, end: datetime) -> EventPage:
    """Read plain rows, because ORM objects would double the time of a busy week."""
    statement = (
        select_events_in_range(user, start, end)
        .with_only_columns(
            *(column for column in Event.__table__.c if column.name in EventResponse.model_fields),
            (build_public_url(ROOM_PATH) + VideoRoom.token).label("video_room"),
            CalendarConnection.kind.label("calendar_kind"),
        )
        .outerjoin_from(Event, Event.room)
        .outerjoin(Event.calendar)
        .outerjoin(SyncedCalendar.connection)
    )
    result = db.session.execute(statement)
    field_names = list(result.keys())
    items = [dict(zip(field_names, row, strict=True)) for row in result]
    return EventPage(items=items, next_cursor=None)
