"""The page on which the mailroom records what happened to a letter."""

from http import HTTPStatus
from io import BytesIO
from uuid import UUID

from flask import Blueprint, redirect, request, send_file
from itsdangerous import BadSignature
from pydantic import ValidationError
from werkzeug import Response

from courlis.core.database import db
from courlis.core.errors import ApiError, InvalidInputError, NotFoundError
from courlis.core.file_store import open_file, save_file
from courlis.core.page_rendering import render_page
from courlis.core.rate_limits import limiter
from courlis.core.schemas import RequestModel, ShortText
from courlis.core.uploads import limit_request_size
from courlis.letters.documents import FILE_CATEGORY, MAX_PDF_BYTES, count_pdf_pages
from courlis.letters.mailroom import MAILROOM_PATH, get_link_signer
from courlis.letters.models import LetterStatus, RegisteredLetter
from courlis.letters.rules import NEXT_STATUSES, format_address_lines
from courlis.letters.statuses import change_status

blueprint = Blueprint("mailroom_pages", __name__, template_folder="templates")
limiter.limit("120 per minute")(blueprint)


class MailroomUpdate(RequestModel):
    status: LetterStatus
    tracking_number: ShortText = ""
    note: ShortText = ""


def lock_signed_letter(token: str) -> RegisteredLetter:
    try:
        letter_id = UUID(get_link_signer().unsign(token).decode())
    except BadSignature as error:
        raise NotFoundError("RegisteredLetter") from error
    letter = db.session.get(RegisteredLetter, letter_id, with_for_update=True)
    if letter is None or letter.user.deleted_at:
        raise NotFoundError("RegisteredLetter")
    return letter


def apply_update(letter: RegisteredLetter, update: MailroomUpdate) -> None:
    change_status(letter, update.status)
    letter.mailroom_note = update.note
    if update.status == LetterStatus.POSTED:
        if not update.tracking_number:
            raise InvalidInputError("validation_error", "trackingNumber is required")
        letter.provider_ref = update.tracking_number
    if update.status == LetterStatus.DELIVERED:
        scan = request.files["file"].read()
        count_pdf_pages(scan)
        letter.acknowledgement_ref = save_file(letter.user_id, FILE_CATEGORY, BytesIO(scan))


@blueprint.get(f"{MAILROOM_PATH}<token>")
def show_letter(token: str, has_error: bool = False) -> Response:
    letter = lock_signed_letter(token)
    return render_page(
        "letters/mailroom.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if has_error else HTTPStatus.OK,
        token=token,
        letter=letter,
        recipient_lines=format_address_lines(letter.recipient_address),
        next_statuses=NEXT_STATUSES.get(letter.status, ()),
        has_error=has_error,
    )


@blueprint.post(f"{MAILROOM_PATH}<token>")
@limit_request_size(MAX_PDF_BYTES)
def record_status(token: str) -> Response:
    letter = lock_signed_letter(token)
    try:
        apply_update(letter, MailroomUpdate.model_validate(request.form.to_dict()))
    except (ApiError, ValidationError):
        db.session.rollback()
        return show_letter(token, has_error=True)
    db.session.commit()
    return redirect(request.path, HTTPStatus.SEE_OTHER)


@blueprint.get(f"{MAILROOM_PATH}<token>/letter.pdf")
def download_letter(token: str) -> Response:
    """The mailroom can read the letter only until it is posted."""
    letter = lock_signed_letter(token)
    if letter.status != LetterStatus.SUBMITTED or letter.pdf_ref is None:
        raise NotFoundError("RegisteredLetter")
    return send_file(
        open_file(letter.pdf_ref), as_attachment=True, download_name=f"{letter.reference}.pdf"
    )
