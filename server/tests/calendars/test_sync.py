import pytest
from sqlalchemy import select

from courlis.calendars.models import SyncedCalendar
from courlis.core.database import db
from tests.calendars.sync_contract import SyncContract, list_remote_titles
from tests.support.calendars import (
    build_ics,
    connect_emulator_calendar,
    create_event,
    get_connection,
    list_events,
    sync_calendars,
)


@pytest.fixture(params=["google", "microsoft", "caldav"])
def kind(request):
    return request.param


@pytest.fixture
def account(client, kind):
    return connect_emulator_calendar(client, kind)


class TestEmulatorSync(SyncContract):
    pass


def test_every_page_is_imported(client, user, account, monkeypatch):
    monkeypatch.setattr("courlis.adapters.google_calendar.PAGE_SIZE", 2)
    monkeypatch.setattr("courlis.adapters.graph_calendar.PAGE_SIZE", 2)
    monkeypatch.setattr("courlis.adapters.caldav_calendar.MULTIGET_BATCH_SIZE", 2)
    for index in range(5):
        account.save_resource(f"{index}.ics", build_ics({"UID": f"event-{index}"}))

    sync_calendars(user)

    assert len(list_events(client)) == 5


def test_refused_sync_token_causes_a_full_sync(client, user, account, kind):
    account.save_resource("old.ics", build_ics({"UID": "old"}))
    connect_emulator_calendar(client, kind)
    sync_calendars(user)
    # The emulator treats the token of another calendar as expired.
    first, second = db.session.scalars(select(SyncedCalendar))
    first.sync_token, second.sync_token = second.sync_token, first.sync_token
    account.delete_resource("old.ics")
    account.save_resource("new.ics", build_ics({"UID": "new", "SUMMARY": "New"}))

    sync_calendars(user)

    assert [event["title"] for event in list_events(client)] == ["New"]


def test_own_event_that_the_provider_lost_is_exported_again(client, user, account):
    create_event(client)
    sync_calendars(user)
    account.delete_resource(*account.fetch_events())
    db.session.scalar(select(SyncedCalendar)).sync_token = None

    sync_calendars(user)

    assert len(list_events(client)) == 1
    assert list_remote_titles(account) == ["Kick-off"]


def test_disconnecting_keeps_only_own_events(client, user, account):
    account.save_resource("lunch.ics", build_ics({}))
    create_event(client)
    sync_calendars(user)

    client.delete(f"/api/v1/calendar-connections/{get_connection(client)['id']}")

    assert [event["title"] for event in list_events(client)] == ["Kick-off"]


def test_connecting_again_duplicates_no_event(client, user, account, kind):
    create_event(client)
    sync_calendars(user)
    client.delete(f"/api/v1/calendar-connections/{get_connection(client)['id']}")

    connect_emulator_calendar(client, kind, account.connection_request["username"])
    sync_calendars(user)

    assert len(list_events(client)) == 1
    assert list_remote_titles(account) == ["Kick-off"]
