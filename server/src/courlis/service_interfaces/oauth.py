from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from courlis.core.errors import ServiceUnavailableError
from courlis.service_interfaces.mail_server import TlsMode


class OAuthProviderName(StrEnum):
    GOOGLE = "google"
    MICROSOFT = "microsoft"


@dataclass(frozen=True)
class MailServerAddress:
    host: str
    port: int
    tls_mode: TlsMode


@dataclass(frozen=True, kw_only=True)
class ProviderEndpoints:
    authorization_url: str
    token_url: str
    # None when the provider cannot revoke one application's tokens.
    revocation_url: str | None
    # The origin of Google's APIs or of Microsoft Graph.
    api_url: str
    imap: MailServerAddress
    smtp: MailServerAddress


@dataclass(frozen=True, kw_only=True)
class OAuthTokens:
    access_token: str = field(repr=False)
    expires_at: datetime
    # None when a refresh leaves the stored token valid.
    refresh_token: str | None = field(repr=False)
    account_address: str
    account_name: str


class OAuthRefusedError(Exception):
    """The provider refused the grant. Only a new authorisation helps."""


class OAuthUnavailableError(ServiceUnavailableError):
    """The provider is not configured, did not answer, or asked to retry later."""

    def __init__(self, message: str) -> None:
        super().__init__("oauth_unavailable", message)


class OAuthProvider(Protocol):
    endpoints: ProviderEndpoints

    def build_authorization_url(
        self,
        redirect_uri: str,
        scopes: Sequence[str],
        state: str,
        code_verifier: str,
        login_hint: str | None,
    ) -> str: ...

    def exchange_code(
        self, redirect_uri: str, scopes: Sequence[str], code: str, code_verifier: str
    ) -> OAuthTokens: ...

    def refresh_tokens(self, refresh_token: str, scopes: Sequence[str]) -> OAuthTokens: ...

    def revoke_token(self, refresh_token: str) -> None: ...
