import sys
from uuid import uuid4

import pytest
from sqlalchemy import select

from courlis.calendars.models import SyncedCalendar
from courlis.core.database import db
from dev.caldav_account import CaldavAccount
from dev.local_servers import (
    LOOPBACK_HOST,
    find_free_port,
    is_port_open,
    run_process,
    wait_until_ready,
)
from tests.calendars.sync_contract import SyncContract
from tests.support.calendars import NOW, build_ics, create_event, list_events, sync_calendars


@pytest.fixture(autouse=True)
def fixed_date(clock):
    clock.move_to(NOW)


@pytest.fixture(scope="module")
def radicale_url(certificates, tmp_path_factory):
    port = find_free_port()
    options = {
        "config": "",
        "server-hosts": f"{LOOPBACK_HOST}:{port}",
        "server-certificate": certificates.server_path,
        "server-key": certificates.server_path,
        "auth-type": "none",
        "storage-filesystem-folder": tmp_path_factory.mktemp("radicale"),
        "logging-level": "critical",
    }
    arguments = [f"--{name}={value}" for name, value in options.items()]
    with run_process([sys.executable, "-m", "radicale", "--ssl", *arguments]) as process:
        wait_until_ready(process, lambda: is_port_open(port))
        yield f"https://{LOOPBACK_HOST}:{port}"


@pytest.fixture
def account(client, radicale_url):
    username = uuid4().hex
    account = CaldavAccount(radicale_url, username, f"/{username}/")
    account.client.request("MKCALENDAR", f"{account.home_url}work/").raise_for_status()
    response = client.post("/api/v1/calendar-connections", json=account.connection_request)
    assert response.status_code == 201, response.json
    return account


class TestRadicaleSync(SyncContract):
    pass


def test_forgotten_sync_token_causes_a_full_sync(client, user, account):
    account.save_resource("lunch.ics", build_ics({}))
    sync_calendars(user)
    db.session.scalar(select(SyncedCalendar)).sync_token = f"http://radicale.org/ns/sync/{'0' * 64}"
    account.delete_resource("lunch.ics")

    sync_calendars(user)

    assert list_events(client) == []


def test_events_of_a_deleted_calendar_are_removed(client, user, account):
    account.save_resource("lunch.ics", build_ics({}))
    sync_calendars(user)

    account.client.delete(account.get_calendar_url())
    sync_calendars(user)

    assert list_events(client) == []


def test_own_event_moved_to_another_calendar_is_not_cancelled(client, user, account):
    event = create_event(client)
    sync_calendars(user)
    [name] = account.fetch_events()
    account.client.request("MKCALENDAR", f"{account.home_url}home/")

    destination = {"Destination": f"{account.home_url}home/{name}"}
    account.client.request(
        "MOVE", f"{account.home_url}work/{name}", headers=destination
    ).raise_for_status()
    sync_calendars(user)

    assert [listed_event["id"] for listed_event in list_events(client)] == [event["id"]]
