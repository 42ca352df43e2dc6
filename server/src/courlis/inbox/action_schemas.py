from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from courlis.core.schemas import RequestModel

MAX_ACTION_THREAD_COUNT = 500

# A time in the past is accepted, because a queued action can arrive late.
SnoozeTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class ThreadSelection(RequestModel):
    thread_ids: list[UUID] = Field(min_length=1, max_length=MAX_ACTION_THREAD_COUNT)


class ThreadUnreadRequest(ThreadSelection):
    unread: bool


class ThreadStarRequest(ThreadSelection):
    starred: bool


class ThreadMoveRequest(ThreadSelection):
    destination: Literal["inbox", "archive", "spam", "trash"] | UUID = Field(
        description="A folder role, or the id of a folder in the threads' mailbox."
    )


class ThreadSnoozeRequest(ThreadSelection):
    snoozed_until: SnoozeTime | None = Field(description="Null cancels the snooze.")
