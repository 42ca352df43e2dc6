"""Finding, editing and merging contacts."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true, update

from courlis.auth.models import User
from courlis.core.database import Base, db
from courlis.core.errors import ConflictError, InvalidInputError
from courlis.core.task_queue import enqueue_after_commit
from courlis.core.text import fold_text
from courlis.crm.contact_records import fill_missing_details, mark_contact_changed
from courlis.crm.models import Contact
from courlis.crm.rules import normalize_phone
from courlis.crm.schemas import ContactUpdate

PHONE_QUERY_PATTERN = re.compile(r"\+?\d[\d .-]+")


def find_contact_by_email(user_id: UUID, email: str) -> Contact | None:
    return db.session.scalar(
        select(Contact).where(Contact.user_id == user_id, Contact.emails.contains([email.lower()]))
    )


def match_contact_query(query: str) -> ColumnElement[bool]:
    """Match every word of `query`, ignoring accents and case. A national number matches E.164."""
    if PHONE_QUERY_PATTERN.fullmatch(query):
        return Contact.search_text.contains(re.sub(r"\D", "", query).lstrip("0"))
    return and_(
        true(),
        *(Contact.search_text.contains(word, autoescape=True) for word in fold_text(query).split()),
    )


def request_score_refresh(user_id: UUID) -> None:
    """A contact's addresses select its threads, so a change of them can change its score."""
    enqueue_after_commit("default.refresh_contact_scores", user_id)


def replace_first_item(items: Sequence[str], first_item: str | None) -> list[str]:
    return [first_item, *items[1:]] if first_item else list(items[1:])


def validate_phone(text: str, country: str) -> str:
    phone = normalize_phone(text, country)
    if phone is None:
        raise InvalidInputError("invalid_phone", "phone is not a phone number", {"phone": text})
    return phone


def check_emails_are_unused(contact: Contact, emails: list[str]) -> None:
    owner = db.session.scalar(
        select(Contact).where(
            Contact.user_id == contact.user_id,
            Contact.id != contact.id,
            Contact.emails.overlap(emails),
        )
    )
    if owner:
        details = {"contactId": owner.id, "name": owner.display_name}
        raise ConflictError("contact_exists", "Another contact has this email address", details)


def apply_contact_changes(user: User, contact: Contact, changes: ContactUpdate) -> None:
    """The caller holds `lock_contacts`."""
    values = changes.model_dump(exclude_unset=True, by_alias=False)
    emails, phones = values.pop("emails", contact.emails), values.pop("phones", contact.phones)
    if "email" in values:
        emails = replace_first_item(emails, values.pop("email"))
    if "phone" in values:
        phones = replace_first_item(phones, values.pop("phone"))
    check_emails_are_unused(contact, emails)
    if emails != contact.emails:
        request_score_refresh(user.id)
    contact.emails = list(dict.fromkeys(emails))
    contact.phones = list(dict.fromkeys(validate_phone(phone, user.country) for phone in phones))
    contact.bounced_emails = [email for email in contact.bounced_emails if email in emails]
    for field_name, value in values.items():
        setattr(contact, field_name, value)
    if contact.do_not_contact:
        enqueue_after_commit("default.apply_follow_up_stop_rules", user.id)
    if not contact.display_name:
        raise InvalidInputError("contact_empty", "A contact needs a name, an email or a phone")
    mark_contact_changed(contact)


def repoint_references(duplicate: Contact, contact: Contact) -> None:
    """Move the rows that outlive a contact, such as deals, calls and events, from any feature."""
    for table in Base.metadata.tables.values():
        for foreign_key in table.foreign_keys:
            if foreign_key.column.table is Contact.__table__ and foreign_key.ondelete == "SET NULL":
                column = foreign_key.parent
                db.session.execute(
                    update(table).where(column == duplicate.id).values({column: contact.id})
                )


def merge_duplicate(contact: Contact, duplicate: Contact) -> None:
    """The caller holds `lock_contacts`."""
    if duplicate is contact:
        raise InvalidInputError("validation_error", "duplicateId must differ from the contact's id")
    fill_missing_details(contact, duplicate)
    contact.do_not_contact |= duplicate.do_not_contact
    contact.bounced_emails = contact.bounced_emails + duplicate.bounced_emails
    if not contact.next_action:
        contact.next_action = duplicate.next_action
        contact.next_action_date = duplicate.next_action_date
    mark_contact_changed(contact)
    repoint_references(duplicate, contact)
    db.session.delete(duplicate)
    request_score_refresh(contact.user_id)
