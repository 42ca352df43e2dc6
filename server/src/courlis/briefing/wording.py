"""Replacing an item's rule-based wording with the model's."""

from pathlib import Path

from pydantic import Field

from courlis.ai.models import AiActivityKind
from courlis.ai.prompting import JsonPrompt, ModelAnswer, run_prompt
from courlis.ai.summaries import build_thread_input
from courlis.ai.usage import meter_model_use
from courlis.auth.models import User
from courlis.mail.models import Thread


class NextAction(ModelAnswer):
    action: str = Field(min_length=1, max_length=70)
    reason: str = Field(min_length=1, max_length=160)


NEXT_ACTION_PROMPT = JsonPrompt(
    path=Path(__file__).with_name("prompts") / "next_action.md",
    answer_type=NextAction,
    max_tokens=300,
)


def suggest_next_action(user: User, thread: Thread) -> NextAction:
    prompt_input = build_thread_input(user, thread)
    with meter_model_use(user, AiActivityKind.WRITE_BRIEFING, thread):
        return run_prompt(NEXT_ACTION_PROMPT, prompt_input)
