"""What keyword rules can read in English and French mail."""

import re
import tomllib
from functools import cache
from pathlib import Path
from textwrap import shorten

from courlis.ai.thread_context import MessageContext, ThreadContext
from courlis.core.i18n import Locale

PHRASES_PATH = Path(__file__).with_name("phrases.toml")
MAX_SENTENCE_LENGTH = 140
POSITIVE_SIGNAL_POINTS = 5
NEGATIVE_SIGNAL_POINTS = -10

SENTENCE_END_PATTERN = re.compile(r"(?<=[.?!])\s+|\n\s*\n")
GREETING_PATTERN = re.compile(r"^(?:hi|hello|dear|bonjour|salut)\b[^,\n]{0,40},\s*", re.I)
NUMBER = r"\d{1,9}(?:[,. \u00a0\u202f]\d{2,3}){0,3}"
AMOUNT_PATTERN = re.compile(rf"[€$£]{NUMBER}|{NUMBER}\s?(?:€|euros?\b|EUR\b)")
DATE_PATTERN = re.compile(
    r"\b(?:(?:Mon|Tues|Wednes|Thurs|Fri)day|(?:lun|mar|mercre|jeu|vendre)di"
    r"|the \d{1,2}(?:st|nd|rd|th)|(?:this|next) (?:week|month)|cette semaine"
    r"|(?:\d{1,2}(?:er)? |(?<=in )|(?<=en ))"
    r"(?:January|February|March|April|May|June|July|August|(?:Sept|Nov|Dec)ember|October"
    r"|janvier|février|mars|avril|mai|juin|juillet|août|(?:sept|nov|déc)embre|octobre))\b"
)
ACCEPTANCE_PATTERN = re.compile(
    r"looks good to us|we accept|we agree|c[’']est validé|nous acceptons|bon pour accord", re.I
)
PRAISE_PATTERN = re.compile(
    r"\b(?:likes|loves?|beautiful|perfect|go ahead|recommended|parfaite?|magnifiques?|ravie?s?)\b",
    re.I,
)
REFUSAL_PATTERN = re.compile(
    r"unfortunately|not interested|too expensive|over our budget|not sure|in-house|disappointed"
    r"|malheureusement|pas intéressé|trop cher|pas suite|autre studio|déçu",
    re.I,
)


@cache
def load_phrases(table_name: str) -> dict[str, str]:
    phrases: dict[str, str] = tomllib.loads(PHRASES_PATH.read_text(encoding="utf-8"))[table_name]
    return phrases


def parse_language_name(language_name: str) -> Locale:
    return Locale.FR if language_name == "French" else Locale.EN


def shorten_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else shorten(text, max_length, placeholder="…")


def list_sentences(text: str) -> list[str]:
    """Return the sentences of a message without its greeting and signature."""
    parts = SENTENCE_END_PATTERN.split(GREETING_PATTERN.sub("", text.strip()))
    sentences = [part for part in parts if part.endswith((".", "?", "!"))] or parts[:1]
    return [shorten_text(part.replace("\n", " "), MAX_SENTENCE_LENGTH) for part in sentences]


def find_sentence(text: str, *patterns: re.Pattern[str]) -> str | None:
    sentences = list_sentences(text)
    matches = (sentence for pattern in patterns for sentence in filter(pattern.search, sentences))
    return next(matches, None)


def find_question(text: str) -> str | None:
    return find_sentence(text, re.compile(r"\?$"))


def list_matches(pattern: re.Pattern[str], messages: list[MessageContext]) -> list[str]:
    matches = (match for message in messages for match in pattern.findall(message.text))
    return list(dict.fromkeys(matches))


def find_last_received(thread: ThreadContext) -> MessageContext | None:
    return next((message for message in thread.messages[::-1] if not message.is_from_user), None)


def get_first_name(name: str) -> str:
    return re.split(r"[\s@]", name)[0][:30]


def score_intent(text: str) -> int:
    """Praise alone is no buying signal."""
    if refusal_count := len(REFUSAL_PATTERN.findall(text)):
        return min(refusal_count, 2) * NEGATIVE_SIGNAL_POINTS
    return min(len(ACCEPTANCE_PATTERN.findall(text)), 4) * POSITIVE_SIGNAL_POINTS
