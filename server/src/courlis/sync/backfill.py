"""Downloading older mail in batches, on several connections at once."""

from uuid import UUID

from sqlalchemy import select, text

from courlis.core.database import db
from courlis.mail.models import Folder
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import ImapCommandError, ImapSession
from courlis.sync.ingestion import ingest_uids
from courlis.sync.mailbox_state import lock_syncable_mailbox, update_progress
from courlis.sync.models import BackfillBatch


def ingest_batch(
    session: ImapSession, mailbox: Mailbox, folder: Folder, batch: BackfillBatch
) -> bool:
    """Return whether every message of `batch` was stored."""
    try:
        uid_validity = session.select_folder(folder.path).uid_validity
    except ImapCommandError:
        return False
    return uid_validity == folder.uid_validity and ingest_uids(session, mailbox, folder, batch.uids)


def ingest_next_batch(session: ImapSession, mailbox_id: UUID, *, skip_locked: bool) -> bool:
    """Download and commit one batch. Return False if none is available.

    The row lock is the claim, so the batch of a killed worker is available again at once.
    """
    mailbox = lock_syncable_mailbox(mailbox_id)
    batch = db.session.scalar(
        select(BackfillBatch)
        .filter_by(mailbox_id=mailbox_id)
        .order_by(BackfillBatch.position)
        .limit(1)
        .with_for_update(skip_locked=skip_locked)
    )
    if batch is None:
        db.session.commit()
        return False
    folder = db.session.get_one(Folder, batch.folder_id, populate_existing=True)
    if not ingest_batch(session, mailbox, folder, batch):
        folder.needs_full_scan = True
    db.session.delete(batch)
    # The storage lock is then not held during the disk flush. A lost batch is downloaded again.
    db.session.execute(text("SET LOCAL synchronous_commit = off"))
    db.session.commit()
    update_progress(mailbox)
    db.session.commit()
    return True
