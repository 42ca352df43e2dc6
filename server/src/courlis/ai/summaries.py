from typing import Annotated

from pydantic import Field

from courlis.ai.answer_cache import get_cached_answer
from courlis.ai.models import AiActivityKind
from courlis.ai.prompting import (
    PROMPT_DIRECTORY,
    JsonPrompt,
    ModelAnswer,
    get_language_name,
    get_max_input_bytes,
    run_prompt,
)
from courlis.ai.thread_context import NoReadableTextError, ThreadContext, build_thread_context
from courlis.ai.usage import meter_model_use
from courlis.auth.models import User
from courlis.core.schemas import ApiModel
from courlis.mail.models import Thread

Facts = Annotated[list[Annotated[str, Field(min_length=1, max_length=40)]], Field(max_length=4)]


class ThreadInput(ApiModel):
    language: str
    thread: ThreadContext


class ThreadSummary(ModelAnswer):
    summary: str = Field(min_length=1, max_length=700)
    amounts: Facts
    dates: Facts


SUMMARY_PROMPT = JsonPrompt(
    path=PROMPT_DIRECTORY / "summary.md", answer_type=ThreadSummary, max_tokens=600
)


def build_thread_input(user: User, thread: Thread) -> ThreadInput:
    return ThreadInput(
        language=get_language_name(user.locale),
        thread=build_thread_context(thread, get_max_input_bytes()),
    )


def get_thread_summary(user: User, thread: Thread) -> ThreadSummary:
    prompt_input = build_thread_input(user, thread)
    if not any(message.text for message in prompt_input.thread.messages):
        raise NoReadableTextError

    def compute_summary() -> ThreadSummary:
        with meter_model_use(user, AiActivityKind.SUMMARIZE, thread):
            return run_prompt(SUMMARY_PROMPT, prompt_input)

    return get_cached_answer(thread, SUMMARY_PROMPT, prompt_input, compute_summary)
