"""A caller with flite's voice, heard by pocketsphinx, through the real speech adapters."""

from io import BytesIO

import pytest
import soundfile
import soxr
from flask import Flask, request
from pocketsphinx import Decoder

from courlis.adapters.speech import (
    HttpSpeechRecognizer,
    HttpSpeechSynthesizer,
    RecognitionSettings,
    SynthesisSettings,
)
from courlis.calendars.models import Event
from courlis.core.i18n import Locale
from courlis.crm.models import Contact
from courlis.service_interfaces.speech import SpeechError
from courlis.telephony import call_session
from courlis.telephony.audio import decode_wav
from dev.audio_caller import AudioCaller
from dev.fakes.speech import FliteSynthesizer
from tests.support.calls import (
    announce_incoming_call,
    enable_receptionist,
    run_call_server,
    wait_for_logged_call,
)
from tests.support.http_server import run_http_server
from tests.support.queries import get_only_row

DECODER_SAMPLE_RATE = 16_000
CALLER_SENTENCES = [
    "I would like an appointment on Thursday afternoon.",
    "The second one please.",
    "My name is Mary Johnson.",
    "Yes please.",
]


@pytest.fixture(scope="module")
def speech_server_url():
    app = Flask(__name__)
    decoder = Decoder(samprate=DECODER_SAMPLE_RATE)

    @app.post("/v1/audio/transcriptions")
    def transcribe_audio():
        samples, sample_rate = soundfile.read(BytesIO(request.files["file"].read()), dtype="int16")
        decoder.start_utt()
        decoder.process_raw(
            soxr.resample(samples, sample_rate, DECODER_SAMPLE_RATE).tobytes(), full_utt=True
        )
        decoder.end_utt()
        return {"text": decoder.hyp().hypstr}

    @app.post("/v1/audio/speech")
    def synthesize_text():
        return FliteSynthesizer().synthesize_text(request.json["input"], Locale.EN)

    with run_http_server(app) as url:
        yield f"{url}/v1"


@pytest.fixture
def port(app, user, services, speech_server_url, monkeypatch):
    # pocketsphinx is slower than real time on a busy machine.
    monkeypatch.setattr(call_session, "TURN_TRANSCRIPTION_TIMEOUT_SECONDS", 60)
    monkeypatch.setattr(call_session, "HOLD_PROMPT_DELAY_SECONDS", 60)
    services.speech_recognizer = HttpSpeechRecognizer(
        RecognitionSettings(base_url=speech_server_url)
    )
    services.speech_synthesizer = HttpSpeechSynthesizer(
        SynthesisSettings(base_url=speech_server_url)
    )
    enable_receptionist(user)
    with run_call_server(app) as server_port:
        yield server_port


def test_spoken_call_creates_an_event_and_a_contact(port, client):
    caller = AudioCaller(port, announce_incoming_call())
    for sentence in CALLER_SENTENCES:
        pcm = decode_wav(FliteSynthesizer().synthesize_text(sentence, Locale.EN))
        caller.receive_reply(end_silence_seconds=2)
        caller.send_audio(pcm)
    caller.wait_for_audio()
    caller.hang_up()

    call = wait_for_logged_call(client)
    assert call["outcome"] == "booked", call["transcript"]
    assert get_only_row(Event).source == "receptionist"
    assert get_only_row(Contact).name == "Mary Johnson"


def test_http_error_becomes_a_speech_error(speech_server_url):
    synthesizer = HttpSpeechSynthesizer(SynthesisSettings(base_url=f"{speech_server_url}/missing"))

    with pytest.raises(SpeechError):
        synthesizer.synthesize_text("Hello", Locale.EN)
