"""Which rows belong to a user and which columns they can export, read from the metadata.

A new table is covered as soon as cascading foreign keys lead from it to `users`.
"""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import Column, ColumnElement, ForeignKey, LargeBinary, Table, or_, select

from courlis.core.database import Base
from courlis.core.encryption import EncryptedText

USERS_TABLE_NAME = "users"
# These hold credentials of operations in progress, the search index or the export itself.
UNEXPORTED_TABLE_NAMES = {
    "data_exports",
    # The mbox files hold these.
    "message_bodies",
    "oauth_access_tokens",
    "oauth_flows",
    "passkey_challenges",
    "search_entries",
    "socket_connections",
}
SECRET_COLUMN_PATTERN = re.compile(r"(^|_)(token|secret|password|hash)$")
# Encrypted columns that hold the user's own text, not a credential.
ENCRYPTED_CONTENT_COLUMNS = {"drafts.body_html"}


def list_owner_keys(table: Table) -> list[ForeignKey]:
    """Return the foreign keys through which deleting a user deletes rows of `table`."""
    cascading_keys = [
        key
        for key in table.foreign_keys
        if key.ondelete == "CASCADE" and key.column.table is not table
    ]
    direct_keys = [key for key in cascading_keys if key.column.table.name == USERS_TABLE_NAME]
    return direct_keys or [key for key in cascading_keys if is_user_table(key.column.table)]


def is_user_table(table: Table) -> bool:
    return table.name == USERS_TABLE_NAME or bool(list_owner_keys(table))


def match_user_rows(table: Table, user_id: UUID) -> ColumnElement[bool]:
    if table.name == USERS_TABLE_NAME:
        return table.c.id == user_id
    first_condition, *other_conditions = (
        key.parent.in_(select(key.column).where(match_user_rows(key.column.table, user_id)))
        for key in list_owner_keys(table)
    )
    return or_(first_condition, *other_conditions)


def list_exported_tables() -> list[Table]:
    return [
        table
        for table in Base.metadata.sorted_tables
        if is_user_table(table) and table.name not in UNEXPORTED_TABLE_NAMES
    ]


def is_exported_column(column: Column[Any]) -> bool:
    if isinstance(column.type, EncryptedText):
        return f"{column.table.name}.{column.name}" in ENCRYPTED_CONTENT_COLUMNS
    if isinstance(column.type, LargeBinary):
        return False
    return not SECRET_COLUMN_PATTERN.search(column.name)
