from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, AwareDatetime, BaseModel, Field

from courlis.auth.schemas import SixDigitCode
from courlis.core.clock import get_current_time
from courlis.core.pagination import Page
from courlis.core.schemas import (
    ApiModel,
    LongText,
    RecipientAddress,
    RequestModel,
    RequiredShortText,
)
from courlis.mail.models import Participant, SendState
from courlis.outbound_mail.models import FailureReason
from courlis.outbound_mail.rules import MAX_FOLLOW_UP_DELAY_DAYS, MIN_FOLLOW_UP_DELAY_DAYS

MAX_SCHEDULING_DISTANCE = timedelta(days=366)


def validate_send_time(send_at: datetime) -> datetime:
    """Replace a past time, which an offline phone can send, with the current one."""
    now = get_current_time()
    if send_at > now + MAX_SCHEDULING_DISTANCE:
        raise ValueError(f"sendAt must be within {MAX_SCHEDULING_DISTANCE.days} days")
    return max(send_at, now)


# The bound stops validation early; `check_recipient_count` applies the limit that users see.
RecipientList = Annotated[list[RecipientAddress], Field(max_length=1000)]
Subject = Annotated[str, Field(max_length=998, pattern=r"^[^\r\n]*$")]
FollowUpDelayDays = Annotated[int, Field(ge=MIN_FOLLOW_UP_DELAY_DAYS, le=MAX_FOLLOW_UP_DELAY_DAYS)]


class AttachmentReference(RequestModel):
    # The id of an upload, or of an attachment to forward.
    id: UUID
    is_link: bool = False


class DraftCreate(RequestModel):
    id: UUID
    mailbox_id: UUID
    to: RecipientList
    cc: RecipientList = []
    bcc: RecipientList = []
    # Display names by address.
    recipient_names: dict[str, Annotated[str, Field(max_length=200)]] = {}
    subject: Subject
    body_html: str
    attachments: list[AttachmentReference] = Field(default=[], max_length=200)
    # The message that this one answers or, with `is_forward`, forwards.
    source_message_id: UUID | None = None
    is_forward: bool = False
    includes_quote: bool = True
    tracked: bool = True
    schedule_follow_up: bool = False
    follow_up_delay_days: FollowUpDelayDays = MIN_FOLLOW_UP_DELAY_DAYS


class MessageCreate(DraftCreate):
    pin: SixDigitCode | None = None
    send_at: Annotated[AwareDatetime, AfterValidator(validate_send_time)] | None = None
    undo_seconds: int = Field(default=0, ge=0, le=30)


class QueuedMessageResponse(ApiModel):
    id: UUID
    thread_id: UUID
    subject: str
    sent_by_user: bool
    sent_at: datetime
    tracked: bool
    encrypted: bool
    send_state: SendState


class UploadRequest(BaseModel):
    file: UploadFile


class UploadQuery(RequestModel):
    # React Native percent-encodes the file name of a multipart field, and browsers do not.
    name: str = Field(min_length=1, max_length=255)


class UploadResponse(ApiModel):
    id: UUID
    name: str
    content_type: str
    size: int
    is_link: bool


class DraftSourceResponse(ApiModel):
    id: UUID
    thread_id: UUID


class DraftResponse(ApiModel):
    id: UUID
    mailbox_id: UUID
    source: DraftSourceResponse | None
    is_forward: bool
    includes_quote: bool
    to: list[Participant]
    cc: list[Participant]
    bcc: list[Participant]
    subject: str
    body_html: str
    body_text: str
    attachments: list[UploadResponse]
    schedule_follow_up: bool
    follow_up_delay_days: int
    tracked: bool
    encrypted: bool
    created_at: datetime


class DraftPage(Page[DraftResponse]):
    pass


class OutboxMessageResponse(QueuedMessageResponse):
    mailbox_id: UUID
    to: list[Participant]
    cc: list[Participant]
    bcc: list[Participant]
    snippet: str


class DeliveryResponse(ApiModel):
    message: OutboxMessageResponse
    due_at: datetime | None
    is_scheduled: bool
    failure_reason: FailureReason | None
    provider_reply: str
    refused_recipients: list[str]


class DeliveryPage(Page[DeliveryResponse]):
    pass


class AddressSuggestionQuery(RequestModel):
    q: str = Field(min_length=1, max_length=254)


class AddressSuggestionPage(Page[Participant]):
    pass


class MessageTemplateRequest(RequestModel):
    name: RequiredShortText
    subject: Subject
    body_text: Annotated[LongText, Field(min_length=1)]


class MessageTemplateResponse(ApiModel):
    id: UUID
    name: str
    subject: str
    body_text: str


class MessageTemplatePage(Page[MessageTemplateResponse]):
    pass
