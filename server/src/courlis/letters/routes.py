from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file
from sqlalchemy import select

from courlis.auth.current_user import find_created_row, get_current_user, get_owned_row, lock_user
from courlis.core.database import db
from courlis.core.errors import ConflictError, NotFoundError
from courlis.core.file_store import open_file
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.route_access import API_PREFIX
from courlis.core.uploads import limit_request_size
from courlis.letters.documents import (
    MAX_PDF_BYTES,
    check_pdf_size,
    discard_pdf,
    render_written_letter,
    set_letter_pdf,
)
from courlis.letters.mailroom import get_mailroom
from courlis.letters.models import LetterStatus, RegisteredLetter
from courlis.letters.schemas import (
    LetterDraft,
    LetterPage,
    LetterResponse,
    LetterSubmission,
    LetterUpload,
)
from courlis.letters.statuses import submit_draft
from courlis.mail.attachment_content import stream_attachment
from courlis.mail.models import Attachment

blueprint = APIBlueprint("letters", __name__, url_prefix=API_PREFIX)


def lock_draft(letter_id: UUID) -> RegisteredLetter:
    letter = get_owned_row(RegisteredLetter, letter_id, get_current_user(), for_update=True)
    if letter.status != LetterStatus.DRAFT:
        raise ConflictError("letter_status", f"Only a draft can change; status is {letter.status}")
    return letter


def send_pdf(file_ref: str | None) -> Response:
    if file_ref is None:
        raise NotFoundError("PDF")
    return send_file(open_file(file_ref), as_attachment=True, download_name="letter.pdf")


@blueprint.get("/letters")
@blueprint.input(PageQuery, location="query")
@blueprint.output(LetterPage)
def list_letters(query_data: PageQuery) -> LetterPage:
    statement = select(RegisteredLetter).filter_by(user_id=get_current_user().id)
    letters, next_cursor = fetch_page(
        statement, query_data, [RegisteredLetter.created_at, RegisteredLetter.id]
    )
    return LetterPage(
        items=list(map(LetterResponse.model_validate, letters)), next_cursor=next_cursor
    )


@blueprint.put("/letters/<uuid:letter_id>")
@blueprint.input(LetterDraft)
@blueprint.output(LetterResponse)
def save_letter_draft(letter_id: UUID, json_data: LetterDraft) -> LetterResponse:
    """Create or replace a draft. The response holds its cost estimate."""
    get_mailroom()
    user = get_current_user()
    lock_user(user)
    is_stored = find_created_row(RegisteredLetter, letter_id, user) is not None
    letter = lock_draft(letter_id) if is_stored else RegisteredLetter(id=letter_id, user=user)
    letter.recipient_address = json_data.recipient_address.model_dump()
    letter.sender_address = json_data.sender_address.model_dump()
    letter.subject = json_data.subject
    letter.text = json_data.text
    db.session.add(letter)
    db.session.flush()
    if json_data.attachment_id:
        attachment = get_owned_row(Attachment, json_data.attachment_id, user)
        check_pdf_size(attachment.size)
        set_letter_pdf(letter, b"".join(stream_attachment(attachment)))
    elif letter.text:
        set_letter_pdf(letter, render_written_letter(letter))
    db.session.commit()
    return LetterResponse.model_validate(letter)


@blueprint.put("/letters/<uuid:letter_id>/pdf")
@limit_request_size(MAX_PDF_BYTES)
@blueprint.input(LetterUpload, location="files")
@blueprint.output(LetterResponse)
def upload_letter_pdf(letter_id: UUID, files_data: LetterUpload) -> LetterResponse:
    letter = lock_draft(letter_id)
    set_letter_pdf(letter, files_data.file.read())
    db.session.commit()
    return LetterResponse.model_validate(letter)


@blueprint.post("/letters/<uuid:letter_id>/submission")
@blueprint.input(LetterSubmission)
@blueprint.output(LetterResponse)
def submit_letter(letter_id: UUID, json_data: LetterSubmission) -> LetterResponse:
    """Send the letter to the mailroom. Repeating the request changes nothing."""
    letter = get_owned_row(RegisteredLetter, letter_id, get_current_user(), for_update=True)
    if letter.status == LetterStatus.DRAFT:
        submit_draft(letter, json_data.cost_cents)
    db.session.commit()
    return LetterResponse.model_validate(letter)


@blueprint.get("/letters/<uuid:letter_id>")
@blueprint.output(LetterResponse)
def get_letter(letter_id: UUID) -> LetterResponse:
    return LetterResponse.model_validate(
        get_owned_row(RegisteredLetter, letter_id, get_current_user())
    )


@blueprint.delete("/letters/<uuid:letter_id>")
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_letter_draft(letter_id: UUID) -> str:
    letter = lock_draft(letter_id)
    discard_pdf(letter)
    db.session.delete(letter)
    db.session.commit()
    return ""


@blueprint.get("/letters/<uuid:letter_id>/pdf")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_letter_pdf(letter_id: UUID) -> Response:
    return send_pdf(get_owned_row(RegisteredLetter, letter_id, get_current_user()).pdf_ref)


@blueprint.get("/letters/<uuid:letter_id>/acknowledgement")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_letter_acknowledgement(letter_id: UUID) -> Response:
    return send_pdf(
        get_owned_row(RegisteredLetter, letter_id, get_current_user()).acknowledgement_ref
    )
