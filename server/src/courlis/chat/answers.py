"""Writing an answer. It commits as it goes, so that the app can show the text so far."""

import time

from sqlalchemy import select

from courlis.action_proposals.read_tools import read_thread
from courlis.action_proposals.tool_schemas import ThreadArguments, ToolCaller
from courlis.ai.models import AiActivityKind
from courlis.ai.prompting import get_language_name, get_max_input_bytes, run_prompt, stream_prompt
from courlis.ai.thread_context import truncate_to_bytes
from courlis.ai.usage import meter_model_use
from courlis.chat.actions import propose_action
from courlis.chat.events import ChatProgressEvent
from courlis.chat.models import ChatMessage, ChatMessageState
from courlis.chat.prompting import ACTION_PROMPT, ANSWER_PROMPT, ChatInput, ChatTurn
from courlis.chat.research import gather_sources
from courlis.chat.sources import MARKER_PATTERN, SourceRegistry
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.service_interfaces.language_model import InvalidAnswerError

HISTORY_TURN_COUNT = 4
HISTORY_TURN_BYTES = 350
PROGRESS_INTERVAL_SECONDS = 0.12


def commit_progress(answer: ChatMessage) -> None:
    emit_after_commit(answer.user_id, ChatProgressEvent.model_validate(answer))
    db.session.commit()


def build_turn(message: ChatMessage) -> ChatTurn:
    """The markers of an earlier answer would point at the wrong sources."""
    text = truncate_to_bytes(MARKER_PATTERN.sub("", message.text), HISTORY_TURN_BYTES)
    return ChatTurn(role=message.role, text=text)


def build_chat_input(answer: ChatMessage) -> ChatInput:
    user = answer.conversation.user
    statement = (
        select(ChatMessage)
        .filter_by(conversation_id=answer.conversation_id, state=ChatMessageState.COMPLETE)
        .where(ChatMessage.position < answer.position)
        .order_by(ChatMessage.position.desc())
    )
    question, *history = db.session.scalars(statement.limit(HISTORY_TURN_COUNT + 1))
    return ChatInput(
        default_language=get_language_name(user.locale),
        today=f"{answer.at.astimezone(user.zone_info):%A %Y-%m-%d}",
        history=[build_turn(message) for message in reversed(history)],
        question=question.text,
    )


def attach_proposal(
    answer: ChatMessage, caller: ToolCaller, chat_input: ChatInput, registry: SourceRegistry
) -> None:
    action = run_prompt(ACTION_PROMPT, chat_input)
    item = registry.find_item(action.source)
    if item and (proposal := propose_action(caller, action, item)):
        answer.proposal_id = proposal.id
        chat_input.proposed_action = action.action
        db.session.commit()


def stream_answer_text(
    answer: ChatMessage, chat_input: ChatInput, registry: SourceRegistry
) -> None:
    raw_text = ""
    next_progress_time = time.monotonic()
    for fragment in stream_prompt(ANSWER_PROMPT, chat_input):
        raw_text += fragment.replace("\x00", "")
        answer.text, citations = registry.resolve_citations(raw_text)
        answer.citations = [citation.model_dump(mode="json") for citation in citations]
        if time.monotonic() >= next_progress_time:
            commit_progress(answer)
            next_progress_time = time.monotonic() + PROGRESS_INTERVAL_SECONDS
    if not answer.text:
        raise InvalidAnswerError("The answer is empty")


def write_answer(answer: ChatMessage) -> None:
    conversation = answer.conversation
    max_bytes = get_max_input_bytes()
    caller = ToolCaller(conversation.user, max_thread_bytes=max_bytes // 3)
    chat_input = build_chat_input(answer)
    registry = SourceRegistry(max_bytes - len(chat_input.model_dump_json().encode()))
    if conversation.thread_id:
        arguments = ThreadArguments(thread_id=conversation.thread_id)
        registry.add_items(read_thread(caller, arguments).items)
        chat_input.sources = registry.sources
    with meter_model_use(conversation.user, AiActivityKind.ANSWER_QUESTION):
        gather_sources(caller, chat_input, registry)
        if registry.sources:
            attach_proposal(answer, caller, chat_input, registry)
        stream_answer_text(answer, chat_input, registry)
