import tracemalloc
from io import BytesIO
from uuid import uuid4

import pytest

from dev.api_operations import OPERATIONS
from dev.sample_requests import RequestBuilder

OVERSIZED_BODY = bytes(30 * 1024 * 1024)
MAX_ALLOCATED_BYTES = 1024 * 1024


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if "requestBody" in operation.definition],
    ids=str,
)
def test_oversized_body_is_refused_without_being_read(account, operation):
    request = RequestBuilder(operation, lambda _field_name: uuid4()).build_request()
    content_type = "multipart/form-data; boundary=b" if request.has_file else "application/json"

    tracemalloc.start()
    response = account.client.open(
        request.path,
        method=request.method,
        query_string=request.query,
        content_type=content_type,
        input_stream=BytesIO(OVERSIZED_BODY),
    )
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert (response.json["code"], peak_bytes < MAX_ALLOCATED_BYTES) == ("request_too_large", True)
