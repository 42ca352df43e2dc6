from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key
from courlis.auth.models import Passkey
from courlis.auth.passkeys import (
    authenticate_passkey,
    issue_registration_challenge,
    issue_sign_in_challenge,
    list_user_passkeys,
    register_passkey,
)
from courlis.auth.schemas import (
    PasskeyAnswer,
    PasskeyChallengeResponse,
    PasskeyList,
    PasskeyResponse,
    SignInResponse,
    UserResponse,
)
from courlis.auth.sessions import create_session_token
from courlis.core.database import db
from courlis.core.errors import ApiError, InvalidInputError
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_anonymous, allow_expired_plan

INVALID_ANSWER_MESSAGE = "credential is not a valid answer to an unused challengeId"

blueprint = APIBlueprint("passkeys", __name__, url_prefix=API_PREFIX)


@blueprint.post("/passkeys/challenges")
@allow_expired_plan
@limiter.limit("30 per hour", key_func=get_user_limit_key)
@blueprint.output(PasskeyChallengeResponse, HTTPStatus.CREATED)
def start_passkey_registration() -> PasskeyChallengeResponse:
    challenge = issue_registration_challenge(get_current_user())
    db.session.commit()
    return challenge


@blueprint.post("/passkeys")
@allow_expired_plan
@blueprint.input(PasskeyAnswer)
@blueprint.output(PasskeyResponse, HTTPStatus.CREATED)
def create_passkey(json_data: PasskeyAnswer) -> PasskeyResponse:
    passkey = register_passkey(get_current_user(), json_data)
    db.session.commit()
    if passkey is None:
        raise InvalidInputError("passkey_not_registered", INVALID_ANSWER_MESSAGE)
    return PasskeyResponse.model_validate(passkey)


@blueprint.get("/passkeys")
@blueprint.output(PasskeyList)
def list_passkeys() -> PasskeyList:
    return PasskeyList.model_validate({"items": list_user_passkeys(get_current_user())})


@blueprint.delete("/passkeys/<uuid:passkey_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_passkey(passkey_id: UUID) -> str:
    db.session.delete(get_owned_row(Passkey, passkey_id, get_current_user()))
    db.session.commit()
    return ""


@blueprint.post("/auth/passkey-challenges")
@allow_anonymous
@limiter.limit("120 per hour")
@blueprint.output(PasskeyChallengeResponse, HTTPStatus.CREATED)
def start_passkey_sign_in() -> PasskeyChallengeResponse:
    challenge = issue_sign_in_challenge()
    db.session.commit()
    return challenge


@blueprint.post("/auth/passkey-sessions")
@allow_anonymous
@limiter.limit("120 per hour")
@blueprint.input(PasskeyAnswer)
@blueprint.output(SignInResponse, HTTPStatus.CREATED)
def sign_in_with_passkey(json_data: PasskeyAnswer) -> SignInResponse:
    user = authenticate_passkey(json_data)
    if user is None:
        db.session.commit()
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_passkey", INVALID_ANSWER_MESSAGE)
    token = create_session_token(user, json_data)
    db.session.commit()
    return SignInResponse(token=token, user=UserResponse.model_validate(user), is_new_user=False)
