from typing import Protocol

from courlis.core.i18n import Locale


class SpeechError(Exception):
    """The speech server is not configured, did not answer in time, or gave an unusable answer."""


class SpeechRecognizer(Protocol):
    def transcribe_audio(self, wav: bytes, locale: Locale, timeout_seconds: float) -> str:
        """Return the words in `wav`, or raise SpeechError."""


class SpeechSynthesizer(Protocol):
    def synthesize_text(self, text: str, locale: Locale) -> bytes:
        """Return a WAV file at any sample rate, or raise SpeechError."""
