"""What Asterisk's dialplan requests. It reads only the body, which is empty for a no."""

import hmac
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.rate_limits import limiter
from courlis.core.settings import get_settings
from courlis.telephony.calls import (
    find_answering_receptionist,
    finish_call,
    register_call,
    update_duration,
)
from courlis.telephony.models import Call
from courlis.telephony.state import DialogueState, DialogueStep

blueprint = APIBlueprint("dialplan", __name__, url_prefix="/telephony", enable_openapi=False)
# Every call comes from the address of Asterisk.
limiter.limit("1200 per minute")(blueprint)


@blueprint.before_request
def authenticate_dialplan() -> None:
    secret = get_settings().telephony_secret
    password = request.authorization.password if request.authorization else None
    if not (
        secret
        and password
        and hmac.compare_digest(password.encode(), secret.get_secret_value().encode())
    ):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "unauthorized", "The password is not TELEPHONY_SECRET"
        )


@blueprint.post("/calls")
def create_call() -> str:
    receptionist = find_answering_receptionist(request.form["to"])
    if receptionist is None:
        return ""
    call = register_call(receptionist, request.form["from"])
    db.session.commit()
    return str(call.id)


@blueprint.get("/calls/<uuid:call_id>/transfer-number")
def get_transfer_number(call_id: UUID) -> str:
    state = DialogueState.model_validate(db.get_or_404(Call, call_id).dialogue_state)
    return state.transfer_number if state.step == DialogueStep.TRANSFER else ""


@blueprint.post("/calls/<uuid:call_id>/end")
def end_transferred_call(call_id: UUID) -> str:
    call = db.get_or_404(Call, call_id)
    if not call.is_finished:
        update_duration(call)
        finish_call(call)
        db.session.commit()
    return ""
