from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from courlis.action_proposals.schemas import ProposalResponse
from courlis.chat.models import ChatMessageState, ChatRole
from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, RequestModel


class ChatQuestion(RequestModel):
    id: UUID
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
    thread_id: UUID | None = Field(default=None, description="What a new conversation is about.")


class Citation(ApiModel):
    kind: Literal["thread", "contact", "deal"]
    id: UUID
    title: str


class ChatMessageResponse(ApiModel):
    id: UUID
    role: ChatRole
    state: ChatMessageState
    error_code: str | None
    text: str
    citations: list[Citation]
    proposal: ProposalResponse | None
    at: datetime


class ChatMessagePage(Page[ChatMessageResponse]):
    pass


class ChatConversationResponse(ApiModel):
    id: UUID
    title: str
    updated_at: datetime


class ChatConversationPage(Page[ChatConversationResponse]):
    pass
