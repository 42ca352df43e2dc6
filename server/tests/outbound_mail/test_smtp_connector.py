import ssl

import pytest
import trustme

from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
    TlsMode,
)
from tests.outbound_mail.scripted_smtp_server import run_scripted_smtp_server


def build_login(server, **fields):
    defaults = {
        "host": "127.0.0.1",
        "tls_mode": TlsMode.STARTTLS,
        "username": "alex",
        "secret": "password",
    }
    return MailServerLogin(port=server.port, **{**defaults, **fields})


def get_failed_step(services, login):
    with pytest.raises(MailConnectionError) as raised, services.smtp_connector.connect(login):
        pass
    return raised.value.step


def test_implicit_tls_session_sends(services, server_tls_context):
    with run_scripted_smtp_server(ssl_context=server_tls_context, auth_require_tls=False) as server:
        login = build_login(server, tls_mode=TlsMode.IMPLICIT)
        with services.smtp_connector.connect(login) as session:
            session.send_message(
                "a@studio.example", ["b@client.example"], b"Subject: Hi\r\n\r\n.\r\n"
            )

    assert [envelope.content for envelope in server.envelopes] == [b"Subject: Hi\r\n\r\n.\r\n"]


def test_server_without_starttls_gets_no_password(services):
    with run_scripted_smtp_server(auth_require_tls=False) as server:
        assert get_failed_step(services, build_login(server)) == ConnectionStep.TLS

    assert server.passwords == []


def test_untrusted_certificate_fails_at_tls(services):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert("127.0.0.1").configure_cert(context)

    with run_scripted_smtp_server(tls_context=context) as server:
        assert get_failed_step(services, build_login(server)) == ConnectionStep.TLS


@pytest.mark.parametrize(
    ("reply", "expected_step"),
    [
        ("535 5.7.8 Invalid credentials", ConnectionStep.AUTH),
        ("454 4.7.0 Too many login attempts", ConnectionStep.CONNECT),
        ("535 5.7.139 SmtpClientAuthentication is disabled for the Tenant", ConnectionStep.SMTP),
    ],
)
def test_auth_refusal_names_its_step(services, smtp_server, reply, expected_step):
    smtp_server.auth_refusal = reply

    assert get_failed_step(services, build_login(smtp_server)) == expected_step


def test_accented_password_is_sent_as_utf_8(services, smtp_server):
    with services.smtp_connector.connect(build_login(smtp_server, secret="clé")):
        assert smtp_server.passwords == ["clé"]
