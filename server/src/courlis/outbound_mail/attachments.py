"""The files of outgoing mail: uploads, and the attachments of a forwarded message."""

from collections.abc import Sequence
from dataclasses import replace
from http import HTTPStatus
from uuid import UUID

from courlis.auth.models import User
from courlis.core.after_commit import run_after_commit
from courlis.core.database import db
from courlis.core.errors import ApiError, ConflictError
from courlis.core.file_store import delete_path
from courlis.mail.attachment_content import AttachmentUnavailableError, stream_attachment
from courlis.mail.models import Attachment, Message
from courlis.outbound_mail.models import Upload
from courlis.outbound_mail.outgoing_message import OutgoingAttachment
from courlis.outbound_mail.rules import check_attachment_size
from courlis.outbound_mail.schemas import AttachmentReference
from courlis.secure_messages.encrypted_files import (
    generate_content_key,
    read_encrypted_file,
    save_encrypted_file,
)


def delete_file_after_commit(file_ref: str) -> None:
    run_after_commit(lambda: delete_path(file_ref))


def create_upload(user_id: UUID, upload_id: UUID, file: OutgoingAttachment) -> Upload:
    content_key = generate_content_key()
    upload = Upload(
        id=upload_id,
        user_id=user_id,
        name=file.name,
        content_type=file.content_type,
        size=len(file.content),
        is_link=file.is_link,
        content_key=content_key,
        file_ref=save_encrypted_file(user_id, content_key, file.content),
    )
    db.session.add(upload)
    return upload


def delete_upload(upload: Upload) -> None:
    db.session.delete(upload)
    delete_file_after_commit(upload.file_ref)


def read_attachment(attachment: Attachment) -> OutgoingAttachment:
    try:
        content = b"".join(stream_attachment(attachment))
    except AttachmentUnavailableError as error:
        # Not a 503: the app would retry it without end and hold up its other queued writes.
        raise ConflictError(
            "forwarded_file_unavailable", f"attachment {attachment.id} cannot be fetched"
        ) from error
    content_id = attachment.content_id if attachment.is_inline else None
    return OutgoingAttachment(
        attachment.name, attachment.content_type, content, content_id=content_id
    )


def read_referenced_file(user: User, reference: AttachmentReference) -> OutgoingAttachment:
    row = db.session.get(Upload, reference.id) or db.session.get(Attachment, reference.id)
    if row is None or row.user_id != user.id:
        raise ApiError(HTTPStatus.NOT_FOUND, "attachment_not_found", "Attachment not found")
    if isinstance(row, Attachment):
        return replace(read_attachment(row), is_link=reference.is_link, content_id=None)
    content = read_encrypted_file(row.file_ref, row.content_key)
    return OutgoingAttachment(row.name, row.content_type, content, reference.is_link)


def read_referenced_files(
    user: User, references: Sequence[AttachmentReference]
) -> list[OutgoingAttachment]:
    files = []
    for reference in references:
        files.append(read_referenced_file(user, reference))
        check_attachment_size(sum(len(file.content) for file in files))
    return files


def read_inline_images(message: Message) -> list[OutgoingAttachment]:
    return [
        read_attachment(attachment)
        for attachment in message.attachments
        if attachment.is_inline and f"cid:{attachment.content_id}" in message.body_html
    ]
