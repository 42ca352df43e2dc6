from hashlib import sha256
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import get_current_session, get_current_user, get_owned_row
from courlis.auth.email_codes import consume_email_code, issue_email_code
from courlis.auth.models import DeviceSession, User
from courlis.auth.schemas import (
    DeviceSessionList,
    DeviceSessionResponse,
    SignInCodeRequest,
    SignInRequest,
    SignInResponse,
    UserResponse,
    get_timezone_names,
)
from courlis.auth.sessions import create_session_token, list_active_sessions, revoke_session
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.i18n import gettext, use_locale
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_anonymous, allow_expired_plan
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.system_mailer import SystemMail

blueprint = APIBlueprint("auth", __name__, url_prefix=API_PREFIX)


@blueprint.post("/auth/codes")
@allow_anonymous
@limiter.limit("60 per hour")
@blueprint.input(SignInCodeRequest)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def send_sign_in_code(json_data: SignInCodeRequest) -> str:
    """Email a sign-in code. The answer is the same for known and unknown addresses."""
    address_hash = sha256(json_data.email.encode()).hexdigest()
    with limiter.limit("5 per 15 minutes; 20 per day", key_func=lambda: address_hash):
        code = issue_email_code(json_data.email)
    db.session.commit()
    with use_locale(json_data.locale):
        subject = gettext("{code} is your Courlis code").format(code=code)
        text = gettext(
            "Enter {code} in Courlis to sign in. The code works once, for 10 minutes.\n\n"
            "If you didn’t ask for it, you can ignore this email."
        ).format(code=code)
    get_services().system_mailer.send_mail(SystemMail(json_data.email, subject, text))
    return ""


@blueprint.post("/auth/sessions")
@allow_anonymous
@limiter.limit("120 per hour")
@blueprint.input(SignInRequest)
@blueprint.output(SignInResponse, HTTPStatus.CREATED)
def sign_in_with_code(json_data: SignInRequest) -> SignInResponse:
    """Exchange an emailed code for a bearer token. An unknown address gets a trial account."""
    if not consume_email_code(json_data.email, json_data.code):
        db.session.commit()
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_code", "code is wrong or has expired")
    user = db.session.scalar(select(User).where(User.email == json_data.email))
    is_new_user = user is None
    if user is None:
        user = User(email=json_data.email, locale=json_data.locale)
        if json_data.timezone in get_timezone_names():
            user.timezone = json_data.timezone
    token = create_session_token(user, json_data)
    db.session.commit()
    return SignInResponse(
        token=token, user=UserResponse.model_validate(user), is_new_user=is_new_user
    )


@blueprint.delete("/auth/sessions/current")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_current_session() -> str:
    revoke_session(get_current_session())
    db.session.commit()
    return ""


@blueprint.get("/auth/sessions")
@blueprint.output(DeviceSessionList)
def list_device_sessions() -> DeviceSessionList:
    """List the signed-in devices, the requesting one first."""
    items = [
        DeviceSessionResponse(
            id=session.id,
            device_name=session.device_name,
            last_used_at=session.last_used_at,
            is_current=session is get_current_session(),
        )
        for session in list_active_sessions(get_current_user())
    ]
    return DeviceSessionList(items=sorted(items, key=lambda item: not item.is_current))


@blueprint.delete("/auth/sessions/<uuid:session_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_device_session(session_id: UUID) -> str:
    revoke_session(get_owned_row(DeviceSession, session_id, get_current_user()))
    db.session.commit()
    return ""
