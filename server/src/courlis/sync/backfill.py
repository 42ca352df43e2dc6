"""Downloading older mail in batches, on several connections at once."""

from uuid import UUID

from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.models import Folder
from courlis.service_interfaces.imap import ImapSession
from courlis.sync.ingestion import ingest_uids
from courlis.sync.mailbox_state import lock_syncable_mailbox, update_progress
from courlis.sync.models import BackfillBatch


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
    # After a UIDVALIDITY change, the next sync schedules the whole folder again.
    if session.select_folder(folder.path).uid_validity == folder.uid_validity:
        ingest_uids(session, mailbox, folder, batch.uids)
    db.session.delete(batch)
    db.session.commit()
    update_progress(mailbox)
    db.session.commit()
    return True
