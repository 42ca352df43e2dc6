import logging
import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import hold_lock
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.mail_server import MailConnectionError
from courlis.sync.backfill import run_backfill_round
from courlis.sync.folder_changes import BACKFILL_BATCH_SIZE
from courlis.sync.mailbox_state import (
    SyncCancelledError,
    count_backfill_messages,
    lock_syncable_mailbox,
    select_syncable_mailboxes,
)
from courlis.sync.mailbox_sync import SYNC_LOCK_NAME, connect_to_mailbox, run_sync
from courlis.sync.rules import POLL_INTERVAL

# With the sync and IDLE connections this makes five, the lowest limit among major providers.
BACKFILL_CONNECTION_COUNT = 3

logger = logging.getLogger(__name__)


def enqueue_due_mailboxes(*conditions: ColumnElement[bool]) -> None:
    now = get_current_time()
    statement = (
        select_syncable_mailboxes()
        .where(Mailbox.next_sync_at <= now, *conditions)
        .with_for_update(of=Mailbox, key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    for mailbox in db.session.scalars(statement):
        # If the task is lost, the mailbox is due again after one interval.
        mailbox.next_sync_at = now + POLL_INTERVAL
        enqueue_after_commit("sync.sync_mailbox", mailbox.id)


@celery.task(name="sync.sync_mailbox")
def sync_mailbox(mailbox_id: UUID) -> None:
    with hold_lock(SYNC_LOCK_NAME, mailbox_id, blocking=False) as is_acquired:
        if not is_acquired:
            return
        is_success = run_sync(mailbox_id, includes_backfill=False)
    if is_success:
        batch_count = math.ceil(count_backfill_messages(mailbox_id) / BACKFILL_BATCH_SIZE)
        for connection_index in range(min(batch_count, BACKFILL_CONNECTION_COUNT)):
            enqueue_after_commit("sync.backfill_mailbox", mailbox_id, connection_index)
    # A request made during this sync left the mailbox due, and its task found the lock taken.
    enqueue_due_mailboxes(Mailbox.id == mailbox_id)
    db.session.commit()


@celery.task(name="sync.backfill_mailbox")
def backfill_mailbox(mailbox_id: UUID, connection_index: int) -> None:
    with hold_lock(f"backfill:{connection_index}", mailbox_id, blocking=False) as is_acquired:
        if not is_acquired or not count_backfill_messages(mailbox_id):
            return
        try:
            mailbox = lock_syncable_mailbox(mailbox_id)
            with connect_to_mailbox(mailbox) as session:
                if not run_backfill_round(session, mailbox, blocking=False):
                    return
        except (MailConnectionError, SyncCancelledError) as error:
            # The mailbox's next sync records a lasting failure, or starts the backfill again.
            logger.warning("The backfill of mailbox %s raised %s", mailbox_id, type(error).__name__)
            return
    enqueue_after_commit("sync.backfill_mailbox", mailbox_id, connection_index)
    db.session.commit()


@celery.task(name="default.enqueue_due_syncs")
def enqueue_due_syncs() -> None:
    enqueue_due_mailboxes()
    db.session.commit()


schedule_periodic_task("default.enqueue_due_syncs", timedelta(seconds=10))
