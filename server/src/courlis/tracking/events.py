from courlis.core.realtime import RealtimeEvent
from courlis.tracking.schemas import TrackingEventResponse


class TrackingRecordedEvent(RealtimeEvent, TrackingEventResponse):
    event_name = "tracking:event"

    intent_score: int
