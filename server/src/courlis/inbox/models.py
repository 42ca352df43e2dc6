"""Partial indexes, so that a page of a view costs the same whatever the size of the others."""

from sqlalchemy import Index

from courlis.inbox.views import IS_HOT, VIEW_CONDITIONS, ThreadView
from courlis.mail.models import Thread

INDEXED_CONDITIONS = {
    **{view.value: condition for view, condition in VIEW_CONDITIONS.items()},
    "hot": IS_HOT,
    "unread": Thread.unread.expression,
    "inbox_unread": VIEW_CONDITIONS[ThreadView.INBOX] & Thread.unread,
}

for name, condition in INDEXED_CONDITIONS.items():
    Index(
        f"ix_threads_{name}",
        Thread.user_id,
        Thread.listed_at,
        Thread.id,
        postgresql_where=condition,
    )
