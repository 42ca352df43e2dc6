import pytest

from dev.api_operations import OPERATIONS
from dev.sample_requests import RequestBuilder
from tests.support.queries import record_statements

PAGED_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if any(parameter["name"] == "limit" for parameter in operation.definition.get("parameters", ()))
]


@pytest.mark.parametrize("operation", PAGED_OPERATIONS, ids=str)
def test_list_repeats_no_statement_for_its_rows(account, operation):
    request = RequestBuilder(
        operation, lambda name: account.get_id(operation, name)
    ).build_request()

    with record_statements() as statements:
        response = account.client.get(request.path, query_string=request.query)

    assert (response.status_code, len(statements)) == (200, len(set(statements)))
