"""The signed-in user of the current request, and access to the rows that they own."""

from datetime import timedelta
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from flask import g, request
from sqlalchemy import select

from courlis.auth.models import DeviceSession, User, UserOwnedEntity
from courlis.auth.sessions import find_active_session
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError, NotFoundError

SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

OwnedT = TypeVar("OwnedT", bound=UserOwnedEntity)


def authenticate_request() -> None:
    """Load and renew the session of the request's bearer token, or raise a 401."""
    token = request.authorization.token if request.authorization else None
    session = find_active_session(token) if token else None
    if session is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "unauthorized", "The bearer token is missing or not valid"
        )
    now = get_current_time()
    if now - session.last_used_at > SESSION_RENEWAL_INTERVAL:
        session.last_used_at = now
        db.session.commit()
    g.device_session = session


def get_current_session() -> DeviceSession:
    session: DeviceSession = g.device_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def get_user_limit_key() -> str:
    """The `key_func` of a rate limit that applies per user."""
    return str(get_current_user().id)


def get_owned_row(
    model: type[OwnedT], row_id: UUID, user: User, for_update: bool = False
) -> OwnedT:
    """Return the row, or raise a 404 when it is missing or belongs to another user."""
    statement = select(model).where(model.id == row_id, model.user_id == user.id)
    if for_update:
        statement = statement.with_for_update(of=model, key_share=True).execution_options(
            populate_existing=True
        )
    row = db.session.scalar(statement)
    if row is None:
        raise NotFoundError(model.__name__)
    return row


def lock_user(user: User) -> None:
    """Serialise this transaction with every other one that locks `user`."""
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))


def find_created_row(model: type[OwnedT], row_id: UUID, user: User) -> OwnedT | None:
    """Return the row that an earlier request with this client-generated id created."""
    row = db.session.get(model, row_id)
    if row and row.user_id != user.id:
        raise NotFoundError(model.__name__)
    return row
