from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.ai.drafting import SuggestedDraft, write_draft
from courlis.ai.models import AiActivity
from courlis.ai.schemas import (
    AiActivityPage,
    DraftSuggestionRequest,
    DraftTranslationRequest,
    TranslationRequest,
)
from courlis.ai.summaries import ThreadSummary, get_thread_summary
from courlis.ai.translations import Translation, get_message_translation, translate_text
from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.route_access import API_PREFIX
from courlis.mail.models import Message, Thread

blueprint = APIBlueprint("ai", __name__, url_prefix=API_PREFIX)


@blueprint.post("/threads/<uuid:thread_id>/summary")
@blueprint.output(ThreadSummary)
def summarize_thread(thread_id: UUID) -> ThreadSummary:
    """Summarise a thread in the user's language. The result is cached until the thread changes."""
    user = get_current_user()
    summary = get_thread_summary(user, get_owned_row(Thread, thread_id, user))
    db.session.commit()
    return summary


@blueprint.post("/messages/<uuid:message_id>/translation")
@blueprint.input(TranslationRequest)
@blueprint.output(Translation)
def translate_message(message_id: UUID, json_data: TranslationRequest) -> Translation:
    user = get_current_user()
    message = get_owned_row(Message, message_id, user)
    translation = get_message_translation(user, message, json_data.language)
    db.session.commit()
    return translation


@blueprint.post("/draft-translations")
@blueprint.input(DraftTranslationRequest)
@blueprint.output(Translation)
def translate_draft(json_data: DraftTranslationRequest) -> Translation:
    return translate_text(get_current_user(), json_data.text, json_data.language)


@blueprint.post("/draft-suggestions")
@blueprint.input(DraftSuggestionRequest)
@blueprint.output(SuggestedDraft)
def suggest_draft(json_data: DraftSuggestionRequest) -> SuggestedDraft:
    user = get_current_user()
    thread = get_owned_row(Thread, json_data.thread_id, user) if json_data.thread_id else None
    return write_draft(user, thread, json_data)


@blueprint.get("/ai-activities")
@blueprint.input(PageQuery, location="query")
@blueprint.output(AiActivityPage)
def list_ai_activities(query_data: PageQuery) -> AiActivityPage:
    statement = select(AiActivity).filter_by(user_id=get_current_user().id)
    items, next_cursor = fetch_page(statement, query_data, (AiActivity.created_at, AiActivity.id))
    return AiActivityPage(items=items, next_cursor=next_cursor)
