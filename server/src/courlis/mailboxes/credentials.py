"""The logins with which the server reads and sends for a mailbox."""

from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.mail_server import MailServerLogin


def get_imap_login(mailbox: Mailbox) -> MailServerLogin:
    return MailServerLogin(
        host=mailbox.imap_host,
        port=mailbox.imap_port,
        tls_mode=mailbox.imap_tls,
        username=mailbox.imap_username,
        secret=mailbox.secret,
    )


def get_smtp_login(mailbox: Mailbox) -> MailServerLogin:
    return MailServerLogin(
        host=mailbox.smtp_host,
        port=mailbox.smtp_port,
        tls_mode=mailbox.smtp_tls,
        username=mailbox.smtp_username,
        secret=mailbox.secret,
    )
