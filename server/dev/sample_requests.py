"""The smallest valid request of an operation, built from its schemas."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from hypothesis import find, settings, strategies

from courlis.core.clock import get_current_time
from dev.api_operations import OPENAPI_DOCUMENT, Operation

Schema = dict[str, Any]

# Values for the fields whose rules a schema cannot express.
FIELD_VALUES: dict[str, object] = {
    "sendMessage.to": ["camille@client.example"],
}


@dataclass(frozen=True)
class SampleRequest:
    method: str
    path: str
    query: dict[str, Any]
    json: object
    has_file: bool


@cache
def find_matching_text(pattern: str) -> str:
    return find(strategies.from_regex(pattern), bool, settings=settings(database=None))


def build_text(schema: Schema, field_name: str) -> str:
    time = get_current_time() + timedelta(days=2, hours=field_name.endswith("end"))
    text_by_format = {
        "date-time": time.isoformat(),
        "date": time.date().isoformat(),
        "email": "camille@client.example",
    }
    if "pattern" in schema:
        return find_matching_text(schema["pattern"])
    return text_by_format.get(schema.get("format", ""), "a" * schema.get("minLength", 1))


@dataclass(frozen=True)
class RequestBuilder:
    """A field's name is its dotted path in the body, or the name of a parameter."""

    operation: Operation
    get_id: Callable[[str], UUID]
    is_optional_field_included: Callable[[str], bool] = lambda _field_name: False
    field_values: Mapping[str, object] = field(default_factory=FIELD_VALUES.copy)

    def is_included(self, field_name: str, is_required: bool) -> bool:
        has_value = f"{self.operation}.{field_name}" in self.field_values
        return is_required or has_value or self.is_optional_field_included(field_name)

    def build_object(self, schema: Schema, prefix: str) -> dict[str, object]:
        return {
            name: self.build_value(field_schema, prefix + name)
            for name, field_schema in schema.get("properties", {}).items()
            if self.is_included(prefix + name, name in schema.get("required", ()))
        }

    def build_value(self, schema: Schema, field_name: str) -> object:
        if f"{self.operation}.{field_name}" in self.field_values:
            return self.field_values[f"{self.operation}.{field_name}"]
        match schema:
            case {"$ref": reference}:
                schemas = OPENAPI_DOCUMENT["components"]["schemas"]
                return self.build_value(schemas[reference.rpartition("/")[2]], field_name)
            case {"anyOf": options} | {"oneOf": options}:
                id_options = [option for option in options if option.get("format") == "uuid"]
                return self.build_value((id_options or options)[0], field_name)
            case {"enum": [value, *_]} | {"const": value}:
                return value
            case {"format": "uuid"}:
                return str(self.get_id(field_name))
            case {"type": "string"}:
                return build_text(schema, field_name)
            case {"type": "array"}:
                return [self.build_value(schema["items"], field_name)]
            case {"type": "integer" | "number"}:
                return schema.get("minimum", 1)
            case {"type": "boolean"}:
                return True
            case _:
                return self.build_object(schema, field_name and f"{field_name}.")

    def build_parameters(self, location: str) -> dict[str, object]:
        return {
            parameter["name"]: self.build_value(parameter["schema"], parameter["name"])
            for parameter in self.operation.definition.get("parameters", ())
            if parameter["in"] == location
            and self.is_included(parameter["name"], parameter.get("required", False))
        }

    def build_request(self) -> SampleRequest:
        content = self.operation.definition.get("requestBody", {}).get("content", {})
        json_content = content.get("application/json")
        return SampleRequest(
            method=self.operation.method,
            path=self.operation.path.format(**self.build_parameters("path")),
            query=self.build_parameters("query"),
            json=json_content and self.build_value(json_content["schema"], ""),
            has_file="multipart/form-data" in content,
        )


def list_id_fields(operation: Operation) -> list[str]:
    ids: dict[str, UUID] = {}
    builder = RequestBuilder(operation, lambda name: ids.setdefault(name, uuid4()), bool)
    builder.build_request()
    return list(ids)
