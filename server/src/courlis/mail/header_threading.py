"""Threading by Message-ID: messages that have or cite a common id share a thread.

The rule is symmetric, so the result does not depend on the order of arrival.
"""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from courlis.core.bulk_statements import copy_rows, match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Message, Thread, ThreadReference
from courlis.mail.thread_merging import merge_threads
from courlis.mailboxes.models import Mailbox

# A Message-ID, or the primary key of a message or a thread.
Node = str | UUID


class ThreadAssignment(NamedTuple):
    thread_ids_by_message: dict[UUID, UUID]
    # Includes the threads that a merge emptied.
    changed_thread_ids: set[UUID]


def list_connected_components(edges: Collection[tuple[Node, Node]]) -> Iterator[set[Node]]:
    links = defaultdict(set)
    for first_node, second_node in edges:
        links[first_node].add(second_node)
        links[second_node].add(first_node)
    unvisited_nodes = set(links)
    while unvisited_nodes:
        frontier = {unvisited_nodes.pop()}
        component = set(frontier)
        while frontier:
            frontier = {neighbor for node in frontier for neighbor in links[node]} - component
            component |= frontier
        unvisited_nodes -= component
        yield component


def load_referenced_threads(mailbox: Mailbox, header_ids: Collection[str]) -> dict[str, UUID]:
    statement = select(ThreadReference.message_id_header, ThreadReference.thread_id).where(
        ThreadReference.mailbox_id == mailbox.id,
        match_any(ThreadReference.message_id_header, header_ids),
    )
    return {row.message_id_header: row.thread_id for row in db.session.execute(statement)}


def load_outgoing_threads(mailbox: Mailbox, header_ids: Collection[str]) -> dict[str, UUID]:
    """A message written in Courlis has its Message-ID as `provider_id`, and no ThreadReference."""
    statement = select(Message.provider_id, Message.thread_id).where(
        Message.mailbox_id == mailbox.id,
        Message.send_state.is_not(None),
        match_any(Message.provider_id, header_ids),
    )
    return {row.provider_id: row.thread_id for row in db.session.execute(statement)}


def insert_empty_threads(mailbox: Mailbox, thread_ids: Collection[UUID]) -> None:
    values = {
        "id": func.unnest(literal(list(thread_ids), ARRAY(Thread.id.type))),
        "user_id": literal(mailbox.user_id),
        "mailbox_id": literal(mailbox.id),
        "subject": literal(""),
        "last_message_at": literal(get_current_time()),
    }
    statement = insert(Thread).from_select(list(values), select(*values.values()))
    db.session.connection().execute(statement)


def assign_threads(
    mailbox: Mailbox, header_ids_by_message: Mapping[UUID, Collection[str]]
) -> ThreadAssignment:
    """Find, merge or create the thread of each new message. The caller refreshes the threads."""
    header_ids = {header_id for ids in header_ids_by_message.values() for header_id in ids}
    referenced_threads = load_referenced_threads(mailbox, header_ids)
    known_threads = load_outgoing_threads(mailbox, header_ids) | referenced_threads
    known_thread_ids = set(known_threads.values())
    edges: list[tuple[Node, Node]] = list(known_threads.items())
    for message_id, cited_ids in header_ids_by_message.items():
        edges += [(message_id, message_id), *((message_id, header_id) for header_id in cited_ids)]

    thread_ids: dict[Node, UUID] = {}
    for component in list_connected_components(edges):
        candidate_ids = known_thread_ids.intersection(component) or {uuid4()}
        thread_id = merge_threads(candidate_ids) if len(candidate_ids) > 1 else candidate_ids.pop()
        thread_ids.update(dict.fromkeys(component, thread_id))

    insert_empty_threads(mailbox, set(thread_ids.values()) - known_thread_ids)
    reference_rows = [
        {
            "mailbox_id": mailbox.id,
            "message_id_header": header_id,
            "thread_id": thread_ids[header_id],
        }
        for header_id in header_ids - referenced_threads.keys()
    ]
    copy_rows(ThreadReference, reference_rows)
    return ThreadAssignment(
        {message_id: thread_ids[message_id] for message_id in header_ids_by_message},
        known_thread_ids.union(thread_ids.values()),
    )
