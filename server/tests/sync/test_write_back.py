import pytest
from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.models import Folder, FolderRole, PendingOperation
from courlis.mail.thread_actions import move_threads, set_threads_starred, set_threads_unread
from courlis.sync.mailbox_sync import sync_mailbox_now
from tests.support.provider_account import SENDER_ADDRESS, build_mail
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def thread(account):
    """A received message and the user's reply."""
    reply = build_mail(sender=account.address, to=SENDER_ADDRESS, in_reply_to="<1@client.example>")
    account.add_mail(reply, "Sent", ["\\Seen"])
    return account.receive_mail(build_mail(message_id="<1@client.example>"))[0]


def test_action_applies_locally_before_the_sync(account, thread):
    move_threads([thread], FolderRole.ARCHIVE)

    assert thread.folder_roles == ["archive", "sent"]
    assert account.count_messages("INBOX") == [1]


def test_action_enqueues_the_sync_that_writes_it(account, thread):
    set_threads_unread([thread], False)
    run_queued_tasks()

    assert "\\Seen" in account.list_messages()[0]["flags"]
    assert count_rows(PendingOperation) == 0


def test_star_follows_a_move_made_before_the_sync(account, thread):
    move_threads([thread], FolderRole.ARCHIVE)
    set_threads_starred([thread], True)
    account.sync_threads()

    assert "\\Flagged" in account.list_messages("Archive")[0]["flags"]


@pytest.mark.parametrize(
    ("role", "path", "expected_counts"),
    [
        (FolderRole.ARCHIVE, "Archive", [0, 1, 1]),
        (FolderRole.SPAM, "Junk", [0, 1, 1]),
        (FolderRole.TRASH, "Trash", [0, 0, 2]),
    ],
)
def test_sent_copy_leaves_sent_only_for_the_trash(account, thread, role, path, expected_counts):
    move_threads([thread], role)
    account.sync_threads()

    assert account.count_messages("INBOX", "Sent", path) == expected_counts


@pytest.mark.parametrize("role", [FolderRole.ARCHIVE, FolderRole.TRASH])
@pytest.mark.parametrize("is_synced_before_undo", [False, True])
def test_move_back_to_the_inbox_restores_both_copies(account, thread, role, is_synced_before_undo):
    move_threads([thread], role)
    if is_synced_before_undo:
        account.sync_threads()

    move_threads([thread], FolderRole.INBOX)
    account.sync_threads()

    assert thread.folder_roles == ["inbox", "sent"]
    assert account.count_messages("INBOX", "Sent", "Archive", "Trash") == [1, 1, 0, 0]


def test_move_to_a_custom_folder(account, thread):
    account.create_folder("Clients")
    account.sync_threads()

    move_threads([thread], db.session.scalar(select(Folder).filter_by(name="Clients")))
    account.sync_threads()

    assert account.count_messages("INBOX", "Clients") == [0, 1]


def test_archive_folder_is_created_when_the_provider_has_none(account, thread):
    account.delete_folder("Archive")
    account.sync_threads()

    move_threads([thread], FolderRole.ARCHIVE)
    account.sync_threads()

    assert account.count_messages("INBOX", "Archive") == [0, 1]


def test_archive_removes_a_kept_thread_from_the_inbox(account):
    [thread] = account.receive_mail(build_mail(sender=account.address), folder="Sent")
    thread.is_kept_in_inbox = True

    move_threads([thread], FolderRole.ARCHIVE)

    assert thread.folder_roles == ["sent"]


def test_outgoing_thread_returns_to_the_inbox_without_moving_its_copy(account):
    [thread] = account.receive_mail(build_mail(sender=account.address), folder="Sent")

    move_threads([thread], FolderRole.INBOX)
    account.sync_threads()

    assert thread.folder_roles == ["inbox", "sent"]
    assert account.count_messages("INBOX", "Sent") == [0, 1]


def test_refused_move_restores_the_providers_state(account, thread):
    account.add_fault(command="UID MOVE", send="$TAG NO [OVERQUOTA] Full\r\n")

    move_threads([thread], FolderRole.ARCHIVE)
    account.sync_threads()

    assert thread.folder_roles == ["inbox", "sent"]


def test_refused_move_is_reported_to_the_user(account, thread, socket):
    account.add_fault(command="UID MOVE", send="$TAG NO [OVERQUOTA] Full\r\n")

    move_threads([thread], FolderRole.ARCHIVE)
    account.sync_threads()

    assert socket.wait_for_event("mail:refused") == {"mailboxAddress": account.address}


def test_throttled_move_is_retried(account, thread):
    account.add_fault(command="UID MOVE", times=1, send="$TAG BAD Request is throttled.\r\n")
    move_threads([thread], FolderRole.ARCHIVE)

    assert not sync_mailbox_now(account.mailbox.id)
    account.sync_threads()

    assert account.count_messages("INBOX", "Archive") == [0, 1]


def test_pending_flag_survives_a_provider_change_of_another_flag(account, thread):
    set_threads_unread([thread], False)
    account.set_flags(account.list_messages()[0]["uid"], ["\\Flagged"])

    account.sync_threads()

    assert (thread.unread, thread.starred) == (False, True)
