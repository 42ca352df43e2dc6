"""Opening the socket of an IMAP or SMTP session, and naming the step at which that failed."""

import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from courlis.service_interfaces.mail_server import ConnectionStep, MailConnectionError
from courlis.service_interfaces.network_policy import HostResolutionError, NetworkPolicy

CONNECT_TIMEOUT_SECONDS = 8
MAX_ADDRESS_ATTEMPTS = 3


def open_socket(network_policy: NetworkPolicy, host: str, port: int) -> socket.socket:
    """Connect to an address that `network_policy` approved, without resolving `host` again."""
    *first_addresses, last_address = network_policy.resolve_host(host)[:MAX_ADDRESS_ATTEMPTS]
    for address in first_addresses:
        with suppress(OSError):
            return socket.create_connection((address, port), CONNECT_TIMEOUT_SECONDS)
    return socket.create_connection((last_address, port), CONNECT_TIMEOUT_SECONDS)


@contextmanager
def convert_connection_errors() -> Iterator[None]:
    """Raise MailConnectionError in place of a DNS, TLS or socket error."""
    try:
        yield
    except HostResolutionError as error:
        raise MailConnectionError(ConnectionStep.DNS, str(error)) from error
    except ssl.SSLError as error:
        raise MailConnectionError(ConnectionStep.TLS, str(error)) from error
    except OSError as error:
        raise MailConnectionError(ConnectionStep.CONNECT, str(error)) from error
