"""Erasing the messages of threads that are in Trash or Spam, at the provider and here."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select

from courlis.core.bulk_statements import match_any, split_into_batches
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.inbox.provider_sessions import open_provider_session
from courlis.mail.locks import lock_mail_storage
from courlis.mail.message_folders import load_folders, load_message_folder_ids
from courlis.mail.models import Folder, FolderRole, Message, MessageLocation, SendState
from courlis.mail.thread_summaries import load_thread_messages, refresh_threads
from courlis.mailboxes.models import Mailbox

ERASABLE_ROLES = (FolderRole.TRASH, FolderRole.SPAM)
COMMAND_BATCH_SIZE = 500


def list_erasable_message_ids(mailbox: Mailbox, thread_ids: Collection[UUID]) -> list[UUID]:
    """Return the messages that the user sees only in Trash or Spam, except unsent ones."""
    erasable_folder_ids = {
        folder.id for folder in load_folders([mailbox.id]).values() if folder.role in ERASABLE_ROLES
    }
    message_ids = [
        message.id
        for messages in load_thread_messages(thread_ids).values()
        for message in messages
        if message.send_state in (None, SendState.SENT)
    ]
    return [
        message_id
        for message_id, folder_ids in load_message_folder_ids(message_ids).items()
        if folder_ids <= erasable_folder_ids
    ]


def load_uids_by_folder(message_ids: Sequence[UUID]) -> dict[tuple[str, int | None], list[int]]:
    """Return UIDs by folder path and UIDVALIDITY."""
    statement = (
        select(Folder.path, Folder.uid_validity, Folder.role, MessageLocation.uid)
        .join_from(MessageLocation, Folder)
        .where(match_any(MessageLocation.message_id, message_ids), ~MessageLocation.is_deleted)
    )
    uids_by_folder = defaultdict(list)
    for path, uid_validity, role, uid in db.session.execute(statement):
        if role not in ERASABLE_ROLES:
            raise ConflictError("sync_pending", "A move to Trash or Spam is not written yet")
        uids_by_folder[path, uid_validity].append(uid)
    return uids_by_folder


def erase_at_provider(mailbox: Mailbox, message_ids: Sequence[UUID]) -> None:
    uids_by_folder = load_uids_by_folder(message_ids)
    with open_provider_session(mailbox) as session:
        for (path, uid_validity), uids in uids_by_folder.items():
            if session.select_folder(path, writable=True).uid_validity != uid_validity:
                raise ConflictError("sync_pending", "UIDVALIDITY changed since the last sync")
            for batch in split_into_batches(uids, COMMAND_BATCH_SIZE):
                session.erase_messages(batch)


def erase_mailbox_threads(mailbox: Mailbox, thread_ids: Collection[UUID]) -> None:
    if message_ids := list_erasable_message_ids(mailbox, thread_ids):
        erase_at_provider(mailbox, message_ids)
        lock_mail_storage(mailbox.id)
        db.session.execute(delete(Message).where(match_any(Message.id, message_ids)))
        refresh_threads(thread_ids)
