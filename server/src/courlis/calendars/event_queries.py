from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import selectinload

from courlis.auth.models import User
from courlis.calendars.models import Event
from courlis.core.database import db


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


def list_events_in_range(user: User, start: datetime, end: datetime) -> Sequence[Event]:
    return db.session.scalars(
        select_active_events(user.id)
        .where(match_time_range(user, start, end))
        .options(selectinload(Event.room))
        .order_by(Event.start, Event.id)
    ).all()
