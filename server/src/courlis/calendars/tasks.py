from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from courlis.calendars.connection_sync import sync_connection
from courlis.calendars.connections import list_user_connections
from courlis.calendars.models import CalendarConnection, Event
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task

SYNC_INTERVAL = timedelta(minutes=2)
CANCELLED_EVENT_RETENTION = timedelta(days=30)


@celery.task(name="sync.sync_calendar_connection")
def sync_calendar_connection(connection_id: UUID) -> None:
    sync_connection(connection_id)


@celery.task(name="sync.sync_user_calendars")
def sync_user_calendars(user_id: UUID) -> None:
    for connection_id in [connection.id for connection in list_user_connections(user_id)]:
        sync_connection(connection_id)


@celery.task(name="default.queue_due_calendar_syncs")
def queue_due_calendar_syncs() -> None:
    now = get_current_time()
    statement = select(CalendarConnection).where(CalendarConnection.next_sync_at <= now)
    for connection in db.session.scalars(statement.with_for_update(skip_locked=True)):
        connection.next_sync_at = now + SYNC_INTERVAL
        enqueue_after_commit("sync.sync_calendar_connection", connection.id)
    db.session.commit()


@celery.task(name="default.delete_cancelled_events")
def delete_cancelled_events() -> None:
    is_pending_at_provider = Event.needs_export & Event.external_id.is_not(None)
    db.session.execute(
        delete(Event).where(
            Event.cancelled_at < get_current_time() - CANCELLED_EVENT_RETENTION,
            ~is_pending_at_provider,
        )
    )
    db.session.commit()


schedule_periodic_task("default.queue_due_calendar_syncs", timedelta(seconds=30))
schedule_periodic_task("default.delete_cancelled_events", timedelta(hours=6))
