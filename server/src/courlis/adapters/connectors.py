"""HTTP clients for the connectors, and the meaning of their failures."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from http import HTTPStatus
from json import JSONDecodeError
from xml.etree.ElementTree import ParseError

import httpx

from courlis.adapters.espocrm import EspoCrmConnector
from courlis.adapters.nextcloud_notes import NextcloudNotesConnector
from courlis.adapters.twenty import TwentyConnector
from courlis.adapters.webdav import WebDavConnector
from courlis.service_interfaces.connectors import (
    ConnectorError,
    ConnectorFailure,
    ConnectorLogin,
    CrmConnector,
    DriveConnector,
    IntegrationKind,
    NotesConnector,
)

STATUS_FAILURES: dict[int, ConnectorFailure] = {
    HTTPStatus.UNAUTHORIZED: ConnectorFailure.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN: ConnectorFailure.UNAUTHORIZED,
    HTTPStatus.REQUEST_TIMEOUT: ConnectorFailure.UNREACHABLE,
    HTTPStatus.LOCKED: ConnectorFailure.THROTTLED,
    HTTPStatus.TOO_MANY_REQUESTS: ConnectorFailure.THROTTLED,
    HTTPStatus.INSUFFICIENT_STORAGE: ConnectorFailure.FULL,
}


def check_response(response: httpx.Response) -> None:
    """Raise unless the status is a success or the request's `expected_status` extension."""
    status = response.status_code
    if response.is_success or status == response.request.extensions.get("expected_status"):
        return
    default = (
        ConnectorFailure.UNREACHABLE if response.is_server_error else ConnectorFailure.REJECTED
    )
    raise ConnectorError(STATUS_FAILURES.get(status, default), f"The tool returned status {status}")


class HttpConnectorFactory:
    def __init__(self, create_http_client: Callable[[], httpx.Client]) -> None:
        self.create_http_client = create_http_client

    @contextmanager
    def open_client(self) -> Iterator[httpx.Client]:
        try:
            with self.create_http_client() as client:
                client.event_hooks = {"response": [check_response]}
                yield client
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise ConnectorError(ConnectorFailure.UNREACHABLE, type(error).__name__) from error
        except (JSONDecodeError, ParseError, KeyError) as error:
            raise ConnectorError(
                ConnectorFailure.REJECTED, "The response has an unknown format"
            ) from error

    @contextmanager
    def open_crm(self, login: ConnectorLogin) -> Iterator[CrmConnector]:
        with self.open_client() as client:
            is_twenty = login.kind == IntegrationKind.TWENTY
            yield TwentyConnector(client, login) if is_twenty else EspoCrmConnector(client, login)

    @contextmanager
    def open_notes(self, login: ConnectorLogin) -> Iterator[NotesConnector]:
        with self.open_client() as client:
            yield NextcloudNotesConnector(client, login)

    @contextmanager
    def open_drive(self, login: ConnectorLogin) -> Iterator[DriveConnector]:
        with self.open_client() as client:
            yield WebDavConnector(client, login)
