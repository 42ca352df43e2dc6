"""Running a prompt file against the model, and validating the answer."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Generic, TypeVar

from babel import Locale as BabelLocale
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic_core import to_json

from courlis.core.schemas import RequestModel
from courlis.service_interfaces.language_model import (
    InvalidAnswerError,
    LanguageModel,
    ModelRequest,
    ModelUnavailableError,
)
from courlis.service_interfaces.services import get_services

PROMPT_DIRECTORY = Path(__file__).with_name("prompts")
# A low estimate for Latin scripts, and about right for Chinese and Japanese.
BYTES_PER_TOKEN = 3


class ModelAnswer(RequestModel):
    """Use Literal for choices: an Enum or a nested model adds a $ref to the schema."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


AnswerT = TypeVar("AnswerT", bound=ModelAnswer)


@dataclass(frozen=True, kw_only=True)
class TextPrompt:
    path: Path
    max_tokens: int
    temperature: float = 0.2
    timeout_seconds: float | None = None

    def get_answer_schema(self) -> dict[str, Any] | None:
        return None

    def build_request(self, prompt_input: BaseModel) -> ModelRequest:
        paths = [self.path, PROMPT_DIRECTORY / "untrusted_input.md"]
        sections = [path.read_text(encoding="utf-8") for path in paths]
        if answer_schema := self.get_answer_schema():
            # llama.cpp enforces the schema without showing it to the model.
            sections.append(f"Answer with JSON in this schema: {to_json(answer_schema).decode()}")
        return ModelRequest(
            prompt_name=self.path.stem,
            instructions="\n".join(sections),
            input_json=prompt_input.model_dump_json(),
            answer_schema=answer_schema,
            max_tokens=self.max_tokens,
            temperature=self.temperature,
            timeout_seconds=self.timeout_seconds,
        )


@dataclass(frozen=True, kw_only=True)
class JsonPrompt(TextPrompt, Generic[AnswerT]):
    answer_type: type[AnswerT]

    def get_answer_schema(self) -> dict[str, Any]:
        return self.answer_type.model_json_schema()


def get_language_model() -> LanguageModel:
    language_model = get_services().language_model
    if language_model is None:
        raise ModelUnavailableError("AI_BASE_URL is not set")
    return language_model


def get_max_input_bytes() -> int:
    """Half of the context is left for the instructions and the answer."""
    return get_language_model().context_tokens // 2 * BYTES_PER_TOKEN


def get_language_name(language_code: str) -> str:
    return str(BabelLocale(language_code).english_name)


def stream_prompt(prompt: TextPrompt, prompt_input: BaseModel) -> Iterator[str]:
    return get_language_model().stream_answer(prompt.build_request(prompt_input))


def run_prompt(prompt: JsonPrompt[AnswerT], prompt_input: BaseModel) -> AnswerT:
    answer_json = "".join(stream_prompt(prompt, prompt_input))
    try:
        return prompt.answer_type.model_validate_json(answer_json)
    except ValidationError:
        # The cause quotes the answer, which must not reach a log.
        raise InvalidAnswerError(f"The answer is not a {prompt.answer_type.__name__}") from None
