import pytest

from courlis.core.clock import get_current_time
from courlis.mail.models import Thread
from courlis.outbound_mail.models import Draft, Upload
from tests.support.clients import create_signed_in_client
from tests.support.factories import MessageFactory, UserFactory
from tests.support.mail_emulator import list_delivered_mail
from tests.support.queries import count_rows
from tests.support.sending import (
    build_message_request,
    post_message,
    run_delivery_sweep,
    send_message,
    upload_file,
)


def withdraw_message(client, message_id):
    return client.post(f"/api/v1/outbox/{message_id}/withdrawal")


def create_draft(client, mailbox):
    request = build_message_request(mailbox, attachments=[upload_file(client)])
    return client.post("/api/v1/drafts", json=request).json


def test_withdrawn_message_is_not_sent(client, mailbox, recipient):
    withdraw_message(client, post_message(client, mailbox, to=[recipient]).json["id"])
    run_delivery_sweep()

    assert list_delivered_mail(recipient) == []
    assert count_rows(Thread) == 0


@pytest.mark.parametrize("pin", [None, "123456"])
def test_withdrawn_reply_becomes_the_draft_that_was_written(client, mailbox, pin):
    source_id = str(MessageFactory(thread__mailbox=mailbox).id)
    response = post_message(
        client,
        mailbox,
        bodyHtml="<p>Yes</p>",
        sourceMessageId=source_id,
        attachments=[upload_file(client)],
        pin=pin,
    )

    draft = withdraw_message(client, response.json["id"]).json

    assert (draft["bodyHtml"], draft["source"]["id"]) == ("<p>Yes</p>", source_id)
    assert [attachment["name"] for attachment in draft["attachments"]] == ["Quote.pdf"]
    assert draft["encrypted"] is bool(pin)


def test_withdrawn_message_keeps_its_follow_up_delay(client, mailbox):
    response = post_message(client, mailbox, scheduleFollowUp=True, followUpDelayDays=7)

    assert withdraw_message(client, response.json["id"]).json["followUpDelayDays"] == 7


def test_repeated_withdrawal_returns_the_same_draft(client, mailbox):
    message_id = post_message(client, mailbox).json["id"]

    first_response, second_response = (withdraw_message(client, message_id) for _ in range(2))

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_sent_message_cannot_be_withdrawn(client, mailbox):
    response = withdraw_message(client, send_message(client, mailbox)["id"])

    assert (response.status_code, response.json["code"]) == (409, "already_sent")


def test_expired_plan_can_withdraw_a_message(client, user, mailbox):
    message_id = post_message(client, mailbox).json["id"]
    user.trial_ends_at = get_current_time()

    assert withdraw_message(client, message_id).status_code == 200


@pytest.mark.parametrize("action", ["withdrawal", "retry", "release", "acknowledgement"])
def test_outbox_of_another_user_is_not_found(client, mailbox, action):
    message_id = post_message(client, mailbox).json["id"]
    other_client = create_signed_in_client(UserFactory())

    assert other_client.post(f"/api/v1/outbox/{message_id}/{action}").status_code == 404


def test_saved_draft_is_listed(client, mailbox):
    draft = create_draft(client, mailbox)

    assert client.get("/api/v1/drafts").json["items"] == [draft]


def test_sending_a_draft_erases_it(client, mailbox):
    draft = create_draft(client, mailbox)

    send_message(client, mailbox, id=draft["id"], attachments=draft["attachments"])

    assert (count_rows(Draft), count_rows(Upload)) == (0, 0)


def test_deleting_a_draft_deletes_its_files(client, mailbox):
    client.delete(f"/api/v1/drafts/{create_draft(client, mailbox)['id']}")

    assert (count_rows(Draft), count_rows(Upload)) == (0, 0)
