from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.database import Base
from courlis.core.encryption import EncryptedText
from courlis.service_interfaces.connectors import ConnectorFailure, ConnectorLogin, IntegrationKind

CRM_KINDS = (IntegrationKind.TWENTY, IntegrationKind.ESPOCRM)


class IntegrationStatus(StrEnum):
    CONNECTED = "connected"
    ERROR = "error"


class Integration(UserOwnedEntity):
    __tablename__ = "integrations"
    __table_args__ = (UniqueConstraint("user_id", "kind"),)

    kind: Mapped[IntegrationKind]
    url: Mapped[str]
    username: Mapped[str]
    secret: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    failure: Mapped[ConnectorFailure | None]
    last_sync_at: Mapped[datetime | None]
    last_import_at: Mapped[datetime | None]
    # None for the tools that are not synced, and after a refused key.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    rejected_record_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship()

    @property
    def status(self) -> IntegrationStatus:
        return IntegrationStatus.ERROR if self.failure else IntegrationStatus.CONNECTED

    @property
    def login(self) -> ConnectorLogin:
        return ConnectorLogin(self.kind, self.url, self.username, self.secret)


class RemoteRecord(Base):
    """A contact or deal in a CRM. It outlives a deleted contact, to prevent a new import."""

    __tablename__ = "remote_records"

    integration_id: Mapped[UUID] = mapped_column(
        ForeignKey("integrations.id", ondelete="CASCADE"), primary_key=True
    )
    local_id: Mapped[UUID] = mapped_column(primary_key=True)
    remote_id: Mapped[str | None] = mapped_column(index=True)
    # The local record's `updated_at` when it was last imported or sent.
    synced_version: Mapped[datetime]
    is_rejected: Mapped[bool] = mapped_column(default=False)
