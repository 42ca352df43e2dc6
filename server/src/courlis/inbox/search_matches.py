"""What a search result shows of the reason that it matched."""

import re
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import func, select

from courlis.core.bulk_statements import match_any, split_into_batches
from courlis.core.database import db
from courlis.core.text import fold_text
from courlis.inbox.thread_schemas import SearchMatch
from courlis.mail.models import Attachment, Message, MessageBody, Thread
from courlis.mail.search import SearchQuery, select_matching_message_id
from courlis.mail.search_index import CJK_RANGES, WORD_PATTERN

MAX_SCANNED_LENGTH = 4000
EXCERPT_LENGTH = 120
LEADING_WORD_COUNT = 2
FOLDING_BATCH_SIZE = 25
CJK_PATTERN = re.compile(f"[{CJK_RANGES}]")


def compile_query_pattern(query: SearchQuery) -> re.Pattern[str]:
    """Return a pattern that finds the start of a query word in folded text."""
    # The lookbehind follows the literal, which lets the engine skip quickly to each candidate.
    prefixes = "|".join(
        word if CJK_PATTERN.match(word) else rf"{word}(?<![^\W_{CJK_RANGES}]{word})"
        for word in query.words
    )
    return re.compile(prefixes)


def find_matching_items(items: list[str], pattern: re.Pattern[str]) -> Iterator[str]:
    """Yield the single-line `items` that match. They are folded lazily, a batch at a time."""
    for batch in split_into_batches(items, FOLDING_BATCH_SIZE):
        folded_text = fold_text("\n".join(batch))
        for match in pattern.finditer(folded_text):
            yield batch[folded_text.count("\n", 0, match.start())]


def build_excerpt(body_text: str, pattern: re.Pattern[str]) -> str | None:
    """Return the first passage of `body_text` that matches."""
    line = next(find_matching_items(body_text.splitlines(), pattern), "")
    word = next(find_matching_items(WORD_PATTERN.findall(line), pattern), None)
    if word is None:
        return None
    word_index = line.index(word)
    leading_words = line[:word_index].split(" ")
    kept_words = leading_words[-LEADING_WORD_COUNT - 1 :]
    ellipsis = "…" if len(kept_words) < len(leading_words) else ""
    return (ellipsis + " ".join(kept_words) + line[word_index:])[:EXCERPT_LENGTH]


def build_search_match(thread: Thread, body_text: str, pattern: re.Pattern[str]) -> SearchMatch:
    excerpt = build_excerpt(body_text, pattern)
    names = [participant["name"] or participant["address"] for participant in thread.participants]
    visible_text = " ".join([*names, thread.subject, excerpt or thread.snippet])
    words = set(find_matching_items(WORD_PATTERN.findall(visible_text), pattern))
    return SearchMatch(excerpt=excerpt, words=sorted(words))


def build_search_matches(threads: Sequence[Thread], query: SearchQuery) -> dict[UUID, SearchMatch]:
    if not threads or not query.clauses:
        return {}
    file_names = (
        select(func.aggregate_strings(Attachment.name, "\n"))
        .where(Attachment.message_id == Message.id)
        .scalar_subquery()
    )
    body_text = (
        select(func.substr(MessageBody.text, 1, MAX_SCANNED_LENGTH))
        .where(MessageBody.message_id == Message.id)
        .scalar_subquery()
    )
    matching_body = select_matching_message_id(query).with_only_columns(
        func.concat(body_text, "\n", file_names)
    )
    rows = db.session.execute(
        select(Thread.id, matching_body.scalar_subquery()).where(
            match_any(Thread.id, (thread.id for thread in threads))
        )
    )
    bodies = {thread_id: text or "" for thread_id, text in rows}
    pattern = compile_query_pattern(query)
    return {
        thread.id: build_search_match(thread, bodies.get(thread.id, ""), pattern)
        for thread in threads
    }
