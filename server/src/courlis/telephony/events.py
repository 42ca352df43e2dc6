from uuid import UUID

from courlis.core.realtime import RealtimeEvent


class NewCallEvent(RealtimeEvent):
    """Sent when a call ends, and again once its voicemail is transcribed."""

    event_name = "call:new"

    call_id: UUID
