"""The public booking page, and the pages where its visitor cancels or reschedules."""

from http import HTTPStatus

from flask import Blueprint, redirect, request, url_for
from pydantic import ValidationError
from sqlalchemy import select
from werkzeug import Response

from courlis.calendars import wording
from courlis.calendars.booking_forms import FormState, build_form_state
from courlis.calendars.booking_schemas import BookingCreate, SlotChoice
from courlis.calendars.booking_settings import ensure_booking_page, get_public_page, is_page_public
from courlis.calendars.bookings import cancel_booking, reschedule_booking
from courlis.calendars.ics_writing import build_calendar, build_component
from courlis.calendars.models import BookingPage, Event
from courlis.calendars.slot_picker import build_slot_picker
from courlis.calendars.visitor_bookings import (
    book_for_visitor,
    get_tracking_wording,
    limit_visitor_writes,
)
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError, NotFoundError
from courlis.core.page_rendering import render_page
from courlis.core.rate_limits import limiter

blueprint = Blueprint(
    "booking_pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/book/static",
)
blueprint.context_processor(lambda: {"wording": wording})


def render_booking_form(page: BookingPage, state: FormState) -> Response:
    return render_page(
        "booking/book.html",
        state.status,
        page=page,
        picker=build_slot_picker(page, page.user.zone_info),
        errors=state.errors,
        tracking_wording=get_tracking_wording(page),
    )


def redirect_to_booking(event: Event) -> Response:
    return redirect(url_for(".show_booking", token=event.booking_token), HTTPStatus.SEE_OTHER)


@blueprint.get("/book/<slug>")
def show_booking_form(slug: str) -> Response:
    return render_booking_form(get_public_page(slug), FormState())


@blueprint.post("/book/<slug>")
@limit_visitor_writes
def submit_booking_form(slug: str) -> Response:
    page = get_public_page(slug)
    try:
        event = book_for_visitor(page, BookingCreate.model_validate(request.form.to_dict()))
    except (ValidationError, ApiError) as error:
        db.session.rollback()
        return render_booking_form(page, build_form_state(error))
    db.session.commit()
    return redirect_to_booking(event)


def get_booking(token: str, for_update: bool = False) -> Event:
    statement = select(Event).where(Event.booking_token == token)
    event = db.session.scalar(statement.with_for_update() if for_update else statement)
    if event is None or event.user.deleted_at:
        raise NotFoundError("Booking")
    return event


def is_cancellable(event: Event) -> bool:
    return event.cancelled_at is None and event.start > get_current_time()


def is_reschedulable(event: Event) -> bool:
    return is_cancellable(event) and is_page_public(ensure_booking_page(event.user))


@blueprint.get("/bookings/<token>")
def show_booking(token: str) -> Response:
    event = get_booking(token)
    page = ensure_booking_page(event.user)
    return render_page(
        "booking/status.html",
        event=event,
        is_over=event.end <= get_current_time(),
        is_cancellable=is_cancellable(event),
        page_url=page.url if is_page_public(page) else None,
    )


@blueprint.get("/bookings/<token>/meeting.ics")
def download_booking(token: str) -> Response:
    event = get_booking(token)
    if event.cancelled_at:
        return redirect_to_booking(event)
    component = build_component(
        event.uid, event.details, DESCRIPTION=event.booking_url, SEQUENCE=event.sequence
    )
    return Response(build_calendar([component]), mimetype="text/calendar")


@blueprint.get("/bookings/<token>/cancel")
def show_cancellation_form(token: str) -> Response:
    event = get_booking(token)
    if not is_cancellable(event):
        return redirect_to_booking(event)
    return render_page("booking/cancel.html", event=event)


@blueprint.post("/bookings/<token>/cancel")
def submit_cancellation_form(token: str) -> Response:
    event = get_booking(token, for_update=True)
    if is_cancellable(event):
        cancel_booking(event)
        db.session.commit()
    return redirect_to_booking(event)


def render_reschedule_form(event: Event, state: FormState) -> Response:
    page = ensure_booking_page(event.user)
    return render_page(
        "booking/reschedule.html",
        state.status,
        page=page,
        event=event,
        picker=build_slot_picker(page, wording.get_attendee_zone(event), event.id),
        errors=state.errors,
    )


@blueprint.get("/bookings/<token>/reschedule")
def show_reschedule_form(token: str) -> Response:
    event = get_booking(token)
    if not is_reschedulable(event):
        return redirect_to_booking(event)
    return render_reschedule_form(event, FormState())


@blueprint.post("/bookings/<token>/reschedule")
@limit_visitor_writes
@limiter.limit("10 per day", key_func=lambda: request.path)
def submit_reschedule_form(token: str) -> Response:
    event = get_booking(token, for_update=True)
    if not is_reschedulable(event):
        return redirect_to_booking(event)
    try:
        choice = SlotChoice.model_validate(request.form.to_dict())
        event.attendee_timezone = choice.timezone or event.attendee_timezone
        reschedule_booking(ensure_booking_page(event.user), event, choice.start)
    except (ValidationError, ApiError) as error:
        db.session.rollback()
        return render_reschedule_form(event, build_form_state(error))
    db.session.commit()
    return redirect_to_booking(event)
