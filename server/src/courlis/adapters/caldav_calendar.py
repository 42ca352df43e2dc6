"""CalDAV over httpx, because the caldav package cannot pin the address of a user-supplied host.

A calendar's id is its URL, and an event's id is the path of its resource.
"""

import logging
from http import HTTPStatus
from urllib.parse import urljoin
from zoneinfo import ZoneInfo

import httpx
import icalendar

from courlis.adapters.caldav_xml import (
    DavResource,
    Multistatus,
    build_multiget_report,
    build_propfind,
    build_query_report,
    build_sync_report,
    normalize_path,
    parse_multistatus,
)
from courlis.adapters.calendar_http import MISSING_STATUSES, check_response, select_changed_fields
from courlis.calendars.ics_reading import (
    InvalidCalendarError,
    expand_calendar,
    is_cancelled,
    is_recurring,
    parse_calendar,
    read_details,
    read_text,
)
from courlis.calendars.ics_writing import (
    build_calendar,
    build_component,
    build_properties,
    set_properties,
)
from courlis.core.bulk_statements import split_into_batches
from courlis.service_interfaces.calendars import (
    CalendarLogin,
    CalendarRequestError,
    ChangeSet,
    EventDetails,
    FullSyncRequiredError,
    RemoteCalendar,
    RemoteEvent,
    TimeRange,
)

MULTIGET_BATCH_SIZE = 100
MAX_SYNC_PAGE_COUNT = 200
CALENDAR_HEADERS = {"Content-Type": "text/calendar; charset=utf-8"}
CALENDAR_PROPERTIES = (
    "d:resourcetype",
    "c:supported-calendar-component-set",
    "d:current-user-privilege-set",
)

logger = logging.getLogger(__name__)


