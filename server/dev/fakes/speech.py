"""Stand-ins for the speech servers."""

import subprocess
from hashlib import sha256
from typing import cast

from redis import Redis

from courlis.core.i18n import Locale
from courlis.core.settings import Settings
from courlis.service_interfaces.speech import SpeechError
from courlis.telephony.audio import encode_wav, generate_tone


class FliteSynthesizer:
    """Speaks any text with an English voice."""

    def synthesize_text(self, text: str, locale: Locale) -> bytes:
        command = ["flite", "-voice", "rms", "-t", text.replace("’", "'"), "-o", "/dev/stdout"]
        return subprocess.run(command, check=True, capture_output=True).stdout


class ToneSynthesizer:
    """Plays one tone for each word."""

    def __init__(self, seconds_per_letter: float = 0.06) -> None:
        self.seconds_per_letter = seconds_per_letter

    def synthesize_text(self, text: str, locale: Locale) -> bytes:
        pause = generate_tone(0, 3 * self.seconds_per_letter)
        tones = (
            generate_tone(200 + 20 * len(word), len(word) * self.seconds_per_letter)
            for word in text.split()
        )
        return encode_wav(pause.join(tones))


class FakeRecognizer:
    """Recognises only audio whose text was registered."""

    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url, decode_responses=True)
        self.key = f"{settings.redis_namespace}:transcripts"

    def register_text(self, wav: bytes, text: str) -> None:
        self.redis.hset(self.key, sha256(wav).hexdigest(), text)

    def transcribe_audio(self, wav: bytes, locale: Locale, timeout_seconds: float) -> str:
        text = cast(str | None, self.redis.hget(self.key, sha256(wav).hexdigest()))
        if text is None:
            raise SpeechError("No text is registered for this audio")
        return text
