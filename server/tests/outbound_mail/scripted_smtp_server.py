"""An SMTP server whose faults a test chooses."""

import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult


class ScriptedSmtpServer:
    def __init__(self, port):
        self.port = port
        self.envelopes = []
        self.passwords = []
        self.auth_refusal = None
        self.refused_recipients = []
        self.data_reply = "250 OK"
        self.dropped_command = None

    def check_credentials(self, _server, _session, _envelope, _mechanism, credentials):
        self.passwords.append(credentials.password.decode())
        return AuthResult(success=not self.auth_refusal, handled=False, message=self.auth_refusal)

    async def handle_RCPT(self, server, _session, envelope, address, _options):  # noqa: N802
        if self.dropped_command == "RCPT":
            server.transport.abort()
        if address in self.refused_recipients:
            return "550 5.1.1 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        if self.data_reply.startswith("250"):
            self.envelopes.append(envelope)
        if self.dropped_command == "DATA":
            server.transport.abort()
        return self.data_reply


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_scripted_smtp_server(**options):
    """`options` holds `tls_context` for STARTTLS, or `ssl_context` for implicit TLS."""
    server = ScriptedSmtpServer(find_free_port())
    controller = Controller(
        server,
        "127.0.0.1",
        server.port,
        server_hostname="smtp.test",
        ready_timeout=30,
        authenticator=server.check_credentials,
        **options,
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
