"""A typed conversation that stores nothing. Its state travels, signed, with each request."""

from itsdangerous import BadSignature, URLSafeSerializer

from courlis.core.errors import InvalidInputError
from courlis.core.i18n import use_locale
from courlis.core.settings import get_settings
from courlis.telephony.dialogue import Dialogue
from courlis.telephony.models import Receptionist
from courlis.telephony.schemas import TrialTurnRequest, TrialTurnResponse
from courlis.telephony.state import DialogueState, DialogueStep


def get_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="trial_call")


def load_state(signed_state: str) -> tuple[DialogueState, str]:
    """Return the state and the receptionist's last reply."""
    try:
        state_fields, last_question = get_serializer().loads(signed_state)
    except BadSignature as error:
        raise InvalidInputError("validation_error", "state has an invalid signature") from error
    state = DialogueState.model_validate(state_fields)
    if state.step in (DialogueStep.TRANSFER, DialogueStep.ENDED):
        raise InvalidInputError("validation_error", "state belongs to a call that has ended")
    return state, last_question


def run_trial_turn(receptionist: Receptionist, request: TrialTurnRequest) -> TrialTurnResponse:
    state, last_question = load_state(request.state) if request.state else (DialogueState(), "")
    dialogue = Dialogue(receptionist, state, book_start=lambda _start: None)
    with use_locale(receptionist.locale):
        if request.state:
            dialogue.handle_input(request.text, last_question)
        else:
            dialogue.open_call()
    text = " ".join(dialogue.sentences)
    signed_state = get_serializer().dumps([state.model_dump(mode="json"), text])
    return TrialTurnResponse(state=signed_state, step=state.step, text=text)
