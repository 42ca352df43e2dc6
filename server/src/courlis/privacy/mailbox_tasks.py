"""Deleting the stored mail of removed mailboxes, one short transaction at a time."""

from datetime import timedelta

from sqlalchemy import delete, exists, select, update

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.crm.contacts import request_score_refresh
from courlis.mail.models import Thread
from courlis.mailboxes.models import Mailbox

THREAD_BATCH_SIZE = 500


def delete_thread_batch(mailbox: Mailbox) -> int:
    """Return the number of deleted threads."""
    thread_ids = select(Thread.id).filter_by(mailbox_id=mailbox.id).limit(THREAD_BATCH_SIZE)
    statement = delete(Thread).where(Thread.id.in_(thread_ids)).returning(Thread.id)
    return len(db.session.scalars(statement).all())


def delete_empty_mailbox(mailbox: Mailbox) -> None:
    lock_user(mailbox.user)
    db.session.delete(mailbox)
    has_removed_mailbox = exists().where(Mailbox.user_id == User.id, Mailbox.is_removed)
    db.session.execute(
        update(User).filter_by(id=mailbox.user_id).values(has_removed_mailbox=has_removed_mailbox)
    )
    request_score_refresh(mailbox.user_id)


@celery.task(name="default.delete_removed_mail")
def delete_removed_mail() -> None:
    # A mailbox that is locked by its last sync transaction is left for the next run.
    statement = select(Mailbox).where(Mailbox.is_removed).limit(1)
    mailbox = db.session.scalar(statement.with_for_update(skip_locked=True))
    if mailbox is None:
        return
    if delete_thread_batch(mailbox) < THREAD_BATCH_SIZE:
        delete_empty_mailbox(mailbox)
    enqueue_after_commit("default.delete_removed_mail")
    db.session.commit()


schedule_periodic_task("default.delete_removed_mail", timedelta(minutes=1))
