from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from courlis.core.errors import ServiceUnavailableError


@dataclass(frozen=True)
class SystemMailAttachment:
    name: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class SystemMail:
    recipient: str
    subject: str
    text: str
    attachments: Sequence[SystemMailAttachment] = ()
    sender_name: str = "Courlis"
    reply_to: str | None = None


class SystemMailError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("system_mail_unavailable", message)


class SystemMailer(Protocol):
    """Sends mail from the operator's address, as opposed to a user's mailbox."""

    def send_mail(self, mail: SystemMail) -> None:
        """Send `mail` now, or raise SystemMailError."""
