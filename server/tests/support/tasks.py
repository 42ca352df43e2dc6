"""Runs Celery tasks from the real Redis queues in the test's thread, under its frozen clock."""

from courlis.core.database import db
from courlis.core.task_queue import QUEUE_NAMES, celery

MAX_TASK_COUNT = 2000


def run_task(task_name, *arguments):
    db.session.commit()
    celery.tasks[task_name](*arguments)
    db.session.expire_all()


def run_queued_tasks(queue_names=QUEUE_NAMES):
    """Run tasks, and those that they enqueue, until the queues are empty."""
    db.session.commit()
    with celery.pool.acquire(block=True) as connection:
        channel = connection.default_channel
        for _ in range(MAX_TASK_COUNT):
            messages = (channel.basic_get(queue_name, no_ack=True) for queue_name in queue_names)
            message = next(filter(None, messages), None)
            if message is None:
                return
            arguments, _keyword_arguments, _options = message.decode()
            run_task(message.headers["task"], *arguments)
    raise AssertionError(f"The queues were not empty after {MAX_TASK_COUNT} tasks")
