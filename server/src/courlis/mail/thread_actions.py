"""The user's actions on threads. They apply locally at once; sync writes them to the provider."""

from collections.abc import Iterator, Mapping, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from courlis.core.database import db
from courlis.mail.locks import lock_mail_storage
from courlis.mail.message_folders import ensure_role_folder, load_folders, load_message_folder_ids
from courlis.mail.models import Folder, FolderRole, Message, OperationKind, PendingOperation, Thread
from courlis.mail.thread_summaries import load_thread_messages, refresh_threads
from courlis.mailboxes.models import Mailbox, MailboxStatus
from courlis.mailboxes.sync_requests import request_sync

OUTGOING_ROLES = (FolderRole.SENT, FolderRole.DRAFTS)


def lock_thread_messages(threads: Sequence[Thread]) -> Mapping[UUID, list[Message]]:
    for mailbox_id in sorted({thread.mailbox_id for thread in threads}):
        lock_mail_storage(mailbox_id)
    return load_thread_messages(thread.id for thread in threads)


def build_operation(
    message: Message, kind: OperationKind, folders: Sequence[Folder] = ()
) -> dict[str, object]:
    return {
        "user_id": message.user_id,
        "mailbox_id": message.mailbox_id,
        "message_id": message.id,
        "kind": kind,
        "folder_ids": [folder.id for folder in folders],
    }


def record_operations(threads: Sequence[Thread], operations: list[dict[str, object]]) -> None:
    if operations:
        statement = insert(PendingOperation)
        # The new id keeps a running sync from deleting the operation as already written.
        replacement = {"id": statement.excluded.id, "folder_ids": statement.excluded.folder_ids}
        db.session.execute(
            statement.on_conflict_do_update(
                index_elements=["message_id", "kind"], set_=replacement
            ),
            operations,
        )
        for mailbox in {thread.mailbox for thread in threads}:
            # Retrying a refused password at every action could lock the account.
            if mailbox.status != MailboxStatus.AUTH_ERROR:
                request_sync(mailbox)
    refresh_threads(thread.id for thread in threads)


def set_threads_flag(threads: Sequence[Thread], kind: OperationKind, is_set: bool) -> None:
    """Set the Message attribute `kind` on the last received message, or clear it on all."""
    changed_messages = []
    for messages in lock_thread_messages(threads).values():
        flagged_messages = [message for message in messages if getattr(message, kind)]
        if not is_set:
            changed_messages += flagged_messages
        elif not flagged_messages:
            received_messages = [message for message in messages if not message.sent_by_user]
            changed_messages.append((received_messages or messages)[-1])
    for message in changed_messages:
        setattr(message, kind, is_set)
    record_operations(threads, [build_operation(message, kind) for message in changed_messages])


def set_threads_unread(threads: Sequence[Thread], unread: bool) -> None:
    set_threads_flag(threads, OperationKind.UNREAD, unread)


def set_threads_starred(threads: Sequence[Thread], starred: bool) -> None:
    set_threads_flag(threads, OperationKind.STARRED, starred)


def choose_target_folders(
    mailbox: Mailbox, message: Message, current_folders: set[Folder], destination: Folder
) -> set[Folder]:
    """Return the folders that hold `message` once its thread has moved to `destination`."""
    if destination.role == FolderRole.TRASH:
        return {destination}
    current_roles = {folder.role for folder in current_folders}
    if (message.sent_by_user or message.is_draft) and current_roles <= {FolderRole.TRASH}:
        role = FolderRole.DRAFTS if message.is_draft else FolderRole.SENT
        recipients = {person["address"] for person in (*message.to, *message.cc)}
        was_received = message.sent_by_user and mailbox.address in recipients
        return {ensure_role_folder(mailbox, role)} | ({destination} if was_received else set())
    kept_folders = {folder for folder in current_folders if folder.role in OUTGOING_ROLES}
    if current_folders and kept_folders == current_folders:
        return kept_folders
    is_relabelled = destination.role is None and FolderRole.INBOX not in current_roles
    if destination.role != FolderRole.SPAM and not is_relabelled:
        kept_folders |= {folder for folder in current_folders if folder.label and not folder.role}
    return kept_folders | {destination}


def plan_thread_move(
    thread: Thread, current_folders: Mapping[Message, set[Folder]], destination: Folder
) -> Iterator[dict[str, object]]:
    targets = {
        message: choose_target_folders(thread.mailbox, message, folders, destination)
        for message, folders in current_folders.items()
    }
    is_outgoing_only = not any(destination in folders for folders in targets.values())
    thread.is_kept_in_inbox = is_outgoing_only and destination.role == FolderRole.INBOX
    for message, folders in targets.items():
        if is_outgoing_only and destination.role is None:
            folders.add(destination)
        if folders != current_folders[message]:
            yield build_operation(message, OperationKind.MOVE, list(folders))


def resolve_destination(mailbox: Mailbox, destination: FolderRole | Folder) -> Folder:
    if not isinstance(destination, Folder):
        return ensure_role_folder(mailbox, destination)
    if destination.mailbox_id != mailbox.id:
        raise ValueError(f"destination folder {destination.id} is not in mailbox {mailbox.id}")
    return destination


def move_threads(threads: Sequence[Thread], destination: FolderRole | Folder) -> None:
    """Move `threads`. Sent copies leave Sent only for the trash, and return when restored."""
    thread_messages = lock_thread_messages(threads)
    mailboxes = {thread.mailbox for thread in threads}
    destinations = {mailbox.id: resolve_destination(mailbox, destination) for mailbox in mailboxes}
    folders = load_folders(destinations.keys())
    folder_ids = load_message_folder_ids(
        [message.id for messages in thread_messages.values() for message in messages]
    )
    operations: list[dict[str, object]] = []
    for thread in threads:
        current_folders = {
            message: {folders[folder_id] for folder_id in folder_ids[message.id] & folders.keys()}
            for message in thread_messages[thread.id]
        }
        operations += plan_thread_move(thread, current_folders, destinations[thread.mailbox_id])
    record_operations(threads, operations)