class CaldavSession:
    def __init__(self, client: httpx.Client, login: CalendarLogin) -> None:
        self.client = client
        self.server_url = login.url
        self.zone = ZoneInfo(login.timezone)

    def send_xml(self, method: str, url: str, body: str, depth: int) -> Multistatus:
        headers = {"Depth": str(depth), "Content-Type": "application/xml; charset=utf-8"}
        response = self.client.request(method, url, content=body, headers=headers)
        # httpx would turn a redirected PROPFIND into a GET.
        if response.next_request and response.next_request.url.host == response.url.host:
            url = str(response.next_request.url)
            response = self.client.request(method, url, content=body, headers=headers)
        return parse_multistatus(check_response(response))

    def fetch_linked_url(self, url: str, property_name: str) -> str:
        for resource in self.send_xml("PROPFIND", url, build_propfind(property_name), 0).resources:
            if href := resource.get_text(f".//{property_name}/d:href"):
                return urljoin(resource.url, href)
        raise CalendarRequestError(f"The server names no {property_name}")

    def fetch_principal_url(self) -> str:
        try:
            return self.fetch_linked_url(self.server_url, "d:current-user-principal")
        except CalendarRequestError:
            well_known_url = urljoin(self.server_url, "/.well-known/caldav")
            return self.fetch_linked_url(well_known_url, "d:current-user-principal")

    def list_calendars(self) -> list[RemoteCalendar]:
        home_url = self.fetch_linked_url(self.fetch_principal_url(), "c:calendar-home-set")
        listing = self.send_xml("PROPFIND", home_url, build_propfind(*CALENDAR_PROPERTIES), 1)
        return [
            RemoteCalendar(f"{resource.url.rstrip('/')}/", resource.is_writable())
            for resource in listing.resources
            if resource.is_event_calendar()
        ]

    def read_event(self, resource: DavResource, window: TimeRange) -> RemoteEvent:
        try:
            calendar = parse_calendar(resource.get_text(".//c:calendar-data").encode())
            occurrences = expand_calendar(calendar, window, self.zone)
        except InvalidCalendarError as error:
            logger.warning("A CalDAV resource was skipped: %s", error)
            return RemoteEvent(external_id=resource.path)
        has_series = is_recurring(calendar)
        has_guests = any("ATTENDEE" in event for event in calendar.events)
        return RemoteEvent(
            external_id=resource.path,
            uids=frozenset(read_text(event, "UID") for event in calendar.events),
            occurrences=occurrences,
            is_recurring=has_series,
            is_editable=not (has_series or has_guests),
        )

    def list_changed_resources(self, calendar_url: str, sync_token: str | None) -> Multistatus:
        """Follow the pages of a sync report. A 507 on the collection marks a truncated one."""
        resources: dict[str, DavResource] = {}
        for _ in range(MAX_SYNC_PAGE_COUNT):
            page = self.send_xml("REPORT", calendar_url, build_sync_report(sync_token), 0)
            sync_token = page.sync_token
            resources |= {resource.path.rstrip("/"): resource for resource in page.resources}
            collection = resources.pop(normalize_path(calendar_url).rstrip("/"), None)
            if not (collection and collection.has_status(HTTPStatus.INSUFFICIENT_STORAGE)):
                break
        return Multistatus(list(resources.values()), sync_token)

    def fetch_events(self, calendar_url: str, report: str, window: TimeRange) -> list[RemoteEvent]:
        resources = self.send_xml("REPORT", calendar_url, report, 1).resources
        return [self.read_event(resource, window) for resource in resources]

    def list_changes(
        self, calendar_id: str, sync_token: str | None, window: TimeRange
    ) -> ChangeSet:
        try:
            changes = self.list_changed_resources(calendar_id, sync_token)
        except CalendarRequestError as error:
            if sync_token:
                raise FullSyncRequiredError("sync-token is not valid") from error
            # The server has no collection sync, so each sync reads the whole window.
            return ChangeSet(
                self.fetch_events(calendar_id, build_query_report(window), window), None
            )
        deleted_paths = {
            resource.path
            for resource in changes.resources
            if resource.has_status(HTTPStatus.NOT_FOUND)
        }
        changed_paths = sorted({resource.path for resource in changes.resources} - deleted_paths)
        events = [RemoteEvent(external_id=path) for path in deleted_paths]
        for paths in split_into_batches(changed_paths, MULTIGET_BATCH_SIZE):
            events += self.fetch_events(calendar_id, build_multiget_report(paths), window)
        return ChangeSet(events, changes.sync_token)

    def fetch_calendar(self, url: str) -> tuple[icalendar.Calendar, str] | None:
        """Return the resource at `url` and its ETag."""
        response = self.client.get(url)
        if response.status_code in MISSING_STATUSES:
            return None
        return parse_calendar(check_response(response).content), response.headers.get("ETag", "*")

    def fetch_event(self, calendar_id: str, external_id: str) -> EventDetails | None:
        resource = self.fetch_calendar(urljoin(calendar_id, external_id))
        if resource is None:
            return None
        calendar, _etag = resource
        components = [event for event in calendar.events if not is_cancelled(event)]
        return read_details(components[0], self.zone) if components else None

    def create_event(self, calendar_id: str, uid: str, details: EventDetails) -> str:
        url = urljoin(calendar_id, f"{uid}.ics")
        content = build_calendar([build_component(uid, details)])
        check_response(self.client.put(url, content=content, headers=CALENDAR_HEADERS))
        return normalize_path(url)

    def update_event(self, calendar_id: str, external_id: str, details: EventDetails) -> None:
        url = urljoin(calendar_id, external_id)
        resource = self.fetch_calendar(url)
        if resource is None:
            return
        calendar, etag = resource
        component = calendar.events[0]
        target = build_properties(details)
        changes = select_changed_fields(
            build_properties(read_details(component, self.zone)), target
        )
        if not changes:
            return
        if "DURATION" in component:
            changes |= {"DURATION": "", "DTEND": target["DTEND"]}
        set_properties(component, {**changes, "SEQUENCE": component.sequence + 1})
        headers = {**CALENDAR_HEADERS, "If-Match": etag}
        check_response(self.client.put(url, content=calendar.to_ical(), headers=headers))

    def delete_event(self, calendar_id: str, external_id: str) -> None:
        check_response(self.client.delete(urljoin(calendar_id, external_id)), MISSING_STATUSES)
