"""Opening and authenticating IMAP connections."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError, LoginError

from courlis.adapters.imap_client import PinnedClient, PinnedTransport
from courlis.adapters.imap_errors import convert_imap_errors, is_temporary_failure
from courlis.adapters.imap_session import ImapClientSession
from courlis.service_interfaces.imap import ImapSession
from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
    TlsMode,
)
from courlis.service_interfaces.network_policy import NetworkPolicy

READ_TIMEOUT_SECONDS = 60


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
