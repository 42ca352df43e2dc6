"""WebAuthn registration and sign-in. The relying party is the host of PUBLIC_URL.

py_webauthn is imported on use, because it takes 5 MB and workers never call it.
"""

from base64 import urlsafe_b64encode
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import delete, select

from courlis.auth.models import Passkey, PasskeyChallenge, User
from courlis.auth.schemas import PasskeyAnswer, PasskeyChallengeResponse
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.settings import get_settings

CHALLENGE_LIFETIME = timedelta(minutes=5)
MAX_CREDENTIAL_ID_BYTES = 1023
# py_webauthn raises the built-in errors for a credential with a malformed structure.
STRUCTURE_ERRORS = (ValueError, TypeError, LookupError)


def get_relying_party_id() -> str:
    return str(urlsplit(get_settings().public_url).hostname)


def build_android_origin(fingerprint: str) -> str:
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{urlsafe_b64encode(digest).decode().rstrip('=')}"


def list_expected_origins() -> list[str]:
    """iOS reports the relying party's web origin, and Android its app's signing certificate."""
    settings = get_settings()
    public_url = urlsplit(settings.public_url)
    android_origins = map(build_android_origin, settings.android_certificate_fingerprints)
    return [f"{public_url.scheme}://{public_url.netloc}", *android_origins]


def list_user_passkeys(user: User) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user.id).order_by(Passkey.created_at)
    return db.session.scalars(statement).all()


def lock_passkey(credential_id: bytes) -> Passkey | None:
    statement = select(Passkey).where(Passkey.credential_id == credential_id)
    return db.session.scalar(statement.with_for_update())


def store_challenge(
    value: bytes, options: dict[str, Any], user_id: UUID | None
) -> PasskeyChallengeResponse:
    challenge = PasskeyChallenge(
        user_id=user_id, value=value, expires_at=get_current_time() + CHALLENGE_LIFETIME
    )
    db.session.add(challenge)
    db.session.flush()
    return PasskeyChallengeResponse(challenge_id=challenge.id, options=options)


def issue_registration_challenge(user: User) -> PasskeyChallengeResponse:
    import webauthn
    from webauthn.helpers import structs

    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name="Courlis",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.name or user.email,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in list_user_passkeys(user)
        ],
    )
    return store_challenge(
        options.challenge, webauthn.helpers.options_to_json_dict(options), user.id
    )


def issue_sign_in_challenge() -> PasskeyChallengeResponse:
    import webauthn
    from webauthn.helpers import structs

    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(), user_verification=structs.UserVerificationRequirement.REQUIRED
    )
    return store_challenge(options.challenge, webauthn.helpers.options_to_json_dict(options), None)


def consume_challenge(challenge_id: UUID, user_id: UUID | None) -> bytes | None:
    statement = delete(PasskeyChallenge).where(
        PasskeyChallenge.id == challenge_id,
        PasskeyChallenge.user_id == user_id,
        PasskeyChallenge.expires_at > get_current_time(),
    )
    return db.session.scalar(statement.returning(PasskeyChallenge.value))


def register_passkey(user: User, answer: PasskeyAnswer) -> Passkey | None:
    """Return None for an invalid `answer`. The caller commits anyway, to use up the challenge."""
    import webauthn

    challenge = consume_challenge(answer.challenge_id, user.id)
    if challenge is None:
        return None
    try:
        registration = webauthn.verify_registration_response(
            credential=answer.credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_expected_origins(),
            require_user_verification=True,
        )
    except (webauthn.helpers.exceptions.WebAuthnException, *STRUCTURE_ERRORS):
        return None
    credential_id = registration.credential_id
    if len(credential_id) > MAX_CREDENTIAL_ID_BYTES or lock_passkey(credential_id):
        return None
    passkey = Passkey(
        user=user,
        credential_id=credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
        device_name=answer.device_name,
    )
    db.session.add(passkey)
    return passkey


def authenticate_passkey(answer: PasskeyAnswer) -> User | None:
    """Return None for an invalid `answer`. The caller commits anyway, to use up the challenge."""
    import webauthn

    challenge = consume_challenge(answer.challenge_id, None)
    if challenge is None:
        return None
    try:
        credential = webauthn.helpers.parse_authentication_credential_json(answer.credential)
        passkey = lock_passkey(credential.raw_id)
        if passkey is None or passkey.user.deleted_at:
            return None
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_expected_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (webauthn.helpers.exceptions.WebAuthnException, *STRUCTURE_ERRORS):
        return None
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = get_current_time()
    return passkey.user


def delete_expired_challenges() -> None:
    db.session.execute(
        delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= get_current_time())
    )
