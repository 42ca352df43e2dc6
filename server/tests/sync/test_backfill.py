from collections import Counter
from functools import partial

import pytest
from sqlalchemy import delete, select, update

from courlis.core.database import db
from courlis.mail.models import Message, MessageBody, Thread
from courlis.mailboxes.models import Mailbox, MailboxStatus
from courlis.sync.mailbox_sync import sync_mailbox_now
from courlis.sync.message_contents import insert_contents
from courlis.sync.models import BackfillBatch
from courlis.sync.tasks import backfill_mailbox
from dev.storage import delete_redis_keys
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.provider_account import build_mail
from tests.support.queries import count_rows, get_only_row, record_statements
from tests.support.tasks import run_queued_tasks, run_task

MESSAGE_COUNT = 9
FIRST_BATCH_COUNT = 2


@pytest.fixture(autouse=True)
def started_sync(account, mailbox, small_batches):
    """One conversation, of which only the first batch is stored."""
    for index in range(MESSAGE_COUNT):
        headers = {
            "message_id": f"<{index + 1}@client.example>",
            "in_reply_to": f"<{index}@client.example>",
        }
        account.add_mail(build_mail(str(index), **headers))
    run_task("sync.sync_mailbox", mailbox.id)


def test_newest_messages_are_stored_first(mailbox):
    assert set(db.session.scalars(select(Message.subject))) == {"7", "8"}
    assert mailbox.status == MailboxStatus.SYNCING
    assert (mailbox.synced_message_count, mailbox.total_message_count) == (2, MESSAGE_COUNT)


def test_backfill_reports_progress_until_the_mailbox_is_ok(socket):
    run_queued_tasks()

    wait_until(
        lambda: any(event["status"] == "ok" for event in socket.list_payloads("sync:progress"))
    )
    counts = [event["syncedMessageCount"] for event in socket.list_payloads("sync:progress")]
    assert counts[-4:] == [4, 6, 8, 9]


def test_parallel_batches_build_one_thread(mailbox):
    run_concurrently([partial(backfill_mailbox, mailbox.id, index) for index in range(3)])

    assert get_only_row(Thread).message_count == MESSAGE_COUNT
    assert mailbox.status == MailboxStatus.OK


def test_concurrent_syncs_wait_for_each_other(mailbox):
    results = run_concurrently([partial(sync_mailbox_now, mailbox.id)] * 3)

    assert (results, count_rows(Message)) == ([True] * 3, MESSAGE_COUNT)


def test_backfill_resumes_after_its_tasks_are_lost(mailbox, dev_settings):
    delete_redis_keys(dev_settings)

    run_task("sync.sync_mailbox", mailbox.id)
    run_queued_tasks()

    assert count_rows(Message) == MESSAGE_COUNT


def test_backfill_resumes_after_a_dropped_connection(account):
    account.add_fault(command="UID FETCH", close=True)
    run_queued_tasks()
    account.clear_faults()

    assert account.sync_threads()[0].message_count == MESSAGE_COUNT


def test_uidvalidity_change_during_the_backfill_loses_nothing(account):
    account.call_folder_api("POST", "INBOX", "/uidvalidity", {"uids": "shuffle", "seed": 1})
    run_queued_tasks()

    assert account.sync_threads()[0].message_count == MESSAGE_COUNT


def test_backfill_task_leaves_later_batches_to_the_next_task(mailbox, monkeypatch):
    monkeypatch.setattr("courlis.sync.backfill.ROUND_SECONDS", 0)

    run_task("sync.backfill_mailbox", mailbox.id, 0)

    assert count_rows(Message) == FIRST_BATCH_COUNT + 2


def test_batch_of_several_chunks_is_stored_whole(account, monkeypatch):
    monkeypatch.setattr("courlis.sync.downloads.MAX_CHUNK_BYTES", 1)

    run_queued_tasks()

    assert count_rows(Message) == count_rows(MessageBody) == MESSAGE_COUNT


def test_backfill_reads_each_batch_from_its_own_folder(account):
    for index in range(5):
        account.add_mail(build_mail(f"Archived {index}"), "Archive")

    threads = account.sync_threads()

    assert Counter(role for thread in threads for role in thread.folder_roles) == {
        "inbox": 1,
        "archive": 5,
    }


def test_message_refused_during_the_backfill_is_fetched_later(account):
    account.add_fault(command="UID FETCH", match=r"FETCH (\d+,)*3\b", send="$TAG NO Error\r\n")
    run_queued_tasks()
    assert count_rows(Message) == MESSAGE_COUNT - 1
    account.clear_faults()

    assert account.sync_threads()[0].message_count == MESSAGE_COUNT


def execute_after_each_chunk(monkeypatch, statement):
    """Commit `statement` on another connection once a chunk's contents are inserted."""

    def insert_contents_and_execute(mailbox, chunk):
        messages = insert_contents(mailbox, chunk)
        with db.engine.begin() as connection:
            connection.execute(statement)
        return messages

    monkeypatch.setattr("courlis.sync.backfill.insert_contents", insert_contents_and_execute)


def test_batch_deleted_during_its_download_stores_nothing(monkeypatch):
    execute_after_each_chunk(monkeypatch, delete(BackfillBatch))

    run_queued_tasks()

    assert count_rows(Message) == count_rows(MessageBody) == FIRST_BATCH_COUNT


def test_mailbox_deactivated_during_a_download_stores_nothing(mailbox, monkeypatch):
    execute_after_each_chunk(monkeypatch, update(Mailbox).values(is_active=False))

    assert not sync_mailbox_now(mailbox.id)
    assert count_rows(Message) == count_rows(MessageBody) == FIRST_BATCH_COUNT


def test_removed_mailbox_ends_its_backfill(client, mailbox):
    client.delete(f"/api/v1/mailboxes/{mailbox.id}")

    run_queued_tasks()

    assert count_rows(Message) == 0


def test_sync_with_no_change_reads_no_location(account, mailbox):
    run_queued_tasks()
    account.add_fault(command=["UID SEARCH", "UID FETCH"], close=True)

    with record_statements() as statements:
        assert sync_mailbox_now(mailbox.id)

    assert not any("FROM message_locations" in statement for statement in statements)
