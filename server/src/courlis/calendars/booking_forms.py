"""Turning a refused booking form into the messages that its page shows."""

from dataclasses import dataclass, field
from http import HTTPStatus

from pydantic import ValidationError

from courlis.core.errors import ApiError
from courlis.core.i18n import gettext, use_locale
from courlis.core.page_rendering import get_visitor_locale


@dataclass(frozen=True)
class FormState:
    status: HTTPStatus = HTTPStatus.OK
    # Messages by field name.
    errors: dict[str, str] = field(default_factory=dict)


def describe_invalid_fields(error: ValidationError) -> dict[str, str]:
    messages = {
        "name": gettext("Enter your name."),
        "email": gettext("Enter an email address, like you@company.com."),
        "phone": get_phone_message(),
        "notes": gettext("Shorten your message."),
    }
    field_names = {str(issue["loc"][0]) for issue in error.errors()}
    errors = {name: messages[name] for name in field_names.intersection(messages)}
    if field_names.difference(messages):
        errors["start"] = gettext("Pick a time.")
    return errors


def get_phone_message() -> str:
    return gettext("Enter a number with its country code, like +33 6 12 34 56 78.")


def describe_refusal(error: ApiError) -> dict[str, str]:
    match error.code:
        case "attendee_phone_invalid":
            return {"phone": get_phone_message()}
        case "slot_taken":
            message = gettext(
                "Slot taken. Someone just booked that time. Your details are kept: pick another."
            )
        case "rate_limited":
            message = gettext("No more bookings can be made today. Please try again tomorrow.")
        case _:
            message = gettext("That time is no longer offered. Pick another.")
    return {"start": message}


def build_form_state(error: ValidationError | ApiError) -> FormState:
    with use_locale(get_visitor_locale()):
        if isinstance(error, ValidationError):
            return FormState(HTTPStatus.UNPROCESSABLE_ENTITY, describe_invalid_fields(error))
        return FormState(error.status, describe_refusal(error))
