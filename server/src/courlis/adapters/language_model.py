"""The OpenAI-compatible chat API of a model server that the operator hosts."""

import time
from collections.abc import Iterator
from contextlib import closing
from typing import Any

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError

from courlis.core.settings import BaseUrl, EnvironmentSettings
from courlis.service_interfaces.language_model import (
    InvalidAnswerError,
    ModelRequest,
    ModelTimeoutError,
    ModelUnavailableError,
)

RETRY_DELAYS_SECONDS = (0.25, 1)
CONNECT_RETRY_COUNT = 1


class LanguageModelSettings(EnvironmentSettings):
    # Includes the version, as in http://models.internal:8080/v1.
    ai_base_url: BaseUrl | None = None
    ai_model: str = ""
    ai_api_key: SecretStr | None = None
    ai_context_tokens: int = Field(default=8192, ge=4096)
    ai_timeout_seconds: float = Field(default=45, gt=0)


class Delta(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    delta: Delta = Delta()
    finish_reason: str | None = None


class Chunk(BaseModel):
    """An error that arrives mid-stream has no `choices`, so it fails validation."""

    choices: list[Choice]


def get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise ModelTimeoutError
    return remaining_seconds


def read_lines(response: httpx.Response, deadline: float) -> Iterator[bytes]:
    """`iter_lines` also splits at U+0085 and U+2028, which JSON strings can hold unescaped."""
    partial_line = b""
    for chunk in response.iter_bytes():
        if time.monotonic() > deadline:
            raise ModelTimeoutError
        *lines, partial_line = (partial_line + chunk).split(b"\n")
        yield from lines


def read_fragments(response: httpx.Response, deadline: float) -> Iterator[str]:
    finish_reason = None
    for line in read_lines(response, deadline):
        field_name, _, value = line.partition(b":")
        if field_name == b"data" and value.strip() != b"[DONE]":
            for choice in Chunk.model_validate_json(value).choices:
                finish_reason = choice.finish_reason or finish_reason
                if choice.delta.content:
                    yield choice.delta.content
    if finish_reason != "stop":
        raise InvalidAnswerError(f"finish_reason must be stop, got {finish_reason}")


class HttpLanguageModel:
    def __init__(self, base_url: str, settings: LanguageModelSettings) -> None:
        self.settings = settings
        self.context_tokens = settings.ai_context_tokens
        self.client = httpx.Client(
            base_url=base_url, transport=httpx.HTTPTransport(retries=CONNECT_RETRY_COUNT)
        )
        if api_key := settings.ai_api_key:
            self.client.headers["Authorization"] = f"Bearer {api_key.get_secret_value()}"

    def build_body(self, request: ModelRequest) -> dict[str, Any]:
        body: dict[str, Any] = {
            "model": self.settings.ai_model,
            "messages": [
                {"role": "system", "content": request.instructions},
                {"role": "user", "content": request.input_json},
            ],
            "max_tokens": request.max_tokens,
            "temperature": request.temperature,
            "stream": True,
        }
        if request.answer_schema:
            json_schema = {"name": request.prompt_name, "schema": request.answer_schema}
            body["response_format"] = {"type": "json_schema", "json_schema": json_schema}
        return body

    def send_request(self, request: ModelRequest, deadline: float) -> httpx.Response:
        http_request = self.client.build_request(
            "POST",
            "/chat/completions",
            json=self.build_body(request),
            timeout=get_remaining_seconds(deadline),
        )
        return self.client.send(http_request, stream=True)

    def open_stream(self, request: ModelRequest, deadline: float) -> httpx.Response:
        """Retry while the server is busy or is loading the model."""
        for delay_seconds in RETRY_DELAYS_SECONDS:
            response = self.send_request(request, deadline)
            is_throttled = response.status_code == httpx.codes.TOO_MANY_REQUESTS
            if not (is_throttled or response.is_server_error):
                return response
            response.close()
            time.sleep(min(delay_seconds, get_remaining_seconds(deadline)))
        return self.send_request(request, deadline)

    def stream_answer(self, request: ModelRequest) -> Iterator[str]:
        deadline = time.monotonic() + (request.timeout_seconds or self.settings.ai_timeout_seconds)
        try:
            with closing(self.open_stream(request, deadline)) as response:
                if not response.is_success:
                    raise ModelUnavailableError(f"The model returned HTTP {response.status_code}")
                yield from read_fragments(response, deadline)
        except httpx.ReadTimeout as error:
            raise ModelTimeoutError from error
        except (httpx.HTTPError, ValidationError) as error:
            raise ModelUnavailableError(f"The request raised {type(error).__name__}") from None


def build_language_model() -> HttpLanguageModel | None:
    settings = LanguageModelSettings()
    return HttpLanguageModel(settings.ai_base_url, settings) if settings.ai_base_url else None
