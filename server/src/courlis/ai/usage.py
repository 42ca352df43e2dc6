"""The plan check, daily limit and log entry of each use of the model for a user."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time
from http import HTTPStatus

from sqlalchemy import func, select

from courlis.ai.models import AiActivity, AiActivityKind, AiActivityOutcome
from courlis.auth.models import User
from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.locks import acquire_transaction_lock
from courlis.core.settings import get_settings
from courlis.mail.models import Thread
from courlis.service_interfaces.language_model import LanguageModelError, ModelUnavailableError

BACKGROUND_KINDS = {
    AiActivityKind.ANALYZE,
    AiActivityKind.DRAFT_FOLLOW_UP,
    AiActivityKind.WRITE_BRIEFING,
}
METERED_KINDS = BACKGROUND_KINDS | {
    AiActivityKind.SUMMARIZE,
    AiActivityKind.DRAFT,
    AiActivityKind.TRANSLATE,
    AiActivityKind.ANSWER_QUESTION,
}


def count_uses_today(user: User) -> int:
    local_now = get_current_time().astimezone(user.zone_info)
    statement = select(func.count()).where(
        AiActivity.user_id == user.id,
        AiActivity.created_at >= datetime.combine(local_now, time.min, user.zone_info),
        AiActivity.kind.in_(METERED_KINDS),
    )
    return db.session.execute(statement).scalar_one()


def check_daily_limit(user: User, kind: AiActivityKind) -> None:
    """Background work stops at half of the limit, so that incoming mail cannot exhaust it."""
    daily_limit = get_settings().ai_daily_limit
    acquire_transaction_lock("ai_usage", user.id)
    if count_uses_today(user) >= (daily_limit // 2 if kind in BACKGROUND_KINDS else daily_limit):
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "ai_daily_limit",
            f"AI_DAILY_LIMIT allows {daily_limit} requests a day",
            {"limit": daily_limit},
        )


@contextmanager
def meter_model_use(
    user: User, kind: AiActivityKind, thread: Thread | None = None
) -> Iterator[None]:
    """Count and log the block as one use. It commits, so that no lock waits for the model."""
    require_feature(user, Feature.WRITE)
    check_daily_limit(user, kind)
    activity = AiActivity(user_id=user.id, kind=kind)
    if thread:
        activity.thread_id = thread.id
        activity.detail = thread.subject
    db.session.add(activity)
    db.session.commit()
    try:
        yield
    except LanguageModelError as error:
        if isinstance(error, ModelUnavailableError):
            db.session.delete(activity)
        else:
            activity.outcome = AiActivityOutcome.FAILED
        db.session.commit()
        raise
