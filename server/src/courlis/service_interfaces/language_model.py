from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, Protocol

from courlis.core.errors import ServiceUnavailableError


class LanguageModelError(ServiceUnavailableError):
    """Its message holds no part of the prompt or of the answer."""


class ModelUnavailableError(LanguageModelError):
    def __init__(self, message: str) -> None:
        super().__init__("ai_unavailable", message)


class ModelTimeoutError(LanguageModelError):
    def __init__(self) -> None:
        super().__init__("ai_timeout", "The model did not finish before the timeout")


class InvalidAnswerError(LanguageModelError):
    def __init__(self, message: str) -> None:
        super().__init__("ai_invalid_answer", message)


@dataclass(frozen=True, kw_only=True)
class ModelRequest:
    prompt_name: str
    instructions: str
    # Everything untrusted, as one JSON object.
    input_json: str = field(repr=False)
    # A JSON schema without $ref, or None for a plain text answer.
    answer_schema: dict[str, Any] | None
    max_tokens: int
    temperature: float
    # Covers the whole answer, retries included. None selects the operator's setting.
    timeout_seconds: float | None


class LanguageModel(Protocol):
    context_tokens: int

    def stream_answer(self, request: ModelRequest) -> Iterator[str]:
        """Yield the answer in fragments. Raise LanguageModelError unless it is complete."""
