from datetime import timedelta

from sqlalchemy import delete

from courlis.ai.models import AiActivity, CachedAnswer
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task

RETENTION_PERIOD = timedelta(days=90)


@celery.task(name="default.delete_old_ai_records")
def delete_old_ai_records() -> None:
    earliest_time = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(AiActivity).where(AiActivity.created_at < earliest_time))
    db.session.execute(delete(CachedAnswer).where(CachedAnswer.created_at < earliest_time))
    db.session.commit()


schedule_periodic_task("default.delete_old_ai_records", timedelta(hours=6))
