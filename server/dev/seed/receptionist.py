from datetime import timedelta

from courlis.auth.models import User
from courlis.core.database import db
from courlis.telephony.calls import finish_call
from courlis.telephony.models import PhoneNumber
from courlis.telephony.receptionists import ensure_receptionist, select_free_numbers
from dev.typed_calls import send_typed_turn, start_typed_call

# The French regulator reserves 01 99 00 and 06 39 98 for fiction.
NUMBER_POOL = [f"+3319900{suffix}" for suffix in range(4217, 4267)]
WORKING_HOURS = {"weekdays": [1, 2, 3, 4, 5], "start": "09:00", "end": "18:00"}
# The caller's number, the age in minutes, the duration in seconds and the caller's utterances.
CALLS = [
    ("", 1500, 34, ["What are your opening hours?", "No, thank you."]),
    ("+33639980103", 130, 125, ["Good morning, could I speak to Alex?"]),
    (
        "+33639980104",
        112,
        58,
        [
            "I’d like an appointment on Thursday morning.",
            "The second one.",
            "Yes.",
            "That’s all, bye.",
        ],
    ),
    (
        "+33639980177",
        88,
        41,
        [
            "Hello, this is Léa Fournier. Can I leave a message?",
            "Hello, I’m calling about a logo for my bakery. Could you call me back this afternoon?",
        ],
    ),
]


def seed_phone_numbers() -> None:
    for number in NUMBER_POOL:
        db.session.merge(PhoneNumber(number=number))


def seed_receptionist(user: User) -> None:
    seed_phone_numbers()
    receptionist = ensure_receptionist(user)
    receptionist.phone_number = db.session.scalar(select_free_numbers())
    receptionist.enabled = True
    receptionist.greeting = "Alex is with a client. I can book a meeting or take a message."
    receptionist.business_hours_text = (
        "The studio is open Monday to Friday from 9 to 6, at 14 rue des Verriers in Paris."
    )
    receptionist.transfer_rules = [
        {"condition": "known_contact", "topic": "", "number": "+33639980100", **WORKING_HOURS},
        {"condition": "topic", "topic": "Invoice", "number": "+33199001200", **WORKING_HOURS},
    ]
    for caller_number, age_in_minutes, duration_seconds, texts in CALLS:
        call = start_typed_call(receptionist, caller_number)
        for text in texts:
            send_typed_turn(call, text)
        finish_call(call)
        call.started_at -= timedelta(minutes=age_in_minutes)
        call.duration_sec = duration_seconds
    db.session.commit()
