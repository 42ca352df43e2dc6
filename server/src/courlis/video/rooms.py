from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import acquire_transaction_lock
from courlis.video.models import VideoParticipant, VideoRoom

MAX_PARTICIPANT_COUNT = 4
# Removes a participant whose API instance stopped without a disconnect.
PARTICIPANT_TIMEOUT = timedelta(minutes=2)


class RoomFullError(Exception):
    pass


def create_room(user_id: UUID, expires_at: datetime) -> VideoRoom:
    room = VideoRoom(user_id=user_id, expires_at=expires_at)
    db.session.add(room)
    db.session.flush()
    return room


def find_open_room(token: str) -> VideoRoom | None:
    room = db.session.scalar(
        select(VideoRoom).where(VideoRoom.token == token, VideoRoom.expires_at > get_current_time())
    )
    return room if room and not room.user.deleted_at else None


def add_participant(room: VideoRoom, socket_id: str, client_id: UUID) -> Sequence[VideoParticipant]:
    """Add a participant to `room` and return the other participants."""
    acquire_transaction_lock("video_room", room.id)
    is_in_room = VideoParticipant.room_id == room.id
    is_stale = VideoParticipant.last_seen_at < get_current_time() - PARTICIPANT_TIMEOUT
    db.session.execute(
        delete(VideoParticipant).where(
            is_in_room, is_stale | (VideoParticipant.client_id == client_id)
        )
    )
    other_participants = db.session.scalars(select(VideoParticipant).where(is_in_room)).all()
    if len(other_participants) >= MAX_PARTICIPANT_COUNT:
        raise RoomFullError
    db.session.add(VideoParticipant(socket_id=socket_id, room_id=room.id, client_id=client_id))
    return other_participants
