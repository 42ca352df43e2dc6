"""The one feature gate, for routes, background tasks and assistant tokens."""

from http import HTTPStatus

from courlis.auth.models import Plan, User
from courlis.billing.rules import PLAN_LIMITS, Feature
from courlis.core.errors import ApiError


class PlanLimitError(ApiError):
    def __init__(self, limit_name: str, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "plan_limit", message, {"limit": limit_name})


def has_feature(user: User, feature: Feature) -> bool:
    return feature in PLAN_LIMITS[user.plan].features


def require_feature(user: User, feature: Feature) -> None:
    if has_feature(user, feature):
        return
    if user.plan == Plan.EXPIRED:
        raise ApiError(HTTPStatus.FORBIDDEN, "plan_expired", "The account's plan has expired")
    raise PlanLimitError(feature, f"plan {user.plan} does not include the feature {feature}")
