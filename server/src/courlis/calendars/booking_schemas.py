from datetime import date, datetime
from itertools import pairwise
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from courlis.auth.schemas import TimezoneName
from courlis.calendars.event_schemas import Instant
from courlis.core.pagination import Page
from courlis.core.schemas import (
    OMITTED,
    ApiModel,
    RecipientAddress,
    RequestModel,
    RequiredShortText,
    ShortText,
)

WallTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class AvailabilityPeriod(RequestModel):
    weekday: int = Field(ge=1, le=7, description="1 is Monday.")
    start: WallTime
    end: WallTime


def validate_weekly_hours(periods: list[AvailabilityPeriod]) -> list[AvailabilityPeriod]:
    if any(period.end <= period.start for period in periods):
        raise ValueError("each period's end must be after its start")
    sorted_periods = sorted(periods, key=lambda period: (period.weekday, period.start))
    for earlier, later in pairwise(sorted_periods):
        if earlier.weekday == later.weekday and later.start < earlier.end:
            raise ValueError(f"periods of weekday {later.weekday} must not overlap")
    return sorted_periods


class BookingPageUpdate(RequestModel):
    enabled: bool = OMITTED
    slug: Annotated[str, Field(pattern=r"^[a-z0-9][a-z0-9-]{1,58}[a-z0-9]$")] = OMITTED
    slot_minutes: Annotated[int, Field(ge=5, le=480)] = OMITTED
    buffer_minutes: Annotated[int, Field(ge=0, le=240)] = OMITTED
    minimum_notice_minutes: Annotated[int, Field(ge=0, le=30 * 24 * 60)] = OMITTED
    weekly_hours: Annotated[
        list[AvailabilityPeriod], Field(max_length=42), AfterValidator(validate_weekly_hours)
    ] = OMITTED
    days_off: Annotated[
        list[date], Field(max_length=400), AfterValidator(lambda days: sorted(set(days)))
    ] = OMITTED
    has_video: bool = OMITTED
    sms_reminder: bool = OMITTED


class BookingPageResponse(ApiModel):
    enabled: bool
    slug: str
    url: str
    slot_minutes: int
    buffer_minutes: int
    minimum_notice_minutes: int
    weekly_hours: list[AvailabilityPeriod]
    days_off: list[date]
    has_video: bool
    sms_reminder: bool
    is_sms_available: bool


class Slot(ApiModel):
    start: datetime
    end: datetime


class SlotPage(Page[Slot]):
    pass


class SlotChoice(RequestModel):
    start: Instant
    timezone: TimezoneName | None = None


class BookingCreate(SlotChoice):
    name: RequiredShortText
    email: RecipientAddress
    phone: ShortText | None = None
    notes: str = Field(default="", max_length=2000)
    allows_tracking: bool = False


class BookingResponse(Slot):
    id: UUID
    booking_url: str = Field(description="The page where the visitor cancels or reschedules.")
    video_room: str | None
