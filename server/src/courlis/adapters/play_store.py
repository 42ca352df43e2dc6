"""The Google Play Developer API's subscriptionsv2, and its notices through Pub/Sub push."""

from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

import requests
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.requests_client import AssertionSession
from joserfc.jwk import RSAKey
from pydantic import Base64Bytes, BaseModel, Field, SecretStr, ValidationError

from courlis.core.clock import get_current_time
from courlis.core.schemas import ApiModel
from courlis.service_interfaces.stores import (
    InvalidPurchaseError,
    Renewal,
    StoreName,
    StoreUnavailableError,
    VerifiedPurchase,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 8
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# A cancelled subscription stays paid until its expiry time.
PAID_STATES = {f"SUBSCRIPTION_STATE_{name}" for name in ("ACTIVE", "IN_GRACE_PERIOD", "CANCELED")}


class ServiceAccount(BaseModel):
    client_email: str
    private_key: SecretStr
    token_uri: str


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    start_time: datetime | None = None
    line_items: list[LineItem] = Field(min_length=1)
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


class PurchaseNotice(ApiModel):
    purchase_token: str


class DeveloperNotice(ApiModel):
    subscription_notification: PurchaseNotice | None = None
    voided_purchase_notification: PurchaseNotice | None = None


class PubSubMessage(ApiModel):
    data: Base64Bytes


class PubSubPush(ApiModel):
    message: PubSubMessage


@dataclass(kw_only=True)
class PlayStore:
    service_account: ServiceAccount
    package_name: str
    accepts_test_purchases: bool
    api_url: str = "https://androidpublisher.googleapis.com"

    def call_api(self, method: str, path: str) -> bytes:
        url = f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases"
        try:
            with AssertionSession(
                token_endpoint=self.service_account.token_uri,
                issuer=self.service_account.client_email,
                subject=None,
                claims={"scope": SCOPE},
                key=RSAKey.import_key(self.service_account.private_key.get_secret_value()),
                header={"alg": "RS256"},
                default_timeout=REQUEST_TIMEOUT_SECONDS,
            ) as session:
                response: requests.Response = session.request(method, f"{url}/{path}")
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidPurchaseError(f"Google Play returned status {response.status_code}")
            response.raise_for_status()
        except (requests.RequestException, AuthlibBaseError) as error:
            raise StoreUnavailableError(f"Google Play failed: {type(error).__name__}") from error
        return response.content

    def verify_purchase(self, proof: str) -> VerifiedPurchase:
        now = get_current_time()
        subscription = SubscriptionPurchase.model_validate_json(
            self.call_api("GET", f"subscriptionsv2/tokens/{quote(proof, safe='')}")
        )
        if subscription.test_purchase is not None and not self.accepts_test_purchases:
            raise InvalidPurchaseError("STORE_ACCEPTS_TEST_PURCHASES is false")
        item = subscription.line_items[0]
        is_paid = subscription.subscription_state in PAID_STATES
        is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        return VerifiedPurchase(
            store=StoreName.PLAY_STORE,
            reference=proof,
            account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
            product_id=item.product_id,
            # Both times are absent while the first payment is pending.
            purchased_at=subscription.start_time or datetime.fromtimestamp(0, UTC),
            expires_at=item.expiry_time or now,
            reported_at=now,
            is_revoked=not is_paid,
            renewal=Renewal(item.auto_renewing_plan.auto_renew_enabled),
            replaced_reference=subscription.linked_purchase_token if is_paid else None,
            needs_acknowledgement=is_paid and is_unacknowledged,
        )

    def verify_notice(self, body: bytes) -> VerifiedPurchase | None:
        """The notice is not trusted: it only names the purchase to read from Google."""
        try:
            data = PubSubPush.model_validate_json(body).message.data
            notice = DeveloperNotice.model_validate_json(data)
        except ValidationError as error:
            raise InvalidPurchaseError("The body is not a Pub/Sub push message") from error
        purchase_notice = notice.subscription_notification or notice.voided_purchase_notification
        return self.verify_purchase(purchase_notice.purchase_token) if purchase_notice else None

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        if purchase.needs_acknowledgement:
            token = quote(purchase.reference, safe="")
            self.call_api("POST", f"subscriptions/{purchase.product_id}/tokens/{token}:acknowledge")
