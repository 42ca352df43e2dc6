from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.clock import get_current_time
from courlis.core.encryption import EncryptedText
from courlis.service_interfaces.mail_server import TlsMode


class MailboxKind(StrEnum):
    GOOGLE = "google"
    MICROSOFT = "microsoft"
    IMAP = "imap"


class MailboxStatus(StrEnum):
    SYNCING = "syncing"
    OK = "ok"
    AUTH_ERROR = "auth_error"
    UNREACHABLE = "unreachable"


class Mailbox(UserOwnedEntity):
    __tablename__ = "mailboxes"
    __table_args__ = (
        Index(None, "user_id", "address", unique=True, postgresql_where="NOT is_removed"),
        Index("ix_mailboxes_removed", "id", postgresql_where="is_removed"),
    )

    kind: Mapped[MailboxKind]
    address: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    # Plain text.
    signature: Mapped[str] = mapped_column(default="")
    is_primary: Mapped[bool] = mapped_column(default=False)
    # An inactive mailbox keeps its mail but neither syncs nor sends.
    is_active: Mapped[bool] = mapped_column(default=True)
    # A removed mailbox is hidden, with its mail, until a task has deleted them.
    is_removed: Mapped[bool] = mapped_column(default=False, server_default=false())

    imap_host: Mapped[str]
    imap_port: Mapped[int]
    imap_tls: Mapped[TlsMode]
    imap_username: Mapped[str]
    smtp_host: Mapped[str]
    smtp_port: Mapped[int]
    smtp_tls: Mapped[TlsMode]
    smtp_username: Mapped[str]
    # The password. It is empty for a mailbox with an OAuth grant.
    secret: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    oauth_grant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("oauth_grants.id", ondelete="SET NULL"), index=True
    )

    status: Mapped[MailboxStatus] = mapped_column(default=MailboxStatus.SYNCING)
    last_sync_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)
    failing_since: Mapped[datetime | None]
    synced_message_count: Mapped[int] = mapped_column(default=0)
    total_message_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship()
