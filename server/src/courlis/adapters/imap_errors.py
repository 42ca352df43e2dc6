"""Telling temporary IMAP failures from final refusals."""

import re
from collections.abc import Iterator
from contextlib import contextmanager

from imapclient.exceptions import IMAPClientAbortError, IMAPClientError, IMAPClientReadOnlyError

from courlis.adapters.mail_connection import convert_connection_errors
from courlis.service_interfaces.imap import ImapCommandError
from courlis.service_interfaces.mail_server import ConnectionStep, MailConnectionError

# RFC 5530 response codes, then the texts that Gmail, Microsoft and Dovecot send without a code.
TEMPORARY_FAILURE_PATTERN = re.compile(
    r"\[(UNAVAILABLE|INUSE|LIMIT|THROTTLED)\]|exceeded command or bandwidth limits|throttled"
    r"|authenticated but not connected|too many \w* ?connections|maximum number of connections"
    r"|temporar|try again later|server unavailable",
    re.IGNORECASE,
)


def is_temporary_failure(login_error: Exception) -> bool:
    """SERVERBUG is temporary at login only. In a FETCH it recurs for the same message."""
    text = str(login_error)
    return "[SERVERBUG]" in text or bool(TEMPORARY_FAILURE_PATTERN.search(text))


@contextmanager
def convert_imap_errors() -> Iterator[None]:
    with convert_connection_errors():
        try:
            yield
        except IMAPClientReadOnlyError as error:
            raise ImapCommandError(str(error)) from error
        except IMAPClientError as error:
            text = str(error)
            if isinstance(error, IMAPClientAbortError) or TEMPORARY_FAILURE_PATTERN.search(text):
                raise MailConnectionError(ConnectionStep.CONNECT, text) from error
            raise ImapCommandError(text) from error
