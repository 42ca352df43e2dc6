"""Encryption of stored secrets under the rotatable ENCRYPTION_KEYS."""

from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import Dialect, Text, TypeDecorator

from courlis.core.settings import get_settings


def get_cipher() -> MultiFernet:
    keys = (key.get_secret_value() for key in get_settings().encryption_keys)
    # `openssl rand -base64` writes the standard alphabet, and Fernet takes only the URL-safe one.
    return MultiFernet([Fernet(key.replace("+", "-").replace("/", "_")) for key in keys])


class EncryptedText(TypeDecorator[str]):
    """A text column that is plaintext in Python and a Fernet token in PostgreSQL."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else get_cipher().encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else get_cipher().decrypt(value).decode()
