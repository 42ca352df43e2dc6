"""Building a message's stored values from its headers, structure and text parts."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict

from courlis.core.clock import get_current_time
from courlis.mail import mime_parts
from courlis.mail.attachment_parsing import (
    AttachmentColumns,
    list_attachments,
    list_required_mime_headers,
)
from courlis.mail.delivery_reports import (
    MAX_REPORT_LENGTH,
    DeliveryReport,
    is_from_mail_system,
    parse_delivery_report,
)
from courlis.mail.headers import (
    Headers,
    decode_encoded_words,
    parse_date,
    parse_message_ids,
    parse_participants,
    parse_sender,
)
from courlis.mail.message_bodies import BodyContent, PartContents, assemble_body, decode_part
from courlis.mail.message_kinds import classify_headers, classify_report
from courlis.mail.models import MessageKind, Participant
from courlis.mail.plain_text import build_snippet
from courlis.mail.search_index import SearchColumns, build_search_columns
from courlis.mail.sent_copies import COURLIS_ID_HEADER
from courlis.service_interfaces.imap import BodyPart

HEADER_NAMES = (
    *("From", "To", "Cc", "Bcc", "Reply-To", "Subject", "Date"),
    *("Message-ID", "In-Reply-To", "References", COURLIS_ID_HEADER),
    *("List-Id", "List-Unsubscribe", "List-Unsubscribe-Post", "Precedence"),
    *("Auto-Submitted", "X-Autoreply", "X-Autorespond", "Return-Path", "X-Failed-Recipients"),
)
IDENTITY_HEADER_NAMES = ("message-id", "date", "from", "to", "subject")
MAX_BODY_BYTES = 8 * 1024 * 1024
MAX_BODY_PART_COUNT = 100
MAX_SUBJECT_LENGTH = 1000
MAX_REFERENCE_COUNT = 50


class MessageColumns(TypedDict):
    """The Message columns that depend on the content alone."""

    message_id_header: str | None
    reference_ids: list[str]
    subject: str
    from_address: str
    from_name: str
    to: list[Participant]
    cc: list[Participant]
    bcc: list[Participant]
    reply_to: list[Participant]
    sent_at: datetime
    snippet: str
    kind: MessageKind
    list_unsubscribe: str | None
    list_unsubscribe_post: str | None
    failed_recipients: list[str]
    is_permanent_failure: bool


@dataclass(frozen=True)
class ParsedMessage:
    columns: MessageColumns
    body: BodyContent
    attachments: list[AttachmentColumns]
    courlis_message_id: str | None
    header_digest: str
    # Covers the headers too. Senders reuse and omit Message-ID, so that alone is no identity.
    content_digest: str

    def list_header_ids(self) -> list[str]:
        """Return the Message-IDs that the message has or cites."""
        own_id = self.columns["message_id_header"]
        return [*self.columns["reference_ids"], *([own_id] if own_id else [])]


def index_message(message: ParsedMessage) -> SearchColumns:
    columns = message.columns
    recipients = (*columns["to"], *columns["cc"], *columns["bcc"])
    return build_search_columns(
        columns["subject"],
        f"{columns['from_name']} {columns['from_address']}",
        [f"{person['name']} {person['address']}" for person in recipients],
        message.body.text,
        [attachment["name"] for attachment in message.attachments],
    )


def compute_digest(
    headers: Headers, contents: PartContents, attachments: list[AttachmentColumns]
) -> str:
    lines = [headers.get(name, "") for name in IDENTITY_HEADER_NAMES]
    lines += [f"{attachment['name']} {attachment['size']}" for attachment in attachments]
    digest = hashlib.sha256("\n".join(lines).encode())
    for part_number in sorted(contents):
        digest.update(contents[part_number])
    return digest.hexdigest()


def list_required_parts(headers: Headers, structure: BodyPart) -> dict[str, int]:
    """Return the maximum number of bytes to fetch, by part number."""
    body_parts = mime_parts.select_body_parts(structure, mime_parts.PLAIN_TYPE)
    body_parts += mime_parts.select_body_parts(structure, mime_parts.HTML_TYPE)
    sizes = {part.number: part.size for part in body_parts[:MAX_BODY_PART_COUNT]}
    is_oversized = sum(sizes.values()) > MAX_BODY_BYTES
    lengths = dict.fromkeys(sizes, MAX_BODY_BYTES // len(sizes) if is_oversized else MAX_BODY_BYTES)
    status_part = mime_parts.find_part(structure, mime_parts.DELIVERY_STATUS_TYPES)
    if status_part or is_from_mail_system(headers):
        returned_part = mime_parts.find_part(structure, mime_parts.RETURNED_MESSAGE_TYPES)
        lengths |= {part.number: MAX_REPORT_LENGTH for part in (status_part, returned_part) if part}
    return lengths | list_required_mime_headers(structure)


def read_delivery_report(
    headers: Headers, structure: BodyPart, contents: PartContents, body_text: str
) -> DeliveryReport | None:
    def read_part(content_types: set[str]) -> str:
        part = mime_parts.find_part(structure, content_types)
        return decode_part(part, contents) if part else ""

    status_text = read_part(mime_parts.DELIVERY_STATUS_TYPES)
    returned_text = read_part(mime_parts.RETURNED_MESSAGE_TYPES)
    return parse_delivery_report(headers, body_text, status_text, returned_text)


def list_reference_ids(headers: Headers, report: DeliveryReport | None) -> list[str]:
    cited_ids = [
        *parse_message_ids(headers.get("references", "")),
        *parse_message_ids(headers.get("in-reply-to", ""))[:1],
        *(report.original_message_ids if report else ()),
    ]
    reference_ids = list(dict.fromkeys(cited_ids))
    del reference_ids[1 : 1 - MAX_REFERENCE_COUNT]
    return reference_ids


def choose_sent_time(headers: Headers, received_at: datetime | None) -> datetime:
    """A date in the future would keep the message at the top of the inbox."""
    now = get_current_time()
    candidates = (parse_date(headers.get("date", "")), received_at)
    return next((time for time in candidates if time and time.year > 1970 and time <= now), now)


def parse_message(
    headers: Headers, structure: BodyPart, contents: PartContents, received_at: datetime | None
) -> ParsedMessage:
    subject = decode_encoded_words(headers.get("subject", ""))[:MAX_SUBJECT_LENGTH]
    sender = parse_sender(headers.get("from", ""))
    body = assemble_body(structure, contents)
    report = read_delivery_report(headers, structure, contents, body.text)
    kind = classify_report(structure, report) or classify_headers(
        headers, subject, sender["address"]
    )
    columns = MessageColumns(
        message_id_header=next(iter(parse_message_ids(headers.get("message-id", ""))), None),
        reference_ids=list_reference_ids(headers, report),
        subject=subject,
        from_address=sender["address"],
        from_name=sender["name"],
        to=parse_participants(headers.get("to")),
        cc=parse_participants(headers.get("cc")),
        bcc=parse_participants(headers.get("bcc")),
        reply_to=parse_participants(headers.get("reply-to")),
        sent_at=choose_sent_time(headers, received_at),
        snippet=build_snippet(body.text),
        kind=kind,
        list_unsubscribe=decode_encoded_words(headers.get("list-unsubscribe", "")) or None,
        list_unsubscribe_post=headers.get("list-unsubscribe-post"),
        failed_recipients=report.recipients if report else [],
        is_permanent_failure=bool(report and report.is_permanent),
    )
    attachments = list_attachments(structure, contents, body.html)
    return ParsedMessage(
        columns=columns,
        body=body,
        attachments=attachments,
        courlis_message_id=headers.get(COURLIS_ID_HEADER.lower()),
        header_digest=compute_digest(headers, {}, []),
        content_digest=compute_digest(headers, contents, attachments),
    )
