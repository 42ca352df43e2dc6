"""Time-limited credentials for the operator's coturn (its `use-auth-secret` scheme)."""

import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from courlis.core.clock import get_current_time
from courlis.core.settings import get_settings

CREDENTIAL_LIFETIME = timedelta(hours=6)


def list_ice_servers(client_id: UUID) -> list[dict[str, object]]:
    """Without TURN_URLS and TURN_SECRET, only peers that reach each other directly connect."""
    settings = get_settings()
    if not (settings.turn_urls and settings.turn_secret):
        return []
    expiry = int((get_current_time() + CREDENTIAL_LIFETIME).timestamp())
    username = f"{expiry}:{client_id}"
    signature = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    return [
        {
            "urls": settings.turn_urls,
            "username": username,
            "credential": b64encode(signature).decode(),
        }
    ]
