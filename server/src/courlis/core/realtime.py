"""Socket.IO events for a user's devices. Redis carries them from workers to API instances."""

from typing import ClassVar
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO

from courlis.core.after_commit import run_after_commit
from courlis.core.schemas import ApiModel
from courlis.core.settings import Settings

socketio = SocketIO()


class RealtimeEvent(ApiModel):
    """The payload of one event. Every subclass is exported in the OpenAPI file."""

    event_name: ClassVar[str]


def init_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=settings.redis_url,
        channel=f"{settings.redis_namespace}:socketio",
        transports=["websocket"],
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_after_commit(user_id: UUID, event: RealtimeEvent) -> None:
    payload = event.model_dump(mode="json")
    run_after_commit(lambda: socketio.emit(event.event_name, payload, to=get_user_room(user_id)))


def get_socket_id() -> str:
    """Return the id of the socket whose event is being handled."""
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
