from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.action_proposals.models import ActionProposal
from courlis.auth.models import User, UserOwnedEntity
from courlis.core.clock import get_current_time


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessageState(StrEnum):
    QUEUED = "queued"
    STREAMING = "streaming"
    COMPLETE = "complete"
    FAILED = "failed"


UNFINISHED_STATES = (ChatMessageState.QUEUED, ChatMessageState.STREAMING)


class ChatConversation(UserOwnedEntity):
    __tablename__ = "chat_conversations"

    title: Mapped[str]
    # The thread from which the user opened the chat.
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()


class ChatMessage(UserOwnedEntity):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "position"),
        Index(None, "at", postgresql_where="state IN ('queued', 'streaming')"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("chat_conversations.id", ondelete="CASCADE")
    )
    position: Mapped[int]
    role: Mapped[ChatRole]
    state: Mapped[ChatMessageState]
    # The API error code of a failed answer.
    error_code: Mapped[str | None]
    # "[1]" in the text refers to the first citation.
    text: Mapped[str] = mapped_column(default="")
    citations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    proposal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("action_proposals.id", ondelete="SET NULL"), index=True
    )
    at: Mapped[datetime] = mapped_column(default=get_current_time)

    conversation: Mapped[ChatConversation] = relationship()
    proposal: Mapped[ActionProposal | None] = relationship(lazy="selectin")
