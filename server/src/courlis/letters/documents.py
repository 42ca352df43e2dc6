"""The PDF of a letter and of its address sheet."""

from io import BytesIO

from babel.dates import format_date
from flask import render_template

from courlis.core.after_commit import run_after_commit
from courlis.core.clock import get_current_time
from courlis.core.errors import InvalidInputError
from courlis.core.file_store import delete_path, save_file
from courlis.core.i18n import use_locale
from courlis.core.settings import get_settings
from courlis.letters.models import RegisteredLetter
from courlis.letters.rules import format_address_lines, load_tariff
from courlis.mail.language import detect_language
from courlis.service_interfaces.services import get_services

MAX_PDF_MEGABYTES = 20
MAX_PDF_BYTES = MAX_PDF_MEGABYTES * 1024 * 1024
MAX_PAGE_COUNT = 100
FILE_CATEGORY = "letters"


def check_pdf_size(byte_count: int) -> None:
    if byte_count > MAX_PDF_BYTES:
        raise InvalidInputError(
            "pdf_too_large", f"The PDF exceeds {MAX_PDF_MEGABYTES} MB", {"limit": MAX_PDF_MEGABYTES}
        )


def count_pdf_pages(content: bytes) -> int:
    """Return the page count of a printable PDF, or raise a 422 that names the cause."""
    # Imported here, to keep it out of the memory of processes that never read a PDF.
    from pypdf import PdfReader

    check_pdf_size(len(content))
    try:
        reader = PdfReader(BytesIO(content))
        page_count = None if reader.is_encrypted else len(reader.pages)
    # On a damaged file pypdf also raises KeyError, TypeError and others.
    except Exception:
        page_count = 0
    if page_count is None:
        raise InvalidInputError("pdf_encrypted", "The PDF is protected by a password")
    if page_count == 0:
        raise InvalidInputError("pdf_damaged", "The file is not a readable PDF")
    if page_count > MAX_PAGE_COUNT:
        raise InvalidInputError(
            "pdf_too_many_pages",
            f"The PDF exceeds {MAX_PAGE_COUNT} pages",
            {"limit": MAX_PAGE_COUNT},
        )
    return page_count


def discard_pdf(letter: RegisteredLetter) -> None:
    if pdf_ref := letter.pdf_ref:
        run_after_commit(lambda: delete_path(pdf_ref))


def set_letter_pdf(letter: RegisteredLetter, content: bytes) -> None:
    letter.page_count = count_pdf_pages(content)
    tariff = load_tariff(get_settings().letter_tariffs_path, get_current_time().date())
    letter.cost_cents = tariff.compute_cost_cents(letter.page_count)
    letter.tariff_date = tariff.valid_from
    discard_pdf(letter)
    letter.pdf_ref = save_file(letter.user_id, FILE_CATEGORY, BytesIO(content))


def render_document(template_name: str, letter: RegisteredLetter) -> bytes:
    locale = detect_language(letter.text, letter.user.locale)
    today = get_current_time().astimezone(letter.user.zone_info)
    with use_locale(locale):
        html = render_template(
            template_name,
            letter=letter,
            sender_lines=format_address_lines(letter.sender_address),
            recipient_lines=format_address_lines(letter.recipient_address),
            date_text=format_date(today, "d MMMM y", locale),
        )
    return get_services().pdf_renderer.render_pdf(html)


def render_written_letter(letter: RegisteredLetter) -> bytes:
    return render_document("letters/written_letter.html", letter)


def render_address_sheet(letter: RegisteredLetter) -> bytes:
    return render_document("letters/address_sheet.html", letter)
