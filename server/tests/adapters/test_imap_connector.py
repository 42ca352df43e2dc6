import ssl
from dataclasses import replace

import pytest

from courlis.mailboxes.credentials import get_imap_login
from courlis.service_interfaces.mail_server import ConnectionStep, MailConnectionError, TlsMode
from tests.support.factories import MailboxFactory


@pytest.fixture
def login(app):
    return get_imap_login(MailboxFactory())


def list_paths(services, login):
    with services.imap_connector.connect(login) as session:
        return [folder.path for folder in session.list_folders()]


def get_failed_step(services, login):
    with pytest.raises(MailConnectionError) as failure:
        list_paths(services, login)
    return failure.value.step


def test_connects_with_starttls(services, login, mail_emulator):
    login = replace(login, tls_mode=TlsMode.STARTTLS, port=mail_emulator.ports.imap_starttls)

    assert "INBOX" in list_paths(services, login)


def test_accepts_a_password_with_accents(services, login, mail_emulator):
    mail_emulator.call_api("PUT", f"/users/{login.username}", {"password": "été"})

    assert "INBOX" in list_paths(services, replace(login, secret="été"))


def test_refused_access_token_fails_at_auth(services, login):
    assert get_failed_step(services, replace(login, uses_oauth=True)) == ConnectionStep.AUTH


def test_untrusted_certificate_fails_at_tls(services, login, monkeypatch):
    monkeypatch.setattr(services.network_policy, "tls_context", ssl.create_default_context())

    assert get_failed_step(services, login) == ConnectionStep.TLS


def test_connection_dropped_during_login_fails_at_connect(services, login, mail_emulator):
    rule = {"on": "command", "command": "LOGIN", "match": login.username, "close": True}
    mail_emulator.call_api("POST", "/script/rules", rule)

    assert get_failed_step(services, login) == ConnectionStep.CONNECT
