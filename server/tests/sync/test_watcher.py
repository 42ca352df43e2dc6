from threading import Event, Thread

import pytest

from courlis.mail.models import Message
from courlis.sync.watcher import watch_mailboxes
from tests.support.concurrency import wait_until
from tests.support.factories import MailboxFactory
from tests.support.provider_account import ProviderAccount, build_mail
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks


def run_tasks_until(condition):
    def check_after_tasks():
        run_queued_tasks()
        return condition()

    return wait_until(check_after_tasks)


def list_session_numbers(account):
    sessions = account.emulator.call_api("GET", "/sessions")
    return [session["session"] for session in sessions if session["user"] == account.address]


@pytest.fixture(autouse=True)
def watcher(app, mailbox, monkeypatch):
    monkeypatch.setattr("courlis.sync.watcher.REFRESH_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr("courlis.sync.watcher.STOP_CHECK_INTERVAL_SECONDS", 0.05)
    stop_event = Event()
    thread = Thread(target=watch_mailboxes, args=(app, stop_event))
    thread.start()
    try:
        # The watcher requests one sync as soon as it is idling.
        run_tasks_until(lambda: mailbox.last_sync_at)
        yield
    finally:
        stop_event.set()
        thread.join()


def test_new_mail_of_several_mailboxes_is_synced(account):
    second_account = ProviderAccount(MailboxFactory())
    run_tasks_until(lambda: second_account.mailbox.last_sync_at)

    account.add_mail(build_mail())
    second_account.add_mail(build_mail())

    assert run_tasks_until(lambda: count_rows(Message) == 2)


def test_watcher_reconnects_after_a_dropped_connection(account):
    account.emulator.call_api("DELETE", f"/sessions/{list_session_numbers(account)[0]}")

    account.add_mail(build_mail())

    assert run_tasks_until(lambda: count_rows(Message) == 1)


def test_watcher_disconnects_from_an_inactive_mailbox(account, mailbox):
    mailbox.is_active = False

    assert run_tasks_until(lambda: not list_session_numbers(account))
