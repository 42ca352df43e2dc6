from unittest.mock import patch

import pytest

from courlis.service_interfaces.calendars import CalendarRequestError
from tests.support.calendars import (
    connect_emulator_calendar,
    create_event,
    list_events,
    sync_calendars,
)


@pytest.fixture(autouse=True)
def connect_calendar(client):
    connect_emulator_calendar(client, "google")


def create_refused_event(client, user):
    event = create_event(client)
    error = CalendarRequestError("HTTP status 400")
    with patch("courlis.calendars.sync_export.write_event", side_effect=error):
        sync_calendars(user)
    return event


def test_refused_event_is_flagged(client, user):
    create_refused_event(client, user)

    assert [event["isExportRefused"] for event in list_events(client)] == [True]


def test_refusal_is_reported_to_the_user(client, user, socket):
    event = create_refused_event(client, user)

    assert socket.wait_for_event("calendar:refused") == {"title": event["title"]}


def test_accepted_update_clears_the_flag(client, user):
    event = create_refused_event(client, user)

    client.patch(f"/api/v1/events/{event['id']}", json={"title": "Renamed"})
    sync_calendars(user)

    assert [event["isExportRefused"] for event in list_events(client)] == [False]
