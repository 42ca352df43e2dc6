"""A store that takes no money. The real App Store adapter verifies what it signs."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from redis import Redis

from courlis.adapters.app_store import AppStore
from courlis.core.clock import get_current_time
from courlis.core.schemas import ApiModel
from courlis.core.settings import Settings, get_settings
from dev.fakes.app_store_signer import AppStoreSigner

BILLING_PERIOD = timedelta(days=30)
ENVIRONMENT = "Sandbox"

signer = AppStoreSigner()


class PurchaseOutcome(StrEnum):
    PURCHASED = "purchased"
    PENDING = "pending"
    CANCELLED = "cancelled"
    FAILED = "failed"


class Transaction(ApiModel):
    app_account_token: UUID
    product_id: str
    original_transaction_id: str = Field(default_factory=lambda data: data["app_account_token"].hex)
    bundle_id: str = Field(default_factory=lambda: get_settings().app_id)
    environment: str = ENVIRONMENT
    purchase_date: datetime = Field(default_factory=get_current_time)
    expires_date: datetime = Field(default_factory=lambda: get_current_time() + BILLING_PERIOD)
    revocation_date: datetime | None = None


def build_app_store_adapter(settings: Settings) -> AppStore:
    return AppStore(
        root_certificate=signer.root_certificate,
        bundle_id=settings.app_id,
        apple_id=1,
        accepts_test_purchases=True,
    )


def sign_transaction(transaction: Transaction, transaction_signer: AppStoreSigner = signer) -> str:
    payload = transaction.model_dump(exclude_none=True)
    return transaction_signer.sign_payload(
        {**payload, "appAccountToken": str(transaction.app_account_token)}
    )


def build_notice(notice_type: str, transaction: Transaction, **renewal: object) -> dict[str, str]:
    data = {
        "bundleId": transaction.bundle_id,
        "environment": ENVIRONMENT,
        "signedTransactionInfo": sign_transaction(transaction),
        "signedRenewalInfo": signer.sign_payload(
            {"environment": ENVIRONMENT, "autoRenewStatus": 1, **renewal}
        ),
    }
    return {"signedPayload": signer.sign_payload({"notificationType": notice_type, "data": data})}


def read_state(field_name: str) -> str | None:
    settings = get_settings()
    with Redis.from_url(settings.redis_url, decode_responses=True) as redis:
        value = redis.hget(f"{settings.redis_namespace}:fake_store", field_name)
    return str(value) if value else None


def write_state(field_name: str, value: str) -> None:
    settings = get_settings()
    with Redis.from_url(settings.redis_url) as redis:
        redis.hset(f"{settings.redis_namespace}:fake_store", field_name, value)


def get_outcome() -> PurchaseOutcome:
    return PurchaseOutcome(read_state("outcome") or PurchaseOutcome.PURCHASED)


def set_outcome(outcome: PurchaseOutcome) -> None:
    write_state("outcome", outcome)


def find_transaction(account_id: UUID) -> Transaction | None:
    stored_json = read_state(str(account_id))
    return Transaction.model_validate_json(stored_json) if stored_json else None


def save_transaction(transaction: Transaction) -> None:
    write_state(str(transaction.app_account_token), transaction.model_dump_json())
