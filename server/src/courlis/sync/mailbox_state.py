"""Which mailboxes sync, and the status and progress that a sync leaves on them."""

from uuid import UUID

from sqlalchemy import Select, func, select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Folder
from courlis.mailboxes.events import emit_sync_progress
from courlis.mailboxes.models import Mailbox, MailboxStatus
from courlis.service_interfaces.mail_server import ConnectionStep
from courlis.sync.models import BackfillBatch
from courlis.sync.rules import get_retry_time, is_unreachable


class SyncCancelledError(Exception):
    """The mailbox is inactive or removed, or its user is deleted."""


def select_syncable_mailboxes() -> Select[Mailbox]:
    return select(Mailbox).join(Mailbox.user).where(Mailbox.is_active, User.deleted_at.is_(None))


def lock_syncable_mailbox(mailbox_id: UUID) -> Mailbox:
    """Return the mailbox, whose deletion then waits for this transaction and cannot deadlock."""
    statement = select_syncable_mailboxes().where(Mailbox.id == mailbox_id)
    mailbox = db.session.scalar(statement.with_for_update(read=True, key_share=True))
    if mailbox is None:
        raise SyncCancelledError(f"mailbox {mailbox_id} does not sync")
    return mailbox


def lock_mailbox_status(mailbox: Mailbox) -> None:
    db.session.flush()
    db.session.refresh(lock_syncable_mailbox(mailbox.id), with_for_update={"key_share": True})


def count_backfill_messages(mailbox_id: UUID) -> int:
    statement = select(func.sum(func.cardinality(BackfillBatch.uids)))
    return db.session.scalar(statement.where(BackfillBatch.mailbox_id == mailbox_id)) or 0


def update_progress(mailbox: Mailbox) -> None:
    """Count the downloaded messages. A mailbox that is failing keeps its status."""
    lock_mailbox_status(mailbox)
    remaining_count = count_backfill_messages(mailbox.id)
    total_count = select(func.sum(Folder.message_count)).where(
        Folder.mailbox_id == mailbox.id, Folder.label.is_(None)
    )
    mailbox.total_message_count = db.session.scalar(total_count) or 0
    mailbox.synced_message_count = max(mailbox.total_message_count - remaining_count, 0)
    if not mailbox.failing_since and (remaining_count or mailbox.status != MailboxStatus.OK):
        mailbox.status = MailboxStatus.SYNCING if remaining_count else MailboxStatus.OK
        emit_sync_progress(mailbox)


def record_success(mailbox: Mailbox) -> None:
    lock_mailbox_status(mailbox)
    mailbox.last_sync_at = get_current_time()
    mailbox.failing_since = None
    update_progress(mailbox)


def record_failure(mailbox: Mailbox, step: ConnectionStep) -> None:
    lock_mailbox_status(mailbox)
    now = get_current_time()
    previous_status = mailbox.status
    mailbox.failing_since = mailbox.failing_since or now
    if step == ConnectionStep.AUTH:
        mailbox.status = MailboxStatus.AUTH_ERROR
        mailbox.next_sync_at = None
    else:
        mailbox.next_sync_at = get_retry_time(mailbox.failing_since, now)
        if is_unreachable(mailbox.failing_since, now):
            mailbox.status = MailboxStatus.UNREACHABLE
    if mailbox.status != previous_status:
        emit_sync_progress(mailbox)
