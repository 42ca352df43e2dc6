"""Schemathesis sends valid and invalid requests that it generates from openapi.json."""

from functools import cache

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from courlis.auth.models import User
from courlis.core.database import db
from courlis.service_interfaces.network_policy import HostResolutionError
from dev.api_operations import OPENAPI_DOCUMENT, OPERATIONS, get_owned_id
from dev.sample_requests import list_id_fields
from tests.security.conftest import create_populated_account
from tests.support.clients import create_signed_in_client

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@pytest.fixture(scope="module")
def user_id(shared_app):
    return create_populated_account().user_id


@pytest.fixture(scope="module")
def path_ids(user_id):
    """The user's own ids for each path, so that a request gets past the 404."""
    return {
        operation.path: {
            field_name: str(get_owned_id(user_id, operation, field_name))
            for field_name in filter(operation.has_path_parameter, list_id_fields(operation))
        }
        for operation in OPERATIONS
    }


@pytest.fixture
def offline_app(shared_app, user_id, monkeypatch):
    """A generated host and port must never be contacted."""

    def refuse_host(host):
        raise HostResolutionError(f"host {host!r} is refused")

    monkeypatch.setattr(
        shared_app.extensions["services"].network_policy, "resolve_host", refuse_host
    )
    return shared_app


@pytest.fixture
def token(user_id):
    return create_signed_in_client(db.session.get(User, user_id)).token


@cache
def build_case_strategy(path, method):
    api_operation = schema[path][method]
    return strategies.one_of(api_operation.as_strategy(mode) for mode in GenerationMode)


# `schema.parametrize` gives every operation the same test id, and xdist then runs only one.
@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@given(data=strategies.data())
@settings(max_examples=20, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_no_request_causes_an_internal_error(offline_app, token, path_ids, operation, data):
    case = data.draw(build_case_strategy(operation.path, operation.method))
    if case.method != "DELETE":
        case.path_parameters.update(path_ids[case.path])

    with offline_app.app_context():
        response = case.call(app=offline_app, headers={"Authorization": f"Bearer {token}"})

    # 503 is the intended answer when an outside service is missing or unreachable.
    assert response.status_code < 500 or response.status_code == 503
