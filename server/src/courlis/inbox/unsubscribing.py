"""Leaving a mailing list through its List-Unsubscribe header (RFC 2369 and RFC 8058)."""

import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, unquote

import httpx
from sqlalchemy import exists, select

from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.schemas import check_storable_text, normalize_email_address
from courlis.inbox.models import Unsubscription
from courlis.inbox.thread_schemas import ThreadSubscription, UnsubscribeResult
from courlis.mail.models import Message, Participant
from courlis.outbound_mail.bodies import build_body_html
from courlis.outbound_mail.outgoing_message import OutgoingMessage
from courlis.outbound_mail.queueing import queue_message
from courlis.service_interfaces.services import get_services

WEB_URL_PATTERN = re.compile(r"<(https?://[^<>]+)>", re.IGNORECASE)
MAILTO_PATTERN = re.compile(r"<mailto:([^<>?]+)(?:\?([^<>]*))?>", re.IGNORECASE)
ONE_CLICK_FORM = {"List-Unsubscribe": "One-Click"}
DEFAULT_COMMAND = "unsubscribe"


@dataclass(frozen=True)
class UnsubscribeMail:
    address: str
    subject: str
    text: str


def match_header(message: Message, pattern: re.Pattern[str]) -> re.Match[str] | None:
    # RFC 2369 tells clients to ignore the whitespace that folding inserts into a URL.
    return pattern.search("".join((message.list_unsubscribe or "").split()))


def find_web_url(message: Message) -> str | None:
    match = match_header(message, WEB_URL_PATTERN)
    return match[1] if match else None


def find_unsubscribe_mail(message: Message) -> UnsubscribeMail | None:
    match = match_header(message, MAILTO_PATTERN)
    if match is None:
        return None
    # In a mailto URL, "+" is not an encoded space.
    fields = dict(parse_qsl((match[2] or "").replace("+", "%2B")))
    try:
        check_storable_text(fields)
        address = normalize_email_address(unquote(match[1]))
    except ValueError:
        return None
    return UnsubscribeMail(
        address, fields.get("subject", DEFAULT_COMMAND), fields.get("body", DEFAULT_COMMAND)
    )


def find_subscription(message: Message) -> ThreadSubscription | None:
    if not (find_web_url(message) or find_unsubscribe_mail(message)):
        return None
    # Mail that arrives after the request shows that the list ignored it.
    is_unsubscribed = exists().where(
        Unsubscription.mailbox_id == message.mailbox_id,
        Unsubscription.sender_address == message.from_address,
        Unsubscription.created_at >= message.created_at,
    )
    return ThreadSubscription(
        message_id=message.id, is_unsubscribed=bool(db.session.scalar(select(is_unsubscribed)))
    )


def post_one_click_request(url: str) -> bool:
    """Return whether the list accepted the request. The response's body is never read."""
    try:
        with (
            get_services().network_policy.create_http_client() as client,
            client.stream("POST", url, data=ONE_CLICK_FORM) as response,
        ):
            return response.is_success
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError):
        return False


def queue_unsubscribe_mail(message: Message, mail: UnsubscribeMail) -> None:
    queue_message(
        OutgoingMessage(
            mailbox=message.thread.mailbox,
            to=[Participant(name="", address=mail.address)],
            subject=mail.subject,
            body_html=build_body_html(mail.text),
        )
    )


def unsubscribe_from_sender(message: Message) -> UnsubscribeResult:
    """Try the one-click request, then the mail. Failing both, return the list's web page."""
    web_url = find_web_url(message)
    is_one_click = "one-click" in (message.list_unsubscribe_post or "").lower()
    is_accepted = web_url is not None and is_one_click and post_one_click_request(web_url)
    if not is_accepted:
        if mail := find_unsubscribe_mail(message):
            queue_unsubscribe_mail(message, mail)
        elif web_url:
            return UnsubscribeResult(web_url=web_url)
        else:
            raise ConflictError("unsubscribe_unavailable", "message has no List-Unsubscribe URL")
    db.session.add(
        Unsubscription(
            user_id=message.user_id,
            mailbox_id=message.mailbox_id,
            sender_address=message.from_address,
        )
    )
    return UnsubscribeResult(web_url=None)
