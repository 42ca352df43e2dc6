import json
from dataclasses import replace
from threading import Event

import pytest
from werkzeug import Request, Response

from courlis.adapters.language_model import HttpLanguageModel, LanguageModelSettings
from courlis.service_interfaces.language_model import (
    InvalidAnswerError,
    ModelRequest,
    ModelTimeoutError,
    ModelUnavailableError,
)
from tests.support.http_server import run_http_server

REQUEST = ModelRequest(
    prompt_name="greeting",
    instructions="Greet.",
    input_json="{}",
    answer_schema=None,
    max_tokens=10,
    temperature=0,
    timeout_seconds=None,
)


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    monkeypatch.setattr("courlis.adapters.language_model.RETRY_DELAYS_SECONDS", (0, 0))


def build_event(content, finish_reason=None):
    chunk = {"choices": [{"delta": {"content": content}, "finish_reason": finish_reason}]}
    return f"data: {json.dumps(chunk, ensure_ascii=False)}\n\n"


def fetch_answer(*responses, request=REQUEST):
    """Query a server that gives `responses` in turn to the requests that carry its key."""
    remaining_responses = iter(responses)

    @Request.application
    def respond(http_request):
        is_authorized = http_request.authorization.token == "model-key"
        return next(remaining_responses) if is_authorized else Response(status=401)

    with run_http_server(respond) as url:
        language_model = HttpLanguageModel(url, LanguageModelSettings(ai_api_key="model-key"))
        return "".join(language_model.stream_answer(request))


def test_unicode_line_separator_does_not_end_an_event():
    events = [build_event("a\u2028"), build_event("b", "stop"), "data: [DONE]\n\n"]

    assert fetch_answer(Response(events)) == "a\u2028b"


def test_request_is_retried_while_the_server_is_busy():
    busy_responses = [Response(status=503), Response(status=429)]

    assert fetch_answer(*busy_responses, Response(build_event("Hi", "stop"))) == "Hi"


def test_server_that_keeps_failing_is_unavailable():
    with pytest.raises(ModelUnavailableError, match="503"):
        fetch_answer(*[Response(status=503)] * 3)


def test_error_in_the_stream_is_unavailable():
    with pytest.raises(ModelUnavailableError):
        fetch_answer(Response([build_event("Hi"), 'data: {"error": {"message": "OOM"}}\n\n']))


def test_stream_without_a_finish_reason_is_invalid():
    with pytest.raises(InvalidAnswerError):
        fetch_answer(Response(build_event("Hi")))


@pytest.mark.parametrize("interval_seconds", [0.02, 5], ids=["keep-alive comments", "silence"])
def test_timeout_covers_the_whole_answer(interval_seconds):
    is_finished = Event()

    def generate_comments():
        while not is_finished.wait(interval_seconds):
            yield ":\n\n"

    with pytest.raises(ModelTimeoutError):
        fetch_answer(Response(generate_comments()), request=replace(REQUEST, timeout_seconds=0.5))
    is_finished.set()
