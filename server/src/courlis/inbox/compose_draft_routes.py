from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import find_created_row, get_current_user, get_owned_row, lock_user
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.inbox.compose_requests import (
    build_outgoing_message,
    delete_used_uploads,
)
from courlis.mail.models import Message
from courlis.outbound_mail.drafts import discard_draft, save_draft
from courlis.outbound_mail.models import Draft
from courlis.outbound_mail.schemas import DraftCreate, DraftPage, DraftResponse

blueprint = APIBlueprint("drafts", __name__, url_prefix=API_PREFIX)


@blueprint.get("/drafts")
@blueprint.input(PageQuery, location="query")
@blueprint.output(DraftPage)
def list_drafts(query_data: PageQuery) -> DraftPage:
    statement = select(Draft).where(Draft.user_id == get_current_user().id)
    drafts, next_cursor = fetch_page(statement, query_data, (Draft.created_at, Draft.id))
    return DraftPage(items=list(map(DraftResponse.model_validate, drafts)), next_cursor=next_cursor)


@blueprint.post("/drafts")
@blueprint.input(DraftCreate)
@blueprint.output(DraftResponse, HTTPStatus.CREATED)
def create_draft(json_data: DraftCreate) -> DraftResponse:
    """Save a draft for every device. Sending a message with the same `id` deletes it."""
    user = get_current_user()
    outgoing = build_outgoing_message(user, json_data)
    lock_user(user)
    if find_created_row(Message, json_data.id, user):
        raise ConflictError("already_sent", "id is the id of a message")
    delete_used_uploads(user, json_data)
    draft = find_created_row(Draft, json_data.id, user) or save_draft(outgoing)
    db.session.commit()
    return DraftResponse.model_validate(draft)


@blueprint.get("/drafts/<uuid:draft_id>")
@blueprint.output(DraftResponse)
def get_draft(draft_id: UUID) -> DraftResponse:
    return DraftResponse.model_validate(get_owned_row(Draft, draft_id, get_current_user()))


@blueprint.delete("/drafts/<uuid:draft_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_draft(draft_id: UUID) -> str:
    draft = get_owned_row(Draft, draft_id, get_current_user(), for_update=True)
    discard_draft(draft.user_id, draft.id)
    db.session.commit()
    return ""
