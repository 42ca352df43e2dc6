from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from babel.numbers import is_currency
from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from courlis.core.pagination import Page, PageQuery
from courlis.core.schemas import (
    OMITTED,
    ApiModel,
    EmailAddress,
    LongText,
    RequestModel,
    RequiredShortText,
    ShortText,
)
from courlis.crm.models import ContactSource, DealStage
from courlis.crm.rules import parse_amount


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError(f"currency must be an ISO 4217 code such as EUR, got {currency!r}")
    return currency


Amount = Annotated[
    Decimal,
    BeforeValidator(lambda value: parse_amount(str(value))),
    WithJsonSchema({"type": "string", "examples": ["1200.50", "1 200,50"]}),
]
DecimalString = Annotated[Decimal, WithJsonSchema({"type": "string"})]
CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$"), AfterValidator(validate_currency)]


class CrmRecordUpdate(RequestModel):
    notes: LongText = OMITTED
    next_action: ShortText = OMITTED
    next_action_date: date | None = OMITTED


class ContactUpdate(CrmRecordUpdate):
    """`email` and `phone` set the first item of `emails` and `phones`."""

    name: ShortText = OMITTED
    email: EmailAddress | None = OMITTED
    emails: Annotated[list[EmailAddress], Field(max_length=100)] = OMITTED
    phone: ShortText | None = OMITTED
    phones: Annotated[list[RequiredShortText], Field(max_length=100)] = OMITTED
    company: ShortText = OMITTED
    job_title: ShortText = OMITTED
    do_not_contact: bool = OMITTED


class ContactCreate(ContactUpdate):
    id: UUID = Field(default_factory=uuid4)


class ContactSort(StrEnum):
    NAME = "name"
    SCORE = "score"


class ContactListQuery(PageQuery):
    q: ShortText = ""
    sort: ContactSort = ContactSort.NAME


class ContactMergeRequest(RequestModel):
    duplicate_id: UUID


class ContactSummary(ApiModel):
    id: UUID
    display_name: str
    company: str
    email: str | None
    phone: str | None
    intent_score: int


class CrmRecordResponse(ApiModel):
    notes: str
    next_action: str
    next_action_date: date | None
    created_at: datetime
    updated_at: datetime


class ContactResponse(ContactSummary, CrmRecordResponse):
    name: str
    emails: list[str]
    phones: list[str]
    job_title: str
    created_from: ContactSource
    do_not_contact: bool
    bounced_emails: list[str]


class ContactPage(Page[ContactResponse]):
    pass


class DealUpdate(CrmRecordUpdate):
    title: RequiredShortText = OMITTED
    value: Amount = OMITTED
    currency: CurrencyCode = OMITTED
    contact_id: UUID | None = OMITTED
    stage: DealStage = OMITTED
    position: Annotated[int, Field(ge=0, description="A new stage defaults to 0.")] = OMITTED


class DealCreate(DealUpdate):
    id: UUID = Field(default_factory=uuid4)
    title: RequiredShortText


class DealListQuery(PageQuery):
    stage: DealStage | None = None
    contact_id: UUID | None = None


class DealResponse(CrmRecordResponse):
    id: UUID
    title: str
    value: DecimalString
    currency: str
    stage: DealStage
    position: int
    closed_at: datetime | None
    contact_id: UUID | None
    contact: ContactSummary | None
    thread_id: UUID | None


class DealPage(Page[DealResponse]):
    pass
