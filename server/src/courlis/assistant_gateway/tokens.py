import secrets
from hashlib import sha256

from sqlalchemy import select

from courlis.assistant_gateway.models import AssistantToken
from courlis.auth.models import User
from courlis.core.database import db

TOKEN_PREFIX = "courlis_"
TOKEN_BYTE_COUNT = 32


def generate_secret() -> str:
    return TOKEN_PREFIX + secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_secret(secret: str) -> str:
    """The secret has 256 random bits, so it needs no salt and no slow hash."""
    return sha256(secret.encode()).hexdigest()


def find_active_token(secret: str) -> AssistantToken | None:
    statement = select(AssistantToken).filter_by(token_hash=hash_secret(secret), revoked=False)
    return db.session.scalar(statement.join(User).where(User.deleted_at.is_(None)))
