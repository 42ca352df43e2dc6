from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key, lock_user
from courlis.core.database import db
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.mailboxes.connections import (
    connect_with_oauth,
    connect_with_password,
)
from courlis.mailboxes.discovery import discover_provider
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.removal import remove_mailbox
from courlis.mailboxes.schemas import (
    MailboxConnectionRequest,
    MailboxPage,
    MailboxResponse,
    MailboxUpdate,
    MailProviderRequest,
    MailProviderResponse,
)
from courlis.mailboxes.selection import (
    ensure_primary_mailbox,
    list_user_mailboxes,
    require_mailbox_capacity,
    set_primary_mailbox,
)
from courlis.mailboxes.sync_requests import request_sync
from courlis.oauth.schemas import OAuthResult

blueprint = APIBlueprint("mailboxes", __name__, url_prefix=API_PREFIX)


@blueprint.get("/mailboxes")
@blueprint.output(MailboxPage)
def list_mailboxes() -> MailboxPage:
    mailboxes = list_user_mailboxes(get_current_user())
    return MailboxPage(
        items=[MailboxResponse.model_validate(mailbox) for mailbox in mailboxes], next_cursor=None
    )


@blueprint.post("/mailboxes")
@allow_expired_plan
@limiter.limit("30 per 10 minutes", key_func=get_user_limit_key)
@blueprint.input(MailboxConnectionRequest)
@blueprint.output(MailboxResponse, HTTPStatus.CREATED)
def connect_mailbox(json_data: MailboxConnectionRequest) -> MailboxResponse:
    """Test the connection, then add the mailbox or reconnect the one with this address.

    A failed test returns 422 with `details.step` and saves nothing.
    """
    mailbox = connect_with_password(get_current_user(), json_data)
    db.session.commit()
    return MailboxResponse.model_validate(mailbox)


@blueprint.post("/oauth-mailboxes")
@allow_expired_plan
@blueprint.input(OAuthResult)
@blueprint.output(MailboxResponse, HTTPStatus.CREATED)
def connect_oauth_mailbox(json_data: OAuthResult) -> MailboxResponse:
    """Complete an OAuth flow, then add or reconnect the account's mailbox."""
    mailbox = connect_with_oauth(get_current_user(), json_data)
    db.session.commit()
    return MailboxResponse.model_validate(mailbox)


@blueprint.patch("/mailboxes/<uuid:mailbox_id>")
@allow_expired_plan
@blueprint.input(MailboxUpdate)
@blueprint.output(MailboxResponse)
def update_mailbox(mailbox_id: UUID, json_data: MailboxUpdate) -> MailboxResponse:
    user = get_current_user()
    lock_user(user)
    mailbox = get_owned_row(Mailbox, mailbox_id, user)
    if json_data.is_active and not mailbox.is_active:
        require_mailbox_capacity(user)
        request_sync(mailbox)
    json_data.apply_to(mailbox)
    if json_data.is_primary:
        set_primary_mailbox(user, mailbox)
    ensure_primary_mailbox(user)
    db.session.commit()
    return MailboxResponse.model_validate(mailbox)


@blueprint.delete("/mailboxes/<uuid:mailbox_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_mailbox(mailbox_id: UUID) -> str:
    remove_mailbox(get_owned_row(Mailbox, mailbox_id, get_current_user()))
    db.session.commit()
    return ""


@blueprint.post("/mailboxes/<uuid:mailbox_id>/sync")
@allow_expired_plan
@blueprint.output(MailboxResponse, HTTPStatus.ACCEPTED)
def request_mailbox_sync(mailbox_id: UUID) -> MailboxResponse:
    mailbox = get_owned_row(Mailbox, mailbox_id, get_current_user())
    request_sync(mailbox)
    db.session.commit()
    return MailboxResponse.model_validate(mailbox)


@blueprint.post("/mail-provider-lookups")
@allow_expired_plan
@limiter.limit("60 per minute", key_func=get_user_limit_key)
@blueprint.input(MailProviderRequest)
@blueprint.output(MailProviderResponse)
def find_mail_provider(json_data: MailProviderRequest) -> MailProviderResponse:
    """Find the server settings for an address. It changes nothing."""
    return discover_provider(json_data.address)
