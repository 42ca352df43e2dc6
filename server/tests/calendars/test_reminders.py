from datetime import datetime, timedelta

import pytest

from tests.support.calendars import START, post_booking
from tests.support.tasks import run_task

DUE_AT = datetime.fromisoformat(START) - timedelta(hours=24)


@pytest.fixture
def booking(client, slug):
    return post_booking(client, slug, phone="06 39 98 00 01").json


@pytest.fixture
def list_sms_sent_by(clock, services):
    def send_and_list(instant):
        clock.move_to(instant)
        run_task("send.send_due_sms")
        return services.sms_gateway.list_sent_sms()

    return send_and_list


def test_reminder_is_sent_24_hours_before(booking, list_sms_sent_by):
    assert list_sms_sent_by(DUE_AT - timedelta(seconds=1)) == []

    [sms] = list_sms_sent_by(DUE_AT)

    assert sms.recipient == "+33639980001"
    assert "Alex Vidal on Thursday 4 March at 10:00" in sms.text


def test_edit_after_the_reminder_sends_no_second_one(client, booking, list_sms_sent_by):
    list_sms_sent_by(DUE_AT)

    client.patch(f"/api/v1/events/{booking['id']}", json={"title": "Logo"})

    assert len(list_sms_sent_by(DUE_AT + timedelta(hours=1))) == 1


def test_reminder_follows_a_reschedule(client, booking, list_sms_sent_by):
    client.post(f"{booking['bookingUrl']}/reschedule", data={"start": "2027-03-05T09:00:00Z"})

    assert list_sms_sent_by(DUE_AT) == []
    [sms] = list_sms_sent_by(DUE_AT + timedelta(days=1))
    assert "Friday 5 March" in sms.text


def test_cancelled_booking_has_no_reminder(client, booking, list_sms_sent_by):
    client.post(f"{booking['bookingUrl']}/cancel")

    assert list_sms_sent_by(DUE_AT) == []


def test_turning_reminders_off_cancels_the_queued_one(client, booking, list_sms_sent_by):
    client.patch("/api/v1/booking-page", json={"smsReminder": False})

    assert list_sms_sent_by(DUE_AT) == []
