"""Routes the real connectors' requests for two `.example` hosts to in-process servers."""

from collections.abc import Iterable
from pathlib import Path
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import httpx

from courlis.adapters.pinned_http import PinnedTransport
from courlis.service_interfaces.network_policy import NetworkPolicy
from dev.fakes.connector_servers import CONNECTOR_SECRET, RecordStore, create_connector_app
from dev.settings import DevSettings

TOOLS_URL = "https://tools.example"
DRIVE_URL = "https://drive.example"
DRIVE_USERNAME = "alex"


def get_record_store(dev_settings: DevSettings) -> RecordStore:
    return RecordStore(dev_settings.redis_url, dev_settings.database_name)


def get_drive_directory(dev_settings: DevSettings) -> Path:
    directory = dev_settings.data_directory / "drive"
    directory.mkdir(exist_ok=True)
    return directory


def create_drive_transport(directory: Path) -> httpx.WSGITransport:
    from wsgidav.wsgidav_app import WsgiDAVApp

    configuration = {
        "provider_mapping": {"/": str(directory)},
        "simple_dc": {"user_mapping": {"*": {DRIVE_USERNAME: {"password": CONNECTOR_SECRET}}}},
        "logging": {"enable": False},
    }
    drive_app: WSGIApplication = WsgiDAVApp(configuration)

    def call_drive(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # WSGI requires the path's bytes as Latin-1, and httpx passes decoded text.
        environ["PATH_INFO"] = environ["PATH_INFO"].encode().decode("latin-1")
        return drive_app(environ, start_response)

    return httpx.WSGITransport(call_drive)


def create_connector_client(
    dev_settings: DevSettings, network_policy: NetworkPolicy
) -> httpx.Client:
    mounts = {
        TOOLS_URL: httpx.WSGITransport(create_connector_app(get_record_store(dev_settings))),
        DRIVE_URL: create_drive_transport(get_drive_directory(dev_settings)),
    }
    return httpx.Client(transport=PinnedTransport(network_policy), mounts=mounts, trust_env=False)
