import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType


def format_phone_number(number: str) -> str:
    """Group the digits of an E.164 number. An empty `number` stays empty."""
    return number and phonenumbers.format_number(
        phonenumbers.parse(number), PhoneNumberFormat.INTERNATIONAL
    )


def can_receive_sms(number: str) -> bool:
    return bool(number) and (
        phonenumbers.number_type(phonenumbers.parse(number)) != PhoneNumberType.FIXED_LINE
    )
