"""IMAP sessions for the actions that wait for the provider's answer instead of the next sync."""

from collections.abc import Iterator
from contextlib import contextmanager

from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.mailboxes.credentials import get_imap_login
from courlis.mailboxes.models import Mailbox, MailboxStatus
from courlis.service_interfaces.imap import ImapCommandError, ImapSession
from courlis.service_interfaces.mail_server import MailConnectionError
from courlis.service_interfaces.services import get_services


@contextmanager
def open_provider_session(mailbox: Mailbox) -> Iterator[ImapSession]:
    """Commit, so that no lock is held while the provider answers, and report failures as 409."""
    if not mailbox.is_active or mailbox.status == MailboxStatus.AUTH_ERROR:
        raise ConflictError("provider_unavailable", "The mailbox is inactive or its login failed")
    try:
        login = get_imap_login(mailbox)
        db.session.commit()
        with get_services().imap_connector.connect(login) as session:
            yield session
    except ImapCommandError as error:
        raise ConflictError("provider_refused", "The provider refused an IMAP command") from error
    except MailConnectionError as error:
        raise ConflictError("provider_unavailable", f"IMAP failed at step {error.step}") from error
