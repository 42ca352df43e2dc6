import pytest
from selectolax.lexbor import LexborHTMLParser

from tests.support.calendars import START, create_event, enable_booking_page, list_slot_starts
from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory


def test_page_is_off_until_the_user_turns_it_on(client, anonymous_client):
    slug = client.get("/api/v1/booking-page").json["slug"]

    assert anonymous_client.get(f"/book/{slug}").status_code == 404
    assert anonymous_client.get(f"/api/v1/public/booking-pages/{slug}/slots").status_code == 404


def test_page_of_an_expired_account_is_not_public(anonymous_client):
    slug = enable_booking_page(create_signed_in_client(UserFactory(expired=True)))

    assert anonymous_client.get(f"/book/{slug}").status_code == 404


def test_owner_lists_slots_while_the_page_is_off(client):
    slots = client.get("/api/v1/booking-page/slots").json["items"]

    assert slots[0] == {"start": "2027-03-01T11:00:00Z", "end": "2027-03-01T11:30:00Z"}


def test_default_hours_are_weekdays_from_nine_to_six(client, slug):
    friday_starts = list_slot_starts(client, slug, "2027-03-05")

    assert (friday_starts[0], friday_starts[-1]) == ("2027-03-05T08:00:00Z", "2027-03-05T16:30:00Z")
    assert list_slot_starts(client, slug, "2027-03-06") == []


@pytest.mark.parametrize(
    ("day", "expected_utc_time", "expected_new_york_time"),
    [
        ("2027-03-08", "08:00", "03:00"),
        ("2027-03-22", "08:00", "04:00"),
        ("2027-03-30", "07:00", "03:00"),
    ],
)
def test_first_slot_follows_daylight_saving_in_both_zones(
    anonymous_client, slug, day, expected_utc_time, expected_new_york_time
):
    html = anonymous_client.get(f"/book/{slug}?date={day}&timezone=America/New_York").text

    assert list_slot_starts(anonymous_client, slug, day)[0] == f"{day}T{expected_utc_time}:00Z"
    assert LexborHTMLParser(html).css_first(".slot span").text() == expected_new_york_time


def test_buffer_separates_slots_from_each_other_and_from_events(client):
    hours = [{"weekday": 4, "start": "09:00", "end": "12:30"}]
    slug = enable_booking_page(client, bufferMinutes=10, weeklyHours=hours)
    create_event(client)

    starts = list_slot_starts(client, slug, "2027-03-04")

    assert starts == ["2027-03-04T08:00:00Z", "2027-03-04T10:40:00Z"]


def test_free_event_blocks_no_slot(client, slug):
    create_event(client, isBusy=False)

    assert START in list_slot_starts(client, slug, "2027-03-04")


def test_all_day_event_blocks_the_owners_local_day(client, user, slug):
    user.timezone = "America/Los_Angeles"
    create_event(client, allDay=True, start="2027-03-04T00:00:00Z", end="2027-03-05T00:00:00Z")

    assert list_slot_starts(client, slug, "2027-03-04")[-1] == "2027-03-04T01:30:00Z"
    assert list_slot_starts(client, slug, "2027-03-05")[0] == "2027-03-05T17:00:00Z"


def test_day_off_has_no_slots(client):
    slug = enable_booking_page(client, daysOff=["2027-03-04"])

    assert list_slot_starts(client, slug, "2027-03-04") == []


@pytest.mark.parametrize(
    "settings",
    [
        {"slotMinutes": 0},
        {"slug": "Not a slug"},
        {"weeklyHours": [{"weekday": 1, "start": "12:00", "end": "09:00"}]},
        {"weeklyHours": [{"weekday": 1, "start": "09:00", "end": "12:00"}] * 2},
    ],
)
def test_invalid_settings_are_refused(client, settings):
    assert client.patch("/api/v1/booking-page", json=settings).status_code == 422


def test_slug_of_another_user_is_refused(slug):
    other_client = create_signed_in_client(UserFactory())

    response = other_client.patch("/api/v1/booking-page", json={"slug": slug})

    assert (response.status_code, response.json["code"]) == (409, "slug_taken")
