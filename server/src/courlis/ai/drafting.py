from enum import StrEnum

from pydantic import Field
from sqlalchemy import select

from courlis.ai.models import AiActivityKind
from courlis.ai.prompting import (
    PROMPT_DIRECTORY,
    JsonPrompt,
    ModelAnswer,
    get_language_name,
    get_max_input_bytes,
    run_prompt,
)
from courlis.ai.thread_context import (
    IS_SHAREABLE_MESSAGE,
    ThreadContext,
    build_thread_context,
    get_visible_text,
    match_shared_threads,
    truncate_to_bytes,
)
from courlis.ai.usage import meter_model_use
from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.schemas import ApiModel, LongText, RequestModel, ShortText
from courlis.mail.language import uses_informal_french
from courlis.mail.models import Message, MessageKind, Thread

STYLE_SAMPLE_COUNT = 3
STYLE_SAMPLE_BYTES = 400


class DraftTone(StrEnum):
    FORMAL = "formal"
    FRIENDLY = "friendly"
    CONCISE = "concise"


class DraftOptions(RequestModel):
    tone: DraftTone
    notes: LongText = Field(default="", description="What the user wants to say.")
    subject: str = Field(default="", max_length=998)
    recipient_name: ShortText = ""


class DraftInput(ApiModel):
    tone: DraftTone
    notes: str = ""
    recipient_name: str = ""
    default_language: str
    french_pronoun: str
    follow_up_attempt: int | None = None
    style_samples: list[str] = []
    thread: ThreadContext


class SuggestedDraft(ModelAnswer):
    body: str = Field(min_length=1)


DRAFT_PROMPT = JsonPrompt(
    path=PROMPT_DIRECTORY / "draft.md", answer_type=SuggestedDraft, max_tokens=900, temperature=0.7
)


def list_style_samples(user: User) -> list[str]:
    statement = (
        select(Message)
        .join(Message.thread)
        .where(Message.user_id == user.id, Message.sent_by_user, Message.kind == MessageKind.HUMAN)
        .where(IS_SHAREABLE_MESSAGE, match_shared_threads())
        .order_by(Message.sent_at.desc())
        .limit(STYLE_SAMPLE_COUNT)
    )
    return [
        truncate_to_bytes(get_visible_text(message), STYLE_SAMPLE_BYTES)
        for message in db.session.scalars(statement).all()
    ]


def get_french_pronoun(context: ThreadContext) -> str:
    is_informal = any(uses_informal_french(message.text) for message in context.messages)
    return "tu" if is_informal else "vous"


def write_draft(user: User, thread: Thread | None, options: DraftOptions) -> SuggestedDraft:
    max_bytes = get_max_input_bytes()
    context = ThreadContext(subject=options.subject, messages=[])
    if thread:
        context = build_thread_context(thread, max_bytes // 2)
    prompt_input = DraftInput(
        tone=options.tone,
        notes=truncate_to_bytes(options.notes.strip(), max_bytes // 4),
        recipient_name=options.recipient_name,
        default_language=get_language_name(user.locale),
        french_pronoun=get_french_pronoun(context),
        style_samples=list_style_samples(user),
        thread=context,
    )
    with meter_model_use(user, AiActivityKind.DRAFT, thread):
        return run_prompt(DRAFT_PROMPT, prompt_input)


def write_follow_up_draft(user: User, thread: Thread, recipient_name: str, attempt: int) -> str:
    """Auto-send can send this unread, so the prompt holds no text from any other thread."""
    context = build_thread_context(thread, get_max_input_bytes())
    prompt_input = DraftInput(
        tone=DraftTone.FRIENDLY,
        recipient_name=recipient_name,
        default_language=get_language_name(user.locale),
        french_pronoun=get_french_pronoun(context),
        follow_up_attempt=attempt,
        thread=context,
    )
    with meter_model_use(user, AiActivityKind.DRAFT_FOLLOW_UP, thread):
        return run_prompt(DRAFT_PROMPT, prompt_input).body
