"""Choosing a briefing's items and wording them without a model."""

from collections.abc import Iterator
from itertools import chain
from typing import NamedTuple
from uuid import UUID

from babel.numbers import format_currency
from sqlalchemy import select

from courlis.auth.models import User
from courlis.briefing.models import BriefingItem, BriefingItemKind
from courlis.briefing.rules import MAX_ITEM_COUNT, STALE_DEAL_AGE
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.i18n import gettext, use_locale
from courlis.crm.models import Contact, Deal
from courlis.follow_ups.models import FollowUp, FollowUpState
from courlis.mail.correspondents import find_thread_contact
from courlis.mail.models import Thread
from courlis.mail.thread_conditions import IS_RETAINED
from courlis.tracking.score_rules import HOT_SCORE_THRESHOLD

MAX_CANDIDATE_COUNT = 100


class Candidate(NamedTuple):
    item: BriefingItem
    contact: Contact | None
    # Identifies the person or the deal when there is no contact.
    fallback_key: str | UUID


def build_thread_candidate(
    thread: Thread, kind: BriefingItemKind, action_template: str, reason: str
) -> Candidate:
    contact = find_thread_contact(thread)
    correspondent = thread.participants[0]
    name = contact.display_name if contact else correspondent["name"] or correspondent["address"]
    item = BriefingItem(
        kind=kind,
        thread_id=thread.id,
        contact_id=contact and contact.id,
        contact_name=name,
        action=action_template.format(name=name),
        reason=reason,
    )
    return Candidate(item, contact, thread.correspondent_address)


def generate_hot_thread_candidates(user: User) -> Iterator[Candidate]:
    statement = (
        select(Thread)
        .where(Thread.user_id == user.id, Thread.intent_score >= HOT_SCORE_THRESHOLD)
        .where(IS_RETAINED, Thread.correspondent_address != "")
        .order_by(Thread.intent_score.desc(), Thread.listed_at.desc())
    )
    for thread in db.session.scalars(statement.limit(MAX_CANDIDATE_COUNT)).all():
        is_answered = thread.is_last_sent_by_user
        action = gettext("Get in touch with {name}") if is_answered else gettext("Reply to {name}")
        reason = gettext("Strong interest in “{subject}”.").format(subject=thread.subject)
        yield build_thread_candidate(thread, BriefingItemKind.HOT_THREAD, action, reason)


def generate_follow_up_candidates(user: User) -> Iterator[Candidate]:
    statement = (
        select(Thread)
        .join(FollowUp, FollowUp.thread_id == Thread.id)
        .where(FollowUp.user_id == user.id, FollowUp.state == FollowUpState.PENDING)
        .where(FollowUp.due_at <= get_current_time(), Thread.correspondent_address != "")
        .order_by(FollowUp.due_at)
    )
    for thread in db.session.scalars(statement.limit(MAX_CANDIDATE_COUNT)).all():
        action = gettext("Follow up with {name}")
        reason = gettext("No reply to “{subject}”. A draft is ready.").format(
            subject=thread.subject
        )
        yield build_thread_candidate(thread, BriefingItemKind.OVERDUE_FOLLOW_UP, action, reason)


def generate_stale_deal_candidates(user: User) -> Iterator[Candidate]:
    now = get_current_time()
    statement = (
        select(Deal)
        .where(Deal.user_id == user.id, Deal.closed_at.is_(None))
        .where(Deal.updated_at <= now - STALE_DEAL_AGE)
        .order_by(Deal.value.desc(), Deal.updated_at)
    )
    for deal in db.session.scalars(statement.limit(MAX_CANDIDATE_COUNT)).all():
        item = BriefingItem(
            kind=BriefingItemKind.STALE_DEAL,
            deal_id=deal.id,
            contact_id=deal.contact_id,
            contact_name=deal.contact.display_name if deal.contact else deal.title,
            action=gettext("Revive “{title}”").format(title=deal.title),
            reason=gettext("{value}, untouched for {days} days.").format(
                value=format_currency(deal.value, deal.currency, locale=user.locale),
                days=(now - deal.updated_at).days,
            ),
        )
        yield Candidate(item, deal.contact, deal.id)


def choose_items(user: User) -> list[BriefingItem]:
    """Return unsaved items, the most urgent first and at most one for each contact."""
    items: dict[str | UUID, BriefingItem] = {}
    with use_locale(user.locale):
        for item, contact, fallback_key in chain(
            generate_hot_thread_candidates(user),
            generate_follow_up_candidates(user),
            generate_stale_deal_candidates(user),
        ):
            if not (contact and contact.do_not_contact):
                items.setdefault(item.contact_id or fallback_key, item)
            if len(items) == MAX_ITEM_COUNT:
                break
    return list(items.values())
