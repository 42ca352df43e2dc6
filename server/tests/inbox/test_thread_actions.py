from datetime import timedelta
from uuid import uuid4

import pytest

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import FolderRole, MessageLocation
from courlis.mail.thread_summaries import refresh_threads
from tests.support.factories import MailboxFactory, MessageFactory, ThreadFactory
from tests.support.tasks import run_task
from tests.support.threads import create_folder, list_subjects


@pytest.fixture
def thread(mailbox):
    inbox = create_folder(mailbox, "INBOX", FolderRole.INBOX)
    message = MessageFactory(thread__mailbox=mailbox)
    db.session.add(MessageLocation(folder_id=inbox.id, uid=1, message_id=message.id))
    refresh_threads([message.thread_id])
    db.session.commit()
    return message.thread


@pytest.fixture
def expired_client(client, user):
    user.trial_ends_at = get_current_time() - timedelta(days=1)
    return client


def post_action(client, action_name, thread, **fields):
    body = {"threadIds": [thread.id], **fields}
    return client.post(f"/api/v1/thread-actions/{action_name}", json=body)


def snooze_for_one_day(client, thread):
    snoozed_until = get_current_time() + timedelta(days=1)
    return post_action(client, "snooze", thread, snoozedUntil=snoozed_until.isoformat())


def test_thread_marked_unread_is_listed_by_the_unread_filter(client, thread):
    post_action(client, "unread", thread, unread=True)

    assert list_subjects(client, filter="unread") == [thread.subject]


def test_starred_thread_is_listed_in_the_starred_view(client, thread):
    post_action(client, "star", thread, starred=True)

    assert list_subjects(client, view="starred") == [thread.subject]


@pytest.mark.parametrize("destination", ["archive", "spam", "trash"])
def test_moved_thread_changes_view(client, thread, destination):
    post_action(client, "move", thread, destination=destination)

    assert list_subjects(client) == []
    assert list_subjects(client, view=destination) == [thread.subject]


def test_thread_moves_to_a_folder_of_its_mailbox(client, mailbox, thread):
    folder = create_folder(mailbox, "Clients")

    post_action(client, "move", thread, destination=folder.id)

    assert list_subjects(client, folderId=folder.id) == [thread.subject]


def test_move_to_a_folder_of_another_mailbox_is_refused(client, user, thread):
    folder = create_folder(MailboxFactory(user=user, is_primary=False), "Clients")

    response = post_action(client, "move", thread, destination=folder.id)

    assert response.json["code"] == "folder_in_other_mailbox"


def test_action_skips_a_thread_that_no_longer_exists(client, thread):
    post_action(client, "star", thread, threadIds=[thread.id, uuid4()], starred=True)

    assert thread.starred


@pytest.mark.parametrize("action_name", ["unread", "star", "move", "snooze"])
def test_action_on_a_thread_of_another_user_returns_404(client, action_name):
    fields = {"unread": True, "starred": True, "destination": "trash", "snoozedUntil": None}

    assert post_action(client, action_name, ThreadFactory(), **fields).status_code == 404


def test_expired_plan_can_mark_as_read(expired_client, thread):
    assert post_action(expired_client, "unread", thread, unread=False).status_code == 204


def test_expired_plan_cannot_snooze(expired_client, thread):
    assert snooze_for_one_day(expired_client, thread).json["code"] == "plan_expired"


def test_expired_plan_can_cancel_a_snooze(expired_client, thread):
    assert post_action(expired_client, "snooze", thread, snoozedUntil=None).status_code == 204


def test_snoozed_thread_stays_out_of_the_inbox_until_it_is_due(client, thread, clock):
    snooze_for_one_day(client, thread)
    clock.shift(timedelta(hours=23))

    run_task("default.end_due_snoozes")

    assert list_subjects(client) == []


def test_due_thread_returns_unread_above_newer_mail(client, mailbox, thread, clock):
    snooze_for_one_day(client, thread)
    clock.shift(timedelta(hours=1))
    ThreadFactory(mailbox=mailbox, subject="Newer", unread=True)
    clock.shift(timedelta(days=1))

    run_task("default.end_due_snoozes")

    assert list_subjects(client, filter="unread") == [thread.subject, "Newer"]


def test_snooze_notifies_the_devices_of_the_user(client, thread, socket):
    snooze_for_one_day(client, thread)

    assert socket.wait_for_event("thread:updated") == {"threadIds": [str(thread.id)]}
