from datetime import timedelta

import pytest

from courlis.billing.allowances import (
    consume_allowance,
    get_remaining_allowance,
    record_usage,
    refund_usage,
)
from courlis.billing.entitlements import PlanLimitError
from courlis.billing.rules import AllowanceKind
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.settings import PlanAllowances
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory

SMS = AllowanceKind.SMS


@pytest.fixture(autouse=True)
def sms_allowances(settings):
    settings.monthly_sms = PlanAllowances(trial=3, solo=5, pro=5, business=5)


def test_entitlement_shows_the_remaining_allowance(user, client):
    consume_allowance(user, SMS, 2)

    allowances = client.get("/api/v1/entitlement").json["allowances"]

    assert {"kind": "sms", "limit": 3, "remaining": 1} in allowances


def test_amount_over_the_limit_uses_nothing(user):
    with pytest.raises(PlanLimitError):
        consume_allowance(user, SMS, 4)

    assert get_remaining_allowance(user, SMS) == 3


def test_limit_holds_under_concurrent_requests(user):
    def try_consume():
        try:
            consume_allowance(user, SMS)
        except PlanLimitError:
            return False
        db.session.commit()
        return True

    assert sum(run_concurrently([try_consume] * 8)) == 3


def test_usage_past_the_limit_leaves_zero(user):
    record_usage(user, SMS, 10)

    assert get_remaining_allowance(user, SMS) == 0


def test_refund_restores_the_allowance(user):
    consume_allowance(user, SMS, 2)

    refund_usage(user, SMS, 1, get_current_time())

    assert get_remaining_allowance(user, SMS) == 2


def test_allowance_is_full_again_next_month(clock):
    user = UserFactory(paid_plan="solo")
    consume_allowance(user, SMS, 5)

    clock.shift(timedelta(days=31))

    assert get_remaining_allowance(user, SMS) == 5
