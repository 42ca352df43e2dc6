from datetime import timedelta

from sqlalchemy import select

from courlis.contact_history.schemas import ConsentResponse, ContactOverview, DailyScore
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.crm.models import Contact, ContactScore
from courlis.crm.schemas import ContactSummary
from courlis.mail.correspondents import select_contact_threads
from courlis.mail.models import Thread
from courlis.tracking.consents import load_consents
from courlis.tracking.timeline import get_score_breakdown

HISTORY_DAY_COUNT = 30
MAX_DUPLICATE_COUNT = 3


def list_daily_scores(contact: Contact) -> list[DailyScore]:
    """Return one score a day, oldest first. A day without a change repeats the one before."""
    statement = select(ContactScore).where(ContactScore.contact_id == contact.id)
    changes = db.session.scalars(
        statement.order_by(ContactScore.day.desc()).limit(HISTORY_DAY_COUNT + 1)
    ).all()
    today = get_current_time().date()
    days = [today - timedelta(days=offset) for offset in reversed(range(HISTORY_DAY_COUNT))]
    return [
        DailyScore(
            day=day, score=next((change.score for change in changes if change.day <= day), 0)
        )
        for day in days
    ]


def list_possible_duplicates(contact: Contact) -> list[ContactSummary]:
    statement = select(Contact).where(
        Contact.user_id == contact.user_id,
        Contact.id != contact.id,
        (Contact.sort_name == contact.sort_name) | Contact.phones.overlap(contact.phones),
    )
    return [
        ContactSummary.model_validate(row)
        for row in db.session.scalars(statement.limit(MAX_DUPLICATE_COUNT))
    ]


def build_contact_overview(contact: Contact) -> ContactOverview:
    best_thread = db.session.scalar(
        select_contact_threads(contact).order_by(Thread.intent_score.desc()).limit(1)
    )
    consents = load_consents(contact.user_id, contact.emails).values()
    return ContactOverview(
        score_history=list_daily_scores(contact),
        score_breakdown=get_score_breakdown(best_thread.id) if best_thread else [],
        tracking_consents=[ConsentResponse.model_validate(consent) for consent in consents],
        possible_duplicates=list_possible_duplicates(contact),
    )
