from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.follow_ups.models import FollowUp
from courlis.follow_ups.sending import IS_AUTHORIZED, can_send, send_if_still_due
from courlis.sync.mailbox_sync import sync_mailbox_now

RETRY_DELAY = timedelta(minutes=5)


@celery.task(name="default.enqueue_due_follow_ups")
def enqueue_due_follow_ups() -> None:
    now = get_current_time()
    statement = (
        update(FollowUp)
        .where(
            IS_AUTHORIZED,
            FollowUp.due_at <= now,
            FollowUp.retry_at.is_(None) | (FollowUp.retry_at <= now),
        )
        .values(retry_at=now + RETRY_DELAY)
    )
    for follow_up_id in db.session.scalars(statement.returning(FollowUp.id)):
        enqueue_after_commit("sync.send_follow_up", follow_up_id)
    db.session.commit()


@celery.task(name="sync.send_follow_up")
def send_follow_up(follow_up_id: UUID) -> None:
    """Sync first, so that a reply is seen. When the sync fails, the follow-up is held."""
    follow_up = db.session.get(FollowUp, follow_up_id)
    if follow_up and can_send(follow_up) and sync_mailbox_now(follow_up.message.mailbox_id):
        send_if_still_due(follow_up)
        db.session.commit()


schedule_periodic_task("default.enqueue_due_follow_ups", timedelta(seconds=30))
