from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, RequestModel
from courlis.mail.models import FolderRole

# "%" and "*" are the wildcards of IMAP's LIST command.
FolderName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=r"^[^%*\r\n]+$"),
]


class FolderCreate(RequestModel):
    mailbox_id: UUID
    name: FolderName


class FolderResponse(ApiModel):
    id: UUID
    mailbox_id: UUID
    name: str
    role: FolderRole | None


class FolderPage(Page[FolderResponse]):
    pass
