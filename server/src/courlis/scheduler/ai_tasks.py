"""Background uses of the model. After a failure, the row is due again in RETRY_DELAY."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from courlis.ai.drafting import write_follow_up_draft
from courlis.ai.models import AnalysisSchedule, AnalyzedMessage
from courlis.ai.sentiment import (
    analyze_thread,
    find_unanalyzed_message,
    get_last_received_message_id,
)
from courlis.ai.thread_context import is_mailbox_shared
from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.follow_ups.events import emit_follow_up_changed
from courlis.follow_ups.models import DraftAuthor, FollowUp, FollowUpState
from courlis.follow_ups.stop_rules import lock_follow_ups
from courlis.mail.models import Message, Sentiment
from courlis.mail.thread_summaries import emit_threads_updated, lock_threads
from courlis.mailboxes.models import Mailbox, MailboxStatus
from courlis.service_interfaces.language_model import InvalidAnswerError
from courlis.service_interfaces.services import get_services
from courlis.tracking.scores import set_score_adjustment

RETRY_DELAY = timedelta(minutes=15)

HAS_REPLACEABLE_DRAFT = (FollowUp.state == FollowUpState.PENDING) & (
    FollowUp.draft_author == DraftAuthor.TEMPLATE
)

logger = logging.getLogger(__name__)


def can_use_model(mailbox: Mailbox) -> bool:
    return is_mailbox_shared(mailbox) and has_feature(mailbox.user, Feature.WRITE)


def schedule_first_analyses() -> None:
    synced_mailboxes = select(Mailbox.id, literal(get_current_time())).where(
        Mailbox.status == MailboxStatus.OK,
        ~exists().where(AnalysisSchedule.mailbox_id == Mailbox.id),
    )
    statement = insert(AnalysisSchedule).from_select(["mailbox_id", "due_at"], synced_mailboxes)
    db.session.execute(statement.on_conflict_do_nothing())


@celery.task(name="default.enqueue_due_model_work")
def enqueue_due_model_work() -> None:
    if get_services().language_model is None:
        return
    schedule_first_analyses()
    now = get_current_time()
    analyses = update(AnalysisSchedule).where(AnalysisSchedule.due_at <= now)
    for mailbox_id in db.session.scalars(
        analyses.values(due_at=now + RETRY_DELAY).returning(AnalysisSchedule.mailbox_id)
    ):
        enqueue_after_commit("ai.analyze_next_thread", mailbox_id)
    follow_ups = update(FollowUp).where(FollowUp.redraft_at <= now)
    for follow_up_id in db.session.scalars(
        follow_ups.values(redraft_at=now + RETRY_DELAY).returning(FollowUp.id)
    ):
        enqueue_after_commit("ai.redraft_follow_up", follow_up_id)
    db.session.commit()


def apply_analysis(message: Message) -> None:
    """Store the sentiment of the thread of `message`. An invalid answer is not asked for again."""
    try:
        analysis = analyze_thread(message.thread)
    except InvalidAnswerError:
        analysis = None
    threads = lock_threads([message.thread_id])
    if get_last_received_message_id(message.thread_id) != message.id:
        return
    db.session.merge(AnalyzedMessage(message_id=message.id))
    thread = threads[0]
    thread.sentiment = Sentiment(analysis.sentiment) if analysis else None
    adjustment, reason = (analysis.adjustment, analysis.reason) if analysis else (0, "")
    set_score_adjustment(thread, adjustment, reason)
    emit_threads_updated(threads)


@celery.task(name="ai.analyze_next_thread")
def analyze_next_thread(mailbox_id: UUID) -> None:
    """Take one thread at a time, so that a chat question never waits for a whole mailbox."""
    mailbox = db.session.get(Mailbox, mailbox_id)
    if mailbox and can_use_model(mailbox) and (message := find_unanalyzed_message(mailbox)):
        try:
            apply_analysis(message)
            enqueue_after_commit("ai.analyze_next_thread", mailbox_id)
        except ApiError as error:
            logger.info("The analysis of mailbox %s is postponed: %s", mailbox_id, error.code)
    else:
        # Mail that arrived meanwhile has moved `due_at` back, which keeps the mailbox due.
        is_claimed = AnalysisSchedule.due_at > get_current_time()
        statement = update(AnalysisSchedule).filter_by(mailbox_id=mailbox_id).where(is_claimed)
        db.session.execute(statement.values(due_at=None))
    db.session.commit()


def replace_template_draft(follow_up: FollowUp) -> None:
    if follow_up.message.encrypted:
        return
    draft_body = write_follow_up_draft(
        follow_up.user, follow_up.message.thread, follow_up.recipient_name, follow_up.attempt
    )
    # The user can approve or edit the template while the model runs.
    if lock_follow_ups(FollowUp.id == follow_up.id, HAS_REPLACEABLE_DRAFT):
        follow_up.draft_body = draft_body
        follow_up.draft_author = DraftAuthor.AI
        emit_follow_up_changed(follow_up)


@celery.task(name="ai.redraft_follow_up")
def redraft_follow_up(follow_up_id: UUID) -> None:
    statement = select(FollowUp).where(FollowUp.id == follow_up_id, HAS_REPLACEABLE_DRAFT)
    follow_up = db.session.scalar(statement)
    try:
        if follow_up and can_use_model(follow_up.message.thread.mailbox):
            replace_template_draft(follow_up)
    except InvalidAnswerError:
        logger.info("Follow-up %s keeps its template after an invalid answer", follow_up_id)
    except ApiError as error:
        logger.info("The draft of follow-up %s is postponed: %s", follow_up_id, error.code)
        return
    db.session.execute(update(FollowUp).filter_by(id=follow_up_id).values(redraft_at=None))
    db.session.commit()


schedule_periodic_task("default.enqueue_due_model_work", timedelta(seconds=10))
