"""Monthly allowances of what costs the operator money. The caller commits."""

from datetime import date, datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.models import Plan, User
from courlis.billing.entitlements import PlanLimitError, require_feature
from courlis.billing.models import AllowanceUsage
from courlis.billing.rules import AllowanceKind, Feature, get_usage_month
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.settings import get_settings


def get_allowance_limit(plan: Plan, kind: AllowanceKind) -> int:
    settings = get_settings()
    allowances = {
        AllowanceKind.LETTERS: settings.monthly_letters,
        AllowanceKind.SMS: settings.monthly_sms,
        AllowanceKind.CALL_MINUTES: settings.monthly_call_minutes,
    }[kind]
    return {
        Plan.TRIAL: allowances.trial,
        Plan.SOLO: allowances.solo,
        Plan.PRO: allowances.pro,
        Plan.BUSINESS: allowances.business,
        Plan.EXPIRED: 0,
    }[plan]


def get_remaining_allowance(user: User, kind: AllowanceKind) -> int:
    used_amount = db.session.scalar(
        select(AllowanceUsage.amount).where(
            AllowanceUsage.user_id == user.id,
            AllowanceUsage.kind == kind,
            AllowanceUsage.month == get_usage_month(get_current_time()),
        )
    )
    return max(0, get_allowance_limit(user.plan, kind) - (used_amount or 0))


def consume_allowance(user: User, kind: AllowanceKind, amount: int = 1) -> None:
    """Use `amount` of this month's allowance, or raise a 403 and use none of it."""
    require_feature(user, Feature.WRITE)
    month = get_usage_month(get_current_time())
    limit = get_allowance_limit(user.plan, kind)
    # Adding zero creates the row and locks it until the transaction ends.
    if add_usage(user, kind, month, 0) + amount > limit:
        raise PlanLimitError(kind, f"plan {user.plan} allows {limit} {kind} a month")
    add_usage(user, kind, month, amount)


def record_usage(user: User, kind: AllowanceKind, amount: int) -> None:
    """Count usage that has already happened, even past the limit."""
    add_usage(user, kind, get_usage_month(get_current_time()), amount)


def refund_usage(user: User, kind: AllowanceKind, amount: int, used_at: datetime) -> None:
    add_usage(user, kind, get_usage_month(used_at), -amount)


def add_usage(user: User, kind: AllowanceKind, month: date, amount: int) -> int:
    """Return the month's new total, which is never negative."""
    return db.session.execute(
        insert(AllowanceUsage)
        .values(user_id=user.id, kind=kind, month=month, amount=max(0, amount))
        .on_conflict_do_update(
            index_elements=["user_id", "kind", "month"],
            set_={"amount": func.greatest(0, AllowanceUsage.amount + amount)},
        )
        .returning(AllowanceUsage.amount)
    ).scalar_one()
