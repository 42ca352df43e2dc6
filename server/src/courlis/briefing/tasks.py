import logging
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.models import User
from courlis.briefing.events import BriefingUpdatedEvent
from courlis.briefing.items import choose_items
from courlis.briefing.models import (
    BriefingItem,
    BriefingItemKind,
    BriefingItemState,
    BriefingSchedule,
)
from courlis.briefing.rules import get_briefing_date, get_next_briefing_time
from courlis.briefing.wording import suggest_next_action
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.mailboxes.models import Mailbox, MailboxStatus

RETRY_DELAY = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def schedule_first_briefings() -> None:
    now = literal(get_current_time())
    synced_users = select(func.gen_random_uuid(), User.id, User.timezone, now).where(
        exists().where(Mailbox.user_id == User.id, Mailbox.status == MailboxStatus.OK),
        ~exists().where(BriefingSchedule.user_id == User.id),
    )
    column_names = ["id", "user_id", "timezone", "due_at"]
    statement = insert(BriefingSchedule).from_select(column_names, synced_users)
    db.session.execute(statement.on_conflict_do_nothing())


@celery.task(name="default.enqueue_due_briefings")
def enqueue_due_briefings() -> None:
    schedule_first_briefings()
    now = get_current_time()
    statement = (
        update(BriefingSchedule)
        .where(BriefingSchedule.user_id == User.id, User.deleted_at.is_(None))
        .where(
            (BriefingSchedule.due_at <= now)
            | (BriefingSchedule.timezone != User.timezone)
            | (BriefingSchedule.locale != User.locale)
        )
        .values(due_at=now + RETRY_DELAY, timezone=User.timezone)
    )
    for user_id in db.session.scalars(statement.returning(BriefingSchedule.user_id)):
        enqueue_after_commit("default.build_briefing", user_id)
    db.session.commit()


def replace_items(user: User, briefing_date: date) -> None:
    """Replace the user's items. One that `briefing_date` already had keeps its state."""
    statement = select(BriefingItem).filter_by(user_id=user.id, date=briefing_date)
    states = {(item.thread_id, item.deal_id): item.state for item in db.session.scalars(statement)}
    db.session.execute(delete(BriefingItem).filter_by(user_id=user.id))
    for position, item in enumerate(choose_items(user)):
        item.user_id = user.id
        item.date = briefing_date
        item.position = position
        item.state = states.get((item.thread_id, item.deal_id), BriefingItemState.OPEN)
        db.session.add(item)
        db.session.flush()
        if item.kind == BriefingItemKind.HOT_THREAD:
            enqueue_after_commit("ai.reword_briefing_item", item.id)
    emit_after_commit(user.id, BriefingUpdatedEvent())


@celery.task(name="default.build_briefing")
def build_briefing(user_id: UUID) -> None:
    """Build the current day's briefing unless it exists in the user's language."""
    statement = select(BriefingSchedule).filter_by(user_id=user_id)
    schedule = db.session.scalar(statement.with_for_update(skip_locked=True))
    if schedule is None:
        return
    now = get_current_time()
    briefing_date = get_briefing_date(now, schedule.user.zone_info)
    if schedule.last_date is None or schedule.last_date < briefing_date:
        replace_items(schedule.user, briefing_date)
        schedule.last_date = briefing_date
    elif schedule.locale != schedule.user.locale:
        replace_items(schedule.user, schedule.last_date)
    schedule.locale = schedule.user.locale
    schedule.due_at = get_next_briefing_time(now, schedule.user.zone_info)
    db.session.commit()


@celery.task(name="ai.reword_briefing_item")
def reword_briefing_item(item_id: UUID) -> None:
    item = db.session.get(BriefingItem, item_id)
    if item is None or item.thread is None:
        return
    try:
        wording = suggest_next_action(item.user, item.thread)
    except ApiError as error:
        logger.info("Briefing item %s keeps its rule-based wording: %s", item_id, error.code)
        return
    db.session.execute(update(BriefingItem).filter_by(id=item_id).values(wording.model_dump()))
    emit_after_commit(item.user_id, BriefingUpdatedEvent())
    db.session.commit()


schedule_periodic_task("default.enqueue_due_briefings", timedelta(seconds=10))
