from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.route_access import API_PREFIX
from courlis.inbox.thread_details import build_thread_detail
from courlis.inbox.thread_lists import build_thread_page, count_threads
from courlis.inbox.thread_schemas import (
    ThreadCounts,
    ThreadDetail,
    ThreadListQuery,
    ThreadPage,
    ThreadScopeQuery,
)
from courlis.mail.models import Thread

blueprint = APIBlueprint("threads", __name__, url_prefix=API_PREFIX)


@blueprint.get("/threads")
@blueprint.input(ThreadListQuery, location="query")
@blueprint.output(ThreadPage)
def list_threads(query_data: ThreadListQuery) -> ThreadPage:
    """List or search threads, newest first."""
    return build_thread_page(get_current_user(), query_data)


@blueprint.get("/thread-counts")
@blueprint.input(ThreadScopeQuery, location="query")
@blueprint.output(ThreadCounts)
def get_thread_counts(query_data: ThreadScopeQuery) -> ThreadCounts:
    return count_threads(get_current_user(), query_data)


@blueprint.get("/threads/<uuid:thread_id>")
@blueprint.output(ThreadDetail)
def get_thread(thread_id: UUID) -> ThreadDetail:
    """Return a thread with its messages, oldest first. It does not mark the thread as read."""
    return build_thread_detail(get_owned_row(Thread, thread_id, get_current_user()))
