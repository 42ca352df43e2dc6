from courlis.core.realtime import RealtimeEvent


class CalendarUpdatedEvent(RealtimeEvent):
    """The user's events, or the status of a calendar connection, changed."""

    event_name = "calendar:updated"


class CalendarExportRefusedEvent(RealtimeEvent):
    """A connected calendar refused to create, update or delete the event named `title`."""

    event_name = "calendar:refused"

    title: str
