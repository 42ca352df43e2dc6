from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.realtime import emit_after_commit
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.mail.events import ThreadUpdatedEvent
from courlis.tracking.consents import check_recipients, is_consent_required, set_consent_required
from courlis.tracking.models import TrackingEvent
from courlis.tracking.schemas import (
    RecipientCheckRequest,
    RecipientCheckResponse,
    TrackingEventPage,
    TrackingEventResponse,
    TrackingEventUpdate,
    TrackingSettingsBody,
)
from courlis.tracking.scores import recompute_scores
from courlis.tracking.timeline import describe_event, select_events

blueprint = APIBlueprint("tracking", __name__, url_prefix=f"{API_PREFIX}/tracking")


@blueprint.get("/events")
@blueprint.input(PageQuery, location="query")
@blueprint.output(TrackingEventPage)
def list_tracking_events(query_data: PageQuery) -> TrackingEventPage:
    statement = select_events().where(TrackingEvent.user_id == get_current_user().id)
    events, next_cursor = fetch_page(statement, query_data, [TrackingEvent.at, TrackingEvent.id])
    return TrackingEventPage(
        items=[describe_event(event) for event in events], next_cursor=next_cursor
    )


@blueprint.patch("/events/<uuid:event_id>")
@blueprint.input(TrackingEventUpdate)
@blueprint.output(TrackingEventResponse)
def update_tracking_event(event_id: UUID, json_data: TrackingEventUpdate) -> TrackingEventResponse:
    """Exclude an event that the user caused from the score, or count it again."""
    event = get_owned_row(TrackingEvent, event_id, get_current_user())
    thread_ids = [event.message.thread_id]
    json_data.apply_to(event)
    recompute_scores(thread_ids)
    emit_after_commit(event.user_id, ThreadUpdatedEvent(thread_ids=thread_ids))
    db.session.commit()
    return describe_event(event)


@blueprint.post("/recipient-checks")
@allow_expired_plan
@blueprint.input(RecipientCheckRequest)
@blueprint.output(RecipientCheckResponse)
def check_tracking_recipients(json_data: RecipientCheckRequest) -> RecipientCheckResponse:
    """Tell whether mail to these addresses can be tracked. It changes nothing."""
    return check_recipients(get_current_user(), json_data.addresses)


@blueprint.get("/settings")
@blueprint.output(TrackingSettingsBody)
def get_tracking_settings() -> TrackingSettingsBody:
    return TrackingSettingsBody(requires_consent=is_consent_required(get_current_user()))


@blueprint.put("/settings")
@allow_expired_plan
@blueprint.input(TrackingSettingsBody)
@blueprint.output(TrackingSettingsBody)
def update_tracking_settings(json_data: TrackingSettingsBody) -> TrackingSettingsBody:
    set_consent_required(get_current_user(), json_data.requires_consent)
    db.session.commit()
    return json_data
