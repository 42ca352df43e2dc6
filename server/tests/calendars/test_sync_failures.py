import json
from dataclasses import replace
from datetime import timedelta

import pytest
from werkzeug import Request, Response

from dev.caldav_account import open_emulator_calendar
from tests.support.calendars import (
    connect_emulator_calendar,
    get_connection,
    list_events,
    sync_calendars,
)
from tests.support.factories import generate_address
from tests.support.http_server import run_http_server

EMPTY_PAGE = {"items": [], "nextSyncToken": "1", "value": [], "@odata.deltaLink": ""}


def build_response(body, status=200, **headers):
    return Response(json.dumps(body), status, headers, content_type="application/json")


@pytest.fixture
def responses(services, monkeypatch):
    """The responses of Google and Microsoft to each listing of events, in order."""
    scripted_responses = []

    @Request.application
    def handle_request(request):
        if request.path == "/v1.0/me/calendar":
            return build_response({"id": "default"})
        return scripted_responses.pop(0)

    with run_http_server(handle_request) as url:
        for provider in services.oauth_providers.values():
            monkeypatch.setattr(provider, "endpoints", replace(provider.endpoints, api_url=url))
        yield scripted_responses


@pytest.mark.parametrize(("kind", "status"), [("google", 403), ("microsoft", 429)])
def test_throttled_sync_waits_for_retry_after(client, user, clock, responses, kind, status):
    connect_emulator_calendar(client, kind)
    error = {"error": {"errors": [{"reason": "rateLimitExceeded"}]}}
    responses += [
        build_response(error, status, **{"Retry-After": "90.5"}),
        build_response(EMPTY_PAGE),
    ]
    sync_calendars(user)

    clock.shift(timedelta(seconds=90))
    sync_calendars(user)
    assert get_connection(client)["status"] == "syncing"

    clock.shift(timedelta(seconds=1))
    sync_calendars(user)
    assert get_connection(client)["status"] == "ok"


def test_repeated_failures_mark_the_connection_unreachable(client, user, clock, responses):
    connect_emulator_calendar(client, "google")

    for _ in range(6):
        responses.append(build_response({}, 503))
        sync_calendars(user)
        clock.shift(timedelta(minutes=9))

    assert get_connection(client)["status"] == "unreachable"


def test_graph_occurrence_takes_its_details_from_the_series_master(client, user, responses):
    connect_emulator_calendar(client, "microsoft")
    master = {"id": "series", "type": "seriesMaster", "subject": "Stand-up", "showAs": "free"}
    occurrence = {
        "id": "first",
        "type": "occurrence",
        "seriesMasterId": "series",
        "start": {"dateTime": "2027-03-04T09:00:00.0000000", "timeZone": "UTC"},
        "end": {"dateTime": "2027-03-04T09:15:00.0000000", "timeZone": "UTC"},
    }
    responses.append(build_response({**EMPTY_PAGE, "value": [master, occurrence]}))

    sync_calendars(user)

    [event] = list_events(client)
    assert (event["title"], event["isBusy"]) == ("Stand-up", False)


def test_changed_password_needs_a_reconnection(client, user, mail_emulator):
    request = connect_emulator_calendar(client, "caldav").connection_request
    mail_emulator.call_api("PUT", f"/users/{request['username']}", {"password": "changed"})

    sync_calendars(user)
    assert get_connection(client)["status"] == "auth_error"

    client.post("/api/v1/calendar-connections", json={**request, "password": "changed"})
    sync_calendars(user)
    assert get_connection(client)["status"] == "ok"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("password", "wrong", "calendar_login_refused"),
        ("serverUrl", "dav.studio.example", "calendar_unreachable"),
        ("serverUrl", "http://dav.studio.example", "validation_error"),
    ],
)
def test_failed_caldav_login_saves_nothing(client, field_name, value, expected_code):
    request = open_emulator_calendar(generate_address()).connection_request
    request[field_name] = value

    response = client.post("/api/v1/calendar-connections", json=request)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert client.get("/api/v1/calendar-connections").json["items"] == []
