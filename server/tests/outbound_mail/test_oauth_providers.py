from datetime import timedelta

import pytest
from werkzeug import Response

from courlis.mail.models import Message, SendState
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.mail_server import MailConnectionError
from courlis.service_interfaces.mail_submission import (
    MessageRefusedError,
    SmtpAuthDisabledError,
    SubmissionUnconfirmedError,
)
from courlis.sync.mailbox_sync import sync_mailbox_now
from tests.support.factories import generate_address
from tests.support.http_server import run_http_server
from tests.support.mail_emulator import list_delivered_mail
from tests.support.oauth import authorize_account
from tests.support.queries import count_rows, get_only_row
from tests.support.sending import run_delivery_sweep, send_message


class DisabledSmtpConnector:
    def connect(self, _login):
        raise SmtpAuthDisabledError


def connect_mailbox(client, mail_emulator, provider):
    result = authorize_account(client, mail_emulator, generate_address(), provider)
    response = client.post("/api/v1/oauth-mailboxes", json=result)
    assert response.status_code == 201, response.json
    return get_only_row(Mailbox)


@pytest.mark.parametrize("provider", ["google", "microsoft"])
def test_copy_filed_by_the_provider_is_the_only_one(client, mail_emulator, clock, provider):
    mailbox = connect_mailbox(client, mail_emulator, provider)

    send_message(client, mailbox)
    clock.shift(timedelta(minutes=1))
    run_delivery_sweep()
    sync_mailbox_now(mailbox.id)

    assert len(list_delivered_mail(mailbox.address, "Sent")) == 1
    assert count_rows(Message) == 1


def test_copy_filed_by_the_provider_confirms_a_dropped_send(client, mail_emulator):
    mailbox = connect_mailbox(client, mail_emulator, "google")
    send_message(client, mailbox, to=[f"dropped-{generate_address()}"])
    assert get_only_row(Message).send_state == SendState.FAILED

    sync_mailbox_now(mailbox.id)
    run_delivery_sweep()

    assert get_only_row(Message).send_state == SendState.SENT


def test_graph_sends_where_smtp_auth_is_off(client, services, mail_emulator, recipient):
    mailbox = connect_mailbox(client, mail_emulator, "microsoft")
    mail_emulator.ensure_account(recipient)
    services.smtp_connector = DisabledSmtpConnector()

    send_message(client, mailbox, bcc=[recipient])

    [mail] = list_delivered_mail(recipient)
    assert mail["Bcc"] is None
    assert get_only_row(Message).send_state == SendState.SENT


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (401, MailConnectionError),
        (413, MessageRefusedError),
        (429, MessageRefusedError),
        (504, SubmissionUnconfirmedError),
    ],
)
def test_graph_status_selects_the_error(services, status, expected_error):
    with run_http_server(Response(status=status)) as api_url, pytest.raises(expected_error):
        services.graph_mailer.send_message(api_url, "token", b"Subject: Hi\r\n\r\n")
