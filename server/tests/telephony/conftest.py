from datetime import UTC, datetime

import pytest

from dev.fakes.speech import ToneSynthesizer
from dev.typed_calls import send_typed_turn, start_typed_call
from tests.support.calls import CALLER_NUMBER, enable_receptionist
from tests.support.factories import UserFactory

MONDAY_MORNING = datetime(2027, 8, 2, 8, tzinfo=UTC)


@pytest.fixture
def user(app, clock):
    clock.move_to(MONDAY_MORNING)
    return UserFactory(company="Studio Vela")


@pytest.fixture
def receptionist(user, services):
    services.speech_synthesizer = ToneSynthesizer(seconds_per_letter=0.002)
    return enable_receptionist(user)


@pytest.fixture
def place_call(receptionist):
    def run_call(*texts, number=CALLER_NUMBER):
        call = start_typed_call(receptionist, number)
        for text in texts:
            send_typed_turn(call, text)
        return call

    return run_call


def get_last_reply(call):
    return call.turns[-1]["text"]
