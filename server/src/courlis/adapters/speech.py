"""The OpenAI-compatible audio API of speech servers that the operator hosts."""

import httpx
from pydantic import SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from courlis.core.i18n import Locale
from courlis.core.schemas import RequestModel
from courlis.core.settings import BaseUrl, EnvironmentSettings
from courlis.service_interfaces.speech import SpeechError

SYNTHESIS_TIMEOUT_SECONDS = 5


class SpeechServerSettings(EnvironmentSettings):
    # Includes the version, as in http://speech.internal:8000/v1.
    base_url: BaseUrl | None = None
    model: str = ""
    api_key: SecretStr | None = None

    def create_client(self) -> httpx.Client:
        client = httpx.Client(base_url=str(self.base_url), trust_env=False)
        if self.api_key:
            client.headers["Authorization"] = f"Bearer {self.api_key.get_secret_value()}"
        return client


class RecognitionSettings(SpeechServerSettings):
    model_config = SettingsConfigDict(env_prefix="SPEECH_RECOGNITION_")


class SynthesisSettings(SpeechServerSettings):
    model_config = SettingsConfigDict(env_prefix="SPEECH_SYNTHESIS_")

    voice_en: str = ""
    voice_fr: str = ""


class Transcription(RequestModel):
    text: str


class HttpSpeechRecognizer:
    def __init__(self, settings: RecognitionSettings) -> None:
        self.model = settings.model
        self.client = settings.create_client()

    def transcribe_audio(self, wav: bytes, locale: Locale, timeout_seconds: float) -> str:
        try:
            response = self.client.post(
                "/audio/transcriptions",
                data={"model": self.model, "language": locale.value, "response_format": "json"},
                files={"file": ("speech.wav", wav, "audio/wav")},
                timeout=timeout_seconds,
            )
            return Transcription.model_validate_json(
                response.raise_for_status().content
            ).text.strip()
        except (httpx.HTTPError, ValidationError) as error:
            raise SpeechError(f"The transcription request raised {type(error).__name__}") from None


class HttpSpeechSynthesizer:
    def __init__(self, settings: SynthesisSettings) -> None:
        self.model = settings.model
        self.voices = {Locale.EN: settings.voice_en, Locale.FR: settings.voice_fr}
        self.client = settings.create_client()

    def synthesize_text(self, text: str, locale: Locale) -> bytes:
        body = {
            "model": self.model,
            "input": text,
            "voice": self.voices[locale],
            "response_format": "wav",
        }
        try:
            response = self.client.post(
                "/audio/speech", json=body, timeout=SYNTHESIS_TIMEOUT_SECONDS
            )
            return response.raise_for_status().content
        except httpx.HTTPError as error:
            raise SpeechError(f"The synthesis request raised {type(error).__name__}") from None


def build_speech_recognizer() -> HttpSpeechRecognizer | None:
    settings = RecognitionSettings()
    return HttpSpeechRecognizer(settings) if settings.base_url else None


def build_speech_synthesizer() -> HttpSpeechSynthesizer | None:
    settings = SynthesisSettings()
    return HttpSpeechSynthesizer(settings) if settings.base_url else None
