from http import HTTPStatus

from apiflask import APIBlueprint
from sqlalchemy.exc import IntegrityError

from courlis.auth.current_user import get_current_user
from courlis.calendars.availability import list_free_slots
from courlis.calendars.booking_schemas import (
    BookingCreate,
    BookingPageResponse,
    BookingPageUpdate,
    BookingResponse,
    Slot,
    SlotPage,
)
from courlis.calendars.booking_settings import ensure_booking_page, get_public_page
from courlis.calendars.event_schemas import TimeRangeQuery
from courlis.calendars.models import BookingPage
from courlis.calendars.reminders import update_upcoming_reminders
from courlis.calendars.visitor_bookings import book_for_visitor, limit_visitor_writes
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.route_access import API_PREFIX, allow_anonymous, allow_expired_plan

blueprint = APIBlueprint("booking", __name__, url_prefix=API_PREFIX)


def build_slot_page(page: BookingPage, query: TimeRangeQuery) -> SlotPage:
    slots = list_free_slots(page, *query.get_range())
    return SlotPage(items=[Slot(start=start, end=end) for start, end in slots], next_cursor=None)


@blueprint.get("/booking-page")
@blueprint.output(BookingPageResponse)
def get_booking_page() -> BookingPageResponse:
    page = ensure_booking_page(get_current_user())
    db.session.commit()
    return BookingPageResponse.model_validate(page)


@blueprint.patch("/booking-page")
@allow_expired_plan
@blueprint.input(BookingPageUpdate)
@blueprint.output(BookingPageResponse)
def update_booking_page(json_data: BookingPageUpdate) -> BookingPageResponse:
    page = ensure_booking_page(get_current_user())
    json_data.apply_to(page)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("slug_taken", "slug belongs to another booking page") from error
    if json_data.sms_reminder is not None:
        update_upcoming_reminders(page.user_id)
    db.session.commit()
    return BookingPageResponse.model_validate(page)


@blueprint.get("/booking-page/slots")
@blueprint.input(TimeRangeQuery, location="query")
@blueprint.output(SlotPage)
def list_own_slots(query_data: TimeRangeQuery) -> SlotPage:
    """Return the user's free slots, whether or not their page is on."""
    return build_slot_page(ensure_booking_page(get_current_user()), query_data)


@blueprint.get("/public/booking-pages/<slug>/slots")
@allow_anonymous
@blueprint.input(TimeRangeQuery, location="query")
@blueprint.output(SlotPage)
def list_public_slots(slug: str, query_data: TimeRangeQuery) -> SlotPage:
    return build_slot_page(get_public_page(slug), query_data)


@blueprint.post("/public/booking-pages/<slug>/bookings")
@allow_anonymous
@limit_visitor_writes
@blueprint.input(BookingCreate)
@blueprint.output(BookingResponse, HTTPStatus.CREATED)
def create_public_booking(slug: str, json_data: BookingCreate) -> BookingResponse:
    """Return 409 `slot_taken`, or 422 `slot_not_offered` for a time that is not a slot."""
    event = book_for_visitor(get_public_page(slug), json_data)
    db.session.commit()
    return BookingResponse.model_validate(event)
