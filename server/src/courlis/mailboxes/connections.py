"""Connecting and reconnecting a mailbox."""

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.core.database import db
from courlis.mailboxes.credentials import get_imap_login, get_smtp_login
from courlis.mailboxes.models import Mailbox, MailboxKind, MailboxStatus
from courlis.mailboxes.schemas import MailboxConnectionRequest
from courlis.mailboxes.selection import (
    ensure_primary_mailbox,
    require_mailbox_capacity,
    select_mailboxes,
)
from courlis.mailboxes.sync_requests import request_sync
from courlis.mailboxes.verification import verify_imap_login, verify_smtp_login
from courlis.oauth.flows import complete_flow
from courlis.oauth.grants import get_provider, release_grant
from courlis.oauth.models import OAuthPurpose
from courlis.oauth.schemas import OAuthResult
from courlis.service_interfaces.mail_server import TlsMode

IMPLICIT_TLS_PORTS = (465, 993)
CONNECTION_COLUMNS = (
    Mailbox.kind,
    Mailbox.secret,
    Mailbox.oauth_grant_id,
    Mailbox.imap_host,
    Mailbox.imap_port,
    Mailbox.imap_tls,
    Mailbox.imap_username,
    Mailbox.smtp_host,
    Mailbox.smtp_port,
    Mailbox.smtp_tls,
    Mailbox.smtp_username,
)


def get_default_tls_mode(port: int) -> TlsMode:
    return TlsMode.IMPLICIT if port in IMPLICIT_TLS_PORTS else TlsMode.STARTTLS


def connect_with_password(user: User, request: MailboxConnectionRequest) -> Mailbox:
    candidate = Mailbox(
        kind=MailboxKind.IMAP,
        address=request.address,
        display_name=user.name,
        secret=request.password,
        imap_host=request.imap_host,
        imap_port=request.imap_port,
        imap_tls=request.imap_tls or get_default_tls_mode(request.imap_port),
        imap_username=request.imap_username or request.address,
        smtp_host=request.smtp_host,
        smtp_port=request.smtp_port,
        smtp_tls=request.smtp_tls or get_default_tls_mode(request.smtp_port),
        smtp_username=request.smtp_username or request.address,
    )
    verify_imap_login(get_imap_login(candidate))
    verify_smtp_login(get_smtp_login(candidate))
    return save_mailbox(user, candidate)


def connect_with_oauth(user: User, result: OAuthResult) -> Mailbox:
    grant, access_token = complete_flow(user, OAuthPurpose.MAILBOX, result)
    endpoints = get_provider(grant.provider).endpoints
    candidate = Mailbox(
        kind=MailboxKind(grant.provider),
        address=grant.account_address,
        display_name=grant.account_name or user.name,
        secret="",
        oauth_grant_id=grant.id,
        imap_host=endpoints.imap.host,
        imap_port=endpoints.imap.port,
        imap_tls=endpoints.imap.tls_mode,
        imap_username=grant.account_address,
        smtp_host=endpoints.smtp.host,
        smtp_port=endpoints.smtp.port,
        smtp_tls=endpoints.smtp.tls_mode,
        smtp_username=grant.account_address,
    )
    # SMTP is not tested: where Microsoft has it switched off, mail goes through Graph.
    verify_imap_login(get_imap_login(candidate, access_token))
    return save_mailbox(user, candidate)


def save_mailbox(user: User, candidate: Mailbox) -> Mailbox:
    """Add `candidate`, or reconnect the user's mailbox that has the same address."""
    lock_user(user)
    mailbox = db.session.scalar(select_mailboxes(user).where(Mailbox.address == candidate.address))
    if mailbox:
        replace_connection(mailbox, candidate)
    else:
        require_mailbox_capacity(user)
        mailbox = candidate
        mailbox.user_id = user.id
        db.session.add(mailbox)
        ensure_primary_mailbox(user)
    request_sync(mailbox)
    return mailbox


def replace_connection(mailbox: Mailbox, candidate: Mailbox) -> None:
    if mailbox.oauth_grant_id:
        release_grant(mailbox.oauth_grant_id)
    for column in CONNECTION_COLUMNS:
        setattr(mailbox, column.key, getattr(candidate, column.key))
    mailbox.status = MailboxStatus.SYNCING
    mailbox.failing_since = None
