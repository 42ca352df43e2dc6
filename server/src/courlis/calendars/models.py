from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Date,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship
from typing_extensions import TypedDict

from courlis.auth.models import User, UserOwnedEntity
from courlis.core.clock import get_current_time
from courlis.core.encryption import EncryptedText
from courlis.core.i18n import Locale
from courlis.core.page_rendering import build_public_url
from courlis.service_interfaces.calendars import CalendarKind, EventDetails
from courlis.sms.queueing import is_sms_available
from courlis.video.models import VideoRoom


class EventSource(StrEnum):
    MANUAL = "manual"
    BOOKING = "booking"
    RECEPTIONIST = "receptionist"
    # From a connected calendar or from an accepted invitation.
    EXTERNAL = "external"


BOOKED_SOURCES = (EventSource.BOOKING, EventSource.RECEPTIONIST)


class CalendarStatus(StrEnum):
    SYNCING = "syncing"
    OK = "ok"
    AUTH_ERROR = "auth_error"
    UNREACHABLE = "unreachable"


class ItipMethod(StrEnum):
    REQUEST = "REQUEST"
    CANCEL = "CANCEL"
    REPLY = "REPLY"


class ParticipationStatus(StrEnum):
    ACCEPTED = "accepted"
    DECLINED = "declined"


class AttendeeStatus(StrEnum):
    ACCEPTED = "accepted"
    DECLINED = "declined"
    TENTATIVE = "tentative"


class WeeklyPeriod(TypedDict):
    # 1 is Monday and 7 is Sunday.
    weekday: int
    # HH:MM in the user's time zone.
    start: str
    end: str


def build_default_weekly_hours() -> list[WeeklyPeriod]:
    return [WeeklyPeriod(weekday=weekday, start="09:00", end="18:00") for weekday in range(1, 6)]


class CalendarConnection(UserOwnedEntity):
    __tablename__ = "calendar_connections"
    __table_args__ = (UniqueConstraint("user_id", "kind", "account", "server_url"),)

    kind: Mapped[CalendarKind]
    # The address of an OAuth account, or the CalDAV user name.
    account: Mapped[str]
    server_url: Mapped[str] = mapped_column(default="")
    password: Mapped[str] = mapped_column(EncryptedText, default="", deferred=True)
    oauth_grant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("oauth_grants.id", ondelete="SET NULL"), index=True
    )
    # Events that are created in Courlis are written to this connection.
    is_destination: Mapped[bool] = mapped_column(default=False)
    status: Mapped[CalendarStatus] = mapped_column(default=CalendarStatus.SYNCING)
    last_sync_at: Mapped[datetime | None]
    # None after an authentication error.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    # After a failure, no request goes to the provider before this time.
    retry_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class SyncedCalendar(UserOwnedEntity):
    __tablename__ = "synced_calendars"
    __table_args__ = (UniqueConstraint("connection_id", "external_id"),)

    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("calendar_connections.id", ondelete="CASCADE")
    )
    external_id: Mapped[str]
    is_writable: Mapped[bool]
    sync_token: Mapped[str | None]
    # The time of the last full sync, which fixes the window that `sync_token` covers.
    full_sync_at: Mapped[datetime] = mapped_column(default=get_current_time)

    connection: Mapped[CalendarConnection] = relationship()


