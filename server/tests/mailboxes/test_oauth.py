from datetime import timedelta
from uuid import uuid4

import pytest

from courlis.mail.models import Message
from courlis.mailboxes.credentials import get_graph_access_token, get_imap_login, get_smtp_login
from courlis.mailboxes.models import Mailbox
from courlis.oauth.models import OAuthGrant
from courlis.service_interfaces.oauth import OAuthRefusedError
from dev.mail_emulator import run_mail_emulator
from dev.oauth_providers import build_emulator_oauth_providers
from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory, generate_address
from tests.support.oauth import authorize_account, connect_account
from tests.support.queries import count_rows, get_only_row
from tests.support.tasks import run_queued_tasks


@pytest.mark.parametrize(("provider", "profile"), [("google", "gmail"), ("microsoft", "m365")])
def test_connected_account_syncs_and_sends_with_xoauth2(
    client, services, certificates, provider, profile
):
    with run_mail_emulator(certificates, profile) as emulator:
        services.oauth_providers = build_emulator_oauth_providers(emulator.ports)
        mailbox = connect_account(client, emulator, provider)
        emulator.add_message(mailbox.address, b"From: a@b.example\r\nSubject: Devis\r\n\r\nText")
        run_queued_tasks()
        assert get_only_row(Message).subject == "Devis"

        message = {
            "id": uuid4(),
            "mailboxId": mailbox.id,
            "to": ["a@b.example"],
            "subject": "Offer",
            "bodyHtml": "Text",
        }
        client.post("/api/v1/messages", json=message)
        run_queued_tasks()
        assert len(emulator.list_messages("a@b.example")) == 1


def test_another_user_cannot_complete_the_flow(client, mail_emulator):
    result = authorize_account(client, mail_emulator, generate_address(), "google")

    response = create_signed_in_client(UserFactory()).post("/api/v1/oauth-mailboxes", json=result)

    assert (response.json["code"], count_rows(Mailbox)) == ("oauth_expired", 0)


def test_flow_completes_once(client, mail_emulator):
    result = authorize_account(client, mail_emulator, generate_address(), "google")
    client.post("/api/v1/oauth-mailboxes", json=result)

    assert client.post("/api/v1/oauth-mailboxes", json=result).json["code"] == "oauth_expired"


def test_return_url_outside_the_app_is_refused(client):
    flow = {"provider": "google", "purpose": "mailbox", "returnUrl": "https://other.example/"}

    assert client.post("/api/v1/oauth-flows", json=flow).status_code == 422


def test_unconfigured_provider_is_reported_as_unavailable(client, services):
    services.oauth_providers = {}
    flow = {"provider": "google", "purpose": "mailbox", "returnUrl": "courlis://oauth"}

    assert client.post("/api/v1/oauth-flows", json=flow).json["code"] == "oauth_unavailable"


@pytest.mark.parametrize(
    ("consent", "expected_error"),
    [
        ("deny", "oauth_refused"),
        (
            {"error": "access_denied", "description": "AADSTS90094: Admin consent"},
            "oauth_admin_consent",
        ),
    ],
)
def test_refused_consent_is_forwarded_to_the_app(client, mail_emulator, consent, expected_error):
    result = authorize_account(
        client, mail_emulator, generate_address(), "microsoft", consent=consent
    )

    assert result == {"error": expected_error}


def test_access_token_is_reused_until_it_expires(client, mail_emulator, clock):
    mailbox = connect_account(client, mail_emulator)
    first_token = get_imap_login(mailbox).secret
    assert get_smtp_login(mailbox).secret == first_token

    clock.shift(timedelta(hours=1))
    assert get_imap_login(mailbox).secret != first_token


def test_rotated_refresh_token_obtains_the_graph_token(client, mail_emulator):
    mailbox = connect_account(client, mail_emulator, "microsoft")

    assert get_imap_login(mailbox).secret != get_graph_access_token(mailbox)


def test_revoked_grant_sets_auth_error(client, mail_emulator, services):
    mailbox = connect_account(client, mail_emulator)
    services.oauth_providers["google"].revoke_token(get_only_row(OAuthGrant).refresh_token)

    run_queued_tasks()

    assert mailbox.status == "auth_error"


def test_throttled_token_endpoint_backs_off_without_auth_error(client, mail_emulator):
    mailbox = connect_account(client, mail_emulator)
    mail_emulator.call_api("POST", "/oauth/token-faults", {"status": 429, "error": "slow_down"})

    run_queued_tasks()

    assert (mailbox.status, mailbox.failing_since is not None) == ("syncing", True)


def test_reconnecting_replaces_the_grant_without_revoking_the_new_one(client, mail_emulator):
    address = connect_account(client, mail_emulator).address

    mailbox = connect_account(client, mail_emulator, address=address)
    run_queued_tasks()

    assert (mailbox.status, count_rows(OAuthGrant)) == ("ok", 1)


def test_removing_the_mailbox_revokes_its_token(client, mail_emulator, services):
    mailbox = connect_account(client, mail_emulator)
    refresh_token = get_only_row(OAuthGrant).refresh_token

    client.delete(f"/api/v1/mailboxes/{mailbox.id}")
    run_queued_tasks()

    with pytest.raises(OAuthRefusedError):
        services.oauth_providers["google"].refresh_tokens(refresh_token, [])
