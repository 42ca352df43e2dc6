"""Subject comparison, for replies that carry no reply headers."""

import re

MAX_SUBJECT_KEY_LENGTH = 200

AUTO_REPLY_PREFIXES = (
    r"auto(?:matic|mated)?[ -]?(?:reply|response)|out of (?:the )?office(?: auto ?reply| reply)?"
    r"|r[ée]ponse automatique(?: d['’]absence)?|absente?(?: du bureau)?|message d['’]absence"
    r"|automatische antwort|abwesenheitsnotiz|respuesta autom[áa]tica|risposta automatica"
    r"|resposta autom[áa]tica|automatisch antwoord|odpowiedź automatyczna|autosvar"
)
REPLY_PREFIX = rf"(?:re|r[ée]p|r[ée]f|aw|sv|antw|odp|res|r|{AUTO_REPLY_PREFIXES})\.?(?:\[\d+\])? ?:"
TAG = r"\[[^\]]{1,40}\]"
REPLY_PATTERN = re.compile(rf"(?:{TAG} ?)*{REPLY_PREFIX}")
PREFIXES_PATTERN = re.compile(rf"^(?:(?:{TAG}|{REPLY_PREFIX}) ?)+")


def normalize_subject(subject: str) -> str:
    return " ".join(subject.lower().split())


def has_reply_prefix(subject: str) -> bool:
    return bool(REPLY_PATTERN.match(normalize_subject(subject)))


def build_subject_key(subject: str) -> str:
    """Return `subject` in lower case, without leading reply prefixes and [tags]."""
    return PREFIXES_PATTERN.sub("", normalize_subject(subject))[:MAX_SUBJECT_KEY_LENGTH]
