"""Downloading older mail in batches, on several connections at once."""

import time
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, select, text

from courlis.core.database import db
from courlis.core.locks import acquire_lock
from courlis.core.prefetching import prefetch_items
from courlis.mail.models import Folder
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import ImapCommandError, ImapSession
from courlis.sync.downloads import DownloadedMessage, download_messages
from courlis.sync.ingestion import ingest_messages
from courlis.sync.mailbox_state import lock_syncable_mailbox, update_progress
from courlis.sync.message_contents import StagedMessage, insert_contents
from courlis.sync.models import BackfillBatch

# A task then goes to the back of the queue, so that other mailboxes are served meanwhile.
ROUND_SECONDS = 10


class ClaimedBatch(NamedTuple):
    id: UUID
    uids: list[int]
    folder_path: str
    uid_validity: int | None


def claim_batches(
    connection: Connection, mailbox_id: UUID, *, blocking: bool
) -> Iterator[ClaimedBatch]:
    """Yield the batches that no other worker has claimed, newest first, for ROUND_SECONDS.

    A claim is a lock of `connection`, so the batch of a killed worker is available again at once.
    """
    deadline = time.monotonic() + ROUND_SECONDS
    batch_ids = select(BackfillBatch.id).filter_by(mailbox_id=mailbox_id)
    details = select(BackfillBatch.id, BackfillBatch.uids, Folder.path, Folder.uid_validity)
    for batch_id in connection.scalars(batch_ids.order_by(BackfillBatch.position)).all():
        if acquire_lock(connection, "backfill_batch", batch_id, blocking=blocking):
            # The lock's previous holder may have stored some or all of the batch.
            statement = details.join(Folder).where(BackfillBatch.id == batch_id)
            if row := connection.execute(statement).first():
                yield ClaimedBatch(*row)
                if time.monotonic() >= deadline:
                    return


def select_batch_folder(session: ImapSession, batch: ClaimedBatch) -> bool:
    """Select the folder, and return whether the UIDs of `batch` are still valid in it."""
    try:
        return session.select_folder(batch.folder_path).uid_validity == batch.uid_validity
    except ImapCommandError:
        return False


def download_batches(
    session: ImapSession, batches: Iterable[ClaimedBatch]
) -> Iterator[list[DownloadedMessage] | ClaimedBatch]:
    """Yield the messages of each batch in chunks, then the batch itself."""
    selected_folder = None
    for batch in batches:
        batch_folder = (batch.folder_path, batch.uid_validity)
        if selected_folder != batch_folder:
            selected_folder = batch_folder if select_batch_folder(session, batch) else None
        if selected_folder:
            yield from download_messages(session, batch.uids)
        yield batch


def commit_batch(mailbox_id: UUID, batch_id: UUID, messages: Sequence[StagedMessage]) -> None:
    mailbox = lock_syncable_mailbox(mailbox_id)
    batch = db.session.get(BackfillBatch, batch_id, with_for_update=True)
    if batch is None:
        # The folder was reset or deleted during the download.
        db.session.rollback()
        return
    folder = db.session.get_one(Folder, batch.folder_id, populate_existing=True)
    ingest_messages(mailbox, folder, messages)
    if len(messages) < len(batch.uids):
        folder.needs_full_scan = True
    db.session.delete(batch)
    # The storage lock is then not held during the disk flush. A lost batch is downloaded again.
    db.session.execute(text("SET LOCAL synchronous_commit = off"))
    db.session.commit()
    update_progress(mailbox)
    db.session.commit()


def run_backfill_round(session: ImapSession, mailbox: Mailbox, *, blocking: bool) -> bool:
    """Download and commit some batches. Return False if none is available.

    With `blocking`, it waits for the batches that other workers have claimed.
    """
    has_batches = False
    messages: list[StagedMessage] = []
    with db.engine.begin() as connection:
        batches = claim_batches(connection, mailbox.id, blocking=blocking)
        with prefetch_items(download_batches(session, batches)) as items:
            for item in items:
                if isinstance(item, ClaimedBatch):
                    commit_batch(mailbox.id, item.id, messages)
                    has_batches, messages = True, []
                else:
                    messages += insert_contents(mailbox, item)
    return has_batches
