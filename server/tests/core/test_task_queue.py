from datetime import timedelta

from courlis.auth.email_codes import issue_email_code
from courlis.auth.models import EmailCode
from courlis.core.task_queue import QUEUE_NAMES, celery, enqueue_after_commit
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks


def test_enqueued_task_runs_from_its_queue(app, clock):
    issue_email_code("alex@studio.example")
    clock.shift(timedelta(hours=1))
    enqueue_after_commit("default.purge_email_codes")

    run_queued_tasks(["default"])

    assert count_rows(EmailCode) == 0


def test_every_task_name_starts_with_a_queue_name(app):
    prefixes = {task_name.partition(".")[0] for task_name in celery.tasks}

    assert prefixes - {"celery"} <= set(QUEUE_NAMES)


def test_every_periodic_task_is_registered(app):
    assert {"default.purge_email_codes"} <= set(celery.conf.beat_schedule) <= set(celery.tasks)
