"""Finding an address's mail servers: by its domain, then its MX hosts, then autoconfig."""

import tomllib
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring
from pydantic import BaseModel

from courlis.mailboxes.schemas import MailProviderResponse, MailServerSettings
from courlis.service_interfaces.mail_server import TlsMode
from courlis.service_interfaces.oauth import OAuthProviderName
from courlis.service_interfaces.services import get_services

PROVIDERS_PATH = Path(__file__).with_name("providers.toml")
AUTOCONFIG_TLS_MODES = {"SSL": TlsMode.IMPLICIT, "STARTTLS": TlsMode.STARTTLS}


class ServerTemplate(MailServerSettings):
    """Settings whose host and username can hold autoconfig placeholders."""

    username: str = "%EMAILADDRESS%"


class MailProvider(BaseModel):
    name: str | None = None
    domains: list[str] = []
    mx_suffixes: list[str] = []
    oauth_provider: OAuthProviderName | None = None
    imap: ServerTemplate | None = None
    smtp: ServerTemplate | None = None
    requires_app_password: bool = False
    requires_enabling_imap: bool = False


@cache
def load_providers() -> list[MailProvider]:
    entries = tomllib.loads(PROVIDERS_PATH.read_text(encoding="utf-8"))["providers"]
    return [MailProvider.model_validate(entry) for entry in entries]


def find_provider_by_domain(domain: str) -> MailProvider | None:
    return next((provider for provider in load_providers() if domain in provider.domains), None)


def find_provider_by_mx(mx_hosts: Sequence[str]) -> MailProvider | None:
    providers_by_suffix = {
        suffix: provider
        for provider in load_providers()
        for suffix in provider.mx_suffixes
        if any(f".{host}".endswith(f".{suffix}") for host in mx_hosts)
    }
    return providers_by_suffix.get(max(providers_by_suffix, key=len, default=""))


def parse_server(elements: Sequence[Element]) -> ServerTemplate | None:
    """Return the first server that uses TLS."""
    for element in elements:
        values = {child.tag: (child.text or "").strip() for child in element}
        if tls_mode := AUTOCONFIG_TLS_MODES.get(values.get("socketType", "")):
            return ServerTemplate.model_validate(
                {**values, "host": values.get("hostname"), "tls": tls_mode}
            )
    return None


def parse_autoconfig(document: bytes) -> MailProvider | None:
    try:
        root = fromstring(document)
        imap = parse_server(root.findall(".//incomingServer[@type='imap']"))
        smtp = parse_server(root.findall(".//outgoingServer[@type='smtp']"))
    except (ParseError, ValueError, LookupError):
        return None
    return MailProvider(imap=imap, smtp=smtp) if imap and smtp else None


def fill_placeholders(template: str, address: str) -> str:
    local_part, _, domain = address.rpartition("@")
    return (
        template.replace("%EMAILDOMAIN%", domain)
        .replace("%EMAILLOCALPART%", local_part)
        .replace("%EMAILADDRESS%", address)
    )


def build_server_settings(
    template: ServerTemplate | None, address: str
) -> MailServerSettings | None:
    if template is None:
        return None
    return template.model_copy(
        update={
            "host": fill_placeholders(template.host, address),
            "username": fill_placeholders(template.username, address),
        }
    )


def discover_provider(address: str) -> MailProviderResponse:
    services = get_services()
    domain = address.rpartition("@")[2]
    provider = (
        find_provider_by_domain(domain)
        or find_provider_by_mx(services.dns_resolver.list_mx_hosts(domain))
        or parse_autoconfig(services.autoconfig_client.fetch_document(domain))
        or MailProvider()
    )
    return MailProviderResponse(
        name=provider.name,
        oauth_provider=provider.oauth_provider,
        imap=build_server_settings(provider.imap, address),
        smtp=build_server_settings(provider.smtp, address),
        requires_app_password=provider.requires_app_password,
        requires_enabling_imap=provider.requires_enabling_imap,
    )
