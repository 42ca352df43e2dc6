from uuid import UUID

from courlis.core.realtime import RealtimeEvent, emit_after_commit
from courlis.follow_ups.models import FollowUp
from courlis.mail.events import ThreadUpdatedEvent


class FollowUpDueEvent(RealtimeEvent):
    """A follow-up is due and waits for the user's approval."""

    event_name = "followup:due"

    follow_up_id: UUID
    thread_id: UUID


def emit_follow_up_changed(follow_up: FollowUp) -> None:
    emit_after_commit(follow_up.user_id, ThreadUpdatedEvent(thread_ids=[follow_up.thread_id]))
