"""Bookings by visitors of the public page, with the limits that keep it from sending in bulk."""

from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import false, func, select

from courlis.calendars.booking_schemas import BookingCreate
from courlis.calendars.bookings import Attendee, book_slot, parse_phone
from courlis.calendars.models import BookingConsent, BookingPage, Event, EventSource
from courlis.calendars.wording import get_host_name
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.i18n import gettext, use_locale
from courlis.core.page_rendering import get_visitor_locale
from courlis.core.rate_limits import limiter
from courlis.core.task_queue import enqueue_after_commit

MAX_DAILY_PAGE_BOOKING_COUNT = 60
MAX_DAILY_ATTENDEE_BOOKING_COUNT = 5

# A refused request sends nothing, so only a successful one counts against an IP address.
limit_visitor_writes = limiter.shared_limit(
    "20 per hour",
    "bookings",
    deduct_when=lambda response: response.status_code < HTTPStatus.BAD_REQUEST,
)


def check_daily_limits(event: Event) -> None:
    """Count the last day's bookings, with `event` and the cancelled ones."""
    has_same_phone = (
        Event.attendee_phone == event.attendee_phone if event.attendee_phone else false()
    )
    is_same_attendee = (Event.attendee_email == event.attendee_email) | has_same_phone
    page_count, attendee_count = db.session.execute(
        select(func.count(), func.count().filter(is_same_attendee)).where(
            Event.user_id == event.user_id,
            Event.source == EventSource.BOOKING,
            Event.created_at > get_current_time() - timedelta(days=1),
        )
    ).one()
    if (
        page_count > MAX_DAILY_PAGE_BOOKING_COUNT
        or attendee_count > MAX_DAILY_ATTENDEE_BOOKING_COUNT
    ):
        message = (
            f"A page takes {MAX_DAILY_PAGE_BOOKING_COUNT} bookings a day, "
            f"and {MAX_DAILY_ATTENDEE_BOOKING_COUNT} for one address or number"
        )
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message)


def get_tracking_wording(page: BookingPage) -> str:
    with use_locale(get_visitor_locale()):
        return gettext(
            "I agree that {name} can see when I open their emails, links and files."
        ).format(name=get_host_name(page.user))


def book_for_visitor(page: BookingPage, request: BookingCreate) -> Event:
    attendee = Attendee(
        name=request.name,
        email=request.email,
        phone=parse_phone(request.phone, page.user.country),
        locale=get_visitor_locale(),
        timezone=request.timezone,
    )
    event = book_slot(page, request.start, attendee, EventSource.BOOKING, request.notes)
    check_daily_limits(event)
    if request.allows_tracking:
        wording = get_tracking_wording(page)
        db.session.add(BookingConsent(user_id=page.user_id, address=request.email, wording=wording))
        enqueue_after_commit("default.record_booking_consents")
    return event
