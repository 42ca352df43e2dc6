import pytest

from courlis.mail.models import FolderRole, Message, Thread
from courlis.mail.thread_actions import move_threads
from tests.support.provider_account import SENDER_ADDRESS, build_mail
from tests.support.queries import count_rows


def erase_thread(client, thread):
    return client.post("/api/v1/thread-actions/erase", json={"threadIds": [thread.id]})


@pytest.mark.parametrize("path", ["Trash", "Junk"])
def test_thread_is_erased_here_and_at_the_provider(client, account, path):
    [thread] = account.receive_mail(build_mail(), folder=path)

    erase_thread(client, thread)

    assert (count_rows(Thread), account.count_messages(path)) == (0, [0])


def test_other_threads_of_the_trash_are_kept(client, account):
    threads = account.receive_mail(build_mail("Devis"), build_mail("Facture"), folder="Trash")
    expected_subject = threads[1].subject

    erase_thread(client, threads[0])

    assert [thread.subject for thread in account.sync_threads()] == [expected_subject]


def test_sent_reply_to_spam_is_kept(client, account):
    reply = build_mail(sender=account.address, to=SENDER_ADDRESS, in_reply_to="<1@client.example>")
    account.add_mail(reply, "Sent")
    [thread] = account.receive_mail(build_mail(message_id="<1@client.example>"), folder="Junk")

    erase_thread(client, thread)

    assert (count_rows(Message), account.count_messages("Junk", "Sent")) == (1, [0, 1])


def test_thread_in_the_inbox_is_kept(client, account):
    [thread] = account.receive_mail(build_mail())

    erase_thread(client, thread)

    assert (count_rows(Thread), account.count_messages("INBOX")) == (1, [1])


def test_message_that_another_client_restored_is_kept(client, account):
    uid = account.add_mail(build_mail(), "Trash")
    [thread] = account.sync_threads()
    account.move_message(uid, "INBOX", "Trash")

    erase_thread(client, thread)

    assert [thread.folder_roles for thread in account.sync_threads()] == [["inbox"]]


def test_erasure_is_refused_until_the_move_is_written(client, account):
    [thread] = account.receive_mail(build_mail())
    move_threads([thread], FolderRole.TRASH)

    response = erase_thread(client, thread)

    assert (response.json["code"], account.count_messages("INBOX")) == ("sync_pending", [1])


def test_thread_is_kept_when_the_provider_refuses(client, account):
    [thread] = account.receive_mail(build_mail(), folder="Trash")
    account.add_fault(command="UID STORE", send="$TAG NO Read-only\r\n")

    response = erase_thread(client, thread)

    assert (response.json["code"], count_rows(Thread)) == ("provider_refused", 1)
