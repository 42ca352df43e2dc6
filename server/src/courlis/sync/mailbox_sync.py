"""One sync of a mailbox. It commits after each folder, so an interrupted sync resumes there."""

import logging
from contextlib import AbstractContextManager
from uuid import UUID

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import hold_lock
from courlis.mail.models import FolderRole
from courlis.mailboxes.credentials import get_imap_login
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import ImapCommandError, ImapSession
from courlis.service_interfaces.mail_server import MailConnectionError
from courlis.service_interfaces.services import get_services
from courlis.sync.backfill import run_backfill_round
from courlis.sync.folder_changes import sync_folder
from courlis.sync.folder_list import sync_folder_list
from courlis.sync.label_changes import sync_labels
from courlis.sync.locations import delete_expunged_messages, load_expunged_message_ids
from courlis.sync.mailbox_state import (
    SyncCancelledError,
    count_backfill_messages,
    lock_syncable_mailbox,
    record_failure,
    record_success,
)
from courlis.sync.rules import POLL_INTERVAL
from courlis.sync.write_back import complete_operations, write_operations

SYNC_LOCK_NAME = "sync"

logger = logging.getLogger(__name__)


def connect_to_mailbox(mailbox: Mailbox) -> AbstractContextManager[ImapSession]:
    login = get_imap_login(mailbox)
    # No row lock or database connection is held while the provider answers.
    db.session.commit()
    return get_services().imap_connector.connect(login)


def read_folders(session: ImapSession, mailbox: Mailbox, *, includes_backfill: bool) -> bool:
    """Store the provider's changes and return whether every folder could be read."""
    is_complete = True
    folders = sync_folder_list(session, mailbox)
    receiving_folder = folders[0]
    if mailbox.last_sync_at:
        # The user's own message is then stored before a response to it.
        folders = sorted(folders, key=lambda folder: folder.role != FolderRole.SENT)
    for folder in folders:
        try:
            sync_folder(session, lock_syncable_mailbox(mailbox.id), folder)
            db.session.commit()
            sync_labels(session, folder)
            db.session.commit()
        except ImapCommandError:
            if folder is receiving_folder:
                raise
            db.session.rollback()
            logger.warning("The server refused to read folder %s", folder.id)
            is_complete = False
    while includes_backfill and run_backfill_round(session, mailbox, blocking=True):
        pass
    return is_complete


def exchange_changes(session: ImapSession, mailbox: Mailbox, *, includes_backfill: bool) -> None:
    read_folders(session, mailbox, includes_backfill=includes_backfill)
    expunged_ids = load_expunged_message_ids(mailbox.id)
    operation_ids = write_operations(session, mailbox)
    if operation_ids or expunged_ids:
        # The second pass finds what was moved into a folder that the first had already read.
        is_complete = read_folders(session, mailbox, includes_backfill=includes_backfill)
        complete_operations(mailbox, operation_ids)
        if is_complete and not count_backfill_messages(mailbox.id):
            delete_expunged_messages(mailbox.id, expunged_ids)
    db.session.commit()


def attempt_sync(mailbox: Mailbox, *, includes_backfill: bool) -> bool:
    mailbox.next_sync_at = get_current_time() + POLL_INTERVAL
    db.session.commit()
    try:
        with connect_to_mailbox(mailbox) as session:
            exchange_changes(session, mailbox, includes_backfill=includes_backfill)
    except MailConnectionError as error:
        db.session.rollback()
        logger.warning("The sync of mailbox %s failed at step %s", mailbox.id, error.step)
        record_failure(mailbox, error.step)
        return False
    record_success(mailbox)
    return True


def run_sync(mailbox_id: UUID, *, includes_backfill: bool) -> bool:
    """Sync, commit the outcome and return whether it succeeded. The caller holds the sync lock."""
    try:
        is_success = attempt_sync(
            lock_syncable_mailbox(mailbox_id), includes_backfill=includes_backfill
        )
    except SyncCancelledError:
        db.session.rollback()
        is_success = False
    db.session.commit()
    return is_success


def sync_mailbox_now(mailbox_id: UUID) -> bool:
    """Wait for a running sync, then sync all mail in this process. Return whether it succeeded.

    It commits the session first, so call it before taking row locks.
    """
    db.session.commit()
    with hold_lock(SYNC_LOCK_NAME, mailbox_id, blocking=True):
        db.session.expire_all()
        is_success = run_sync(mailbox_id, includes_backfill=True)
    db.session.expire_all()
    return is_success
