from uuid import UUID

from courlis.core.realtime import RealtimeEvent


class ThreadUpdatedEvent(RealtimeEvent):
    """These threads were created, changed or deleted."""

    event_name = "thread:updated"

    thread_ids: list[UUID]
