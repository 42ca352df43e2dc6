"""Creating, editing and moving deals."""

from uuid import UUID

from sqlalchemy import func, select, update

from courlis.auth.current_user import find_created_row, get_owned_row
from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import acquire_transaction_lock
from courlis.core.task_queue import enqueue_after_commit
from courlis.crm.models import CLOSED_STAGES, Contact, Deal, DealStage
from courlis.crm.schemas import DealCreate, DealUpdate


def get_deal_for_update(user: User, deal_id: UUID) -> Deal:
    """Lock the user's pipeline, whose positions one change can shift, and return the deal."""
    acquire_transaction_lock("pipeline", user.id)
    return get_owned_row(Deal, deal_id, user, for_update=True)


def shift_following_deals(deal: Deal, offset: int) -> None:
    db.session.execute(
        update(Deal)
        .where(
            Deal.user_id == deal.user_id,
            Deal.stage == deal.stage,
            Deal.position >= deal.position,
            Deal.id != deal.id,
        )
        .values(position=Deal.position + offset)
    )


def move_deal(deal: Deal, stage: DealStage, position: int = 0) -> None:
    """Move a deal from `get_deal_for_update`. A `position` past the column's end is its end."""
    shift_following_deals(deal, -1)
    other_deal_count = db.session.execute(
        select(func.count()).where(
            Deal.user_id == deal.user_id, Deal.stage == stage, Deal.id != deal.id
        )
    ).scalar_one()
    if stage != deal.stage:
        deal.stage = stage
        deal.updated_at = get_current_time()
        deal.closed_at = deal.updated_at if stage in CLOSED_STAGES else None
        if deal.closed_at:
            enqueue_after_commit("default.apply_follow_up_stop_rules", deal.user_id)
    deal.position = min(position, other_deal_count)
    shift_following_deals(deal, 1)


def apply_deal_changes(user: User, deal: Deal, changes: DealUpdate) -> None:
    values = changes.model_dump(exclude_unset=True, by_alias=False)
    stage = values.pop("stage", deal.stage)
    position = values.pop("position", deal.position if stage == deal.stage else 0)
    if "contact_id" in values:
        contact_id = values.pop("contact_id")
        values["contact"] = contact_id and get_owned_row(Contact, contact_id, user)
    for field_name, value in values.items():
        setattr(deal, field_name, value)
    if values:
        deal.updated_at = get_current_time()
    if (stage, position) != (deal.stage, deal.position):
        move_deal(deal, stage, position)
    db.session.flush()


def add_deal(user: User, request: DealCreate) -> Deal:
    acquire_transaction_lock("pipeline", user.id)
    if deal := find_created_row(Deal, request.id, user):
        return deal
    deal = Deal(
        id=request.id, user_id=user.id, title=request.title, stage=DealStage.NEW, position=0
    )
    db.session.add(deal)
    shift_following_deals(deal, 1)
    apply_deal_changes(user, deal, request)
    return deal


def remove_deal(deal: Deal) -> None:
    shift_following_deals(deal, -1)
    db.session.delete(deal)
