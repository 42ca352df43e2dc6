"""What two-way sync must do with every provider. A subclass defines the `account` fixture."""

from datetime import UTC, datetime

from courlis.calendars.ics_writing import build_calendar, set_properties
from tests.support.calendars import (
    START,
    build_ics,
    create_event,
    enable_booking_page,
    get_connection,
    list_event_starts,
    list_events,
    list_received_calendars,
    list_slot_starts,
    sync_calendars,
)
from tests.support.factories import generate_address

WEEKLY_SERIES = {
    "DTSTART;TZID=Europe/Paris": "20270326T090000",
    "DTEND;TZID=Europe/Paris": "20270326T100000",
    "RRULE": "FREQ=WEEKLY;BYDAY=FR;COUNT=4",
    "EXDATE;TZID=Europe/Paris": "20270409T090000",
}


def move_only_event(account, start, end):
    [(name, component)] = account.fetch_events().items()
    set_properties(component, {"DTSTART": start, "DTEND": end})
    account.save_resource(name, build_calendar([component]))


def list_remote_titles(account):
    return [component["SUMMARY"] for component in account.fetch_events().values()]


class SyncContract:
    def test_remote_event_is_imported(self, client, user, account):
        account.save_resource("lunch.ics", build_ics({"SUMMARY": "Déjeuner"}))

        sync_calendars(user)

        [event] = list_events(client)
        assert (event["title"], event["start"], event["source"]) == ("Déjeuner", START, "external")
        assert get_connection(client)["status"] == "ok"

    def test_remote_move_keeps_the_event_id(self, client, user, account):
        account.save_resource("lunch.ics", build_ics({}))
        sync_calendars(user)
        [original] = list_events(client)

        account.save_resource("lunch.ics", build_ics({"DTSTART": "20270304T083000Z"}))
        sync_calendars(user)

        [event] = list_events(client)
        assert (event["id"], event["start"]) == (original["id"], "2027-03-04T08:30:00Z")

    def test_deleted_series_is_removed(self, client, user, account):
        account.save_resource("series.ics", build_ics(WEEKLY_SERIES))
        sync_calendars(user)
        assert len(list_events(client)) == 3

        account.delete_resource("series.ics")
        sync_calendars(user)

        assert list_events(client) == []

    def test_deleted_occurrence_is_removed(self, client, user, account):
        account.save_resource("series.ics", build_ics(WEEKLY_SERIES))
        sync_calendars(user)
        exclusions = {"EXDATE;TZID=Europe/Paris": "20270402T090000,20270409T090000"}

        account.save_resource("series.ics", build_ics(WEEKLY_SERIES | exclusions))
        sync_calendars(user)

        assert list_event_starts(client) == ["2027-03-26T08:00:00Z", "2027-04-16T07:00:00Z"]

    def test_cancelled_event_is_removed(self, client, user, account):
        account.save_resource("lunch.ics", build_ics({}))
        sync_calendars(user)

        account.save_resource("lunch.ics", build_ics({"STATUS": "CANCELLED"}))
        sync_calendars(user)

        assert list_events(client) == []

    def test_excluded_date_with_a_transparent_event_is_free(self, client, user, account):
        holiday = {
            "UID": "holiday@other.example",
            "DTSTART;VALUE=DATE": "20270409",
            "DTEND;VALUE=DATE": "20270410",
            "TRANSP": "TRANSPARENT",
        }
        account.save_resource("series.ics", build_ics(WEEKLY_SERIES))
        account.save_resource("holiday.ics", build_ics(holiday))
        slug = enable_booking_page(client)

        sync_calendars(user)

        days = ["2027-03-26", "2027-04-02", "2027-04-09"]
        assert [list_slot_starts(client, slug, day)[0] for day in days] == [
            "2027-03-26T09:00:00Z",
            "2027-04-02T08:00:00Z",
            "2027-04-09T07:00:00Z",
        ]

    def test_moved_occurrence_replaces_the_original(self, client, user, account):
        account.save_resource("series.ics", build_ics(WEEKLY_SERIES))
        sync_calendars(user)
        exception = {
            "RECURRENCE-ID;TZID=Europe/Paris": "20270402T090000",
            "DTSTART": "20270402T130000Z",
            "DTEND": "20270402T140000Z",
        }

        account.save_resource("series.ics", build_ics(WEEKLY_SERIES, exception))
        sync_calendars(user)

        expected_starts = ["2027-03-26T08:00:00Z", "2027-04-02T13:00:00Z", "2027-04-16T07:00:00Z"]
        assert list_event_starts(client) == expected_starts

    def test_exported_event_comes_back_unchanged(self, client, user, account):
        address = generate_address()
        create_event(client, attendeeEmail=address, hasVideo=True, description="One\nTwo")

        sync_calendars(user)
        sync_calendars(user)

        assert list_remote_titles(account) == ["Kick-off"]
        assert [event["source"] for event in list_events(client)] == ["manual"]
        assert len(list_received_calendars(address)) == 1

    def test_local_edit_of_a_remote_event_is_exported(self, client, user, account):
        account.save_resource("lunch.ics", build_ics({}))
        sync_calendars(user)

        client.patch(f"/api/v1/events/{list_events(client)[0]['id']}", json={"title": "Brunch"})
        sync_calendars(user)

        assert list_remote_titles(account) == ["Brunch"]

    def test_local_deletion_is_exported(self, client, user, account):
        event = create_event(client)
        sync_calendars(user)

        client.delete(f"/api/v1/events/{event['id']}")
        sync_calendars(user)

        assert (list_remote_titles(account), list_events(client)) == ([], [])

    def test_own_event_follows_a_remote_move(self, client, user, account):
        create_event(client)
        sync_calendars(user)

        move_only_event(
            account, datetime(2027, 3, 5, 9, tzinfo=UTC), datetime(2027, 3, 5, 10, tzinfo=UTC)
        )
        sync_calendars(user)

        assert list_event_starts(client) == ["2027-03-05T09:00:00Z"]

    def test_own_event_moved_beyond_the_window_is_not_cancelled(self, client, user, account):
        event = create_event(client)
        sync_calendars(user)
        sync_calendars(user)

        move_only_event(
            account, datetime(2030, 3, 5, 9, tzinfo=UTC), datetime(2030, 3, 5, 10, tzinfo=UTC)
        )
        sync_calendars(user)

        assert client.get(f"/api/v1/events/{event['id']}").json["start"] == "2030-03-05T09:00:00Z"

    def test_own_event_follows_a_remote_deletion(self, client, user, account):
        create_event(client)
        sync_calendars(user)

        account.delete_resource(*account.fetch_events())
        sync_calendars(user)

        assert list_events(client) == []
