"""The user's stored files in an export. Encrypted ones are written decrypted."""

import shutil
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import Table, select
from werkzeug.utils import secure_filename

from courlis.core.database import db
from courlis.core.file_store import get_file_system, open_file
from courlis.outbound_mail.models import Upload
from courlis.privacy.user_tables import list_exported_tables, match_user_rows
from courlis.secure_messages.content import read_content
from courlis.secure_messages.encrypted_files import ENCRYPTED_FILE_CATEGORY, read_encrypted_file
from courlis.secure_messages.models import SecureMessage

MAX_FILE_NAME_LENGTH = 100


def build_entry_name(directory: str, file_name: str) -> str:
    return f"{directory}/{secure_filename(file_name)[-MAX_FILE_NAME_LENGTH:] or 'file'}"


def write_table_files(archive: ZipFile, user_id: UUID, table: Table) -> None:
    """Write each file under `files/<its reference>/`, by which the row's JSON names it.

    The file's name is the row's `name`, or else `file_name` in the column's `info`.
    """
    for column in [column for column in table.columns if column.name.endswith("_ref")]:
        statement = select(table).where(
            match_user_rows(table, user_id),
            column.startswith(f"{user_id}/"),
            ~column.startswith(f"{user_id}/{ENCRYPTED_FILE_CATEGORY}/"),
        )
        for row in db.session.execute(statement.execution_options(yield_per=100)).mappings():
            file_ref = row[column.name]
            # The user can delete a file while the export runs.
            if not get_file_system().exists(file_ref):
                continue
            entry_name = build_entry_name(
                f"files/{file_ref}", row.get("name") or column.info.get("file_name", "")
            )
            with open_file(file_ref) as stored_file, archive.open(entry_name, "w") as entry:
                shutil.copyfileobj(stored_file, entry)


def write_uploads(archive: ZipFile, user_id: UUID) -> None:
    for upload in db.session.scalars(select(Upload).filter_by(user_id=user_id)):
        archive.writestr(
            build_entry_name(f"files/{upload.file_ref}", upload.name),
            read_encrypted_file(upload.file_ref, upload.content_key),
        )


def write_secure_messages(archive: ZipFile, user_id: UUID) -> None:
    for secure_message in db.session.scalars(select(SecureMessage).filter_by(user_id=user_id)):
        directory = f"secure-messages/{secure_message.message_id}"
        content = read_content(secure_message)
        archive.writestr(f"{directory}/message.html", f'<meta charset="utf-8">{content.body_html}')
        for number, attachment in enumerate(content.attachments, start=1):
            archive.writestr(
                build_entry_name(f"{directory}/{number}", attachment.name),
                read_encrypted_file(attachment.file_ref, secure_message.content_key),
            )


def write_stored_files(archive: ZipFile, user_id: UUID) -> None:
    for table in list_exported_tables():
        write_table_files(archive, user_id, table)
    write_uploads(archive, user_id)
    write_secure_messages(archive, user_id)
