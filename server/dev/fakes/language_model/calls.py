"""Keyword rules for what a caller says, in English and French."""

import re

from courlis.core.text import fold_text
from courlis.telephony.interpretation import CallTurnInput, Intent, Interpretation
from courlis.telephony.slot_offers import PartOfDay

# The first pattern that matches decides.
INTENT_PATTERNS: dict[Intent, str] = {
    "goodbye": r"wrong number|bye|that.s all|erreur|au revoir",
    "message": r"message|call me back|cancel|rappel|annul",
    "person": r"speak|talk|parler",
    "choose": r"first|second|premier|deuxieme",
    "no": r"^(no|non)\b",
    "yes": r"\b(yes|yeah|sure|oui)\b",
    "question": r"\b(open|hours|where|what|who|ouvert\w*|horaires?|ou)\b",
    "book": r"appointment|book|meeting|rendez-vous|day\b|di\b|morning|afternoon|matin",
}
PART_OF_DAY_PATTERNS: dict[PartOfDay, str] = {
    "morning": "morning|matin",
    "afternoon": "afternoon|apres-midi",
}
FRENCH_WEEKDAYS = {
    "Monday": "lundi",
    "Tuesday": "mardi",
    "Wednesday": "mercredi",
    "Thursday": "jeudi",
    "Friday": "vendredi",
    "Saturday": "samedi",
    "Sunday": "dimanche",
}
NAME_PATTERN = re.compile(r"(?:name is|this is|m.appelle) ([\w-]+(?: [\w-]+)?)", re.IGNORECASE)


def find_day(text: str, upcoming_days: list[str]) -> str:
    for weekday, day in map(str.split, upcoming_days[1:]):
        if weekday.lower() in text or FRENCH_WEEKDAYS[weekday] in text:
            return day
    return ""


def find_name(turn: CallTurnInput, intent: Intent) -> str:
    if match := NAME_PATTERN.search(turn.caller_text):
        return match[1].title()
    is_name_expected = re.search(r"\b(name|nom)\b", turn.last_question)
    return turn.caller_text[:80].strip(".") if is_name_expected and intent == "unclear" else ""


def interpret_call_turn(input_json: str) -> Interpretation:
    turn = CallTurnInput.model_validate_json(input_json)
    text = fold_text(turn.caller_text)
    intents = [intent for intent, pattern in INTENT_PATTERNS.items() if re.search(pattern, text)]
    parts = [part for part, pattern in PART_OF_DAY_PATTERNS.items() if re.search(pattern, text)]
    topics = [number for number, topic in enumerate(turn.topics, 1) if fold_text(topic) in text]
    if "choose" in intents and not turn.options:
        intents.remove("choose")
    intent = intents[0] if intents else "unclear"
    name = find_name(turn, intent)
    return Interpretation(
        intent="introduction" if name and not intents else intent,
        name=name,
        option=(2 if re.search("second|deuxieme", text) else 1) if intent == "choose" else 0,
        day=find_day(text, turn.upcoming_days),
        part_of_day=parts[0] if parts else "",
        topic=topics[0] if topics else 0,
        answer=turn.business_hours_text[:300] if intent == "question" else "",
    )
