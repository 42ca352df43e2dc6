from datetime import datetime

from pydantic import Field

from courlis.auth.models import Plan
from courlis.billing.rules import AllowanceKind, Feature
from courlis.core.schemas import ApiModel, RequestModel
from courlis.service_interfaces.stores import StoreName


class AllowanceLimit(ApiModel):
    kind: AllowanceKind
    limit: int


class AllowanceBalance(AllowanceLimit):
    remaining: int


class PlanDescription(ApiModel):
    tier: Plan
    product_id: str
    mailbox_limit: int
    features: list[Feature]
    allowances: list[AllowanceLimit]


class PlanCatalog(ApiModel):
    items: list[PlanDescription]
    stores: list[StoreName] = Field(description="The stores whose purchases this server verifies")


class SubscriptionSummary(ApiModel):
    store: StoreName
    will_renew: bool


class Entitlement(ApiModel):
    plan: Plan
    ends_at: datetime | None = Field(description="The end of the trial or of the paid period")
    subscription: SubscriptionSummary | None
    mailbox_limit: int
    features: list[Feature]
    allowances: list[AllowanceBalance]


class PurchaseRequest(RequestModel):
    store: StoreName
    proof: str = Field(
        max_length=20_000,
        pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$",
        description="StoreKit's signed transaction, or Google Play's purchase token",
    )
