"""Each test runs for every id that an operation takes, with that one id from another account."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from courlis.core.database import Base, db
from dev.api_operations import OPERATIONS, get_owned_id
from dev.sample_requests import RequestBuilder, list_id_fields
from tests.security.conftest import send_request

ID_FIELDS = [
    (operation, field_name)
    for operation in OPERATIONS
    if operation.requires_token
    for field_name in list_id_fields(operation)
]
PATH_ID_FIELDS = [field for field in ID_FIELDS if field[0].has_path_parameter(field[1])]
OTHER_ID_FIELDS = [field for field in ID_FIELDS if field not in PATH_ID_FIELDS]


def call_with_id(account, operation, field_name, row_id):
    builder = RequestBuilder(
        operation,
        get_id=lambda name: row_id if name == field_name else account.get_id(operation, name),
        is_optional_field_included=field_name.startswith,
    )
    return send_request(account.client, builder)


def hash_rows(user_id):
    statement = " UNION ALL ".join(
        f"SELECT md5(stored::text) FROM {table.name} AS stored WHERE user_id = :user_id"
        for table in Base.metadata.sorted_tables
        if "user_id" in table.columns
    )
    return set(db.session.scalars(text(statement), {"user_id": user_id}))


@pytest.fixture(autouse=True)
def assert_other_account_is_unchanged(other_account):
    expected_hashes = hash_rows(other_account.user_id)
    yield
    assert hash_rows(other_account.user_id) == expected_hashes


@pytest.mark.parametrize(("operation", "field_name"), PATH_ID_FIELDS, ids=str)
def test_foreign_id_in_the_path_is_not_found(account, other_account, operation, field_name):
    foreign_id = get_owned_id(other_account.user_id, operation, field_name)

    response = call_with_id(account, operation, field_name, foreign_id)

    assert response.status_code == 404, response.text


@pytest.mark.parametrize(("operation", "field_name"), OTHER_ID_FIELDS, ids=str)
def test_foreign_id_in_the_body_or_query_is_treated_as_unknown(
    account, other_account, operation, field_name
):
    foreign_id = get_owned_id(other_account.user_id, operation, field_name)

    response = call_with_id(account, operation, field_name, foreign_id)

    assert "validation_error" not in response.text
    assert (
        response.status_code == 404
        or response.text == call_with_id(account, operation, field_name, uuid4()).text
    )
