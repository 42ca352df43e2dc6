from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, strategies

from courlis.mail.models import MessageKind
from courlis.tracking.score_rules import (
    FACTOR_POINTS,
    ScoreFactor,
    compute_intent_score,
    list_score_components,
)
from courlis.tracking.scores import recompute_scores, set_score_adjustment
from tests.support.factories import MessageFactory
from tests.support.tasks import run_task

NOW = datetime(2027, 3, 1, tzinfo=UTC)

event_times = strategies.integers(0, 90).map(lambda day_count: NOW - timedelta(days=day_count))
factor_times = strategies.dictionaries(
    strategies.sampled_from(list(FACTOR_POINTS)), strategies.lists(event_times, max_size=12)
)


def compute_score(times, now=NOW, adjustment=0):
    return compute_intent_score(list_score_components(times, now, adjustment))


@given(factor_times, strategies.integers())
def test_score_is_between_0_and_100(times, adjustment):
    assert 0 <= compute_score(times, adjustment=adjustment) <= 100


@given(factor_times, strategies.integers())
def test_adjustment_moves_the_score_by_at_most_20(times, adjustment):
    assert abs(compute_score(times, adjustment=adjustment) - compute_score(times)) <= 20


@given(factor_times, strategies.integers(0, 90))
def test_score_does_not_rise_without_a_new_event(times, day_count):
    assert compute_score(times, NOW + timedelta(days=day_count)) <= compute_score(times)


def test_score_sums_the_four_factors():
    times = dict.fromkeys(FACTOR_POINTS, (NOW,)) | {ScoreFactor.OPEN: [NOW, NOW]}

    assert compute_score(times) == 95


@pytest.mark.parametrize(
    ("hour_count", "kind", "expected_score"),
    [(48, MessageKind.HUMAN, 30), (49, MessageKind.HUMAN, 0), (1, MessageKind.AUTO_REPLY, 0)],
)
def test_reply_bonus_needs_a_human_reply_within_48_hours(
    mail, clock, hour_count, kind, expected_score
):
    clock.shift(timedelta(hours=hour_count))
    MessageFactory(thread=mail.message.thread, kind=kind)

    recompute_scores([mail.message.thread_id])

    assert mail.get_score() == expected_score


def test_event_drops_to_half_weight_after_30_days(mail, clock):
    mail.fetch_pixel()
    clock.shift(timedelta(days=30, minutes=1))

    run_task("default.decay_intent_scores")

    assert mail.get_score() == 5


def test_stored_adjustment_is_clamped(mail):
    set_score_adjustment(mail.message.thread, 100, "Asks for a start date")

    assert mail.get_score() == 20
