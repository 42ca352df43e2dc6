from datetime import datetime

from pydantic import Field, HttpUrl

from courlis.auth.schemas import SixDigitCode
from courlis.core.schemas import ApiModel, RequestModel
from courlis.privacy.models import DataExportState


class PrivacySummary(ApiModel):
    region_name: str | None = Field(description="DATA_REGION in the user's language")
    message_count: int
    contact_count: int
    deal_count: int
    tracking_event_count: int


class LegalLinks(ApiModel):
    terms_url: HttpUrl | None
    privacy_policy_url: HttpUrl | None


class DataExportResponse(ApiModel):
    state: DataExportState
    progress: float
    size: int
    created_at: datetime
    expires_at: datetime


class LatestDataExport(ApiModel):
    export: DataExportResponse | None


class AccountDeletionRequest(RequestModel):
    code: SixDigitCode
