from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from courlis.assistant_gateway.models import AssistantScope
from courlis.core.pagination import Page
from courlis.core.schemas import OMITTED, ApiModel, RequestModel, RequiredShortText

Scopes = Annotated[list[AssistantScope], Field(min_length=1, max_length=len(AssistantScope))]


class AssistantTokenCreate(RequestModel):
    label: RequiredShortText
    scopes: Scopes


class AssistantTokenUpdate(RequestModel):
    label: RequiredShortText = OMITTED
    scopes: Scopes = OMITTED


class AssistantTokenResponse(ApiModel):
    id: UUID
    label: str
    scopes: list[AssistantScope]
    last_used_at: datetime | None
    revoked: bool
    created_at: datetime


class CreatedAssistantToken(AssistantTokenResponse):
    token: str = Field(description="Returned this once. The server keeps only its hash.")
    mcp_url: str


class AssistantTokenPage(Page[AssistantTokenResponse]):
    pass
