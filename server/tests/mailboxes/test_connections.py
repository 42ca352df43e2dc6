import socket

import pytest
from sqlalchemy import text

from courlis.auth.models import Plan
from courlis.core.database import db
from courlis.mailboxes.models import Mailbox, MailboxStatus
from dev.certificates import ensure_certificates
from dev.fakes.network_policy import DevNetworkPolicy
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import MailboxFactory, UserFactory, generate_address
from tests.support.queries import count_rows
from tests.support.tasks import run_task


@pytest.fixture
def mailbox_request(mail_emulator):
    return mail_emulator.build_mailbox_request(generate_address())


@pytest.fixture
def closed_port():
    """A port that this test holds without listening on it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def get_failed_step(client, body):
    response = client.post("/api/v1/mailboxes", json=body)
    assert (response.status_code, count_rows(Mailbox)) == (422, 0)
    return response.json["details"]["step"]


def test_first_mailbox_is_primary_and_syncing(client, mailbox_request):
    mailbox = client.post("/api/v1/mailboxes", json=mailbox_request).json

    assert (mailbox["isPrimary"], mailbox["status"]) == (True, "syncing")


def test_password_is_stored_as_a_fernet_token(client, mailbox_request):
    client.post("/api/v1/mailboxes", json=mailbox_request)

    assert db.session.scalar(text("SELECT secret FROM mailboxes")).startswith("gAAAA")


def test_unknown_host_fails_at_the_dns_step(client, mailbox_request):
    assert get_failed_step(client, {**mailbox_request, "imapHost": "imap.invalid"}) == "dns"


def test_closed_port_fails_at_the_connect_step(client, mailbox_request, closed_port):
    assert get_failed_step(client, {**mailbox_request, "imapPort": closed_port}) == "connect"


def test_untrusted_certificate_fails_at_the_tls_step(client, mailbox_request, services, tmp_path):
    services.network_policy = DevNetworkPolicy(ensure_certificates(tmp_path).authority_path)
    services.imap_connector = type(services.imap_connector)(services.network_policy)

    assert get_failed_step(client, mailbox_request) == "tls"


def test_wrong_password_fails_at_the_auth_step(client, mailbox_request):
    assert get_failed_step(client, {**mailbox_request, "password": "erroné"}) == "auth"


def test_unreachable_smtp_server_fails_at_the_smtp_step(client, mailbox_request, closed_port):
    assert get_failed_step(client, {**mailbox_request, "smtpPort": closed_port}) == "smtp"


def test_expired_account_reconnects_an_existing_mailbox(app, mail_emulator):
    mailbox = MailboxFactory(user__expired=True, secret="old", status=MailboxStatus.AUTH_ERROR)

    create_signed_in_client(mailbox.user).post(
        "/api/v1/mailboxes", json=mail_emulator.build_mailbox_request(mailbox.address)
    )

    assert (mailbox.status, mailbox.secret) == ("syncing", "password")


def test_expired_account_cannot_add_a_mailbox(app, mailbox_request):
    client = create_signed_in_client(UserFactory(expired=True))

    assert client.post("/api/v1/mailboxes", json=mailbox_request).json["code"] == "plan_expired"


@pytest.mark.parametrize(
    ("plan", "max_count"), [(Plan.SOLO, 1), (Plan.PRO, 3), (Plan.BUSINESS, 10)]
)
def test_mailbox_limit_holds_under_concurrent_requests(app, mail_emulator, plan, max_count):
    user = UserFactory(paid_plan=plan)

    def prepare_request():
        client = create_signed_in_client(user)
        body = mail_emulator.build_mailbox_request(generate_address())
        return lambda: client.post("/api/v1/mailboxes", json=body).status_code

    status_codes = run_concurrently([prepare_request() for _ in range(max_count + 2)])

    assert sorted(status_codes) == [201] * max_count + [403] * 2


def test_choosing_a_primary_mailbox_demotes_the_previous_one(client, user):
    first, second = MailboxFactory(user=user), MailboxFactory(user=user, is_primary=False)

    client.patch(f"/api/v1/mailboxes/{second.id}", json={"isPrimary": True})

    assert (first.is_primary, second.is_primary) == (False, True)


def test_downgrade_keeps_only_the_primary_mailbox_active(app):
    user = UserFactory(paid_plan=Plan.SOLO)
    other, primary = MailboxFactory(user=user, is_primary=False), MailboxFactory(user=user)

    run_task("default.apply_mailbox_limits")

    assert (other.is_active, primary.is_active) == (False, True)


def test_activating_a_mailbox_over_the_limit_is_refused(app):
    user = MailboxFactory(user__paid_plan=Plan.SOLO).user
    inactive = MailboxFactory(user=user, is_primary=False, is_active=False)

    response = create_signed_in_client(user).patch(
        f"/api/v1/mailboxes/{inactive.id}", json={"isActive": True}
    )

    assert response.json["code"] == "plan_limit"
