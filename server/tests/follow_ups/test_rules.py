from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, strategies

from courlis.follow_ups.return_dates import find_return_date
from courlis.follow_ups.rules import SendingWindow

PARIS_WINDOW = SendingWindow(ZoneInfo("Europe/Paris"), "FR")
TUESDAY = date(2027, 8, 3)
CLOCK_CHANGES = [
    datetime(2027, month, day, tzinfo=UTC)
    for month, day in [(3, 14), (3, 28), (4, 4), (10, 3), (10, 31), (11, 7)]
]

windows = strategies.builds(
    SendingWindow, strategies.timezones(), strategies.sampled_from(["FR", "US", "AU", "AC"])
)
moments = strategies.builds(
    lambda clock_change, minute_count: clock_change + timedelta(minutes=minute_count),
    strategies.sampled_from(CLOCK_CHANGES),
    strategies.integers(-10_000, 10_000),
)


@given(windows, moments)
def test_send_time_is_on_a_weekday_between_0800_and_1900(window, earliest):
    local_time = window.get_next_send_time(earliest).astimezone(window.zone)

    assert (local_time.weekday() < 5, 8 <= local_time.hour < 19) == (True, True)


@given(windows, moments, strategies.lists(moments, max_size=6))
def test_suggested_time_is_inside_the_window_and_never_early(window, earliest, activity_times):
    due_at = window.get_next_workday_time(earliest, window.suggest_local_time(activity_times))

    assert (due_at >= earliest, window.is_open(due_at)) == (True, True)


def test_public_holiday_is_skipped():
    assert PARIS_WINDOW.get_next_send_time(datetime(2027, 7, 14, 10, tzinfo=UTC)) == datetime(
        2027, 7, 15, 6, tzinfo=UTC
    )


def test_suggested_hour_is_the_contacts_most_frequent_one():
    activity_times = [datetime(2027, 8, 2, hour, tzinfo=UTC) for hour in (7, 12, 12, 21, 21, 21)]

    assert PARIS_WINDOW.suggest_local_time(activity_times) == time(14)


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("Absente du 28 juillet au 1er sept. inclus", date(2027, 9, 1)),
        ("I am away from July 30th and back on August 23rd, 2027.", date(2027, 8, 23)),
        ("Back on the 9th of August", date(2027, 8, 9)),
        ("Je serai de retour le 08/09", date(2027, 9, 8)),
        ("Out of the office until 8/23/27", date(2027, 8, 23)),
        ("Retour : 2027-08-16", date(2027, 8, 16)),
        ("De retour lundi", date(2027, 8, 9)),
        ("En congé jusqu’au 3 janvier", date(2028, 1, 3)),
        ("Support 24/7 au 01.09.10.11.12", None),
    ],
)
def test_return_date_is_read_from_the_text(text, expected_date):
    assert find_return_date(text, TUESDAY) == expected_date
