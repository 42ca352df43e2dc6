from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, StringConstraints

from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, LongText, RequestModel, RequiredShortText
from courlis.letters.models import LetterStatus

MAX_LINE_LENGTH = 38
POSTCODE_AND_SPACE_LENGTH = 6

AddressLine = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_LINE_LENGTH)]
CityName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_LINE_LENGTH - POSTCODE_AND_SPACE_LENGTH
    ),
]


class PostalAddress(RequestModel):
    """An address in France."""

    company: AddressLine = ""
    name: AddressLine = Field(min_length=1)
    building: AddressLine = ""
    street: AddressLine = Field(min_length=1)
    locality: AddressLine = ""
    postcode: str = Field(pattern=r"^(0[1-9]|[1-8][0-9]|9[0-8])[0-9]{3}$")
    city: CityName


class LetterDraft(RequestModel):
    """The PDF comes from `text`, from `attachmentId`, or from a later upload."""

    recipient_address: PostalAddress
    sender_address: PostalAddress
    subject: RequiredShortText
    text: LongText = ""
    attachment_id: UUID | None = None


class LetterUpload(RequestModel):
    file: UploadFile


class LetterSubmission(RequestModel):
    cost_cents: int = Field(description="The estimate that the user confirmed.")


class LetterStatusChange(ApiModel):
    status: LetterStatus
    at: datetime


class LetterResponse(ApiModel):
    id: UUID
    reference: str
    recipient_address: PostalAddress
    sender_address: PostalAddress
    subject: str
    text: str
    page_count: int = Field(description="0 until the letter has a PDF.")
    cost_cents: int
    tariff_date: date | None
    status: LetterStatus
    status_changes: list[LetterStatusChange]
    provider_ref: str | None
    mailroom_note: str
    created_at: datetime


class LetterPage(Page[LetterResponse]):
    pass
