from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from courlis.core.errors import InvalidInputError, ServiceUnavailableError


class StoreName(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class InvalidPurchaseError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_purchase", message)


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)


@dataclass(frozen=True)
class Renewal:
    is_enabled: bool
    # While a failed payment is retried, access lasts until this time.
    grace_until: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """The state of one subscription, as its store reported it at `reported_at`."""

    store: StoreName
    # Apple's originalTransactionId or Google's purchase token. Renewals keep it.
    reference: str = field(repr=False)
    # The id of the user who was signed in when they bought it.
    account_id: UUID | None
    product_id: str
    purchased_at: datetime
    reported_at: datetime
    expires_at: datetime
    is_revoked: bool
    # None when the proof does not cover renewal.
    renewal: Renewal | None = None
    replaced_reference: str | None = field(default=None, repr=False)
    needs_acknowledgement: bool = False


class Store(Protocol):
    """Each method raises InvalidPurchaseError or StoreUnavailableError."""

    def verify_purchase(self, proof: str) -> VerifiedPurchase: ...

    def verify_notice(self, body: bytes) -> VerifiedPurchase | None:
        """Return None for a notice that is about no subscription."""

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None: ...
