from collections.abc import Callable
from hashlib import sha256

from pydantic import BaseModel
from sqlalchemy import select

from courlis.ai.models import CachedAnswer
from courlis.ai.prompting import AnswerT, JsonPrompt
from courlis.core.database import db
from courlis.mail.models import Thread
from courlis.mail.thread_summaries import lock_threads


def get_cached_answer(
    thread: Thread,
    prompt: JsonPrompt[AnswerT],
    prompt_input: BaseModel,
    compute_answer: Callable[[], AnswerT],
) -> AnswerT:
    """Return the stored answer to the same request, or else compute and store it."""
    request = prompt.build_request(prompt_input)
    request_digest = sha256((request.instructions + request.input_json).encode()).hexdigest()
    key = {"user_id": thread.user_id, "thread_id": thread.id, "request_digest": request_digest}
    if cached := db.session.scalar(select(CachedAnswer).filter_by(**key)):
        return prompt.answer_type.model_validate(cached.answer)
    answer = compute_answer()
    # A sync can delete or merge the thread while the model runs.
    if lock_threads([thread.id]):
        db.session.add(CachedAnswer(**key, answer=answer.model_dump()))
    return answer
