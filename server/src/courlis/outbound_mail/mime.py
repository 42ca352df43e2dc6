"""Serialisation of an outgoing message.

It uses the compat32 classes because `EmailMessage` decodes the encoded words in a header value,
so a subject such as `=?utf-8?q?=0D=0A?=` would not stay text.
"""

import re
from collections.abc import Sequence
from email import encoders, policy
from email.charset import QP, Charset
from email.header import Header
from email.mime.base import MIMEBase
from email.mime.multipart import MIMEMultipart
from email.utils import format_datetime, formataddr

from courlis.mail.models import Participant
from courlis.mail.sent_copies import COURLIS_ID_HEADER
from courlis.outbound_mail.bodies import convert_to_plain_text
from courlis.outbound_mail.models import Delivery
from courlis.outbound_mail.outgoing_message import OutgoingAttachment

SMTP_POLICY = policy.compat32.clone(linesep="\r\n")
# RFC 2046 forbids base64 in a multipart or message body.
LEAF_CONTENT_TYPE_PATTERN = re.compile(r"(?!multipart/|message/)[a-z0-9]+/[a-z0-9.+_-]+")
# Printable ASCII without angle brackets.
MESSAGE_ID_PATTERN = re.compile(r"[!-;=?-~]{1,900}")

TEXT_CHARSET = Charset("utf-8")
TEXT_CHARSET.body_encoding = QP


def is_literal_header_text(text: str) -> bool:
    return text.isascii() and text.isprintable() and "=?" not in text


def collapse_whitespace(text: str) -> str:
    return re.sub(r"[\x00-\x20\x7f\x85\u2028\u2029]+", " ", text).strip()


def build_subject_header(subject: str) -> Header:
    charset = "us-ascii" if is_literal_header_text(subject) else "utf-8"
    return Header(collapse_whitespace(subject), charset, header_name="Subject")


def format_participant(participant: Participant) -> str:
    name, address = collapse_whitespace(participant["name"]), participant["address"]
    if is_literal_header_text(name):
        return formataddr((name, address))
    return f"{Header(name, 'utf-8').encode()} <{address}>"


def format_participants(participants: Sequence[Participant]) -> str:
    return ", ".join(map(format_participant, participants))


def build_text_part(text: str, subtype: str) -> MIMEBase:
    part = MIMEBase("text", subtype)
    part.set_payload(text, TEXT_CHARSET)
    return part


def build_file_part(attachment: OutgoingAttachment) -> MIMEBase:
    is_valid_type = LEAF_CONTENT_TYPE_PATTERN.fullmatch(attachment.content_type)
    content_type = attachment.content_type if is_valid_type else "application/octet-stream"
    part = MIMEBase(*content_type.split("/"))
    part.set_payload(attachment.content)
    encoders.encode_base64(part)
    name = collapse_whitespace(attachment.name)
    part.add_header(
        "Content-Disposition",
        "inline" if attachment.content_id else "attachment",
        filename=name if is_literal_header_text(name) else ("utf-8", "", name),
    )
    if attachment.content_id and MESSAGE_ID_PATTERN.fullmatch(attachment.content_id):
        part["Content-ID"] = f"<{attachment.content_id}>"
    return part


def wrap_with_files(part: MIMEBase, subtype: str, files: Sequence[OutgoingAttachment]) -> MIMEBase:
    return MIMEMultipart(subtype, _subparts=[part, *map(build_file_part, files)]) if files else part


def build_body(
    delivery: Delivery, html: str, attachments: Sequence[OutgoingAttachment]
) -> MIMEBase:
    alternatives = [
        build_text_part(convert_to_plain_text(html), "plain"),
        build_text_part(html, "html"),
    ]
    if delivery.calendar_method and delivery.calendar_content:
        calendar_part = build_text_part(delivery.calendar_content, "calendar")
        calendar_part.set_param("method", delivery.calendar_method)
        alternatives.append(calendar_part)
    body = MIMEMultipart("alternative", _subparts=alternatives)
    inline_images = [attachment for attachment in attachments if attachment.content_id]
    files = [attachment for attachment in attachments if not attachment.content_id]
    return wrap_with_files(wrap_with_files(body, "related", inline_images), "mixed", files)


def build_headers(delivery: Delivery) -> dict[str, str]:
    message = delivery.message
    references = [
        f"<{reference_id}>"
        for reference_id in message.reference_ids
        if MESSAGE_ID_PATTERN.fullmatch(reference_id)
    ]
    headers = {
        "From": format_participant({"name": message.from_name, "address": message.from_address}),
        "To": format_participants(message.to),
        "Cc": format_participants(message.cc),
        "Subject": build_subject_header(message.subject).encode(),
        "Date": format_datetime(message.sent_at),
        "Message-ID": f"<{message.message_id_header}>",
        "In-Reply-To": references[-1] if references else "",
        "References": " ".join(references),
        COURLIS_ID_HEADER: str(message.id),
        "X-AI-Generated": "true" if delivery.is_ai_written else "",
    }
    return {name: value for name, value in headers.items() if value}


def build_raw_message(
    delivery: Delivery, html: str, attachments: Sequence[OutgoingAttachment]
) -> bytes:
    mime_message = build_body(delivery, html, attachments)
    for name, value in build_headers(delivery).items():
        mime_message[name] = value
    return mime_message.as_bytes(policy=SMTP_POLICY)


def add_bcc_header(raw_message: bytes, bcc: Sequence[Participant]) -> bytes:
    header = SMTP_POLICY.fold_binary("Bcc", format_participants(bcc)) if bcc else b""
    return header + raw_message
