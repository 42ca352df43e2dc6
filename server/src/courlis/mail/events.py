from uuid import UUID

from courlis.core.realtime import RealtimeEvent


class ThreadUpdatedEvent(RealtimeEvent):
    """These threads were created, changed or deleted."""

    event_name = "thread:updated"

    thread_ids: list[UUID]


class MailActionRefusedEvent(RealtimeEvent):
    """The provider refused a move or a flag, so the messages return to their previous state."""

    event_name = "mail:refused"

    mailbox_address: str
