"""The folders in which the user sees a message."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from courlis.core.bulk_statements import match_any
from courlis.core.database import db
from courlis.mail.folder_roles import get_default_folder_name
from courlis.mail.models import Folder, FolderRole, MessageLocation, OperationKind, PendingOperation
from courlis.mailboxes.models import Mailbox


def load_folders(mailbox_ids: Collection[UUID]) -> dict[UUID, Folder]:
    folders = db.session.scalars(select(Folder).where(match_any(Folder.mailbox_id, mailbox_ids)))
    return {folder.id: folder for folder in folders}


def ensure_role_folder(mailbox: Mailbox, role: FolderRole) -> Folder:
    """Return the folder with `role`. Sync creates a new one at the provider before it is used."""
    folder = db.session.scalar(select(Folder).filter_by(mailbox_id=mailbox.id, role=role))
    if folder is None:
        name = get_default_folder_name(role)
        folder = Folder(
            user_id=mailbox.user_id,
            mailbox_id=mailbox.id,
            path=name,
            name=name,
            role=role,
            is_pending_creation=True,
        )
        db.session.add(folder)
        db.session.flush()
    return folder


def load_message_folder_ids(message_ids: Collection[UUID]) -> defaultdict[UUID, set[UUID]]:
    """Return folder ids by message id. A pending move overrides the provider's state."""
    folder_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    locations = select(
        MessageLocation.message_id, MessageLocation.folder_id, MessageLocation.label_folder_ids
    ).where(match_any(MessageLocation.message_id, message_ids), ~MessageLocation.is_deleted)
    for message_id, folder_id, label_folder_ids in db.session.execute(locations):
        folder_ids[message_id].update(label_folder_ids or [folder_id])
    moves = select(PendingOperation.message_id, PendingOperation.folder_ids).where(
        match_any(PendingOperation.message_id, message_ids),
        PendingOperation.kind == OperationKind.MOVE,
    )
    for message_id, destination_ids in db.session.execute(moves):
        folder_ids[message_id] = set(destination_ids)
    return folder_ids
