"""Each test runs for every operation in openapi.json, so a new route is covered."""

import pytest

from dev.api_operations import OPERATIONS
from tests.security.conftest import call_with_unknown_ids
from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation.requires_token]


@pytest.fixture(scope="module")
def assistant_client(shared_app, account):
    request = {"label": "Assistant", "scopes": ["read", "send"]}
    token = account.client.post("/api/v1/assistant-tokens", json=request).json["token"]
    client = shared_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


@pytest.fixture(scope="module")
def expired_client(shared_app):
    return create_signed_in_client(UserFactory(expired=True))


def test_only_sign_in_legal_links_and_public_booking_need_no_token():
    assert {str(operation) for operation in OPERATIONS if not operation.requires_token} == {
        "sendSignInCode",
        "signInWithCode",
        "startPasskeySignIn",
        "signInWithPasskey",
        "getLegalLinks",
        "listPublicSlots",
        "createPublicBooking",
    }


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_missing_token_is_refused(shared_app, operation):
    assert call_with_unknown_ids(shared_app.test_client(), operation).status_code == 401


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_assistant_token_is_refused(assistant_client, operation):
    assert call_with_unknown_ids(assistant_client, operation).status_code == 401


@pytest.mark.parametrize(
    "operation",
    [operation for operation in PRIVATE_OPERATIONS if not operation.allows_expired_plan],
    ids=str,
)
def test_expired_plan_cannot_write(expired_client, operation):
    assert call_with_unknown_ids(expired_client, operation).json["code"] == "plan_expired"


@pytest.mark.parametrize(
    "operation",
    [operation for operation in PRIVATE_OPERATIONS if operation.method == "GET"],
    ids=str,
)
def test_expired_plan_can_read(expired_client, operation):
    assert call_with_unknown_ids(expired_client, operation).status_code not in (401, 403)
