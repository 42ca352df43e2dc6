"""The self-hosted tools that a user connects. Every write is safe to repeat."""

from collections.abc import Iterator
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from http import HTTPStatus
from typing import Protocol
from uuid import UUID

from courlis.core.errors import ApiError


class IntegrationKind(StrEnum):
    TWENTY = "crm_a"
    ESPOCRM = "crm_b"
    NOTES = "notes"
    DRIVE = "drive"


class ConnectorFailure(StrEnum):
    UNREACHABLE = "integration_unreachable"
    THROTTLED = "integration_throttled"
    UNAUTHORIZED = "integration_unauthorized"
    # The tool refused this request or record, or is not the expected product.
    REJECTED = "integration_rejected"
    FULL = "integration_full"


class ConnectorError(ApiError):
    def __init__(self, failure: ConnectorFailure, message: str) -> None:
        super().__init__(HTTPStatus.FAILED_DEPENDENCY, failure, message)
        self.failure = failure


@dataclass(frozen=True)
class ConnectorLogin:
    kind: IntegrationKind
    url: str
    username: str
    secret: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class CrmPerson:
    first_name: str
    last_name: str
    email: str
    phone: str
    company: str = ""
    job_title: str = ""


@dataclass(frozen=True, kw_only=True)
class CrmDeal:
    title: str
    value: Decimal
    currency: str
    # A value of DealStage.
    stage: str
    close_date: date
    remote_person_id: str | None


@dataclass(frozen=True)
class DriveEntry:
    name: str
    is_directory: bool
    size: int


class Connector(Protocol):
    def verify_access(self) -> None: ...


class CrmConnector(Connector, Protocol):
    def list_people(self, changed_since: datetime | None) -> Iterator[dict[str, CrmPerson]]:
        """Yield pages of people by remote id."""

    def save_person(self, local_id: UUID, remote_id: str | None, person: CrmPerson) -> str:
        """Create or update the record and return its remote id. Empty fields are not sent."""

    def save_deal(self, local_id: UUID, remote_id: str | None, deal: CrmDeal) -> str: ...


class NotesConnector(Connector, Protocol):
    def save_note(self, title: str, content: str) -> None: ...


class DriveConnector(Connector, Protocol):
    def list_directory(self, path: str) -> list[DriveEntry]: ...

    def read_file(self, path: str, max_bytes: int) -> bytes:
        """Return the first `max_bytes` of the file."""

    def add_file(self, name: str, content: bytes) -> str:
        """Store `content` without replacing any file, and return its path."""


class ConnectorFactory(Protocol):
    def open_crm(self, login: ConnectorLogin) -> AbstractContextManager[CrmConnector]: ...

    def open_notes(self, login: ConnectorLogin) -> AbstractContextManager[NotesConnector]: ...

    def open_drive(self, login: ConnectorLogin) -> AbstractContextManager[DriveConnector]: ...
