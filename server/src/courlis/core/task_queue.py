"""The Celery application.

A task is named `<queue>.<action>`, such as `sync.sync_mailbox`, and the prefix selects its queue.
Tasks take ids and are idempotent.
"""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from courlis.core.after_commit import run_after_commit
from courlis.core.settings import Settings

QUEUE_NAMES = ("send", "sync", "ai", "default")


class AppContextTask(Task):  # type: ignore[type-arg]
    """Runs in a new Flask application context, and so in its own database session."""

    flask_app: Flask

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.flask_app.app_context():
            return self.run(*args, **kwargs)


celery = Celery("courlis", task_cls=AppContextTask)


def init_task_queue(app: Flask, settings: Settings) -> None:
    AppContextTask.flask_app = app
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            # With it, a worker that holds unacknowledged tasks exits when Redis restarts.
            # Periodic tasks find the work of a lost task in PostgreSQL.
            "ack_emulation": False,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue="default",
        task_queues={queue_name: {"routing_key": queue_name} for queue_name in QUEUE_NAMES},
        task_routes={f"{queue_name}.*": {"queue": queue_name} for queue_name in QUEUE_NAMES},
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )


def enqueue_after_commit(task_name: str, *arguments: object) -> None:
    """Queue a task by name. UUID and datetime arguments keep their type."""
    run_after_commit(lambda: celery.send_task(task_name, arguments))


def schedule_periodic_task(task_name: str, interval: timedelta) -> None:
    """Run `task_name` every `interval`. A run that is still queued at the next one is dropped."""
    celery.conf.beat_schedule[task_name] = {
        "task": task_name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }
