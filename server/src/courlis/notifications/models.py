from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from courlis.auth.models import UserOwnedEntity


class NotificationSettings(UserOwnedEntity):
    __tablename__ = "notification_settings"
    __table_args__ = (UniqueConstraint("user_id"),)

    muted_categories: Mapped[list[str]]
    has_quiet_hours: Mapped[bool]
    # HH:MM in the user's time zone.
    quiet_start: Mapped[str]
    quiet_end: Mapped[str]
