from datetime import datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship
from typing_extensions import TypedDict

from courlis.auth.models import User, UserOwnedEntity
from courlis.calendars.models import Event
from courlis.core.clock import get_current_time
from courlis.core.database import Base
from courlis.core.i18n import Locale
from courlis.crm.models import Contact
from courlis.telephony.phone_numbers import format_phone_number


class CallOutcome(StrEnum):
    ANSWERED = "answered"
    BOOKED = "booked"
    VOICEMAIL = "voicemail"
    TRANSFERRED = "transferred"


class CallTurn(TypedDict):
    speaker: Literal["caller", "receptionist"]
    text: str


class PhoneNumber(Base):
    """An E.164 number that the operator's SIP trunk delivers."""

    __tablename__ = "phone_numbers"

    number: Mapped[str] = mapped_column(primary_key=True)


class Receptionist(UserOwnedEntity):
    __tablename__ = "receptionists"
    __table_args__ = (UniqueConstraint("user_id"),)

    phone_number: Mapped[str | None] = mapped_column(
        ForeignKey("phone_numbers.number"), unique=True
    )
    enabled: Mapped[bool] = mapped_column(default=False)
    locale: Mapped[Locale]
    greeting: Mapped[str] = mapped_column(default="")
    business_hours_text: Mapped[str] = mapped_column(default="")
    may_book: Mapped[bool] = mapped_column(default=True)
    # Each item is a TransferRule.
    transfer_rules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    user: Mapped[User] = relationship()


class Call(UserOwnedEntity):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "user_id", "started_at", "id"),
        Index("ix_calls_unfinished", "started_at", postgresql_where=text("NOT is_finished")),
    )

    # E.164, or empty when the caller withheld it.
    from_number: Mapped[str]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    duration_sec: Mapped[int] = mapped_column(default=0)
    is_finished: Mapped[bool] = mapped_column(default=False)
    outcome: Mapped[CallOutcome] = mapped_column(default=CallOutcome.ANSWERED)
    turns: Mapped[list[CallTurn]] = mapped_column(JSONB, default=list)
    dialogue_state: Mapped[dict[str, Any]] = mapped_column(default=dict)
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )

    voicemail_audio_ref: Mapped[str | None] = mapped_column(info={"file_name": "voicemail.wav"})
    voicemail_seconds: Mapped[int] = mapped_column(default=0)
    # The waveform, as percentages of the loudest sample.
    voicemail_levels: Mapped[list[int]] = mapped_column(JSONB, default=list)
    # None until the transcription has run, and empty if it failed.
    voicemail_transcript: Mapped[str | None]
    voicemail_mail_due_at: Mapped[datetime | None] = mapped_column(index=True)

    user: Mapped[User] = relationship()
    contact: Mapped[Contact | None] = relationship()
    event: Mapped[Event | None] = relationship()

    @property
    def display_number(self) -> str:
        return format_phone_number(self.from_number)

    @property
    def transcript(self) -> str:
        return "\n".join(f"{turn['speaker']}: {turn['text']}" for turn in self.turns)

    @property
    def summary(self) -> str:
        """The voicemail's transcript, or else the caller's first utterance."""
        utterances = (turn["text"] for turn in self.turns if turn["speaker"] == "caller")
        return self.voicemail_transcript or next((text for text in utterances if len(text) > 1), "")

    @property
    def appointment(self) -> Event | None:
        return self.event if self.event and not self.event.cancelled_at else None
