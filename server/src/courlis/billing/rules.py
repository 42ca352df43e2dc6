"""What each plan includes."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum

from courlis.auth.models import Plan


class Feature(StrEnum):
    # Any change or AI use that an expired, read-only account is denied.
    WRITE = "write"
    RECEPTIONIST = "receptionist"


class AllowanceKind(StrEnum):
    LETTERS = "letters"
    SMS = "sms"
    CALL_MINUTES = "call_minutes"


@dataclass(frozen=True)
class PlanLimits:
    mailbox_count: int
    features: frozenset[Feature]


PRO_LIMITS = PlanLimits(mailbox_count=3, features=frozenset(Feature))

PLAN_LIMITS = {
    Plan.TRIAL: PRO_LIMITS,
    Plan.SOLO: PlanLimits(mailbox_count=1, features=frozenset({Feature.WRITE})),
    Plan.PRO: PRO_LIMITS,
    Plan.BUSINESS: PlanLimits(mailbox_count=10, features=frozenset(Feature)),
    Plan.EXPIRED: PlanLimits(mailbox_count=0, features=frozenset()),
}

# From the lowest tier to the highest.
PAID_PLANS = (Plan.SOLO, Plan.PRO, Plan.BUSINESS)
# Both stores use these product ids.
PLANS_BY_PRODUCT_ID = {f"courlis.{plan}.monthly": plan for plan in PAID_PLANS}


def get_usage_month(time: datetime) -> date:
    return time.astimezone(UTC).date().replace(day=1)
