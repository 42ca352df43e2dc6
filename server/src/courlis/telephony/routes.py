from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key
from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.file_store import open_file
from courlis.core.i18n import use_locale
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.core.settings import get_settings
from courlis.telephony.models import Call, Receptionist
from courlis.telephony.phone_numbers import format_phone_number
from courlis.telephony.receptionists import apply_changes, ensure_receptionist, select_free_numbers
from courlis.telephony.schemas import (
    CallPage,
    CallResponse,
    PhoneNumberPage,
    PhoneNumberResponse,
    ReceptionistResponse,
    ReceptionistUpdate,
    TrialTurnRequest,
    TrialTurnResponse,
)
from courlis.telephony.transfer_rules import TransferRule
from courlis.telephony.trial_calls import run_trial_turn
from courlis.telephony.wording import build_disclosure

OFFERED_NUMBER_COUNT = 5

blueprint = APIBlueprint("telephony", __name__, url_prefix=API_PREFIX)


def describe_number(number: str) -> PhoneNumberResponse:
    return PhoneNumberResponse(number=number, display_number=format_phone_number(number))


def describe_receptionist(receptionist: Receptionist) -> ReceptionistResponse:
    number = receptionist.phone_number
    with use_locale(receptionist.locale):
        return ReceptionistResponse(
            is_available=get_settings().telephony_secret is not None,
            enabled=receptionist.enabled,
            phone_number=describe_number(number) if number else None,
            locale=receptionist.locale,
            disclosure=build_disclosure(receptionist.user),
            greeting=receptionist.greeting,
            business_hours_text=receptionist.business_hours_text,
            may_book=receptionist.may_book,
            transfer_rules=list(map(TransferRule.model_validate, receptionist.transfer_rules)),
        )


@blueprint.get("/receptionist")
@blueprint.output(ReceptionistResponse)
def get_receptionist() -> ReceptionistResponse:
    receptionist = ensure_receptionist(get_current_user())
    db.session.commit()
    return describe_receptionist(receptionist)


@blueprint.patch("/receptionist")
@allow_expired_plan
@blueprint.input(ReceptionistUpdate)
@blueprint.output(ReceptionistResponse)
def update_receptionist(json_data: ReceptionistUpdate) -> ReceptionistResponse:
    receptionist = ensure_receptionist(get_current_user())
    apply_changes(receptionist, json_data)
    db.session.commit()
    return describe_receptionist(receptionist)


@blueprint.get("/receptionist/free-numbers")
@blueprint.output(PhoneNumberPage)
def list_free_phone_numbers() -> PhoneNumberPage:
    numbers = db.session.scalars(select_free_numbers().limit(OFFERED_NUMBER_COUNT))
    return PhoneNumberPage(items=list(map(describe_number, numbers)), next_cursor=None)


@blueprint.post("/receptionist/trial-turns")
@limiter.limit("30 per minute; 200 per day", key_func=get_user_limit_key)
@blueprint.input(TrialTurnRequest)
@blueprint.output(TrialTurnResponse)
def create_trial_turn(json_data: TrialTurnRequest) -> TrialTurnResponse:
    """Answer one typed turn, without booking, transferring or logging anything."""
    require_feature(get_current_user(), Feature.RECEPTIONIST)
    return run_trial_turn(ensure_receptionist(get_current_user()), json_data)


@blueprint.get("/calls")
@blueprint.input(PageQuery, location="query")
@blueprint.output(CallPage)
def list_calls(query_data: PageQuery) -> CallPage:
    statement = (
        select(Call)
        .where(Call.user_id == get_current_user().id, Call.is_finished)
        .options(selectinload(Call.contact), selectinload(Call.event))
    )
    calls, next_cursor = fetch_page(statement, query_data, [Call.started_at, Call.id])
    return CallPage(items=list(map(CallResponse.model_validate, calls)), next_cursor=next_cursor)


@blueprint.get("/calls/<uuid:call_id>")
@blueprint.output(CallResponse)
def get_call(call_id: UUID) -> CallResponse:
    return CallResponse.model_validate(get_owned_row(Call, call_id, get_current_user()))


@blueprint.get("/calls/<uuid:call_id>/voicemail")
@blueprint.output(FileSchema(), content_type="audio/wav")
def download_voicemail(call_id: UUID) -> Response:
    file_ref = get_owned_row(Call, call_id, get_current_user()).voicemail_audio_ref
    if file_ref is None:
        raise NotFoundError("Voicemail")
    return send_file(
        open_file(file_ref), "audio/wav", as_attachment=True, download_name="voicemail.wav"
    )
