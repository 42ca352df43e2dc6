"""What the three calendar protocols share: HTTP errors and partial updates."""

from collections.abc import Collection, Mapping
from datetime import timedelta
from http import HTTPStatus
from typing import Any

import httpx
from werkzeug.datastructures import Headers

from courlis.service_interfaces.calendars import (
    CalendarAuthError,
    CalendarRequestError,
    CalendarUnavailableError,
)

MAX_RETRY_AFTER_SECONDS = 3600.0
MISSING_STATUSES = (HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
RETRY_STATUSES = (
    HTTPStatus.REQUEST_TIMEOUT,
    HTTPStatus.PRECONDITION_FAILED,
    HTTPStatus.TOO_MANY_REQUESTS,
)
# Google answers 403 both to throttling and to a scope that the user did not grant.
THROTTLING_MARKERS = ("ratelimitexceeded", "quotaexceeded")
MISSING_SCOPE_MARKER = "insufficientpermissions"


def read_retry_after(response: httpx.Response) -> timedelta:
    seconds = Headers(response.headers.items()).get("Retry-After", 0.0, type=float)
    return timedelta(seconds=max(0.0, min(MAX_RETRY_AFTER_SECONDS, seconds)))


def check_response(
    response: httpx.Response, allowed_statuses: Collection[int] = ()
) -> httpx.Response:
    status = response.status_code
    if response.is_success or status in allowed_statuses:
        return response
    message = f"{response.request.method} returned {status}"
    refusal = response.text.lower() if status == HTTPStatus.FORBIDDEN else ""
    if status == HTTPStatus.UNAUTHORIZED or MISSING_SCOPE_MARKER in refusal:
        raise CalendarAuthError(message)
    is_throttled = any(marker in refusal for marker in THROTTLING_MARKERS)
    if is_throttled or status in RETRY_STATUSES or response.is_server_error:
        raise CalendarUnavailableError(message, read_retry_after(response))
    raise CalendarRequestError(message)


def select_changed_fields(current: Mapping[str, Any], target: Mapping[str, Any]) -> dict[str, Any]:
    """Writing only these keeps what Courlis does not model, such as formatting and time zones."""
    return {name: value for name, value in target.items() if current[name] != value}
