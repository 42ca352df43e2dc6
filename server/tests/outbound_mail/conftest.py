import pytest

from tests.outbound_mail.scripted_smtp_server import run_scripted_smtp_server
from tests.support.factories import MailboxFactory, generate_address


@pytest.fixture
def mailbox(user):
    return MailboxFactory(user=user)


@pytest.fixture
def recipient():
    return generate_address()


@pytest.fixture
def smtp_server(mailbox, server_tls_context):
    """A scripted server through which `mailbox` sends."""
    with run_scripted_smtp_server(tls_context=server_tls_context) as server:
        mailbox.smtp_port = server.port
        yield server
