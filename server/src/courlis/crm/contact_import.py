"""Importing a CSV or vCard file and reporting on every row."""

import re
import unicodedata
from collections.abc import Sequence
from itertools import islice

import charset_normalizer

from courlis.auth.models import User
from courlis.core.errors import InvalidInputError
from courlis.crm.contact_records import RecordOutcome, store_contact_records
from courlis.crm.contacts import request_score_refresh
from courlis.crm.csv_import import parse_csv
from courlis.crm.import_rows import ImportRow
from courlis.crm.import_schemas import (
    ContactField,
    ContactImportReport,
    ImportColumn,
    ImportedContact,
    SkipReason,
)
from courlis.crm.models import ContactSource
from courlis.crm.vcard_import import parse_vcards

MAX_ROW_COUNT = 50_000
SAMPLE_CONTACT_COUNT = 3
# A short file matches many legacy code pages, so the choice is among those that spreadsheets write.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
VCARD_START_PATTERN = re.compile(r"\s*BEGIN:VCARD", re.IGNORECASE)


def decode_file(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None or "\x00" in str(match):
        raise InvalidInputError("import_not_text", "file must be CSV or vCard text, not a workbook")
    return unicodedata.normalize("NFC", str(match))


def parse_file(
    text: str, column_fields: Sequence[ContactField]
) -> tuple[list[ImportColumn], list[ImportRow]]:
    columns, row_iterator = (
        ([], parse_vcards(text))
        if VCARD_START_PATTERN.match(text)
        else parse_csv(text, column_fields)
    )
    rows = list(islice(row_iterator, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError(
            "import_too_many_rows",
            f"file has more than {MAX_ROW_COUNT} rows",
            {"maxRowCount": MAX_ROW_COUNT},
        )
    if not rows:
        raise InvalidInputError("import_empty", "file has no rows")
    return columns, rows


def import_contact_file(
    user: User, content: bytes, column_fields: Sequence[ContactField]
) -> ContactImportReport:
    columns, rows = parse_file(decode_file(content), column_fields)
    usable_rows, records, skipped_rows = [], [], []
    for row in rows:
        record = row.build_record(user.country)
        if record.emails or record.phones:
            usable_rows.append(row)
            records.append(record)
        else:
            skipped_rows.append(row.describe_skip(row.get_unusable_reason()))
    sample_contacts = list(map(ImportedContact.model_validate, records[:SAMPLE_CONTACT_COUNT]))
    outcomes = [
        outcome for _, outcome in store_contact_records(user.id, records, ContactSource.MANUAL)
    ]
    skipped_rows += [
        row.describe_skip(SkipReason.DUPLICATE)
        for row, outcome in zip(usable_rows, outcomes, strict=True)
        if outcome == RecordOutcome.UNCHANGED
    ]
    request_score_refresh(user.id)
    return ContactImportReport(
        columns=columns,
        sample_contacts=sample_contacts,
        created_count=outcomes.count(RecordOutcome.CREATED),
        updated_count=outcomes.count(RecordOutcome.UPDATED),
        skipped_rows=sorted(skipped_rows, key=lambda skipped_row: skipped_row.line_number),
    )
