from datetime import datetime
from uuid import UUID

from pydantic import Field

from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, RequestModel
from courlis.tracking.models import TrackingClassification, TrackingEventKind
from courlis.tracking.score_rules import ScoreFactor


class TrackingEventResponse(ApiModel):
    id: UUID
    message_id: UUID
    thread_id: UUID
    subject: str
    kind: TrackingEventKind
    classification: TrackingClassification
    is_dismissed: bool
    at: datetime
    label: str = Field(description="The link's text or the file's name.")
    recipient: str | None = Field(description="Null when the message has several recipients.")
    recipient_name: str | None
    recipient_count: int
    user_agent: str
    ip_country: str


class TrackingEventPage(Page[TrackingEventResponse]):
    pass


class TrackingEventUpdate(RequestModel):
    is_dismissed: bool


class TrackingCountsResponse(ApiModel):
    """The events of a thread that count towards its score."""

    open_count: int
    click_count: int
    attachment_view_count: int


class ScoreComponentResponse(ApiModel):
    factor: ScoreFactor
    count: int
    half_weight_count: int
    points: int
    reason: str


class RecipientCheckRequest(RequestModel):
    addresses: list[str] = Field(max_length=1000)


class RecipientCheckResponse(ApiModel):
    can_track: bool
    refused_addresses: list[str]
    unconfirmed_addresses: list[str] = Field(description="Empty unless consent is required.")


class TrackingSettingsBody(RequestModel):
    requires_consent: bool
