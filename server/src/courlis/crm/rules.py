"""Reading phone numbers and amounts as people type them."""

import re
from decimal import Decimal

import phonenumbers
from phonenumbers import PhoneNumberFormat, ValidationResult

PHONE_PATTERN = re.compile(r"(tel:)?[+\d\s()./\-‐-―]+((;ext=|ext\.?|x|#) ?\d+)?", re.IGNORECASE)
MIN_PHONE_DIGIT_COUNT = 4
MAX_PHONE_LENGTH = 40

# Three digits after a separator are a thousands group; one or two are cents.
AMOUNT_PATTERN = re.compile(
    r"(?P<units>[0-9]+|[1-9][0-9]{0,2}(?P<separator>[.,])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
    r"(?:[.,](?P<cents>[0-9]{1,2}))?"
)
IGNORED_AMOUNT_CHARACTERS = re.compile(r"[\s'’€$£]")
MAX_AMOUNT = Decimal("999999999999.99")


def convert_to_e164(text: str, country: str) -> str | None:
    """Return `text` in E.164, reading a national number as one of `country`."""
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def normalize_phone(text: str, country: str) -> str | None:
    """Return E.164, or the number as typed if it is foreign or has an extension, or None."""
    phone = "".join(filter(str.isprintable, " ".join(text.split())))
    match = PHONE_PATTERN.fullmatch(phone) if len(phone) <= MAX_PHONE_LENGTH else None
    if match is None or sum(map(str.isdigit, phone)) < MIN_PHONE_DIGIT_COUNT:
        return None
    has_extension = match[2] is not None
    return (None if has_extension else convert_to_e164(phone, country)) or phone.removeprefix(
        "tel:"
    )


def parse_amount(text: str) -> Decimal:
    """Read "1 200,50", "1,200.50", "1.200,50" or "1200.5"."""
    match = AMOUNT_PATTERN.fullmatch(IGNORED_AMOUNT_CHARACTERS.sub("", text))
    if match is None:
        raise ValueError(f"value must be an amount with at most 2 decimals, got {text[:40]!r}")
    amount = Decimal(f"{re.sub('[.,]', '', match['units'])}.{match['cents'] or '':0<2}")
    if amount > MAX_AMOUNT:
        raise ValueError(f"value must be at most {MAX_AMOUNT}")
    return amount
