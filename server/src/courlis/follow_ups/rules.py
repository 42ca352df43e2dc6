"""When a follow-up may be sent."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import holidays

from courlis.outbound_mail.rules import MIN_FOLLOW_UP_DELAY_DAYS

MAX_ATTEMPT_COUNT = 3
MIN_GAP = timedelta(days=MIN_FOLLOW_UP_DELAY_DAYS)
WINDOW_START = time(8)
WINDOW_END = time(19)
DEFAULT_SEND_TIME = time(9, 30)
MIN_HOUR_SAMPLE_COUNT = 2
SATURDAY = 5


@lru_cache(maxsize=256)
def list_public_holidays(country: str, year: int) -> frozenset[date]:
    if not hasattr(holidays, country):
        return frozenset()
    return frozenset(holidays.country_holidays(country, years=year))


@dataclass(frozen=True)
class SendingWindow:
    """Workdays from 08:00 to 19:00, in a user's time zone and country."""

    zone: ZoneInfo
    country: str

    def is_workday(self, day: date) -> bool:
        return day.weekday() < SATURDAY and day not in list_public_holidays(self.country, day.year)

    def is_open(self, moment: datetime) -> bool:
        local_moment = moment.astimezone(self.zone)
        return (
            self.is_workday(local_moment.date())
            and WINDOW_START <= local_moment.time() < WINDOW_END
        )

    def get_next_workday_time(self, earliest: datetime, local_time: time) -> datetime:
        """Return the first `local_time` of a workday that is not before `earliest`."""
        day = earliest.astimezone(self.zone).date()
        while not self.is_workday(day) or datetime.combine(day, local_time, self.zone) < earliest:
            day += timedelta(days=1)
        return datetime.combine(day, local_time, self.zone).astimezone(UTC)

    def get_next_send_time(self, earliest: datetime) -> datetime:
        return (
            earliest
            if self.is_open(earliest)
            else self.get_next_workday_time(earliest, WINDOW_START)
        )

    def suggest_local_time(self, activity_times: Iterable[datetime]) -> time:
        """Return the hour of the window in which the contact most often opened or replied."""
        hours = (time(moment.astimezone(self.zone).hour) for moment in activity_times)
        hour_counts = Counter(hour for hour in hours if WINDOW_START <= hour < WINDOW_END)
        frequent_hours = (
            hour for hour, count in hour_counts.most_common() if count >= MIN_HOUR_SAMPLE_COUNT
        )
        return next(frequent_hours, DEFAULT_SEND_TIME)
