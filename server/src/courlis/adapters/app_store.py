"""StoreKit 2 transactions and App Store Server Notifications V2.

Apple's library is imported on first use, because workers never need it.
"""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from functools import cached_property
from typing import TYPE_CHECKING, TypeVar
from uuid import UUID

from pydantic import ValidationError

from courlis.core.schemas import ApiModel
from courlis.service_interfaces.stores import (
    InvalidPurchaseError,
    Renewal,
    StoreName,
    VerifiedPurchase,
)

if TYPE_CHECKING:
    from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier

PayloadT = TypeVar("PayloadT")


class NoticeBody(ApiModel):
    signed_payload: str


def parse_timestamp(milliseconds: int | None) -> datetime:
    if milliseconds is None:
        raise InvalidPurchaseError("The transaction lacks a date that every subscription has")
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


@dataclass(kw_only=True)
class AppStore:
    # DER encoded.
    root_certificate: bytes
    bundle_id: str
    apple_id: int
    accepts_test_purchases: bool

    @cached_property
    def verifiers(self) -> list["SignedDataVerifier"]:
        from appstoreserverlibrary.models.Environment import Environment
        from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier

        test_environments = [Environment.SANDBOX] if self.accepts_test_purchases else []
        return [
            SignedDataVerifier(
                root_certificates=[self.root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=self.bundle_id,
                app_apple_id=self.apple_id,
            )
            for environment in (Environment.PRODUCTION, *test_environments)
        ]

    def decode_payload(self, decode: Callable[["SignedDataVerifier"], PayloadT]) -> PayloadT:
        from appstoreserverlibrary.signed_data_verifier import VerificationException

        statuses = []
        for verifier in self.verifiers:
            try:
                return decode(verifier)
            except VerificationException as error:
                statuses.append(error.status.name)
        raise InvalidPurchaseError(f"The signed payload failed verification: {statuses}")

    def verify_purchase(self, proof: str) -> VerifiedPurchase:
        transaction = self.decode_payload(
            lambda verifier: verifier.verify_and_decode_signed_transaction(proof)
        )
        if not transaction.originalTransactionId or not transaction.productId:
            raise InvalidPurchaseError("The transaction lacks originalTransactionId or productId")
        return VerifiedPurchase(
            store=StoreName.APP_STORE,
            reference=transaction.originalTransactionId,
            account_id=UUID(transaction.appAccountToken) if transaction.appAccountToken else None,
            product_id=transaction.productId,
            purchased_at=parse_timestamp(transaction.purchaseDate),
            reported_at=parse_timestamp(transaction.signedDate),
            expires_at=parse_timestamp(transaction.expiresDate),
            is_revoked=transaction.revocationDate is not None,
        )

    def verify_renewal(self, signed_renewal: str) -> Renewal:
        renewal = self.decode_payload(
            lambda verifier: verifier.verify_and_decode_renewal_info(signed_renewal)
        )
        grace_timestamp = renewal.gracePeriodExpiresDate
        return Renewal(
            is_enabled=bool(renewal.autoRenewStatus),
            grace_until=parse_timestamp(grace_timestamp) if grace_timestamp else None,
        )

    def verify_notice(self, body: bytes) -> VerifiedPurchase | None:
        try:
            signed_payload = NoticeBody.model_validate_json(body).signed_payload
        except ValidationError as error:
            raise InvalidPurchaseError("The notice has no signedPayload") from error
        data = self.decode_payload(
            lambda verifier: verifier.verify_and_decode_notification(signed_payload)
        ).data
        if not data or not data.signedTransactionInfo:
            return None
        renewal = self.verify_renewal(data.signedRenewalInfo) if data.signedRenewalInfo else None
        return replace(self.verify_purchase(data.signedTransactionInfo), renewal=renewal)

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Apple has no server-side acknowledgement: the app finishes the transaction."""
