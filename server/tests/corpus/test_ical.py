import json
import os
from pathlib import Path
from xml.sax.saxutils import escape

from werkzeug import Request, Response

from tests.support.calendars import list_events, sync_calendars
from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory
from tests.support.http_server import run_http_server

MULTISTATUS = """<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav"><response>
<href>{path}</href><propstat><prop>{properties}</prop><status>HTTP/1.1 200 OK</status></propstat>
</response></multistatus>"""
COLLECTION_PROPERTIES = """<current-user-principal><href>/</href></current-user-principal>
<c:calendar-home-set><href>/</href></c:calendar-home-set>
<resourcetype><c:calendar/></resourcetype>"""


def build_caldav_app(content):
    """Serve `content` unchanged. A real server refuses a file with several UIDs, or rewrites it."""

    @Request.application
    def handle_request(request):
        if request.method == "PROPFIND":
            return Response(MULTISTATUS.format(path="/", properties=COLLECTION_PROPERTIES), 207)
        properties = f"<c:calendar-data>{escape(content)}</c:calendar-data>"
        return Response(MULTISTATUS.format(path="/sample.ics", properties=properties), 207)

    return handle_request


def fetch_busy_intervals(content, window, tls_context):
    user = UserFactory(timezone="UTC")
    client = create_signed_in_client(user)
    with run_http_server(build_caldav_app(content), tls_context) as url:
        login = {"serverUrl": url, "username": "alex", "password": "password"}
        client.post("/api/v1/calendar-connections", json=login)
        sync_calendars(user)
    return sorted(
        [event[key][:10] if event["allDay"] else event[key] for key in ("start", "end")]
        for event in list_events(client, **window)
        if event["isBusy"] and event["start"] != event["end"]
    )


def test_every_file_gives_its_busy_intervals(app, clock, server_tls_context):
    directory = Path(os.environ["CORPUS_DIRECTORY"]) / "ical"
    samples = json.loads((directory / "expected.json").read_text())
    differing_files = []

    for sample in samples:
        clock.move_to(sample["window"]["start"])
        content = (directory / sample["file"]).read_text()
        intervals = fetch_busy_intervals(content, sample["window"], server_tls_context)
        if intervals != sorted(sample["busy"] + sample["all_day_busy"]):
            differing_files.append(sample["file"])

    assert samples
    assert differing_files == []
