import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.database import Base
from courlis.mail.models import Attachment, Message

TOKEN_BYTE_COUNT = 16


def generate_token() -> str:
    return secrets.token_hex(TOKEN_BYTE_COUNT)


class TrackingEventKind(StrEnum):
    OPEN = "open"
    CLICK = "click"
    ATTACHMENT_VIEW = "attachment_view"


class TrackingClassification(StrEnum):
    HUMAN = "human"
    PRIVACY_PROXY = "privacy_proxy"
    AUTOMATED = "automated"


class TrackedMessage(UserOwnedEntity):
    __tablename__ = "tracked_messages"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    consent_token: Mapped[str] = mapped_column(default=generate_token, unique=True)
    instrumented_at: Mapped[datetime]

    message: Mapped[Message] = relationship()
    user: Mapped[User] = relationship()


class TrackedLink(UserOwnedEntity):
    """One tracked URL of a message: its pixel, a rewritten link or an attachment's page."""

    __tablename__ = "tracked_links"

    # A link that was sent still redirects after its message is deleted.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[TrackingEventKind]
    token: Mapped[str] = mapped_column(default=generate_token, unique=True)
    # The link's text or the file's name.
    label: Mapped[str] = mapped_column(default="")
    target_url: Mapped[str] = mapped_column(default="")
    attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="CASCADE"), index=True
    )

    attachment: Mapped[Attachment | None] = relationship()
    user: Mapped[User] = relationship()


class TrackingRequest(Base):
    """A request for a tracked URL. A worker turns it into an event or drops it."""

    __tablename__ = "tracking_requests"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    link_id: Mapped[UUID] = mapped_column(
        ForeignKey("tracked_links.id", ondelete="CASCADE"), index=True
    )
    at: Mapped[datetime]
    classification: Mapped[TrackingClassification]
    user_agent: Mapped[str]
    ip_country: Mapped[str]
    device_id: Mapped[str]

    link: Mapped[TrackedLink] = relationship()


class TrackingEvent(UserOwnedEntity):
    __tablename__ = "tracking_events"
    __table_args__ = (
        Index(None, "message_id", "at"),
        Index(None, "user_id", "at", "id"),
        Index("ix_tracking_events_pending_alerts", "at", postgresql_where="is_alert_pending"),
    )

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    link_id: Mapped[UUID] = mapped_column(
        ForeignKey("tracked_links.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[TrackingEventKind]
    classification: Mapped[TrackingClassification]
    at: Mapped[datetime]
    user_agent: Mapped[str]
    ip_country: Mapped[str]
    # Set by "That was me".
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    is_alert_pending: Mapped[bool] = mapped_column(default=True)

    message: Mapped[Message] = relationship()
    link: Mapped[TrackedLink] = relationship()


IS_COUNTED_EVENT = (
    TrackingEvent.classification == TrackingClassification.HUMAN
) & ~TrackingEvent.is_dismissed


class TrackingConsent(UserOwnedEntity):
    """A recipient's latest answer, with the wording that they were shown."""

    __tablename__ = "tracking_consents"
    __table_args__ = (UniqueConstraint("user_id", "address"),)

    address: Mapped[str]
    is_allowed: Mapped[bool]
    answered_at: Mapped[datetime]
    wording: Mapped[str]


class TrackingSettings(UserOwnedEntity):
    __tablename__ = "tracking_settings"
    __table_args__ = (UniqueConstraint("user_id"),)

    requires_consent: Mapped[bool] = mapped_column(default=False)


class ThreadScore(UserOwnedEntity):
    """The inputs of `Thread.intent_score` that events and messages do not hold."""

    __tablename__ = "thread_scores"
    __table_args__ = (
        CheckConstraint("adjustment BETWEEN -20 AND 20", name="adjustment_range"),
        Index(
            "ix_thread_scores_pending_alerts", "thread_id", postgresql_where="is_hot_alert_pending"
        ),
    )

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), unique=True
    )
    adjustment: Mapped[int] = mapped_column(default=0)
    adjustment_reason: Mapped[str] = mapped_column(default="")
    # Set when the thread becomes hot, until the `notifications` package has handled it.
    is_hot_alert_pending: Mapped[bool] = mapped_column(default=False)
    # When the next event or reply passes 30 days.
    next_decay_at: Mapped[datetime | None] = mapped_column(index=True)
