from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.pagination import fetch_page
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.core.task_queue import enqueue_after_commit
from courlis.follow_ups.events import emit_follow_up_changed
from courlis.follow_ups.models import (
    OPEN_STATES,
    CancelReason,
    DraftAuthor,
    FollowUp,
    FollowUpSettings,
    FollowUpState,
)
from courlis.follow_ups.scheduling import schedule_thread_follow_up
from courlis.follow_ups.schemas import (
    FollowUpCreate,
    FollowUpListQuery,
    FollowUpPage,
    FollowUpResponse,
    FollowUpSettingsBody,
    FollowUpUpdate,
)
from courlis.follow_ups.timing import get_earliest_time, get_sending_window
from courlis.mail.models import Thread

blueprint = APIBlueprint("follow_ups", __name__, url_prefix=API_PREFIX)


def get_open_follow_up(follow_up_id: UUID) -> FollowUp:
    follow_up = get_owned_row(FollowUp, follow_up_id, get_current_user(), for_update=True)
    if follow_up.state not in OPEN_STATES:
        raise ConflictError("follow_up_closed", f"The follow-up's state is {follow_up.state}")
    return follow_up


def commit_change(follow_up: FollowUp) -> FollowUpResponse:
    emit_follow_up_changed(follow_up)
    db.session.commit()
    return FollowUpResponse.model_validate(follow_up)


@blueprint.get("/follow-ups")
@blueprint.input(FollowUpListQuery, location="query")
@blueprint.output(FollowUpPage)
def list_follow_ups(query_data: FollowUpListQuery) -> FollowUpPage:
    """List follow-ups by due time: the next first, or with `isOpen=false` the latest first."""
    statement = select(FollowUp).where(FollowUp.user_id == get_current_user().id)
    if query_data.thread_id:
        statement = statement.where(FollowUp.thread_id == query_data.thread_id)
    if query_data.is_open is not None:
        statement = statement.where(FollowUp.state.in_(OPEN_STATES) == query_data.is_open)
    follow_ups, next_cursor = fetch_page(
        statement,
        query_data,
        [FollowUp.due_at, FollowUp.id],
        descending=query_data.is_open is False,
    )
    return FollowUpPage(
        items=list(map(FollowUpResponse.model_validate, follow_ups)), next_cursor=next_cursor
    )


@blueprint.post("/follow-ups")
@blueprint.input(FollowUpCreate)
@blueprint.output(FollowUpResponse, HTTPStatus.CREATED)
def create_follow_up(json_data: FollowUpCreate) -> FollowUpResponse:
    thread = get_owned_row(Thread, json_data.thread_id, get_current_user())
    return commit_change(schedule_thread_follow_up(thread, json_data.delay_days))


@blueprint.patch("/follow-ups/<uuid:follow_up_id>")
@blueprint.input(FollowUpUpdate)
@blueprint.output(FollowUpResponse)
def update_follow_up(follow_up_id: UUID, json_data: FollowUpUpdate) -> FollowUpResponse:
    follow_up = get_open_follow_up(follow_up_id)
    if json_data.draft_body:
        follow_up.draft_body = json_data.draft_body
        follow_up.draft_author = DraftAuthor.USER
    if json_data.due_at:
        earliest = max(json_data.due_at, get_current_time(), get_earliest_time(follow_up))
        follow_up.due_at = get_sending_window(follow_up).get_next_send_time(earliest)
    return commit_change(follow_up)


@blueprint.post("/follow-ups/<uuid:follow_up_id>/approval")
@blueprint.output(FollowUpResponse)
def approve_follow_up(follow_up_id: UUID) -> FollowUpResponse:
    """Send the follow-up when it is due, or at the next allowed time if it is overdue."""
    follow_up = get_open_follow_up(follow_up_id)
    follow_up.state = FollowUpState.APPROVED
    follow_up.due_at = get_sending_window(follow_up).get_next_send_time(
        max(follow_up.due_at, get_current_time())
    )
    enqueue_after_commit("default.enqueue_due_follow_ups")
    return commit_change(follow_up)


@blueprint.post("/follow-ups/<uuid:follow_up_id>/cancellation")
@allow_expired_plan
@blueprint.output(FollowUpResponse)
def cancel_follow_up(follow_up_id: UUID) -> FollowUpResponse:
    follow_up = get_open_follow_up(follow_up_id)
    follow_up.state = FollowUpState.CANCELLED
    follow_up.cancel_reason = CancelReason.USER
    return commit_change(follow_up)


@blueprint.get("/follow-up-settings")
@blueprint.output(FollowUpSettingsBody)
def get_follow_up_settings() -> FollowUpSettingsBody:
    statement = select(FollowUpSettings.auto_send).filter_by(user_id=get_current_user().id)
    return FollowUpSettingsBody(auto_send=bool(db.session.scalar(statement)))


@blueprint.put("/follow-up-settings")
@allow_expired_plan
@blueprint.input(FollowUpSettingsBody)
@blueprint.output(FollowUpSettingsBody)
def update_follow_up_settings(json_data: FollowUpSettingsBody) -> FollowUpSettingsBody:
    values = {"auto_send": json_data.auto_send}
    db.session.execute(
        insert(FollowUpSettings)
        .values(user_id=get_current_user().id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    db.session.commit()
    return json_data
