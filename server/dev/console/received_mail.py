"""The mail that Courlis delivered to the emulator's accounts."""

import re
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage

from selectolax.lexbor import LexborHTMLParser

from courlis.core.settings import get_settings
from courlis.tracking.instrumentation import PIXEL_PATH, TOKEN_PATTERN
from dev.mail_emulator import get_mail_emulator

MESSAGE_ID_HEADER = "X-Courlis-Message-Id"


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    # The position in the recipient's inbox.
    index: int
    message: EmailMessage

    def get_body(self, subtype: str) -> str:
        part = self.message.get_body((subtype,))
        return str(part.get_content()) if part else ""

    @property
    def text(self) -> str:
        return self.get_body("plain")

    @property
    def code(self) -> str | None:
        match = re.match(r"\d{6}\b", self.message.get("Subject", ""))
        return match[0] if match and MESSAGE_ID_HEADER not in self.message else None

    @property
    def pixel_path(self) -> str | None:
        match = re.search(rf"{PIXEL_PATH}{TOKEN_PATTERN}\.gif", self.get_body("html"))
        return match[0] if match else None

    @property
    def links(self) -> dict[str, str]:
        """The text of each link by its URL."""
        if html := self.get_body("html"):
            anchors = LexborHTMLParser(html).css("a[href^=http]")
            return {str(anchor.attrs["href"]): anchor.text() for anchor in anchors}
        return {url: url for url in re.findall(r"https?://\S+", self.text)}

    @property
    def attachment_names(self) -> list[str]:
        return [file_name for part in self.message.walk() if (file_name := part.get_filename())]


def list_account_mail(address: str) -> list[ReceivedMail]:
    markers = (MESSAGE_ID_HEADER.encode(), get_settings().system_mail_sender.encode())
    return [
        ReceivedMail(address, index, message_from_bytes(raw_message, policy=policy.default))
        for index, raw_message in enumerate(get_mail_emulator().list_messages(address))
        if any(marker in raw_message for marker in markers)
    ]


def list_received_mail() -> list[ReceivedMail]:
    """Return the mail of every account, newest first."""
    accounts = get_mail_emulator().call_api("GET", "/users")
    mails = [
        mail
        for account in accounts
        for mail in list_account_mail(account["name"])
        if mail.message["Date"]
    ]
    return sorted(mails, key=lambda mail: (mail.message["Date"].datetime, mail.index), reverse=True)
