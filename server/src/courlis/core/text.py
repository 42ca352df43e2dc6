import re
import unicodedata

DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f\u064b-\u0655\u3099\u309a]")
# Unicode defines no decomposition for these letters.
LETTER_REPLACEMENTS = {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i"}


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    if text.isascii():
        return text.lower()
    folded_text = DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    for letter, replacement in LETTER_REPLACEMENTS.items():
        folded_text = folded_text.replace(letter, replacement)
    return folded_text
