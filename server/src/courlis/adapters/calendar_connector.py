import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from json import JSONDecodeError

import httpx

from courlis.adapters.caldav_calendar import CaldavSession
from courlis.adapters.google_calendar import GoogleCalendarSession
from courlis.adapters.graph_calendar import GraphCalendarSession
from courlis.calendars.ics_reading import InvalidCalendarError
from courlis.service_interfaces.calendars import (
    CalendarKind,
    CalendarLogin,
    CalendarSession,
    CalendarUnavailableError,
)
from courlis.service_interfaces.network_policy import NetworkPolicy

REQUEST_TIMEOUT_SECONDS = 20
SESSION_CLASSES: dict[CalendarKind, Callable[[httpx.Client, CalendarLogin], CalendarSession]] = {
    CalendarKind.GOOGLE: GoogleCalendarSession,
    CalendarKind.MICROSOFT: GraphCalendarSession,
    CalendarKind.CALDAV: CaldavSession,
}

# httpx logs each URL at the INFO level, and a CalDAV URL holds the user's address.
logging.getLogger("httpx").setLevel(logging.WARNING)


class HttpCalendarConnector:
    def __init__(self, network_policy: NetworkPolicy) -> None:
        self.network_policy = network_policy

    def create_client(self, login: CalendarLogin) -> httpx.Client:
        if login.kind == CalendarKind.CALDAV:
            client = self.network_policy.create_http_client()
            client.auth = httpx.BasicAuth(login.username, login.secret)
            return client
        return httpx.Client(
            headers={"Authorization": f"Bearer {login.secret}"},
            verify=self.network_policy.get_tls_context(),
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )

    @contextmanager
    def connect(self, login: CalendarLogin) -> Iterator[CalendarSession]:
        try:
            with self.create_client(login) as client:
                yield SESSION_CLASSES[login.kind](client, login)
        except (httpx.HTTPError, httpx.InvalidURL, JSONDecodeError, InvalidCalendarError) as error:
            raise CalendarUnavailableError(f"A request failed: {type(error).__name__}") from error
