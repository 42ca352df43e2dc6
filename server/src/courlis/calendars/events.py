from courlis.core.realtime import RealtimeEvent


class CalendarUpdatedEvent(RealtimeEvent):
    """The user's events, or the status of a calendar connection, changed."""

    event_name = "calendar:updated"
