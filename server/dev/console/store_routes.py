"""The fake store: its console page, and the routes that the app's fake billing module calls."""

from datetime import timedelta
from uuid import UUID

from flask import current_app, flash, redirect, render_template, request, url_for
from sqlalchemy import select
from werkzeug import Response

from courlis.auth.models import TRIAL_DURATION, User
from courlis.billing.subscriptions import refresh_paid_plan
from courlis.core.clock import get_current_time
from courlis.core.database import db
from dev.console.navigation import create_console_blueprint
from dev.fakes import app_store
from dev.fakes.app_store import PurchaseOutcome, Transaction
from dev.seed.demo_account import DEMO_EMAIL

blueprint = create_console_blueprint("console_store", "Store")


def send_notice(notice_type: str, transaction: Transaction) -> None:
    app_store.save_transaction(transaction)
    notice = app_store.build_notice(notice_type, transaction, autoRenewStatus=0)
    current_app.test_client().post("/api/v1/store-notices/app_store", json=notice)


def set_remaining_trial(user: User, remaining_duration: timedelta) -> None:
    """Also expire the user's subscription, so that the trial decides the plan."""
    user.trial_ends_at = get_current_time() + remaining_duration
    refresh_paid_plan(user)
    db.session.commit()
    if transaction := app_store.find_transaction(user.id):
        transaction.expires_date = get_current_time()
        send_notice("EXPIRED", transaction)


def expire_plan(user: User) -> None:
    set_remaining_trial(user, timedelta(days=-1))


def restart_trial(user: User) -> None:
    set_remaining_trial(user, TRIAL_DURATION)


def cancel_renewal(user: User) -> None:
    if transaction := app_store.find_transaction(user.id):
        send_notice("DID_CHANGE_RENEWAL_STATUS", transaction)


def refund_purchase(user: User) -> None:
    if transaction := app_store.find_transaction(user.id):
        transaction.revocation_date = get_current_time()
        send_notice("REFUND", transaction)


PLAN_ACTIONS = {
    "Expire the plan": expire_plan,
    "Restart the trial": restart_trial,
    "Cancel the renewal": cancel_renewal,
    "Refund the purchase": refund_purchase,
}


@blueprint.get("/store")
def show_page() -> str:
    return render_template(
        "store.html",
        outcomes=PurchaseOutcome,
        current_outcome=app_store.get_outcome(),
        actions=PLAN_ACTIONS,
        email=request.args.get("email", DEMO_EMAIL),
    )


@blueprint.post("/store/outcome")
def set_purchase_outcome() -> Response:
    app_store.set_outcome(PurchaseOutcome(request.form["outcome"]))
    return redirect(url_for(".show_page"))


@blueprint.post("/store/plan-changes")
def change_plan() -> Response:
    user = db.one_or_404(select(User).where(User.email == request.form["email"]))
    PLAN_ACTIONS[request.form["action"]](user)
    db.session.refresh(user)
    flash(f"The plan of {user.email} is now: {user.plan}.")
    return redirect(url_for(".show_page", email=user.email))


def describe_purchase(transaction: Transaction) -> dict[str, str]:
    return {
        "transactionId": transaction.original_transaction_id,
        "proof": app_store.sign_transaction(transaction),
    }


@blueprint.post("/store/accounts/<uuid:account_id>/purchases/<product_id>")
def purchase_product(account_id: UUID, product_id: str) -> dict[str, object]:
    outcome = app_store.get_outcome()
    if outcome != PurchaseOutcome.PURCHASED:
        return {"status": outcome}
    transaction = Transaction(app_account_token=account_id, product_id=product_id)
    app_store.save_transaction(transaction)
    return {"status": outcome, "purchase": describe_purchase(transaction)}


@blueprint.get("/store/accounts/<uuid:account_id>/purchases")
def list_purchases(account_id: UUID) -> list[dict[str, str]]:
    transaction = app_store.find_transaction(account_id)
    if transaction is None or transaction.revocation_date:
        return []
    return [describe_purchase(transaction)] if transaction.expires_date > get_current_time() else []
