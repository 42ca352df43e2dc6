from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import UserOwnedEntity
from courlis.core.encryption import EncryptedText
from courlis.mail.models import Message, Participant
from courlis.mail.plain_text import convert_html_to_text
from courlis.outbound_mail.rules import MIN_FOLLOW_UP_DELAY_DAYS


class FailureReason(StrEnum):
    AUTH_FAILED = "auth_failed"
    UNREACHABLE = "unreachable"
    MESSAGE_REFUSED = "message_refused"
    RECIPIENTS_REFUSED = "recipients_refused"
    # The message was sent to every recipient but `refused_recipients`.
    PARTLY_REFUSED = "partly_refused"
    # The provider may have accepted the message, so only the user can decide to send it again.
    UNCONFIRMED = "unconfirmed"
    MAILBOX_INACTIVE = "mailbox_inactive"
    PLAN_EXPIRED = "plan_expired"
    INTERNAL_ERROR = "internal_error"


class Delivery(UserOwnedEntity):
    """The sending of one message. Its state is the message's `send_state`."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(
            "ix_deliveries_outbox",
            "user_id",
            postgresql_where=text("due_at IS NOT NULL OR failure_reason IS NOT NULL"),
        ),
    )

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    # While queued, the time of the next attempt. While sending, the end of the worker's lease.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    is_scheduled: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    failure_reason: Mapped[FailureReason | None]
    provider_reply: Mapped[str] = mapped_column(default="")
    refused_recipients: Mapped[list[str]] = mapped_column(default=list)
    sent_copy_due_at: Mapped[datetime | None] = mapped_column(index=True)

    linked_attachment_ids: Mapped[list[UUID]] = mapped_column(default=list)
    is_ai_written: Mapped[bool]
    calendar_method: Mapped[str | None]
    calendar_content: Mapped[str | None]

    # The inputs from which an unsent message becomes a draft again.
    source_message_id: Mapped[UUID | None]
    is_forward: Mapped[bool]
    schedule_follow_up: Mapped[bool]
    follow_up_delay_days: Mapped[int] = mapped_column(server_default=str(MIN_FOLLOW_UP_DELAY_DAYS))
    # The length of the body's HTML before the quoted history.
    authored_html_length: Mapped[int]

    message: Mapped[Message] = relationship(lazy="joined", innerjoin=True)


class Draft(UserOwnedEntity):
    """A draft kept on the server. The drafts that a user types stay on their phone."""

    __tablename__ = "drafts"

    mailbox_id: Mapped[UUID] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), index=True
    )
    source_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    is_forward: Mapped[bool]
    includes_quote: Mapped[bool]
    to: Mapped[list[Participant]] = mapped_column(JSONB)
    cc: Mapped[list[Participant]] = mapped_column(JSONB)
    bcc: Mapped[list[Participant]] = mapped_column(JSONB)
    subject: Mapped[str]
    # Encrypted, because it can be the content of a secure message.
    body_html: Mapped[str] = mapped_column(EncryptedText)
    tracked: Mapped[bool]
    schedule_follow_up: Mapped[bool]
    follow_up_delay_days: Mapped[int] = mapped_column(server_default=str(MIN_FOLLOW_UP_DELAY_DAYS))
    encrypted: Mapped[bool]

    source: Mapped[Message | None] = relationship(lazy="selectin")
    attachments: Mapped[list["Upload"]] = relationship(
        lazy="selectin", order_by="Upload.created_at", passive_deletes="all"
    )

    @property
    def body_text(self) -> str:
        return convert_html_to_text(self.body_html)


class Upload(UserOwnedEntity):
    """A file of a draft. It is stored encrypted, because the draft can be a secure message."""

    __tablename__ = "uploads"

    draft_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("drafts.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    content_type: Mapped[str]
    size: Mapped[int]
    is_link: Mapped[bool]
    file_ref: Mapped[str]
    content_key: Mapped[str] = mapped_column(EncryptedText)


class MessageTemplate(UserOwnedEntity):
    __tablename__ = "message_templates"

    name: Mapped[str]
    subject: Mapped[str]
    body_text: Mapped[str]
