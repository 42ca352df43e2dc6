"""Calls over AudioSocket, with noise for the caller's speech and tones for the receptionist's."""

from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from courlis.telephony.audio import BYTES_PER_SECOND
from courlis.telephony.speech import load_prompt_audio
from courlis.telephony.utterances import UtteranceDetector
from dev.audio_caller import SILENT_FRAME, AudioCaller, generate_speech_like_noise
from tests.support.calls import (
    announce_incoming_call,
    build_transfer_rule,
    run_call_server,
    wait_for_logged_call,
)

SPEECH = generate_speech_like_noise(seconds=0.6)


@pytest.fixture
def port(app, receptionist):
    with run_call_server(app) as server_port:
        yield server_port


def start_call(port, call_id=None):
    caller = AudioCaller(port, call_id or announce_incoming_call())
    caller.receive_reply()
    return caller


def leave_message_and_hang_up(caller):
    caller.send_audio(SPEECH)
    caller.hang_up()


def test_end_of_speech_starts_the_answer(port, client, services):
    services.speech_recognizer = Mock(**{"transcribe_audio.return_value": "Sorry, wrong number"})
    caller = start_call(port)

    caller.send_audio(SPEECH)
    caller.wait_for_hang_up()

    assert wait_for_logged_call(client)["turns"][-1]["text"] == "Thank you for calling. Goodbye."


def test_caller_can_interrupt_the_greeting(port, receptionist, services):
    receptionist.greeting = "o" * 10_000
    caller = AudioCaller(port, announce_incoming_call())
    caller.wait_for_audio()
    caller.send_audio(SILENT_FRAME * 25)
    caller.wait_for_audio()

    heard_audio = caller.send_audio(SPEECH * 3)

    assert heard_audio.endswith(SILENT_FRAME * 5)


def test_hang_up_during_a_message_keeps_the_audio(port, client):
    caller = start_call(port)
    caller.press_key("2")
    caller.receive_reply()

    leave_message_and_hang_up(caller)

    call = wait_for_logged_call(client)
    assert (call["outcome"], call["voicemailSeconds"]) == ("voicemail", 1)


def test_failed_recognition_gives_the_keypad_menu(port, client, services):
    services.speech_recognizer = None
    caller = start_call(port)

    caller.send_audio(SPEECH)
    caller.receive_reply()
    caller.hang_up()

    assert wait_for_logged_call(client)["turns"][-1]["text"].startswith("Let’s use your keypad")


def test_voicemail_works_while_the_synthesiser_is_down(port, client, services):
    services.speech_synthesizer = None
    caller = start_call(port)
    caller.press_key("2")
    caller.receive_reply()

    leave_message_and_hang_up(caller)

    assert wait_for_logged_call(client)["outcome"] == "voicemail"


def test_stored_prompts_survive_a_restart_without_the_synthesiser(receptionist, services):
    expected_audio = load_prompt_audio()
    services.speech_synthesizer = None

    assert load_prompt_audio() == expected_audio


def test_unanswered_transfer_goes_to_voicemail(port, client, receptionist):
    receptionist.transfer_rules = [build_transfer_rule("hours")]
    call_id = announce_incoming_call()
    caller = start_call(port, call_id)
    caller.press_key("3")
    caller.wait_for_hang_up()

    leave_message_and_hang_up(start_call(port, call_id))

    assert wait_for_logged_call(client)["outcome"] == "voicemail"


def test_last_minutes_of_a_call_are_left_for_voicemail(port, client, clock):
    call_id = announce_incoming_call()
    clock.shift(timedelta(minutes=12))

    leave_message_and_hang_up(start_call(port, call_id))

    assert wait_for_logged_call(client)["outcome"] == "voicemail"


def test_unregistered_call_is_hung_up(port):
    caller = AudioCaller(port, uuid4())

    caller.exchange_frame()

    assert caller.has_ended


def test_endless_speech_is_cut_at_the_limit():
    detector = UtteranceDetector(end_silence_seconds=1, max_seconds=1)

    assert len(next(detector.add_audio(SPEECH * 5))) == BYTES_PER_SECOND


def test_silence_is_not_accumulated():
    detector = UtteranceDetector(end_silence_seconds=0.5, max_seconds=180)

    (utterance,) = detector.add_audio(SILENT_FRAME * 3000 + SPEECH + SILENT_FRAME * 50)

    assert len(utterance) < 2 * BYTES_PER_SECOND
