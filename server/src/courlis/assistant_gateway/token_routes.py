from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.action_proposals.models import ActionProposal
from courlis.action_proposals.proposals import IS_PENDING, decline_proposal, lock_proposals
from courlis.assistant_gateway.models import AssistantToken
from courlis.assistant_gateway.protocol import MCP_PATH
from courlis.assistant_gateway.schemas import (
    AssistantTokenCreate,
    AssistantTokenPage,
    AssistantTokenResponse,
    AssistantTokenUpdate,
    CreatedAssistantToken,
)
from courlis.assistant_gateway.tokens import generate_secret, hash_secret
from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.page_rendering import build_public_url
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.route_access import API_PREFIX, allow_expired_plan

blueprint = APIBlueprint("assistant_tokens", __name__, url_prefix=f"{API_PREFIX}/assistant-tokens")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(AssistantTokenPage)
def list_assistant_tokens(query_data: PageQuery) -> AssistantTokenPage:
    statement = select(AssistantToken).filter_by(user_id=get_current_user().id, revoked=False)
    sort_columns = (AssistantToken.created_at, AssistantToken.id)
    items, next_cursor = fetch_page(statement, query_data, sort_columns)
    return AssistantTokenPage(items=items, next_cursor=next_cursor)


@blueprint.post("")
@blueprint.input(AssistantTokenCreate)
@blueprint.output(CreatedAssistantToken, HTTPStatus.CREATED)
def create_assistant_token(json_data: AssistantTokenCreate) -> CreatedAssistantToken:
    secret = generate_secret()
    token = AssistantToken(user_id=get_current_user().id, token_hash=hash_secret(secret))
    json_data.apply_to(token)
    db.session.add(token)
    db.session.commit()
    fields = AssistantTokenResponse.model_validate(token).model_dump()
    return CreatedAssistantToken(**fields, token=secret, mcp_url=build_public_url(MCP_PATH))


@blueprint.patch("/<uuid:token_id>")
@blueprint.input(AssistantTokenUpdate)
@blueprint.output(AssistantTokenResponse)
def update_assistant_token(
    token_id: UUID, json_data: AssistantTokenUpdate
) -> AssistantTokenResponse:
    token = get_owned_row(AssistantToken, token_id, get_current_user())
    json_data.apply_to(token)
    db.session.commit()
    return AssistantTokenResponse.model_validate(token)


@blueprint.delete("/<uuid:token_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def revoke_assistant_token(token_id: UUID) -> str:
    """Revoke a token and decline its pending proposals."""
    user = get_current_user()
    get_owned_row(AssistantToken, token_id, user).revoked = True
    is_from_token = ActionProposal.assistant_token_id == token_id
    for proposal in lock_proposals(user, is_from_token & IS_PENDING):
        decline_proposal(proposal)
    db.session.commit()
    return ""
