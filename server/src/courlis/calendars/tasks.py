import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from courlis.calendars.connection_sync import sync_connection
from courlis.calendars.connections import list_user_connections
from courlis.calendars.guest_replies import process_reply, select_unprocessed_replies
from courlis.calendars.models import CalendarConnection, Event
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.mail.models import Message

SYNC_INTERVAL = timedelta(minutes=2)
CANCELLED_EVENT_RETENTION = timedelta(days=30)

logger = logging.getLogger(__name__)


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


@celery.task(name="default.enqueue_guest_replies")
def enqueue_guest_replies() -> None:
    statement = select_unprocessed_replies().with_only_columns(Event.id).distinct()
    for event_id in db.session.scalars(statement):
        enqueue_after_commit("sync.process_guest_replies", event_id)
    db.session.commit()


@celery.task(name="sync.process_guest_replies")
def process_guest_replies(event_id: UUID) -> None:
    statement = select_unprocessed_replies().where(Event.id == event_id).order_by(Message.sent_at)
    for event, message in db.session.execute(statement).all():
        try:
            process_reply(event, message)
        except ApiError as error:
            logger.warning("Reply %s will be read again after %s", message.id, error.code)
        db.session.commit()


schedule_periodic_task("default.enqueue_guest_replies", timedelta(minutes=1))
schedule_periodic_task("default.queue_due_calendar_syncs", timedelta(seconds=30))
schedule_periodic_task("default.delete_cancelled_events", timedelta(hours=6))