class Event(UserOwnedEntity):
    """One occurrence. A recurring series has a row for each occurrence in the sync window."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint('start <= "end"', name="time_order"),
        ExcludeConstraint(
            ("user_id", "="),
            (text("tstzrange(start, reserved_until)"), "&&"),
            where=text("reserved_until IS NOT NULL"),
            name="ex_events_double_booking",
        ),
        Index(None, "user_id", "end", "start"),
        Index(None, "calendar_id", "external_id"),
        Index("ix_events_needs_export", "user_id", postgresql_where="needs_export"),
        Index("ix_events_with_attendee", "end", postgresql_where="attendee_email IS NOT NULL"),
    )

    source: Mapped[EventSource]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    location: Mapped[str] = mapped_column(default="")
    # The dates of an all-day event are stored as midnight UTC. `end` is exclusive.
    start: Mapped[datetime]
    end: Mapped[datetime]
    all_day: Mapped[bool] = mapped_column(default=False)
    is_busy: Mapped[bool] = mapped_column(default=True)
    # A cancelled row is kept for its attendee's link and until the provider's copy is deleted.
    cancelled_at: Mapped[datetime | None]
    video_room_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("video_rooms.id", ondelete="SET NULL"), index=True
    )

    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    attendee_name: Mapped[str] = mapped_column(default="")
    attendee_email: Mapped[str | None]
    # E.164.
    attendee_phone: Mapped[str | None]
    # None means the user's own.
    attendee_locale: Mapped[Locale | None]
    attendee_timezone: Mapped[str | None]
    # None until the attendee answers the invitation for the current time.
    attendee_status: Mapped[AttendeeStatus | None]
    # The attendee's messages that have been checked for an answer.
    processed_reply_ids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    # The iCalendar ORGANIZER and SEQUENCE of the event's invitations.
    organizer_email: Mapped[str | None]
    sequence: Mapped[int] = mapped_column(default=0)

    # The secret in the attendee's links to cancel or reschedule.
    booking_token: Mapped[str | None] = mapped_column(unique=True)
    # The end of a booked slot plus its buffer.
    reserved_until: Mapped[datetime | None]

    calendar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("synced_calendars.id", ondelete="SET NULL")
    )
    external_id: Mapped[str | None]
    external_series_id: Mapped[str | None]
    # The identifiers of an external event, among them its iCalendar UID.
    external_uids: Mapped[list[str]] = mapped_column(default=list)
    is_recurring: Mapped[bool] = mapped_column(default=False)
    is_editable: Mapped[bool] = mapped_column(default=True)
    # A change in Courlis that no connected calendar has yet.
    needs_export: Mapped[bool] = mapped_column(default=False)
    # The provider refused the last export, so its copy is missing or out of date.
    is_export_refused: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()
    calendar: Mapped[SyncedCalendar | None] = relationship()
    room: Mapped[VideoRoom | None] = relationship()

    @property
    def uid(self) -> str:
        """Hexadecimal, because Google accepts only a-v and 0-9 in an event id."""
        return self.id.hex

    @property
    def video_room(self) -> str | None:
        return self.room.url if self.room else None

    @property
    def calendar_kind(self) -> CalendarKind | None:
        return self.calendar.connection.kind if self.calendar else None

    @property
    def booking_url(self) -> str:
        return build_public_url(f"/bookings/{self.booking_token}")

    @property
    def details(self) -> EventDetails:
        """The event as other calendars hold it, with the video link in its location."""
        return EventDetails(
            title=self.title,
            description=self.description,
            location=" ".join(filter(None, [self.location, self.video_room])),
            start=self.start,
            end=self.end,
            all_day=self.all_day,
            is_busy=self.is_busy,
        )


class BookingPage(UserOwnedEntity):
    __tablename__ = "booking_pages"
    __table_args__ = (UniqueConstraint("user_id"),)

    enabled: Mapped[bool] = mapped_column(default=False)
    slug: Mapped[str] = mapped_column(unique=True)
    slot_minutes: Mapped[int] = mapped_column(default=30)
    buffer_minutes: Mapped[int] = mapped_column(default=0)
    minimum_notice_minutes: Mapped[int] = mapped_column(default=240)
    weekly_hours: Mapped[list[WeeklyPeriod]] = mapped_column(
        JSONB, default=build_default_weekly_hours
    )
    days_off: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    has_video: Mapped[bool] = mapped_column(default=False)
    sms_reminder: Mapped[bool] = mapped_column(default=True)

    user: Mapped[User] = relationship()

    @property
    def url(self) -> str:
        return build_public_url(f"/book/{self.slug}")

    @property
    def is_sms_available(self) -> bool:
        return is_sms_available()

    @property
    def slot_duration(self) -> timedelta:
        return timedelta(minutes=self.slot_minutes)

    @property
    def buffer_duration(self) -> timedelta:
        return timedelta(minutes=self.buffer_minutes)


class CalendarMail(UserOwnedEntity):
    """An invitation, cancellation or answer that `outbound_mail` has not sent yet."""

    __tablename__ = "calendar_mails"

    # The order of sending, so that a cancellation follows its invitation.
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    # None sends it from the operator's address.
    mailbox_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="SET NULL"), index=True
    )
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    method: Mapped[ItipMethod]
    calendar_content: Mapped[str]
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    user: Mapped[User] = relationship()


class BookingConsent(UserOwnedEntity):
    """An agreement to tracking, given on the booking form, that is not recorded yet."""

    __tablename__ = "booking_consents"

    address: Mapped[str]
    wording: Mapped[str]


class InvitationAnswer(UserOwnedEntity):
    """The user's last answer to a received invitation. The id is derived from the invitation."""

    __tablename__ = "invitation_answers"

    sequence: Mapped[int]
    status: Mapped[ParticipationStatus]
