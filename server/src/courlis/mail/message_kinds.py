"""Telling mail that a person wrote from mail that a program sent."""

import re

from courlis.mail.delivery_reports import DeliveryReport
from courlis.mail.headers import Headers
from courlis.mail.mime_parts import DELIVERY_STATUS_TYPES, READ_RECEIPT_TYPES, find_part
from courlis.mail.models import MessageKind
from courlis.mail.subjects import AUTO_REPLY_PREFIXES
from courlis.service_interfaces.imap import BodyPart

AUTO_REPLY_SUBJECT_PATTERN = re.compile(rf"(?:{AUTO_REPLY_PREFIXES})\s?:", re.IGNORECASE)
QUOTED_SUBJECT_PATTERN = re.compile(r"\bre ?:", re.IGNORECASE)
NO_REPLY_ADDRESS_PATTERN = re.compile(
    r"(?:^|[._+-])(?:(?:no|do[._-]?not)[._-]?reply|ne[._-]?pas[._-]?repondre)(?:[._+-][^@]*)?@"
    r"|^(?:notifications?|notify|alerts?|bounces?|mailer-daemon)(?:\+[^@]*)?@"
)


def is_auto_reply(headers: Headers, subject: str) -> bool:
    return (
        headers.get("auto-submitted", "").lower().startswith("auto-replied")
        or headers.get("precedence", "").lower() == "auto_reply"
        or "x-autoreply" in headers
        or "x-autorespond" in headers
        or bool(AUTO_REPLY_SUBJECT_PATTERN.match(subject))
    )


def classify_headers(headers: Headers, subject: str, from_address: str) -> MessageKind:
    is_generated = not headers.get("auto-submitted", "no").lower().startswith("no")
    is_bulk = headers.get("precedence", "").lower() in ("bulk", "junk", "list")
    is_list = "list-unsubscribe" in headers or "list-id" in headers
    is_no_reply = bool(NO_REPLY_ADDRESS_PATTERN.search(from_address))
    is_reply = "in-reply-to" in headers
    if is_auto_reply(headers, subject):
        return MessageKind.AUTO_REPLY
    if is_list:
        # Group aliases and sales tools add list headers to what a person answers.
        is_personal = is_reply and not is_generated and not is_no_reply
        return MessageKind.HUMAN if is_personal else MessageKind.NEWSLETTER
    if is_no_reply:
        return MessageKind.NOTIFICATION
    if is_generated or is_bulk:
        is_response = is_reply or QUOTED_SUBJECT_PATTERN.search(subject)
        return MessageKind.AUTO_REPLY if is_response else MessageKind.NOTIFICATION
    return MessageKind.HUMAN


def classify_report(structure: BodyPart, report: DeliveryReport | None) -> MessageKind | None:
    if report:
        return MessageKind.DELAY if report.is_delay else MessageKind.BOUNCE
    if find_part(structure, READ_RECEIPT_TYPES):
        return MessageKind.READ_RECEIPT
    return MessageKind.NOTIFICATION if find_part(structure, DELIVERY_STATUS_TYPES) else None
