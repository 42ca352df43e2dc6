from datetime import UTC, datetime

import pytest

from courlis.calendars.models import Event
from courlis.core.database import db
from courlis.crm.models import Contact
from courlis.telephony.models import Call
from dev.typed_calls import send_typed_turn
from tests.support.calls import CALLER_NUMBER
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows, get_only_row
from tests.support.tasks import run_task
from tests.telephony.conftest import get_last_reply

UP_TO_CONFIRMATION = ("An appointment on Thursday afternoon", "The second one", "Léa Fournier")
CHOSEN_START = datetime(2027, 8, 5, 12, tzinfo=UTC)


@pytest.fixture
def book_on_the_web(client, anonymous_client):
    slug = client.patch("/api/v1/booking-page", json={"enabled": True}).json["slug"]
    booking = {"start": CHOSEN_START.isoformat(), "name": "Hugo", "email": "hugo@client.example"}
    return lambda: anonymous_client.post(
        f"/api/v1/public/booking-pages/{slug}/bookings", json=booking
    )


def test_offer_follows_the_preference(place_call):
    call = place_call("An appointment on Thursday afternoon")

    assert get_last_reply(call) == (
        "I can offer Thursday 5 August at 12:00 PM, or Thursday 5 August at 2:00 PM. "
        "Which do you prefer?"
    )


def test_closed_day_gives_the_next_free_slots(place_call):
    call = place_call("An appointment on Sunday")

    assert get_last_reply(call).startswith(
        "Nothing is free at that time. I can offer Monday 9 August"
    )


def test_choice_is_read_back_before_anything_is_booked(place_call):
    call = place_call(*UP_TO_CONFIRMATION)

    assert get_last_reply(call).startswith("That’s Thursday 5 August at 2:00 PM. Shall I book it?")
    assert count_rows(Event) == 0


@pytest.mark.parametrize("confirmation", ["Yes please", "Yes, Thursday", "1"])
def test_confirmation_books_the_slot(place_call, confirmation):
    place_call(*UP_TO_CONFIRMATION, confirmation)

    event = get_only_row(Event)
    assert (event.source, event.start) == ("receptionist", CHOSEN_START)


@pytest.mark.parametrize("answer", ["No", "Yes, but on Friday", "Hmm", "2", "Sorry, wrong number"])
def test_any_other_answer_books_nothing(place_call, answer):
    place_call(*UP_TO_CONFIRMATION, answer)

    assert count_rows(Event) == 0


def test_declined_slots_are_not_offered_again(place_call):
    call = place_call("An appointment on Thursday afternoon", "No")

    assert "at 12:30 PM, or Thursday 5 August at 2:30 PM" in get_last_reply(call)


def test_unknown_caller_becomes_a_contact(place_call):
    place_call(*UP_TO_CONFIRMATION, "Yes")

    contact = get_only_row(Contact)
    assert contact.name == "Léa Fournier"
    assert contact.phones == [CALLER_NUMBER]
    assert contact.created_from == "call"


def test_caller_with_a_withheld_number_becomes_one_contact(place_call):
    place_call(*UP_TO_CONFIRMATION, "Yes", "Bye", number="anonymous")

    contact = get_only_row(Contact)
    assert (contact.name, contact.phones) == ("Léa Fournier", [])


def test_known_number_books_for_its_contact(client, place_call):
    contact = client.post("/api/v1/contacts", json={"name": "Paul", "phones": [CALLER_NUMBER]}).json

    place_call("An appointment", "The first", "Yes")

    assert str(get_only_row(Event).contact_id) == contact["id"]


def test_booking_is_confirmed_by_sms(place_call, services):
    place_call(*UP_TO_CONFIRMATION, "Yes")

    run_task("send.send_due_sms")

    (sms,) = services.sms_gateway.list_sent_sms()
    assert (sms.recipient, get_only_row(Event).booking_url in sms.text) == (CALLER_NUMBER, True)


def test_slot_that_has_just_gone_gives_another_offer(place_call, book_on_the_web):
    call = place_call(*UP_TO_CONFIRMATION)
    book_on_the_web()

    send_typed_turn(call, "Yes")

    assert get_last_reply(call).startswith("Sorry, that time has just been taken. I can offer")


def test_caller_and_visitor_racing_for_a_slot_make_one_booking(place_call, book_on_the_web):
    call_id = place_call(*UP_TO_CONFIRMATION).id

    run_concurrently([book_on_the_web, lambda: send_typed_turn(db.session.get(Call, call_id), "1")])

    assert get_only_row(Event).start == CHOSEN_START


def test_receptionist_that_may_not_book_takes_a_message(receptionist, place_call):
    receptionist.may_book = False

    assert place_call("An appointment please").dialogue_state["step"] == "voicemail"


def test_one_call_books_at_most_once(place_call):
    call = place_call(*UP_TO_CONFIRMATION, "Yes", "Another appointment")

    assert call.dialogue_state["step"] == "voicemail"


def test_trial_call_books_and_logs_nothing(client, receptionist):
    turn = {"state": None}
    for text in ("", *UP_TO_CONFIRMATION, "Yes"):
        turn = client.post(
            "/api/v1/receptionist/trial-turns", json={"state": turn["state"], "text": text}
        ).json

    assert turn["text"].startswith("Your appointment is booked.")
    assert [count_rows(model) for model in (Event, Contact, Call)] == [0, 0, 0]
