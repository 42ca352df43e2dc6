"""The logins with which the server reads and sends for a mailbox.

Each function raises MailConnectionError when an OAuth token cannot be refreshed.
"""

from collections.abc import Sequence

from courlis.mailboxes.models import Mailbox
from courlis.oauth.grants import get_access_token
from courlis.oauth.scopes import GRAPH_SEND_SCOPES, MAIL_SCOPES
from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
)
from courlis.service_interfaces.oauth import (
    OAuthProviderName,
    OAuthRefusedError,
    OAuthUnavailableError,
)


def get_mailbox_token(mailbox: Mailbox, scopes: Sequence[str]) -> str:
    if mailbox.oauth_grant_id is None:
        raise MailConnectionError(ConnectionStep.AUTH, f"mailbox {mailbox.id} has no OAuth grant")
    try:
        return get_access_token(mailbox.oauth_grant_id, scopes)
    except OAuthRefusedError as error:
        raise MailConnectionError(ConnectionStep.AUTH, str(error)) from error
    except OAuthUnavailableError as error:
        raise MailConnectionError(ConnectionStep.CONNECT, str(error)) from error


def get_graph_access_token(mailbox: Mailbox) -> str:
    return get_mailbox_token(mailbox, GRAPH_SEND_SCOPES)


def get_login_secret(mailbox: Mailbox) -> str:
    if mailbox.oauth_grant_id is None:
        return mailbox.secret
    return get_mailbox_token(mailbox, MAIL_SCOPES[OAuthProviderName(mailbox.kind)])


def get_imap_login(mailbox: Mailbox, access_token: str | None = None) -> MailServerLogin:
    return MailServerLogin(
        host=mailbox.imap_host,
        port=mailbox.imap_port,
        tls_mode=mailbox.imap_tls,
        username=mailbox.imap_username,
        secret=access_token or get_login_secret(mailbox),
        uses_oauth=mailbox.oauth_grant_id is not None,
    )


def get_smtp_login(mailbox: Mailbox) -> MailServerLogin:
    return MailServerLogin(
        host=mailbox.smtp_host,
        port=mailbox.smtp_port,
        tls_mode=mailbox.smtp_tls,
        username=mailbox.smtp_username,
        secret=get_login_secret(mailbox),
        uses_oauth=mailbox.oauth_grant_id is not None,
    )
