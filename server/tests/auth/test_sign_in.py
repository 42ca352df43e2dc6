from datetime import timedelta

import pytest

from courlis.auth.models import EmailCode, User
from tests.support.concurrency import run_concurrently
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.queries import count_rows, get_only_row
from tests.support.sign_in import get_wrong_code, request_code, submit_code


@pytest.fixture
def email():
    return generate_address()


def test_emailed_code_returns_a_token_for_a_trial_account(anonymous_client, email):
    code = request_code(anonymous_client, email)
    token = submit_code(anonymous_client, email, code).json["token"]

    user = anonymous_client.get("/api/v1/user", headers={"Authorization": f"Bearer {token}"}).json

    assert (user["email"], user["plan"]) == (email, "trial")


def test_returning_user_is_matched_regardless_of_case(anonymous_client, user):
    code = request_code(anonymous_client, user.email)

    session = submit_code(anonymous_client, user.email.upper(), code).json

    assert (session["user"]["id"], session["isNewUser"]) == (str(user.id), False)


def test_unknown_device_timezone_falls_back_to_the_default(anonymous_client, email):
    code = request_code(anonymous_client, email)

    session = submit_code(anonymous_client, email, code, timezone="GMT+01:00").json

    assert session["user"]["timezone"] == "Europe/Paris"


def test_wrong_code_returns_401_and_creates_no_user(anonymous_client, email):
    code = request_code(anonymous_client, email)

    response = submit_code(anonymous_client, email, get_wrong_code(code))

    assert (response.status_code, response.json["code"]) == (401, "invalid_code")
    assert count_rows(User) == 0


def test_code_is_single_use(anonymous_client, email):
    code = request_code(anonymous_client, email)
    submit_code(anonymous_client, email, code)

    assert submit_code(anonymous_client, email, code).status_code == 401


def test_code_expires_after_ten_minutes(anonymous_client, email, clock):
    code = request_code(anonymous_client, email)
    clock.shift(timedelta(minutes=10, seconds=1))

    assert submit_code(anonymous_client, email, code).status_code == 401


def test_correct_code_is_refused_after_five_wrong_attempts(anonymous_client, email):
    code = request_code(anonymous_client, email)
    for _ in range(5):
        submit_code(anonymous_client, email, get_wrong_code(code))

    assert submit_code(anonymous_client, email, code).status_code == 401


def test_concurrent_wrong_codes_spend_exactly_five_attempts(app, anonymous_client, email):
    wrong_code = get_wrong_code(request_code(anonymous_client, email))

    run_concurrently([lambda: submit_code(app.test_client(), email, wrong_code)] * 10)

    assert get_only_row(EmailCode).attempt_count == 5


def test_code_is_stored_as_an_argon2_hash(anonymous_client, email):
    request_code(anonymous_client, email)

    assert get_only_row(EmailCode).code_hash.startswith("$argon2id$")


def test_known_and_unknown_addresses_get_the_same_response(anonymous_client, user, email):
    responses = [
        anonymous_client.post("/api/v1/auth/codes", json={"email": address})
        for address in (user.email, email)
    ]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_sixth_code_request_for_one_address_is_rate_limited(anonymous_client, email):
    responses = [
        anonymous_client.post("/api/v1/auth/codes", json={"email": email}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_code_mail_uses_the_requested_locale(anonymous_client, email):
    anonymous_client.post("/api/v1/auth/codes", json={"email": email, "locale": "fr"})

    assert list_delivered_mail(email)[0]["Subject"].endswith("est votre code Courlis")
