"""Access tokens of a stored grant, and the end of a grant."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import enqueue_after_commit
from courlis.oauth.models import OAuthAccessToken, OAuthGrant
from courlis.oauth.scopes import IDENTITY_SCOPES
from courlis.service_interfaces.oauth import (
    OAuthProvider,
    OAuthProviderName,
    OAuthRefusedError,
    OAuthUnavailableError,
)
from courlis.service_interfaces.services import get_services

MIN_REMAINING_LIFETIME = timedelta(minutes=5)


def get_provider(name: OAuthProviderName) -> OAuthProvider:
    provider = get_services().oauth_providers.get(name)
    if provider is None:
        raise OAuthUnavailableError(f"{name.upper()}_CLIENT_ID is not set")
    return provider


def get_access_token(grant_id: UUID, scopes: Sequence[str]) -> str:
    """Return a valid access token, or raise OAuthRefusedError or OAuthUnavailableError.

    It has its own transaction, so that a rotated refresh token survives the caller's rollback.
    """
    scope = " ".join(scopes)
    with Session(db.engine) as session, session.begin():
        grant = session.get(OAuthGrant, grant_id, with_for_update={"key_share": True})
        if grant is None or grant.released_at:
            raise OAuthRefusedError(f"grant {grant_id} was released")
        cached_token = session.get(OAuthAccessToken, (grant_id, scope))
        if cached_token and cached_token.expires_at - get_current_time() > MIN_REMAINING_LIFETIME:
            return cached_token.token
        tokens = get_provider(grant.provider).refresh_tokens(
            grant.refresh_token, [*IDENTITY_SCOPES[grant.provider], *scopes]
        )
        grant.refresh_token = tokens.refresh_token or grant.refresh_token
        session.merge(
            OAuthAccessToken(
                grant_id=grant_id,
                scope=scope,
                token=tokens.access_token,
                expires_at=tokens.expires_at,
            )
        )
        return tokens.access_token


def release_grant(grant_id: UUID) -> None:
    db.session.get_one(OAuthGrant, grant_id).released_at = get_current_time()
    enqueue_after_commit("default.revoke_released_grants")


def revoke_grant(grant: OAuthGrant) -> None:
    """Revoke a released `grant` at its provider and delete it."""
    # Google's revocation ends every grant of the account, for mail and calendar alike.
    has_active_sibling = exists().where(
        OAuthGrant.provider == grant.provider,
        OAuthGrant.account_address == grant.account_address,
        OAuthGrant.released_at.is_(None),
    )
    if not db.session.scalar(select(has_active_sibling)):
        get_provider(grant.provider).revoke_token(grant.refresh_token)
    db.session.delete(grant)
