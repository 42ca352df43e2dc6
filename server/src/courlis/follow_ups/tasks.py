from datetime import timedelta
from uuid import UUID

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.follow_ups.events import FollowUpDueEvent
from courlis.follow_ups.models import OPEN_STATES, FollowUp, FollowUpState
from courlis.follow_ups.sending import HAS_AUTO_SEND
from courlis.follow_ups.stop_rules import apply_stop_rules, lock_follow_ups


@celery.task(name="default.apply_follow_up_stop_rules")
def apply_follow_up_stop_rules(user_id: UUID) -> None:
    for follow_up in lock_follow_ups(FollowUp.user_id == user_id, FollowUp.state.in_(OPEN_STATES)):
        apply_stop_rules(follow_up)
    db.session.commit()


@celery.task(name="default.announce_due_follow_ups")
def announce_due_follow_ups() -> None:
    now = get_current_time()
    is_unannounced = FollowUp.announced_at.is_(None) | (FollowUp.announced_at < FollowUp.due_at)
    for follow_up in lock_follow_ups(
        FollowUp.state == FollowUpState.PENDING,
        FollowUp.due_at <= now,
        is_unannounced,
        ~HAS_AUTO_SEND,
    ):
        apply_stop_rules(follow_up)
        if follow_up.state == FollowUpState.PENDING and follow_up.due_at <= now:
            follow_up.announced_at = now
            emit_after_commit(
                follow_up.user_id,
                FollowUpDueEvent(follow_up_id=follow_up.id, thread_id=follow_up.thread_id),
            )
    db.session.commit()


schedule_periodic_task("default.announce_due_follow_ups", timedelta(seconds=30))
