from datetime import timedelta
from unittest.mock import patch

import pytest

from courlis.billing.allowances import get_remaining_allowance
from courlis.billing.rules import AllowanceKind
from courlis.core.settings import PlanAllowances
from courlis.service_interfaces.sms import SmsError, TemporarySmsError
from courlis.sms.queueing import MAX_SEND_DELAY, queue_sms
from tests.support.concurrency import run_concurrently
from tests.support.tasks import run_task

PHONE = "+33639980001"


@pytest.fixture
def gateway(services, user):
    queue_sms(user.id, "first", PHONE, "See you tomorrow")
    return services.sms_gateway


def send_due_sms():
    run_task("send.send_due_sms")


def test_repeated_key_is_sent_once(gateway, user):
    send_due_sms()

    queue_sms(user.id, "first", PHONE, "See you tomorrow")
    send_due_sms()

    assert len(gateway.list_sent_sms()) == 1


def test_concurrent_workers_send_once(gateway):
    run_concurrently([send_due_sms] * 4)

    assert len(gateway.list_sent_sms()) == 1


@pytest.mark.parametrize(
    ("replies", "expected_count"),
    [(["STOP"], 0), ([" Arrêt svp"], 0), (["Thanks, I’ll stop by"], 1), (["stop", "START"], 1)],
)
def test_opt_out_keywords_are_honoured(gateway, anonymous_client, replies, expected_count):
    for text in replies:
        anonymous_client.post("/sms/incoming", data={"sender": PHONE, "text": text})

    send_due_sms()

    assert len(gateway.list_sent_sms()) == expected_count


def test_sending_stops_at_the_allowance(gateway, user, settings):
    settings.monthly_sms = PlanAllowances(trial=1, solo=0, pro=0, business=0)
    queue_sms(user.id, "second", PHONE, "See you on Friday")

    send_due_sms()

    assert len(gateway.list_sent_sms()) == 1


@pytest.mark.parametrize(("error", "expected_count"), [(TemporarySmsError, 1), (SmsError, 0)])
def test_only_a_temporary_failure_is_retried(clock, gateway, error, expected_count):
    with patch.object(gateway, "send_sms", side_effect=error):
        send_due_sms()

    clock.shift(timedelta(minutes=5))
    send_due_sms()

    assert len(gateway.list_sent_sms()) == expected_count


def test_failure_uses_no_allowance(gateway, user):
    initial_allowance = get_remaining_allowance(user, AllowanceKind.SMS)

    with patch.object(gateway, "send_sms", side_effect=SmsError):
        send_due_sms()

    assert get_remaining_allowance(user, AllowanceKind.SMS) == initial_allowance


def test_overdue_sms_is_dropped(clock, gateway):
    clock.shift(MAX_SEND_DELAY)

    send_due_sms()

    assert gateway.list_sent_sms() == []
