from collections import Counter
from datetime import datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from courlis.calendars.booking_settings import ensure_booking_page
from courlis.calendars.bookings import Attendee, book_slot
from courlis.calendars.models import Event, EventSource
from courlis.core.database import db
from courlis.tracking.consents import load_consents, record_consent
from tests.support.calendars import (
    START,
    enable_booking_page,
    list_events,
    list_received_calendars,
    list_slot_starts,
    post_booking,
)
from tests.support.concurrency import run_concurrently
from tests.support.crm import list_contacts
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_queued_tasks, run_task

EMAIL = "ines@bakery.example"


def test_fifty_simultaneous_requests_give_one_booking(app, client, slug):
    responses = run_concurrently([lambda: post_booking(app.test_client(), slug)] * 50)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert len(list_events(client)) == 1


def test_constraint_refuses_a_booking_in_the_buffer_of_another(client, user):
    slug = enable_booking_page(client, slotMinutes=45, bufferMinutes=15)
    start = datetime.fromisoformat(post_booking(client, slug).json["end"])
    end = start + timedelta(minutes=30)
    times = {"start": start, "end": end, "reserved_until": end}
    db.session.add(Event(user_id=user.id, source=EventSource.BOOKING, title="", **times))

    with pytest.raises(IntegrityError, match="ex_events_double_booking"):
        db.session.flush()


@pytest.mark.parametrize(
    "start",
    [
        pytest.param("2027-03-04T09:10:00Z", id="between slots"),
        pytest.param("2027-03-06T09:00:00Z", id="weekend"),
        pytest.param("2027-03-01T08:00:00Z", id="within the minimum notice"),
        pytest.param("2028-03-02T09:00:00Z", id="beyond the horizon"),
        pytest.param("9999-12-31T23:59:59-10:00", id="overflow"),
    ],
)
def test_time_that_is_not_offered_is_refused(anonymous_client, slug, start):
    assert post_booking(anonymous_client, slug, start=start).status_code == 422


def test_booking_creates_a_contact(client, slug):
    post_booking(client, slug, email=EMAIL, phone="06 39 98 00 01")

    [contact] = list_contacts(client)
    assert (contact["email"], contact["phone"]) == (EMAIL, "+33639980001")


def test_booking_is_in_the_history_of_its_contact(client, slug):
    booking = post_booking(client, slug).json

    [contact] = list_contacts(client)
    [entry] = client.get(f"/api/v1/contacts/{contact['id']}/history").json["items"]
    assert (entry["kind"], entry["id"]) == ("event", booking["id"])


def test_booking_links_the_existing_contact(client, slug):
    contact = client.post("/api/v1/contacts", json={"name": "Inès", "email": EMAIL}).json

    post_booking(client, slug, email=EMAIL.upper())

    assert list_events(client)[0]["contactId"] == contact["id"]


def test_booking_notifies_the_owner(anonymous_client, slug, socket):
    post_booking(anonymous_client, slug)

    notification = socket.wait_for_event("notification")
    assert (notification["kind"], notification["name"]) == ("booking", "Inès Garnier")


def test_confirmation_has_an_invitation(client, slug):
    address = generate_address()
    post_booking(client, slug, email=address)

    [calendar] = list_received_calendars(address)
    assert calendar["METHOD"] == "REQUEST"
    assert calendar.events[0].start == datetime.fromisoformat(START)


def test_confirmation_has_the_visitors_links(client):
    address = generate_address()
    booking = post_booking(client, enable_booking_page(client, hasVideo=True), email=address).json

    run_queued_tasks(["send"])

    text = list_delivered_mail(address)[0].get_body().get_content()
    assert f"{booking['bookingUrl']}/cancel" in text
    assert f"{booking['bookingUrl']}/reschedule" in text
    assert booking["videoRoom"] in text


def test_confirmation_does_not_repeat_the_visitors_message(client, slug):
    address = generate_address()
    post_booking(client, slug, email=address, notes="Advertisement")

    [calendar] = list_received_calendars(address)

    assert "Advertisement" not in calendar.events[0]["DESCRIPTION"]
    assert "Advertisement" not in list_delivered_mail(address)[0].get_body().get_content()


def test_one_address_gets_five_bookings_a_day(client, slug):
    starts = list_slot_starts(client, slug, "2027-03-04")[:6]

    statuses = [
        post_booking(client, slug, start=start, email=EMAIL).status_code for start in starts
    ]

    assert statuses == [201] * 5 + [429]
    assert len(list_events(client)) == 5


def test_one_ip_address_gets_twenty_bookings_an_hour(client, slug):
    slots = client.get("/api/v1/booking-page/slots").json["items"][:21]

    statuses = [post_booking(client, slug, start=slot["start"]).status_code for slot in slots]

    assert statuses == [201] * 20 + [429]


def test_ticked_consent_is_recorded_with_its_wording(client, user, slug):
    post_booking(client, slug, email=EMAIL, allowsTracking=True)

    run_task("default.record_booking_consents")

    consent = load_consents(user.id, [EMAIL])[EMAIL]
    assert consent.is_allowed
    assert consent.wording.startswith("I agree that Alex Vidal can see")


def test_booking_without_consent_records_none(client, user, slug):
    post_booking(client, slug, email=EMAIL)

    run_task("default.record_booking_consents")

    assert load_consents(user.id, [EMAIL]) == {}


def test_booking_form_does_not_override_a_refusal(client, user, slug):
    record_consent(user.id, EMAIL, False, "Refuse tracking")
    post_booking(client, slug, email=EMAIL, allowsTracking=True)

    run_task("default.record_booking_consents")

    assert not load_consents(user.id, [EMAIL])[EMAIL].is_allowed


def test_receptionist_books_for_a_caller_with_no_email_or_phone(client, user):
    page = ensure_booking_page(user)

    book_slot(page, datetime.fromisoformat(START), Attendee(name="Paul"), EventSource.RECEPTIONIST)

    [event] = list_events(client)
    contact = client.get(f"/api/v1/contacts/{event['contactId']}").json
    assert (event["source"], contact["createdFrom"]) == ("receptionist", "call")
