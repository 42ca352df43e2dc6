from datetime import timedelta

import pytest

from courlis.core.clock import get_current_time
from courlis.mail.models import Message
from courlis.mailboxes.models import MailboxStatus
from courlis.sync.mailbox_sync import sync_mailbox_now
from tests.support.provider_account import build_mail
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks, run_task

OUTAGE_RESPONSE = "NO [UNAVAILABLE] Backend down"


def run_due_syncs():
    run_task("default.enqueue_due_syncs")
    run_queued_tasks()


def test_refused_password_sets_auth_error_and_stops_polling(mailbox, socket):
    mailbox.secret = "wrong password"

    run_due_syncs()

    assert (mailbox.status, mailbox.next_sync_at) == (MailboxStatus.AUTH_ERROR, None)
    assert socket.wait_for_event("sync:progress")["status"] == "auth_error"


@pytest.mark.parametrize(
    "response",
    [
        OUTAGE_RESPONSE,
        "NO [ALERT] Account exceeded command or bandwidth limits.",
        "BAD User is authenticated but not connected.",
    ],
)
def test_temporary_login_failure_is_retried(account, mailbox, clock, response):
    account.refuse_login(response)

    assert not sync_mailbox_now(mailbox.id)
    assert mailbox.status == MailboxStatus.OK
    assert mailbox.next_sync_at == get_current_time() + timedelta(seconds=10)


def test_mailbox_backs_off_for_an_hour_then_is_unreachable(account, mailbox, clock):
    account.refuse_login(OUTAGE_RESPONSE)
    delays = []

    run_due_syncs()
    while mailbox.status == MailboxStatus.OK:
        delays.append((mailbox.next_sync_at - get_current_time()).total_seconds())
        clock.shift(delays[-1])
        run_due_syncs()

    assert delays[:5] == [10, 10, 20, 40, 80]
    assert (sum(delays), mailbox.status) == (3600, MailboxStatus.UNREACHABLE)


def test_unreachable_mailbox_recovers_by_itself(mailbox):
    mailbox.status = MailboxStatus.UNREACHABLE
    mailbox.failing_since = get_current_time() - timedelta(hours=2)

    run_due_syncs()

    assert (mailbox.status, mailbox.failing_since) == (MailboxStatus.OK, None)


def test_polling_finds_mail_after_one_interval(account, clock):
    run_due_syncs()
    account.add_mail(build_mail())
    run_due_syncs()
    assert count_rows(Message) == 0

    clock.shift(timedelta(minutes=1))
    run_due_syncs()

    assert count_rows(Message) == 1


def test_inactive_mailbox_does_not_sync(account, mailbox):
    account.add_mail(build_mail())
    mailbox.is_active = False

    assert not sync_mailbox_now(mailbox.id)
    assert count_rows(Message) == 0


def test_deleted_users_mailbox_does_not_sync(account, mailbox, user):
    account.add_mail(build_mail())
    user.deleted_at = get_current_time()

    run_task("sync.sync_mailbox", mailbox.id)

    assert count_rows(Message) == 0
