"""Turning the caller's words or key into an Interpretation.

The model receives no mail, contact or appointment, so it cannot reveal one.
"""

from datetime import timedelta
from pathlib import Path
from typing import Literal

from pydantic import Field

from courlis.ai.prompting import JsonPrompt, ModelAnswer, get_language_name, run_prompt
from courlis.core.clock import get_current_time
from courlis.core.schemas import ApiModel
from courlis.telephony.models import Receptionist
from courlis.telephony.slot_offers import PartOfDay
from courlis.telephony.state import DialogueStep
from courlis.telephony.wording import get_business_name

UPCOMING_DAY_COUNT = 15

Intent = Literal[
    "book",
    "choose",
    "yes",
    "no",
    "question",
    "person",
    "message",
    "introduction",
    "goodbye",
    "unclear",
]


class Interpretation(ModelAnswer):
    intent: Intent
    name: str = Field(default="", max_length=80)
    option: int = Field(default=0, ge=0, le=2)
    day: str = Field(default="", pattern=r"^([0-9]{4}-[0-9]{2}-[0-9]{2})?$")
    clock_time: str = Field(default="", pattern=r"^([0-9]{2}:[0-9]{2})?$")
    part_of_day: PartOfDay = ""
    topic: int = Field(default=0, ge=0, le=10)
    answer: str = Field(default="", max_length=300)

    @property
    def has_preference(self) -> bool:
        return bool(self.day or self.clock_time or self.part_of_day)


class CallerTurn(ApiModel):
    last_question: str
    options: list[str]
    topics: list[str]
    caller_text: str


class CallTurnInput(CallerTurn):
    business: str
    business_hours_text: str
    language: str
    upcoming_days: list[str]


CALL_TURN_PROMPT = JsonPrompt(
    path=Path(__file__).with_name("prompts") / "call_turn.md",
    answer_type=Interpretation,
    max_tokens=300,
    temperature=0,
    timeout_seconds=6,
)

KEY_INTERPRETATIONS = {
    (DialogueStep.REQUEST, "1"): Interpretation(intent="book"),
    (DialogueStep.REQUEST, "2"): Interpretation(intent="message"),
    (DialogueStep.REQUEST, "3"): Interpretation(intent="person"),
    (DialogueStep.SLOT_CHOICE, "1"): Interpretation(intent="choose", option=1),
    (DialogueStep.SLOT_CHOICE, "2"): Interpretation(intent="choose", option=2),
    (DialogueStep.SLOT_CHOICE, "3"): Interpretation(intent="no"),
    (DialogueStep.CONFIRMATION, "1"): Interpretation(intent="yes"),
    (DialogueStep.CONFIRMATION, "2"): Interpretation(intent="no"),
}


def interpret_key(step: DialogueStep, key: str) -> Interpretation:
    return KEY_INTERPRETATIONS.get((step, key), Interpretation(intent="unclear"))


def interpret_speech(receptionist: Receptionist, turn: CallerTurn) -> Interpretation:
    today = get_current_time().astimezone(receptionist.user.zone_info)
    days = (today + timedelta(days=offset) for offset in range(UPCOMING_DAY_COUNT))
    prompt_input = CallTurnInput(
        **dict(turn),
        business=get_business_name(receptionist.user),
        business_hours_text=receptionist.business_hours_text,
        language=get_language_name(receptionist.locale),
        upcoming_days=[f"{day:%A %Y-%m-%d}" for day in days],
    )
    return run_prompt(CALL_TURN_PROMPT, prompt_input)
