"""Signalling. A participant is known to the others by its client id."""

from typing import Any
from uuid import UUID

from flask_socketio import ConnectionRefusedError, emit, join_room
from pydantic import ValidationError
from sqlalchemy import delete, select, update

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import get_socket_id, socketio
from courlis.core.schemas import RequestModel
from courlis.video.ice_servers import list_ice_servers
from courlis.video.models import VideoParticipant
from courlis.video.rooms import RoomFullError, add_participant, find_open_room

NAMESPACE = "/video"


class JoinRequest(RequestModel):
    token: str
    client_id: UUID


class Signal(RequestModel):
    to: UUID
    data: dict[str, Any]


@socketio.on("connect", NAMESPACE)
def join_video_room(auth: object = None) -> None:
    try:
        request = JoinRequest.model_validate(auth)
    except ValidationError as error:
        raise ConnectionRefusedError("ended") from error
    room = find_open_room(request.token)
    if room is None:
        raise ConnectionRefusedError("ended")
    try:
        peers = add_participant(room, get_socket_id(), request.client_id)
    except RoomFullError as error:
        raise ConnectionRefusedError("full") from error
    db.session.commit()
    join_room(str(room.id))
    emit(
        "joined",
        {
            "peerIds": [str(peer.client_id) for peer in peers],
            "iceServers": list_ice_servers(request.client_id),
        },
    )


@socketio.on("signal", NAMESPACE)
def relay_signal(payload: object) -> None:
    signal = Signal.model_validate(payload)
    sender = db.session.get(VideoParticipant, get_socket_id())
    if sender is None:
        return
    recipient = db.session.scalar(
        select(VideoParticipant).filter_by(room_id=sender.room_id, client_id=signal.to)
    )
    if recipient:
        emit("signal", {"from": str(sender.client_id), "data": signal.data}, to=recipient.socket_id)


@socketio.on("heartbeat", NAMESPACE)
def renew_participant() -> None:
    db.session.execute(
        update(VideoParticipant)
        .filter_by(socket_id=get_socket_id())
        .values(last_seen_at=get_current_time())
    )
    db.session.commit()


@socketio.on("disconnect", NAMESPACE)
def leave_video_room(_reason: str) -> None:
    # The room's deletion or a reconnection can delete the row at the same time.
    participant = db.session.execute(
        delete(VideoParticipant)
        .filter_by(socket_id=get_socket_id())
        .returning(VideoParticipant.client_id, VideoParticipant.room_id)
    ).first()
    db.session.commit()
    if participant:
        emit("left", str(participant.client_id), to=str(participant.room_id))
