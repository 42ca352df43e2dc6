"""The sentiment of recent threads, and which of them still need it."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import exists, select, update

from courlis.ai.models import AiActivityKind, AnalysisSchedule, AnalyzedMessage
from courlis.ai.prompting import PROMPT_DIRECTORY, JsonPrompt, ModelAnswer, run_prompt
from courlis.ai.summaries import build_thread_input
from courlis.ai.usage import meter_model_use
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.correspondents import is_after_connection
from courlis.mail.models import Message, MessageKind, Thread
from courlis.mail.thread_conditions import IS_RETAINED
from courlis.mailboxes.models import Mailbox, MailboxStatus

RECENT_THREAD_COUNT = 30

LAST_RECEIVED_MESSAGE_ID = (
    select(Message.id)
    .where(Message.thread_id == Thread.id, Message.kind == MessageKind.HUMAN)
    .where(~Message.sent_by_user, ~Message.is_draft)
    .order_by(Message.sent_at.desc(), Message.created_at.desc(), Message.id)
    .limit(1)
    .correlate(Thread)
    .scalar_subquery()
)


class SentimentAnalysis(ModelAnswer):
    reason: str = Field(max_length=140)
    sentiment: Literal["positive", "neutral", "negative"]
    adjustment: int = Field(ge=-20, le=20)


SENTIMENT_PROMPT = JsonPrompt(
    path=PROMPT_DIRECTORY / "sentiment.md", answer_type=SentimentAnalysis, max_tokens=300
)


def request_analysis(mailbox: Mailbox, new_messages: Sequence[Message]) -> None:
    """Make the mailbox due when a person has written. Backfilled mail runs no statement."""
    if any(
        message.kind == MessageKind.HUMAN
        and not message.sent_by_user
        and (mailbox.status == MailboxStatus.OK or is_after_connection(message, mailbox))
        for message in new_messages
    ):
        statement = update(AnalysisSchedule).filter_by(mailbox_id=mailbox.id)
        db.session.execute(statement.values(due_at=get_current_time()))


def find_unanalyzed_message(mailbox: Mailbox) -> Message | None:
    """Return the last received message of the newest recent thread that needs an analysis."""
    recent_message_ids = (
        select(LAST_RECEIVED_MESSAGE_ID)
        .select_from(Thread)
        .where(Thread.user_id == mailbox.user_id, Thread.mailbox_id == mailbox.id)
        .where(IS_RETAINED, LAST_RECEIVED_MESSAGE_ID.is_not(None))
        .order_by(Thread.listed_at.desc())
        .limit(RECENT_THREAD_COUNT)
    )
    is_analyzed = exists().where(AnalyzedMessage.message_id == Message.id)
    statement = select(Message).where(Message.id.in_(recent_message_ids), ~is_analyzed)
    return db.session.scalar(statement.order_by(Message.sent_at.desc()).limit(1))


def get_last_received_message_id(thread_id: UUID) -> UUID | None:
    return db.session.scalar(select(LAST_RECEIVED_MESSAGE_ID).where(Thread.id == thread_id))


def analyze_thread(thread: Thread) -> SentimentAnalysis:
    user = thread.mailbox.user
    prompt_input = build_thread_input(user, thread)
    with meter_model_use(user, AiActivityKind.ANALYZE, thread):
        return run_prompt(SENTIMENT_PROMPT, prompt_input)
