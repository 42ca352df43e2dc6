import re

from courlis.ai.drafting import DraftInput, SuggestedDraft
from courlis.core.i18n import Locale
from courlis.mail.language import detect_language
from dev.fakes.language_model.extraction import (
    ACCEPTANCE_PATTERN,
    AMOUNT_PATTERN,
    DATE_PATTERN,
    find_question,
    get_first_name,
    list_matches,
    load_phrases,
    parse_language_name,
)

LAST_ATTEMPT = 3
CLAUSE_END_PATTERN = re.compile(r"[,;.]\s+|\n+")
INTENT_PATTERNS = {
    "accept": re.compile(r"^(?:yes|ok|oui|d[’']accord)\b", re.I),
    "decline": re.compile(r"^(?:no|non|decline|refuser)$", re.I),
    "call": re.compile(r"^(?:propose|suggest|offer|proposer) .*(?:call|appel)$", re.I),
}


def select_phrases(draft_input: DraftInput) -> dict[str, str]:
    thread = draft_input.thread
    text = " ".join(message.text for message in thread.messages) or draft_input.notes
    locale = detect_language(text, parse_language_name(draft_input.default_language))
    phrases = load_phrases(f"draft_{locale}") | load_phrases(f"{draft_input.tone}_{locale}")
    is_informal = locale == Locale.FR and draft_input.french_pronoun == "tu"
    if is_informal:
        informal_phrases = load_phrases("informal_fr")
        return {name: text and informal_phrases.get(name, text) for name, text in phrases.items()}
    return phrases


def format_sentence(text: str) -> str:
    return text[0].upper() + text[1:] + ("" if text.endswith((".", "?", "!")) else ".")


def expand_clause(clause: str, phrases: dict[str, str]) -> str:
    intents = (name for name, pattern in INTENT_PATTERNS.items() if pattern.search(clause))
    intent = next(intents, None)
    if intent == "accept" and (date := DATE_PATTERN.search(clause)):
        return phrases["accept_date"].format(date=date[0])
    return phrases[intent] if intent else clause


def list_reminder_sentences(draft_input: DraftInput, phrases: dict[str, str]) -> list[str]:
    thread = draft_input.thread
    if draft_input.follow_up_attempt == LAST_ATTEMPT:
        return [phrases["last_reminder"].format(subject=thread.subject)]
    if amounts := list_matches(AMOUNT_PATTERN, thread.messages[-1:]):
        return [phrases["remind_amount"].format(amount=amounts[-1])]
    if thread.messages and (question := find_question(thread.messages[-1].text)):
        return [phrases["remind_question"], question]
    return [phrases["remind_subject"].format(subject=thread.subject)]


def list_body_sentences(draft_input: DraftInput, phrases: dict[str, str]) -> list[str]:
    messages = draft_input.thread.messages
    clauses = filter(None, map(str.strip, CLAUSE_END_PATTERN.split(draft_input.notes)))
    points = [expand_clause(clause, phrases) for clause in clauses]
    if not messages:
        return points or [phrases["introduction"], phrases["call"]]
    if messages[-1].is_from_user:
        return points or list_reminder_sentences(draft_input, phrases)
    text = messages[-1].text
    if not points and (question := find_question(text)):
        date = DATE_PATTERN.search(question)
        points = [phrases["check_date"].format(date=date[0]) if date else phrases["check"]]
    opening = phrases["good_news" if ACCEPTANCE_PATTERN.search(text) else "thanks"]
    return [opening, *(points or [phrases["noted"]])]


def compose_body(draft_input: DraftInput) -> str:
    phrases = select_phrases(draft_input)
    name = "" if "@" in draft_input.recipient_name else get_first_name(draft_input.recipient_name)
    greeting = f"{phrases['greeting']} {name}".strip()
    if draft_input.follow_up_attempt:
        sentences = list_reminder_sentences(draft_input, phrases)
    else:
        sentences = [*list_body_sentences(draft_input, phrases), phrases["closing"]]
    return f"{greeting},\n\n{' '.join(map(format_sentence, filter(None, sentences)))}"


def write_draft(input_json: str) -> SuggestedDraft:
    return SuggestedDraft(body=compose_body(DraftInput.model_validate_json(input_json)))
