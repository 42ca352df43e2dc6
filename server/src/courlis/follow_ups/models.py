from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.clock import get_current_time
from courlis.mail.models import Message

IS_OPEN_SQL = "state IN ('pending', 'approved')"


class FollowUpState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    SENT = "sent"
    CANCELLED = "cancelled"
    SKIPPED_REPLY = "skipped_reply"


OPEN_STATES = (FollowUpState.PENDING, FollowUpState.APPROVED)


class CancelReason(StrEnum):
    USER = "user"
    BOUNCE = "bounce"
    MEETING_BOOKED = "meeting_booked"
    DEAL_CLOSED = "deal_closed"
    DO_NOT_CONTACT = "do_not_contact"


class DraftAuthor(StrEnum):
    TEMPLATE = "template"
    AI = "ai"
    USER = "user"


class FollowUp(UserOwnedEntity):
    __tablename__ = "follow_ups"
    __table_args__ = (
        CheckConstraint("attempt BETWEEN 1 AND 3", name="attempt_range"),
        Index("uq_follow_ups_open", "thread_id", unique=True, postgresql_where=IS_OPEN_SQL),
        Index("ix_follow_ups_due", "due_at", postgresql_where=IS_OPEN_SQL),
    )

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )
    # The user's unanswered message.
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    recipient_addresses: Mapped[list[str]]
    attempt: Mapped[int]
    state: Mapped[FollowUpState] = mapped_column(default=FollowUpState.PENDING)
    cancel_reason: Mapped[CancelReason | None]
    delay_days: Mapped[int]
    due_at: Mapped[datetime]
    # Plain text, without the signature.
    draft_body: Mapped[str]
    draft_author: Mapped[DraftAuthor] = mapped_column(default=DraftAuthor.TEMPLATE)
    # When the model is next asked to replace the template. None once that is settled.
    redraft_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)
    # When the user was told that it is due.
    announced_at: Mapped[datetime | None]
    # No sending is attempted before this time, after one that is running or was held.
    retry_at: Mapped[datetime | None]
    # The sent message has this row's id.
    sent_at: Mapped[datetime | None]

    message: Mapped[Message] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship()

    @property
    def subject(self) -> str:
        return self.message.subject

    @property
    def recipient_name(self) -> str:
        return ", ".join(person["name"] or person["address"] for person in self.message.to)


class FollowUpSettings(UserOwnedEntity):
    __tablename__ = "follow_up_settings"
    __table_args__ = (UniqueConstraint("user_id"),)

    auto_send: Mapped[bool]
