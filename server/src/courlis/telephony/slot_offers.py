"""Selecting the free slots to offer a caller, at most two at a time."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Literal

from pydantic import BaseModel

PartOfDay = Literal["", "morning", "afternoon", "evening"]

HOURS_BY_PART_OF_DAY = {
    "": range(24),
    "morning": range(12),
    "afternoon": range(12, 18),
    "evening": range(17, 24),
}
PREFERRED_GAP = timedelta(hours=2)


class TimePreference(BaseModel):
    """An empty field matches any slot."""

    # YYYY-MM-DD and HH:MM.
    day: str = ""
    clock_time: str = ""
    part_of_day: PartOfDay = ""

    def matches_start(self, local_start: datetime) -> bool:
        return (
            self.day in ("", f"{local_start:%Y-%m-%d}")
            and self.clock_time in ("", f"{local_start:%H:%M}")
            and local_start.hour in HOURS_BY_PART_OF_DAY[self.part_of_day]
        )


def select_two_starts(starts: Sequence[datetime]) -> list[datetime]:
    later_starts = [start for start in starts[1:] if start - starts[0] >= PREFERRED_GAP]
    return [*starts[:1], *(later_starts or starts[1:])[:1]]


def select_offer(local_starts: Sequence[datetime], preference: TimePreference) -> list[datetime]:
    """Return slots that match `preference`, or else the next ones after the preferred time."""
    earliest_text = f"{preference.day} {preference.clock_time}"
    return select_two_starts(
        list(filter(preference.matches_start, local_starts))
        or [start for start in local_starts if f"{start:%Y-%m-%d %H:%M}" >= earliest_text]
        or local_starts
    )
