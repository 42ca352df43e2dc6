from uuid import UUID

from courlis.chat.models import ChatMessageState
from courlis.core.realtime import RealtimeEvent


class ChatProgressEvent(RealtimeEvent):
    """The whole text of an answer so far, so that a missed event loses nothing."""

    event_name = "chat:progress"

    id: UUID
    conversation_id: UUID
    state: ChatMessageState
    text: str
