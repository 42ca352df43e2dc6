from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, LongText, RequestModel, ShortText
from courlis.integrations.models import IntegrationStatus
from courlis.service_interfaces.connectors import ConnectorFailure, IntegrationKind


def validate_drive_path(path: str) -> str:
    if ".." in path.split("/"):
        raise ValueError("path must not contain ..")
    return path.strip("/")


DrivePath = Annotated[str, Field(max_length=2000), AfterValidator(validate_drive_path)]


class IntegrationRequest(RequestModel):
    kind: IntegrationKind
    url: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, max_length=500, pattern=r"^https://[^\s/@?#]+(/[^\s?#]*)?$"
        ),
    ]
    username: ShortText = ""
    secret: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=4000, pattern=r"^[ -~]+$")
    ]


class IntegrationResponse(ApiModel):
    id: UUID
    kind: IntegrationKind
    url: str
    username: str
    status: IntegrationStatus
    failure: ConnectorFailure | None
    last_sync_at: datetime | None
    rejected_record_count: int


class IntegrationPage(Page[IntegrationResponse]):
    pass


class NoteRequest(RequestModel):
    thread_id: UUID
    summary: LongText = Field(default="", description="Saved in place of the thread's messages.")


class DriveSaveRequest(RequestModel):
    attachment_id: UUID


class DriveLocation(RequestModel):
    path: DrivePath


class DriveEntryResponse(ApiModel):
    name: str
    is_directory: bool
    size: int


class DriveEntryPage(Page[DriveEntryResponse]):
    pass
