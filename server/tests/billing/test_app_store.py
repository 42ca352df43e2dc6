from datetime import timedelta

import pytest

from courlis.core.clock import get_current_time
from dev.fakes.app_store import Transaction, build_app_store_adapter, build_notice, sign_transaction
from dev.fakes.app_store_signer import AppStoreSigner
from tests.support.clients import create_signed_in_client
from tests.support.factories import MailboxFactory, UserFactory
from tests.support.privacy import delete_account
from tests.support.sending import post_message
from tests.support.tasks import run_queued_tasks

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def user(app):
    return UserFactory(expired=True)


@pytest.fixture
def transaction(user, client, clock):
    """A purchase of Pro that the server verified a day ago."""
    transaction = build_transaction(user)
    submit_proof(client, sign_transaction(transaction))
    clock.shift(timedelta(days=1))
    return transaction


def build_transaction(user, tier="pro", **fields):
    return Transaction(app_account_token=user.id, product_id=f"courlis.{tier}.monthly", **fields)


def submit_proof(client, proof):
    return client.post("/api/v1/purchases", json={"store": "app_store", "proof": proof})


def send_notice(client, notice):
    return client.post("/api/v1/store-notices/app_store", json=notice)


def refund_transaction(client, transaction):
    refunded = transaction.model_copy(update={"revocation_date": get_current_time()})
    send_notice(client, build_notice("REFUND", refunded))


def test_purchase_unlocks_a_tracked_send(user, client, transaction):
    assert post_message(client, MailboxFactory(user=user), tracked=True).status_code == 201


def test_purchase_is_announced_to_the_devices_of_the_user(user, client, socket):
    submit_proof(client, sign_transaction(build_transaction(user)))

    assert socket.wait_for_event("plan:updated") == {"plan": "pro"}


def test_plan_expires_with_the_paid_period(user, transaction, clock):
    clock.move_to(transaction.expires_date)

    assert user.plan == "expired"


def test_receipt_signed_under_another_root_changes_nothing(user, client):
    proof = sign_transaction(build_transaction(user), AppStoreSigner("Other authority"))

    assert (submit_proof(client, proof).status_code, user.plan) == (422, "expired")


def test_receipt_with_a_replaced_payload_changes_nothing(user, client):
    header, _, signature = sign_transaction(build_transaction(user, "solo")).split(".")
    payload = sign_transaction(build_transaction(user, "business")).split(".")[1]

    response = submit_proof(client, f"{header}.{payload}.{signature}")

    assert (response.status_code, user.plan) == (422, "expired")


@pytest.mark.parametrize(
    "fields", [{"bundle_id": "com.other.app"}, {"environment": "Xcode"}, {"tier": "trial"}]
)
def test_receipt_for_something_else_changes_nothing(user, client, fields):
    response = submit_proof(client, sign_transaction(build_transaction(user, **fields)))

    assert (response.status_code, user.plan) == (422, "expired")


@pytest.mark.parametrize(
    ("environment", "expected_plan"), [("Sandbox", "expired"), ("Production", "pro")]
)
def test_only_production_receipts_count_without_test_purchases(
    user, client, services, settings, environment, expected_plan
):
    store = build_app_store_adapter(settings)
    store.accepts_test_purchases = False
    services.stores = {"app_store": store}

    submit_proof(client, sign_transaction(build_transaction(user, environment=environment)))

    assert user.plan == expected_plan


def test_receipt_replayed_by_another_user_changes_nothing(user, transaction):
    other_user = UserFactory(expired=True)

    response = submit_proof(create_signed_in_client(other_user), sign_transaction(transaction))

    assert (response.status_code, other_user.plan, user.plan) == (409, "expired", "pro")


def test_receipt_replayed_after_its_refund_changes_nothing(user, client, transaction, clock):
    proof = sign_transaction(transaction)
    clock.shift(timedelta(hours=1))
    refund_transaction(client, transaction)

    submit_proof(client, proof)

    assert user.plan == "expired"


def test_renewal_notice_extends_the_plan(user, anonymous_client, transaction, clock):
    clock.move_to(transaction.expires_date)

    send_notice(anonymous_client, build_notice("DID_RENEW", build_transaction(user)))

    assert user.plan == "pro"


def test_refund_of_an_earlier_period_keeps_the_current_one(user, client, transaction, clock):
    send_notice(client, build_notice("DID_RENEW", build_transaction(user)))
    clock.shift(timedelta(hours=1))

    refund_transaction(client, transaction)

    assert user.plan == "pro"


def test_cancellation_keeps_the_plan_until_the_period_ends(client, transaction):
    send_notice(client, build_notice("DID_CHANGE_RENEWAL_STATUS", transaction, autoRenewStatus=0))

    entitlement = client.get("/api/v1/entitlement").json

    assert (entitlement["plan"], entitlement["subscription"]["willRenew"]) == ("pro", False)


def test_grace_period_keeps_the_plan(user, client, transaction, clock):
    clock.move_to(transaction.expires_date)
    grace_until = transaction.expires_date + timedelta(days=16)

    send_notice(
        client, build_notice("DID_FAIL_TO_RENEW", transaction, gracePeriodExpiresDate=grace_until)
    )

    assert user.plan == "pro"


def test_notice_signed_under_another_root_is_refused(anonymous_client):
    signed_payload = AppStoreSigner("Other authority").sign_payload({"notificationType": "TEST"})

    assert send_notice(anonymous_client, {"signedPayload": signed_payload}).status_code == 422


def test_downgrade_deactivates_the_excess_mailboxes(user, client, transaction):
    mailboxes = [MailboxFactory(user=user), MailboxFactory(user=user, is_primary=False)]

    submit_proof(client, sign_transaction(build_transaction(user, "solo")))
    run_queued_tasks(["default"])

    assert [mailbox.is_active for mailbox in mailboxes] == [True, False]


def test_subscription_of_a_deleted_account_can_be_restored(client, transaction):
    delete_account(client)
    new_client = create_signed_in_client(UserFactory())

    assert submit_proof(new_client, sign_transaction(transaction)).json["plan"] == "pro"


def test_unconfigured_store_is_unavailable(client, services):
    services.stores = {}

    assert submit_proof(client, "proof").json["code"] == "store_unavailable"
