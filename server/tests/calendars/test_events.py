from uuid import uuid4

import pytest

from tests.support.calendars import END, START, create_event, list_events, list_received_calendars
from tests.support.clients import create_signed_in_client
from tests.support.factories import MailboxFactory, UserFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail


def test_repeated_create_returns_the_first_event(client):
    event_id = str(uuid4())
    create_event(client, id=event_id)

    create_event(client, id=event_id, title="Second attempt")

    assert [event["title"] for event in list_events(client)] == ["Kick-off"]


def test_range_excludes_an_event_that_ends_at_its_start(client):
    create_event(client)

    assert list_events(client, start=END) == []


@pytest.mark.parametrize(
    "fields",
    [{"end": START}, {"allDay": True}, {"attendeePhone": "12"}, {"start": "2027-03-04T09:00"}],
)
def test_invalid_change_is_refused(client, fields):
    event = create_event(client)

    assert client.patch(f"/api/v1/events/{event['id']}", json=fields).status_code == 422


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_event_of_another_user_is_not_found(client, method):
    event = create_event(create_signed_in_client(UserFactory()))

    assert client.open(f"/api/v1/events/{event['id']}", method=method, json={}).status_code == 404


def test_contact_of_another_user_is_not_found(client):
    contact = create_signed_in_client(UserFactory()).post("/api/v1/contacts", json={"name": "Paul"})
    event = create_event(client)

    response = client.patch(f"/api/v1/events/{event['id']}", json={"contactId": contact.json["id"]})

    assert response.status_code == 404


def test_invitation_is_sent_from_the_users_mailbox(client, user):
    mailbox, address = MailboxFactory(user=user), generate_address()
    create_event(client, attendeeEmail=address)

    [calendar] = list_received_calendars(address)

    assert calendar.events[0]["ORGANIZER"].email == mailbox.address
    assert mailbox.address in list_delivered_mail(address)[0]["From"]


def test_update_and_cancellation_continue_the_invitation(client):
    address = generate_address()
    path = f"/api/v1/events/{create_event(client, attendeeEmail=address)['id']}"

    client.patch(path, json={"end": "2027-03-04T11:00:00Z"})
    client.delete(path)

    calendars = list_received_calendars(address)
    versions = [(calendar["METHOD"], calendar.events[0].sequence) for calendar in calendars]
    assert versions == [("REQUEST", 0), ("REQUEST", 1), ("CANCEL", 2)]
    assert len({calendar.events[0].uid for calendar in calendars}) == 1


def test_saving_without_a_change_sends_no_update(client):
    address = generate_address()
    event = create_event(client, attendeeEmail=address)

    client.patch(f"/api/v1/events/{event['id']}", json={"start": START, "attendeeEmail": address})

    assert len(list_received_calendars(address)) == 1


def test_replaced_attendee_receives_a_cancellation(client):
    previous_address, new_address = generate_address(), generate_address()
    event = create_event(client, attendeeEmail=previous_address)

    client.patch(f"/api/v1/events/{event['id']}", json={"attendeeEmail": new_address})

    assert list_received_calendars(previous_address)[-1]["METHOD"] == "CANCEL"
    assert list_received_calendars(new_address)[-1]["METHOD"] == "REQUEST"


def test_description_stays_text_in_the_invitation(client):
    address, description = generate_address(), "Agenda; first\nEND:VEVENT\nBEGIN:VEVENT"
    create_event(client, attendeeEmail=address, description=description)

    [calendar] = list_received_calendars(address)

    assert [event["DESCRIPTION"] for event in calendar.events] == [description]


def test_video_room_stays_open_for_a_postponed_event(client, clock):
    event = create_event(client, hasVideo=True)
    times = {"start": "2027-03-10T09:00:00Z", "end": "2027-03-10T10:00:00Z"}

    client.patch(f"/api/v1/events/{event['id']}", json=times)

    clock.move_to(times["start"])
    assert client.get(event["videoRoom"]).status_code == 200


def test_deletion_closes_the_video_room(client):
    event = create_event(client, hasVideo=True)

    client.delete(f"/api/v1/events/{event['id']}")

    assert client.get(event["videoRoom"]).status_code == 404


def test_listed_event_equals_its_detail(client):
    event = create_event(client, hasVideo=True, attendeeEmail=generate_address())

    assert list_events(client) == [client.get(f"/api/v1/events/{event['id']}").json]
