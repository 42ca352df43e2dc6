from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from courlis.core.database import db
from courlis.mail.models import Message, MessageBody, Thread
from courlis.mail.quotes import remove_quoted_text


def escape_markdown(text: str) -> str:
    """Keep mail text from becoming an image or an HTML element, which could load a URL."""
    return text.replace("\\", "\\\\").replace("<", "\\<").replace("![", "!\\[")


def format_message(message: Message, zone: ZoneInfo) -> str:
    sender = message.from_name or message.from_address
    heading = f"{sender}, {message.sent_at.astimezone(zone):%Y-%m-%d %H:%M}"
    return f"## {heading}\n\n{remove_quoted_text(message.body_text).strip()}"


def build_note_content(thread: Thread, summary: str, zone: ZoneInfo) -> str:
    statement = (
        select(Message)
        .filter_by(thread_id=thread.id)
        .order_by(Message.sent_at)
        .options(selectinload(Message.body).defer(MessageBody.html))
    )
    body = summary or "\n\n".join(
        format_message(message, zone) for message in db.session.scalars(statement)
    )
    return escape_markdown(f"# {thread.subject}\n\n{body}\n")
