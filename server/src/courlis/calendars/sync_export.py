"""Writing changes made in Courlis to the provider."""

import logging

from sqlalchemy import select

from courlis.calendars.events import CalendarExportRefusedEvent
from courlis.calendars.models import CalendarConnection, Event, EventSource, SyncedCalendar
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.service_interfaces.calendars import CalendarRequestError, CalendarSession

logger = logging.getLogger(__name__)


def find_destination_calendar(connection: CalendarConnection) -> SyncedCalendar | None:
    if not connection.is_destination:
        return None
    return db.session.scalar(
        select(SyncedCalendar)
        .where(SyncedCalendar.connection_id == connection.id, SyncedCalendar.is_writable)
        .order_by(SyncedCalendar.created_at)
        .limit(1)
    )


def claim_changed_event(connection: CalendarConnection, includes_new: bool) -> Event | None:
    calendar_ids = select(SyncedCalendar.id).where(SyncedCalendar.connection_id == connection.id)
    belongs_to_connection = Event.calendar_id.in_(calendar_ids) | (
        Event.calendar_id.is_(None) & includes_new
    )
    return db.session.scalar(
        select(Event)
        .where(Event.user_id == connection.user_id, Event.needs_export, belongs_to_connection)
        .order_by(Event.start.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )


def write_event(session: CalendarSession, calendar: SyncedCalendar, event: Event) -> None:
    if event.external_id and event.cancelled_at:
        session.delete_event(calendar.external_id, event.external_id)
    elif event.external_id:
        session.update_event(calendar.external_id, event.external_id, event.details)
    elif not event.cancelled_at:
        event.external_id = session.create_event(calendar.external_id, event.uid, event.details)
        event.calendar = calendar


def record_refusal(calendar: SyncedCalendar, event: Event) -> None:
    if event.source == EventSource.EXTERNAL:
        # The next sync is a full one, which restores the provider's version.
        calendar.sync_token = None
    else:
        event.is_export_refused = True
    emit_after_commit(event.user_id, CalendarExportRefusedEvent(title=event.title))


def export_next_event(session: CalendarSession, connection: CalendarConnection) -> bool:
    """Export one changed event, and return whether there was one."""
    destination = find_destination_calendar(connection)
    event = claim_changed_event(connection, includes_new=destination is not None)
    calendar = (event.calendar or destination) if event else None
    if event is None or calendar is None:
        return False
    try:
        write_event(session, calendar, event)
    except CalendarRequestError as error:
        logger.warning("The provider refused event %s: %s", event.id, error)
        record_refusal(calendar, event)
    else:
        event.is_export_refused = False
    event.needs_export = False
    if event.cancelled_at and event.source == EventSource.EXTERNAL:
        db.session.delete(event)
    return True
