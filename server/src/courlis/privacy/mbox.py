"""Stored mail as an mbox file. Messages are rebuilt from their headers, text and HTML."""

from email.generator import BytesGenerator
from email.mime.base import MIMEBase
from email.mime.multipart import MIMEMultipart
from email.utils import format_datetime
from typing import IO

from courlis.mail.models import Message, Participant
from courlis.outbound_mail.mime import (
    build_subject_header,
    build_text_part,
    collapse_whitespace,
    format_participant,
)
from courlis.secure_messages.content import get_owned_secure_message, read_content


def format_address_list(participants: list[Participant]) -> str:
    """A non-ASCII address has no encoded form, so it is written in UTF-8 (RFC 6532)."""
    return ", ".join(
        format_participant(participant)
        if participant["address"].isascii()
        else f"<{participant['address']}>"
        for participant in participants
    )


def format_headers(message: Message) -> str:
    references = [f"<{reference_id}>" for reference_id in message.reference_ids]
    headers = {
        "From": format_address_list([{"name": message.from_name, "address": message.from_address}]),
        "To": format_address_list(message.to),
        "Cc": format_address_list(message.cc),
        "Bcc": format_address_list(message.bcc),
        "Reply-To": format_address_list(message.reply_to),
        "Subject": build_subject_header(message.subject).encode(),
        "Date": format_datetime(message.sent_at),
        "Message-ID": message.message_id_header and f"<{message.message_id_header}>",
        "In-Reply-To": "".join(references[-1:]),
        "References": " ".join(references),
        "Status": "O" if message.unread else "RO",
    }
    return "".join(
        f"{name}: {collapse_whitespace(value)}\n" for name, value in headers.items() if value
    )


def build_stored_body(message: Message) -> MIMEBase:
    if message.encrypted:
        # The row holds only the notice with the recipient's link.
        content = read_content(get_owned_secure_message(message.user_id, message.id))
        return build_text_part(content.body_html, "html")
    text_part = build_text_part(message.body_text, "plain")
    if not message.body_html:
        return text_part
    html_part = build_text_part(message.body_html, "html")
    return MIMEMultipart("alternative", _subparts=[text_part, html_part])


def write_mbox_message(message: Message, output: IO[bytes]) -> None:
    output.write(f"From MAILER-DAEMON {message.sent_at.ctime()}\n".encode())
    output.write(format_headers(message).encode())
    BytesGenerator(output, mangle_from_=True).flatten(build_stored_body(message))
    output.write(b"\n\n")
