from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity


class DataExportState(StrEnum):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class DataExport(UserOwnedEntity):
    """A user's latest export. A new one replaces it."""

    __tablename__ = "data_exports"
    __table_args__ = (UniqueConstraint("user_id"),)

    state: Mapped[DataExportState] = mapped_column(default=DataExportState.BUILDING)
    # From 0 to 1.
    progress: Mapped[float] = mapped_column(default=0)
    file_ref: Mapped[str | None]
    size: Mapped[int] = mapped_column(BigInteger, default=0)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
