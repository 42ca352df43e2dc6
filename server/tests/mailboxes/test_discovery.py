from types import SimpleNamespace

import httpx
import pytest

from courlis.adapters.autoconfig import HttpAutoconfigClient
from courlis.mailboxes.discovery import load_providers, parse_autoconfig
from dev.fakes.lookups import FakeDnsResolver


def find_provider(client, address):
    return client.post("/api/v1/mail-provider-lookups", json={"address": address}).json


def test_at_least_25_providers_have_imap_settings():
    assert sum(bool(provider.imap and provider.smtp) for provider in load_providers()) >= 25


def test_known_domain_fills_in_the_local_part_as_username(client):
    expected_settings = {"host": "imap.free.fr", "port": 993, "tls": "implicit", "username": "lea"}

    assert find_provider(client, "Lea@Free.fr")["imap"] == expected_settings


@pytest.mark.parametrize(
    ("mx_host", "expected_imap_host"),
    [
        ("mx1.mail.ovh.net", "ssl0.ovh.net"),
        ("mx-aol.mail.gm0.yahoodns.net", "imap.aol.com"),
        ("mx.notovh.net", None),
    ],
)
def test_own_domain_matches_the_longest_mx_suffix_on_a_label_boundary(
    client, services, mx_host, expected_imap_host
):
    services.dns_resolver = FakeDnsResolver({"studio.fr": [mx_host]})

    imap_settings = find_provider(client, "alex@studio.fr")["imap"] or {}

    assert imap_settings.get("host") == expected_imap_host


def test_microsoft_address_is_directed_to_oauth(client):
    assert find_provider(client, "alex@hotmail.fr")["oauthProvider"] == "microsoft"


def test_provider_without_imap_is_named_without_servers(client):
    provider = find_provider(client, "alex@proton.me")

    assert (provider["name"], provider["imap"]) == ("Proton Mail", None)


def test_unknown_domain_uses_autoconfig(client, mail_emulator):
    provider = find_provider(client, "alex@studio.example")

    assert provider["imap"]["port"] == mail_emulator.ports.imap_tls


def test_autoconfig_server_without_tls_is_ignored(services):
    document = services.autoconfig_client.fetch_document("studio.example")

    assert parse_autoconfig(document.replace(b">SSL<", b">plain<")) is None


def test_autoconfig_client_skips_errors_and_home_pages():
    responses = iter(
        [
            httpx.Response(404),
            httpx.Response(200, text="<html>"),
            httpx.Response(200, text="<clientConfig/>"),
        ]
    )
    transport = httpx.MockTransport(lambda _request: next(responses))
    network_policy = SimpleNamespace(create_http_client=lambda: httpx.Client(transport=transport))

    assert HttpAutoconfigClient(network_policy).fetch_document("a.example") == b"<clientConfig/>"
