import json
from base64 import b64encode
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, abort, request

from courlis.adapters.play_store import SCOPE, PlayStore, ServiceAccount
from courlis.core.clock import get_current_time
from tests.support.factories import UserFactory
from tests.support.http_server import run_http_server

PURCHASES_PATH = "/androidpublisher/v3/applications/com.courlis.app/purchases"
ACCESS_TOKEN = "access-token"
SERVICE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakePlayApi:
    def __init__(self):
        self.purchases = {}
        self.error_status = None
        self.app = Flask(__name__)
        self.app.post("/token")(self.issue_token)
        self.app.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self.get_purchase)
        self.app.post(f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge")(
            self.acknowledge_purchase
        )

    def issue_token(self):
        claims = jwt.decode(
            request.form["assertion"], SERVICE_KEY.public_key(), ["RS256"], audience=request.url
        )
        if claims["scope"] != SCOPE:
            abort(403)
        return {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}

    def get_purchase(self, token):
        if request.authorization.token != ACCESS_TOKEN:
            abort(401)
        if self.error_status:
            abort(self.error_status)
        return self.purchases.get(token) or abort(404)

    def acknowledge_purchase(self, product_id, token):
        self.get_purchase(token)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return ""

    def set_purchase(self, token, user, tier="pro", state="ACTIVE", **fields):
        expiry_time = get_current_time() + timedelta(days=30)
        self.purchases[token] = {
            "startTime": "2026-01-01T00:00:00.000Z",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user.id)},
            "lineItems": [
                {"productId": f"courlis.{tier}.monthly", "expiryTime": expiry_time.isoformat()}
            ],
            **fields,
        }


@pytest.fixture
def user(app):
    return UserFactory(expired=True)


@pytest.fixture
def play_api(services):
    api = FakePlayApi()
    private_key = SERVICE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    with run_http_server(api.app) as url:
        account = ServiceAccount(
            client_email="billing@courlis.example",
            private_key=private_key.decode(),
            token_uri=f"{url}/token",
        )
        store = PlayStore(
            service_account=account,
            package_name="com.courlis.app",
            accepts_test_purchases=False,
            api_url=url,
        )
        services.stores = {"play_store": store}
        yield api


def submit_token(client, token):
    return client.post("/api/v1/purchases", json={"store": "play_store", "proof": token})


def send_notice(client, notice_name, token):
    data = b64encode(json.dumps({notice_name: {"purchaseToken": token}}).encode()).decode()
    return client.post("/api/v1/store-notices/play_store", json={"message": {"data": data}})


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", "pro"),
        ("IN_GRACE_PERIOD", "pro"),
        ("CANCELED", "pro"),
        ("PENDING", "expired"),
        ("ON_HOLD", "expired"),
        ("EXPIRED", "expired"),
    ],
)
def test_subscription_state_decides_the_plan(user, client, play_api, state, expected_plan):
    play_api.set_purchase("first", user, state=state)

    assert submit_token(client, "first").json["plan"] == expected_plan


def test_purchase_is_acknowledged(user, client, play_api):
    play_api.set_purchase("first", user)

    submit_token(client, "first")

    assert play_api.purchases["first"]["acknowledgementState"].endswith("_ACKNOWLEDGED")


def test_unknown_token_is_refused(client, play_api):
    assert submit_token(client, "unknown").json["code"] == "invalid_purchase"


def test_purchase_of_another_user_is_refused(client, play_api):
    play_api.set_purchase("first", UserFactory())

    assert submit_token(client, "first").status_code == 409


def test_licence_tester_purchase_is_refused(user, client, play_api):
    play_api.set_purchase("first", user, testPurchase={})

    assert submit_token(client, "first").json["code"] == "invalid_purchase"


def test_replaced_token_no_longer_counts(user, client, play_api):
    play_api.set_purchase("first", user, "business")
    play_api.set_purchase("second", user, "solo", linkedPurchaseToken="first")
    submit_token(client, "first")
    submit_token(client, "second")

    assert submit_token(client, "first").json["plan"] == "solo"


def test_notice_applies_a_purchase_that_the_app_never_submitted(user, anonymous_client, play_api):
    play_api.set_purchase("first", user)

    send_notice(anonymous_client, "subscriptionNotification", "first")

    assert user.plan == "pro"


@pytest.mark.parametrize(("state", "expected_plan"), [("EXPIRED", "expired"), ("ACTIVE", "pro")])
def test_refund_notice_counts_only_if_google_confirms_it(
    user, client, play_api, state, expected_plan
):
    play_api.set_purchase("first", user)
    submit_token(client, "first")
    play_api.set_purchase("first", user, state=state)

    send_notice(client, "voidedPurchaseNotification", "first")

    assert user.plan == expected_plan


def test_outage_is_reported_as_unavailable(client, play_api):
    play_api.error_status = 503

    assert submit_token(client, "first").json["code"] == "store_unavailable"
