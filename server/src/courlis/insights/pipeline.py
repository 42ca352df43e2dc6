"""The columns of the pipeline board. Amounts are never summed across currencies."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, func, select

from courlis.auth.models import User
from courlis.core.bulk_statements import match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.text import fold_text
from courlis.crm.contacts import match_contact_query
from courlis.crm.models import Deal, DealStage
from courlis.crm.schemas import DealResponse
from courlis.insights.schemas import (
    ContactActivity,
    MoneyTotal,
    PipelineColumn,
    PipelineDeal,
    PipelineQuery,
    PipelineResponse,
    StageSummary,
)
from courlis.mail.models import Message, Thread
from courlis.tracking.models import IS_COUNTED_EVENT, TrackingEvent

RECENT_ACTIVITY_WINDOW = timedelta(days=7)


def summarize_stages(deal_filter: ColumnElement[bool]) -> list[StageSummary]:
    summaries = {stage: StageSummary(stage=stage, deal_count=0, totals=[]) for stage in DealStage}
    statement = (
        select(Deal.stage, Deal.currency, func.count(), func.sum(Deal.value))
        .where(deal_filter)
        .group_by(Deal.stage, Deal.currency)
        .order_by(Deal.currency)
    )
    for stage, currency, deal_count, value in db.session.execute(statement):
        summaries[stage].deal_count += deal_count
        summaries[stage].totals.append(MoneyTotal(currency=currency, value=value))
    return list(summaries.values())


def load_first_deals(deal_filter: ColumnElement[bool], query: PipelineQuery) -> Sequence[Deal]:
    if query.q:
        rank = func.row_number().over(partition_by=Deal.stage, order_by=Deal.position)
        matches = select(Deal.id, rank.label("rank")).where(deal_filter).subquery()
        is_listed = Deal.id.in_(select(matches.c.id).where(matches.c.rank <= query.limit))
        return db.session.scalars(select(Deal).where(is_listed).order_by(Deal.position)).all()
    # Naming every stage lets the index find the top of each column.
    statement = select(Deal).where(
        deal_filter, Deal.stage.in_(DealStage), Deal.position < query.limit
    )
    return db.session.scalars(statement.order_by(Deal.position)).all()


def load_recent_activity(user: User, deals: Sequence[Deal]) -> dict[str, ContactActivity]:
    """Return the last counted event of each address of the deals' contacts."""
    addresses = {email for deal in deals if deal.contact for email in deal.contact.emails}
    statement = (
        select(Thread.correspondent_address, TrackingEvent.kind, TrackingEvent.at)
        .join_from(TrackingEvent, Message)
        .join(Thread)
        .where(
            TrackingEvent.user_id == user.id,
            TrackingEvent.at > get_current_time() - RECENT_ACTIVITY_WINDOW,
            IS_COUNTED_EVENT,
            match_any(Thread.correspondent_address, addresses),
        )
        .order_by(TrackingEvent.at)
    )
    return {
        address: ContactActivity(kind=kind, at=at)
        for address, kind, at in db.session.execute(statement)
    }


def build_card(deal: Deal, activity_by_address: dict[str, ContactActivity]) -> PipelineDeal:
    activities = filter(
        None, map(activity_by_address.get, deal.contact.emails if deal.contact else [])
    )
    last_activity = max(activities, key=lambda activity: activity.at, default=None)
    return PipelineDeal(deal=DealResponse.model_validate(deal), last_activity=last_activity)


def build_pipeline(user: User, query: PipelineQuery) -> PipelineResponse:
    deal_filter = Deal.user_id == user.id
    if query.q:
        title_matches = func.strpos(func.lower(func.unaccent(Deal.title)), fold_text(query.q)) > 0
        deal_filter &= title_matches | Deal.contact.has(match_contact_query(query.q))
    deals = load_first_deals(deal_filter, query)
    activity_by_address = load_recent_activity(user, deals)
    columns = [
        PipelineColumn(
            **dict(summary),
            cards=[
                build_card(deal, activity_by_address)
                for deal in deals
                if deal.stage == summary.stage
            ],
        )
        for summary in summarize_stages(deal_filter)
    ]
    return PipelineResponse(columns=columns)
