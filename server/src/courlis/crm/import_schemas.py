from enum import StrEnum
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import Field, WithJsonSchema

from courlis.core.schemas import ApiModel, RequestModel
from courlis.core.settings import CommaSeparated


class ContactField(StrEnum):
    NAME = "name"
    FIRST_NAME = "first_name"
    MIDDLE_NAME = "middle_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    PHONE = "phone"
    COMPANY = "company"
    JOB_TITLE = "job_title"
    NOTES = "notes"
    IGNORED = "ignored"


class SkipReason(StrEnum):
    DUPLICATE = "duplicate"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    NO_EMAIL_OR_PHONE = "no_email_or_phone"


class ContactImportUpload(RequestModel):
    file: UploadFile


class ContactImportQuery(RequestModel):
    dry_run: bool = False
    column_fields: Annotated[
        list[ContactField], CommaSeparated, WithJsonSchema({"type": "string"})
    ] = Field(
        default_factory=list, description="One ContactField per CSV column, separated by commas."
    )


class ImportColumn(ApiModel):
    header: str
    sample: str
    field: ContactField


class ImportedContact(ApiModel):
    name: str
    emails: list[str]
    phones: list[str]
    company: str


class SkippedRow(ApiModel):
    line_number: int
    reason: SkipReason
    excerpt: str


class ContactImportReport(ApiModel):
    columns: list[ImportColumn] = Field(description="Empty for a vCard file.")
    sample_contacts: list[ImportedContact]
    created_count: int
    updated_count: int
    skipped_rows: list[SkippedRow]
