from uuid import UUID

from courlis.core.realtime import RealtimeEvent


class LetterUpdatedEvent(RealtimeEvent):
    event_name = "letter:updated"

    letter_id: UUID
