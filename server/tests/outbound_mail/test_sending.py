from datetime import timedelta

import pytest

from courlis.core.clock import get_current_time
from courlis.mail.models import Message, SendState, Thread
from courlis.outbound_mail.bodies import build_body_html
from courlis.outbound_mail.outgoing_message import CalendarPart, OutgoingMessage
from courlis.outbound_mail.queueing import queue_message
from tests.support.concurrency import run_concurrently
from tests.support.crm import ContactFactory
from tests.support.factories import MailboxFactory, MessageFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.queries import count_rows, get_only_row
from tests.support.sending import (
    build_message_request,
    post_message,
    run_delivery_sweep,
    send_message,
)
from tests.support.tasks import run_queued_tasks

ENCODED_LINE_BREAK = "=?utf-8?q?Hi=0D=0ABcc:_other@client.example?="


def test_message_reaches_its_recipient(client, mailbox, recipient):
    send_message(client, mailbox, to=[recipient], subject="L’offre à 1200 €")

    [mail] = list_delivered_mail(recipient)
    assert (mail["Subject"], mail["From"]) == (
        "L’offre à 1200 €",
        f"Alex Vidal <{mailbox.address}>",
    )
    assert get_only_row(Message).send_state == SendState.SENT


def test_text_alternative_keeps_link_targets(client, mailbox, recipient):
    send_message(client, mailbox, to=[recipient], tracked=False)

    [mail] = list_delivered_mail(recipient)
    assert "portfolio <https://studio.example/work>" in mail.get_body(("plain",)).get_content()


@pytest.mark.parametrize("tracked", [True, False])
def test_only_a_tracked_new_thread_is_kept_in_the_inbox(client, mailbox, tracked):
    send_message(client, mailbox, tracked=tracked)

    assert get_only_row(Thread).is_kept_in_inbox is tracked


def test_to_cc_and_bcc_get_one_identical_copy_without_a_bcc_header(client, mailbox):
    to, cc, bcc = (generate_address() for _ in range(3))

    send_message(client, mailbox, to=[to], cc=[cc, to], bcc=[bcc])

    [to_copy], [cc_copy], [bcc_copy] = map(list_delivered_mail, (to, cc, bcc))
    assert to_copy.as_bytes() == cc_copy.as_bytes() == bcc_copy.as_bytes()
    assert bcc not in to_copy.as_string()


def test_repeated_request_delivers_once(client, mailbox, recipient):
    first_result = send_message(client, mailbox, to=[recipient])

    second_result = send_message(client, mailbox, to=[recipient], id=first_result["id"])

    assert second_result["threadId"] == first_result["threadId"]
    assert len(list_delivered_mail(recipient)) == 1


def test_simultaneous_requests_with_one_id_deliver_once(client, mailbox, recipient):
    request = build_message_request(mailbox, to=[recipient])

    responses = run_concurrently([lambda: client.post("/api/v1/messages", json=request)] * 4)
    run_queued_tasks(["send"])

    assert {response.status_code for response in responses} == {201}
    assert len(list_delivered_mail(recipient)) == 1


def test_scheduled_message_is_sent_at_its_time(client, mailbox, recipient, clock):
    send_at = get_current_time() + timedelta(hours=2)
    send_message(client, mailbox, to=[recipient], sendAt=send_at.isoformat())
    run_delivery_sweep()
    assert list_delivered_mail(recipient) == []

    clock.move_to(send_at)
    run_delivery_sweep()

    assert len(list_delivered_mail(recipient)) == 1


