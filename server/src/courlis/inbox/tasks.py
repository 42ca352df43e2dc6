from datetime import timedelta

from sqlalchemy import select

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.mail.locks import lock_mail_storage
from courlis.mail.models import Thread
from courlis.mail.thread_actions import set_threads_unread


@celery.task(name="default.end_due_snoozes")
def end_due_snoozes() -> None:
    """Return due threads to the top of the inbox, unread."""
    now = get_current_time()
    is_due = Thread.snoozed_until <= now
    for mailbox_id in db.session.scalars(select(Thread.mailbox_id).where(is_due).distinct()).all():
        lock_mail_storage(mailbox_id)
        threads = db.session.scalars(
            select(Thread)
            .where(is_due, Thread.mailbox_id == mailbox_id)
            .with_for_update(key_share=True, skip_locked=True)
        ).all()
        for thread in threads:
            thread.snoozed_until = None
            thread.snooze_ended_at = now
        set_threads_unread(threads, unread=True)
        db.session.commit()


schedule_periodic_task("default.end_due_snoozes", timedelta(seconds=30))
