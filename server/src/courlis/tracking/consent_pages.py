"""The page where a recipient refuses or allows tracking."""

from http import HTTPStatus

from flask import Blueprint, redirect, request
from sqlalchemy import select
from werkzeug import Response

from courlis.core.database import db
from courlis.core.errors import InvalidInputError, NotFoundError
from courlis.core.i18n import gettext, use_locale
from courlis.core.page_rendering import get_visitor_locale, render_page
from courlis.core.rate_limits import limiter
from courlis.mail.recipients import list_recipient_addresses
from courlis.tracking.consents import load_consents, record_consent
from courlis.tracking.instrumentation import CONSENT_PATH
from courlis.tracking.models import TrackedMessage

blueprint = Blueprint("consent_pages", __name__)
limiter.limit("60 per minute")(blueprint)


def get_tracked_message(token: str) -> TrackedMessage:
    tracked_message = db.session.scalar(
        select(TrackedMessage).where(TrackedMessage.consent_token == token)
    )
    if tracked_message is None or tracked_message.user.deleted_at:
        raise NotFoundError("TrackedMessage")
    return tracked_message


def get_consent_wording() -> str:
    with use_locale(get_visitor_locale()):
        return gettext(
            "The sender uses Courlis to see when their emails are opened, their links are clicked "
            "and their files are viewed, with the kind of device and the country. "
            "Your IP address is not kept."
        )


@blueprint.get(f"{CONSENT_PATH}<token>")
def show_consent_page(token: str) -> Response:
    tracked_message = get_tracked_message(token)
    addresses = list_recipient_addresses(tracked_message.message)
    consents = load_consents(tracked_message.user_id, addresses)
    answers = [consent.is_allowed for consent in consents.values()]
    has_one_recipient = len(addresses) == 1
    return render_page(
        "tracking/consent.html",
        wording=get_consent_wording(),
        has_one_recipient=has_one_recipient,
        is_refused=answers == [False] * len(addresses),
        is_allowed=has_one_recipient and answers == [True],
    )


@blueprint.post(f"{CONSENT_PATH}<token>")
def save_consent_answer(token: str) -> Response:
    tracked_message = get_tracked_message(token)
    addresses = list_recipient_addresses(tracked_message.message)
    # With several recipients the visitor is unknown and cannot agree for the others.
    valid_answers = ["refuse", "allow"] if len(addresses) == 1 else ["refuse"]
    answer = request.form.get("answer")
    if answer not in valid_answers:
        raise InvalidInputError("validation_error", f"answer must be one of {valid_answers}")
    for address in addresses:
        record_consent(tracked_message.user_id, address, answer == "allow", get_consent_wording())
    db.session.commit()
    return redirect(request.path, HTTPStatus.SEE_OTHER)
