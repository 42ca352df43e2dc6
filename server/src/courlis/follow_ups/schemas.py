from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from courlis.core.pagination import Page, PageQuery
from courlis.core.schemas import OMITTED, ApiModel, LongText, RequestModel
from courlis.follow_ups.models import CancelReason, DraftAuthor, FollowUpState
from courlis.follow_ups.rules import MIN_GAP
from courlis.outbound_mail.schemas import FollowUpDelayDays

MAX_DUE_TIME = datetime(2100, 1, 1, tzinfo=UTC)


class FollowUpListQuery(PageQuery):
    thread_id: UUID | None = None
    is_open: bool | None = Field(default=None, description="Pending or approved.")


class FollowUpCreate(RequestModel):
    thread_id: UUID
    delay_days: FollowUpDelayDays = MIN_GAP.days


class FollowUpUpdate(RequestModel):
    """`dueAt` moves to the next time that the sending rules allow."""

    draft_body: Annotated[LongText, StringConstraints(strip_whitespace=True, min_length=1)] = (
        OMITTED
    )
    due_at: Annotated[AwareDatetime, Field(lt=MAX_DUE_TIME)] = OMITTED


class FollowUpResponse(ApiModel):
    id: UUID
    thread_id: UUID
    subject: str
    recipient_name: str
    attempt: int
    state: FollowUpState
    cancel_reason: CancelReason | None
    due_at: datetime
    sent_at: datetime | None
    draft_body: str
    draft_author: DraftAuthor


class FollowUpPage(Page[FollowUpResponse]):
    pass


class FollowUpSettingsBody(RequestModel):
    auto_send: bool
