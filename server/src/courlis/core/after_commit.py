"""Side effects that run only once the current transaction has committed."""

import logging
from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from courlis.core.database import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after the next commit. A rollback of the transaction discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The data is committed. Periodic tasks find due rows, and clients refetch on reconnect.
            logger.exception("An after-commit callback failed")


@event.listens_for(db.session, "after_rollback")
def discard_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(CALLBACKS_KEY, None)
