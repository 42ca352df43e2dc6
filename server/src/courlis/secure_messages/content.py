"""Encryption and decryption of a secure message's body and attachments."""

import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.settings import get_settings
from courlis.mail.models import Message
from courlis.secure_messages.encrypted_files import (
    generate_content_key,
    read_encrypted_file,
    save_encrypted_file,
)
from courlis.secure_messages.models import SecureMessage
from courlis.secure_messages.pins import hash_pin


class PlaintextFile(Protocol):
    @property
    def name(self) -> str: ...
    @property
    def content_type(self) -> str: ...
    @property
    def content(self) -> bytes: ...


class SecureFile(BaseModel):
    name: str
    content_type: str
    size: int
    file_ref: str


class SecureContent(BaseModel):
    body_html: str
    attachments: list[SecureFile]


def compute_expiry_time(sent_at: datetime) -> datetime:
    return sent_at + timedelta(days=get_settings().secure_message_lifetime_days)


def create_secure_message(
    message: Message, body_html: str, files: Sequence[PlaintextFile], pin: str
) -> SecureMessage:
    content_key = generate_content_key()
    attachments = [
        SecureFile(
            name=file.name,
            content_type=file.content_type,
            size=len(file.content),
            file_ref=save_encrypted_file(message.user_id, content_key, file.content),
        )
        for file in files
    ]
    content_json = SecureContent(body_html=body_html, attachments=attachments).model_dump_json()
    secure_message = SecureMessage(
        user_id=message.user_id,
        message=message,
        token=secrets.token_urlsafe(24),
        cipher_ref=save_encrypted_file(message.user_id, content_key, content_json.encode()),
        content_key=content_key,
        pin_hash=hash_pin(pin, content_key),
        expires_at=compute_expiry_time(message.sent_at),
    )
    db.session.add(secure_message)
    return secure_message


def get_owned_secure_message(user_id: UUID, message_id: UUID) -> SecureMessage:
    secure_message = db.session.scalar(
        select(SecureMessage).where(
            SecureMessage.user_id == user_id, SecureMessage.message_id == message_id
        )
    )
    if secure_message is None:
        raise NotFoundError("SecureMessage")
    return secure_message


def read_content(secure_message: SecureMessage) -> SecureContent:
    return SecureContent.model_validate_json(
        read_encrypted_file(secure_message.cipher_ref, secure_message.content_key)
    )


def list_file_refs(secure_message: SecureMessage) -> list[str]:
    attachments = read_content(secure_message).attachments
    return [secure_message.cipher_ref, *(attachment.file_ref for attachment in attachments)]
