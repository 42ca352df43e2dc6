"""The OpenAPI document, from which the app's types and request functions are generated."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel, create_model
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from courlis.core.realtime import RealtimeEvent
from courlis.core.route_access import is_anonymous_allowed, is_expired_plan_allowed
from courlis.core.schemas import ErrorResponse

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def build_openapi_document(app: APIFlask) -> dict[str, Any]:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"bearerToken": {"type": "http", "scheme": "bearer"}},
    )
    document = flatten_schema_names(json.dumps(app.spec))
    document["components"]["schemas"].update(build_standalone_schemas())
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<(?:[^:>]+:)?(\w+)>", r"{\1}", rule.rule)
        for method, operation in document["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                describe_operation(operation, rule.endpoint)
                mark_uuid_parameters(operation, rule.rule)
    return document


def flatten_schema_names(document_json: str) -> dict[str, Any]:
    """Rename APIFlask's `Parent.Child` schemas to `Child`, so that each model is one type."""
    document: dict[str, Any] = json.loads(
        re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, document_json)
    )
    schemas: dict[str, Any] = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name}")
    document["components"]["schemas"] = schemas
    return document


def build_standalone_schemas() -> dict[str, Any]:
    """Return the error schema and `RealtimeEvents`, which maps event names to their payloads."""
    event_classes = sorted(RealtimeEvent.__subclasses__(), key=lambda event: event.event_name)
    event_fields: dict[str, Any] = {event.event_name: event for event in event_classes}
    models: list[type[BaseModel]] = [ErrorResponse, create_model("RealtimeEvents", **event_fields)]
    _, schema = models_json_schema(
        [(model, "serialization") for model in models], ref_template=SCHEMA_PREFIX + "{model}"
    )
    definitions: dict[str, Any] = schema["$defs"]
    return definitions


def describe_operation(operation: dict[str, Any], endpoint: str) -> None:
    operation["operationId"] = to_camel(endpoint.rpartition(".")[2])
    operation["security"] = [] if is_anonymous_allowed(endpoint) else [{"bearerToken": []}]
    operation["responses"]["default"] = ERROR_RESPONSE
    if is_expired_plan_allowed(endpoint):
        operation["x-allows-expired-plan"] = True
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True


def mark_uuid_parameters(operation: dict[str, Any], rule: str) -> None:
    for parameter in operation.get("parameters", ()):
        if f"<uuid:{parameter['name']}>" in rule:
            parameter["schema"]["format"] = "uuid"
