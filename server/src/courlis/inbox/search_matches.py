"""What a search result shows of the reason that it matched."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from courlis.core.database import db
from courlis.core.text import fold_text
from courlis.inbox.thread_schemas import SearchMatch
from courlis.mail.models import Message, Thread
from courlis.mail.search import WORD_PATTERN, SearchQuery, select_matching_message_id

MAX_SCANNED_LENGTH = 4000
EXCERPT_LENGTH = 120
LEADING_WORD_COUNT = 2


def find_matching_words(text: str, query: SearchQuery) -> list[re.Match[str]]:
    prefixes = tuple(query.words)
    return [word for word in WORD_PATTERN.finditer(text) if fold_text(word[0]).startswith(prefixes)]


def build_excerpt(body_text: str, query: SearchQuery) -> str | None:
    """Return the first passage of `body_text` that has a word of `query`."""
    for line in body_text.splitlines():
        folded_line = fold_text(line)
        if not any(word in folded_line for word in query.words):
            continue
        if words := find_matching_words(line, query):
            leading_words = line[: words[0].start()].split(" ")
            kept_words = leading_words[-LEADING_WORD_COUNT - 1 :]
            ellipsis = "…" if len(kept_words) < len(leading_words) else ""
            return (ellipsis + " ".join(kept_words) + line[words[0].start() :])[:EXCERPT_LENGTH]
    return None


def build_search_match(thread: Thread, body_text: str, query: SearchQuery) -> SearchMatch:
    excerpt = build_excerpt(body_text, query)
    names = [participant["name"] or participant["address"] for participant in thread.participants]
    visible_text = " ".join([*names, thread.subject, excerpt or thread.snippet])
    words = {word[0] for word in find_matching_words(visible_text, query)}
    return SearchMatch(excerpt=excerpt, words=sorted(words))


def build_search_matches(threads: Sequence[Thread], query: SearchQuery) -> dict[UUID, SearchMatch]:
    if not threads or not query.clauses:
        return {}
    matching_body = select_matching_message_id(query).with_only_columns(
        func.substr(Message.body_text, 1, MAX_SCANNED_LENGTH)
    )
    rows = db.session.execute(
        select(Thread.id, matching_body.scalar_subquery()).where(
            Thread.id.in_([thread.id for thread in threads])
        )
    )
    bodies = {thread_id: body_text or "" for thread_id, body_text in rows}
    return {
        thread.id: build_search_match(thread, bodies.get(thread.id, ""), query)
        for thread in threads
    }
