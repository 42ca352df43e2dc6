"""Base classes and field types of the API's request and response schemas."""

from typing import Annotated, Any

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel


def check_storable_text(value: object) -> None:
    """Raise ValueError if a string in `value` holds a NUL or a lone surrogate."""
    if isinstance(value, str):
        if b"\x00" in value.encode():
            raise ValueError("text must not contain the NUL character")
    elif isinstance(value, list):
        for item in value:
            check_storable_text(item)
    elif isinstance(value, dict):
        check_storable_text([*value, *value.values()])


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        # A worker uses few of the models, and each validator takes memory and start-up time.
        defer_build=True,
    )


class RequestModel(ApiModel):
    """A request body or query string. It refuses text that PostgreSQL cannot store."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        check_storable_text(value)
        return value

    def apply_to(self, row: object) -> None:
        """Copy the fields that the client sent onto `row`."""
        for field_name, value in self.model_dump(exclude_unset=True, by_alias=False).items():
            setattr(row, field_name, value)


# The default of a PATCH field that may be omitted but not set to null.
OMITTED: Any = Field(default=None, json_schema_extra=lambda schema: schema.__delitem__("default"))


def normalize_email_address(address: str) -> str:
    return validate_email(address.strip(), check_deliverability=False).normalized.lower()


def normalize_recipient_address(address: str) -> str:
    """Return `address` in lower case with an ASCII domain, which every SMTP server accepts."""
    result = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{result.local_part}@{result.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email_address),
]
RecipientAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_recipient_address),
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=r"^[^\r\n]*$")
]
RequiredShortText = Annotated[ShortText, Field(min_length=1)]
LongText = Annotated[str, StringConstraints(max_length=20_000)]


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]
