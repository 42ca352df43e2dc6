"""Full-text search of messages, ignoring case and accents."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from courlis.core.pagination import PageQuery, decode_cursor, fetch_page
from courlis.mail.models import Message, SearchEntry, Thread
from courlis.mail.search_index import build_field_lexemes, hash_words, split_words

SCANNED_THREAD_COUNTS = (80, 1200)
# Below this share of matching threads, the GIN index is faster than a longer scan.
MIN_SCAN_MATCH_RATE = 0.1
THREAD_SORT_COLUMNS = (Thread.listed_at, Thread.id)

TERM_PATTERN = re.compile(
    r'(?:(?P<field>from|to|subject):\s*)?(?:["“«](?P<phrase>[^"”»]*)["”»]?|(?P<text>\S*))',
    re.IGNORECASE,
)
FLAG_COLUMNS = {
    "has:attachment": Thread.has_attachments,
    "is:unread": Thread.unread,
    "is:starred": Thread.starred,
}


class Phrase(NamedTuple):
    lexemes: list[str]
    ends_with_prefix: bool


@dataclass
class SearchQuery:
    # Conditions in tsquery syntax that one message must all satisfy.
    clauses: list[str] = field(default_factory=list)
    # Keys of FLAG_COLUMNS.
    flags: list[str] = field(default_factory=list)
    words: list[str] = field(default_factory=list)
    # The clauses whose words must also be adjacent.
    phrases: list[Phrase] = field(default_factory=list)


def parse_search_query(query_text: str) -> SearchQuery:
    """Parse words (matched as prefixes), quoted phrases and operators."""
    query = SearchQuery()
    for term in TERM_PATTERN.finditer(query_text):
        words = split_words(term["phrase"] or term["text"] or "")
        if term[0].lower() in FLAG_COLUMNS:
            query.flags.append(term[0].lower())
        elif words:
            lexemes = build_field_lexemes(term["field"].lower(), words) if term["field"] else words
            query.clauses.append(" & ".join(lexemes) + (":*" if term["text"] else ""))
            query.words.extend(words)
            if len(lexemes) > 1:
                query.phrases.append(Phrase(lexemes, ends_with_prefix=bool(term["text"])))
    return query


def match_word_hashes(phrase: Phrase) -> ColumnElement[bool]:
    whole_words = phrase.lexemes[:-1] if phrase.ends_with_prefix else phrase.lexemes
    hashes = hash_words(map(str.encode, whole_words))
    return SearchEntry.word_hashes.bool_op("LIKE")(b"%" + hashes + b"%")


def match_word_sequence(phrase: Phrase) -> ColumnElement[bool]:
    ending = "" if phrase.ends_with_prefix else " "
    return func.strpos(SearchEntry.word_sequence, f" {' '.join(phrase.lexemes)}{ending}") > 0


def build_match_condition(query: SearchQuery) -> ColumnElement[bool]:
    # The hashes are compared first, which avoids reading the sequence of most messages.
    return and_(
        *map(match_word_hashes, query.phrases),
        SearchEntry.search_vector.bool_op("@@")(cast(" & ".join(query.clauses), TSQUERY)),
        *map(match_word_sequence, query.phrases),
    )


def select_matching_messages(user_id: UUID, query: SearchQuery) -> Select[Message]:
    """Select all the user's matching messages, through the GIN index."""
    return (
        select(Message)
        .join(Message.search_entry)
        .where(SearchEntry.user_id == user_id, build_match_condition(query))
    )


def select_matching_message_id(query: SearchQuery) -> Select[UUID]:
    """Select the newest matching message of the enclosing statement's thread."""
    # IS TRUE hides the condition from the GIN index, which would be scanned once for each thread.
    return (
        select(Message.id)
        .join(Message.search_entry)
        .where(Message.thread_id == Thread.id, build_match_condition(query).is_(True))
        .order_by(Message.sent_at.desc())
        .limit(1)
        .correlate(Thread)
    )


def search_threads(
    user_id: UUID,
    query: SearchQuery,
    page: PageQuery,
    conditions: Iterable[ColumnElement[bool]] = (),
) -> tuple[list[Thread], str | None]:
    """Return one page of matching threads, newest first, and the next cursor.

    A common word fills the page from the newest threads; only a rarer one needs the GIN index.
    """
    flag_columns = [FLAG_COLUMNS[flag] for flag in query.flags]
    statement = select(Thread).where(Thread.user_id == user_id, *conditions, *flag_columns)
    if not query.clauses:
        return fetch_page(statement, page, THREAD_SORT_COLUMNS) if query.flags else ([], None)

    has_match = select_matching_message_id(query).scalar_subquery().is_not(None)
    for thread_count in SCANNED_THREAD_COUNTS:
        boundary = select_scan_boundary(user_id, page, thread_count).scalar_subquery()
        scan_statement = statement.where(Thread.listed_at >= boundary, has_match)
        threads, next_cursor = fetch_page(scan_statement, page, THREAD_SORT_COLUMNS)
        if next_cursor:
            return threads, next_cursor
        if len(threads) < thread_count * MIN_SCAN_MATCH_RATE:
            break

    matches = (
        select_matching_messages(user_id, query)
        .with_only_columns(Message.thread_id)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    indexed_statement = statement.where(Thread.id.in_(select(matches.c.thread_id)))
    return fetch_page(indexed_statement, page, THREAD_SORT_COLUMNS)


def select_scan_boundary(user_id: UUID, page: PageQuery, thread_count: int) -> Select[datetime]:
    """Select the sort time `thread_count` threads after the cursor, if there are that many."""
    statement = select(Thread.listed_at).where(Thread.user_id == user_id)
    if page.cursor:
        cursor_time, _thread_id = decode_cursor(page.cursor, THREAD_SORT_COLUMNS)
        statement = statement.where(Thread.listed_at <= cursor_time)
    return statement.order_by(Thread.listed_at.desc()).offset(thread_count).limit(1).correlate(None)
