from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from courlis.action_proposals.models import ProposalKind, ProposalState
from courlis.core.pagination import Page
from courlis.core.schemas import OMITTED, ApiModel, LongText, RecipientAddress, RequestModel
from courlis.crm.models import DealStage
from courlis.crm.schemas import DealResponse
from courlis.outbound_mail.rules import MAX_RECIPIENT_COUNT
from courlis.outbound_mail.schemas import Subject

MAX_PENDING_COUNT = 50

Recipients = Annotated[list[RecipientAddress], Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)]
BodyText = Annotated[LongText, Field(min_length=1)]


class ProposalUpdate(RequestModel):
    to: Recipients = OMITTED
    subject: Subject = OMITTED
    body: BodyText = OMITTED
    stage: DealStage = OMITTED


class ProposalSelection(RequestModel):
    proposal_ids: list[UUID] = Field(min_length=1, max_length=MAX_PENDING_COUNT)


class ProposalResponse(ApiModel):
    id: UUID
    kind: ProposalKind
    state: ProposalState
    assistant_label: str | None
    subject: str
    thread_id: UUID | None
    from_address: str | None
    to: list[str]
    body: str
    deal: DealResponse | None
    stage: DealStage | None
    created_at: datetime


class ProposalPage(Page[ProposalResponse]):
    pass
