from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from courlis.auth.models import UserOwnedEntity
from courlis.core.database import Base
from courlis.core.encryption import EncryptedText
from courlis.service_interfaces.oauth import OAuthProviderName


class OAuthPurpose(StrEnum):
    MAILBOX = "mailbox"
    CALENDAR = "calendar"


class OAuthFlow(UserOwnedEntity):
    """An authorisation in progress."""

    __tablename__ = "oauth_flows"

    provider: Mapped[OAuthProviderName]
    purpose: Mapped[OAuthPurpose]
    state: Mapped[str] = mapped_column(unique=True)
    code_verifier: Mapped[str] = mapped_column(EncryptedText)
    return_url: Mapped[str]


class OAuthGrant(UserOwnedEntity):
    __tablename__ = "oauth_grants"

    provider: Mapped[OAuthProviderName]
    account_address: Mapped[str] = mapped_column(index=True)
    account_name: Mapped[str]
    refresh_token: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    # Set when nothing uses the grant any more. A task then revokes and deletes it.
    released_at: Mapped[datetime | None] = mapped_column(index=True)


class OAuthAccessToken(Base):
    __tablename__ = "oauth_access_tokens"

    grant_id: Mapped[UUID] = mapped_column(
        ForeignKey("oauth_grants.id", ondelete="CASCADE"), primary_key=True
    )
    scope: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime]
