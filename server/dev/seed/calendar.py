"""Two weeks of events, a connected CalDAV calendar, the booking page and a received invitation."""

from datetime import timedelta
from email.message import EmailMessage
from email.policy import SMTP
from uuid import uuid4

from sqlalchemy import delete

from courlis.auth.models import User
from courlis.calendars.availability import list_free_slots
from courlis.calendars.booking_settings import ensure_booking_page
from courlis.calendars.bookings import Attendee, book_slot
from courlis.calendars.connection_sync import sync_connection
from courlis.calendars.connections import connect_caldav_account
from courlis.calendars.event_editing import create_manual_event
from courlis.calendars.event_schemas import EventCreate
from courlis.calendars.ics_writing import build_address, build_calendar, build_component
from courlis.calendars.models import CalendarMail, EventSource, ItipMethod
from courlis.calendars.rules import ONE_DAY, convert_wall_time
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.service_interfaces.calendars import CalendarKind, CalendarLogin, EventDetails
from dev.caldav_account import open_emulator_calendar
from dev.mail_emulator import ACCOUNT_PASSWORD, get_mail_emulator

# Title, days from today, local time, minutes, location.
EXTERNAL_EVENTS = [
    ("Lunch with Hugo", 0, "12:30", 60, "Le Comptoir, 12 rue Oberkampf"),
    ("Proof check at the printer", 0, "14:30", 90, "Imprimerie Daval"),
    ("Accountant", 2, "09:00", 45, ""),
    ("Photo shoot, Casa Oliva", 3, "13:00", 210, "Studio Lumen"),
    ("Portfolio review", -2, "11:00", 90, ""),
    ("Paper samples", -4, "15:00", 60, ""),
]
# Title, days from today, local time, minutes, guest.
OWN_EVENTS = [
    ("Kick-off with Yanis Benali", 0, "10:00", 60, "yanis@oree.example"),
    ("Send the January invoices", 0, "15:00", 45, None),
    ("Catalogue schedule", 1, "11:00", 45, "camille@maison-lenne.example"),
    ("Sketches for Harbour Press", 2, "14:00", 150, None),
    ("Catalogue briefing", -5, "10:00", 60, "camille@maison-lenne.example"),
    ("Team workshop", -3, "09:30", 180, "hugo@petit-associes.example"),
]
# Days from today, visitor, message.
BOOKINGS = [
    (1, Attendee(name="Nora Haddad", email="nora@cafe-ondine.example"), "We open in April."),
    (4, Attendee(name="Tom Weber", email="tom@velo-weber.example", phone="+33639980110"), ""),
]


def build_details(
    user: User, title: str, day_offset: int, wall_time: str, minutes: int, location: str = ""
) -> EventDetails:
    day = get_current_time().astimezone(user.zone_info).date() + ONE_DAY * day_offset
    start = convert_wall_time(day, wall_time, user.zone_info)
    return EventDetails(
        title=title,
        description="",
        location=location,
        start=start,
        end=start + timedelta(minutes=minutes),
        all_day=False,
        is_busy=True,
    )


def seed_external_calendar(user: User) -> None:
    components = [
        build_component(uuid4().hex, build_details(user, *row)) for row in EXTERNAL_EVENTS
    ]
    weekly_event = build_details(user, "Climbing", -6, "18:30", 90)
    components.append(build_component(uuid4().hex, weekly_event, RRULE={"FREQ": "WEEKLY"}))
    fair = build_details(user, "Paris Design Week", 0, "12:00", 2 * 24 * 60)
    all_day = {"DTSTART": fair.start.date(), "DTEND": fair.end.date(), "TRANSP": "TRANSPARENT"}
    components.append(build_component(uuid4().hex, fair, **all_day))
    account = open_emulator_calendar(user.email)
    for component in components:
        account.save_resource(f"{component.uid}.ics", build_calendar([component]))
    login = CalendarLogin(
        kind=CalendarKind.CALDAV,
        url=f"{account.connection_request['serverUrl']}/",
        username=user.email,
        secret=ACCOUNT_PASSWORD,
        timezone=user.timezone,
    )
    connection = connect_caldav_account(user, login)
    db.session.commit()
    sync_connection(connection.id)


def seed_own_events(user: User) -> None:
    for title, day_offset, wall_time, minutes, guest in OWN_EVENTS:
        details = build_details(user, title, day_offset, wall_time, minutes)
        request = EventCreate(
            title=title,
            start=details.start,
            end=details.end,
            attendee_email=guest,
            has_video=guest is not None and day_offset >= 0,
        )
        create_manual_event(user, request)


def seed_bookings(user: User) -> None:
    page = ensure_booking_page(user)
    page.slug = f"{user.email.partition('@')[0]}-vidal"
    page.enabled, page.buffer_minutes, page.has_video = True, 10, True
    for day_offset, attendee, notes in BOOKINGS:
        earliest = build_details(user, "", day_offset, "14:00", 0).start
        slot = list_free_slots(page, earliest, earliest + ONE_DAY * 7)[0]
        book_slot(page, slot.start, attendee, EventSource.BOOKING, notes)


def deliver_invitation(user: User) -> None:
    name, address = "Maya Fontaine", "maya@salon-graphique.example"
    details = build_details(user, "Jury briefing", 5, "16:00", 60, "Halle des Blancs-Manteaux")
    component = build_component(
        uuid4().hex,
        details,
        ORGANIZER=build_address(address, name),
        ATTENDEE=build_address(user.email, user.name, RSVP="TRUE"),
    )
    mail = EmailMessage(SMTP)
    mail["From"], mail["To"] = f"{name} <{address}>", user.email
    mail["Subject"] = f"Invitation: {details.title}"
    mail["Date"] = sent_at = get_current_time() - timedelta(hours=26)
    mail["Message-ID"] = f"<{component.uid}@salon-graphique.example>"
    mail.set_content("Hello Alex,\n\nWe would love to have you on this year’s jury.\n\nMaya")
    content = build_calendar([component], ItipMethod.REQUEST).decode()
    mail.add_alternative(content, subtype="calendar", params={"method": "REQUEST"})
    get_mail_emulator().add_message(user.email, bytes(mail), flags=["\\Seen"], received_at=sent_at)


def seed_calendar(user: User) -> None:
    seed_external_calendar(user)
    seed_own_events(user)
    seed_bookings(user)
    # The guests were invited before the demo starts.
    db.session.execute(delete(CalendarMail).where(CalendarMail.mailbox_id.is_not(None)))
    db.session.commit()
