"""Classification of the requests for tracked URLs."""

from collections import Counter, deque
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from courlis.tracking.models import TrackingClassification, TrackingEvent

IGNORED_OPEN_WINDOW = timedelta(seconds=5)
REPEAT_WINDOW = timedelta(seconds=60)
BURST_WINDOW = timedelta(seconds=2)
BURST_URL_COUNT = 3

APPLE_PRIVACY_USER_AGENT = "Mozilla/5.0"
GMAIL_PREFETCH_SUFFIX = "Chrome/42.0.2311.135 Safari/537.36 Edge/12.246 Mozilla/5.0"
# These fetch an image when a person opens the mail, from the provider's own address.
IMAGE_PROXY_MARKERS = ("GoogleImageProxy", "YahooMailProxy")
SCANNER_DOMAIN_SUFFIXES = (".barracuda.com", ".spfbl.net")


def classify_request(method: str, user_agent: str, client_host_name: str) -> TrackingClassification:
    is_scanner = f".{client_host_name}".endswith(SCANNER_DOMAIN_SUFFIXES)
    if method == "HEAD" or is_scanner or user_agent.endswith(GMAIL_PREFETCH_SUFFIX):
        return TrackingClassification.AUTOMATED
    if user_agent == APPLE_PRIVACY_USER_AGENT:
        return TrackingClassification.PRIVACY_PROXY
    return TrackingClassification.HUMAN


def is_proxy(user_agent: str) -> bool:
    """Return whether the client's address says nothing about the reader's country."""
    return user_agent == APPLE_PRIVACY_USER_AGENT or any(
        marker in user_agent for marker in (*IMAGE_PROXY_MARKERS, GMAIL_PREFETCH_SUFFIX)
    )


def find_burst_events(events: Iterable[TrackingEvent]) -> set[TrackingEvent]:
    """Return the events, of one message in time order, that fetched 3 URLs within 2 seconds."""
    burst_events: set[TrackingEvent] = set()
    window: deque[TrackingEvent] = deque()
    link_counts: Counter[UUID] = Counter()
    for event in events:
        window.append(event)
        link_counts[event.link_id] += 1
        while event.at - window[0].at > BURST_WINDOW:
            link_counts -= Counter([window.popleft().link_id])
        if len(link_counts) >= BURST_URL_COUNT:
            burst_events.update(window)
    return burst_events


def remove_repeats(events: Iterable[TrackingEvent]) -> list[TrackingEvent]:
    """Drop each event that repeats one from the same client within 60 seconds."""
    kept_events = []
    last_events: dict[tuple[object, ...], TrackingEvent] = {}
    for event in events:
        key = (event.link_id, event.classification, event.user_agent, event.ip_country)
        if key not in last_events or event.at - last_events[key].at > REPEAT_WINDOW:
            last_events[key] = event
            kept_events.append(event)
    return kept_events
