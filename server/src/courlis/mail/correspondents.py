"""The link between mail and the CRM. A thread's contact is found by address, not stored."""

import re
from collections.abc import Sequence

from sqlalchemy import Select, false, select

from courlis.core.database import db
from courlis.crm.contact_records import ContactRecord, store_contact_records
from courlis.crm.contacts import find_contact_by_email
from courlis.crm.models import Contact, ContactSource, Deal
from courlis.mail.message_kinds import NO_REPLY_ADDRESS_PATTERN
from courlis.mail.models import FolderRole, Message, MessageKind, Thread
from courlis.mail.thread_summaries import list_correspondents
from courlis.mailboxes.models import Mailbox

LIST_ADDRESS_PATTERN = re.compile(
    r"unsub|-(list|request|leave|bounces)@|@(lists?|listes?)\.|@googlegroups\.com$"
)
MAX_NAME_LENGTH = 200


def find_thread_contact(thread: Thread) -> Contact | None:
    return find_contact_by_email(thread.user_id, thread.correspondent_address)


def select_contact_threads(contact: Contact) -> Select[Thread]:
    return select(Thread).where(
        Thread.user_id == contact.user_id, Thread.correspondent_address.in_(contact.emails)
    )


def find_thread_deal(thread: Thread, contact: Contact | None) -> Deal | None:
    """Return the deal that was added from `thread`, or else the contact's newest open deal."""
    is_from_thread = Deal.thread_id == thread.id
    is_open_for_contact = (
        (Deal.contact_id == contact.id) & Deal.closed_at.is_(None) if contact else false()
    )
    statement = select(Deal).where(is_from_thread | is_open_for_contact)
    return db.session.scalar(
        statement.order_by(is_from_thread.is_(True).desc(), Deal.created_at.desc()).limit(1)
    )


def is_personal_address(address: str) -> bool:
    return "@" in address and not (
        NO_REPLY_ADDRESS_PATTERN.search(address) or LIST_ADDRESS_PATTERN.search(address)
    )


def is_after_connection(message: Message, mailbox: Mailbox) -> bool:
    # A Date header has no fraction of a second.
    return message.sent_at >= mailbox.created_at.replace(microsecond=0)


def creates_contacts(message: Message, mailbox: Mailbox) -> bool:
    return (
        (message.sent_by_user or is_after_connection(message, mailbox))
        and message.kind == MessageKind.HUMAN
        and FolderRole.SPAM not in message.thread.folder_roles
    )


def record_correspondents(mailbox: Mailbox, messages: Sequence[Message]) -> None:
    """Add the people whom the user wrote to, and those who wrote since `mailbox` was connected."""
    people = [
        person
        for message in messages
        if creates_contacts(message, mailbox)
        for person in list_correspondents(message)
    ]
    if not people:
        return
    own_addresses = set(
        db.session.scalars(select(Mailbox.address).where(Mailbox.user_id == mailbox.user_id))
    )
    records = [
        ContactRecord(
            "" if "@" in person["name"] else person["name"][:MAX_NAME_LENGTH], [person["address"]]
        )
        for person in people
        if is_personal_address(person["address"]) and person["address"] not in own_addresses
    ]
    store_contact_records(mailbox.user_id, records, ContactSource.EMAIL)


def update_bounced_addresses(mailbox: Mailbox, messages: Sequence[Message]) -> None:
    """Flag an address after a permanent bounce, until a person writes from it again."""
    is_bounced_by_address = {}
    for message in messages:
        if not is_after_connection(message, mailbox):
            continue
        if message.kind == MessageKind.BOUNCE and message.is_permanent_failure:
            is_bounced_by_address.update(dict.fromkeys(message.failed_recipients, True))
        elif message.kind == MessageKind.HUMAN:
            is_bounced_by_address[message.from_address] = False
    if not is_bounced_by_address:
        return
    statement = select(Contact).where(
        Contact.user_id == mailbox.user_id, Contact.emails.overlap(list(is_bounced_by_address))
    )
    for contact in db.session.scalars(statement):
        contact.bounced_emails = [
            email
            for email in contact.emails
            if is_bounced_by_address.get(email, email in contact.bounced_emails)
        ]
