from base64 import urlsafe_b64decode
from typing import Annotated, Literal

from pydantic import IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import NoDecode

from courlis.core.settings import CommaSeparated, Settings

KEY_BYTE_COUNT = 32


def check_generated_key(key: SecretStr) -> None:
    """Refuse a key that a person chose. Random bytes are all ASCII once in 4 billion keys."""
    key_bytes = urlsafe_b64decode(key.get_secret_value())
    if len(key_bytes) != KEY_BYTE_COUNT or key_bytes.isascii():
        raise ValueError(f"must be the output of `openssl rand -base64 {KEY_BYTE_COUNT}`")


class ProductionSettings(Settings):
    # Courlis promises hosting in France, so the operator must declare it.
    data_region: Literal["FR"]
    # Every user can make the server connect to these networks.
    allowed_private_networks: Annotated[list[IPvAnyNetwork], NoDecode, CommaSeparated] = []

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: str) -> str:
        if not public_url.startswith("https://"):
            raise ValueError("must start with https://")
        return public_url

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, key: SecretStr) -> SecretStr:
        check_generated_key(key)
        return key

    @field_validator("encryption_keys")
    @classmethod
    def check_encryption_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            check_generated_key(key)
        return keys
