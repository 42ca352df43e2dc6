from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key
from courlis.calendars.event_changes import cancel_event
from courlis.calendars.event_editing import create_manual_event, edit_event, require_editable
from courlis.calendars.event_queries import load_event_page
from courlis.calendars.event_schemas import (
    EventCreate,
    EventPage,
    EventResponse,
    EventUpdate,
    TimeRangeQuery,
)
from courlis.calendars.models import Event
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_expired_plan

blueprint = APIBlueprint("events", __name__, url_prefix=API_PREFIX)

# Each write can mail an attendee, from the operator's address if the user has no mailbox.
limit_event_writes = limiter.shared_limit("300 per day", "events", key_func=get_user_limit_key)


def get_active_event(event_id: UUID, for_update: bool = False) -> Event:
    event = get_owned_row(Event, event_id, get_current_user(), for_update)
    if event.cancelled_at:
        raise NotFoundError("Event")
    return event


@blueprint.get("/events")
@blueprint.input(TimeRangeQuery, location="query")
@blueprint.output(EventPage)
def list_events(query_data: TimeRangeQuery) -> EventPage:
    """Return every event that overlaps the range, in one page."""
    return load_event_page(get_current_user(), *query_data.get_range())


@blueprint.post("/events")
@limit_event_writes
@blueprint.input(EventCreate)
@blueprint.output(EventResponse, HTTPStatus.CREATED)
def create_event(json_data: EventCreate) -> EventResponse:
    event = create_manual_event(get_current_user(), json_data)
    db.session.commit()
    return EventResponse.model_validate(event)


@blueprint.get("/events/<uuid:event_id>")
@blueprint.output(EventResponse)
def get_event(event_id: UUID) -> EventResponse:
    return EventResponse.model_validate(get_active_event(event_id))


@blueprint.patch("/events/<uuid:event_id>")
@limit_event_writes
@blueprint.input(EventUpdate)
@blueprint.output(EventResponse)
def update_event(event_id: UUID, json_data: EventUpdate) -> EventResponse:
    event = get_active_event(event_id, for_update=True)
    edit_event(event, json_data)
    db.session.commit()
    return EventResponse.model_validate(event)


@blueprint.delete("/events/<uuid:event_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_event(event_id: UUID) -> str:
    event = get_active_event(event_id, for_update=True)
    # An accepted invitation is read-only too, but no provider holds it.
    if event.calendar_id:
        require_editable(event)
    cancel_event(event)
    db.session.commit()
    return ""
