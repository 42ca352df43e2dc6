from courlis.core.realtime import RealtimeEvent


class ProposalsUpdatedEvent(RealtimeEvent):
    """A proposal was made, edited, confirmed or declined."""

    event_name = "proposals:updated"
