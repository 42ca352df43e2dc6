from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.core.clock import get_current_time
from courlis.core.database import Base, Entity
from courlis.core.i18n import Locale

TRIAL_DURATION = timedelta(days=14)
DEFAULT_TIMEZONE = "Europe/Paris"


class Plan(StrEnum):
    TRIAL = "trial"
    SOLO = "solo"
    PRO = "pro"
    BUSINESS = "business"
    EXPIRED = "expired"


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    company: Mapped[str] = mapped_column(default="")
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    timezone: Mapped[str] = mapped_column(default=DEFAULT_TIMEZONE)
    country: Mapped[str] = mapped_column(default="FR")
    trial_ends_at: Mapped[datetime] = mapped_column(
        default=lambda: get_current_time() + TRIAL_DURATION
    )
    paid_plan: Mapped[Plan | None]
    paid_until: Mapped[datetime | None]
    # Set when the user confirms deletion. From then on nothing acts for this user.
    deleted_at: Mapped[datetime | None]
    # Mirrors `Mailbox.is_removed`, so that a request needs no query to know.
    has_removed_mailbox: Mapped[bool] = mapped_column(default=False, server_default=false())

    @property
    def plan(self) -> Plan:
        """The plan in force now. The clock decides expiry, so no job has to."""
        now = get_current_time()
        if self.deleted_at:
            return Plan.EXPIRED
        if self.paid_plan and self.paid_until and now < self.paid_until:
            return self.paid_plan
        return Plan.TRIAL if now < self.trial_ends_at else Plan.EXPIRED

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class UserOwnedEntity(Entity):
    """A row that belongs to one user and is deleted with them."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class DeviceSession(UserOwnedEntity):
    """One sign-in on one device. Its id is the subject of the bearer token."""

    __tablename__ = "device_sessions"

    device_id: Mapped[str]
    device_name: Mapped[str]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # A revoked row is kept, so that tracking still recognises `device_id` as the sender's.
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    """The one valid 6-digit code of an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class SocketConnection(Base):
    """An open socket, recorded so that any process can close it when its session is revoked."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True
    )


class Passkey(UserOwnedEntity):
    __tablename__ = "passkeys"

    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    # The device on which it was created.
    device_name: Mapped[str]
    last_used_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class PasskeyChallenge(Entity):
    __tablename__ = "passkey_challenges"

    # None for a sign-in, where the passkey identifies the user.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    value: Mapped[bytes]
    expires_at: Mapped[datetime]
