"""Submission of a message to a user's provider, over SMTP or Microsoft Graph."""

from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Protocol

from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
)


@dataclass(frozen=True)
class SubmissionResult:
    """The provider accepted the message for every recipient not in `refused_recipients`."""

    refused_recipients: Sequence[str] = ()
    # The Message-ID, without angle brackets, with which Microsoft replaced the submitted one.
    rewritten_message_id: str | None = None


class SmtpAuthDisabledError(MailConnectionError):
    """The Microsoft tenant or mailbox has SMTP AUTH off, whatever the credentials."""

    def __init__(self) -> None:
        super().__init__(ConnectionStep.SMTP, "SMTP AUTH is disabled for the mailbox")


class MessageRefusedError(Exception):
    """The provider delivered the message to nobody, so submitting it again is safe."""

    def __init__(
        self, reply: str, is_temporary: bool, refused_recipients: Sequence[str] = ()
    ) -> None:
        # `reply` can name a recipient, so it is kept out of the logged message.
        super().__init__("The provider refused the message")
        self.reply = reply
        self.is_temporary = is_temporary
        self.refused_recipients = refused_recipients


class SubmissionUnconfirmedError(Exception):
    """The message was transmitted and no answer came, so it may have been delivered."""


class SmtpSession(Protocol):
    def send_message(
        self, sender: str, recipients: Sequence[str], raw_message: bytes
    ) -> SubmissionResult:
        """Raises MailConnectionError, MessageRefusedError or SubmissionUnconfirmedError."""


class SmtpConnector(Protocol):
    def connect(self, login: MailServerLogin) -> AbstractContextManager[SmtpSession]:
        """Open an authenticated session over verified TLS, or raise MailConnectionError."""


class GraphMailer(Protocol):
    def send_message(self, api_url: str, access_token: str, raw_message: bytes) -> SubmissionResult:
        """Send to the To, Cc and Bcc headers of `raw_message`. Raises as SmtpSession does."""
