from datetime import datetime
from uuid import UUID

from courlis.ai.drafting import DraftOptions
from courlis.ai.models import AiActivityKind, AiActivityOutcome
from courlis.ai.translations import TranslationLanguage
from courlis.core.pagination import Page
from courlis.core.schemas import ApiModel, RequestModel


class DraftSuggestionRequest(DraftOptions):
    thread_id: UUID | None = None


class TranslationRequest(RequestModel):
    language: TranslationLanguage


class DraftTranslationRequest(TranslationRequest):
    text: str


class AiActivityResponse(ApiModel):
    id: UUID
    assistant_label: str | None
    kind: AiActivityKind
    outcome: AiActivityOutcome
    detail: str
    thread_id: UUID | None
    created_at: datetime


class AiActivityPage(Page[AiActivityResponse]):
    pass
