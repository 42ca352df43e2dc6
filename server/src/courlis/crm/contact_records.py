"""Adding people from mail, bookings, calls, files and other CRMs without creating duplicates."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import select

from courlis.core.bulk_statements import insert_rows
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import acquire_transaction_lock
from courlis.core.text import fold_text
from courlis.crm.models import Contact, ContactSource

# Above this, reading all of the user's contacts is faster than matching each key in SQL.
MAX_LOOKUP_KEY_COUNT = 2000
MAX_SORT_NAME_LENGTH = 100


@dataclass
class ContactRecord:
    """A person from any source. Addresses are lower case and phones are normalised."""

    name: str = ""
    emails: list[str] = field(default_factory=list)
    phones: list[str] = field(default_factory=list)
    company: str = ""
    job_title: str = ""
    notes: str = ""
    id: UUID = field(default_factory=uuid4)


class RecordOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


Person = Contact | ContactRecord


def lock_contacts(user_id: UUID) -> None:
    """Serialise changes to the user's contacts. Take thread locks before this one."""
    acquire_transaction_lock("contacts", user_id)


def build_search_columns(person: Person) -> dict[str, str]:
    texts = [text for text in (person.name, *person.emails, person.company, *person.phones) if text]
    return {
        "sort_name": fold_text("".join(texts[:1]))[:MAX_SORT_NAME_LENGTH],
        "search_text": fold_text(" ".join(texts)),
    }


def mark_contact_changed(contact: Contact) -> None:
    for column_name, value in build_search_columns(contact).items():
        setattr(contact, column_name, value)
    contact.updated_at = get_current_time()


def fill_missing_details(target: Person, source: Person) -> bool:
    """Add what `source` knows and `target` lacks, and return whether `target` changed."""
    values = {
        "name": target.name or source.name,
        "company": target.company or source.company,
        "job_title": target.job_title or source.job_title,
        "emails": list(dict.fromkeys(target.emails + source.emails)),
        "phones": list(dict.fromkeys(target.phones + source.phones)),
        "notes": target.notes
        if source.notes in target.notes
        else f"{target.notes}\n\n{source.notes}".strip(),
    }
    changes = {name: value for name, value in values.items() if getattr(target, name) != value}
    for name, value in changes.items():
        setattr(target, name, value)
    return bool(changes)


class PersonIndex:
    def __init__(self, people: Iterable[Person]) -> None:
        self.by_email: dict[str, Person] = {}
        # Colleagues can share a switchboard, so a phone number matches only with the name.
        self.by_phone: dict[str, dict[str, Person]] = defaultdict(dict)
        for person in people:
            self.add_person(person)

    def add_person(self, person: Person) -> None:
        self.by_email.update(dict.fromkeys(person.emails, person))
        for phone in person.phones:
            self.by_phone[phone][fold_text(person.name)] = person

    def find_match(self, record: ContactRecord) -> Person | None:
        for email in record.emails:
            if email in self.by_email:
                return self.by_email[email]
        for people_by_name in filter(None, map(self.by_phone.get, record.phones)):
            if record.name and (person := people_by_name.get(fold_text(record.name))):
                return person
            if not (record.name or record.emails):
                return next(iter(people_by_name.values()))
            if (person := people_by_name.get("")) and not (person.name or person.emails):
                return person
        return None


def load_candidates(user_id: UUID, records: Sequence[ContactRecord]) -> Sequence[Contact]:
    emails = list({email for record in records for email in record.emails})
    phones = list({phone for record in records for phone in record.phones})
    statement = select(Contact).where(Contact.user_id == user_id)
    if len(emails) + len(phones) <= MAX_LOOKUP_KEY_COUNT:
        statement = statement.where(Contact.emails.overlap(emails) | Contact.phones.overlap(phones))
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def store_contact_records(
    user_id: UUID, records: Sequence[ContactRecord], source: ContactSource
) -> list[tuple[UUID, RecordOutcome]]:
    """Create or complete a contact for each record. No stored value is overwritten."""
    lock_contacts(user_id)
    index = PersonIndex(load_candidates(user_id, records))
    new_records = []
    results = []
    for record in records:
        person = index.find_match(record) or record
        record.emails = [email for email in record.emails if email not in index.by_email]
        if person is record:
            new_records.append(record)
            outcome = RecordOutcome.CREATED
        elif fill_missing_details(person, record):
            outcome = RecordOutcome.UPDATED
            if isinstance(person, Contact):
                mark_contact_changed(person)
        else:
            outcome = RecordOutcome.UNCHANGED
        index.add_person(person)
        results.append((person.id, outcome))
    owner_columns = {"user_id": user_id, "created_from": source}
    insert_rows(
        Contact,
        [
            {**vars(record), **build_search_columns(record), **owner_columns}
            for record in new_records
        ],
    )
    return results


def ensure_contact(user_id: UUID, record: ContactRecord, source: ContactSource) -> Contact:
    [(contact_id, _outcome)] = store_contact_records(user_id, [record], source)
    return db.session.get_one(Contact, contact_id)
