from datetime import timedelta

from courlis.auth.email_codes import delete_expired_codes
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task


@celery.task(name="default.purge_email_codes")
def purge_email_codes() -> None:
    delete_expired_codes()
    db.session.commit()


schedule_periodic_task("default.purge_email_codes", timedelta(hours=1))
