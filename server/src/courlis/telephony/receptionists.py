from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.models import User
from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.core.database import db
from courlis.core.errors import ConflictError, InvalidInputError
from courlis.crm.rules import convert_to_e164
from courlis.telephony.models import PhoneNumber, Receptionist
from courlis.telephony.schemas import ReceptionistUpdate
from courlis.telephony.transfer_rules import is_transfer_allowed


def ensure_receptionist(user: User) -> Receptionist:
    statement = select(Receptionist).filter_by(user_id=user.id)
    while (receptionist := db.session.scalar(statement)) is None:
        db.session.execute(
            insert(Receptionist)
            .values(user_id=user.id, locale=user.locale)
            .on_conflict_do_nothing()
        )
    return receptionist


def select_free_numbers() -> Select[str]:
    is_assigned = exists().where(Receptionist.phone_number == PhoneNumber.number)
    return select(PhoneNumber.number).where(~is_assigned).order_by(PhoneNumber.number)


def lock_free_number(number: str) -> None:
    db.session.get(PhoneNumber, number, with_for_update=True)
    if not db.session.scalar(select_free_numbers().filter_by(number=number)):
        raise ConflictError("phone_number_taken", "phoneNumber is not a free number")


def normalize_transfer_number(text: str, country: str) -> str:
    number = convert_to_e164(text, country)
    if number is None:
        raise InvalidInputError("transfer_number_invalid", "number must be a possible phone number")
    # A transfer to a receptionist could loop.
    pool_number = db.session.get(PhoneNumber, number)
    if pool_number or not is_transfer_allowed(number):
        raise InvalidInputError("transfer_number_refused", "The operator does not allow number")
    return number


def apply_changes(receptionist: Receptionist, changes: ReceptionistUpdate) -> None:
    if changes.enabled or changes.phone_number is not None:
        require_feature(receptionist.user, Feature.RECEPTIONIST)
    if changes.phone_number is not None and changes.phone_number != receptionist.phone_number:
        lock_free_number(changes.phone_number)
    for rule in changes.transfer_rules or ():
        rule.number = normalize_transfer_number(rule.number, receptionist.user.country)
    changes.apply_to(receptionist)
    receptionist.enabled &= receptionist.phone_number is not None
