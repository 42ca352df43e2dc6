from datetime import timedelta

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Folder, FolderRole, Message
from courlis.mail.thread_actions import move_threads
from courlis.sync.mailbox_sync import sync_mailbox_now
from tests.support.provider_account import SENDER_ADDRESS, build_mail
from tests.support.queries import count_rows, get_only_row


def test_new_mail_becomes_an_unread_inbox_thread(account):
    [thread] = account.receive_mail(build_mail("Devis", "Pouvez-vous commencer lundi ?"))

    assert (thread.subject, thread.snippet) == ("Devis", "Pouvez-vous commencer lundi ?")
    assert thread.participants == [{"name": "Camille Morel", "address": SENDER_ADDRESS}]
    assert (thread.unread, thread.folder_roles) == (True, ["inbox"])


def test_folder_larger_than_a_search_window_is_read_whole(account, monkeypatch):
    monkeypatch.setattr("courlis.adapters.imap_session.SEARCH_WINDOW_SIZE", 2)

    threads = account.receive_mail(*(build_mail(str(index)) for index in range(5)))

    assert len(threads) == 5


def test_sync_leaves_mail_unread_at_the_provider(account):
    account.receive_mail(build_mail())

    assert "\\Seen" not in account.list_messages()[0]["flags"]


def test_new_mail_emits_thread_updated(account, socket):
    [thread] = account.receive_mail(build_mail())

    assert socket.wait_for_event("thread:updated") == {"threadIds": [str(thread.id)]}


def test_flags_set_at_the_provider_reach_the_thread(account):
    uid = account.add_mail(build_mail())
    account.sync_threads()

    account.set_flags(uid, ["\\Seen", "\\Flagged"])
    [thread] = account.sync_threads()

    assert (thread.unread, thread.starred) == (False, True)


def test_move_at_the_provider_keeps_the_message_id(account):
    uid = account.add_mail(build_mail())
    account.sync_threads()
    message_id = get_only_row(Message).id

    account.move_message(uid, "Archive")
    [thread] = account.sync_threads()

    assert (thread.folder_roles, get_only_row(Message).id) == (["archive"], message_id)


def test_deletion_at_the_provider_removes_the_thread(account):
    uid = account.add_mail(build_mail())
    account.sync_threads()

    account.delete_message(uid)

    assert account.sync_threads() == []


def test_message_marked_deleted_is_in_no_folder(account):
    account.add_mail(build_mail(), flags=["\\Deleted"])

    assert account.sync_threads()[0].folder_roles == []


def test_renamed_folder_keeps_its_threads(account):
    account.create_folder("Clients")
    thread_id = account.receive_mail(build_mail(), folder="Clients")[0].id

    account.call_folder_api("POST", "Clients", "/rename", {"newPath": "Customers"})
    [thread] = account.sync_threads()

    assert thread.id == thread_id
    assert [db.session.get(Folder, folder_id).name for folder_id in thread.folder_ids] == [
        "Customers"
    ]


def test_uidvalidity_change_relinks_messages_and_pending_operations(account):
    quote = build_mail("Devis")
    account.delete_message(account.add_mail(build_mail()))
    old_quote_uid = account.add_mail(quote)
    [quote_thread] = account.sync_threads()
    move_threads([quote_thread], FolderRole.TRASH)

    account.add_mail(build_mail("Facture"))
    account.call_folder_api("POST", "INBOX", "/uidvalidity", {"uids": "renumber"})
    threads = account.sync_threads()

    assert {thread.subject: thread.folder_roles for thread in threads} == {
        "Devis": ["trash"],
        "Facture": ["inbox"],
    }
    assert quote_thread in threads
    assert count_rows(Message) == 2
    assert [message["uid"] for message in account.list_messages()] == [old_quote_uid]


