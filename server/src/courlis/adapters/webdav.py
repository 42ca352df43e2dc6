"""A WebDAV drive (RFC 4918)."""

from http import HTTPStatus
from pathlib import PurePosixPath
from urllib.parse import quote
from xml.etree.ElementTree import Element

import httpx
from defusedxml.ElementTree import fromstring

from courlis.service_interfaces.connectors import (
    ConnectorError,
    ConnectorFailure,
    ConnectorLogin,
    DriveEntry,
)

SAVE_DIRECTORY = "Courlis"
MAX_COPY_COUNT = 100


def get_entry_path(element: Element) -> PurePosixPath:
    return PurePosixPath(httpx.URL(element.findtext("{DAV:}href", "")).path)


def parse_entry(element: Element) -> DriveEntry:
    return DriveEntry(
        name=get_entry_path(element).name,
        is_directory=element.find(".//{DAV:}collection") is not None,
        size=int(element.findtext(".//{DAV:}getcontentlength") or 0),
    )


class WebDavConnector:
    def __init__(self, client: httpx.Client, login: ConnectorLogin) -> None:
        client.base_url = httpx.URL(login.url)
        client.auth = httpx.BasicAuth(login.username, login.secret)
        self.client = client

    def verify_access(self) -> None:
        self.list_directory("")

    def list_directory(self, path: str) -> list[DriveEntry]:
        response = self.client.request("PROPFIND", quote(f"{path}/"), headers={"Depth": "1"})
        elements = fromstring(response.content).findall("{DAV:}response")
        directory = PurePosixPath(response.url.path)
        return [
            parse_entry(element) for element in elements if get_entry_path(element) != directory
        ]

    def read_file(self, path: str, max_bytes: int) -> bytes:
        with self.client.stream("GET", quote(path)) as response:
            return next(response.iter_bytes(max_bytes), b"")

    def add_file(self, name: str, content: bytes) -> str:
        self.client.request(
            "MKCOL",
            f"{SAVE_DIRECTORY}/",
            extensions={"expected_status": HTTPStatus.METHOD_NOT_ALLOWED},
        )
        first_path = PurePosixPath(SAVE_DIRECTORY, name)
        for copy_number in range(1, MAX_COPY_COUNT):
            path = str(
                first_path
                if copy_number == 1
                else first_path.with_stem(f"{first_path.stem} ({copy_number})")
            )
            response = self.client.put(
                quote(path),
                content=content,
                headers={"If-None-Match": "*"},
                extensions={"expected_status": HTTPStatus.PRECONDITION_FAILED},
            )
            # An identical file is an earlier attempt whose response was lost.
            if response.is_success or self.read_file(path, len(content) + 1) == content:
                return path
        raise ConnectorError(ConnectorFailure.REJECTED, f"{MAX_COPY_COUNT} files have this name")
