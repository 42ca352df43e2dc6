"""The recipient's access to a secure message: PIN hashing, attempts and revocation."""

import hmac

from courlis.auth.email_codes import code_hasher
from courlis.core.clock import get_current_time
from courlis.core.realtime import emit_after_commit
from courlis.mail.events import ThreadUpdatedEvent
from courlis.secure_messages.models import SecureMessage


def compute_pin_mac(pin: str, content_key: str) -> str:
    """Key the PIN, so that its million values cannot be tried against a database dump."""
    return hmac.new(content_key.encode(), pin.encode(), "sha256").hexdigest()


def hash_pin(pin: str, content_key: str) -> str:
    pin_hash: str = code_hasher.hash(compute_pin_mac(pin, content_key))
    return pin_hash


def emit_status_change(secure_message: SecureMessage) -> None:
    event = ThreadUpdatedEvent(thread_ids=[secure_message.message.thread_id])
    emit_after_commit(secure_message.user_id, event)


def attempt_pin(secure_message: SecureMessage, pin: str) -> bool:
    """Return whether `pin` is correct. The caller holds the row's lock and commits either way."""
    emit_status_change(secure_message)
    pin_mac = compute_pin_mac(pin, secure_message.content_key)
    if not code_hasher.verify(pin_mac, secure_message.pin_hash):
        secure_message.failed_attempts += 1
        return False
    secure_message.opened_at = secure_message.opened_at or get_current_time()
    return True


def revoke_access(secure_message: SecureMessage) -> None:
    secure_message.revoked_at = secure_message.revoked_at or get_current_time()
    emit_status_change(secure_message)
