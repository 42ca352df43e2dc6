"""PostgreSQL advisory locks, keyed by a name and the id of a row."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from courlis.core.database import db


def build_lock_key(name: str, row_id: UUID) -> ColumnElement[int]:
    return func.hashtextextended(f"{name}:{row_id}", 0)


def acquire_transaction_lock(name: str, row_id: UUID) -> None:
    lock_statement = select(func.pg_advisory_xact_lock(build_lock_key(name, row_id)))
    # The connection bypasses autoflush, which would take row locks before this lock.
    db.session.connection().execute(lock_statement)
