from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError

from courlis.chat.answers import commit_progress, write_answer
from courlis.chat.models import UNFINISHED_STATES, ChatMessage, ChatMessageState
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.mailboxes.removal import hide_removed_mail
from courlis.service_interfaces.language_model import ModelTimeoutError

ANSWER_TIMEOUT = timedelta(minutes=5)


@celery.task(name="ai.answer_question")
def answer_question(answer_id: UUID) -> None:
    statement = select(ChatMessage).filter_by(id=answer_id, state=ChatMessageState.QUEUED)
    answer = db.session.scalar(statement.with_for_update(skip_locked=True))
    if answer is None:
        return
    hide_removed_mail(answer.conversation.user)
    answer.state = ChatMessageState.STREAMING
    # The user can delete the conversation while the model runs.
    with suppress(ObjectDeletedError, StaleDataError):
        try:
            write_answer(answer)
            answer.state = ChatMessageState.COMPLETE
        except ApiError as error:
            answer.state = ChatMessageState.FAILED
            answer.error_code = error.code
        commit_progress(answer)


@celery.task(name="default.sweep_chat_answers")
def sweep_chat_answers() -> None:
    """Fail the answers of a worker that died, and queue again those whose task was lost."""
    is_overdue = ChatMessage.at < get_current_time() - ANSWER_TIMEOUT
    db.session.execute(
        update(ChatMessage)
        .where(ChatMessage.state.in_(UNFINISHED_STATES), is_overdue)
        .values(state=ChatMessageState.FAILED, error_code=ModelTimeoutError().code)
    )
    queued_answers = select(ChatMessage.id).filter_by(state=ChatMessageState.QUEUED)
    for answer_id in db.session.scalars(queued_answers):
        enqueue_after_commit("ai.answer_question", answer_id)
    db.session.commit()


schedule_periodic_task("default.sweep_chat_answers", timedelta(seconds=30))
