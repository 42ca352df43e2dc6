from base64 import urlsafe_b64encode

import pytest
from cryptography.fernet import Fernet
from pydantic import ValidationError

from courlis.production.settings import ProductionSettings
from dev.settings import DEV_SECRET

VALID_SETTINGS = {
    "database_url": "postgresql:///courlis",
    "redis_url": "redis://redis.example",
    "public_url": "https://courlis.example",
    "file_store_url": "/var/lib/courlis",
    "secret_key": Fernet.generate_key().decode(),
    "encryption_keys": Fernet.generate_key().decode(),
    "data_region": "FR",
    "system_mail_sender": "no-reply@courlis.example",
    "system_mail_host": "relay.example",
}


def test_no_private_network_is_allowed_by_default():
    assert ProductionSettings(**VALID_SETTINGS).allowed_private_networks == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", None),
        ("secret_key", DEV_SECRET.decode()),
        ("secret_key", "change-me-" * 4),
        ("encryption_keys", ""),
        ("encryption_keys", urlsafe_b64encode(DEV_SECRET).decode()),
        ("public_url", "http://courlis.example"),
        ("data_region", None),
        ("data_region", "US"),
    ],
)
def test_unsafe_setting_is_refused(name, value):
    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**VALID_SETTINGS | {name: value})
