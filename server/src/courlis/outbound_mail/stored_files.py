"""Deletion of the files that remain when a sent message or its mailbox is deleted."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.file_store import delete_path, get_file_system
from courlis.mail.models import Attachment
from courlis.outbound_mail.models import Upload
from courlis.secure_messages.content import list_file_refs
from courlis.secure_messages.encrypted_files import ENCRYPTED_FILE_CATEGORY
from courlis.secure_messages.models import SecureMessage

ATTACHMENT_FILE_CATEGORY = "outgoing-attachments"
# A file is written before the transaction that refers to it commits.
MIN_ORPHAN_AGE = timedelta(days=1)


def list_referenced_files(user_id: UUID) -> set[str | None]:
    attachment_refs = select(Attachment.file_ref).where(Attachment.user_id == user_id).distinct()
    file_refs = set(db.session.scalars(attachment_refs))
    file_refs.update(db.session.scalars(select(Upload.file_ref).where(Upload.user_id == user_id)))
    secure_messages = select(SecureMessage).where(SecureMessage.user_id == user_id)
    for secure_message in db.session.scalars(secure_messages):
        file_refs.update(list_file_refs(secure_message))
    return file_refs


def delete_orphaned_files(user_id: UUID) -> None:
    file_system = get_file_system()
    stored_refs = {
        file_ref
        for category in (ATTACHMENT_FILE_CATEGORY, ENCRYPTED_FILE_CATEGORY)
        for file_ref in file_system.find(f"{user_id}/{category}")
    }
    for file_ref in stored_refs - list_referenced_files(user_id):
        if get_current_time() - file_system.modified(file_ref) > MIN_ORPHAN_AGE:
            delete_path(file_ref)
