"""A contact's score is the highest among the threads in which they are the main correspondent."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert

from courlis.core.bulk_statements import match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.crm.contact_records import lock_contacts
from courlis.crm.models import Contact, ContactScore
from courlis.mail.models import Thread


def load_address_scores(user_id: UUID, addresses: Collection[str]) -> dict[str, int]:
    statement = (
        select(Thread.correspondent_address, func.max(Thread.intent_score))
        .where(
            Thread.user_id == user_id,
            Thread.intent_score > 0,
            match_any(Thread.correspondent_address, addresses),
        )
        .group_by(Thread.correspondent_address)
    )
    return dict(db.session.execute(statement).all())


def can_have_score(user_id: UUID) -> ColumnElement[bool]:
    scored_addresses = select(Thread.correspondent_address).where(
        Thread.user_id == user_id, Thread.intent_score > 0
    )
    contact_emails = (
        select(Contact.id, func.unnest(Contact.emails).label("email"))
        .where(Contact.user_id == user_id)
        .subquery()
    )
    scored_ids = select(contact_emails.c.id).where(contact_emails.c.email.in_(scored_addresses))
    return (Contact.intent_score > 0) | Contact.id.in_(scored_ids)


def update_contact_scores(user_id: UUID, addresses: Collection[str] | None = None) -> None:
    """Update the contacts that have one of `addresses`, or all of the user's contacts."""
    lock_contacts(user_id)
    is_affected = (
        can_have_score(user_id) if addresses is None else Contact.emails.overlap(list(addresses))
    )
    statement = select(Contact).where(Contact.user_id == user_id, is_affected)
    contacts = db.session.scalars(statement.execution_options(populate_existing=True)).all()
    scores = load_address_scores(
        user_id, [email for contact in contacts for email in contact.emails]
    )
    history_rows = []
    for contact in contacts:
        score = max((scores.get(email, 0) for email in contact.emails), default=0)
        if score != contact.intent_score:
            contact.intent_score = score
            history_rows.append(
                {"contact_id": contact.id, "day": get_current_time().date(), "score": score}
            )
    if history_rows:
        upsert = insert(ContactScore)
        db.session.execute(
            upsert.on_conflict_do_update(
                index_elements=["contact_id", "day"], set_={"score": upsert.excluded.score}
            ),
            history_rows,
        )
