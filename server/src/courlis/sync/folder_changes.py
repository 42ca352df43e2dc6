"""Reading what changed in one folder since its last sync. Nothing is written to the provider."""

from sqlalchemy import delete, select

from courlis.core.bulk_statements import insert_rows, match_any, split_into_batches
from courlis.core.database import db
from courlis.mail.models import Folder, MessageLocation
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import FolderStatus, ImapSession, MessageFlags
from courlis.sync.ingestion import ingest_uids
from courlis.sync.locations import delete_locations, load_uids, update_locations
from courlis.sync.models import BackfillBatch

# Enough for the first page of 50 threads.
FIRST_BATCH_SIZE = 120
BACKFILL_BATCH_SIZE = 400
FLAG_BATCH_SIZE = 500
FLAG_SEARCH_COLUMNS = {
    "UNSEEN": MessageLocation.unread,
    "FLAGGED": MessageLocation.starred,
    "DELETED": MessageLocation.is_deleted,
}


def reset_folder(folder: Folder) -> None:
    """Forget the folder's UIDs. Its messages stay, and are relinked when they are read again."""
    # This waits for running batches, which need the storage lock, so it must precede that lock.
    db.session.execute(delete(BackfillBatch).filter_by(folder_id=folder.id))
    delete_locations(folder, load_uids(folder))
    folder.uid_validity = folder.uid_next = folder.highest_modseq = None
    folder.message_count = 0


def load_backfill_uids(folder: Folder) -> set[int]:
    batches = db.session.scalars(select(BackfillBatch.uids).filter_by(folder_id=folder.id))
    return {uid for uids in batches for uid in uids}


def find_uid_changes(
    session: ImapSession, folder: Folder, status: FolderStatus, backfill_uids: set[int]
) -> tuple[set[int], set[int]]:
    """Return the added and the removed UIDs. Every UID is listed only if the counts disagree."""
    first_uid = folder.uid_next or 1
    added_uids: set[int] = set()
    if status.uid_next > first_uid:
        added_uids = session.search_uid_range(first_uid, status.uid_next - 1)
    is_scan_due = folder.needs_full_scan and not backfill_uids
    if folder.message_count + len(added_uids) == status.message_count and not is_scan_due:
        return added_uids, set()
    stored_uids = load_uids(folder)
    remote_uids = session.search_uids("ALL")
    added_uids = {uid for uid in remote_uids - stored_uids if uid < status.uid_next}
    return added_uids - backfill_uids, stored_uids - remote_uids


def fetch_stored_flags(
    session: ImapSession, folder: Folder, changed_uids: set[int]
) -> dict[int, MessageFlags]:
    """Fetch the flags and labels of those of `changed_uids` that have a location."""
    stored_uids = load_uids(folder, match_any(MessageLocation.uid, changed_uids))
    flags_by_uid: dict[int, MessageFlags] = {}
    for uids in split_into_batches(sorted(stored_uids), FLAG_BATCH_SIZE):
        flags_by_uid |= session.fetch_flags(uids)
    return flags_by_uid


def fetch_flag_changes(
    session: ImapSession, folder: Folder, status: FolderStatus
) -> dict[int, MessageFlags]:
    if not folder.message_count:
        return {}
    if folder.highest_modseq and status.highest_modseq:
        if status.highest_modseq == folder.highest_modseq:
            return {}
        # A lower HIGHESTMODSEQ means that the server rebuilt its index.
        if status.highest_modseq > folder.highest_modseq:
            return session.fetch_changed_flags(folder.highest_modseq)
    changed_uids: set[int] = set()
    for criterion, column in FLAG_SEARCH_COLUMNS.items():
        changed_uids |= session.search_uids(criterion) ^ load_uids(folder, column.is_(True))
    return fetch_stored_flags(session, folder, changed_uids)


def schedule_backfill(folder: Folder, uids: list[int]) -> None:
    rows = [
        {"mailbox_id": folder.mailbox_id, "folder_id": folder.id, "position": index, "uids": batch}
        for index, batch in enumerate(split_into_batches(uids, BACKFILL_BATCH_SIZE))
    ]
    insert_rows(BackfillBatch, rows)


def sync_folder(session: ImapSession, mailbox: Mailbox, folder: Folder) -> None:
    """Store the folder's changes and newest messages, and leave older ones to the backfill."""
    status = session.select_folder(folder.path)
    if folder.uid_validity not in (None, status.uid_validity):
        reset_folder(folder)
    backfill_uids = load_backfill_uids(folder)
    added_uids, removed_uids = find_uid_changes(session, folder, status, backfill_uids)
    flags_by_uid = fetch_flag_changes(session, folder, status)
    newest_uids = sorted(added_uids, reverse=True)
    is_complete = ingest_uids(session, mailbox, folder, newest_uids[:FIRST_BATCH_SIZE])
    schedule_backfill(folder, newest_uids[FIRST_BATCH_SIZE:])
    update_locations(folder, flags_by_uid)
    delete_locations(folder, removed_uids)

    folder.uid_validity = status.uid_validity
    folder.uid_next = status.uid_next
    folder.message_count = status.message_count
    folder.needs_full_scan = bool(backfill_uids) or not is_complete
    # A running batch can store an older state than this one, so the changes are read again later.
    if not backfill_uids:
        folder.highest_modseq = status.highest_modseq
