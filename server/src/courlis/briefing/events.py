from courlis.core.realtime import RealtimeEvent


class BriefingUpdatedEvent(RealtimeEvent):
    """The briefing was built, or one of its items changed."""

    event_name = "briefing:updated"