def test_message_held_for_undo_is_sent_without_the_app(client, mailbox, recipient, clock):
    send_message(client, mailbox, to=[recipient], undoSeconds=10)
    assert list_delivered_mail(recipient) == []

    clock.shift(timedelta(seconds=10))
    run_delivery_sweep()

    assert len(list_delivered_mail(recipient)) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"subject": "Hi\r\nBcc: other@client.example"},
        {"to": ["a@client.example\r\nBcc: other@client.example"]},
        {"to": []},
        {"sendAt": "9999-12-31T23:59:59-12:00"},
        {"bodyHtml": "<div>" * 500},
    ],
)
def test_invalid_message_is_refused(client, mailbox, fields):
    assert post_message(client, mailbox, **fields).status_code == 422
    assert count_rows(Message) == 0


@pytest.mark.parametrize("subject", [ENCODED_LINE_BREAK, "é" * 300, "word " * 60 + "end"])
def test_subject_arrives_as_typed(client, mailbox, recipient, subject):
    send_message(client, mailbox, to=[recipient], subject=subject)

    [mail] = list_delivered_mail(recipient)
    assert (mail["Subject"], mail["Bcc"]) == (subject, None)


@pytest.mark.parametrize("name", ['Roy, "Paul" <x@y.example>', "Hélène\r\nBcc: x@y.example"])
def test_display_name_adds_no_recipient(client, mailbox, recipient, name):
    send_message(client, mailbox, to=[recipient], recipientNames={recipient: name})

    [mail] = list_delivered_mail(recipient)
    assert [address.addr_spec for address in mail["To"].addresses] == [recipient]
    assert mail["Bcc"] is None


def test_101_recipients_are_refused_with_the_limit(client, mailbox):
    response = post_message(client, mailbox, bcc=[generate_address() for _ in range(100)])

    assert (response.json["code"], response.json["details"]) == (
        "too_many_recipients",
        {"limit": 100},
    )


def test_expired_plan_cannot_send(client, user, mailbox):
    user.trial_ends_at = get_current_time()

    response = post_message(client, mailbox)

    assert (response.status_code, response.json["code"]) == (403, "plan_expired")


def test_mailbox_of_another_user_is_not_found(client):
    assert post_message(client, MailboxFactory()).status_code == 404


@pytest.mark.parametrize("field_name", ["id", "sourceMessageId"])
def test_message_of_another_user_is_not_found(client, mailbox, field_name):
    response = post_message(client, mailbox, **{field_name: str(MessageFactory().id)})

    assert response.status_code == 404


def deliver_outgoing_message(mailbox, recipient, **fields):
    to = [{"name": "", "address": recipient}]
    queue_message(OutgoingMessage(mailbox=mailbox, to=to, subject="Call", body_html="Hi", **fields))
    run_queued_tasks(["send"])
    return list_delivered_mail(recipient)[0]


def test_invitation_has_a_calendar_part_with_its_method(mailbox, recipient):
    calendar_part = CalendarPart("REQUEST", "BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n")

    mail = deliver_outgoing_message(mailbox, recipient, calendar_part=calendar_part)

    [part] = [part for part in mail.walk() if part.get_content_type() == "text/calendar"]
    assert (part.get_param("method"), part.get_content()) == ("REQUEST", calendar_part.content)


def test_ai_written_message_is_marked_by_a_header(mailbox, recipient):
    mail = deliver_outgoing_message(mailbox, recipient, is_ai_written=True)

    assert mail["X-AI-Generated"] == "true"


def test_text_and_signature_are_escaped():
    assert (
        build_body_html("1 < 2", "A & B")
        == "<div>1 &lt; 2</div><div><br></div><div>A &amp; B</div>"
    )


def test_bare_address_of_a_contact_gets_their_name(client, user, mailbox, recipient):
    ContactFactory(user_id=user.id, name="Nora Petit", emails=[recipient])

    send_message(client, mailbox, to=[recipient])

    assert list_delivered_mail(recipient)[0]["To"] == f"Nora Petit <{recipient}>"


def test_encrypted_message_is_listed_without_its_text_or_notice(client, mailbox):
    post_message(client, mailbox, pin="123456")

    assert client.get("/api/v1/threads").json["items"][0]["snippet"] == "Encrypted message"
