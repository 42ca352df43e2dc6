import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.i18n import Locale
from courlis.mail.models import Thread


class BriefingItemKind(StrEnum):
    HOT_THREAD = "hot_thread"
    OVERDUE_FOLLOW_UP = "overdue_follow_up"
    STALE_DEAL = "stale_deal"


class BriefingItemState(StrEnum):
    OPEN = "open"
    DONE = "done"
    DISMISSED = "dismissed"


class BriefingSchedule(UserOwnedEntity):
    __tablename__ = "briefing_schedules"
    __table_args__ = (UniqueConstraint("user_id"),)

    due_at: Mapped[datetime.datetime] = mapped_column(index=True)
    # The user's time zone when `due_at` was computed.
    timezone: Mapped[str]
    last_date: Mapped[datetime.date | None]
    # The language of the items of `last_date`.
    locale: Mapped[Locale | None]

    user: Mapped[User] = relationship()


class BriefingItem(UserOwnedEntity):
    __tablename__ = "briefing_items"
    __table_args__ = (UniqueConstraint("user_id", "date", "position"),)

    date: Mapped[datetime.date]
    position: Mapped[int]
    kind: Mapped[BriefingItemKind]
    state: Mapped[BriefingItemState] = mapped_column(default=BriefingItemState.OPEN)
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    contact_name: Mapped[str]
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )
    deal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("deals.id", ondelete="CASCADE"), index=True
    )
    action: Mapped[str]
    reason: Mapped[str]

    thread: Mapped[Thread | None] = relationship(lazy="selectin")
    user: Mapped[User] = relationship()

    @property
    def intent_score(self) -> int:
        return self.thread.intent_score if self.thread else 0
