import re
from enum import StrEnum

from pydantic import Field

from courlis.ai.answer_cache import get_cached_answer
from courlis.ai.models import AiActivityKind
from courlis.ai.prompting import (
    PROMPT_DIRECTORY,
    JsonPrompt,
    ModelAnswer,
    get_language_name,
    run_prompt,
)
from courlis.ai.thread_context import NoReadableTextError, get_visible_text, require_shared_mailbox
from courlis.ai.usage import meter_model_use
from courlis.auth.models import User
from courlis.core.errors import InvalidInputError
from courlis.core.schemas import ApiModel
from courlis.mail.models import Message, Thread

MAX_TEXT_LENGTH = 12_000
# A chunk and its translation fit the smallest context. It ends with a line, else with a word.
CHUNK_PATTERN = re.compile(r".{1,1500}(?:\n|\Z)|.{1,1500}\s|.{1,1500}", re.DOTALL)


class TranslationLanguage(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"
    GERMAN = "de"
    SPANISH = "es"
    ITALIAN = "it"
    PORTUGUESE = "pt"
    DUTCH = "nl"
    POLISH = "pl"
    ARABIC = "ar"
    CHINESE = "zh"
    JAPANESE = "ja"


class TranslationInput(ApiModel):
    language: str
    text: str


class Translation(ModelAnswer):
    text: str = Field(min_length=1)


TRANSLATION_PROMPT = JsonPrompt(
    path=PROMPT_DIRECTORY / "translation.md", answer_type=Translation, max_tokens=2000
)


def translate_chunk(chunk: str, language: TranslationLanguage) -> str:
    """Keep the whitespace around `chunk`, which separates it from its neighbours."""
    text = chunk.strip()
    if not text:
        return chunk
    prompt_input = TranslationInput(language=get_language_name(language), text=text)
    return chunk.replace(text, run_prompt(TRANSLATION_PROMPT, prompt_input).text)


def translate_text(
    user: User, text: str, language: TranslationLanguage, thread: Thread | None = None
) -> Translation:
    if not text.strip():
        raise NoReadableTextError
    if len(text) > MAX_TEXT_LENGTH:
        raise InvalidInputError(
            "ai_text_too_long",
            f"text must have at most {MAX_TEXT_LENGTH} characters, got {len(text)}",
            {"limit": MAX_TEXT_LENGTH},
        )
    with meter_model_use(user, AiActivityKind.TRANSLATE, thread):
        chunks = [translate_chunk(chunk, language) for chunk in CHUNK_PATTERN.findall(text)]
    return Translation(text="".join(chunks))


def get_message_translation(
    user: User, message: Message, language: TranslationLanguage
) -> Translation:
    require_shared_mailbox(message.thread.mailbox)
    if message.encrypted:
        raise NoReadableTextError
    text = get_visible_text(message)
    return get_cached_answer(
        message.thread,
        TRANSLATION_PROMPT,
        TranslationInput(language=language, text=text),
        lambda: translate_text(user, text, language, message.thread),
    )
