"""When a mailbox syncs next."""

from datetime import datetime, timedelta

# IDLE reports the inbox only. Polling covers the other folders and servers without IDLE.
POLL_INTERVAL = timedelta(minutes=1)
MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
UNREACHABLE_AFTER = timedelta(hours=1)


def is_unreachable(failing_since: datetime, now: datetime) -> bool:
    return now - failing_since >= UNREACHABLE_AFTER


def get_retry_time(failing_since: datetime, now: datetime) -> datetime:
    """Wait for as long as the failure has lasted, which doubles the delay at each attempt."""
    retry_time = now + min(max(now - failing_since, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    if is_unreachable(failing_since, now):
        return retry_time
    return min(retry_time, failing_since + UNREACHABLE_AFTER)
