"""Keeping a mailbox's Folder rows equal to the provider's folder list."""

from collections.abc import Sequence
from contextlib import suppress
from typing import NamedTuple

from courlis.core.database import db
from courlis.mail.folder_roles import (
    ALL_MAIL_ATTRIBUTE,
    find_path_by_attribute,
    find_role_path,
    get_display_name,
)
from courlis.mail.locks import lock_mail_storage
from courlis.mail.message_folders import load_folders
from courlis.mail.models import Folder, FolderRole
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import INBOX_PATH, ImapCommandError, ImapSession
from courlis.sync.folder_changes import reset_folder

# These folders are views of messages that other folders hold.
VIRTUAL_ATTRIBUTES = {ALL_MAIL_ATTRIBUTE, "\\flagged", "\\important"}
GMAIL_FOLDER_ROLES = (FolderRole.ARCHIVE, FolderRole.SPAM, FolderRole.TRASH)
GMAIL_SYSTEM_LABELS: dict[FolderRole | None, str] = {
    FolderRole.INBOX: "\\Inbox",
    FolderRole.SENT: "\\Sent",
    FolderRole.DRAFTS: "\\Draft",
}
SYNC_ORDER = [*FolderRole, None]


class FolderDescription(NamedTuple):
    name: str
    role: FolderRole | None
    label: str | None


def describe_folders(session: ImapSession) -> dict[str, FolderDescription]:
    """Return the provider's folders by path. Gmail's All Mail is the archive."""
    remote_folders = session.list_folders()
    if all(folder.path != INBOX_PATH for folder in remote_folders):
        # Trusting a truncated list would delete the stored mail.
        raise ImapCommandError("LIST did not return INBOX")
    role_paths = {role: find_role_path(remote_folders, role) for role in FolderRole}
    all_mail_path = find_path_by_attribute(remote_folders, ALL_MAIL_ATTRIBUTE)
    # A Gmail user can hide All Mail from IMAP. Labels are then synced as ordinary folders.
    uses_labels = session.has_labels() and all_mail_path is not None
    if uses_labels:
        role_paths[FolderRole.ARCHIVE] = all_mail_path
    roles = {path: role for role, path in role_paths.items()}
    descriptions = {}
    for folder in remote_folders:
        role = roles.get(folder.path)
        if role or not folder.attributes & VIRTUAL_ATTRIBUTES:
            is_label = uses_labels and role not in GMAIL_FOLDER_ROLES
            label = GMAIL_SYSTEM_LABELS.get(role, folder.path) if is_label else None
            descriptions[folder.path] = FolderDescription(get_display_name(folder), role, label)
    return descriptions


def create_pending_folder(session: ImapSession, folder: Folder, stored_paths: set[str]) -> None:
    """Give `folder` the provider's path for its role. After a refusal it counts as removed."""
    role_paths = {description.role: path for path, description in describe_folders(session).items()}
    with suppress(ImapCommandError):
        path = role_paths.get(folder.role) or session.create_folder(folder.name)
        if path not in stored_paths:
            folder.path = path
    folder.is_pending_creation = False


def update_folder(folder: Folder, description: FolderDescription | None) -> None:
    if description is None:
        reset_folder(folder)
        db.session.delete(folder)
    elif description != (folder.name, folder.role, folder.label):
        reset_folder(folder)
        folder.name, folder.role, folder.label = description


def insert_new_folders(mailbox: Mailbox, descriptions: dict[str, FolderDescription]) -> None:
    lock_mail_storage(mailbox.id)
    folders = load_folders([mailbox.id]).values()
    # An action can add a role's folder meanwhile. The next sync gives that row its path.
    pending_roles = {folder.role for folder in folders if folder.is_pending_creation}
    for path in descriptions.keys() - {folder.path for folder in folders}:
        if descriptions[path].role not in pending_roles:
            values = descriptions[path]._asdict()
            db.session.add(
                Folder(user_id=mailbox.user_id, mailbox_id=mailbox.id, path=path, **values)
            )


def sync_folder_list(session: ImapSession, mailbox: Mailbox) -> Sequence[Folder]:
    """Commit the provider's folder list. Return the folders that hold messages, the inbox first."""
    folders = load_folders([mailbox.id]).values()
    for folder in folders:
        if folder.is_pending_creation:
            create_pending_folder(session, folder, {stored.path for stored in folders})
            db.session.commit()
    descriptions = describe_folders(session)
    for folder in folders:
        update_folder(folder, descriptions.pop(folder.path, None))
        db.session.commit()
    if descriptions:
        insert_new_folders(mailbox, descriptions)
        db.session.commit()
    readable_folders = [
        folder
        for folder in load_folders([mailbox.id]).values()
        if not folder.label and not folder.is_pending_creation
    ]
    return sorted(readable_folders, key=lambda folder: SYNC_ORDER.index(folder.role))
