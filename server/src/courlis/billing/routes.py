from http import HTTPStatus

from apiflask import APIBlueprint
from flask import request

from courlis.auth.current_user import get_current_user, get_user_limit_key
from courlis.auth.models import Plan, User
from courlis.billing.allowances import get_allowance_limit, get_remaining_allowance
from courlis.billing.rules import PLAN_LIMITS, PLANS_BY_PRODUCT_ID, AllowanceKind
from courlis.billing.schemas import (
    AllowanceBalance,
    AllowanceLimit,
    Entitlement,
    PlanCatalog,
    PlanDescription,
    PurchaseRequest,
    SubscriptionSummary,
)
from courlis.billing.subscriptions import apply_purchase, find_current_subscription, get_store
from courlis.core.database import db
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_anonymous, allow_expired_plan
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.stores import StoreName

blueprint = APIBlueprint("billing", __name__, url_prefix=API_PREFIX)


def describe_plan(product_id: str, plan: Plan) -> PlanDescription:
    return PlanDescription(
        tier=plan,
        product_id=product_id,
        mailbox_limit=PLAN_LIMITS[plan].mailbox_count,
        features=sorted(PLAN_LIMITS[plan].features),
        allowances=[
            AllowanceLimit(kind=kind, limit=get_allowance_limit(plan, kind))
            for kind in AllowanceKind
        ],
    )


def describe_entitlement(user: User) -> Entitlement:
    plan = user.plan
    subscription = find_current_subscription(user)
    return Entitlement(
        plan=plan,
        ends_at={Plan.TRIAL: user.trial_ends_at, Plan.EXPIRED: None}.get(plan, user.paid_until),
        subscription=SubscriptionSummary.model_validate(subscription) if subscription else None,
        mailbox_limit=PLAN_LIMITS[plan].mailbox_count,
        features=sorted(PLAN_LIMITS[plan].features),
        allowances=[
            AllowanceBalance(
                kind=kind,
                limit=get_allowance_limit(plan, kind),
                remaining=get_remaining_allowance(user, kind),
            )
            for kind in AllowanceKind
        ],
    )


@blueprint.get("/plans")
@blueprint.output(PlanCatalog)
def list_plans() -> PlanCatalog:
    return PlanCatalog(
        items=[describe_plan(product_id, plan) for product_id, plan in PLANS_BY_PRODUCT_ID.items()],
        stores=list(get_services().stores),
    )


@blueprint.get("/entitlement")
@blueprint.output(Entitlement)
def get_entitlement() -> Entitlement:
    return describe_entitlement(get_current_user())


@blueprint.post("/purchases")
@allow_expired_plan
@limiter.limit("120 per hour", key_func=get_user_limit_key)
@blueprint.input(PurchaseRequest)
@blueprint.output(Entitlement)
def submit_purchase(json_data: PurchaseRequest) -> Entitlement:
    """Verify a store's proof of purchase and set the plan. Repeating it changes nothing."""
    user = get_current_user()
    store = get_store(json_data.store)
    purchase = store.verify_purchase(json_data.proof)
    apply_purchase(purchase, user)
    db.session.commit()
    store.acknowledge_purchase(purchase)
    return describe_entitlement(user)


@blueprint.post("/store-notices/<any(app_store, play_store):store_name>")
@allow_anonymous
@limiter.limit("600 per minute")
@blueprint.doc(hide=True)
def receive_store_notice(store_name: str) -> tuple[str, HTTPStatus]:
    """Apply a renewal, cancellation or refund. The body is in the store's own format."""
    store = get_store(StoreName(store_name))
    purchase = store.verify_notice(request.get_data())
    if purchase and apply_purchase(purchase):
        db.session.commit()
        store.acknowledge_purchase(purchase)
    return "", HTTPStatus.OK
