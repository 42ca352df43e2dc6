"""Joining two threads when a later message shows that they are one conversation."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from courlis.core.database import Base, db
from courlis.mail.models import Thread
from courlis.mail.thread_summaries import lock_threads


def transfer_thread_rows(source: Thread, target: Thread) -> None:
    """Point every foreign key at `target`, so that features above this layer keep their rows."""
    for table in Base.metadata.sorted_tables:
        for foreign_key in table.foreign_keys:
            if foreign_key.column.table is Thread.__table__:
                column = foreign_key.parent
                db.session.execute(
                    update(table).where(column == source.id).values({column: target.id})
                )


def merge_threads(thread_ids: Collection[UUID]) -> UUID:
    """Move everything into the oldest thread and return its id. The caller refreshes them all.

    A thread stays separate if a unique constraint allows only one of two rows, so nothing is lost.
    """
    target, *sources = sorted(lock_threads(thread_ids), key=lambda thread: thread.created_at)
    for source in sources:
        try:
            with db.session.begin_nested():
                transfer_thread_rows(source, target)
        except IntegrityError:
            continue
        target.is_kept_in_inbox |= source.is_kept_in_inbox
        target.intent_score = max(target.intent_score, source.intent_score)
    return target.id
