"""Account deletion: closing ends all access at once, and erasure removes the data afterwards."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from courlis.auth.models import User
from courlis.auth.sessions import list_active_sessions, revoke_session
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.file_store import delete_path
from courlis.oauth.grants import release_grant
from courlis.oauth.models import OAuthGrant
from courlis.outbound_mail.models import Delivery
from courlis.privacy.exports import try_acquire_export_lock

# A request or task that started before the account closed can still write a file.
ERASURE_DELAY = timedelta(minutes=5)
# Erasure destroys the provider tokens, so it waits this long for a provider that is down.
REVOCATION_TIMEOUT = timedelta(days=3)


def close_account(user: User) -> None:
    """End sign-ins and queued mail. Sync, assistant tokens and public pages check `deleted_at`."""
    user.deleted_at = get_current_time()
    # The address is free for a new account.
    user.email = f"{user.id}@deleted.invalid"
    for session in list_active_sessions(user):
        revoke_session(session)
    db.session.execute(
        update(Delivery).filter_by(user_id=user.id).values(due_at=None, sent_copy_due_at=None)
    )
    for grant_id in db.session.scalars(select(OAuthGrant.id).filter_by(user_id=user.id)).all():
        release_grant(grant_id)


def list_erasable_user_ids() -> Sequence[UUID]:
    now = get_current_time()
    has_unrevoked_grant = exists().where(OAuthGrant.user_id == User.id)
    statement = select(User.id).where(
        User.deleted_at <= now - ERASURE_DELAY,
        ~has_unrevoked_grant | (User.deleted_at <= now - REVOCATION_TIMEOUT),
    )
    return db.session.scalars(statement).all()


def erase_account(user_id: UUID) -> None:
    """Delete a closed account's files, and its rows through their cascading foreign keys."""
    statement = delete(User).where(User.id == user_id, User.deleted_at.is_not(None))
    if try_acquire_export_lock(user_id) and db.session.scalar(statement.returning(User.id)):
        # Before the commit, so that a failure leaves the user's row for the next sweep.
        delete_path(str(user_id))
