"""What the receptionist says, in the current locale."""

from datetime import datetime
from enum import StrEnum

from babel.dates import format_time

from courlis.auth.models import User
from courlis.calendars.wording import format_day
from courlis.core.i18n import Locale, current_locale, gettext

SPOKEN_TIME_PATTERNS = {Locale.EN: "h:mm a", Locale.FR: "H 'h' mm"}


def N_(message: str) -> str:  # noqa: N802
    """Mark `message` for translation at a later time. The name is gettext's convention."""
    return message


class Prompt(StrEnum):
    """Sentences with no variable part. Their audio is synthesised in advance."""

    DISCLOSURE = N_("Hello, this is an AI receptionist. This call is transcribed.")
    HOW_CAN_I_HELP = N_("How can I help you?")
    ANYTHING_ELSE = N_("Is there anything else I can do for you?")
    ONE_MOMENT = N_("One moment, please.")
    NOT_UNDERSTOOD = N_("Sorry, I didn’t catch that.")
    NO_ANSWER_KNOWN = N_("I don’t have that information, but I can take a message.")
    USE_KEYPAD = N_("Let’s use your keypad instead.")
    PRESS_TO_BOOK = N_("To book an appointment, press 1.")
    PRESS_FOR_MESSAGE = N_("To leave a message, press 2.")
    PRESS_FOR_PERSON = N_("To speak to someone, press 3.")
    PRESS_FOR_OTHER_TIMES = N_("For other times, press 3.")
    CANNOT_BOOK = N_("I can’t book that for you, but I can take a message.")
    PREFERENCE_UNAVAILABLE = N_("Nothing is free at that time.")
    SLOT_TAKEN = N_("Sorry, that time has just been taken.")
    ASK_NAME = N_("What name should I put it under?")
    SAY_TO_CONFIRM = N_("Shall I book it? Say yes, or press 1.")
    PRESS_TO_CONFIRM = N_("To book it, press 1. For another time, press 2.")
    BOOKED = N_("Your appointment is booked.")
    SMS_FOLLOWS = N_("I’ll send you the details by text message.")
    TRANSFERRING = N_("I’m putting you through. Please hold.")
    NOBODY_AVAILABLE = N_("Nobody can take your call right now.")
    RECORD_MESSAGE = N_("Please record your message after the tone, then hang up.")
    MESSAGE_SAVED = N_("I’ll pass on your message.")
    GOODBYE = N_("Thank you for calling. Goodbye.")


def get_business_name(user: User) -> str:
    return user.company or user.name


def build_disclosure(user: User) -> str:
    if not get_business_name(user):
        return gettext(Prompt.DISCLOSURE)
    return gettext(
        "Hello, this is the AI receptionist for {name}. This call is transcribed."
    ).format(name=get_business_name(user))


def format_slot(local_start: datetime) -> str:
    locale = current_locale.get()
    return gettext("{day} at {time}").format(
        day=format_day(local_start.date()),
        time=format_time(local_start.time(), SPOKEN_TIME_PATTERNS[locale], locale=locale),
    )


def build_spoken_offer(local_starts: list[datetime]) -> str:
    slots = list(map(format_slot, local_starts))
    if len(slots) == 1:
        return gettext("I can offer {slot}. Does that suit you?").format(slot=slots[0])
    return gettext("I can offer {first}, or {second}. Which do you prefer?").format(
        first=slots[0], second=slots[1]
    )


def build_keypad_offer(local_starts: list[datetime]) -> str:
    return " ".join(
        gettext("For {slot}, press {key}.").format(slot=format_slot(start), key=key)
        for key, start in enumerate(local_starts, 1)
    )


def build_read_back(local_start: datetime) -> str:
    return gettext("That’s {slot}.").format(slot=format_slot(local_start))
