"""Bounces and delay warnings, in the format of RFC 3464 or in a mail server's own words."""

import re
from dataclasses import dataclass

from courlis.mail.headers import Headers, decode_encoded_words, parse_message_ids

MAX_REPORT_LENGTH = 32_000
MAX_FAILED_RECIPIENT_COUNT = 100
FLAGS = re.IGNORECASE | re.MULTILINE

ADDRESS = r"\b[\w.+'=-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+"
DAEMON_PATTERN = re.compile(r"mailer-?daemon|mail delivery (?:sub)?system", FLAGS)
FAILURE_PATTERN = re.compile(
    r"undeliver|not (?:be(?:en)? )?delivered|unable to deliver|did not reach|returned mail"
    r"|delivery (?:has )?fail|failure notice|delivery (?:status )?notification|non remis"
    r"|non distribu|[ée]chec de (?:la )?(?:remise|distribution)|unzustellbar|no se puede entregar"
    r"|non recapitabile|onbestelbaar",
    FLAGS,
)
DELAY_SUBJECT_PATTERN = re.compile(r"^(?:warning|delayed|delivery delayed)|\(delay\)", FLAGS)
DELAY_TEXT_PATTERN = re.compile(
    r"warning (?:message )?only|just a warning|(?:has been|is) delayed|will be retried|will retry"
    r"|not yet been delivered|not need to re-?send",
    FLAGS,
)
ACTION_PATTERN = re.compile(r"^Action: *(\w+)", FLAGS)
RECIPIENT_FIELD_PATTERN = re.compile(rf"^(?:Final|Original)-Recipient:.*?({ADDRESS})", FLAGS)
STATUS_PATTERN = re.compile(r"(?<![\d.])[45]\.\d\.\d{1,3}(?!\.?\d)")
FULL_MAILBOX_PATTERN = re.compile(r"mailbox (?:is )?full|over ?quota|quota exceeded", FLAGS)
FULL_MAILBOX_STATUS = "5.2.2"
RETURNED_HEADER_PATTERN = re.compile(r"^(?:Return-Path|Received|DKIM-Signature|From):", FLAGS)
MESSAGE_ID_FIELD_PATTERN = re.compile(r"^[ >]{0,8}Message-ID:\s*(\S+)", FLAGS)


@dataclass(frozen=True)
class DeliveryReport:
    is_delay: bool
    is_permanent: bool
    recipients: list[str]
    original_message_ids: list[str]


def is_from_mail_system(headers: Headers) -> bool:
    sender = headers.get("from", "").lower()
    return (
        bool(DAEMON_PATTERN.search(sender))
        or "postmaster@" in sender
        or "x-failed-recipients" in headers
        or headers.get("return-path") == "<>"
    )


def describes_failure(headers: Headers, subject: str, explanation: str) -> bool:
    """A postmaster can be a person, and auto-replies have a null return path too."""
    sender = headers.get("from", "").lower()
    return bool(
        DAEMON_PATTERN.search(sender)
        or "x-failed-recipients" in headers
        or FAILURE_PATTERN.match(subject)
        or ("postmaster@" in sender and FAILURE_PATTERN.search(f"{subject}\n{explanation}"))
    )


def list_recipients(headers: Headers, status_blocks: list[str], explanation: str) -> list[str]:
    addresses = (
        RECIPIENT_FIELD_PATTERN.findall("\n".join(status_blocks))
        or re.findall(ADDRESS, headers.get("x-failed-recipients", ""))
        or re.findall(rf"^\W{{0,16}}({ADDRESS})", explanation, FLAGS)
        or re.findall(ADDRESS, explanation)
    )
    report_parties = re.findall(ADDRESS, f"{headers.get('from')} {headers.get('to')}".lower())
    unique_addresses = dict.fromkeys(address.lower() for address in addresses)
    recipients = [address for address in unique_addresses if address not in report_parties]
    return recipients[:MAX_FAILED_RECIPIENT_COUNT]


def is_permanent_cause(diagnosis: str) -> bool:
    status = STATUS_PATTERN.search(diagnosis)
    is_transient = status and (status[0].startswith("4") or status[0] == FULL_MAILBOX_STATUS)
    return not is_transient and not FULL_MAILBOX_PATTERN.search(diagnosis)


def parse_delivery_report(
    headers: Headers, body_text: str, status_text: str, returned_text: str
) -> DeliveryReport | None:
    """Return the failure or delay that a message reports, if any.

    `status_text` is its message/delivery-status part and `returned_text` the returned message.
    """
    if not status_text and not is_from_mail_system(headers):
        return None
    body_text = body_text[:MAX_REPORT_LENGTH]
    subject = decode_encoded_words(headers.get("subject", ""))
    explanation = RETURNED_HEADER_PATTERN.split(body_text, maxsplit=1)[0]
    blocks_by_action: dict[str, list[str]] = {}
    for block in (status_text or explanation).split("\n\n"):
        for action in ACTION_PATTERN.findall(block):
            blocks_by_action.setdefault(action.lower(), []).append(block)
    failed_blocks = blocks_by_action.get("failed", [])
    permanent_blocks = list(filter(is_permanent_cause, failed_blocks))
    # Where recipients have different outcomes, the report stands for the most severe one.
    status_blocks = permanent_blocks or failed_blocks or blocks_by_action.get("delayed", [])
    if status_blocks:
        is_delay = not failed_blocks
    elif blocks_by_action.keys() & {"delivered", "relayed", "expanded"}:
        return None
    elif describes_failure(headers, subject, explanation):
        is_delay = bool(
            DELAY_SUBJECT_PATTERN.search(subject) or DELAY_TEXT_PATTERN.search(explanation)
        )
    else:
        return None
    message_id_field = MESSAGE_ID_FIELD_PATTERN.search(f"{returned_text}\n{body_text}")
    return DeliveryReport(
        is_delay=is_delay,
        is_permanent=not is_delay and is_permanent_cause("\n".join(status_blocks) or explanation),
        recipients=list_recipients(headers, status_blocks, explanation),
        original_message_ids=parse_message_ids(message_id_field[1]) if message_id_field else [],
    )
