from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.briefing.events import BriefingUpdatedEvent
from courlis.briefing.models import BriefingItem
from courlis.briefing.overview import count_hot_leads, list_due_actions, list_unanswered_threads
from courlis.briefing.schemas import BriefingItemResponse, BriefingItemUpdate, BriefingResponse
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.core.route_access import API_PREFIX

blueprint = APIBlueprint("briefing", __name__, url_prefix=API_PREFIX)


@blueprint.get("/briefing")
@blueprint.output(BriefingResponse)
def get_briefing() -> BriefingResponse:
    user = get_current_user()
    statement = select(BriefingItem).filter_by(user_id=user.id).order_by(BriefingItem.position)
    return BriefingResponse(
        items=db.session.scalars(statement).all(),
        hot_lead_count=count_hot_leads(user),
        unanswered_threads=list_unanswered_threads(user),
        due_actions=list_due_actions(user),
    )


@blueprint.patch("/briefing-items/<uuid:item_id>")
@blueprint.input(BriefingItemUpdate)
@blueprint.output(BriefingItemResponse)
def update_briefing_item(item_id: UUID, json_data: BriefingItemUpdate) -> BriefingItemResponse:
    item = get_owned_row(BriefingItem, item_id, get_current_user())
    item.state = json_data.state
    emit_after_commit(item.user_id, BriefingUpdatedEvent())
    db.session.commit()
    return BriefingItemResponse.model_validate(item)
