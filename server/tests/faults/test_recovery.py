"""One run of 500 messages, syncs, follow-ups and bookings under faults, then its invariants."""

import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import datetime, timedelta
from itertools import cycle

import pytest
import time_machine
from sqlalchemy import select

from courlis.calendars.models import Event
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery
from courlis.follow_ups.models import FollowUp, FollowUpState
from courlis.follow_ups.stop_rules import has_row
from courlis.mail.models import Folder, MessageLocation
from courlis.outbound_mail.models import Delivery
from tests.faults.cluster import APPLICATION_NAME, Cluster
from tests.faults.dropping_proxy import run_dropping_proxy
from tests.faults.workload import Workload
from tests.follow_ups.conftest import MONDAY_MORNING
from tests.support.concurrency import wait_until
from tests.support.factories import MailboxFactory
from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_queued_tasks, run_task

USER_COUNT = 5
FAULT_INTERVAL_SECONDS = 2
MIN_FAULT_COUNT = 20
DRAIN_TIMEOUT_SECONDS = 300


def inject_faults(cluster, futures):
    faults = cycle(
        [
            cluster.kill_worker_processes,
            cluster.terminate_database_connections,
            cluster.flush_redis,
            cluster.kill_worker_processes,
            cluster.terminate_database_connections,
            cluster.restart_redis,
        ]
    )
    for fault_count, inject_fault in enumerate(faults):
        if fault_count >= MIN_FAULT_COUNT and all(future.done() for future in futures):
            return
        time.sleep(FAULT_INTERVAL_SECONDS)
        cluster.restart_exited_workers()
        inject_fault()


def has_unattempted_work():
    return has_row(Delivery.attempt_count == 0, Delivery.due_at.is_not(None)) or has_row(
        FollowUp.state == FollowUpState.APPROVED, FollowUp.retry_at.is_(None)
    )


def wait_until_drained(cluster):
    def is_drained():
        cluster.restart_exited_workers()
        return not has_unattempted_work()

    wait_until(is_drained, DRAIN_TIMEOUT_SECONDS)


def run_under_faults(workloads, dev_settings):
    with ExitStack() as exit_stack, pytest.MonkeyPatch.context() as monkeypatch:
        offset_seconds = get_current_time().timestamp() - time_machine.escape_hatch.time.time()
        monkeypatch.setenv("CLOCK_OFFSET_SECONDS", str(offset_seconds))
        monkeypatch.setenv("PGAPPNAME", APPLICATION_NAME)
        cluster = Cluster(dev_settings, exit_stack)
        monkeypatch.undo()
        for workload in workloads:
            workload.connect(cluster)
        with ThreadPoolExecutor(USER_COUNT) as executor:
            futures = [executor.submit(workload.run) for workload in workloads]
            inject_faults(cluster, futures)
        for future in futures:
            future.result()
        wait_until_drained(cluster)


def run_delayed_retries(clock):
    """Leases and retry delays last minutes, so this part runs in the test, on a moved clock."""
    for _ in range(3):
        clock.shift(timedelta(minutes=30))
        for task_name in celery.conf.beat_schedule:
            run_task(task_name)
        run_queued_tasks(["send", "default", "sync"])


@pytest.fixture(scope="module")
def workloads(migrated_app, dev_settings, mail_emulator):
    with (
        migrated_app.app_context(),
        time_machine.travel(MONDAY_MORNING, tick=False) as clock,
        run_dropping_proxy(mail_emulator.ports.imap_tls) as imap_proxy,
        run_dropping_proxy(mail_emulator.ports.smtp_starttls) as smtp_proxy,
    ):
        mailboxes = MailboxFactory.create_batch(
            USER_COUNT, user__paid_plan="pro", imap_port=imap_proxy.port, smtp_port=smtp_proxy.port
        )
        workloads = [Workload(mailbox, clock) for mailbox in mailboxes]
        workloads[0].answered_conversation.move_to_due_time()
        for workload in workloads:
            workload.answered_conversation.deliver_reply(workload.answered_conversation.recipient)

        imap_proxy.is_dropping = smtp_proxy.is_dropping = True
        run_under_faults(workloads, dev_settings)
        imap_proxy.is_dropping = smtp_proxy.is_dropping = False
        run_delayed_retries(clock)
        yield workloads


@pytest.fixture(scope="module")
def outcomes(workloads):
    """Counts the messages by state, failure reason and number of delivered copies."""
    deliveries = {str(row.message_id): row for row in db.session.scalars(select(Delivery))}
    outcomes = Counter()
    for workload in workloads:
        copy_counts = Counter(mail["Subject"] for mail in list_delivered_mail(workload.recipient))
        for request in workload.message_requests:
            delivery = deliveries[request["id"]]
            state = delivery.message.send_state
            outcomes[state, delivery.failure_reason, copy_counts[request["subject"]]] += 1
    return outcomes


def test_no_message_is_delivered_twice(outcomes):
    assert max(copy_count for _, _, copy_count in outcomes) == 1


def test_every_message_is_sent_or_shown_as_unconfirmed(outcomes):
    assert {(state, reason) for state, reason, _ in outcomes} == {
        ("sent", None),
        ("failed", "unconfirmed"),
    }


def test_every_message_shown_as_sent_was_delivered(outcomes):
    assert outcomes["sent", None, 0] == 0


def test_no_follow_up_is_sent_after_a_reply(workloads):
    conversations = [workload.answered_conversation for workload in workloads]

    assert {conversation.count_delivered_mail() for conversation in conversations} == {1}


def test_each_unanswered_follow_up_is_sent_at_most_once(workloads):
    conversations = [item for workload in workloads for item in workload.conversations[1:]]

    assert {conversation.list_states()[0] for conversation in conversations} == {"sent"}
    assert max(conversation.count_delivered_mail() for conversation in conversations) == 2


def test_each_contested_slot_has_one_booking(workloads):
    expected_starts = [start for workload in workloads for start in workload.requested_starts]

    assert sorted(db.session.scalars(select(Event.start))) == sorted(
        map(datetime.fromisoformat, expected_starts)
    )


@pytest.mark.parametrize("folder_name", ["INBOX", "Sent"])
def test_every_mailbox_matches_its_provider(workloads, folder_name):
    for workload in workloads:
        statement = select(MessageLocation.uid).join(Folder)
        stored_uids = db.session.scalars(
            statement.where(Folder.mailbox_id == workload.mailbox.id, Folder.name == folder_name)
        )
        provider_messages = workload.provider_account.list_messages(folder_name)

        assert sorted(stored_uids) == [message["uid"] for message in provider_messages]
