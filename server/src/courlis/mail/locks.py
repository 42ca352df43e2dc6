"""PostgreSQL advisory locks on a mailbox. They end with their transaction or their process."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import func, select

from courlis.core.database import db
from courlis.core.locks import acquire_transaction_lock, build_lock_key


def lock_mail_storage(mailbox_id: UUID) -> None:
    """Serialise changes to the mailbox's folders, threads and flags until the next commit."""
    acquire_transaction_lock("storage", mailbox_id)


@contextmanager
def hold_mailbox_lock(name: str, mailbox_id: UUID, *, blocking: bool) -> Iterator[bool]:
    """Hold the lock `name` across the session's commits, and yield whether it was acquired."""
    key = build_lock_key(name, mailbox_id)
    with db.engine.begin() as connection:
        if blocking:
            connection.execute(select(func.pg_advisory_xact_lock(key)))
        yield blocking or bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))
