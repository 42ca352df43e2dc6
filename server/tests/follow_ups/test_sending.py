from datetime import UTC, datetime, timedelta

import pytest

from tests.follow_ups.conftest import Conversation
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.realtime import SocketRecorder
from tests.support.tasks import run_task


def test_follow_up_is_due_after_three_days_at_0930_local_time(conversation):
    assert conversation.get_follow_up()["dueAt"] == "2027-08-05T07:30:00Z"


def test_follow_up_is_due_after_the_chosen_delay(mailbox, clock):
    conversation = Conversation(mailbox, clock, generate_address(), followUpDelayDays=7)

    assert conversation.get_follow_up()["dueAt"] == "2027-08-09T07:30:00Z"


def test_delay_of_a_later_reply_reschedules_the_open_follow_up(conversation):
    conversation.send_message(
        bodyHtml="One more detail",
        sourceMessageId=conversation.message["id"],
        scheduleFollowUp=True,
        followUpDelayDays=14,
    )

    assert [item["dueAt"] for item in conversation.list_follow_ups()] == ["2027-08-16T07:30:00Z"]


def test_delay_under_three_days_is_refused(conversation):
    response = conversation.send_message(bodyHtml="", scheduleFollowUp=True, followUpDelayDays=2)

    assert response["code"] == "validation_error"


@pytest.mark.parametrize(
    ("body_html", "expected_words"),
    [
        ("Here is the quote", "Did you"),
        ("Voici le devis pour vous", "Avez-vous"),
        ("Salut, tu as le devis", "As-tu"),
    ],
)
def test_draft_follows_the_language_of_the_thread(mailbox, clock, body_html, expected_words):
    assert (
        expected_words
        in Conversation(mailbox, clock, generate_address(), body_html).get_follow_up()["draftBody"]
    )


def test_pending_follow_up_is_not_sent_without_auto_send(conversation):
    conversation.run_at_due_time()

    assert (conversation.list_states(), conversation.count_delivered_mail()) == (["pending"], 1)


def test_due_follow_up_is_announced(conversation, server_url):
    conversation.move_to_due_time()

    with SocketRecorder(server_url, conversation.client.token) as socket:
        run_task("default.announce_due_follow_ups")

        assert (
            socket.wait_for_event("followup:due")["followUpId"]
            == conversation.get_follow_up()["id"]
        )


def test_edited_follow_up_is_sent_as_a_signed_reply(conversation):
    conversation.client.patch(conversation.get_path(), json={"draftBody": "Any news?"})
    conversation.approve_follow_up()

    conversation.run_at_due_time()

    mail = list_delivered_mail(conversation.recipient)[1]
    assert mail["In-Reply-To"].strip() == conversation.message_id_header.strip()
    assert mail.get_body(["plain"]).get_content().split()[:4] == ["Any", "news?", "Studio", "Vela"]


def test_auto_send_stops_after_three_attempts(conversation):
    conversation.client.put("/api/v1/follow-up-settings", json={"autoSend": True})

    for _ in range(4):
        conversation.run_at_due_time()

    assert (conversation.list_states(), conversation.count_delivered_mail()) == (["sent"] * 3, 4)


def test_approval_on_saturday_schedules_monday_at_0800(conversation, clock):
    clock.move_to(datetime(2027, 8, 7, 12, tzinfo=UTC))

    conversation.approve_follow_up()

    assert conversation.get_follow_up()["dueAt"] == "2027-08-09T06:00:00Z"


def test_follow_up_missed_during_downtime_is_not_sent_at_night(conversation, clock):
    conversation.approve_follow_up()
    clock.move_to(datetime(2027, 8, 5, 21, tzinfo=UTC))

    conversation.run_scheduler()

    assert conversation.get_follow_up()["dueAt"] == "2027-08-06T06:00:00Z"


def test_snooze_cannot_shorten_the_three_day_gap(conversation):
    conversation.client.patch(conversation.get_path(), json={"dueAt": "2027-08-03T08:00:00Z"})

    assert conversation.get_follow_up()["dueAt"] == "2027-08-05T07:00:00Z"


def test_gap_holds_for_one_contact_across_threads(conversation, mailbox, clock):
    Conversation(mailbox, clock, conversation.recipient).approve_follow_up()
    conversation.approve_follow_up()

    conversation.run_at_due_time()

    assert conversation.count_delivered_mail() == 3


def test_follow_up_is_held_when_the_sync_fails(conversation, mailbox):
    conversation.approve_follow_up()
    mailbox.imap_host = "imap.invalid"

    conversation.run_at_due_time()

    assert (conversation.list_states(), conversation.count_delivered_mail()) == (["approved"], 1)


def test_follow_up_is_held_after_the_plan_expired(conversation, mailbox):
    conversation.approve_follow_up()
    mailbox.user.paid_until = mailbox.user.trial_ends_at = mailbox.created_at + timedelta(days=1)

    conversation.run_at_due_time()

    assert conversation.count_delivered_mail() == 1


def test_cancelled_follow_up_cannot_be_approved(conversation):
    conversation.client.post(f"{conversation.get_path()}/cancellation")

    conversation.approve_follow_up()

    assert conversation.list_states() == ["cancelled"]
