"""The page on which a recipient enters the PIN and reads the message."""

import re
from datetime import timedelta
from hashlib import sha256
from http import HTTPStatus

from babel.dates import format_date
from flask import Blueprint, Response, request
from itsdangerous import TimestampSigner
from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.page_rendering import get_visitor_locale, render_page
from courlis.secure_messages.content import read_content
from courlis.secure_messages.downloads import build_download_response
from courlis.secure_messages.models import SecureMessage, SecureMessageState
from courlis.secure_messages.pins import attempt_pin

PIN_PATTERN = re.compile(r"[0-9]{6}")
DOWNLOAD_GRANT_LIFETIME = timedelta(minutes=30)

blueprint = Blueprint(
    "secure_message_pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    url_prefix="/s",
)


def lock_secure_message(token: str) -> SecureMessage:
    """Return the row locked, so that simultaneous attempts are counted one after another."""
    statement = (
        select(SecureMessage)
        .join(User)
        .where(SecureMessage.token == token, User.deleted_at.is_(None))
        .with_for_update(of=SecureMessage)
    )
    secure_message = db.session.scalar(statement)
    if secure_message is None:
        raise NotFoundError("SecureMessage")
    return secure_message


def get_grant_signer(secure_message: SecureMessage) -> TimestampSigner:
    """Return the signer of the proof that the PIN was entered. Its key is the message's own."""
    return TimestampSigner(secure_message.content_key, salt="download", digest_method=sha256)


def render_pin_page(secure_message: SecureMessage, error_code: str | None = None) -> Response:
    """Render the PIN form, or the reason why the message no longer opens."""
    if secure_message.state != SecureMessageState.ACTIVE:
        return render_page(
            "secure_messages/unavailable.html", HTTPStatus.GONE, secure_message=secure_message
        )
    return render_page(
        "secure_messages/pin.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if error_code else HTTPStatus.OK,
        secure_message=secure_message,
        error_code=error_code,
    )


@blueprint.get("/<token>")
def show_pin_form(token: str) -> Response:
    return render_pin_page(lock_secure_message(token))


@blueprint.post("/<token>")
def open_secure_message(token: str) -> Response:
    pin = "".join(request.form.get("pin", "").split())
    secure_message = lock_secure_message(token)
    if secure_message.state != SecureMessageState.ACTIVE or not PIN_PATTERN.fullmatch(pin):
        return render_pin_page(secure_message, "malformed_pin")
    is_correct = attempt_pin(secure_message, pin)
    db.session.commit()
    if not is_correct:
        return render_pin_page(secure_message, "wrong_pin")
    sender = db.session.get_one(User, secure_message.user_id)
    local_expiry = secure_message.expires_at.astimezone(sender.zone_info)
    return render_page(
        "secure_messages/message.html",
        secure_message=secure_message,
        content=read_content(secure_message),
        grant=get_grant_signer(secure_message).sign(token).decode(),
        expiry_date=format_date(local_expiry, "d MMMM y", get_visitor_locale()),
    )


@blueprint.post("/<token>/attachments/<int:attachment_index>")
def download_attachment(token: str, attachment_index: int) -> Response:
    grant = request.form.get("grant", "")
    secure_message = lock_secure_message(token)
    max_age = int(DOWNLOAD_GRANT_LIFETIME.total_seconds())
    is_granted = get_grant_signer(secure_message).validate(grant, max_age)
    if secure_message.state != SecureMessageState.ACTIVE or not is_granted:
        return render_pin_page(secure_message, "expired_grant")
    return build_download_response(secure_message, attachment_index)
