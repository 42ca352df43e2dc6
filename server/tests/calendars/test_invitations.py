import pytest

from tests.support.calendars import (
    START,
    build_ics,
    connect_emulator_calendar,
    create_event,
    list_event_starts,
    list_events,
    list_received_calendars,
    sync_calendars,
)
from tests.support.factories import MailboxFactory, generate_address
from tests.support.provider_account import ProviderAccount, build_mail


@pytest.fixture
def organizer():
    return generate_address()


@pytest.fixture
def receive_invitation(client, user, organizer):
    """Deliver an invitation over IMAP and return its API path."""
    account = ProviderAccount(MailboxFactory(user=user))

    def deliver_invitation(method="REQUEST", **properties):
        mail = build_mail(subject=generate_address())
        content = build_ics({"ORGANIZER": f"mailto:{organizer}", **properties}, method=method)
        mail.add_alternative(content.decode(), subtype="calendar")
        thread = next(
            item for item in account.receive_mail(mail) if item.subject == mail["Subject"]
        )
        [message] = client.get(f"/api/v1/threads/{thread.id}").json["messages"]
        return f"/api/v1/messages/{message['id']}/invitation"

    return deliver_invitation


def put_answer(client, path, status="accepted"):
    return client.put(f"{path}/answer", json={"status": status})


def test_invitation_names_the_events_that_it_overlaps(client, receive_invitation):
    create_event(client)

    invitation = client.get(receive_invitation()).json["invitation"]

    assert (invitation["title"], invitation["conflictingTitles"]) == ("Lunch", ["Kick-off"])


def test_accepting_twice_adds_one_event_and_replies_once(client, receive_invitation, organizer):
    path = receive_invitation()

    put_answer(client, path)
    put_answer(client, path)

    [reply] = list_received_calendars(organizer)
    assert reply["METHOD"] == "REPLY"
    assert reply.events[0]["ATTENDEE"].params["PARTSTAT"] == "ACCEPTED"
    assert list_event_starts(client) == [START]


def test_declining_removes_the_accepted_event(client, receive_invitation, organizer):
    path = receive_invitation()
    put_answer(client, path)

    put_answer(client, path, "declined")

    reply = list_received_calendars(organizer)[-1]
    assert reply.events[0]["ATTENDEE"].params["PARTSTAT"] == "DECLINED"
    assert list_events(client) == []


def test_accepted_update_supersedes_the_first_invitation(client, receive_invitation):
    first_path = receive_invitation()
    put_answer(client, first_path)

    put_answer(client, receive_invitation(SEQUENCE=1, DTSTART="20270304T083000Z"))

    assert put_answer(client, first_path).status_code == 409
    assert list_event_starts(client) == ["2027-03-04T08:30:00Z"]


def test_cancellation_of_one_occurrence_keeps_the_others(client, receive_invitation):
    put_answer(client, receive_invitation(RRULE="FREQ=WEEKLY;COUNT=2"))
    path = receive_invitation("CANCEL", SEQUENCE=1, **{"RECURRENCE-ID": "20270304T090000Z"})

    put_answer(client, path, "declined")

    assert list_event_starts(client) == ["2027-03-11T09:00:00Z"]


def test_cancellation_by_another_organizer_removes_nothing(client, receive_invitation):
    put_answer(client, receive_invitation())
    path = receive_invitation("CANCEL", ORGANIZER=f"mailto:{generate_address()}")

    put_answer(client, path, "declined")

    assert list_event_starts(client) == [START]


def test_providers_copy_replaces_the_accepted_event(client, user, receive_invitation):
    put_answer(client, receive_invitation())
    connect_emulator_calendar(client, "google").save_resource("lunch.ics", build_ics({}))

    sync_calendars(user)

    assert [event["calendarKind"] for event in list_events(client)] == ["google"]


@pytest.mark.parametrize(
    "properties",
    [
        {"DTSTART": "soon"},
        {"ORGANIZER": "nobody"},
        {"RRULE": "FREQ=SECONDLY"},
        {"SEQUENCE": "9" * 20},
    ],
)
def test_malformed_invitation_has_no_card(client, receive_invitation, properties):
    assert client.get(receive_invitation(**properties)).json == {"invitation": None}
