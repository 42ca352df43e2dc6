"""The XML bodies of CalDAV (RFC 4791) and of collection sync (RFC 6578)."""

from collections.abc import Iterable
from dataclasses import dataclass
from urllib.parse import quote, unquote, urljoin, urlsplit
from xml.etree.ElementTree import Element, ParseError
from xml.sax.saxutils import escape

import httpx
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from courlis.service_interfaces.calendars import CalendarRequestError, TimeRange

NAMESPACES = {"d": "DAV:", "c": "urn:ietf:params:xml:ns:caldav"}
NAMESPACE_ATTRIBUTES = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in NAMESPACES.items())
# The characters that RFC 3986 allows unescaped in a path.
PATH_DELIMITERS = "/:@!$&'()*+,;="
WRITE_PRIVILEGES = ("all", "write", "write-content")


def normalize_path(url: str) -> str:
    """Servers differ, even between responses, in which characters of a path they escape."""
    return quote(unquote(urlsplit(url).path), safe=PATH_DELIMITERS)


@dataclass(frozen=True)
class DavResource:
    """One `response` element of a multistatus."""

    url: str
    element: Element

    @property
    def path(self) -> str:
        return normalize_path(self.url)

    def get_text(self, path: str) -> str:
        return self.element.findtext(path, "", NAMESPACES).strip()

    def has_element(self, path: str) -> bool:
        return self.element.find(path, NAMESPACES) is not None

    def has_status(self, status: int) -> bool:
        return str(status) in self.get_text("d:status").split()

    def is_event_calendar(self) -> bool:
        return self.has_element(".//d:resourcetype/c:calendar") and (
            self.has_element(".//c:comp[@name='VEVENT']") or not self.has_element(".//c:comp")
        )

    def is_writable(self) -> bool:
        return not self.has_element(".//d:privilege") or any(
            self.has_element(f".//d:privilege/d:{name}") for name in WRITE_PRIVILEGES
        )


@dataclass(frozen=True)
class Multistatus:
    resources: list[DavResource]
    sync_token: str | None


def parse_multistatus(response: httpx.Response) -> Multistatus:
    try:
        root = fromstring(response.content)
    except (ParseError, DefusedXmlException) as error:
        raise CalendarRequestError("The response body is not XML") from error
    if root.tag != "{DAV:}multistatus":
        raise CalendarRequestError("The response body is not a multistatus")
    resources = [
        DavResource(urljoin(str(response.url), element.findtext("d:href", "", NAMESPACES)), element)
        for element in root.findall("d:response", NAMESPACES)
    ]
    return Multistatus(resources, root.findtext("d:sync-token", None, NAMESPACES))


def build_document(root_name: str, content: str) -> str:
    declaration = '<?xml version="1.0" encoding="utf-8"?>'
    return f"{declaration}<{root_name} {NAMESPACE_ATTRIBUTES}>{content}</{root_name}>"


def build_propfind(*property_names: str) -> str:
    properties = "".join(f"<{name}/>" for name in property_names)
    return build_document("d:propfind", f"<d:prop>{properties}</d:prop>")


def build_sync_report(sync_token: str | None) -> str:
    return build_document(
        "d:sync-collection",
        f"<d:sync-token>{escape(sync_token or '')}</d:sync-token>"
        "<d:sync-level>1</d:sync-level><d:prop><d:getetag/></d:prop>",
    )


def build_multiget_report(paths: Iterable[str]) -> str:
    hrefs = "".join(f"<d:href>{escape(path)}</d:href>" for path in paths)
    return build_document("c:calendar-multiget", f"<d:prop><c:calendar-data/></d:prop>{hrefs}")


def build_query_report(window: TimeRange) -> str:
    start, end = (f"{instant:%Y%m%dT%H%M%SZ}" for instant in window)
    return build_document(
        "c:calendar-query",
        "<d:prop><c:calendar-data/></d:prop>"
        '<c:filter><c:comp-filter name="VCALENDAR"><c:comp-filter name="VEVENT">'
        f'<c:time-range start="{start}" end="{end}"/>'
        "</c:comp-filter></c:comp-filter></c:filter>",
    )
