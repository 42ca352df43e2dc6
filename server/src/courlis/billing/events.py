from courlis.auth.models import Plan
from courlis.core.realtime import RealtimeEvent


class PlanUpdatedEvent(RealtimeEvent):
    event_name = "plan:updated"

    plan: Plan
