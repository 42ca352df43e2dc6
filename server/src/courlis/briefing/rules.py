from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

BRIEFING_TIME = time(7)
MAX_ITEM_COUNT = 10
STALE_DEAL_AGE = timedelta(days=7)


def get_briefing_date(now: datetime, zone: ZoneInfo) -> date:
    """Return the date of the last 07:00 in `zone`."""
    local_now = now.astimezone(zone)
    is_before_briefing = local_now.time() < BRIEFING_TIME
    return local_now.date() - timedelta(days=1) if is_before_briefing else local_now.date()


def get_next_briefing_time(now: datetime, zone: ZoneInfo) -> datetime:
    next_date = get_briefing_date(now, zone) + timedelta(days=1)
    return datetime.combine(next_date, BRIEFING_TIME, zone).astimezone(UTC)
