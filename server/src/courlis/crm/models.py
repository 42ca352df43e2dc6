from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import UserOwnedEntity
from courlis.core.clock import get_current_time
from courlis.core.database import Base


class ContactSource(StrEnum):
    EMAIL = "email"
    CALL = "call"
    BOOKING = "booking"
    MANUAL = "manual"


class DealStage(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    PROPOSAL = "proposal"
    WON = "won"
    LOST = "lost"


CLOSED_STAGES = (DealStage.WON, DealStage.LOST)


class CrmRecord(UserOwnedEntity):
    __abstract__ = True

    notes: Mapped[str] = mapped_column(default="")
    next_action: Mapped[str] = mapped_column(default="")
    next_action_date: Mapped[date | None]
    # The last change of a field that the user can edit. A new score does not count.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Contact(CrmRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        # With fastupdate, every lookup would scan the entries that an import left pending.
        Index(None, "emails", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "phones", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "user_id", "next_action_date", postgresql_where="next_action_date IS NOT NULL"),
        Index(None, "user_id", "sort_name", "id"),
        Index(None, "user_id", "intent_score", "id"),
        Index(None, "user_id", "updated_at"),
    )

    name: Mapped[str] = mapped_column(default="")
    # Lower case, the main one first. No two contacts of a user share an address.
    emails: Mapped[list[str]] = mapped_column(default=list)
    # E.164 where the number could be parsed, the main one first.
    phones: Mapped[list[str]] = mapped_column(default=list)
    company: Mapped[str] = mapped_column(default="")
    job_title: Mapped[str] = mapped_column(default="")
    created_from: Mapped[ContactSource]
    intent_score: Mapped[int] = mapped_column(default=0)
    do_not_contact: Mapped[bool] = mapped_column(default=False)
    # The addresses in `emails` that bounced permanently.
    bounced_emails: Mapped[list[str]] = mapped_column(default=list)
    # Folded to lower case without accents.
    sort_name: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")

    @property
    def email(self) -> str | None:
        return next(iter(self.emails), None)

    @property
    def phone(self) -> str | None:
        return next(iter(self.phones), None)

    @property
    def display_name(self) -> str:
        return self.name or self.email or self.company or self.phone or ""


class ContactScore(Base):
    """A contact's score at the end of a day (UTC) on which it changed."""

    __tablename__ = "contact_scores"

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date] = mapped_column(primary_key=True)
    score: Mapped[int]


class Deal(CrmRecord):
    __tablename__ = "deals"
    __table_args__ = (
        CheckConstraint("(stage IN ('won', 'lost')) = (closed_at IS NOT NULL)", name="closed_at"),
        Index(None, "user_id", "stage", "position"),
    )

    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    # The thread from which the deal was added.
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    value: Mapped[Decimal] = mapped_column(Numeric(14, 2), default=Decimal("0.00"))
    currency: Mapped[str] = mapped_column(default="EUR")
    stage: Mapped[DealStage] = mapped_column(default=DealStage.NEW)
    # The index in the stage's column, from 0 and without gaps.
    position: Mapped[int] = mapped_column(default=0)
    closed_at: Mapped[datetime | None]

    contact: Mapped[Contact | None] = relationship(lazy="joined")
