from datetime import UTC, datetime

import icalendar

from dev.caldav_account import open_emulator_calendar
from dev.mail_emulator import get_mail_emulator
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.oauth import authorize_account
from tests.support.tasks import run_queued_tasks, run_task

# A Monday.
NOW = datetime(2027, 3, 1, 7, tzinfo=UTC)
# Thursday at 10:00 in Paris.
START = "2027-03-04T09:00:00Z"
END = "2027-03-04T10:00:00Z"


def create_event(client, **fields):
    body = {"title": "Kick-off", "start": START, "end": END, **fields}
    response = client.post("/api/v1/events", json=body)
    assert response.status_code == 201, response.json
    return response.json


def list_events(client, start="2027-03-01T00:00:00Z", end="2027-05-01T00:00:00Z"):
    return client.get("/api/v1/events", query_string={"start": start, "end": end}).json["items"]


def list_event_starts(client):
    return [event["start"] for event in list_events(client)]


def enable_booking_page(client, **settings):
    """Turn the page on and return its slug."""
    response = client.patch("/api/v1/booking-page", json={"enabled": True, **settings})
    assert response.status_code == 200, response.json
    return response.json["slug"]


def list_slot_starts(client, slug, day):
    query = {"start": f"{day}T00:00:00Z", "end": f"{day}T23:59:59Z"}
    response = client.get(f"/api/v1/public/booking-pages/{slug}/slots", query_string=query)
    return [slot["start"] for slot in response.json["items"]]


def post_booking(client, slug, **fields):
    body = {"start": START, "name": "Inès Garnier", "email": generate_address(), **fields}
    return client.post(f"/api/v1/public/booking-pages/{slug}/bookings", json=body)


def build_ics(*events, method=None):
    """Each of `events` is the properties of a VEVENT, which override those of a one-hour event."""
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Test//EN"]
    if method:
        lines.append(f"METHOD:{method}")
    for properties in events:
        defaults = {
            "UID": "lunch@other.example",
            "DTSTAMP": "20270101T000000Z",
            "SUMMARY": "Lunch",
            "DTSTART": "20270304T090000Z",
            "DTEND": "20270304T100000Z",
        }
        for key in properties:
            defaults.pop(key.partition(";")[0], None)
        content_lines = [f"{key}:{value}" for key, value in (defaults | properties).items()]
        lines += ["BEGIN:VEVENT", *content_lines, "END:VEVENT"]
    return "\r\n".join([*lines, "END:VCALENDAR", ""]).encode()


def list_received_calendars(address):
    """Send the queued mail and return the iCalendar part of each mail that `address` received."""
    run_queued_tasks(["send"])
    return [
        icalendar.Calendar.from_ical(part.get_payload(decode=True))
        for mail in list_delivered_mail(address)
        for part in mail.walk()
        if part.get_content_type() == "text/calendar"
    ]


def connect_emulator_calendar(client, kind, address=None):
    """Connect an account of the emulator and return its calendar as another client sees it."""
    address = address or generate_address("studio.example")
    account = open_emulator_calendar(address)
    if kind == "caldav":
        response = client.post("/api/v1/calendar-connections", json=account.connection_request)
    else:
        result = authorize_account(client, get_mail_emulator(), address, kind, "calendar")
        response = client.post("/api/v1/oauth-calendar-connections", json=result)
    assert response.status_code == 201, response.json
    return account


def get_connection(client):
    [connection] = client.get("/api/v1/calendar-connections").json["items"]
    return connection


def sync_calendars(user):
    run_task("sync.sync_user_calendars", user.id)
