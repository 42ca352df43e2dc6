"""The real OAuth adapter, pointed at the emulator, which answers as Google and as Microsoft."""

from urllib.parse import urlsplit

from pydantic import SecretStr

from courlis.adapters.oauth import ENDPOINTS, AuthlibOAuthProvider, OAuthClientSettings
from courlis.service_interfaces.mail_server import TlsMode
from courlis.service_interfaces.oauth import (
    MailServerAddress,
    OAuthProvider,
    OAuthProviderName,
    ProviderEndpoints,
)
from dev.mail_emulator import EMULATOR_HOST, EmulatorPorts

CLIENT_SETTINGS = OAuthClientSettings(client_id="courlis", client_secret=SecretStr("secret"))


def redirect_endpoints(endpoints: ProviderEndpoints, ports: EmulatorPorts) -> ProviderEndpoints:
    origin = f"http://{EMULATOR_HOST}:{ports.oauth}"
    revocation_url = endpoints.revocation_url
    return ProviderEndpoints(
        authorization_url=origin + urlsplit(endpoints.authorization_url).path,
        token_url=origin + urlsplit(endpoints.token_url).path,
        revocation_url=revocation_url and origin + urlsplit(revocation_url).path,
        api_url=origin,
        imap=MailServerAddress(EMULATOR_HOST, ports.imap_tls, TlsMode.IMPLICIT),
        smtp=MailServerAddress(EMULATOR_HOST, ports.smtp_starttls, TlsMode.STARTTLS),
    )


def build_emulator_oauth_providers(ports: EmulatorPorts) -> dict[OAuthProviderName, OAuthProvider]:
    return {
        name: AuthlibOAuthProvider(name, CLIENT_SETTINGS, redirect_endpoints(endpoints, ports))
        for name, endpoints in ENDPOINTS.items()
    }
