from datetime import datetime
from functools import cache
from typing import Annotated, Any
from uuid import UUID
from zoneinfo import available_timezones

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, Field

from courlis.auth.models import DEFAULT_TIMEZONE, Plan
from courlis.core.i18n import Locale
from courlis.core.schemas import (
    OMITTED,
    ApiModel,
    EmailAddress,
    RequestModel,
    RequiredShortText,
    ShortText,
)

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError(f"timezone must be an IANA name such as Europe/Paris, got {timezone!r}")
    return timezone


def validate_country(country: str) -> str:
    if country not in SUPPORTED_REGIONS:
        raise ValueError(f"country must be an ISO 3166-1 alpha-2 code such as FR, got {country!r}")
    return country


TimezoneName = Annotated[ShortText, AfterValidator(validate_timezone)]
CountryCode = Annotated[ShortText, AfterValidator(validate_country)]
SixDigitCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class SignInCodeRequest(RequestModel):
    email: EmailAddress
    locale: Locale = Locale.EN


class DeviceDescription(RequestModel):
    device_id: RequiredShortText
    device_name: ShortText = ""


class SignInRequest(DeviceDescription):
    email: EmailAddress
    code: SixDigitCode
    locale: Locale = Locale.EN
    timezone: ShortText = DEFAULT_TIMEZONE


class UserResponse(ApiModel):
    id: UUID
    email: str
    name: str
    company: str
    locale: Locale
    timezone: str
    country: str
    plan: Plan
    trial_ends_at: datetime
    created_at: datetime


class UserUpdate(RequestModel):
    name: ShortText = OMITTED
    company: ShortText = OMITTED
    locale: Locale = OMITTED
    timezone: TimezoneName = OMITTED
    country: CountryCode = OMITTED


class SignInResponse(ApiModel):
    token: str
    user: UserResponse
    is_new_user: bool


class DeviceSessionResponse(ApiModel):
    id: UUID
    device_name: str
    last_used_at: datetime
    is_current: bool


class DeviceSessionList(ApiModel):
    items: list[DeviceSessionResponse]


class PasskeyChallengeResponse(ApiModel):
    challenge_id: UUID
    options: dict[str, Any] = Field(description="WebAuthn options in their JSON form")


class PasskeyAnswer(DeviceDescription):
    challenge_id: UUID
    credential: dict[str, Any] = Field(description="A WebAuthn credential in its JSON form")


class PasskeyResponse(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime | None


class PasskeyList(ApiModel):
    items: list[PasskeyResponse]


class RegionalOptionsQuery(RequestModel):
    locale: Locale


class RegionalOption(ApiModel):
    value: str
    label: str
    description: str


class RegionalOptions(ApiModel):
    countries: list[RegionalOption]
    timezones: list[RegionalOption]
