from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key, lock_user
from courlis.calendars.connection_schemas import (
    CaldavConnectionRequest,
    CalendarConnectionPage,
    CalendarConnectionResponse,
    CalendarConnectionUpdate,
)
from courlis.calendars.connections import (
    connect_caldav_account,
    connect_oauth_account,
    list_user_connections,
    remove_connection,
    set_destination,
)
from courlis.calendars.models import CalendarConnection
from courlis.core.database import db
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.core.task_queue import enqueue_after_commit
from courlis.oauth.schemas import OAuthResult
from courlis.service_interfaces.calendars import CalendarKind, CalendarLogin

blueprint = APIBlueprint("calendar_connections", __name__, url_prefix=API_PREFIX)


@blueprint.get("/calendar-connections")
@blueprint.output(CalendarConnectionPage)
def list_calendar_connections() -> CalendarConnectionPage:
    connections = list_user_connections(get_current_user().id)
    return CalendarConnectionPage(
        items=[CalendarConnectionResponse.model_validate(item) for item in connections],
        next_cursor=None,
    )


@blueprint.post("/calendar-connections")
@allow_expired_plan
@limiter.limit("30 per 10 minutes", key_func=get_user_limit_key)
@blueprint.input(CaldavConnectionRequest)
@blueprint.output(CalendarConnectionResponse, HTTPStatus.CREATED)
def connect_caldav_calendar(json_data: CaldavConnectionRequest) -> CalendarConnectionResponse:
    """Test the login, then add the account or reconnect it. A failed test saves nothing."""
    user = get_current_user()
    login = CalendarLogin(
        kind=CalendarKind.CALDAV,
        url=json_data.server_url,
        username=json_data.username,
        secret=json_data.password,
        timezone=user.timezone,
    )
    connection = connect_caldav_account(user, login)
    db.session.commit()
    return CalendarConnectionResponse.model_validate(connection)


@blueprint.post("/oauth-calendar-connections")
@allow_expired_plan
@blueprint.input(OAuthResult)
@blueprint.output(CalendarConnectionResponse, HTTPStatus.CREATED)
def connect_oauth_calendar(json_data: OAuthResult) -> CalendarConnectionResponse:
    """Complete an OAuth flow, then add or reconnect the account's calendar."""
    connection = connect_oauth_account(get_current_user(), json_data)
    db.session.commit()
    return CalendarConnectionResponse.model_validate(connection)


@blueprint.patch("/calendar-connections/<uuid:connection_id>")
@allow_expired_plan
@blueprint.input(CalendarConnectionUpdate)
@blueprint.output(CalendarConnectionResponse)
def update_calendar_connection(
    connection_id: UUID, json_data: CalendarConnectionUpdate
) -> CalendarConnectionResponse:
    user = get_current_user()
    lock_user(user)
    connection = get_owned_row(CalendarConnection, connection_id, user)
    set_destination(connection)
    db.session.commit()
    return CalendarConnectionResponse.model_validate(connection)


@blueprint.delete("/calendar-connections/<uuid:connection_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_calendar_connection(connection_id: UUID) -> str:
    remove_connection(get_owned_row(CalendarConnection, connection_id, get_current_user()))
    db.session.commit()
    return ""


@blueprint.post("/calendar-connections/sync")
@allow_expired_plan
@limiter.limit("10 per minute", key_func=get_user_limit_key)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def request_calendar_sync() -> str:
    enqueue_after_commit("sync.sync_user_calendars", get_current_user().id)
    db.session.commit()
    return ""
