from datetime import timedelta

from sqlalchemy import case, func, select

from courlis.auth.models import User
from courlis.billing.rules import PLAN_LIMITS
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.selection import deactivate_excess_mailboxes


@celery.task(name="default.apply_mailbox_limits")
def apply_mailbox_limits() -> None:
    """Deactivate the mailboxes that a downgrade left over the limit."""
    max_count = case(
        *((User.paid_plan == plan, limits.mailbox_count) for plan, limits in PLAN_LIMITS.items())
    )
    users_over_limit = (
        select(User)
        .join(Mailbox)
        .where(Mailbox.is_active)
        .group_by(User.id)
        .having(func.count() > max_count)
    )
    for user in db.session.scalars(users_over_limit).all():
        deactivate_excess_mailboxes(user)
        db.session.commit()


schedule_periodic_task("default.apply_mailbox_limits", timedelta(minutes=5))
