from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.action_proposals.events import ProposalsUpdatedEvent
from courlis.action_proposals.models import ActionProposal
from courlis.action_proposals.proposals import (
    IS_PENDING,
    confirm_proposal,
    decline_proposal,
    lock_proposals,
    require_pending,
)
from courlis.action_proposals.schemas import (
    ProposalPage,
    ProposalResponse,
    ProposalSelection,
    ProposalUpdate,
)
from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.realtime import emit_after_commit
from courlis.core.route_access import API_PREFIX, allow_expired_plan

blueprint = APIBlueprint("action_proposals", __name__, url_prefix=f"{API_PREFIX}/action-proposals")


def lock_selected_proposals(selection: ProposalSelection) -> Sequence[ActionProposal]:
    proposals = lock_proposals(get_current_user(), ActionProposal.id.in_(selection.proposal_ids))
    if len(proposals) != len(set(selection.proposal_ids)):
        raise NotFoundError(ActionProposal.__name__)
    return proposals


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ProposalPage)
def list_pending_proposals(query_data: PageQuery) -> ProposalPage:
    statement = select(ActionProposal).filter_by(user_id=get_current_user().id).where(IS_PENDING)
    sort_columns = (ActionProposal.created_at, ActionProposal.id)
    items, next_cursor = fetch_page(statement, query_data, sort_columns, descending=False)
    return ProposalPage(items=items, next_cursor=next_cursor)


@blueprint.patch("/<uuid:proposal_id>")
@blueprint.input(ProposalUpdate)
@blueprint.output(ProposalResponse)
def update_proposal(proposal_id: UUID, json_data: ProposalUpdate) -> ProposalResponse:
    proposal = get_owned_row(ActionProposal, proposal_id, get_current_user(), for_update=True)
    require_pending(proposal)
    json_data.apply_to(proposal)
    emit_after_commit(proposal.user_id, ProposalsUpdatedEvent())
    db.session.commit()
    return ProposalResponse.model_validate(proposal)


@blueprint.post("/confirm")
@blueprint.input(ProposalSelection)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def confirm_proposals(json_data: ProposalSelection) -> str:
    """Execute all of the proposals or none. Each is executed once, however often it is sent."""
    for proposal in lock_selected_proposals(json_data):
        confirm_proposal(get_current_user(), proposal)
    db.session.commit()
    return ""


@blueprint.post("/decline")
@allow_expired_plan
@blueprint.input(ProposalSelection)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def decline_proposals(json_data: ProposalSelection) -> str:
    for proposal in lock_selected_proposals(json_data):
        decline_proposal(proposal)
    db.session.commit()
    return ""
