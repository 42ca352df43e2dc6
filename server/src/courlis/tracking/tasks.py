from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.tracking.contact_scores import update_contact_scores
from courlis.tracking.models import ThreadScore, TrackingRequest
from courlis.tracking.recording import record_pending_requests
from courlis.tracking.scores import recompute_scores

DECAY_BATCH_SIZE = 500


@celery.task(name="default.process_link_requests")
def process_link_requests(link_id: UUID) -> None:
    while record_pending_requests(link_id):
        db.session.commit()


@celery.task(name="default.enqueue_pending_tracking_requests")
def enqueue_pending_tracking_requests() -> None:
    for link_id in db.session.scalars(select(TrackingRequest.link_id).distinct()):
        process_link_requests.delay(link_id)


@celery.task(name="default.decay_intent_scores")
def decay_intent_scores() -> None:
    due_threads = select(ThreadScore.thread_id).where(
        ThreadScore.next_decay_at < get_current_time()
    )
    while thread_ids := db.session.scalars(due_threads.limit(DECAY_BATCH_SIZE)).all():
        recompute_scores(thread_ids)
        db.session.commit()


@celery.task(name="default.refresh_contact_scores")
def refresh_contact_scores(user_id: UUID) -> None:
    update_contact_scores(user_id)
    db.session.commit()


@celery.task(name="default.enqueue_contact_score_refreshes")
def enqueue_contact_score_refreshes() -> None:
    """Cover the changes that trigger no refresh, such as a deleted thread."""
    for user_id in db.session.scalars(select(User.id)):
        refresh_contact_scores.delay(user_id)


schedule_periodic_task("default.enqueue_contact_score_refreshes", timedelta(hours=12))
schedule_periodic_task("default.enqueue_pending_tracking_requests", timedelta(seconds=5))
schedule_periodic_task("default.decay_intent_scores", timedelta(minutes=10))
