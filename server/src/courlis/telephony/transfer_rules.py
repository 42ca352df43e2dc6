from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, model_validator

from courlis.calendars.booking_schemas import WallTime
from courlis.core.schemas import RequestModel, RequiredShortText, ShortText
from courlis.core.settings import get_settings
from courlis.telephony.models import Receptionist


class TransferCondition(StrEnum):
    # These two apply when the caller asks for a person.
    HOURS = "hours"
    KNOWN_CONTACT = "known_contact"
    # This one applies as soon as the caller mentions the topic.
    TOPIC = "topic"


class TransferRule(RequestModel):
    condition: TransferCondition
    number: RequiredShortText
    topic: ShortText
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        max_length=7, description="1 is Monday."
    )
    start: WallTime
    end: WallTime

    @model_validator(mode="after")
    def check_condition(self) -> Self:
        if self.condition == TransferCondition.TOPIC and not self.topic:
            raise ValueError("topic must not be empty")
        if self.condition == TransferCondition.HOURS and not (
            self.weekdays and self.start < self.end
        ):
            raise ValueError("weekdays must not be empty, and end must be after start")
        return self

    def accepts_caller(self, local_time: datetime, is_known_contact: bool) -> bool:
        if self.condition == TransferCondition.HOURS:
            is_in_period = self.start <= f"{local_time:%H:%M}" < self.end
            return is_in_period and local_time.isoweekday() in self.weekdays
        return self.condition == TransferCondition.KNOWN_CONTACT and is_known_contact


def is_transfer_allowed(number: str) -> bool:
    return number.startswith(tuple(get_settings().transfer_number_prefixes))


def list_allowed_rules(receptionist: Receptionist) -> list[TransferRule]:
    """The operator can withdraw a prefix after a rule was saved."""
    rules = map(TransferRule.model_validate, receptionist.transfer_rules)
    return [rule for rule in rules if is_transfer_allowed(rule.number)]
