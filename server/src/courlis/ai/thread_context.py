"""The only way in which mail reaches a model or an assistant."""

import re

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.schemas import ApiModel
from courlis.core.settings import get_settings
from courlis.mail.models import Message, Thread
from courlis.mail.plain_text import convert_html_to_text
from courlis.mail.quotes import remove_quoted_text
from courlis.mailboxes.models import Mailbox

MAX_MESSAGE_COUNT = 20
MAX_BODY_LENGTH = 300_000
MAX_HEADER_LENGTH = 200
# The JSON keys, sender and date of one message.
MESSAGE_OVERHEAD_BYTES = 130

# Unicode tag characters mirror ASCII. No screen shows them, but a model can read them.
TAG_CHARACTER_PATTERN = re.compile("[\U000e0000-\U000e007f]")

IS_SHAREABLE_MESSAGE = ~Message.encrypted & ~Message.is_draft


class MessageContext(ApiModel):
    sender: str
    is_from_user: bool = False
    date: str = ""
    text: str


class ThreadContext(ApiModel):
    subject: str
    # Oldest first.
    messages: list[MessageContext]


def is_mailbox_shared(mailbox: Mailbox) -> bool:
    return mailbox.kind in get_settings().ai_mailbox_kinds


def match_shared_threads() -> ColumnElement[bool]:
    return Thread.mailbox.has(Mailbox.kind.in_(get_settings().ai_mailbox_kinds))


def require_shared_mailbox(mailbox: Mailbox) -> None:
    if not is_mailbox_shared(mailbox):
        raise ConflictError("ai_mailbox_excluded", f"AI_MAILBOX_KINDS excludes {mailbox.kind}")


def truncate_to_bytes(text: str, max_bytes: int) -> str:
    encoded_text = text.encode()
    if len(encoded_text) <= max_bytes:
        return text
    return encoded_text[:max_bytes].decode(errors="ignore") + "…"


def get_visible_header(value: str) -> str:
    return TAG_CHARACTER_PATTERN.sub("", value)[:MAX_HEADER_LENGTH]


def get_visible_text(message: Message) -> str:
    """The app shows the HTML part when there is one, so the plain part then counts as hidden."""
    if message.body_html:
        text = convert_html_to_text(message.body_html[:MAX_BODY_LENGTH])
    else:
        text = message.body_text[:MAX_BODY_LENGTH]
    text = TAG_CHARACTER_PATTERN.sub("", text).replace("\r\n", "\n")
    return remove_quoted_text(text).strip()


def build_thread_context(
    thread: Thread, max_bytes: int, max_message_count: int = MAX_MESSAGE_COUNT
) -> ThreadContext:
    """Return the newest messages that fit in `max_bytes`, without hidden or encrypted text."""
    require_shared_mailbox(thread.mailbox)
    statement = (
        select(Message)
        .where(Message.thread_id == thread.id, IS_SHAREABLE_MESSAGE)
        .options(selectinload(Message.body))
        .order_by(Message.sent_at.desc())
        .limit(max_message_count)
    )
    messages = []
    remaining_bytes = max_bytes
    for message in db.session.scalars(statement).all():
        remaining_bytes -= MESSAGE_OVERHEAD_BYTES
        if remaining_bytes <= 0:
            break
        context = MessageContext(
            sender=get_visible_header(message.from_name or message.from_address),
            is_from_user=message.sent_by_user,
            date=f"{message.sent_at.astimezone(thread.mailbox.user.zone_info):%A %Y-%m-%d %H:%M}",
            text=truncate_to_bytes(get_visible_text(message), remaining_bytes),
        )
        remaining_bytes -= len(context.text.encode())
        messages.append(context)
    return ThreadContext(subject=get_visible_header(thread.subject), messages=messages[::-1])


class NoReadableTextError(ConflictError):
    def __init__(self) -> None:
        super().__init__("ai_no_readable_text", "The mail is encrypted or has no visible text")
