"""Reading an attachment's bytes from the file store or from the provider."""

from collections.abc import Iterator
from itertools import chain, count

from sqlalchemy import select

from courlis.core.database import db
from courlis.core.errors import ServiceUnavailableError
from courlis.core.file_store import open_file
from courlis.mail.models import Attachment, Folder, MessageLocation
from courlis.mail.transfer_encodings import decode_chunks
from courlis.mailboxes.credentials import get_imap_login
from courlis.service_interfaces.imap import ImapSession
from courlis.service_interfaces.mail_server import MailConnectionError
from courlis.service_interfaces.services import get_services

CHUNK_BYTES = 1024 * 1024


class AttachmentUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("attachment_unavailable", message)


def read_stored_chunks(file_ref: str) -> Iterator[bytes]:
    with open_file(file_ref) as stored_file:
        while chunk := stored_file.read(CHUNK_BYTES):
            yield chunk


def select_message(session: ImapSession, attachment: Attachment) -> int:
    """Select a folder that still holds the attachment's message, and return the UID there."""
    locations = (
        select(Folder.path, Folder.uid_validity, MessageLocation.uid)
        .join_from(MessageLocation, Folder)
        .where(MessageLocation.message_id == attachment.message_id)
    )
    for path, uid_validity, uid in db.session.execute(locations).all():
        if session.select_folder(path).uid_validity == uid_validity and session.fetch_flags([uid]):
            return uid
    raise AttachmentUnavailableError(f"message {attachment.message_id} has no valid location")


def fetch_encoded_chunks(attachment: Attachment, part_number: str) -> Iterator[bytes]:
    try:
        login = get_imap_login(attachment.message.thread.mailbox)
        with get_services().imap_connector.connect(login) as session:
            uid = select_message(session, attachment)
            for offset in count(step=CHUNK_BYTES):
                parts = session.fetch_parts([uid], [part_number], offset=offset, length=CHUNK_BYTES)
                chunk = parts.get(uid, {}).get(part_number)
                if chunk is None:
                    raise AttachmentUnavailableError(f"UID {uid} has no part {part_number}")
                yield chunk
                if len(chunk) != CHUNK_BYTES:
                    return
    except MailConnectionError as error:
        raise AttachmentUnavailableError(f"IMAP failed at step {error.step}") from error


def stream_attachment(attachment: Attachment) -> Iterator[bytes]:
    """Return the decoded content in bounded chunks, or raise AttachmentUnavailableError.

    The first chunk is read here, so that a failure precedes the HTTP response and the iterator
    needs no application context.
    """
    if attachment.file_ref:
        chunks = read_stored_chunks(attachment.file_ref)
    elif attachment.part_number:
        encoded_chunks = fetch_encoded_chunks(attachment, attachment.part_number)
        chunks = decode_chunks(encoded_chunks, attachment.transfer_encoding)
    else:
        raise AttachmentUnavailableError(f"attachment {attachment.id} has no content")
    return chain([next(chunks, b"")], chunks)
