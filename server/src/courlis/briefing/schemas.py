import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from courlis.briefing.models import BriefingItemKind, BriefingItemState
from courlis.core.schemas import ApiModel, RequestModel
from courlis.mail.models import Participant


class BriefingItemUpdate(RequestModel):
    state: BriefingItemState


class BriefingItemResponse(ApiModel):
    id: UUID
    date: datetime.date
    kind: BriefingItemKind
    state: BriefingItemState
    contact_id: UUID | None
    contact_name: str
    thread_id: UUID | None
    deal_id: UUID | None
    action: str
    reason: str
    intent_score: int


class UnansweredThread(ApiModel):
    id: UUID
    subject: str
    participants: list[Participant]
    last_message_at: datetime.datetime


class DueAction(ApiModel):
    id: UUID = Field(description="The id of the deal or contact.")
    kind: Literal["deal", "contact"]
    name: str
    action: str
    due_date: datetime.date


class BriefingResponse(ApiModel):
    items: list[BriefingItemResponse]
    hot_lead_count: int
    unanswered_threads: list[UnansweredThread]
    due_actions: list[DueAction]
