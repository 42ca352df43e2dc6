"""Alerts for a user's devices. The app applies the user's preferences and writes the text."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from courlis.core.realtime import RealtimeEvent, emit_after_commit


class NotificationKind(StrEnum):
    NEW_MAIL = "new_mail"
    OPEN = "open"
    CLICK = "click"
    ATTACHMENT_VIEW = "attachment_view"
    HOT_LEAD = "hot_lead"
    FOLLOW_UP = "follow_up"
    BRIEFING = "briefing"
    CALL = "call"
    VOICEMAIL = "voicemail"
    BOOKING = "booking"
    BOOKING_RESCHEDULED = "booking_rescheduled"
    BOOKING_CANCELLED = "booking_cancelled"
    MEETING = "meeting"


class NotificationEvent(RealtimeEvent):
    event_name = "notification"

    id: str
    kind: NotificationKind
    path: str
    name: str
    subject: str
    time: datetime | None


def notify_user(
    user_id: UUID,
    kind: NotificationKind,
    subject_id: UUID | str,
    *,
    path: str,
    name: str = "",
    subject: str = "",
    time: datetime | None = None,
) -> None:
    """Alert the user after the commit. A tap opens the app's deep link `path`.

    On the device, a notification replaces an earlier one with the same `kind` and `subject_id`.
    """
    event = NotificationEvent(
        id=f"{kind}:{subject_id}", kind=kind, path=path, name=name, subject=subject, time=time
    )
    emit_after_commit(user_id, event)
