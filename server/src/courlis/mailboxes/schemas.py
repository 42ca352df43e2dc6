from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from courlis.core.pagination import Page
from courlis.core.schemas import OMITTED, ApiModel, EmailAddress, RequestModel, ShortText
from courlis.mailboxes.models import MailboxKind, MailboxStatus
from courlis.service_interfaces.mail_server import TlsMode
from courlis.service_interfaces.oauth import OAuthProviderName

HostName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=253, pattern=r"^[^\s/@]+$")
]
Port = Annotated[int, Field(ge=1, le=65_535)]


class MailboxConnectionRequest(RequestModel):
    """Usernames default to the address, and TLS modes follow from the ports."""

    address: EmailAddress
    password: str = Field(min_length=1, max_length=1000, pattern=r"^[^\r\n]*$")
    imap_host: HostName
    imap_port: Port
    imap_tls: TlsMode | None = None
    imap_username: ShortText = ""
    smtp_host: HostName
    smtp_port: Port
    smtp_tls: TlsMode | None = None
    smtp_username: ShortText = ""


class MailboxUpdate(RequestModel):
    display_name: ShortText = OMITTED
    signature: Annotated[str, StringConstraints(max_length=2000)] = OMITTED
    is_primary: bool = OMITTED
    is_active: bool = OMITTED


class MailboxResponse(ApiModel):
    id: UUID
    kind: MailboxKind
    address: str
    display_name: str
    signature: str
    is_primary: bool
    is_active: bool
    imap_host: str
    imap_port: int
    imap_tls: TlsMode
    imap_username: str
    smtp_host: str
    smtp_port: int
    smtp_tls: TlsMode
    smtp_username: str
    status: MailboxStatus
    last_sync_at: datetime | None
    synced_message_count: int
    total_message_count: int


class MailboxPage(Page[MailboxResponse]):
    pass


class MailProviderRequest(RequestModel):
    address: EmailAddress


class MailServerSettings(ApiModel):
    host: HostName
    port: Port
    tls: TlsMode
    username: str


class MailProviderResponse(ApiModel):
    """A named provider with neither servers nor `oauthProvider` offers no IMAP access."""

    name: str | None
    oauth_provider: OAuthProviderName | None
    imap: MailServerSettings | None
    smtp: MailServerSettings | None
    requires_app_password: bool
    requires_enabling_imap: bool
