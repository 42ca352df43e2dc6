from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from courlis.auth.models import UserOwnedEntity
from courlis.core.database import Base


class AiActivityKind(StrEnum):
    SUMMARIZE = "summarize"
    DRAFT = "draft"
    TRANSLATE = "translate"
    ANSWER_QUESTION = "answer_question"
    ANALYZE = "analyze"
    DRAFT_FOLLOW_UP = "draft_follow_up"
    WRITE_BRIEFING = "write_briefing"
    # The remaining values are the names of the tools.
    SEARCH_MAIL = "search_mail"
    READ_THREAD = "read_thread"
    LIST_CONTACTS = "list_contacts"
    LIST_DEALS = "list_deals"
    LIST_FOLLOW_UPS = "list_follow_ups"
    SAVE_DRAFT = "save_draft"
    SEND_EMAIL = "send_email"
    ARCHIVE_THREAD = "archive_thread"
    MOVE_DEAL = "move_deal"


class AiActivityOutcome(StrEnum):
    DONE = "done"
    FAILED = "failed"
    PROPOSED = "proposed"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    # The assistant's token lacked the scope.
    REFUSED = "refused"


class AiActivity(UserOwnedEntity):
    """Something that the model or an outside assistant read, proposed or did."""

    __tablename__ = "ai_activities"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    # None for the built-in AI.
    assistant_label: Mapped[str | None]
    kind: Mapped[AiActivityKind]
    outcome: Mapped[AiActivityOutcome] = mapped_column(default=AiActivityOutcome.DONE)
    # The subject, title or search query.
    detail: Mapped[str] = mapped_column(default="")
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="SET NULL"), index=True
    )


class CachedAnswer(UserOwnedEntity):
    __tablename__ = "cached_answers"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )
    # Covers the instructions and the input, so a changed thread or prompt misses the cache.
    request_digest: Mapped[str]
    answer: Mapped[dict[str, Any]]


class AnalysisSchedule(Base):
    __tablename__ = "analysis_schedules"

    mailbox_id: Mapped[UUID] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), primary_key=True
    )
    # None while every recent thread of the mailbox is analysed.
    due_at: Mapped[datetime | None] = mapped_column(index=True)


class AnalyzedMessage(Base):
    """A received message that its thread's sentiment takes into account."""

    __tablename__ = "analyzed_messages"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