def test_mail_to_oneself_is_one_message_in_inbox_and_sent(account):
    mail = build_mail(sender=account.address, to=account.address)
    account.add_mail(mail)
    account.add_mail(mail, "Sent")

    for _ in range(3):
        [thread] = account.sync_threads()
        assert (thread.message_count, thread.folder_roles) == (1, ["inbox", "sent"])


def test_different_messages_with_one_message_id_are_both_kept(account, clock):
    account.receive_mail(
        *(build_mail(text=text, message_id="<scan@printer.example>") for text in ("1", "2"))
    )

    assert count_rows(Message) == 2


def test_draft_does_not_replace_the_sent_text(account, clock):
    headers = {"sender": account.address, "message_id": "<draft@studio.example>"}
    account.receive_mail(build_mail(text="Unfinished", **headers), folder="Drafts")

    threads = account.receive_mail(build_mail(text="Final", **headers), folder="Sent")

    assert {thread.snippet: thread.folder_roles for thread in threads} == {
        "Unfinished": ["drafts"],
        "Final": ["sent"],
    }


def test_message_that_the_server_refuses_does_not_stop_the_sync(account):
    uids = [account.add_mail(build_mail(subject)) for subject in ("First", "Corrupt", "Last")]
    account.add_fault(
        command="UID FETCH",
        match=rf"FETCH (\d+,)*{uids[1]}\b",
        send="$TAG NO [SERVERBUG] Corrupt\r\n",
    )

    assert {thread.subject for thread in account.sync_threads()} == {"First", "Last"}


def test_refused_text_is_fetched_by_the_next_sync(account):
    account.add_fault(command="UID FETCH", match=r"PEEK\[1\]", times=1, send="$TAG NO Error\r\n")
    account.receive_mail(build_mail(text="Bonjour"))

    assert [thread.snippet for thread in account.sync_threads()] == ["Bonjour"]


def test_empty_folder_list_deletes_nothing(account, mailbox):
    account.receive_mail(build_mail())
    account.add_fault(command="LIST", send="$TAG OK Done\r\n")

    assert not sync_mailbox_now(mailbox.id)
    assert count_rows(Message) == 1


def test_message_without_a_readable_structure_is_stored_as_text(account):
    account.add_fault(command="UID FETCH", match="BODYSTRUCTURE", send="$TAG NO Cannot parse\r\n")

    [thread] = account.receive_mail(build_mail("Devis", "Bonjour"))

    assert (thread.subject, thread.snippet) == ("Devis", "Bonjour")


def test_message_that_makes_the_parser_raise_is_kept(account):
    [thread] = account.receive_mail(b"From: " + b"(" * 5000 + b"\r\nSubject: Devis\r\n\r\nBonjour")

    assert (thread.subject, thread.snippet) == ("Devis", "Bonjour")


def test_unreadable_folder_does_not_stop_the_sync(account):
    account.add_fault(command="EXAMINE", match="Sent", send="$TAG NO [NOPERM] Denied\r\n")

    assert len(account.receive_mail(build_mail(), folder="Archive")) == 1


def test_message_moved_to_an_unreadable_folder_is_not_deleted(account):
    uid = account.add_mail(build_mail())
    account.sync_threads()
    account.add_fault(command="EXAMINE", match="Archive", send="$TAG NO [NOPERM] Denied\r\n")

    account.move_message(uid, "Archive")

    assert len(account.sync_threads()) == 1


def test_new_reply_ends_a_snooze(account):
    [thread] = account.receive_mail(build_mail(message_id="<first@client.example>"))
    thread.snoozed_until = get_current_time() + timedelta(days=1)

    account.receive_mail(build_mail(in_reply_to="<first@client.example>"))

    assert thread.snoozed_until is None


def test_older_mail_does_not_end_a_snooze(account):
    [thread] = account.receive_mail(build_mail(in_reply_to="<first@client.example>"))
    thread.snoozed_until = get_current_time() + timedelta(days=1)

    account.receive_mail(
        build_mail(message_id="<first@client.example>", date=get_current_time() - timedelta(days=3))
    )

    assert thread.snoozed_until is not None
