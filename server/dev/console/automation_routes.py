"""JSON routes with which end-to-end tests create users and read or deliver mail."""

import secrets
from datetime import timedelta
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import request
from sqlalchemy import select

from courlis.auth.models import TRIAL_DURATION, User
from courlis.auth.schemas import DeviceDescription
from courlis.auth.sessions import create_session_token
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.schemas import RequestModel
from dev.mail_emulator import get_mail_emulator
from dev.seed.demo_account import is_seeded

blueprint = APIBlueprint("dev_automation", __name__, enable_openapi=False)


class DevUserRequest(RequestModel):
    trial_age_days: float = 0


class DevSessionRequest(RequestModel):
    email: str


class DevMailQuery(RequestModel):
    address: str
    folder: str = "INBOX"


def start_session(user: User) -> dict[str, object]:
    device = DeviceDescription(device_id=secrets.token_hex(8), device_name="Test device")
    token = create_session_token(user, device)
    db.session.commit()
    return {"token": token, "userId": user.id, "email": user.email, "deviceId": device.device_id}


@blueprint.get("/ready")
def get_seed_status() -> tuple[str, HTTPStatus]:
    return "", HTTPStatus.NO_CONTENT if is_seeded() else HTTPStatus.SERVICE_UNAVAILABLE


@blueprint.post("/users")
def create_user() -> tuple[dict[str, object], HTTPStatus]:
    """Create a signed-in user and an empty emulator account. The body is optional."""
    options = DevUserRequest.model_validate_json(request.get_data() or "{}")
    created_at = get_current_time() - timedelta(days=options.trial_age_days)
    user = User(
        email=f"user-{secrets.token_hex(4)}@mail.example",
        created_at=created_at,
        trial_ends_at=created_at + TRIAL_DURATION,
    )
    mailbox_request = get_mail_emulator().build_mailbox_request(user.email)
    return {**start_session(user), "mailboxRequest": mailbox_request}, HTTPStatus.CREATED


@blueprint.post("/sessions")
@blueprint.input(DevSessionRequest)
def create_session(json_data: DevSessionRequest) -> tuple[dict[str, object], HTTPStatus]:
    """Sign in as an existing user without a code."""
    user = db.one_or_404(select(User).where(User.email == json_data.email))
    return start_session(user), HTTPStatus.CREATED


@blueprint.get("/mail")
@blueprint.input(DevMailQuery, location="query")
def list_mail(query_data: DevMailQuery) -> dict[str, object]:
    messages = get_mail_emulator().list_messages(query_data.address, query_data.folder)
    return {"items": [{"raw": message.decode(errors="replace")} for message in messages]}


@blueprint.post("/mail")
@blueprint.input(DevMailQuery, location="query")
def store_mail(query_data: DevMailQuery) -> tuple[dict[str, object], HTTPStatus]:
    uid = get_mail_emulator().add_message(query_data.address, request.get_data(), query_data.folder)
    return {"uid": uid}, HTTPStatus.CREATED
