from datetime import timedelta

import pytest

from courlis.core.clock import get_current_time
from courlis.core.file_store import delete_path
from courlis.core.task_queue import celery
from courlis.mail.models import Attachment, Message, SendState
from courlis.outbound_mail.models import Delivery
from courlis.outbound_mail.rules import MAX_ATTEMPT_COUNT
from courlis.outbound_mail.send_states import set_sending
from tests.support.concurrency import run_concurrently
from tests.support.factories import generate_address
from tests.support.queries import get_only_row
from tests.support.sending import post_message, run_delivery_sweep, send_message, upload_file


def get_outbox_item(client):
    [item] = client.get("/api/v1/outbox").json["items"]
    return item


def get_outcome(client):
    item = get_outbox_item(client)
    return item["message"]["sendState"], item["failureReason"]


def sweep_an_hour_later(clock):
    clock.shift(timedelta(hours=1))
    run_delivery_sweep()


def test_drop_after_the_body_is_not_sent_again(client, mailbox, smtp_server, clock):
    smtp_server.dropped_command = "DATA"

    send_message(client, mailbox)
    sweep_an_hour_later(clock)

    assert get_outcome(client) == ("failed", "unconfirmed")
    assert len(smtp_server.envelopes) == 1


def test_drop_before_the_body_is_retried(client, mailbox, smtp_server, clock):
    smtp_server.dropped_command = "RCPT"
    send_message(client, mailbox)
    assert get_outcome(client) == ("queued", "unreachable")

    smtp_server.dropped_command = None
    sweep_an_hour_later(clock)

    assert len(smtp_server.envelopes) == 1
    assert client.get("/api/v1/outbox").json["items"] == []


def test_message_of_a_killed_worker_is_not_sent_again(client, mailbox, smtp_server, clock):
    post_message(client, mailbox)
    set_sending(get_only_row(Delivery))

    sweep_an_hour_later(clock)

    assert get_outcome(client) == ("failed", "unconfirmed")
    assert smtp_server.envelopes == []


def test_simultaneous_workers_deliver_once(client, mailbox, smtp_server):
    post_message(client, mailbox)
    delivery_id = get_only_row(Delivery).id

    run_concurrently([lambda: celery.tasks["send.deliver_message"](delivery_id)] * 4)

    assert len(smtp_server.envelopes) == 1


def test_permanent_refusal_reports_the_reply(client, mailbox, smtp_server):
    smtp_server.data_reply = "552 5.3.4 Message too big"

    send_message(client, mailbox)

    assert get_outcome(client) == ("failed", "message_refused")
    assert get_outbox_item(client)["providerReply"] == "552 5.3.4 Message too big"


def test_temporary_refusal_fails_after_the_last_attempt(client, mailbox, smtp_server, clock):
    smtp_server.data_reply = "451 4.7.1 Try again later"

    post_message(client, mailbox)
    for _ in range(MAX_ATTEMPT_COUNT):
        assert get_only_row(Message).send_state == SendState.QUEUED
        sweep_an_hour_later(clock)

    assert get_outcome(client) == ("failed", "message_refused")


def test_partly_refused_message_names_the_refused(client, mailbox, smtp_server, recipient):
    smtp_server.refused_recipients = [generate_address()]

    send_message(client, mailbox, to=[recipient, *smtp_server.refused_recipients])

    assert get_outcome(client) == ("sent", "partly_refused")
    assert get_outbox_item(client)["refusedRecipients"] == smtp_server.refused_recipients
    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[recipient]]


def test_message_fails_when_every_recipient_is_refused(client, mailbox, smtp_server, recipient):
    smtp_server.refused_recipients = [recipient]

    send_message(client, mailbox, to=[recipient])

    assert get_outcome(client) == ("failed", "recipients_refused")


def test_failed_message_is_sent_once_on_repeated_retries(client, mailbox, smtp_server):
    smtp_server.auth_refusal = "535 5.7.8 Invalid credentials"
    message_id = send_message(client, mailbox)["id"]
    assert get_outcome(client) == ("failed", "auth_failed")

    smtp_server.auth_refusal = None
    for _ in range(2):
        client.post(f"/api/v1/outbox/{message_id}/retry")
        run_delivery_sweep()

    assert len(smtp_server.envelopes) == 1


@pytest.mark.parametrize(
    ("action", "expected_state"),
    [("release", SendState.FAILED), ("acknowledgement", SendState.SENT)],
)
def test_only_a_retry_resends_an_unconfirmed_message(
    client, mailbox, smtp_server, action, expected_state
):
    smtp_server.dropped_command = "DATA"
    message_id = send_message(client, mailbox)["id"]

    client.post(f"/api/v1/outbox/{message_id}/{action}")
    run_delivery_sweep()

    assert get_only_row(Message).send_state == expected_state
    assert len(smtp_server.envelopes) == 1


def test_queued_message_fails_once_the_plan_has_expired(client, user, mailbox):
    post_message(client, mailbox)
    user.trial_ends_at = get_current_time()

    run_delivery_sweep()

    assert get_outcome(client) == ("failed", "plan_expired")


def test_message_id_rewritten_by_microsoft_is_recorded(client, mailbox, smtp_server):
    smtp_server.data_reply = "250 2.0.0 OK <AB12@eurprd01.prod.outlook.com> [Hostname=AB12]"

    send_message(client, mailbox)

    assert get_only_row(Message).rewritten_message_id == "AB12@eurprd01.prod.outlook.com"


def test_message_whose_file_is_lost_fails_visibly(client, mailbox, smtp_server):
    post_message(client, mailbox, attachments=[upload_file(client)])
    delete_path(get_only_row(Attachment).file_ref)

    run_delivery_sweep()

    assert get_outcome(client) == ("failed", "internal_error")
    assert smtp_server.envelopes == []


def test_simultaneous_withdrawal_and_delivery_have_one_outcome(client, mailbox, smtp_server):
    message_id = post_message(client, mailbox).json["id"]
    delivery_id = get_only_row(Delivery).id

    response, _ = run_concurrently(
        [
            lambda: client.post(f"/api/v1/outbox/{message_id}/withdrawal"),
            lambda: celery.tasks["send.deliver_message"](delivery_id),
        ]
    )

    assert (response.status_code, len(smtp_server.envelopes)) in [(200, 0), (409, 1)]
