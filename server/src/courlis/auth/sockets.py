from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy import delete

from courlis.auth.models import SocketConnection
from courlis.auth.sessions import find_active_session
from courlis.core.database import db
from courlis.core.realtime import get_socket_id, get_user_room, socketio


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_active_session(token) if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError("unauthorized")
    db.session.add(SocketConnection(socket_id=get_socket_id(), session_id=session.id))
    db.session.commit()
    join_room(get_user_room(session.user_id))


@socketio.on("disconnect")
def delete_socket_connection(_reason: str) -> None:
    db.session.execute(
        delete(SocketConnection).where(SocketConnection.socket_id == get_socket_id())
    )
    db.session.commit()
