from datetime import timedelta
from email.utils import format_datetime

import pytest

from courlis.core.clock import get_current_time
from courlis.mail.models import Thread
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.mail_emulator import get_mail_emulator
from tests.support.crm import list_contacts
from tests.support.factories import MailboxFactory
from tests.support.queries import get_only_row
from tests.support.tasks import run_queued_tasks

CAMILLE = "Camille Morel <camille@lenne.example>"


@pytest.fixture
def mailbox(user, clock):
    return MailboxFactory(user=user)


def sync_message(mailbox, headers, folder="INBOX", age=timedelta()):
    sent_at = get_current_time() - age
    lines = [*headers, "Subject: Quote", f"Date: {format_datetime(sent_at)}", "", "Text"]
    get_mail_emulator().add_message(
        mailbox.address, "\r\n".join(lines).encode(), folder, received_at=sent_at
    )
    assert sync_mailbox_now(mailbox.id)


def sync_answered_thread(mailbox):
    sync_message(
        mailbox,
        [f"From: {mailbox.address}", f"To: {CAMILLE}", "Message-ID: <1@a>"],
        "Sent",
        timedelta(days=1),
    )
    sync_message(mailbox, [f"From: {CAMILLE}", "In-Reply-To: <1@a>"])


def test_recipient_of_old_sent_mail_becomes_a_contact(client, mailbox):
    sync_message(
        mailbox, [f"From: {mailbox.address}", f"To: {CAMILLE}"], "Sent", timedelta(days=90)
    )

    assert [contact["name"] for contact in list_contacts(client)] == ["Camille Morel"]


@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(), 1), (timedelta(days=1), 0)])
def test_sender_becomes_a_contact_only_after_the_mailbox_was_connected(
    client, mailbox, age, expected_count
):
    sync_message(mailbox, [f"From: {CAMILLE}"], age=age)

    assert len(list_contacts(client)) == expected_count


@pytest.mark.parametrize(
    "headers",
    [
        ["From: no-reply@bank.example"],
        [f"From: {CAMILLE}", "Auto-Submitted: auto-replied"],
        [f"From: {CAMILLE}", "List-Unsubscribe: <https://lenne.example/u>"],
    ],
)
def test_automatic_mail_creates_no_contact(client, mailbox, headers):
    sync_message(mailbox, headers)

    assert list_contacts(client) == []


def test_synced_reply_raises_the_contacts_score(client, mailbox):
    sync_answered_thread(mailbox)

    assert list_contacts(client)[0]["intentScore"] == 30


def test_contact_added_later_gets_the_score_of_their_threads(client, mailbox):
    sync_answered_thread(mailbox)
    client.delete(f"/api/v1/contacts/{list_contacts(client)[0]['id']}")

    client.post("/api/v1/contacts", json={"email": "camille@lenne.example"})
    run_queued_tasks(["default"])

    assert list_contacts(client)[0]["intentScore"] == 30


def test_score_history_repeats_the_last_change(client, mailbox, clock):
    sync_answered_thread(mailbox)
    clock.shift(timedelta(days=2))

    overview = client.get(f"/api/v1/contacts/{list_contacts(client)[0]['id']}/overview").json

    assert [point["score"] for point in overview["scoreHistory"]] == [0] * 27 + [30] * 3


def test_history_lists_the_contacts_thread(client, mailbox):
    sync_answered_thread(mailbox)

    history = client.get(f"/api/v1/contacts/{list_contacts(client)[0]['id']}/history").json

    assert [(entry["kind"], entry["title"]) for entry in history["items"]] == [("thread", "Quote")]


def test_thread_added_to_the_pipeline_shows_its_contact_and_deal(client, mailbox):
    sync_message(mailbox, [f"From: {CAMILLE}"], age=timedelta(days=9))
    thread_path = f"/api/v1/threads/{get_only_row(Thread).id}"

    client.post(f"{thread_path}/deals", json={"title": "Catalogue"})

    thread = client.get(thread_path).json
    assert thread["contact"]["displayName"] == "Camille Morel"
    assert thread["deal"]["title"] == "Catalogue"


def test_insights_count_the_answered_thread(client, mailbox):
    sync_answered_thread(mailbox)

    activity = client.get("/api/v1/insights").json["mail"]

    assert (activity["answeredThreadCount"], activity["writtenThreadCount"]) == (1, 1)
