"""The ZIP file of an export. Rows are streamed, so memory does not grow with the account."""

from collections.abc import Iterator
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import Table, func, select
from sqlalchemy.orm import selectinload

from courlis.auth.models import User
from courlis.calendars.ics_writing import write_events_ics
from courlis.core.database import Base, db
from courlis.crm.csv_export import write_contacts_csv, write_deals_csv
from courlis.mail.models import Message
from courlis.mailboxes.selection import list_user_mailboxes
from courlis.privacy.archive_files import build_entry_name, write_stored_files
from courlis.privacy.mbox import write_mbox_message
from courlis.privacy.user_tables import is_exported_column, list_exported_tables, match_user_rows

# A message's row can hold 8 MB of text.
MESSAGE_BATCH_SIZE = 10
ROW_BATCH_SIZE = 200


def open_entry(archive: ZipFile, name: str) -> IO[bytes]:
    return archive.open(name, "w", force_zip64=True)


def count_user_rows(table: Table, user_id: UUID) -> int:
    statement = select(func.count()).select_from(table).where(match_user_rows(table, user_id))
    return db.session.execute(statement).scalar_one()


def write_table(archive: ZipFile, table: Table, user_id: UUID) -> Iterator[None]:
    columns = [column for column in table.columns if is_exported_column(column)]
    statement = select(*columns).where(match_user_rows(table, user_id))
    rows = db.session.execute(statement.execution_options(yield_per=ROW_BATCH_SIZE)).mappings()
    with open_entry(archive, f"data/{table.name}.json") as entry:
        entry.write(b"[")
        for index, row in enumerate(rows):
            entry.write((b",\n" if index else b"\n") + to_json(dict(row), fallback=str))
            yield
        entry.write(b"\n]\n")


def write_mailboxes(archive: ZipFile, user: User) -> Iterator[None]:
    for number, mailbox in enumerate(list_user_mailboxes(user), start=1):
        statement = (
            select(Message)
            .where(Message.mailbox_id == mailbox.id)
            .order_by(Message.sent_at)
            .options(selectinload(Message.body))
            .execution_options(yield_per=MESSAGE_BATCH_SIZE)
        )
        file_name = f"{mailbox.address.replace('@', '_')}-{number}.mbox"
        with open_entry(archive, build_entry_name("mail", file_name)) as entry:
            for message in db.session.scalars(statement):
                write_mbox_message(message, entry)
                yield


def write_entries(archive: ZipFile, user: User) -> Iterator[None]:
    """Yield after each JSON row and each mbox message."""
    for table in list_exported_tables():
        yield from write_table(archive, table, user.id)
    with open_entry(archive, "contacts.csv") as entry:
        write_contacts_csv(user.id, entry)
    with open_entry(archive, "deals.csv") as entry:
        write_deals_csv(user.id, entry)
    with open_entry(archive, "events.ics") as entry:
        write_events_ics(user.id, entry)
    write_stored_files(archive, user.id)
    yield from write_mailboxes(archive, user)


def write_archive(user: User, output: IO[bytes]) -> Iterator[float]:
    """Write the export to `output`, and yield the progress from 0 to 1 at each percent."""
    counted_tables = [*list_exported_tables(), Base.metadata.tables[Message.__tablename__]]
    step_count = sum(count_user_rows(table, user.id) for table in counted_tables)
    steps_per_percent = max(1, step_count // 100)
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for step_index, _ in enumerate(write_entries(archive, user)):
            if step_index % steps_per_percent == 0:
                yield min(1, step_index / step_count)
