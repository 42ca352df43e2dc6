"""Handing a letter to the mailroom, with the signed link to its status page."""

from itsdangerous import Signer

from courlis.core.file_store import read_file
from courlis.core.page_rendering import build_public_url
from courlis.core.settings import get_settings
from courlis.letters.documents import render_address_sheet
from courlis.letters.models import RegisteredLetter
from courlis.service_interfaces.letters import LettersUnavailableError, Mailroom, MailroomOrder
from courlis.service_interfaces.services import get_services

MAILROOM_PATH = "/mailroom/"


def get_mailroom() -> Mailroom:
    mailroom = get_services().mailroom
    if mailroom is None:
        raise LettersUnavailableError("MAILROOM_ADDRESS is not set")
    return mailroom


def get_link_signer() -> Signer:
    return Signer(get_settings().secret_key.get_secret_value(), salt="mailroom")


def build_status_page_url(letter: RegisteredLetter) -> str:
    return build_public_url(MAILROOM_PATH + get_link_signer().sign(letter.id.hex).decode())


def dispatch_letter(letter: RegisteredLetter) -> None:
    order = MailroomOrder(
        reference=letter.reference,
        letter_pdf=read_file(str(letter.pdf_ref)),
        address_sheet_pdf=render_address_sheet(letter),
        status_page_url=build_status_page_url(letter),
    )
    get_mailroom().submit_order(order)
