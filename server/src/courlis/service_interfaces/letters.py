from dataclasses import dataclass
from typing import Protocol

from courlis.core.errors import ServiceUnavailableError


class LettersUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("letters_unavailable", message)


class PdfRenderer(Protocol):
    def render_pdf(self, html: str) -> bytes:
        """Render `html` without fetching any URL, or raise LettersUnavailableError."""


@dataclass(frozen=True, kw_only=True)
class MailroomOrder:
    reference: str
    letter_pdf: bytes
    address_sheet_pdf: bytes
    status_page_url: str


class Mailroom(Protocol):
    def submit_order(self, order: MailroomOrder) -> None:
        """Hand over `order`, or raise ServiceUnavailableError."""
