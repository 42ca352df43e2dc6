from dataclasses import dataclass
from typing import Protocol

from werkzeug import Request


@dataclass(frozen=True)
class IncomingSms:
    sender: str
    text: str


class SmsError(Exception):
    """The gateway refused the message permanently, or may have accepted it without an answer."""


class TemporarySmsError(SmsError):
    """The gateway did not take the message, so another attempt cannot send a duplicate."""


class SmsGateway(Protocol):
    def send_sms(self, recipient: str, text: str) -> None:
        """Send `text` to the E.164 number `recipient`, or raise SmsError."""

    def read_incoming_sms(self, request: Request) -> IncomingSms | None:
        """Return the message of the gateway's callback, or None if `request` is not authentic."""
