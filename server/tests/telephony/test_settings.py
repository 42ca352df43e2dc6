from datetime import timedelta

import pytest

from courlis.billing.allowances import get_remaining_allowance, record_usage
from courlis.billing.rules import AllowanceKind
from tests.support.calls import (
    RECEPTIONIST_NUMBER,
    announce_incoming_call,
    build_transfer_rule,
    request_as_dialplan,
)
from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory
from tests.support.tasks import run_task

PATH = "/api/v1/receptionist"


def test_added_number_is_offered(app, client):
    app.test_cli_runner().invoke(args=["add-phone-numbers", "01 99 00 42 18"])

    assert client.get(f"{PATH}/free-numbers").json["items"] == [
        {"number": "+33199004218", "displayNumber": "+33 1 99 00 42 18"}
    ]


def test_number_of_another_user_is_refused(receptionist):
    response = create_signed_in_client(UserFactory()).patch(
        PATH, json={"phoneNumber": RECEPTIONIST_NUMBER}
    )

    assert response.json["code"] == "phone_number_taken"


def test_releasing_the_number_switches_the_receptionist_off(client, receptionist):
    assert client.patch(PATH, json={"phoneNumber": None}).json["enabled"] is False


def test_solo_plan_cannot_enable_it(app):
    client = create_signed_in_client(UserFactory(paid_plan="solo"))

    assert client.patch(PATH, json={"enabled": True}).json["code"] == "plan_limit"


@pytest.mark.parametrize("number", ["08 99 12 34 56", "+44 7700 900123", RECEPTIONIST_NUMBER])
def test_premium_foreign_and_own_numbers_are_refused_for_transfers(client, receptionist, number):
    response = client.patch(
        PATH, json={"transferRules": [build_transfer_rule("hours", number=number)]}
    )

    assert response.json["code"] == "transfer_number_refused"


def test_dialplan_needs_the_secret(anonymous_client):
    assert anonymous_client.post("/telephony/calls", auth=("asterisk", "wrong")).status_code == 401


def test_disabled_receptionist_does_not_answer(receptionist):
    receptionist.enabled = False

    assert announce_incoming_call() is None


def test_expired_plan_does_not_answer(receptionist, clock):
    clock.shift(timedelta(days=15))

    assert announce_incoming_call() is None


def test_spent_minutes_stop_the_answering(user, receptionist):
    record_usage(user, AllowanceKind.CALL_MINUTES, 30)

    assert announce_incoming_call() is None


def test_started_minutes_are_counted_once(user, receptionist, clock):
    call_id = announce_incoming_call()
    clock.shift(timedelta(seconds=61))

    for _ in range(2):
        request_as_dialplan("POST", f"/calls/{call_id}/end")

    assert get_remaining_allowance(user, AllowanceKind.CALL_MINUTES) == 28


def test_call_whose_end_is_never_reported_reaches_the_log(client, place_call, clock):
    call = place_call("When are you open?")
    clock.shift(timedelta(hours=1))

    run_task("default.finish_abandoned_calls")

    assert [item["id"] for item in client.get("/api/v1/calls").json["items"]] == [str(call.id)]
