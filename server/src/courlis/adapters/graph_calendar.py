"""The default calendar of a Microsoft account, through Graph."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any
from urllib.parse import quote, urlencode, urlsplit

import httpx

from courlis.adapters.calendar_http import MISSING_STATUSES, check_response, select_changed_fields
from courlis.mail.plain_text import convert_html_to_text
from courlis.service_interfaces.calendars import (
    CalendarLogin,
    ChangeSet,
    EventDetails,
    FullSyncRequiredError,
    RemoteCalendar,
    RemoteEvent,
    TimeRange,
)

PAGE_SIZE = 200
TIME_FIELDS = ("start", "end", "isAllDay")

GraphItem = dict[str, Any]


def read_time(value: dict[str, str]) -> datetime:
    """Graph answers in UTC unless a Prefer header names another zone."""
    return datetime.fromisoformat(value["dateTime"]).replace(tzinfo=UTC)


def read_description(item: GraphItem) -> str:
    body = item.get("body") or {}
    content: str = body.get("content") or ""
    return convert_html_to_text(content) if body.get("contentType") == "html" else content


def read_details(item: GraphItem) -> EventDetails:
    return EventDetails(
        title=item.get("subject") or "",
        description=read_description(item),
        location=(item.get("location") or {}).get("displayName") or "",
        start=read_time(item["start"]),
        end=read_time(item["end"]),
        all_day=item.get("isAllDay", False),
        is_busy=item.get("showAs") != "free",
    )


def read_event(item: GraphItem) -> RemoteEvent:
    if "@removed" in item or item.get("isCancelled") or item.get("type") == "seriesMaster":
        return RemoteEvent(external_id=item["id"])
    series_id = item.get("seriesMasterId")
    return RemoteEvent(
        external_id=item["id"],
        series_id=series_id,
        uids=frozenset(filter(None, map(item.get, ["transactionId", "iCalUId", "uid"]))),
        occurrences={"": read_details(item)},
        is_recurring=series_id is not None,
        is_editable=item.get("isOrganizer", False),
    )


def build_time(instant: datetime) -> dict[str, str]:
    return {"dateTime": f"{instant.astimezone(UTC):%Y-%m-%dT%H:%M:%S}", "timeZone": "UTC"}


def build_body(details: EventDetails) -> GraphItem:
    return {
        "subject": details.title,
        "body": {"contentType": "text", "content": details.description},
        "location": {"displayName": details.location},
        "start": build_time(details.start),
        "end": build_time(details.end),
        "isAllDay": details.all_day,
        "showAs": "busy" if details.is_busy else "free",
    }


class GraphCalendarSession:
    def __init__(self, client: httpx.Client, login: CalendarLogin) -> None:
        self.client = client
        self.base_url = f"{login.url}/v1.0/me"
        client.headers["Prefer"] = (
            f'odata.maxpagesize={PAGE_SIZE}, outlook.body-content-type="text"'
        )

    def build_calendar_url(self, calendar_id: str) -> str:
        return f"{self.base_url}/calendars/{quote(calendar_id, safe='')}"

    def build_event_url(self, external_id: str) -> str:
        return f"{self.base_url}/events/{quote(external_id, safe='')}"

    def list_calendars(self) -> list[RemoteCalendar]:
        calendar = check_response(self.client.get(f"{self.base_url}/calendar")).json()
        return [RemoteCalendar(calendar["id"], is_writable=True)]

    def fetch_item(self, external_id: str) -> GraphItem | None:
        response = self.client.get(self.build_event_url(external_id))
        return None if response.status_code in MISSING_STATUSES else check_response(response).json()

    def complete_occurrences(self, items: list[GraphItem]) -> list[GraphItem]:
        """In a delta, an unmodified occurrence has its times and takes the rest from its master."""
        masters = {item["id"]: item for item in items if item.get("type") == "seriesMaster"}
        completed_items = []
        for item in items:
            series_id = item.get("seriesMasterId")
            if series_id and "subject" not in item:
                if series_id not in masters:
                    masters[series_id] = self.fetch_item(series_id) or {"isCancelled": True}
                item = masters[series_id] | item
            completed_items.append(item)
        return completed_items

    def list_changes(
        self, calendar_id: str, sync_token: str | None, window: TimeRange
    ) -> ChangeSet:
        bounds = {"startDateTime": window.start.isoformat(), "endDateTime": window.end.isoformat()}
        delta_url = f"{self.build_calendar_url(calendar_id)}/calendarView/delta"
        query = sync_token or urlencode(bounds)
        items = []
        while query:
            response = self.client.get(f"{delta_url}?{query}")
            if response.status_code == HTTPStatus.GONE or (
                response.is_client_error and "syncstatenotfound" in response.text.lower()
            ):
                raise FullSyncRequiredError("The delta link has expired")
            page = check_response(response).json()
            items.extend(page["value"])
            # Only a link's query is used, so that the token never leaves the configured origin.
            query = urlsplit(page.get("@odata.nextLink", "")).query
        if sync_token and any(
            item.get("seriesMasterId") or item.get("recurrence") for item in items
        ):
            raise FullSyncRequiredError("A delta omits the deleted occurrences of a changed series")
        events = list(map(read_event, self.complete_occurrences(items)))
        return ChangeSet(events, urlsplit(page["@odata.deltaLink"]).query)

    def fetch_event(self, calendar_id: str, external_id: str) -> EventDetails | None:
        item = self.fetch_item(external_id)
        return None if item is None or item.get("isCancelled") else read_details(item)

    def create_event(self, calendar_id: str, uid: str, details: EventDetails) -> str:
        body = {**build_body(details), "transactionId": uid}
        response = self.client.post(f"{self.build_calendar_url(calendar_id)}/events", json=body)
        return str(check_response(response).json()["id"])

    def update_event(self, calendar_id: str, external_id: str, details: EventDetails) -> None:
        current = self.fetch_event(calendar_id, external_id)
        target = build_body(details)
        if current and (body := select_changed_fields(build_body(current), target)):
            # Graph validates these fields together.
            if not body.keys().isdisjoint(TIME_FIELDS):
                body |= {name: target[name] for name in TIME_FIELDS}
            check_response(self.client.patch(self.build_event_url(external_id), json=body))

    def delete_event(self, calendar_id: str, external_id: str) -> None:
        check_response(self.client.delete(self.build_event_url(external_id)), MISSING_STATUSES)
