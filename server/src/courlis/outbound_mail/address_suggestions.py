"""Address completion from the user's contacts and correspondents."""

from collections import Counter
from collections.abc import Iterator
from itertools import chain, islice
from uuid import UUID

from sqlalchemy import Select, select

from courlis.core.database import db
from courlis.crm.contacts import match_contact_query
from courlis.crm.models import Contact
from courlis.mail.models import Message, MessageKind, Participant
from courlis.mail.search import SearchQuery, select_matching_messages
from courlis.mail.search_index import build_field_lexemes, split_words

MAX_SUGGESTION_COUNT = 6
# Bounds the work for a short prefix, which matches much of a large mailbox.
MAX_SCANNED_MESSAGE_COUNT = 2000
# Someone to whom the user wrote is likelier than someone who only wrote to them.
SENT_MESSAGE_WEIGHT = 5
MAX_SCANNED_CONTACT_COUNT = 200


def select_matches(user_id: UUID, field_name: str, words: list[str]) -> Select[Message]:
    clauses = [f"{lexeme}:*" for lexeme in build_field_lexemes(field_name, words)]
    return select_matching_messages(user_id, SearchQuery(clauses))


def list_weighted_correspondents(
    user_id: UUID, words: list[str]
) -> Iterator[tuple[Participant, int]]:
    # Materialising keeps the limit from replacing the GIN index with a scan of every message.
    sent_messages = (
        select_matches(user_id, "to", words)
        .with_only_columns(Message.to, Message.cc)
        .where(Message.sent_by_user)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    for to, cc in db.session.execute(select(sent_messages).limit(MAX_SCANNED_MESSAGE_COUNT)):
        for participant in [*to, *cc]:
            yield participant, SENT_MESSAGE_WEIGHT
    senders = (
        select_matches(user_id, "from", words)
        .with_only_columns(Message.from_name, Message.from_address)
        .where(~Message.sent_by_user, Message.kind == MessageKind.HUMAN)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    for name, address in db.session.execute(select(senders).limit(MAX_SCANNED_MESSAGE_COUNT)):
        yield Participant(name=name, address=address), 1


def list_weighted_contacts(user_id: UUID, query_text: str) -> Iterator[tuple[Participant, int]]:
    statement = (
        select(Contact.name, Contact.emails)
        .where(Contact.user_id == user_id, match_contact_query(query_text))
        .order_by(Contact.sort_name)
        .limit(MAX_SCANNED_CONTACT_COUNT)
    )
    for name, addresses in db.session.execute(statement):
        for address in addresses:
            yield Participant(name=name, address=address), 1


def has_word_prefixes(text: str, prefixes: list[str]) -> bool:
    words = split_words(text)
    return all(any(word.startswith(prefix) for word in words) for prefix in prefixes)


def suggest_addresses(user_id: UUID, query_text: str) -> list[Participant]:
    """Return the people whose name or address has words that start with those of `query_text`."""
    words = split_words(query_text)
    if not words:
        return []
    scores: Counter[str] = Counter()
    names: dict[str, str] = {}
    for participant, weight in chain(
        list_weighted_correspondents(user_id, words), list_weighted_contacts(user_id, query_text)
    ):
        address = participant["address"]
        scores[address] += weight
        names[address] = participant["name"] or names.get(address, "")
    suggestions = (
        Participant(name=names[address], address=address)
        for address, _score in scores.most_common()
        if has_word_prefixes(f"{names[address]} {address}", words)
    )
    return list(islice(suggestions, MAX_SUGGESTION_COUNT))
