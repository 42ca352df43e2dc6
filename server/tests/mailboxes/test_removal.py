from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.models import Message, Thread
from courlis.mailboxes.models import Mailbox
from courlis.privacy import mailbox_tasks
from dev.seed.demo_account import create_demo_account
from tests.support.clients import create_signed_in_client
from tests.support.factories import MailboxFactory, MessageFactory, generate_address
from tests.support.queries import count_rows, get_only_row
from tests.support.tasks import run_queued_tasks, run_task

MAIL_LIST_PATHS = [
    "/mailboxes",
    "/folders",
    "/threads?view=all",
    "/threads?q=devis",
    "/thread-counts",
    "/follow-ups",
    "/outbox",
    "/drafts",
    "/tracking/events",
    "/briefing",
    "/action-proposals",
    "/insights",
    "/privacy-summary",
]


def remove_mailbox(client, mailbox_id):
    assert client.delete(f"/api/v1/mailboxes/{mailbox_id}").status_code == 204


def fetch_mail_lists(client):
    responses = {path: client.get(f"/api/v1{path}") for path in MAIL_LIST_PATHS}
    assert [path for path, response in responses.items() if response.status_code != 200] == []
    return {path: response.json for path, response in responses.items()}


def test_removing_the_primary_mailbox_promotes_another(client, user, mailbox):
    other_mailbox = MailboxFactory(user=user, is_primary=False)

    remove_mailbox(client, mailbox.id)

    assert other_mailbox.is_primary


def test_lists_are_the_same_before_and_after_the_rows_are_deleted(app):
    client = create_signed_in_client(create_demo_account(generate_address("studio.example")))
    for mailbox in client.get("/api/v1/mailboxes").json["items"]:
        remove_mailbox(client, mailbox["id"])
    lists_before_deletion = fetch_mail_lists(client)

    run_task("default.delete_removed_mail")
    run_queued_tasks(["default"])

    assert count_rows(Mailbox) == 0
    assert fetch_mail_lists(client) == lists_before_deletion


def test_mail_of_another_mailbox_stays_listed(client, user, mailbox):
    MessageFactory(thread__mailbox=mailbox)
    kept_message = MessageFactory(thread__mailbox__user=user)

    remove_mailbox(client, mailbox.id)

    items = client.get("/api/v1/threads").json["items"]
    assert [item["id"] for item in items] == [str(kept_message.thread_id)]


def test_thread_of_a_removed_mailbox_is_not_found(client, mailbox):
    message = MessageFactory(thread__mailbox=mailbox)

    remove_mailbox(client, mailbox.id)

    assert client.get(f"/api/v1/threads/{message.thread_id}").status_code == 404


def test_task_deletes_more_mail_than_one_batch(client, user, mailbox, monkeypatch):
    monkeypatch.setattr(mailbox_tasks, "THREAD_BATCH_SIZE", 2)
    MessageFactory.create_batch(5, thread__mailbox=mailbox)

    remove_mailbox(client, mailbox.id)
    run_queued_tasks()

    assert [count_rows(model) for model in (Mailbox, Thread, Message)] == [0, 0, 0]
    assert not user.has_removed_mailbox


def test_removal_does_not_wait_for_a_running_sync(client, mailbox):
    with db.engine.begin() as sync_connection:
        sync_connection.execute(select(Mailbox.id).with_for_update(read=True, key_share=True))

        remove_mailbox(client, mailbox.id)

    assert mailbox.is_removed


def test_address_can_be_connected_again_before_the_deletion(client, mailbox, mail_emulator):
    remove_mailbox(client, mailbox.id)

    request = mail_emulator.build_mailbox_request(mailbox.address)
    new_mailbox_id = client.post("/api/v1/mailboxes", json=request).json["id"]
    run_queued_tasks()

    assert str(get_only_row(Mailbox).id) == new_mailbox_id
