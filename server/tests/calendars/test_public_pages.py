from urllib.parse import urlsplit

import pytest
from selectolax.lexbor import LexborHTMLParser

from tests.support.calendars import (
    START,
    create_event,
    list_event_starts,
    list_received_calendars,
    post_booking,
)
from tests.support.factories import generate_address

LATER_START = "2027-03-05T13:00:00Z"
FORM = {"start": START, "name": "Paul Roy", "email": "paul@roy.example", "phone": ""}


@pytest.fixture
def address():
    return generate_address()


@pytest.fixture
def booking_path(anonymous_client, slug, address):
    return urlsplit(post_booking(anonymous_client, slug, email=address).json["bookingUrl"]).path


def test_confirmation_page_uses_the_visitors_language_and_time_zone(anonymous_client, slug):
    response = anonymous_client.post(
        f"/book/{slug}",
        data={**FORM, "timezone": "America/New_York"},
        headers={"Accept-Language": "fr"},
        follow_redirects=True,
    )

    assert "jeudi 4 mars 2027, 04:00 – 04:30" in response.text


def test_taken_slot_keeps_what_the_visitor_typed(anonymous_client, slug, booking_path):
    name = '"><b>Paul</b>'

    response = anonymous_client.post(f"/book/{slug}", data={**FORM, "name": name})

    page = LexborHTMLParser(response.text)
    assert response.status_code == 409
    assert "Slot taken" in page.css_first("[role=alert]").text()
    assert page.css_first("#name").attributes["value"] == name


@pytest.mark.parametrize(
    ("field_name", "value"), [("email", "paul"), ("phone", "12"), ("name", " ")]
)
def test_invalid_field_is_marked(anonymous_client, slug, field_name, value):
    response = anonymous_client.post(f"/book/{slug}", data={**FORM, field_name: value})

    invalid_fields = LexborHTMLParser(response.text).css("[aria-invalid]")
    assert [field.id for field in invalid_fields] == [field_name]


@pytest.mark.parametrize("query", ["date=0001-01-01", "date=9999-12-31", "date=x", "timezone=../x"])
def test_invalid_query_still_shows_the_page(anonymous_client, slug, query):
    assert anonymous_client.get(f"/book/{slug}?{query}").status_code == 200


def test_page_reveals_neither_events_nor_the_owners_address(client, anonymous_client, user, slug):
    create_event(client, title="Secret project")

    html = anonymous_client.get(f"/book/{slug}?date=2027-03-04").text

    assert "Secret project" not in html
    assert user.email not in html


@pytest.mark.parametrize(
    "suffix", ["", "/cancel", "/meeting.ics", f"/reschedule?start={LATER_START}"]
)
def test_get_changes_nothing(client, anonymous_client, booking_path, suffix):
    assert anonymous_client.get(booking_path + suffix).status_code == 200
    assert list_event_starts(client) == [START]


def test_cancellation_frees_the_slot(anonymous_client, slug, booking_path):
    anonymous_client.post(f"{booking_path}/cancel")

    assert post_booking(anonymous_client, slug).status_code == 201


def test_repeated_cancellation_sends_one_mail(anonymous_client, booking_path, address):
    anonymous_client.post(f"{booking_path}/cancel")
    anonymous_client.post(f"{booking_path}/cancel")

    methods = [calendar["METHOD"] for calendar in list_received_calendars(address)]
    assert methods == ["REQUEST", "CANCEL"]


def test_reschedule_moves_the_event(client, anonymous_client, booking_path):
    anonymous_client.post(f"{booking_path}/reschedule", data={"start": LATER_START})

    assert list_event_starts(client) == [LATER_START]


def test_reschedule_to_a_taken_slot_keeps_the_booking(client, anonymous_client, slug, booking_path):
    post_booking(anonymous_client, slug, start=LATER_START)

    response = anonymous_client.post(f"{booking_path}/reschedule", data={"start": LATER_START})

    assert response.status_code == 409
    assert list_event_starts(client) == [START, LATER_START]
