"""PostgreSQL advisory locks, keyed by a name and the id of a row."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from courlis.core.database import db


def build_lock_key(name: str, row_id: UUID) -> ColumnElement[int]:
    return func.hashtextextended(f"{name}:{row_id}", 0)


def acquire_transaction_lock(name: str, row_id: UUID) -> None:
    lock_statement = select(func.pg_advisory_xact_lock(build_lock_key(name, row_id)))
    # The connection bypasses autoflush, which would take row locks before this lock.
    db.session.connection().execute(lock_statement)


@contextmanager
def hold_lock(name: str, row_id: UUID, *, blocking: bool) -> Iterator[bool]:
    """Hold the lock `name` across the session's commits, and yield whether it was acquired."""
    key = build_lock_key(name, row_id)
    with db.engine.begin() as connection:
        if blocking:
            connection.execute(select(func.pg_advisory_xact_lock(key)))
        yield blocking or bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))
