from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.database import Base


class SmsState(StrEnum):
    QUEUED = "queued"
    # A message stays in this state if its worker died, because the gateway may have accepted it.
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    EXPIRED = "expired"
    OPTED_OUT = "opted_out"
    OVER_ALLOWANCE = "over_allowance"


class SmsMessage(UserOwnedEntity):
    __tablename__ = "sms_messages"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "due_at", postgresql_where="state = 'queued'"),
    )

    idempotency_key: Mapped[str]
    recipient: Mapped[str]
    text: Mapped[str]
    state: Mapped[SmsState] = mapped_column(default=SmsState.QUEUED)
    due_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class SmsOptOut(Base):
    """A number that answered STOP. All users share one sender, so it applies to all of them."""

    __tablename__ = "sms_opt_outs"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
