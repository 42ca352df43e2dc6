"""The stored copy of the provider's state, and the message columns that follow from it."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update

from courlis.core.bulk_statements import match_any, split_into_batches
from courlis.core.database import db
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
from courlis.mail.thread_summaries import refresh_threads
from courlis.service_interfaces.imap import MessageFlags

REFRESH_BATCH_SIZE = 500


class LabelResolver:
    """Maps the Gmail labels of a message in `folder` to the folders that list it."""

    def __init__(self, folder: Folder) -> None:
        self.folder = folder
        # A message in Gmail's Trash or Spam keeps its labels but is not listed under them.
        siblings = load_folders([folder.mailbox_id]) if folder.role == FolderRole.ARCHIVE else {}
        self.label_folders = {
            sibling.label: sibling for sibling in siblings.values() if sibling.label
        }

    def list_folders(self, flags: MessageFlags) -> list[Folder]:
        folders = [
            self.label_folders[label] for label in flags.labels if label in self.label_folders
        ]
        return folders if any(folder.role for folder in folders) else [*folders, self.folder]

    def build_location_state(self, flags: MessageFlags) -> dict[str, object]:
        folder_ids = sorted(folder.id for folder in self.list_folders(flags))
        return {
            "unread": flags.unread,
            "starred": flags.starred,
            "is_deleted": flags.is_deleted,
            "label_folder_ids": [] if folder_ids == [self.folder.id] else folder_ids,
        }


def select_flag_value(kind: OperationKind) -> ColumnElement[bool]:
    """The flag is set if any copy has it. The local value stands while its operation is pending."""
    is_pending = exists().where(
        PendingOperation.message_id == MessageLocation.message_id, PendingOperation.kind == kind
    )
    provider_value = select(func.bool_or(getattr(MessageLocation, kind))).where(
        MessageLocation.message_id == Message.id, ~MessageLocation.is_deleted, ~is_pending
    )
    return func.coalesce(provider_value.scalar_subquery(), getattr(Message, kind))


def refresh_messages(message_ids: Collection[UUID]) -> None:
    """Recompute messages and their threads from their locations. Needs `lock_mail_storage`."""
    for batch in split_into_batches(list(message_ids), REFRESH_BATCH_SIZE):
        statement = (
            update(Message)
            .where(match_any(Message.id, batch))
            .values(
                unread=select_flag_value(OperationKind.UNREAD),
                starred=select_flag_value(OperationKind.STARRED),
                is_expunged=~exists().where(MessageLocation.message_id == Message.id),
            )
            .returning(Message.thread_id)
            .execution_options(synchronize_session=False)
        )
        refresh_threads(set(db.session.scalars(statement)))


def load_uids(folder: Folder, *conditions: ColumnElement[bool]) -> set[int]:
    # One array takes much less memory than a row for each UID.
    statement = select(func.array_agg(MessageLocation.uid)).filter_by(folder_id=folder.id)
    return set(db.session.scalar(statement.where(*conditions)) or ())


def update_locations(folder: Folder, flags_by_uid: Mapping[int, MessageFlags]) -> None:
    for uids in split_into_batches(list(flags_by_uid), REFRESH_BATCH_SIZE):
        lock_mail_storage(folder.mailbox_id)
        label_resolver = LabelResolver(folder)
        statement = select(MessageLocation).where(
            MessageLocation.folder_id == folder.id, match_any(MessageLocation.uid, uids)
        )
        locations = db.session.scalars(statement).all()
        for location in locations:
            state = label_resolver.build_location_state(flags_by_uid[location.uid])
            for name, value in state.items():
                setattr(location, name, value)
        refresh_messages(
            {location.message_id for location in locations if db.session.is_modified(location)}
        )


def delete_locations(folder: Folder, uids: Collection[int]) -> None:
    if uids:
        lock_mail_storage(folder.mailbox_id)
        statement = delete(MessageLocation).where(
            MessageLocation.folder_id == folder.id, match_any(MessageLocation.uid, uids)
        )
        refresh_messages(set(db.session.scalars(statement.returning(MessageLocation.message_id))))


def load_expunged_message_ids(mailbox_id: UUID) -> set[UUID]:
    """Messages written in Courlis are left out: their tracked links must keep working."""
    statement = select(Message.id).where(
        Message.mailbox_id == mailbox_id, Message.is_expunged, Message.send_state.is_(None)
    )
    return set(db.session.scalars(statement))


def delete_expunged_messages(mailbox_id: UUID, message_ids: Collection[UUID]) -> None:
    """Delete those of `message_ids` that still have no location."""
    for batch in split_into_batches(list(message_ids), REFRESH_BATCH_SIZE):
        lock_mail_storage(mailbox_id)
        statement = delete(Message).where(match_any(Message.id, batch), Message.is_expunged)
        refresh_threads(set(db.session.scalars(statement.returning(Message.thread_id))))
