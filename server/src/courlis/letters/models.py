from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity


class LetterStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    POSTED = "posted"
    DELIVERED = "delivered"
    RETURNED = "returned"
    FAILED = "failed"


class RegisteredLetter(UserOwnedEntity):
    __tablename__ = "registered_letters"

    recipient_address: Mapped[dict[str, Any]]
    sender_address: Mapped[dict[str, Any]]
    subject: Mapped[str]
    # Empty unless the letter was written in the app.
    text: Mapped[str]
    pdf_ref: Mapped[str | None] = mapped_column(info={"file_name": "letter.pdf"})
    page_count: Mapped[int] = mapped_column(default=0)
    cost_cents: Mapped[int] = mapped_column(default=0)
    tariff_date: Mapped[date | None]

    status: Mapped[LetterStatus] = mapped_column(default=LetterStatus.DRAFT)
    # `{status, at}` items, oldest first.
    status_changes: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    dispatch_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # The post office's tracking number.
    provider_ref: Mapped[str | None] = mapped_column("tracking_number")
    mailroom_note: Mapped[str] = mapped_column(default="")
    acknowledgement_ref: Mapped[str | None] = mapped_column(
        info={"file_name": "acknowledgement.pdf"}
    )

    user: Mapped[User] = relationship()

    @property
    def reference(self) -> str:
        return self.id.hex[:10].upper()
