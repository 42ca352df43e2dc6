from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from courlis.core.i18n import Locale
from courlis.core.pagination import Page
from courlis.core.schemas import OMITTED, ApiModel, RequestModel, ShortText
from courlis.crm.schemas import ContactSummary
from courlis.telephony.models import CallOutcome, CallTurn
from courlis.telephony.state import DialogueStep
from courlis.telephony.transfer_rules import TransferRule


class ReceptionistUpdate(RequestModel):
    enabled: bool = OMITTED
    phone_number: ShortText | None = OMITTED
    locale: Locale = OMITTED
    greeting: Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)] = OMITTED
    business_hours_text: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=2000)
    ] = OMITTED
    may_book: bool = OMITTED
    transfer_rules: Annotated[list[TransferRule], Field(max_length=10)] = OMITTED


class PhoneNumberResponse(ApiModel):
    number: str
    display_number: str


class PhoneNumberPage(Page[PhoneNumberResponse]):
    pass


class ReceptionistResponse(ApiModel):
    is_available: bool = Field(description="Whether the operator has configured telephony.")
    enabled: bool
    phone_number: PhoneNumberResponse | None
    locale: Locale
    disclosure: str = Field(description="The fixed sentence that opens every call.")
    greeting: str
    business_hours_text: str
    may_book: bool
    transfer_rules: list[TransferRule]


class CallAppointment(ApiModel):
    id: UUID
    start: datetime


class CallResponse(ApiModel):
    id: UUID
    from_number: str = Field(description="Empty when the caller withheld it.")
    display_number: str
    started_at: datetime
    duration_sec: int
    outcome: CallOutcome
    transcript: str
    turns: list[CallTurn]
    contact: ContactSummary | None
    appointment: CallAppointment | None
    voicemail_seconds: int = Field(description="0 without a voicemail.")
    voicemail_levels: list[int]
    voicemail_transcript: str | None = Field(description="Null while pending; empty if it failed.")


class CallPage(Page[CallResponse]):
    pass


class TrialTurnRequest(RequestModel):
    state: str | None = Field(
        default=None, description="From the last response. Null starts a call."
    )
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] = ""


class TrialTurnResponse(ApiModel):
    state: str
    step: DialogueStep
    text: str
