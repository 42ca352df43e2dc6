from datetime import timedelta

from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.notifications.tracking_alerts import (
    send_pending_event_alerts,
    send_pending_hot_lead_alerts,
)


@celery.task(name="default.send_tracking_alerts")
def send_tracking_alerts() -> None:
    send_pending_event_alerts()
    send_pending_hot_lead_alerts()
    db.session.commit()


schedule_periodic_task("default.send_tracking_alerts", timedelta(seconds=10))
