"""Writing pending operations to the provider.

An operation states a result, and its commands come from the message's current locations. So it can
be repeated after a dropped connection, and never uses a UID from before a UIDVALIDITY change.
"""

import logging
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from enum import IntEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from courlis.core.bulk_statements import match_any, split_into_batches
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.mail.events import MailActionRefusedEvent
from courlis.mail.locks import lock_mail_storage
from courlis.mail.message_folders import load_folders
from courlis.mail.models import (
    Folder,
    FolderRole,
    Message,
    MessageLocation,
    OperationKind,
    PendingOperation,
)
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import ImapCommandError, ImapFlag, ImapSession
from courlis.service_interfaces.mail_server import ConnectionStep, MailConnectionError
from courlis.sync.locations import refresh_messages

COMMAND_BATCH_SIZE = 500

logger = logging.getLogger(__name__)


class Action(IntEnum):
    """In order of execution: a move invalidates the UID that the others use."""

    SET_SEEN = auto()
    SET_FLAGGED = auto()
    SET_LABEL = auto()
    COPY = auto()
    MOVE = auto()


class Command(NamedTuple):
    action: Action
    # The label or the destination's path.
    target: str = ""
    is_set: bool = True


class Operation(NamedTuple):
    id: UUID
    kind: OperationKind
    folder_ids: tuple[UUID, ...]
    unread: bool
    starred: bool


Step = tuple[MessageLocation, Command]


def load_operations(mailbox: Mailbox) -> dict[Operation, list[MessageLocation]]:
    """Return the operations whose message has a location. The others wait for one."""
    statement = (
        select(
            MessageLocation,
            PendingOperation.id,
            PendingOperation.kind,
            PendingOperation.folder_ids,
            Message.unread,
            Message.starred,
        )
        .join_from(PendingOperation, Message)
        .join(MessageLocation)
        .where(PendingOperation.mailbox_id == mailbox.id, ~MessageLocation.is_deleted)
    )
    locations = defaultdict(list)
    for location, operation_id, kind, folder_ids, unread, starred in db.session.execute(statement):
        locations[Operation(operation_id, kind, tuple(folder_ids), unread, starred)].append(
            location
        )
    return locations


def plan_relabelling(
    location: MessageLocation, targets: Sequence[Folder], folders: Mapping[UUID, Folder]
) -> Iterator[Step]:
    for folder in folders.values():
        is_target = folder in targets
        if folder.label and is_target != (folder.id in location.label_folder_ids):
            yield location, Command(Action.SET_LABEL, folder.label, is_target)


def plan_move(
    locations: Sequence[MessageLocation], targets: Sequence[Folder], folders: Mapping[UUID, Folder]
) -> Iterator[Step]:
    """Move the copies that are outside `targets`, and copy to fill the rest. Nothing is deleted."""
    source = folders[locations[0].folder_id]
    stays_in_source = all(target.label or target is source for target in targets)
    if source.role == FolderRole.ARCHIVE and len(locations) == 1 and stays_in_source:
        yield from plan_relabelling(locations[0], targets, folders)
        return
    occupied_ids = {location.folder_id for location in locations}
    empty_targets = [target for target in targets if target.id not in occupied_ids]
    default_target = min(targets, key=lambda target: target.role == FolderRole.SENT)
    for location in locations:
        if folders[location.folder_id] not in targets:
            target = empty_targets.pop() if empty_targets else default_target
            yield location, Command(Action.MOVE, target.path)
    for target in empty_targets:
        yield locations[0], Command(Action.COPY, target.path)


def plan_operation(
    operation: Operation, locations: Sequence[MessageLocation], folders: Mapping[UUID, Folder]
) -> list[Step]:
    if operation.kind == OperationKind.MOVE:
        if not folders.keys() >= set(operation.folder_ids):
            # The destination was deleted at the provider.
            return []
        targets = [folders[folder_id] for folder_id in operation.folder_ids]
        return list(plan_move(locations, targets, folders))
    if operation.kind == OperationKind.UNREAD:
        command = Command(Action.SET_SEEN, is_set=not operation.unread)
    else:
        command = Command(Action.SET_FLAGGED, is_set=operation.starred)
    return [(location, command) for location in locations]


def run_command(
    session: ImapSession, folder: Folder, command: Command, uids: Sequence[int]
) -> None:
    if session.select_folder(folder.path, writable=True).uid_validity != folder.uid_validity:
        raise MailConnectionError(
            ConnectionStep.CONNECT, f"UIDVALIDITY of folder {folder.id} changed"
        )
    match command.action:
        case Action.SET_SEEN:
            session.set_flag(uids, ImapFlag.SEEN, command.is_set)
        case Action.SET_FLAGGED:
            session.set_flag(uids, ImapFlag.FLAGGED, command.is_set)
        case Action.SET_LABEL:
            session.set_label(uids, command.target, command.is_set)
        case Action.COPY:
            session.copy_messages(uids, command.target)
        case Action.MOVE:
            session.move_messages(uids, command.target)


def write_operations(session: ImapSession, mailbox: Mailbox) -> list[UUID]:
    """Run the commands of the pending operations and return the ids of those operations."""
    operations = load_operations(mailbox)
    folders = load_folders([mailbox.id])
    uncreated_ids = {folder.id for folder in folders.values() if folder.is_pending_creation}
    ready_operations = [
        operation for operation in operations if uncreated_ids.isdisjoint(operation.folder_ids)
    ]
    uids_by_command = defaultdict(list)
    for operation in ready_operations:
        for location, command in plan_operation(operation, operations[operation], folders):
            uids_by_command[command, location.folder_id].append(location.uid)
    is_refused = False
    for (command, folder_id), uids in sorted(uids_by_command.items()):
        for batch in split_into_batches(uids, COMMAND_BATCH_SIZE):
            try:
                run_command(session, folders[folder_id], command, batch)
            except ImapCommandError:
                # The operation still completes, so the message shows the provider's state.
                logger.warning("The server refused %s in folder %s", command.action.name, folder_id)
                is_refused = True
    if is_refused:
        emit_after_commit(mailbox.user_id, MailActionRefusedEvent(mailbox_address=mailbox.address))
    return [operation.id for operation in ready_operations]


def complete_operations(mailbox: Mailbox, operation_ids: Sequence[UUID]) -> None:
    """Delete written operations, except where the moved message still awaits the backfill."""
    lock_mail_storage(mailbox.id)
    statement = delete(PendingOperation).where(
        match_any(PendingOperation.id, operation_ids),
        PendingOperation.message_id == Message.id,
        ~Message.is_expunged,
    )
    refresh_messages(set(db.session.scalars(statement.returning(PendingOperation.message_id))))
