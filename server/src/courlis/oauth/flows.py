"""The authorisation flow.

The callback only forwards the code to the app. The app then submits it with its bearer token, so
a flow completes only on the device that received the code and for the user who started it.
"""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import InvalidInputError
from courlis.core.page_rendering import build_public_url
from courlis.core.settings import get_settings
from courlis.oauth.grants import get_provider
from courlis.oauth.models import OAuthFlow, OAuthGrant, OAuthPurpose
from courlis.oauth.schemas import OAuthFlowRequest, OAuthResult
from courlis.oauth.scopes import list_consent_scopes, list_exchange_scopes
from courlis.service_interfaces.oauth import OAuthRefusedError

CALLBACK_PATH = "/oauth/callback"
FLOW_LIFETIME = timedelta(minutes=15)
ADMIN_CONSENT_MARKERS = ("AADSTS65001", "AADSTS90094", "admin_policy_enforced")


def get_refusal_code(provider_message: str) -> str:
    needs_admin = any(marker in provider_message for marker in ADMIN_CONSENT_MARKERS)
    return "oauth_admin_consent" if needs_admin else "oauth_refused"


def start_flow(user: User, request: OAuthFlowRequest) -> str:
    """Store a flow and return the URL to open in the system browser."""
    if not request.return_url.startswith(tuple(get_settings().app_link_prefixes)):
        raise InvalidInputError("validation_error", "returnUrl must be a deep link of the app")
    flow = OAuthFlow(
        user_id=user.id,
        provider=request.provider,
        purpose=request.purpose,
        return_url=request.return_url,
        state=secrets.token_urlsafe(32),
        code_verifier=secrets.token_urlsafe(64),
    )
    db.session.add(flow)
    return get_provider(flow.provider).build_authorization_url(
        build_public_url(CALLBACK_PATH),
        list_consent_scopes(flow.provider, flow.purpose),
        flow.state,
        flow.code_verifier,
        request.login_hint,
    )


def find_flow(state: str) -> OAuthFlow | None:
    return db.session.scalar(select(OAuthFlow).where(OAuthFlow.state == state))


def complete_flow(user: User, purpose: OAuthPurpose, result: OAuthResult) -> tuple[OAuthGrant, str]:
    """Exchange the code, and return the new grant with its first access token."""
    flow = find_flow(result.state)
    if (
        flow is None
        or (flow.user_id, flow.purpose) != (user.id, purpose)
        or get_current_time() - flow.created_at > FLOW_LIFETIME
    ):
        raise InvalidInputError("oauth_expired", "state names no open flow of this user")
    try:
        tokens = get_provider(flow.provider).exchange_code(
            build_public_url(CALLBACK_PATH),
            list_exchange_scopes(flow.provider, purpose),
            result.code,
            flow.code_verifier,
        )
    except OAuthRefusedError as error:
        raise InvalidInputError(get_refusal_code(str(error)), str(error)) from error
    if not (tokens.refresh_token and tokens.account_address):
        raise InvalidInputError(
            "oauth_refused", "The provider returned no refresh token or address"
        )
    grant = OAuthGrant(
        user_id=user.id,
        provider=flow.provider,
        account_address=tokens.account_address,
        account_name=tokens.account_name,
        refresh_token=tokens.refresh_token,
    )
    db.session.add(grant)
    db.session.delete(flow)
    db.session.flush()
    return grant, tokens.access_token


def delete_expired_flows() -> None:
    db.session.execute(
        delete(OAuthFlow).where(OAuthFlow.created_at < get_current_time() - FLOW_LIFETIME)
    )
