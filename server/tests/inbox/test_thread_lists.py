from datetime import timedelta

import pytest

from courlis.core.clock import get_current_time
from courlis.mail.models import MessageKind
from tests.support.factories import MailboxFactory, MessageFactory, ThreadFactory
from tests.support.queries import record_statements
from tests.support.threads import create_folder, fetch_thread_page, list_subjects


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


@pytest.mark.parametrize(
    ("view", "expected_subjects"),
    [
        (None, {"received", "starred", "tracked", "labelled"}),
        ("newsletters", {"newsletter"}),
        ("starred", {"starred"}),
        ("snoozed", {"snoozed"}),
        ("sent", {"sent", "tracked"}),
        ("archive", {"archived"}),
        ("spam", {"spam"}),
        ("trash", {"deleted"}),
    ],
)
def test_view_lists_its_threads(client, mailbox, view, expected_subjects):
    fields_by_subject = {
        "received": {},
        "starred": {"starred": True},
        "newsletter": {"is_newsletter": True},
        "snoozed": {"snoozed_until": get_current_time() + timedelta(days=1)},
        "sent": {"folder_roles": ["sent"]},
        "tracked": {"folder_roles": ["inbox", "sent"]},
        "archived": {"folder_roles": ["archive"]},
        "labelled": {"folder_roles": ["archive", "inbox"]},
        "spam": {"folder_roles": ["spam"]},
        "deleted": {"folder_roles": ["trash"], "starred": True},
    }
    for subject, fields in fields_by_subject.items():
        ThreadFactory(mailbox=mailbox, subject=subject, **fields)

    assert set(list_subjects(client, view=view)) == expected_subjects


def test_all_view_lists_every_folder(client, mailbox):
    ThreadFactory(mailbox=mailbox, subject="deleted", folder_roles=["trash"])
    ThreadFactory(mailbox=mailbox, subject="newsletter", is_newsletter=True)

    assert list_subjects(client, view="all") == ["newsletter", "deleted"]


def test_folder_id_lists_the_threads_of_that_folder(client, mailbox):
    folder = create_folder(mailbox, "Clients")
    ThreadFactory(mailbox=mailbox, subject="filed", folder_roles=[], folder_ids=[folder.id])
    ThreadFactory(mailbox=mailbox)

    assert list_subjects(client, folderId=folder.id) == ["filed"]


def test_mailbox_id_excludes_the_other_mailboxes(client, user, mailbox):
    ThreadFactory(mailbox=mailbox, subject="first")
    ThreadFactory(mailbox=MailboxFactory(user=user, is_primary=False))

    assert list_subjects(client, mailboxId=mailbox.id) == ["first"]


def test_list_excludes_threads_of_other_users(client):
    ThreadFactory()

    assert list_subjects(client, view="all") == []


def test_mailbox_id_of_another_user_returns_404(client):
    assert client.get(f"/api/v1/threads?mailboxId={MailboxFactory().id}").status_code == 404


def test_hot_filter_starts_at_a_score_of_70(client, mailbox):
    ThreadFactory(mailbox=mailbox, subject="69", intent_score=69)
    ThreadFactory(mailbox=mailbox, subject="70", intent_score=70)

    assert list_subjects(client, filter="hot") == ["70"]


def test_thread_still_awaits_a_reply_after_an_out_of_office(client, mailbox):
    thread = ThreadFactory(mailbox=mailbox)
    MessageFactory(thread=thread, sent_by_user=True, sent_at=get_past_time(hours=1))
    MessageFactory(thread=thread, kind=MessageKind.AUTO_REPLY)

    assert list_subjects(client, filter="awaitingReply") == [thread.subject]


def test_needs_reply_filter_lists_recent_mail_from_people(client, mailbox):
    MessageFactory(thread=ThreadFactory(mailbox=mailbox, subject="question"))
    MessageFactory(thread__mailbox=mailbox, kind=MessageKind.NOTIFICATION)
    MessageFactory(thread__mailbox=mailbox, sent_by_user=True)
    MessageFactory(thread__mailbox=mailbox, thread__last_message_at=get_past_time(days=31))

    assert list_subjects(client, filter="needsReply") == ["question"]


def test_cursor_continues_between_threads_with_the_same_time(client, mailbox):
    threads = ThreadFactory.create_batch(3, mailbox=mailbox, last_message_at=get_current_time())

    first_page = fetch_thread_page(client, limit=2)
    second_page = fetch_thread_page(client, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted((str(thread.id) for thread in threads), reverse=True)


def test_statement_count_is_independent_of_the_thread_count(client, mailbox):
    MessageFactory(thread__mailbox=mailbox)
    with record_statements() as expected_statements:
        fetch_thread_page(client)
    MessageFactory.create_batch(10, thread__mailbox=mailbox)

    with record_statements() as statements:
        fetch_thread_page(client)

    assert len(statements) == len(expected_statements)


def test_counts_cover_each_filter_of_the_view(client, mailbox):
    MessageFactory(thread__mailbox=mailbox, thread__unread=True)
    MessageFactory(thread__mailbox=mailbox, thread__unread=True, thread__intent_score=90)
    MessageFactory(thread__mailbox=mailbox, sent_by_user=True)
    ThreadFactory(mailbox=mailbox, unread=True, is_newsletter=True)
    ThreadFactory(mailbox=mailbox, unread=True, folder_roles=["archive"])

    assert client.get("/api/v1/thread-counts").json == {
        "unread": 2,
        "hot": 1,
        "awaitingReply": 1,
        "needsReply": 2,
        "unreadNewsletters": 1,
    }


def test_folder_list_excludes_folders_of_other_users(client, mailbox):
    create_folder(mailbox, "Clients")
    create_folder(MailboxFactory(), "Private")

    assert [item["name"] for item in client.get("/api/v1/folders").json["items"]] == ["Clients"]
