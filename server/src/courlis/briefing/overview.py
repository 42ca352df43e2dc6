"""The counts and lists beside the briefing, which are computed on each request."""

from collections.abc import Sequence

from sqlalchemy import func, select

from courlis.auth.models import User
from courlis.briefing.schemas import DueAction
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.crm.models import Contact, Deal
from courlis.mail.models import Thread
from courlis.mail.thread_conditions import (
    IS_IN_INBOX,
    IS_LAST_HUMAN_MESSAGE_FROM_USER,
    IS_RETAINED,
    UNANSWERED_MAX_AGE,
)
from courlis.tracking.score_rules import HOT_SCORE_THRESHOLD

MAX_ROW_COUNT = 20


def count_hot_leads(user: User) -> int:
    statement = select(func.count(Thread.correspondent_address.distinct())).where(
        Thread.user_id == user.id, Thread.intent_score >= HOT_SCORE_THRESHOLD, IS_RETAINED
    )
    return db.session.execute(statement).scalar_one()


def list_unanswered_threads(user: User) -> Sequence[Thread]:
    """Return the inbox threads in which a contact with an open deal wrote last, oldest first."""
    addresses = (
        select(func.unnest(Contact.emails))
        .join_from(Deal, Contact)
        .where(Deal.user_id == user.id, Deal.closed_at.is_(None))
    )
    # IS TRUE makes PostgreSQL hash the addresses once, where a join rescans them for each thread.
    has_open_deal = Thread.correspondent_address.in_(addresses).is_(True)
    statement = (
        select(Thread)
        .where(Thread.user_id == user.id, has_open_deal)
        .where(IS_IN_INBOX, Thread.snoozed_until.is_(None))
        .where(Thread.listed_at > get_current_time() - UNANSWERED_MAX_AGE)
        .where(IS_LAST_HUMAN_MESSAGE_FROM_USER.is_(False))
    )
    return db.session.scalars(statement.order_by(Thread.listed_at).limit(MAX_ROW_COUNT)).all()


def list_due_actions(user: User) -> list[DueAction]:
    today = get_current_time().astimezone(user.zone_info).date()
    deals = select(Deal).where(
        Deal.user_id == user.id, Deal.next_action_date <= today, Deal.closed_at.is_(None)
    )
    contacts = select(Contact).where(Contact.user_id == user.id, Contact.next_action_date <= today)
    records: list[Deal | Contact] = [
        *db.session.scalars(deals.order_by(Deal.next_action_date).limit(MAX_ROW_COUNT)),
        *db.session.scalars(contacts.order_by(Contact.next_action_date).limit(MAX_ROW_COUNT)),
    ]
    actions = [
        DueAction(
            id=record.id,
            kind="deal" if isinstance(record, Deal) else "contact",
            name=record.title if isinstance(record, Deal) else record.display_name,
            action=record.next_action,
            due_date=record.next_action_date,
        )
        for record in records
    ]
    return sorted(actions, key=lambda action: (action.due_date, action.name))
