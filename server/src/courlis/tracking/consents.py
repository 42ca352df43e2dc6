"""Recipients' answers about tracking, and the decision that follows from them."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.tracking.models import TrackingConsent, TrackingSettings
from courlis.tracking.schemas import RecipientCheckResponse


def load_consents(user_id: UUID, addresses: Iterable[str]) -> dict[str, TrackingConsent]:
    statement = select(TrackingConsent).where(
        TrackingConsent.user_id == user_id, TrackingConsent.address.in_(addresses)
    )
    return {consent.address: consent for consent in db.session.scalars(statement)}


def record_consent(user_id: UUID, address: str, is_allowed: bool, wording: str) -> None:
    answer = {"is_allowed": is_allowed, "answered_at": get_current_time(), "wording": wording}
    db.session.execute(
        insert(TrackingConsent)
        .values(user_id=user_id, address=address.lower(), **answer)
        .on_conflict_do_update(index_elements=["user_id", "address"], set_=answer)
    )


def is_consent_required(user: User) -> bool:
    statement = select(TrackingSettings.requires_consent).where(TrackingSettings.user_id == user.id)
    return bool(db.session.scalar(statement))


def set_consent_required(user: User, requires_consent: bool) -> None:
    db.session.execute(
        insert(TrackingSettings)
        .values(user_id=user.id, requires_consent=requires_consent)
        .on_conflict_do_update(
            index_elements=["user_id"], set_={"requires_consent": requires_consent}
        )
    )


def check_recipients(user: User, addresses: Iterable[str]) -> RecipientCheckResponse:
    unique_addresses = {address.lower() for address in addresses}
    consents = load_consents(user.id, unique_addresses)
    refused = {address for address, consent in consents.items() if not consent.is_allowed}
    unconfirmed = unique_addresses - set(consents) if is_consent_required(user) else set()
    return RecipientCheckResponse(
        can_track=not (refused or unconfirmed),
        refused_addresses=sorted(refused),
        unconfirmed_addresses=sorted(unconfirmed),
    )
