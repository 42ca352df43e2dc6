from datetime import timedelta

import pytest

from courlis.calendars.models import Event
from courlis.core.i18n import Locale
from courlis.crm.models import Contact
from courlis.service_interfaces.language_model import ModelTimeoutError
from tests.support.calls import (
    CALLER_NUMBER,
    TRANSFER_NUMBER,
    build_transfer_rule,
    request_as_dialplan,
)
from tests.support.queries import count_rows
from tests.telephony.conftest import get_last_reply


def get_transfer_number(call):
    return request_as_dialplan("GET", f"/calls/{call.id}/transfer-number")


def test_disclosure_precedes_the_greeting(receptionist, place_call):
    receptionist.greeting = "Welcome!"

    assert get_last_reply(place_call()) == (
        "Hello, this is the AI receptionist for Studio Vela. This call is transcribed. Welcome!"
    )


def test_french_receptionist_reads_slots_in_french(receptionist, place_call):
    receptionist.locale = Locale.FR

    assert "jeudi 5 août à 9 h 00" in get_last_reply(place_call("Un rendez-vous jeudi matin"))


def test_wrong_number_ends_the_call_and_creates_nothing(place_call):
    call = place_call("Sorry, wrong number")

    assert (call.is_finished, count_rows(Event), count_rows(Contact)) == (True, 0, 0)


def test_question_is_answered_from_the_business_hours_text(receptionist, place_call):
    receptionist.business_hours_text = "We open at 9."

    assert get_last_reply(place_call("When are you open?")).startswith("We open at 9.")


def test_answer_with_no_business_hours_text_is_not_spoken(place_call, model):
    model.answers["call_turn"] = {"intent": "question", "answer": "We open at 7."}

    assert get_last_reply(place_call("When are you open?")).startswith(
        "I don’t have that information"
    )


def test_name_of_a_known_number_reaches_neither_the_model_nor_the_caller(client, place_call, model):
    client.post("/api/v1/contacts", json={"name": "Paul Dumas", "phones": [CALLER_NUMBER]})

    call = place_call("Who am I?", "An appointment", "The first", "Yes")

    assert "Dumas" not in model.get_all_input_text() + call.transcript


def test_two_misunderstandings_give_the_keypad_menu(place_call):
    assert get_last_reply(place_call("Mumble", "Mumble")) == (
        "Let’s use your keypad instead. To book an appointment, press 1. "
        "To leave a message, press 2."
    )


def test_unused_keypad_menu_leads_to_voicemail(place_call):
    assert place_call("", "", "", "").dialogue_state["step"] == "voicemail"


def test_caller_can_book_by_keypad_while_the_model_is_down(place_call, model):
    model.answers["call_turn"] = ModelTimeoutError()

    assert place_call("An appointment", "1", "2", "1").outcome == "booked"


@pytest.mark.parametrize(
    ("delay_hours", "expected_number"), [(0, TRANSFER_NUMBER), (8, ""), (24, "")]
)
def test_hours_rule_transfers_only_in_its_period(
    receptionist, place_call, clock, delay_hours, expected_number
):
    receptionist.transfer_rules = [
        build_transfer_rule("hours", weekdays=[1], start="09:00", end="18:00")
    ]
    clock.shift(timedelta(hours=delay_hours))

    assert get_transfer_number(place_call("Can I speak to Alex?")) == expected_number


@pytest.mark.parametrize(
    ("number", "expected_number"), [(CALLER_NUMBER, TRANSFER_NUMBER), ("", "")]
)
def test_contact_rule_transfers_only_a_known_number(
    client, receptionist, place_call, number, expected_number
):
    client.post("/api/v1/contacts", json={"name": "Paul", "phones": [CALLER_NUMBER]})
    receptionist.transfer_rules = [build_transfer_rule("known_contact")]

    assert get_transfer_number(place_call("Can I speak to Alex?", number=number)) == expected_number


def test_topic_rule_transfers_when_the_topic_is_mentioned(receptionist, place_call):
    receptionist.transfer_rules = [build_transfer_rule("topic", topic="invoice")]

    assert get_transfer_number(place_call("It is about an invoice")) == TRANSFER_NUMBER


def test_rule_whose_prefix_was_withdrawn_transfers_nothing(receptionist, place_call, settings):
    receptionist.transfer_rules = [build_transfer_rule("hours")]
    settings.transfer_number_prefixes = ["+331"]

    assert get_transfer_number(place_call("Can I speak to Alex?")) == ""
