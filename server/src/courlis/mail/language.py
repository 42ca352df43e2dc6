"""Whether mail is in French or English, and how a French correspondent is addressed."""

import re

from courlis.core.i18n import Locale

LANGUAGE_PATTERNS = {
    Locale.EN: re.compile(
        r"\b(?:the|and|you|your|is|are|for|with|we|to|of|hi|hello|thanks?|here)\b"
    ),
    Locale.FR: re.compile(
        r"\b(?:les?|la|et|vous|votre|tu|est|pour|avec|nous|je|"
        r"des?|une?|bonjour|salut|merci|voici)\b"
    ),
}
INFORMAL_PATTERN = re.compile(r"\b(?:tu|toi|te|tes|salut|coucou)\b", re.IGNORECASE)


def detect_language(text: str, default: Locale) -> Locale:
    counts = {
        locale: len(pattern.findall(text.lower())) for locale, pattern in LANGUAGE_PATTERNS.items()
    }
    return max(counts, key=lambda locale: (counts[locale], locale == default))


def uses_informal_french(text: str) -> bool:
    return INFORMAL_PATTERN.search(text) is not None
