"""Google Calendar API v3. The calendar.events scope cannot list calendars, so one is synced."""

from datetime import UTC, date, datetime
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import httpx

from courlis.adapters.calendar_http import MISSING_STATUSES, check_response, select_changed_fields
from courlis.calendars.rules import get_day_start
from courlis.service_interfaces.calendars import (
    CalendarLogin,
    ChangeSet,
    EventDetails,
    FullSyncRequiredError,
    RemoteCalendar,
    RemoteEvent,
    TimeRange,
)

PAGE_SIZE = 1000
NOTIFY_GUESTS = {"sendUpdates": "all"}


def read_time(value: dict[str, str]) -> datetime:
    if value.get("date"):
        return get_day_start(date.fromisoformat(value["date"]), UTC)
    return datetime.fromisoformat(value["dateTime"]).astimezone(UTC)


def read_details(item: dict[str, Any]) -> EventDetails:
    is_declined = any(
        attendee.get("self") and attendee.get("responseStatus") == "declined"
        for attendee in item.get("attendees", [])
    )
    return EventDetails(
        title=item.get("summary", ""),
        description=item.get("description", ""),
        location=item.get("location", ""),
        start=read_time(item["start"]),
        end=read_time(item["end"]),
        all_day=bool(item["start"].get("date")),
        is_busy=item.get("transparency") != "transparent" and not is_declined,
    )


def read_event(item: dict[str, Any]) -> RemoteEvent:
    if item.get("status") == "cancelled":
        return RemoteEvent(external_id=item["id"])
    series_id = item.get("recurringEventId")
    organizer = item.get("organizer")
    return RemoteEvent(
        external_id=item["id"],
        series_id=series_id,
        uids=frozenset(filter(None, [series_id or item["id"], item.get("iCalUID")])),
        occurrences={"": read_details(item)},
        is_recurring=series_id is not None,
        is_editable=organizer is None or organizer.get("self", False),
    )


def build_time(instant: datetime, all_day: bool) -> dict[str, str | None]:
    """A PATCH merges objects, so the unused member is cleared."""
    if all_day:
        return {"date": instant.date().isoformat(), "dateTime": None}
    return {"date": None, "dateTime": instant.isoformat()}


def build_body(details: EventDetails) -> dict[str, Any]:
    return {
        "summary": details.title,
        "description": details.description,
        "location": details.location,
        "start": build_time(details.start, details.all_day),
        "end": build_time(details.end, details.all_day),
        "transparency": "opaque" if details.is_busy else "transparent",
    }


class GoogleCalendarSession:
    def __init__(self, client: httpx.Client, login: CalendarLogin) -> None:
        self.client = client
        self.origin = login.url

    def build_url(self, calendar_id: str, external_id: str | None = None) -> str:
        events_url = f"{self.origin}/calendar/v3/calendars/{calendar_id}/events"
        return f"{events_url}/{quote(external_id, safe='')}" if external_id else events_url

    def list_calendars(self) -> list[RemoteCalendar]:
        return [RemoteCalendar("primary", is_writable=True)]

    def list_changes(
        self, calendar_id: str, sync_token: str | None, window: TimeRange
    ) -> ChangeSet:
        parameters = {"singleEvents": "true", "maxResults": str(PAGE_SIZE)}
        if sync_token:
            parameters["syncToken"] = sync_token
        else:
            parameters |= {"timeMin": window.start.isoformat(), "timeMax": window.end.isoformat()}
        events: list[RemoteEvent] = []
        while True:
            response = self.client.get(self.build_url(calendar_id), params=parameters)
            if response.status_code == HTTPStatus.GONE:
                raise FullSyncRequiredError("syncToken has expired")
            page = check_response(response).json()
            items = page.get("items", [])
            if sync_token and any("recurrence" in item for item in items):
                raise FullSyncRequiredError("A changed series was listed without its occurrences")
            events.extend(map(read_event, items))
            if "nextPageToken" not in page:
                return ChangeSet(events, page.get("nextSyncToken"))
            parameters["pageToken"] = page["nextPageToken"]

    def fetch_event(self, calendar_id: str, external_id: str) -> EventDetails | None:
        response = self.client.get(self.build_url(calendar_id, external_id))
        if response.status_code in MISSING_STATUSES:
            return None
        return read_event(check_response(response).json()).occurrences.get("")

    def create_event(self, calendar_id: str, uid: str, details: EventDetails) -> str:
        body = {**build_body(details), "id": uid, "status": "confirmed"}
        response = self.client.post(self.build_url(calendar_id), json=body)
        if response.status_code == HTTPStatus.CONFLICT:
            response = self.client.patch(self.build_url(calendar_id, uid), json=body)
        check_response(response)
        return uid

    def update_event(self, calendar_id: str, external_id: str, details: EventDetails) -> None:
        url = self.build_url(calendar_id, external_id)
        current = self.fetch_event(calendar_id, external_id)
        if current and (body := select_changed_fields(build_body(current), build_body(details))):
            check_response(self.client.patch(url, params=NOTIFY_GUESTS, json=body))

    def delete_event(self, calendar_id: str, external_id: str) -> None:
        url = self.build_url(calendar_id, external_id)
        check_response(self.client.delete(url, params=NOTIFY_GUESTS), MISSING_STATUSES)
