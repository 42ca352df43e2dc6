from uuid import UUID

from courlis.core.realtime import RealtimeEvent, emit_after_commit
from courlis.mail.models import Message


class OutboxUpdatedEvent(RealtimeEvent):
    """A message entered the outbox, left it or changed state."""

    event_name = "outbox:updated"

    message_id: UUID


def emit_outbox_update(message: Message) -> None:
    emit_after_commit(message.user_id, OutboxUpdatedEvent(message_id=message.id))
