from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import UserOwnedEntity
from courlis.core.clock import get_current_time
from courlis.core.encryption import EncryptedText
from courlis.mail.models import Message

MAX_PIN_ATTEMPTS = 5


class SecureMessageState(StrEnum):
    ACTIVE = "active"
    LOCKED = "locked"
    EXPIRED = "expired"
    REVOKED = "revoked"


class SecureMessage(UserOwnedEntity):
    __tablename__ = "secure_messages"
    __table_args__ = (
        CheckConstraint(f"failed_attempts BETWEEN 0 AND {MAX_PIN_ATTEMPTS}", name="attempt_range"),
    )

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    # The last segment of the recipient's link.
    token: Mapped[str] = mapped_column(unique=True)
    # An encrypted `SecureContent`, which refers to the encrypted attachments.
    cipher_ref: Mapped[str]
    content_key: Mapped[str] = mapped_column(EncryptedText)
    pin_hash: Mapped[str]
    failed_attempts: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    opened_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    message: Mapped[Message] = relationship()

    @property
    def remaining_attempts(self) -> int:
        return MAX_PIN_ATTEMPTS - self.failed_attempts

    @property
    def state(self) -> SecureMessageState:
        if self.remaining_attempts == 0:
            return SecureMessageState.LOCKED
        if self.revoked_at:
            return SecureMessageState.REVOKED
        if get_current_time() >= self.expires_at:
            return SecureMessageState.EXPIRED
        return SecureMessageState.ACTIVE
