import json
import logging

import pytest
from flask import Flask

from courlis.production.logs import FLASK_LOGGER_NAME, JsonFormatter, init_request_logging


@pytest.fixture
def failing_client(caplog):
    app = Flask(FLASK_LOGGER_NAME)
    init_request_logging(app)

    @app.get("/messages/<token>")
    def raise_error(token):
        raise KeyError(token)

    caplog.set_level(logging.INFO)
    return app.test_client()


def read_log_lines(client, caplog):
    caplog.handler.setFormatter(JsonFormatter())
    response = client.get("/messages/private-token")
    return response, [json.loads(line) for line in caplog.text.splitlines()]


def test_every_line_has_the_id_that_the_response_carries(failing_client, caplog):
    response, lines = read_log_lines(failing_client, caplog)

    assert {line["requestId"] for line in lines} == {response.headers["X-Request-Id"]}


def test_exception_is_logged_with_its_type_and_route(failing_client, caplog):
    _, (error_line, _request_line) = read_log_lines(failing_client, caplog)

    assert error_line["exception"]["type"] == "KeyError"
    assert error_line["route"] == "/messages/<token>"


def test_path_and_exception_message_are_left_out(failing_client, caplog):
    _, lines = read_log_lines(failing_client, caplog)

    assert "private-token" not in str(lines)
