"""SMTP submission through smtplib."""

import re
import smtplib
import socket
from base64 import b64encode
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager, suppress

from courlis.adapters.mail_connection import convert_connection_errors, open_socket
from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
    TlsMode,
)
from courlis.service_interfaces.mail_submission import (
    MessageRefusedError,
    SmtpAuthDisabledError,
    SubmissionResult,
    SubmissionUnconfirmedError,
)
from courlis.service_interfaces.network_policy import NetworkPolicy

SUBMISSION_TIMEOUT_SECONDS = 120
QUIT_TIMEOUT_SECONDS = 2
# Providers copy the EHLO name into a Received header, so it does not name the worker's host.
EHLO_NAME = "[127.0.0.1]"
SMTP_AUTH_DISABLED_REPLY = "SmtpClientAuthentication is disabled"
REWRITTEN_MESSAGE_ID_PATTERN = re.compile(r"OK <([^<>\s]+\.outlook\.com)>", re.IGNORECASE)


def is_positive_reply(code: int) -> bool:
    return 200 <= code < 300


def is_temporary_reply(code: int) -> bool:
    return 400 <= code < 500


def decode_reply(reply: bytes | str) -> str:
    return reply if isinstance(reply, str) else reply.decode(errors="replace")


def build_refusal(
    code: int, reply: bytes | str, refused_recipients: Sequence[str] = ()
) -> MessageRefusedError:
    return MessageRefusedError(
        f"{code} {decode_reply(reply)}", is_temporary_reply(code), refused_recipients
    )


class PinnedSmtpClient(smtplib.SMTP):
    """Connects to the address that the network policy approved."""

    def __init__(self, network_policy: NetworkPolicy, login: MailServerLogin) -> None:
        self.network_policy = network_policy
        self.tls_mode = login.tls_mode
        super().__init__(login.host, login.port, local_hostname=EHLO_NAME)

    def _get_socket(self, host: str, port: int, timeout: float) -> socket.socket:
        connection = open_socket(self.network_policy, host, port)
        if self.tls_mode == TlsMode.STARTTLS:
            return connection
        return self.network_policy.get_tls_context().wrap_socket(connection, server_hostname=host)

    def set_timeout(self, timeout_seconds: float) -> None:
        if self.sock:
            self.sock.settimeout(timeout_seconds)


def start_tls(client: PinnedSmtpClient) -> None:
    try:
        client.starttls(context=client.network_policy.get_tls_context())
    except (smtplib.SMTPNotSupportedError, smtplib.SMTPResponseException) as error:
        raise MailConnectionError(ConnectionStep.TLS, "The server refused STARTTLS") from error


def send_credentials(client: smtplib.SMTP, login: MailServerLogin) -> None:
    client.ehlo_or_helo_if_needed()
    if login.uses_oauth:
        response = f"user={login.username}\x01auth=Bearer {login.secret}\x01\x01"
        # A refusal arrives as a challenge, which takes an empty response.
        client.auth("XOAUTH2", lambda challenge=None: "" if challenge else response)
    elif (login.username + login.secret).isascii():
        client.login(login.username, login.secret)
    else:
        # smtplib encodes credentials as ASCII, whereas RFC 4616 specifies UTF-8.
        response = b64encode(f"\0{login.username}\0{login.secret}".encode()).decode()
        code, reply = client.docmd("AUTH", f"PLAIN {response}")
        if not is_positive_reply(code):
            raise smtplib.SMTPAuthenticationError(code, reply)


def authenticate_client(client: smtplib.SMTP, login: MailServerLogin) -> None:
    try:
        send_credentials(client, login)
    except smtplib.SMTPAuthenticationError as error:
        if SMTP_AUTH_DISABLED_REPLY in decode_reply(error.smtp_error):
            raise SmtpAuthDisabledError from None
        is_temporary = is_temporary_reply(error.smtp_code)
        step = ConnectionStep.CONNECT if is_temporary else ConnectionStep.AUTH
        raise MailConnectionError(step, f"AUTH failed with code {error.smtp_code}") from None
    except smtplib.SMTPNotSupportedError as error:
        raise MailConnectionError(ConnectionStep.SMTP, "The server does not offer AUTH") from error


class SmtplibSession:
    def __init__(self, client: smtplib.SMTP) -> None:
        self.client = client

    def send_message(
        self, sender: str, recipients: Sequence[str], raw_message: bytes
    ) -> SubmissionResult:
        # `sendmail` does not tell a drop before DATA, which is safe to retry, from one after it.
        with convert_connection_errors():
            refused_recipients = self.send_envelope(sender, recipients, len(raw_message))
        match = REWRITTEN_MESSAGE_ID_PATTERN.search(self.send_data(raw_message))
        return SubmissionResult(refused_recipients, match[1] if match else None)

    def send_envelope(self, sender: str, recipients: Sequence[str], size: int) -> list[str]:
        """Return the refused recipients, or raise MessageRefusedError if none is accepted."""
        options = [f"SIZE={size}"] if self.client.has_extn("size") else []
        code, reply = self.client.mail(sender, options)
        if not is_positive_reply(code):
            raise build_refusal(code, reply)
        refused_recipients = []
        for recipient in recipients:
            code, reply = self.client.rcpt(recipient)
            if not is_positive_reply(code):
                refused_recipients.append(recipient)
        if len(refused_recipients) == len(recipients):
            raise build_refusal(code, reply, refused_recipients)
        return refused_recipients

    def send_data(self, raw_message: bytes) -> str:
        try:
            code, reply = self.client.data(raw_message)
        except smtplib.SMTPDataError as error:
            raise build_refusal(error.smtp_code, error.smtp_error) from None
        except OSError as error:
            raise SubmissionUnconfirmedError("The connection failed during DATA") from error
        if code >= 400:
            raise build_refusal(code, reply)
        if not is_positive_reply(code):
            raise SubmissionUnconfirmedError(f"DATA was answered with unexpected code {code}")
        return decode_reply(reply)


class SmtplibConnector:
    def __init__(self, network_policy: NetworkPolicy) -> None:
        self.network_policy = network_policy

    @contextmanager
    def connect(self, login: MailServerLogin) -> Iterator[SmtplibSession]:
        with convert_connection_errors():
            client = PinnedSmtpClient(self.network_policy, login)
        with closing(client):
            with convert_connection_errors():
                if login.tls_mode == TlsMode.STARTTLS:
                    start_tls(client)
                authenticate_client(client, login)
            client.set_timeout(SUBMISSION_TIMEOUT_SECONDS)
            yield SmtplibSession(client)
            # A failed QUIT must not turn an accepted message into a failure.
            with suppress(OSError):
                client.set_timeout(QUIT_TIMEOUT_SECONDS)
                client.quit()
