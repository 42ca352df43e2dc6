from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.calendars import build_ics, create_event, list_events
from tests.support.factories import MailboxFactory, generate_address
from tests.support.provider_account import ProviderAccount, build_mail
from tests.support.tasks import run_queued_tasks, run_task

LATER_TIMES = {"start": "2027-03-05T09:00:00Z", "end": "2027-03-05T10:00:00Z"}


@pytest.fixture
def account(user):
    return ProviderAccount(MailboxFactory(user=user))


@pytest.fixture
def event(client, account):
    return create_event(client, attendeeEmail=generate_address())


@pytest.fixture
def receive_reply(account, event, clock):
    def deliver_reply(status="ACCEPTED", sender=None, method="REPLY", **overrides):
        clock.shift(timedelta(minutes=1))
        properties = {
            "UID": UUID(event["id"]).hex,
            f"ATTENDEE;PARTSTAT={status}": f"mailto:{event['attendeeEmail']}",
        }
        content = build_ics(properties | overrides, method=method)
        mail = build_mail(sender=sender or event["attendeeEmail"])
        mail.add_alternative(content.decode(), subtype="calendar")
        account.receive_mail(mail)
        run_task("default.enqueue_guest_replies")
        run_queued_tasks(["sync"])

    return deliver_reply


def get_attendee_status(client):
    [event] = list_events(client)
    return event["attendeeStatus"]


@pytest.mark.parametrize("status", ["accepted", "declined", "tentative"])
def test_reply_sets_the_attendee_status(client, receive_reply, status):
    receive_reply(status.upper())

    assert get_attendee_status(client) == status


def test_later_reply_replaces_the_first(client, receive_reply):
    receive_reply("ACCEPTED")
    receive_reply("DECLINED")

    assert get_attendee_status(client) == "declined"


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"sender": "other@client.example"}, id="other sender"),
        pytest.param({"UID": "other"}, id="other event"),
        pytest.param({"DTSTART": "20270303T090000Z"}, id="earlier start"),
        pytest.param({"DTSTART": "soon"}, id="malformed"),
        pytest.param({"method": "REQUEST"}, id="not a reply"),
        pytest.param({"status": "DELEGATED"}, id="unknown status"),
    ],
)
def test_mail_that_does_not_answer_the_event_is_ignored(client, receive_reply, fields):
    receive_reply(**fields)

    assert get_attendee_status(client) is None


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        (LATER_TIMES, None),
        ({"attendeeEmail": "other@client.example"}, None),
        ({"title": "Renamed"}, "accepted"),
    ],
)
def test_only_a_new_time_or_attendee_clears_the_status(
    client, event, receive_reply, changes, expected_status
):
    receive_reply()

    client.patch(f"/api/v1/events/{event['id']}", json=changes)

    assert get_attendee_status(client) == expected_status
