"""Applying verified purchases. Nothing else sets a user's paid plan."""

from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.billing.events import PlanUpdatedEvent
from courlis.billing.models import Subscription
from courlis.billing.rules import PAID_PLANS, PLANS_BY_PRODUCT_ID
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.locks import acquire_transaction_lock
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import enqueue_after_commit
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.stores import (
    InvalidPurchaseError,
    Store,
    StoreName,
    StoreUnavailableError,
    VerifiedPurchase,
)


def get_store(name: StoreName) -> Store:
    store = get_services().stores.get(name)
    if store is None:
        raise StoreUnavailableError(f"store {name} is not configured")
    return store


def find_current_subscription(user: User) -> Subscription | None:
    """Return the paid subscription with the highest tier."""
    subscriptions = db.session.scalars(
        select(Subscription).where(
            Subscription.user_id == user.id, ~Subscription.is_revoked, ~Subscription.is_replaced
        )
    )
    return max(
        (candidate for candidate in subscriptions if candidate.paid_until > get_current_time()),
        key=lambda candidate: (PAID_PLANS.index(candidate.plan), candidate.paid_until),
        default=None,
    )


def refresh_paid_plan(user: User) -> None:
    lock_user(user)
    db.session.refresh(user)
    subscription = find_current_subscription(user)
    user.paid_plan = subscription.plan if subscription else None
    user.paid_until = subscription.paid_until if subscription else None
    enqueue_after_commit("default.apply_mailbox_limits")
    emit_after_commit(user.id, PlanUpdatedEvent(plan=user.plan))


def build_subscription_id(store: StoreName, reference: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"{store}:{reference}")


def lock_subscription(store: StoreName, reference: str) -> Subscription | None:
    subscription_id = build_subscription_id(store, reference)
    acquire_transaction_lock("subscription", subscription_id)
    return db.session.get(Subscription, subscription_id)


def is_outdated(purchase: VerifiedPurchase, subscription: Subscription) -> bool:
    """Return whether `purchase` is a replay, or describes an earlier period or state."""
    stored_version = (subscription.purchased_at, subscription.reported_at)
    return (purchase.purchased_at, purchase.reported_at) <= stored_version


def find_owner(purchase: VerifiedPurchase, subscription: Subscription | None) -> User | None:
    """Return the latest buyer, or else the user who restored it. Deleted accounts own nothing."""
    candidates = [subscription.user] if subscription else []
    is_latest = subscription is None or not is_outdated(purchase, subscription)
    if is_latest and purchase.account_id and (buyer := db.session.get(User, purchase.account_id)):
        candidates.insert(0, buyer)
    return next((user for user in candidates if not user.deleted_at), None)


def copy_purchase_state(purchase: VerifiedPurchase, subscription: Subscription) -> None:
    if purchase.renewal:
        subscription.will_renew = purchase.renewal.is_enabled
        subscription.grace_until = purchase.renewal.grace_until
    elif purchase.purchased_at != subscription.purchased_at:
        subscription.will_renew = True
        subscription.grace_until = None
    subscription.plan = PLANS_BY_PRODUCT_ID[purchase.product_id]
    subscription.purchased_at = purchase.purchased_at
    subscription.reported_at = purchase.reported_at
    subscription.expires_at = purchase.expires_at
    subscription.is_revoked = purchase.is_revoked


def save_subscription(
    purchase: VerifiedPurchase, subscription: Subscription | None, owner: User
) -> None:
    subscription = subscription or Subscription(
        id=build_subscription_id(purchase.store, purchase.reference),
        store=purchase.store,
        user=owner,
    )
    affected_users = {subscription.user, owner}
    subscription.user = owner
    copy_purchase_state(purchase, subscription)
    db.session.add(subscription)
    if purchase.replaced_reference and (
        replaced_subscription := lock_subscription(purchase.store, purchase.replaced_reference)
    ):
        replaced_subscription.is_replaced = True
        affected_users.add(replaced_subscription.user)
    for user in sorted(affected_users, key=lambda user: user.id):
        refresh_paid_plan(user)


def apply_purchase(purchase: VerifiedPurchase, claimant: User | None = None) -> bool:
    """Store `purchase` and return whether it has an owner. A store's notice has no `claimant`."""
    if purchase.product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"product {purchase.product_id} is not a Courlis plan")
    subscription = lock_subscription(purchase.store, purchase.reference)
    owner = find_owner(purchase, subscription) or claimant
    if owner is None:
        return False
    if claimant and owner is not claimant:
        raise ConflictError("purchase_owned_by_other_user", "The purchase belongs to another user")
    if subscription is None or not is_outdated(purchase, subscription):
        save_subscription(purchase, subscription, owner)
    elif subscription.user is not owner:
        subscription.user = owner
        refresh_paid_plan(owner)
    return True
