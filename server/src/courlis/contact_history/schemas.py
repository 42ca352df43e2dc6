from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel
from courlis.crm.schemas import ContactSummary
from courlis.tracking.schemas import ScoreComponentResponse


class HistoryEntryKind(StrEnum):
    THREAD = "thread"
    EVENT = "event"
    CALL = "call"


class HistoryEntry(ApiModel):
    kind: HistoryEntryKind
    id: UUID
    at: datetime
    title: str
    detail: str


class HistoryPage(Page[HistoryEntry]):
    pass


class DailyScore(ApiModel):
    day: date
    score: int


class ConsentResponse(ApiModel):
    address: str
    is_allowed: bool
    answered_at: datetime


class ContactOverview(ApiModel):
    score_history: list[DailyScore]
    score_breakdown: list[ScoreComponentResponse]
    tracking_consents: list[ConsentResponse]
    possible_duplicates: list[ContactSummary]
