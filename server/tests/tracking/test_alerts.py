from datetime import timedelta

import pytest

from courlis.tracking.scores import set_score_adjustment
from tests.support.notifications import list_notifications
from tests.support.tasks import run_task


@pytest.fixture
def list_alert_kinds(user, socket):
    return lambda: [alert["kind"] for alert in list_notifications(socket, user)]


def send_alerts(clock, after_seconds=3):
    clock.shift(timedelta(seconds=after_seconds))
    run_task("default.send_tracking_alerts")


def test_human_open_alerts_once(user, mail, clock, socket):
    mail.fetch_pixel()

    send_alerts(clock)
    send_alerts(clock)

    [alert] = list_notifications(socket, user)
    assert (alert["kind"], alert["name"]) == ("open", "Camille Morel")
    assert alert["path"] == f"threads/{mail.message.thread_id}"


def test_privacy_proxy_open_does_not_alert(mail, clock, list_alert_kinds):
    mail.fetch_pixel(user_agent="Mozilla/5.0")

    send_alerts(clock)

    assert list_alert_kinds() == []


def test_burst_does_not_alert_when_the_sweep_runs_in_its_middle(mail, clock, list_alert_kinds):
    mail.fetch_pixel()
    send_alerts(clock, after_seconds=1)
    for path in mail.link_paths:
        mail.fetch_path(path, after_seconds=0.1)

    send_alerts(clock)

    assert list_alert_kinds() == []


def test_burst_does_not_alert_while_its_requests_are_queued(
    mail, clock, anonymous_client, list_alert_kinds
):
    mail.fetch_pixel()
    for path in mail.link_paths:
        anonymous_client.get(path)

    send_alerts(clock)

    assert list_alert_kinds() == []


def test_hot_lead_alerts_once(mail, clock, list_alert_kinds):
    for _ in range(5):
        mail.fetch_path(mail.link_paths[0])
        send_alerts(clock)

    assert list_alert_kinds() == ["click"] * 4 + ["hot_lead", "click"]


def test_burst_that_briefly_makes_a_lead_hot_does_not_alert(mail, clock, list_alert_kinds):
    set_score_adjustment(mail.message.thread, 20, "Asked for a start date")
    mail.fetch_pixel()
    send_alerts(clock, after_seconds=600)
    for path in mail.link_paths:
        mail.fetch_path(path, after_seconds=0.1)
        send_alerts(clock, after_seconds=0.1)

    send_alerts(clock)

    assert list_alert_kinds() == ["open"]
