"""Opening and authenticating IMAP connections."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError, LoginError
from imapclient.imap4 import ResumableIMAP4

from courlis.adapters.imap_errors import convert_imap_errors, is_temporary_failure
from courlis.adapters.imap_session import ImapClientSession
from courlis.adapters.mail_connection import open_socket
from courlis.service_interfaces.imap import ImapSession
from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
    TlsMode,
)
from courlis.service_interfaces.network_policy import NetworkPolicy

READ_TIMEOUT_SECONDS = 60
LOGIN_TIMEOUT_SECONDS = 20


class PinnedTransport(ResumableIMAP4):  # type: ignore[misc]
    """Connects to an address that the policy approved, and verifies TLS against the host name."""

    def __init__(self, network_policy: NetworkPolicy, login: MailServerLogin) -> None:
        self.network_policy = network_policy
        self.tls_mode = login.tls_mode
        super().__init__(login.host, login.port)

    def _create_socket(self, _timeout: float | None) -> socket.socket:
        connection = open_socket(self.network_policy, self.host, self.port)
        connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        if self.tls_mode == TlsMode.STARTTLS:
            return connection
        tls_context = self.network_policy.get_tls_context()
        return tls_context.wrap_socket(connection, server_hostname=self.host)


class PinnedClient(IMAPClient):  # type: ignore[misc]
    def __init__(self, transport: PinnedTransport) -> None:
        self.transport = transport
        uses_tls = transport.tls_mode == TlsMode.IMPLICIT
        super().__init__(
            transport.host, transport.port, ssl=uses_tls, timeout=LOGIN_TIMEOUT_SECONDS
        )
        self.normalise_times = False
        # IMAPClient enables imaplib's trace, which formats credentials and mail for the log.
        transport.debug = 0

    def _create_IMAP4(self) -> PinnedTransport:  # noqa: N802
        return self.transport


def authenticate_client(client: IMAPClient, login: MailServerLogin) -> None:
    credentials = login.username + login.secret
    try:
        if login.uses_oauth:
            client.oauth2_login(login.username, login.secret)
        elif credentials.isascii() and credentials.isprintable():
            client.login(login.username, login.secret)
        else:
            # LOGIN carries printable ASCII only.
            client.plain_login(login.username, login.secret)
    except LoginError as error:
        # IMAPClient also reports a dropped connection as LoginError.
        is_dropped = isinstance(error.__context__, IMAPClientAbortError)
        is_temporary = is_dropped or is_temporary_failure(error)
        step = ConnectionStep.CONNECT if is_temporary else ConnectionStep.AUTH
        raise MailConnectionError(step, str(error)) from error


class ImapClientConnector:
    def __init__(self, network_policy: NetworkPolicy) -> None:
        self.network_policy = network_policy

    @contextmanager
    def connect(self, login: MailServerLogin) -> Iterator[ImapSession]:
        with convert_imap_errors():
            client = PinnedClient(PinnedTransport(self.network_policy, login))
        try:
            with convert_imap_errors():
                if login.tls_mode == TlsMode.STARTTLS:
                    self.start_tls(client)
                authenticate_client(client, login)
                client.socket().settimeout(READ_TIMEOUT_SECONDS)
                session = ImapClientSession(client)
            yield session
            session.log_out()
        finally:
            with suppress(OSError):
                client.shutdown()

    def start_tls(self, client: IMAPClient) -> None:
        try:
            client.starttls(self.network_policy.get_tls_context())
        except IMAPClientError as error:
            raise MailConnectionError(ConnectionStep.TLS, str(error)) from error
