"""Routes the real connectors' requests for two `.example` hosts to in-process servers."""

from pathlib import Path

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
    return httpx.WSGITransport(WsgiDAVApp(configuration))


def create_connector_client(
    dev_settings: DevSettings, network_policy: NetworkPolicy
) -> httpx.Client:
    mounts = {
        TOOLS_URL: httpx.WSGITransport(create_connector_app(get_record_store(dev_settings))),
        DRIVE_URL: create_drive_transport(get_drive_directory(dev_settings)),
    }
    return httpx.Client(transport=PinnedTransport(network_policy), mounts=mounts, trust_env=False)
