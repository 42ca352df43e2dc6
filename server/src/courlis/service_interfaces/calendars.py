from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple, Protocol


class CalendarKind(StrEnum):
    GOOGLE = "google"
    MICROSOFT = "microsoft"
    CALDAV = "caldav"


class TimeRange(NamedTuple):
    """`start` is inclusive and `end` is exclusive."""

    start: datetime
    end: datetime


@dataclass(frozen=True, kw_only=True)
class CalendarLogin:
    kind: CalendarKind
    url: str
    username: str
    # A password or an OAuth access token.
    secret: str = field(repr=False)
    # The IANA zone of times that name none.
    timezone: str


@dataclass(frozen=True, kw_only=True)
class EventDetails:
    title: str
    description: str
    location: str
    # The dates of an all-day event are written as midnight UTC.
    start: datetime
    end: datetime
    all_day: bool
    is_busy: bool


@dataclass(frozen=True, kw_only=True)
class RemoteEvent:
    """The state of one item at the provider. A deleted or cancelled item has no occurrences."""

    external_id: str
    series_id: str | None = None
    # The identifiers that can equal the `uid` of an event that Courlis already has.
    uids: frozenset[str] = frozenset()
    # A key is unique within the item and stays the same when its occurrence moves.
    occurrences: dict[str, EventDetails] = field(default_factory=dict)
    is_recurring: bool = False
    is_editable: bool = False


@dataclass(frozen=True)
class RemoteCalendar:
    external_id: str
    is_writable: bool


@dataclass(frozen=True)
class ChangeSet:
    events: list[RemoteEvent]
    # None when the server has no incremental sync.
    sync_token: str | None


class CalendarError(Exception):
    pass


class CalendarAuthError(CalendarError):
    """The provider refused the credentials."""


class CalendarUnavailableError(CalendarError):
    """The provider did not answer, or asked to retry later."""

    def __init__(self, message: str, retry_after: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class CalendarRequestError(CalendarError):
    """The provider refused this request, and would refuse it again."""


class FullSyncRequiredError(CalendarError):
    """The sync token has expired, or the changes since it cannot be listed completely."""


class CalendarSession(Protocol):
    """Every method raises CalendarError."""

    def list_calendars(self) -> list[RemoteCalendar]: ...

    def list_changes(
        self, calendar_id: str, sync_token: str | None, window: TimeRange
    ) -> ChangeSet:
        """Return what changed since `sync_token`, or without one, every event in `window`."""

    def fetch_event(self, calendar_id: str, external_id: str) -> EventDetails | None:
        """Return None if the event was deleted or cancelled."""

    def create_event(self, calendar_id: str, uid: str, details: EventDetails) -> str:
        """Return the external id. Repeating the call with the same `uid` creates no duplicate."""

    def update_event(self, calendar_id: str, external_id: str, details: EventDetails) -> None: ...

    def delete_event(self, calendar_id: str, external_id: str) -> None:
        """A missing event is not an error."""


class CalendarConnector(Protocol):
    def connect(self, login: CalendarLogin) -> AbstractContextManager[CalendarSession]: ...
