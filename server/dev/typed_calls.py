"""A call through the real dialogue, with text in place of audio."""

from typing import cast

from courlis.core.database import db
from courlis.core.i18n import Locale
from courlis.service_interfaces.services import get_services
from courlis.telephony.audio import encode_wav
from courlis.telephony.calls import answer_caller, finish_call, register_call, run_turn
from courlis.telephony.dialogue import Dialogue
from courlis.telephony.models import Call, Receptionist
from courlis.telephony.speech import synthesize_pcm
from courlis.telephony.state import DialogueStep
from courlis.telephony.voicemail import store_voicemail
from dev.fakes.speech import FakeRecognizer


def start_typed_call(receptionist: Receptionist, caller_number: str) -> Call:
    call = register_call(receptionist, caller_number)
    run_turn(call, Dialogue.open_call)
    db.session.commit()
    return call


def leave_typed_voicemail(call: Call, text: str) -> None:
    pcm = synthesize_pcm(text, Locale.EN)
    cast(FakeRecognizer, get_services().speech_recognizer).register_text(encode_wav(pcm), text)
    store_voicemail(call, pcm)


def send_typed_turn(call: Call, text: str) -> None:
    if call.dialogue_state["step"] == DialogueStep.VOICEMAIL:
        leave_typed_voicemail(call, text)
        finish_call(call)
    elif answer_caller(call, text).state.step == DialogueStep.ENDED:
        finish_call(call)
    db.session.commit()
