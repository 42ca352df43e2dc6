from datetime import timedelta

import pytest

from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory
from tests.support.passkeys import (
    USER_PRESENT,
    SoftwareAuthenticator,
    build_answer,
    register_passkey,
)
from tests.support.privacy import delete_account

FINGERPRINT = ":".join(["FF"] * 32)


@pytest.fixture
def authenticator(settings):
    return SoftwareAuthenticator(settings.public_url)


@pytest.fixture
def passkey(client, authenticator):
    return register_passkey(client, authenticator).json


def answer_sign_in_challenge(client, authenticator):
    challenge = client.post("/api/v1/auth/passkey-challenges").json
    return build_answer(challenge, authenticator.get_assertion)


def submit_answer(client, answer):
    return client.post("/api/v1/auth/passkey-sessions", json=answer)


def sign_in(client, authenticator):
    return submit_answer(client, answer_sign_in_challenge(client, authenticator))


def test_passkey_signs_in_its_user(user, anonymous_client, authenticator, passkey):
    token = sign_in(anonymous_client, authenticator).json["token"]

    response = anonymous_client.get("/api/v1/user", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == user.email


def test_passkey_is_listed_with_its_device(client, passkey):
    items = client.get("/api/v1/passkeys").json["items"]

    assert [item["deviceName"] for item in items] == ["iPhone 17"]


def test_challenge_is_used_once_under_concurrent_requests(
    app, anonymous_client, authenticator, passkey
):
    answer = answer_sign_in_challenge(anonymous_client, authenticator)

    responses = run_concurrently([lambda: submit_answer(app.test_client(), answer)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 401, 401]


def test_expired_challenge_is_refused(anonymous_client, authenticator, passkey, clock):
    answer = answer_sign_in_challenge(anonymous_client, authenticator)
    clock.shift(timedelta(minutes=6))

    assert submit_answer(anonymous_client, answer).status_code == 401


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("key", SoftwareAuthenticator(origin="").key),
        ("origin", "https://other.example"),
        ("flags", USER_PRESENT),
    ],
)
def test_invalid_assertion_is_refused(anonymous_client, authenticator, passkey, attribute, value):
    setattr(authenticator, attribute, value)

    assert sign_in(anonymous_client, authenticator).json["code"] == "invalid_passkey"


@pytest.mark.parametrize("field_name", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "é", "MQ", "oA", "gA", 7])
def test_malformed_credential_is_refused(client, authenticator, field_name, value):
    challenge = client.post("/api/v1/passkeys/challenges").json
    answer = build_answer(challenge, authenticator.create_credential)
    answer["credential"]["response"][field_name] = value

    assert client.post("/api/v1/passkeys", json=answer).status_code == 422


def test_credential_of_another_user_cannot_be_registered(authenticator, passkey):
    other_client = create_signed_in_client(UserFactory())

    assert register_passkey(other_client, authenticator).status_code == 422


def test_removed_passkey_is_refused(client, anonymous_client, authenticator, passkey):
    client.delete(f"/api/v1/passkeys/{passkey['id']}")

    assert sign_in(anonymous_client, authenticator).status_code == 401


def test_passkey_of_a_deleted_account_is_refused(client, anonymous_client, authenticator, passkey):
    delete_account(client)

    assert sign_in(anonymous_client, authenticator).status_code == 401


def test_android_origin_of_a_configured_certificate_is_accepted(client, settings):
    settings.android_certificate_fingerprints = [FINGERPRINT]
    authenticator = SoftwareAuthenticator(f"android:apk-key-hash:{'_' * 42}8")

    assert register_passkey(client, authenticator).status_code == 201


def test_apple_association_file_names_the_app(anonymous_client, settings):
    settings.apple_team_id = "ABCDE12345"

    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json == {"webcredentials": {"apps": ["ABCDE12345.com.courlis.app"]}}


def test_android_association_file_names_the_certificate(anonymous_client, settings):
    settings.android_certificate_fingerprints = [FINGERPRINT]

    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]
