import re
from hashlib import sha256

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from courlis.core.database import db
from courlis.core.text import fold_text
from courlis.service_interfaces.sms import IncomingSms
from courlis.sms.models import SmsOptOut

OPT_OUT_PATTERN = re.compile(r"\W*(stop|arret|unsubscribe)\b")
OPT_IN_PATTERN = re.compile(r"\W*start\W*")


def hash_phone(phone: str) -> str:
    return sha256(phone.encode()).hexdigest()


def is_opted_out(phone: str) -> bool:
    return db.session.get(SmsOptOut, hash_phone(phone)) is not None


def apply_incoming_sms(sms: IncomingSms) -> None:
    text = fold_text(sms.text)
    phone_hash = hash_phone(sms.sender)
    if OPT_OUT_PATTERN.match(text):
        db.session.execute(insert(SmsOptOut).values(phone_hash=phone_hash).on_conflict_do_nothing())
    elif OPT_IN_PATTERN.fullmatch(text):
        db.session.execute(delete(SmsOptOut).where(SmsOptOut.phone_hash == phone_hash))
