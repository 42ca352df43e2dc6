"""Contacts and deals as CSV in which no cell is a spreadsheet formula."""

import csv
from collections.abc import Iterable, Sequence
from io import TextIOWrapper
from typing import IO
from uuid import UUID

from sqlalchemy import func, select

from courlis.core.database import db
from courlis.crm.models import Contact, Deal

FORMULA_PREFIXES = ("=", "+", "-", "@")
VALUE_SEPARATOR = " ::: "
BATCH_OPTIONS = {"yield_per": 1000}


def escape_cell(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and escape_cell(text[1:]) == text else text


def write_csv(output: IO[bytes], headers: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    # Excel reads UTF-8 only after a byte order mark.
    text_output = TextIOWrapper(output, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_output, quoting=csv.QUOTE_ALL)
    writer.writerow(headers)
    writer.writerows(
        ["" if value is None else escape_cell(str(value)) for value in row] for row in rows
    )
    text_output.detach()


def write_contacts_csv(user_id: UUID, output: IO[bytes]) -> None:
    statement = select(
        Contact.name.label("Name"),
        func.array_to_string(Contact.emails, VALUE_SEPARATOR).label("Email"),
        func.array_to_string(Contact.phones, VALUE_SEPARATOR).label("Phone"),
        Contact.company.label("Company"),
        Contact.job_title.label("Job title"),
        Contact.notes.label("Notes"),
        Contact.intent_score.label("Intent score"),
        Contact.do_not_contact.label("Do not contact"),
    )
    statement = statement.where(Contact.user_id == user_id).order_by(Contact.sort_name)
    rows = db.session.execute(statement, execution_options=BATCH_OPTIONS)
    write_csv(output, list(rows.keys()), rows)


def write_deals_csv(user_id: UUID, output: IO[bytes]) -> None:
    statement = select(Deal).where(Deal.user_id == user_id).order_by(Deal.created_at)
    rows = (
        (
            deal.title,
            deal.stage,
            deal.value,
            deal.currency,
            deal.contact and deal.contact.display_name,
            deal.closed_at,
            deal.notes,
        )
        for deal in db.session.scalars(statement, execution_options=BATCH_OPTIONS)
    )
    write_csv(
        output, ("Title", "Stage", "Value", "Currency", "Contact", "Closed at", "Notes"), rows
    )
