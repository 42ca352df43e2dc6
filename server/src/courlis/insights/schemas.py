from datetime import date, datetime

from pydantic import Field

from courlis.core.schemas import ApiModel, RequestModel, ShortText
from courlis.crm.models import DealStage
from courlis.crm.schemas import DealResponse, DecimalString
from courlis.tracking.models import TrackingEventKind


class PipelineQuery(RequestModel):
    q: ShortText = ""
    limit: int = Field(default=10, ge=1, le=5000, description="Deals per column.")


class MoneyTotal(ApiModel):
    currency: str
    value: DecimalString


class StageSummary(ApiModel):
    stage: DealStage
    deal_count: int
    totals: list[MoneyTotal] = Field(description="One per currency.")


class ContactActivity(ApiModel):
    kind: TrackingEventKind
    at: datetime


class PipelineDeal(ApiModel):
    deal: DealResponse
    last_activity: ContactActivity | None


class PipelineColumn(StageSummary):
    cards: list[PipelineDeal]


class PipelineResponse(ApiModel):
    columns: list[PipelineColumn]


class MonthSummary(ApiModel):
    month: date
    totals: list[MoneyTotal]


class MailActivity(ApiModel):
    """The last 90 days."""

    tracked_message_count: int
    opened_message_count: int
    written_thread_count: int
    answered_thread_count: int


class InsightsResponse(ApiModel):
    stages: list[StageSummary]
    won_by_month: list[MonthSummary]
    mail: MailActivity
