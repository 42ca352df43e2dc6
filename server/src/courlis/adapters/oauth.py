"""The authorisation code flow with PKCE against Google and Microsoft, through Authlib."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import timedelta
from http import HTTPStatus
from typing import Any

import jwt
import requests
from authlib.integrations.requests_client import OAuth2Session, OAuthError
from pydantic import SecretStr

from courlis.core.clock import get_current_time
from courlis.core.settings import EnvironmentSettings
from courlis.service_interfaces.mail_server import TlsMode
from courlis.service_interfaces.oauth import (
    MailServerAddress,
    OAuthProvider,
    OAuthProviderName,
    OAuthRefusedError,
    OAuthTokens,
    OAuthUnavailableError,
    ProviderEndpoints,
)

REQUEST_TIMEOUT_SECONDS = 10
# Other errors, such as invalid_client, are not the user's to fix.
REFUSAL_ERRORS = {
    "access_denied",
    "consent_required",
    "interaction_required",
    "invalid_grant",
    "invalid_scope",
}

ENDPOINTS = {
    OAuthProviderName.GOOGLE: ProviderEndpoints(
        authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
        token_url="https://oauth2.googleapis.com/token",
        revocation_url="https://oauth2.googleapis.com/revoke",
        api_url="https://www.googleapis.com",
        imap=MailServerAddress("imap.gmail.com", 993, TlsMode.IMPLICIT),
        smtp=MailServerAddress("smtp.gmail.com", 465, TlsMode.IMPLICIT),
    ),
    OAuthProviderName.MICROSOFT: ProviderEndpoints(
        authorization_url="https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
        token_url="https://login.microsoftonline.com/common/oauth2/v2.0/token",
        revocation_url=None,
        api_url="https://graph.microsoft.com",
        imap=MailServerAddress("outlook.office365.com", 993, TlsMode.IMPLICIT),
        smtp=MailServerAddress("smtp.office365.com", 587, TlsMode.STARTTLS),
    ),
}

AUTHORIZATION_PARAMETERS = {
    # Without prompt=consent, a repeated sign-in returns no refresh token.
    OAuthProviderName.GOOGLE: {"access_type": "offline", "prompt": "consent"},
    OAuthProviderName.MICROSOFT: {"prompt": "select_account"},
}


class OAuthClientSettings(EnvironmentSettings):
    """Read with the prefix GOOGLE_ or MICROSOFT_."""

    client_id: str = ""
    client_secret: SecretStr = SecretStr("")


def parse_token_response(response: Mapping[str, Any]) -> OAuthTokens:
    # OpenID Connect allows skipping the signature of an ID token received directly over TLS.
    id_token = response.get("id_token")
    claims = jwt.decode(id_token, options={"verify_signature": False}) if id_token else {}
    return OAuthTokens(
        access_token=response["access_token"],
        expires_at=get_current_time() + timedelta(seconds=int(response["expires_in"])),
        refresh_token=response.get("refresh_token"),
        account_address=(claims.get("email") or claims.get("preferred_username", "")).lower(),
        account_name=claims.get("name", ""),
    )


class AuthlibOAuthProvider:
    def __init__(
        self, name: OAuthProviderName, settings: OAuthClientSettings, endpoints: ProviderEndpoints
    ) -> None:
        self.name = name
        self.settings = settings
        self.endpoints = endpoints

    @contextmanager
    def open_client(self) -> Iterator[OAuth2Session]:
        try:
            with OAuth2Session(
                self.settings.client_id,
                self.settings.client_secret.get_secret_value(),
                token_endpoint_auth_method="client_secret_post",
                revocation_endpoint_auth_method="client_secret_post",
                code_challenge_method="S256",
                default_timeout=REQUEST_TIMEOUT_SECONDS,
            ) as client:
                yield client
        except OAuthError as error:
            if error.error in REFUSAL_ERRORS:
                raise OAuthRefusedError(f"{error.error}: {error.description}") from error
            raise OAuthUnavailableError(f"{self.name} returned {error.error}") from error
        except (requests.RequestException, KeyError, ValueError) as error:
            raise OAuthUnavailableError(
                f"{self.name} failed with {type(error).__name__}"
            ) from error

    def build_authorization_url(
        self,
        redirect_uri: str,
        scopes: Sequence[str],
        state: str,
        code_verifier: str,
        login_hint: str | None,
    ) -> str:
        with self.open_client() as client:
            url, _state = client.create_authorization_url(
                self.endpoints.authorization_url,
                state=state,
                code_verifier=code_verifier,
                redirect_uri=redirect_uri,
                scope=" ".join(scopes),
                login_hint=login_hint,
                **AUTHORIZATION_PARAMETERS[self.name],
            )
        return str(url)

    def exchange_code(
        self, redirect_uri: str, scopes: Sequence[str], code: str, code_verifier: str
    ) -> OAuthTokens:
        with self.open_client() as client:
            response = client.fetch_token(
                self.endpoints.token_url,
                code=code,
                code_verifier=code_verifier,
                redirect_uri=redirect_uri,
                scope=" ".join(scopes),
            )
            return parse_token_response(response)

    def refresh_tokens(self, refresh_token: str, scopes: Sequence[str]) -> OAuthTokens:
        with self.open_client() as client:
            response = client.refresh_token(
                self.endpoints.token_url, refresh_token, scope=" ".join(scopes)
            )
            return parse_token_response(response)

    def revoke_token(self, refresh_token: str) -> None:
        if self.endpoints.revocation_url is None:
            return
        with self.open_client() as client:
            response = client.revoke_token(self.endpoints.revocation_url, refresh_token)
            # Google answers 400 for a token that is already invalid.
            if response.status_code != HTTPStatus.BAD_REQUEST:
                response.raise_for_status()


def build_oauth_providers() -> dict[OAuthProviderName, OAuthProvider]:
    providers: dict[OAuthProviderName, OAuthProvider] = {}
    for name in OAuthProviderName:
        settings = OAuthClientSettings(_env_prefix=f"{name}_")
        if settings.client_id:
            providers[name] = AuthlibOAuthProvider(name, settings, ENDPOINTS[name])
    return providers
