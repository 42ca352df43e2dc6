"""The arguments and results of the tools."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from courlis.action_proposals.schemas import BodyText, Recipients
from courlis.ai.models import AiActivity, AiActivityKind, AiActivityOutcome
from courlis.ai.thread_context import ThreadContext
from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.schemas import ApiModel, RequestModel, ShortText
from courlis.crm.models import DealStage
from courlis.follow_ups.models import FollowUpState
from courlis.mail.models import Participant
from courlis.outbound_mail.schemas import Subject
from courlis.tracking.schemas import TrackingCountsResponse


@dataclass(frozen=True)
class ToolCaller:
    """The chat, or with the `assistant_` fields an outside assistant."""

    user: User
    max_thread_bytes: int
    assistant_token_id: UUID | None = None
    assistant_label: str | None = None

    def record_activity(
        self,
        kind: AiActivityKind,
        detail: str = "",
        thread_id: UUID | None = None,
        outcome: AiActivityOutcome = AiActivityOutcome.DONE,
    ) -> None:
        activity = AiActivity(
            user_id=self.user.id,
            assistant_label=self.assistant_label,
            kind=kind,
            outcome=outcome,
            detail=detail,
            thread_id=thread_id,
        )
        db.session.add(activity)


class ListArguments(RequestModel):
    limit: int = Field(default=20, ge=1, le=50)


class SearchArguments(ListArguments):
    query: ShortText = Field(default="", description="Words that must all match.")


class ThreadArguments(RequestModel):
    thread_id: UUID


class EmailArguments(RequestModel):
    to: Recipients
    subject: Subject
    body: BodyText = Field(description="Plain text. The user's signature is appended.")
    thread_id: UUID | None = Field(default=None, description="The thread to reply in.")


class DealMoveArguments(RequestModel):
    deal_id: UUID
    stage: DealStage


class ThreadResult(ThreadContext):
    kind: Literal["thread"] = "thread"
    id: UUID
    participants: list[Participant]
    unread: bool
    intent_score: int
    tracking: TrackingCountsResponse | None = None


class ContactResult(ApiModel):
    kind: Literal["contact"] = "contact"
    id: UUID
    display_name: str
    email: str | None
    phone: str | None
    company: str
    intent_score: int
    next_action: str


class DealResult(ApiModel):
    kind: Literal["deal"] = "deal"
    id: UUID
    title: str
    value: Decimal
    currency: str
    stage: DealStage
    next_action: str
    next_action_date: date | None
    contact: ContactResult | None


class FollowUpResult(ApiModel):
    kind: Literal["follow_up"] = "follow_up"
    id: UUID
    thread_id: UUID
    subject: str
    recipient_name: str
    state: FollowUpState
    due_at: datetime


ResultItem = ThreadResult | ContactResult | DealResult | FollowUpResult


class ReadResult(ApiModel):
    items: list[ResultItem]


class WriteResult(ApiModel):
    id: UUID
    status: Literal["saved", "awaiting_user_confirmation"]
