from datetime import timedelta

from courlis.auth.email_codes import delete_expired_codes
from courlis.auth.passkeys import delete_expired_challenges
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task


@celery.task(name="default.purge_email_codes")
def purge_email_codes() -> None:
    delete_expired_codes()
    db.session.commit()


@celery.task(name="default.purge_passkey_challenges")
def purge_passkey_challenges() -> None:
    delete_expired_challenges()
    db.session.commit()


schedule_periodic_task("default.purge_passkey_challenges", timedelta(hours=1))
schedule_periodic_task("default.purge_email_codes", timedelta(hours=1))
