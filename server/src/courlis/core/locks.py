"""PostgreSQL advisory locks, keyed by a name and the id of a row."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, func, select

from courlis.core.database import db


def build_lock_key(name: str, row_id: UUID) -> ColumnElement[int]:
    return func.hashtextextended(f"{name}:{row_id}", 0)


def acquire_lock(connection: Connection, name: str, row_id: UUID, *, blocking: bool) -> bool:
    """Lock until the transaction of `connection` ends, and return whether it was acquired."""
    key = build_lock_key(name, row_id)
    if blocking:
        connection.execute(select(func.pg_advisory_xact_lock(key)))
        return True
    return bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))


def acquire_transaction_lock(name: str, row_id: UUID) -> None:
    # The connection bypasses autoflush, which would take row locks before this lock.
    acquire_lock(db.session.connection(), name, row_id, blocking=True)


@contextmanager
def hold_lock(name: str, row_id: UUID, *, blocking: bool) -> Iterator[bool]:
    """Hold the lock `name` across the session's commits, and yield whether it was acquired."""
    with db.engine.begin() as connection:
        yield acquire_lock(connection, name, row_id, blocking=blocking)
