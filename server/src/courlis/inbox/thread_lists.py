from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from courlis.auth.current_user import get_owned_row
from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.pagination import fetch_page
from courlis.follow_ups.scheduling import load_open_follow_ups
from courlis.inbox.search_matches import build_search_matches
from courlis.inbox.thread_schemas import (
    SearchMatch,
    ThreadCounts,
    ThreadFields,
    ThreadListItem,
    ThreadListQuery,
    ThreadPage,
    ThreadScopeQuery,
)
from courlis.inbox.views import VIEW_CONDITIONS, ThreadFilter, ThreadView, build_filter_condition
from courlis.mail.models import Folder, Thread
from courlis.mail.search import THREAD_SORT_COLUMNS, parse_search_query, search_threads
from courlis.mailboxes.models import Mailbox
from courlis.tracking.timeline import count_events_by_thread

MAX_THREAD_COUNT = 100

Conditions = list[ColumnElement[bool]]


def get_thread_fields(thread: Thread) -> dict[str, Any]:
    return {name: getattr(thread, name) for name in ThreadFields.model_fields}


def build_scope_conditions(
    user: User, scope: ThreadScopeQuery, default_view: ThreadView = ThreadView.INBOX
) -> Conditions:
    conditions = [Thread.user_id == user.id]
    if scope.mailbox_id:
        conditions.append(Thread.mailbox_id == get_owned_row(Mailbox, scope.mailbox_id, user).id)
    if scope.folder_id:
        folder = get_owned_row(Folder, scope.folder_id, user)
        conditions.append(Thread.folder_ids.contains([folder.id]))
    view = scope.view or (ThreadView.ALL if scope.folder_id else default_view)
    return conditions if view == ThreadView.ALL else [*conditions, VIEW_CONDITIONS[view]]


def build_thread_page(user: User, query: ThreadListQuery) -> ThreadPage:
    default_view = ThreadView.ALL if query.q else ThreadView.INBOX
    conditions = build_scope_conditions(user, query, default_view)
    if query.filter:
        conditions.append(build_filter_condition(query.filter))

    search_matches: dict[UUID, SearchMatch] = {}
    if query.q:
        search_query = parse_search_query(query.q)
        threads, next_cursor = search_threads(user.id, search_query, query, conditions)
        search_matches = build_search_matches(threads, search_query)
    else:
        statement = select(Thread).where(*conditions)
        threads, next_cursor = fetch_page(statement, query, THREAD_SORT_COLUMNS)

    tracking_counts = count_events_by_thread([thread.id for thread in threads])
    follow_ups = load_open_follow_ups([thread.id for thread in threads])
    items = [
        ThreadListItem(
            **get_thread_fields(thread),
            tracking_counts=tracking_counts[thread.id],
            search_match=search_matches.get(thread.id),
            follow_up_due_at=follow_ups[thread.id].due_at if thread.id in follow_ups else None,
        )
        for thread in threads
    ]
    return ThreadPage(items=items, next_cursor=next_cursor)


def select_thread_count(conditions: Conditions, thread_filter: ThreadFilter) -> ScalarSelect[int]:
    thread_ids = (
        select(Thread.id)
        .where(*conditions, build_filter_condition(thread_filter))
        .order_by(Thread.listed_at.desc())
        .limit(MAX_THREAD_COUNT)
    )
    return select(func.count()).select_from(thread_ids.subquery()).scalar_subquery()


def count_threads(user: User, scope: ThreadScopeQuery) -> ThreadCounts:
    conditions = build_scope_conditions(user, scope)
    newsletter_conditions = build_scope_conditions(
        user, ThreadScopeQuery(view=ThreadView.NEWSLETTERS, mailbox_id=scope.mailbox_id)
    )
    statement = select(
        select_thread_count(conditions, ThreadFilter.UNREAD).label("unread"),
        select_thread_count(conditions, ThreadFilter.HOT).label("hot"),
        select_thread_count(conditions, ThreadFilter.AWAITING_REPLY).label("awaiting_reply"),
        select_thread_count(conditions, ThreadFilter.NEEDS_REPLY).label("needs_reply"),
        select_thread_count(newsletter_conditions, ThreadFilter.UNREAD).label("unread_newsletters"),
    )
    return ThreadCounts.model_validate(db.session.execute(statement).one())
