"""Speech recognition and synthesis, and the stored audio of the fixed prompts."""

from hashlib import sha256

from courlis.core.file_store import get_file_system, read_file
from courlis.core.i18n import Locale, gettext, use_locale
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.speech import SpeechError
from courlis.telephony.audio import decode_wav
from courlis.telephony.wording import Prompt

PROMPT_DIRECTORY = "call-prompts"

# PCM by locale and translated sentence.
PromptAudio = dict[tuple[Locale, str], bytes]


def transcribe_audio(wav: bytes, locale: Locale, timeout_seconds: float) -> str:
    recognizer = get_services().speech_recognizer
    if recognizer is None:
        raise SpeechError("SPEECH_RECOGNITION_BASE_URL is not set")
    return recognizer.transcribe_audio(wav, locale, timeout_seconds)


def synthesize_pcm(text: str, locale: Locale) -> bytes:
    synthesizer = get_services().speech_synthesizer
    if synthesizer is None:
        raise SpeechError("SPEECH_SYNTHESIS_BASE_URL is not set")
    try:
        return decode_wav(synthesizer.synthesize_text(text, locale))
    except ValueError as error:
        raise SpeechError("The synthesiser did not return audio") from error


def translate_prompt(prompt: Prompt, locale: Locale) -> str:
    with use_locale(locale):
        return gettext(prompt)


def refresh_prompt_file(text: str, locale: Locale) -> bytes:
    """Synthesise and store `text`. If the synthesiser is down, return the audio stored before."""
    file_system = get_file_system()
    file_ref = f"{PROMPT_DIRECTORY}/{sha256(text.encode()).hexdigest()}"
    try:
        pcm = synthesize_pcm(text, locale)
    except SpeechError:
        if not file_system.exists(file_ref):
            raise
        return read_file(file_ref)
    file_system.makedirs(PROMPT_DIRECTORY, exist_ok=True)
    file_system.pipe_file(file_ref, pcm)
    return pcm


def load_prompt_audio() -> PromptAudio:
    keys = [(locale, translate_prompt(prompt, locale)) for locale in Locale for prompt in Prompt]
    return {(locale, text): refresh_prompt_file(text, locale) for locale, text in keys}
