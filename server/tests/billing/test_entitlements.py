from datetime import timedelta

import pytest

from courlis.auth.models import Plan
from courlis.billing.entitlements import PlanLimitError, require_feature
from courlis.billing.rules import Feature
from tests.support.factories import UserFactory


def test_plan_is_expired_on_day_15(client, clock):
    clock.shift(timedelta(days=14, minutes=1))

    assert client.get("/api/v1/user").json["plan"] == "expired"


def test_solo_plan_is_refused_the_receptionist(app):
    with pytest.raises(PlanLimitError):
        require_feature(UserFactory(paid_plan=Plan.SOLO), Feature.RECEPTIONIST)
