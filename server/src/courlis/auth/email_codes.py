"""Single-use 6-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from passlib.hash import argon2
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.models import EmailCode
from courlis.core.clock import get_current_time
from courlis.core.database import db

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5

# The minimum Argon2id cost that OWASP recommends.
code_hasher = argon2.using(memory_cost=19_456, rounds=2, parallelism=1)


def issue_email_code(email: str) -> str:
    """Return a new code for `email`. It replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": code_hasher.hash(code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )
    return code


def consume_email_code(email: str, code: str) -> bool:
    """Return whether `code` is valid. The caller commits in both cases, to count the attempt."""
    email_code = db.session.scalar(
        select(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.expires_at > get_current_time(),
            EmailCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .with_for_update()
    )
    if email_code is None:
        return False
    if not code_hasher.verify(code, email_code.code_hash):
        email_code.attempt_count += 1
        return False
    db.session.delete(email_code)
    return True


def delete_expired_codes() -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))
