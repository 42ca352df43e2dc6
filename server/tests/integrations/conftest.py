import shutil

import httpx
import pytest

from courlis.adapters.connectors import HttpConnectorFactory
from dev.connector_hosts import (
    DRIVE_URL,
    DRIVE_USERNAME,
    TOOLS_URL,
    create_connector_client,
    get_drive_directory,
    get_record_store,
)
from dev.fakes.connector_servers import CONNECTOR_SECRET

FAULTS = ["timeout", "throttling", "revoked key"]


class FaultInjector:
    """Applies `next_fault` to the next write. A timeout loses the response of a stored write."""

    def __init__(self, client):
        self.client = client
        self.next_fault = None
        self.write_count = 0

    def handle_request(self, request):
        if request.method not in ("POST", "PUT", "PATCH", "DELETE"):
            return self.client.send(request)
        fault, self.next_fault = self.next_fault, None
        if status := {"throttling": 429, "revoked key": 401, "invalid record": 400}.get(fault):
            return httpx.Response(status)
        self.write_count += 1
        response = self.client.send(request)
        if fault == "timeout":
            raise httpx.ReadTimeout("timed out")
        return response


@pytest.fixture
def injector(services, dev_settings):
    fault_injector = FaultInjector(create_connector_client(dev_settings, services.network_policy))
    transport = httpx.MockTransport(fault_injector.handle_request)
    services.connectors = HttpConnectorFactory(lambda: httpx.Client(transport=transport))
    return fault_injector


@pytest.fixture
def store(dev_settings):
    return get_record_store(dev_settings)


@pytest.fixture
def drive_directory(dev_settings):
    directory = get_drive_directory(dev_settings) / "Courlis"
    yield directory
    shutil.rmtree(directory, ignore_errors=True)


def connect_tool(client, kind, secret=CONNECTOR_SECRET):
    url = DRIVE_URL if kind == "drive" else TOOLS_URL
    return client.post(
        "/api/v1/integrations",
        json={"kind": kind, "url": url, "username": DRIVE_USERNAME, "secret": secret},
    ).json
