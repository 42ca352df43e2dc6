from uuid import UUID

from sqlalchemy import func, select

from courlis.auth.current_user import find_created_row, get_owned_row
from courlis.auth.models import User
from courlis.chat.models import ChatConversation, ChatMessage, ChatMessageState, ChatRole
from courlis.chat.schemas import ChatQuestion
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import acquire_transaction_lock
from courlis.core.task_queue import enqueue_after_commit
from courlis.mail.models import Thread

MAX_TITLE_LENGTH = 120


def ensure_conversation(
    user: User, conversation_id: UUID, question: ChatQuestion
) -> ChatConversation:
    conversation = find_created_row(ChatConversation, conversation_id, user)
    if conversation is None:
        conversation = ChatConversation(
            id=conversation_id,
            user_id=user.id,
            title=question.text[:MAX_TITLE_LENGTH],
            thread_id=question.thread_id and get_owned_row(Thread, question.thread_id, user).id,
        )
        db.session.add(conversation)
    return conversation


def add_question(user: User, conversation_id: UUID, question: ChatQuestion) -> ChatMessage:
    """Store `question` with an empty answer for a worker to write. A repeated id adds nothing."""
    acquire_transaction_lock("chat", user.id)
    if stored_question := find_created_row(ChatMessage, question.id, user):
        return stored_question
    conversation = ensure_conversation(user, conversation_id, question)
    conversation.updated_at = get_current_time()
    message_count = db.session.execute(
        select(func.count()).where(ChatMessage.conversation_id == conversation_id)
    ).scalar_one()
    message = ChatMessage(
        id=question.id,
        user_id=user.id,
        conversation=conversation,
        position=message_count,
        role=ChatRole.USER,
        state=ChatMessageState.COMPLETE,
        text=question.text,
    )
    answer = ChatMessage(
        user_id=user.id,
        conversation=conversation,
        position=message_count + 1,
        role=ChatRole.ASSISTANT,
        state=ChatMessageState.QUEUED,
    )
    db.session.add_all([message, answer])
    db.session.flush()
    enqueue_after_commit("ai.answer_question", answer.id)
    return message
