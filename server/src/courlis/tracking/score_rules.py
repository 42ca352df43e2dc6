"""The intent score formula."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from math import ceil

MAX_SCORE = 100
HOT_SCORE_THRESHOLD = 70
MAX_ADJUSTMENT = 20
REPLY_WINDOW = timedelta(hours=48)
FULL_WEIGHT_DURATION = timedelta(days=30)


class ScoreFactor(StrEnum):
    REPLY = "reply"
    ATTACHMENT_VIEW = "attachment_view"
    CLICK = "click"
    OPEN = "open"
    AI_ADJUSTMENT = "ai_adjustment"


FACTOR_POINTS = {
    ScoreFactor.REPLY: 30,
    ScoreFactor.ATTACHMENT_VIEW: 25,
    ScoreFactor.CLICK: 20,
    ScoreFactor.OPEN: 10,
}

FactorTimes = Mapping[ScoreFactor, Sequence[datetime]]


@dataclass(frozen=True)
class ScoreComponent:
    factor: ScoreFactor
    count: int
    half_weight_count: int
    points: int
    reason: str = ""


def find_timely_reply(messages: Iterable[tuple[datetime, bool]]) -> datetime | None:
    """Return the time of the last reply within 48 hours, given `(sent_at, sent_by_user)` pairs."""
    last_sent_at = reply_at = None
    for sent_at, sent_by_user in sorted(messages, key=lambda pair: (pair[0], not pair[1])):
        if sent_by_user:
            last_sent_at = sent_at
        elif last_sent_at and sent_at - last_sent_at <= REPLY_WINDOW:
            reply_at = sent_at
    return reply_at


def clamp_adjustment(adjustment: int) -> int:
    return max(-MAX_ADJUSTMENT, min(MAX_ADJUSTMENT, adjustment))


def list_score_components(
    factor_times: FactorTimes, now: datetime, adjustment: int = 0, adjustment_reason: str = ""
) -> list[ScoreComponent]:
    components = []
    for factor, unit_points in FACTOR_POINTS.items():
        if times := factor_times.get(factor):
            half_weight_count = sum(now - time > FULL_WEIGHT_DURATION for time in times)
            points = ceil(unit_points * (len(times) - half_weight_count / 2))
            components.append(ScoreComponent(factor, len(times), half_weight_count, points))
    if adjustment:
        points = clamp_adjustment(adjustment)
        components.append(
            ScoreComponent(ScoreFactor.AI_ADJUSTMENT, 1, 0, points, adjustment_reason)
        )
    return components


def compute_intent_score(components: Iterable[ScoreComponent]) -> int:
    return max(0, min(MAX_SCORE, sum(component.points for component in components)))


def get_next_decay_time(factor_times: FactorTimes, now: datetime) -> datetime | None:
    decay_times = (time + FULL_WEIGHT_DURATION for times in factor_times.values() for time in times)
    return min((decay_time for decay_time in decay_times if decay_time >= now), default=None)
