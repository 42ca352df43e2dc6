from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from courlis.calendars.models import CalendarStatus
from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, RequestModel, RequiredShortText
from courlis.service_interfaces.calendars import CalendarKind


def normalize_server_url(text: str) -> str:
    url = HttpUrl(text if "://" in text else f"https://{text}")
    if url.scheme != "https" or url.username or url.password:
        raise ValueError("serverUrl must be an https URL without credentials")
    return str(url)


class CaldavConnectionRequest(RequestModel):
    server_url: Annotated[RequiredShortText, AfterValidator(normalize_server_url)]
    username: RequiredShortText
    password: str = Field(min_length=1, max_length=1000, repr=False)


class CalendarConnectionUpdate(RequestModel):
    is_destination: Literal[True]


class CalendarConnectionResponse(ApiModel):
    id: UUID
    kind: CalendarKind
    account: str
    server_url: str
    is_destination: bool
    status: CalendarStatus
    last_sync_at: datetime | None


class CalendarConnectionPage(Page[CalendarConnectionResponse]):
    pass
