import logging
from datetime import timedelta

from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ServiceUnavailableError
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.letters.mailroom import dispatch_letter
from courlis.letters.models import RegisteredLetter

RETRY_DELAY = timedelta(minutes=5)

logger = logging.getLogger(__name__)


@celery.task(name="default.dispatch_letters")
def dispatch_letters() -> None:
    next_due_letter = (
        select(RegisteredLetter)
        .where(
            RegisteredLetter.dispatch_due_at <= get_current_time(),
            RegisteredLetter.user.has(User.deleted_at.is_(None)),
        )
        .with_for_update(skip_locked=True)
        .limit(1)
    )
    while letter := db.session.scalar(next_due_letter):
        try:
            dispatch_letter(letter)
            letter.dispatch_due_at = None
        except ServiceUnavailableError as error:
            logger.warning("The dispatch of letter %s will be retried: %s", letter.id, error)
            letter.dispatch_due_at = get_current_time() + RETRY_DELAY
        db.session.commit()


schedule_periodic_task("default.dispatch_letters", timedelta(minutes=1))
