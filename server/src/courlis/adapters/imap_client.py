"""What IMAPClient lacks: a pinned address, SASL-IR, a fast FETCH and Gmail system labels."""

import socket
from base64 import b64encode
from collections.abc import Callable, Sequence

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientError
from imapclient.imap4 import ResumableIMAP4

from courlis.adapters.imap_fetch_parser import FetchItems, parse_fetch_responses
from courlis.adapters.mail_connection import open_socket
from courlis.service_interfaces.mail_server import (
    MailServerLogin,
    TlsMode,
)
from courlis.service_interfaces.network_policy import NetworkPolicy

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

    def authenticate(self, mechanism: str, build_response: Callable[[bytes], str]) -> object:
        """Send the credentials with the command (RFC 4959), as XOAUTH2 specifies."""
        if "SASL-IR" not in self.capabilities:
            return super().authenticate(mechanism, build_response)
        initial_response = b64encode(build_response(b"").encode())
        self.literal = self.acknowledge_challenge
        status, data = self._simple_command("AUTHENTICATE", mechanism, initial_response)
        if status == "OK":
            self.state = "AUTH"
        return status, data

    def acknowledge_challenge(self, _challenge: bytes) -> bytes:
        """A refusal of XOAUTH2 starts with a challenge, which expects an empty response."""
        return b""


class PinnedClient(IMAPClient):  # type: ignore[misc]
    def __init__(self, transport: PinnedTransport) -> None:
        self.transport = transport
        uses_tls = transport.tls_mode == TlsMode.IMPLICIT
        super().__init__(
            transport.host, transport.port, ssl=uses_tls, timeout=LOGIN_TIMEOUT_SECONDS
        )
        # IMAPClient enables imaplib's trace, which formats credentials and mail for the log.
        transport.debug = 0

    def _create_IMAP4(self) -> PinnedTransport:  # noqa: N802
        return self.transport

    def fetch_items(
        self, uid_set: str, item_names: Sequence[str], *modifiers: str
    ) -> dict[int, FetchItems]:
        """Return the items by UID, including those that the server sent unsolicited."""
        status, data = self.transport.uid("FETCH", uid_set, f"({' '.join(item_names)})", *modifiers)
        if status != "OK":
            # imaplib would add the responses that preceded the refusal to the next result.
            self.transport.response("FETCH")
            raise IMAPClientError(f"FETCH failed: {data}")
        return parse_fetch_responses(filter(None, data))

    def store_system_label(self, uids: Sequence[int], label: str, is_set: bool) -> None:
        """A system label is an atom, but `add_gmail_labels` quotes every label."""
        item_name = f"{'+' if is_set else '-'}X-GM-LABELS.SILENT"
        status, data = self.transport.uid(
            "STORE", ",".join(map(str, uids)), item_name, f"({label})"
        )
        if status != "OK":
            raise IMAPClientError(f"STORE {item_name} failed: {data}")
