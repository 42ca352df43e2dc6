"""The iTIP request or cancellation in a received message."""

from dataclasses import dataclass
from uuid import UUID, uuid5

import icalendar
from sqlalchemy import select

from courlis.auth.models import User
from courlis.calendars.ics_reading import (
    MALFORMED_DATA_ERRORS,
    build_occurrence_key,
    expand_calendar,
    is_recurring,
    parse_calendar,
    read_details,
    read_text,
)
from courlis.calendars.models import ItipMethod
from courlis.calendars.sync_import import get_sync_window
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.schemas import normalize_recipient_address
from courlis.mail.attachment_content import stream_attachment
from courlis.mail.models import Attachment, Message
from courlis.service_interfaces.calendars import EventDetails

CALENDAR_CONTENT_TYPES = ("text/calendar", "application/ics")
MAX_SEQUENCE = 2**31 - 1
MAX_INVITATION_BYTES = 512 * 1024
IS_CALENDAR_ATTACHMENT = Attachment.content_type.in_(CALENDAR_CONTENT_TYPES) & (
    Attachment.size <= MAX_INVITATION_BYTES
)


@dataclass(frozen=True, kw_only=True)
class Invitation:
    user: User
    message: Message
    method: ItipMethod
    component: icalendar.Event
    uid: str
    sequence: int
    organizer_email: str
    organizer_name: str
    is_recurring: bool
    # Set when the mail is about one occurrence of a series.
    occurrence_key: str | None
    occurrences: dict[str, EventDetails]
    # The next occurrence, or else the first one.
    details: EventDetails

    def build_row_id(self, key: str) -> UUID:
        """The organiser is part of the id, so that a mail cannot change another one's event."""
        return uuid5(self.user.id, f"{self.organizer_email} {key}")

    @property
    def answer_id(self) -> UUID:
        return self.build_row_id(self.occurrence_key or self.uid)


def parse_invitation(user: User, message: Message, content: bytes) -> Invitation:
    calendar = parse_calendar(content)
    component = min(calendar.events, key=lambda event: "RECURRENCE-ID" in event)
    if not 0 <= component.sequence <= MAX_SEQUENCE:
        raise ValueError(f"SEQUENCE must be between 0 and {MAX_SEQUENCE}")
    organizer = component.organizer
    if organizer is None:
        raise ValueError("ORGANIZER is required")
    now, zone = get_current_time(), user.zone_info
    first_details = read_details(component, zone)
    uid = str(component["UID"])
    occurrences = {uid: first_details}
    if is_recurring(calendar):
        occurrences = expand_calendar(calendar, get_sync_window(now), zone)
    upcoming = [details for details in occurrences.values() if details.end > now]
    is_occurrence = "RECURRENCE-ID" in component
    return Invitation(
        user=user,
        message=message,
        method=ItipMethod(read_text(calendar, "METHOD").upper()),
        component=component,
        uid=uid,
        sequence=component.sequence,
        organizer_email=normalize_recipient_address(organizer.email),
        organizer_name=str(organizer.name),
        is_recurring=is_recurring(calendar),
        occurrence_key=build_occurrence_key(component, zone, True) if is_occurrence else None,
        occurrences=occurrences,
        details=min(upcoming, key=lambda details: details.start, default=first_details),
    )


def fetch_calendar_content(message: Message) -> bytes | None:
    statement = select(Attachment).filter_by(message_id=message.id).where(IS_CALENDAR_ATTACHMENT)
    attachment = db.session.scalar(statement.order_by(Attachment.position).limit(1))
    return b"".join(stream_attachment(attachment)) if attachment else None


def find_invitation(user: User, message: Message) -> Invitation | None:
    """Return None unless `message` was received and has a well-formed request or cancellation."""
    content = None if message.sent_by_user else fetch_calendar_content(message)
    if content is None:
        return None
    try:
        invitation = parse_invitation(user, message, content)
    except MALFORMED_DATA_ERRORS:
        return None
    return None if invitation.method == ItipMethod.REPLY else invitation
