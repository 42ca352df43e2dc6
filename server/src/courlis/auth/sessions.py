"""Bearer tokens. A token names a DeviceSession row, which decides its expiry and revocation."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select

from courlis.auth.models import DeviceSession, SocketConnection, User
from courlis.auth.schemas import DeviceDescription
from courlis.core.after_commit import run_after_commit
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import socketio

SESSION_IDLE_TIMEOUT = timedelta(days=90)


def create_session_token(user: User, device: DeviceDescription) -> str:
    session = DeviceSession(user=user, device_id=device.device_id, device_name=device.device_name)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(identity=str(session.id), expires_delta=False)
    return token


def find_active_session(token: str) -> DeviceSession | None:
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError):
        return None
    session = db.session.get(DeviceSession, session_id)
    if session is None or session.revoked_at or session.user.deleted_at:
        return None
    if get_current_time() - session.last_used_at > SESSION_IDLE_TIMEOUT:
        return None
    return session


def list_active_sessions(user: User) -> Sequence[DeviceSession]:
    statement = select(DeviceSession).where(
        DeviceSession.user_id == user.id,
        DeviceSession.revoked_at.is_(None),
        DeviceSession.last_used_at >= get_current_time() - SESSION_IDLE_TIMEOUT,
    )
    return db.session.scalars(statement.order_by(DeviceSession.last_used_at.desc())).all()


def revoke_session(session: DeviceSession) -> None:
    """End the session's token and close its sockets."""
    session.revoked_at = get_current_time()
    socket_ids = db.session.scalars(
        delete(SocketConnection)
        .where(SocketConnection.session_id == session.id)
        .returning(SocketConnection.socket_id)
    )
    for socket_id in socket_ids:
        run_after_commit(partial(socketio.server.disconnect, socket_id))
