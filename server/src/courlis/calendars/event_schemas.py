from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from courlis.calendars.models import AttendeeStatus, EventSource
from courlis.core.clock import get_current_time
from courlis.core.errors import InvalidInputError
from courlis.core.pagination import Page
from courlis.core.schemas import (
    OMITTED,
    ApiModel,
    LongText,
    RecipientAddress,
    RequestModel,
    RequiredShortText,
    ShortText,
)
from courlis.service_interfaces.calendars import CalendarKind, TimeRange

MIN_YEAR = 1970
MAX_YEAR = 2199
DEFAULT_RANGE_DURATION = timedelta(days=31)
MAX_RANGE_DURATION = timedelta(days=186)


def normalize_instant(instant: datetime) -> datetime:
    """Return `instant` in UTC and in whole seconds, the precision of every calendar protocol."""
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {instant.year}")
    return instant.astimezone(UTC).replace(microsecond=0)


Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]


class TimeRangeQuery(RequestModel):
    start: Instant | None = Field(default=None, description="Defaults to now.")
    end: Instant | None = Field(default=None, description="Defaults to 31 days after start.")

    def get_range(self) -> TimeRange:
        start = self.start or get_current_time()
        end = self.end or start + DEFAULT_RANGE_DURATION
        if not start < end <= start + MAX_RANGE_DURATION:
            message = f"end must be after start, by at most {MAX_RANGE_DURATION.days} days"
            raise InvalidInputError("validation_error", message)
        return TimeRange(start, end)


class EventUpdate(RequestModel):
    """An all-day event starts and ends at midnight UTC, and `end` is exclusive."""

    title: RequiredShortText = OMITTED
    description: LongText = OMITTED
    location: ShortText = OMITTED
    start: Instant = OMITTED
    end: Instant = OMITTED
    all_day: bool = OMITTED
    is_busy: bool = OMITTED
    has_video: bool = OMITTED
    contact_id: UUID | None = OMITTED
    attendee_email: RecipientAddress | None = OMITTED
    attendee_phone: ShortText | None = OMITTED


class EventCreate(EventUpdate):
    id: UUID = Field(default_factory=uuid4)
    title: RequiredShortText
    start: Instant
    end: Instant


class EventResponse(ApiModel):
    id: UUID
    source: EventSource
    title: str
    description: str
    location: str
    start: datetime
    end: datetime
    all_day: bool
    is_busy: bool
    is_recurring: bool
    is_editable: bool
    is_export_refused: bool
    video_room: str | None = Field(description="The URL of the room.")
    contact_id: UUID | None
    attendee_name: str
    attendee_email: str | None
    attendee_phone: str | None
    attendee_status: AttendeeStatus | None = Field(description="Null until the attendee answers.")
    external_id: str | None
    calendar_kind: CalendarKind | None


class EventPage(Page[EventResponse]):
    pass
