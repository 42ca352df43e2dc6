import re
import tomllib
from datetime import UTC, datetime
from functools import cache
from pathlib import Path

from babel.dates import format_date

from courlis.ai.translations import Translation, TranslationInput

TRANSLATIONS_PATH = Path(__file__).with_name("translations.toml")
LANGUAGE_CODES = {"German": "de", "French": "fr"}
GREETING_PATTERN = re.compile(r"(?P<greeting>Hi|Hello|Dear) (?P<name>[\w -]+),")
DATE_PATTERN = re.compile(r"\d{2} [A-Z][a-z]+ \d{4}")


@cache
def load_translations() -> dict[str, dict[str, str]]:
    return tomllib.loads(TRANSLATIONS_PATH.read_text(encoding="utf-8"))


def find_translation(paragraph: str, language_code: str) -> str | None:
    translations = load_translations()
    if match := GREETING_PATTERN.fullmatch(paragraph):
        return f"{translations[match['greeting']][language_code]} {match['name']},"
    entry = translations.get(DATE_PATTERN.sub("{date}", paragraph))
    if entry and (match := DATE_PATTERN.search(paragraph)):
        date = datetime.strptime(match[0], "%d %B %Y").replace(tzinfo=UTC)
        return entry[language_code].format(date=format_date(date, "long", language_code))
    return entry[language_code] if entry else None


def translate_text(input_json: str) -> Translation:
    """Translate known paragraphs, or else return the whole text marked as a sample."""
    prompt_input = TranslationInput.model_validate_json(input_json)
    paragraphs = [" ".join(paragraph.split()) for paragraph in prompt_input.text.split("\n\n")]
    has_signature = len(paragraphs) > 1 and paragraphs[-1].isalpha()
    signature = [paragraphs.pop()] if has_signature else []
    if language_code := LANGUAGE_CODES.get(prompt_input.language):
        translated = [find_translation(paragraph, language_code) or "" for paragraph in paragraphs]
        if all(translated):
            return Translation(text="\n\n".join(translated + signature))
    notice = f"[Sample: set AI_BASE_URL to get a real {prompt_input.language} translation]"
    return Translation(text=f"{notice}\n\n{prompt_input.text}")
