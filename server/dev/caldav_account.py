"""A calendar as another client sees it.

The emulator serves one store through CalDAV, Google Calendar and Graph, so this also changes
the calendars of its Google and Microsoft accounts.
"""

import httpx
import icalendar

from courlis.adapters.caldav_calendar import CALENDAR_HEADERS
from courlis.adapters.caldav_xml import DavResource, build_propfind, parse_multistatus
from courlis.service_interfaces.services import get_services
from dev.mail_emulator import ACCOUNT_PASSWORD, EMULATOR_HOST, get_mail_emulator


class CaldavAccount:
    def __init__(self, server_url: str, username: str, home_path: str) -> None:
        self.connection_request = {
            "serverUrl": server_url,
            "username": username,
            "password": ACCOUNT_PASSWORD,
        }
        tls_context = get_services().network_policy.get_tls_context()
        self.client = httpx.Client(
            auth=(username, ACCOUNT_PASSWORD), verify=tls_context, timeout=30, trust_env=False
        )
        self.home_url = server_url + home_path

    def list_resources(self, url: str) -> list[DavResource]:
        body = build_propfind("d:resourcetype", "c:supported-calendar-component-set")
        response = self.client.request("PROPFIND", url, content=body, headers={"Depth": "1"})
        return parse_multistatus(response.raise_for_status()).resources

    def get_calendar_url(self) -> str:
        resources = self.list_resources(self.home_url)
        return next(resource.url for resource in resources if resource.is_event_calendar())

    def save_resource(self, name: str, content: bytes) -> None:
        url = self.get_calendar_url() + name
        self.client.put(url, content=content, headers=CALENDAR_HEADERS).raise_for_status()

    def delete_resource(self, name: str) -> None:
        self.client.delete(self.get_calendar_url() + name).raise_for_status()

    def fetch_events(self) -> dict[str, icalendar.Component]:
        """Return the first VEVENT of each resource, by resource name."""
        return {
            resource.url.rpartition("/")[2]: icalendar.Calendar.from_ical(
                self.client.get(resource.url).content
            ).walk("VEVENT")[0]
            for resource in self.list_resources(self.get_calendar_url())
            if not resource.is_event_calendar()
        }


def open_emulator_calendar(address: str) -> CaldavAccount:
    emulator = get_mail_emulator()
    emulator.ensure_account(address)
    server_url = f"https://{EMULATOR_HOST}:{emulator.ports.dav}"
    return CaldavAccount(server_url, address, f"/dav/calendars/{address}/")
