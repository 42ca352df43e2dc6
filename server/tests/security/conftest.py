from dataclasses import dataclass
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from flask.testing import FlaskClient

from courlis.core.rate_limits import limiter
from courlis.core.settings import get_settings
from courlis.service_interfaces.network_policy import HostResolutionError
from dev.api_operations import get_valid_id
from dev.mail_emulator import EMULATOR_HOST
from dev.sample_requests import RequestBuilder
from dev.seed.demo_account import create_demo_account
from tests.support.clients import create_signed_in_client
from tests.support.factories import generate_address
from tests.support.passkeys import SoftwareAuthenticator, register_passkey
from tests.support.sending import upload_file


@dataclass
class Account:
    user_id: UUID
    client: FlaskClient

    def get_id(self, operation, field_name):
        return get_valid_id(self.user_id, operation, field_name)


def send_request(client, builder):
    request = builder.build_request()
    body = {"data": {"file": (BytesIO(b"a"), "a")}} if request.has_file else {"json": request.json}
    return client.open(request.path, method=request.method, query_string=request.query, **body)


def call_with_unknown_ids(client, operation):
    return send_request(client, RequestBuilder(operation, lambda _field_name: uuid4()))


def create_populated_account():
    """Return an account with a row in every table that an operation's id can refer to."""
    user = create_demo_account(generate_address("studio.example"))
    client = create_signed_in_client(user)
    upload_file(client)
    register_passkey(client, SoftwareAuthenticator(get_settings().public_url))
    client.post("/api/v1/passkeys/challenges")
    question = {"id": uuid4(), "text": "Who should I call today?"}
    client.post(f"/api/v1/chat-conversations/{uuid4()}/messages", json=question)
    return Account(user.id, client)


@pytest.fixture(scope="package")
def shared_app(migrated_app):
    """The application with no rate limit, and no host but the emulator. Its rows outlive a test."""

    def resolve_emulator_only(host):
        if host != EMULATOR_HOST:
            raise HostResolutionError(f"host {host!r} is not the emulator")
        return [host]

    network_policy = migrated_app.extensions["services"].network_policy
    with migrated_app.app_context(), pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(network_policy, "resolve_host", resolve_emulator_only)
        monkeypatch.setattr(limiter, "enabled", False)
        yield migrated_app


@pytest.fixture(scope="package")
def account(shared_app):
    return create_populated_account()


@pytest.fixture(scope="package")
def other_account(shared_app):
    return create_populated_account()
