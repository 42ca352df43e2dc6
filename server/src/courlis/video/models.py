import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.clock import get_current_time
from courlis.core.database import Base
from courlis.core.page_rendering import build_public_url

ROOM_PATH = "/meet/"


class VideoRoom(UserOwnedEntity):
    __tablename__ = "video_rooms"

    token: Mapped[str] = mapped_column(default=lambda: secrets.token_hex(16), unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()

    @property
    def url(self) -> str:
        return build_public_url(ROOM_PATH + self.token)


class VideoParticipant(Base):
    __tablename__ = "video_participants"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    room_id: Mapped[UUID] = mapped_column(
        ForeignKey("video_rooms.id", ondelete="CASCADE"), index=True
    )
    # Chosen by the page, so that a reconnection replaces its own earlier row.
    client_id: Mapped[UUID]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
