"""The operations of openapi.json, and the stored rows that their ids refer to."""

import json
import re
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from courlis.core.database import Base, db
from dev.settings import REPOSITORY_DIRECTORY

OPENAPI_DOCUMENT = json.loads((REPOSITORY_DIRECTORY / "server" / "openapi.json").read_text())

# An id refers to the table that is named after its field or its path segment, except these.
ID_COLUMNS = {
    "auth_sessions": "device_sessions.id",
    "letters": "registered_letters.id",
    "outbox": "deliveries.message_id",
    "secure_messages": "secure_messages.message_id",
    "attachments.id": "uploads.id",
    "challengeId": "passkey_challenges.id",
    "destination": "folders.id",
    "duplicateId": "contacts.id",
    "mailboxId": "mailboxes.id",
    "proposalIds": "action_proposals.id",
    "sourceMessageId": "messages.id",
    "askChatQuestion.id": "chat_messages.id",
    "resendSecureMessage.id": "messages.id",
}
# Besides `id`, the fields in which the client sends the id of the row to create.
NEW_ID_FIELDS = {
    "askChatQuestion.conversation_id",
    "saveLetterDraft.letter_id",
    "uploadAttachment.upload_id",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict[str, Any]

    def __str__(self) -> str:
        return str(self.definition["operationId"])

    @property
    def requires_token(self) -> bool:
        return bool(self.definition["security"])

    @property
    def allows_expired_plan(self) -> bool:
        return self.method == "GET" or "x-allows-expired-plan" in self.definition

    def has_path_parameter(self, field_name: str) -> bool:
        return f"{{{field_name}}}" in self.path


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def get_collection_name(path: str) -> str:
    """Return `tracking_events` for `/api/v1/tracking/events`."""
    return re.sub("[-/]", "_", re.split("/v1/|}/", path)[-1])


def get_id_column_name(operation: Operation, field_name: str) -> str:
    if operation.has_path_parameter(field_name) or field_name == "id":
        table_name = get_collection_name(operation.path.partition(f"/{{{field_name}}}")[0])
    else:
        table_name = re.sub("_ids?$", "s", to_snake(field_name))
    keys = (f"{operation}.{field_name}", field_name, table_name)
    return next((ID_COLUMNS[key] for key in keys if key in ID_COLUMNS), f"{table_name}.id")


def get_owned_id(user_id: UUID, operation: Operation, field_name: str) -> UUID:
    """Return the id of the user's newest row of the kind that `field_name` refers to."""
    table_name, column_name = get_id_column_name(operation, field_name).split(".")
    columns = Base.metadata.tables[table_name].columns
    statement = select(columns[column_name]).where(columns.user_id == user_id)
    row_id: UUID | None = db.session.scalar(statement.order_by(columns.created_at.desc()).limit(1))
    if row_id is None:
        raise LookupError(f"user {user_id} has no row in {table_name}, which {operation} needs")
    return row_id


def get_valid_id(user_id: UUID, operation: Operation, field_name: str) -> UUID:
    is_new = field_name == "id" or f"{operation}.{field_name}" in NEW_ID_FIELDS
    return uuid4() if is_new else get_owned_id(user_id, operation, field_name)
