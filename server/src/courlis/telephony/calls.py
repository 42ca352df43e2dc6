"""The stored side of a call, from its registration to its end. The caller commits."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from courlis.billing.allowances import get_remaining_allowance, record_usage
from courlis.billing.entitlements import has_feature
from courlis.billing.rules import AllowanceKind, Feature
from courlis.calendars.booking_settings import ensure_booking_page
from courlis.calendars.bookings import Attendee, book_slot, link_contact
from courlis.calendars.models import EventSource
from courlis.calendars.wording import get_host_name
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.i18n import current_locale, gettext, use_locale
from courlis.core.notifications import NotificationKind, notify_user
from courlis.core.realtime import emit_after_commit
from courlis.crm.models import Contact
from courlis.crm.rules import convert_to_e164
from courlis.sms.opt_outs import is_opted_out
from courlis.sms.queueing import is_sms_available, queue_sms
from courlis.telephony.dialogue import Dialogue
from courlis.telephony.events import NewCallEvent
from courlis.telephony.models import Call, CallOutcome, CallTurn, Receptionist
from courlis.telephony.phone_numbers import can_receive_sms
from courlis.telephony.receptionists import ensure_receptionist
from courlis.telephony.state import DialogueState, DialogueStep
from courlis.telephony.wording import format_slot

MAX_CALL_DURATION = timedelta(minutes=15)
# A trunk can present numbers in the national format of the country where Courlis is hosted.
TRUNK_COUNTRY = "FR"


@dataclass(frozen=True)
class Reply:
    sentences: list[str]
    state: DialogueState


def find_answering_receptionist(dialled_number: str) -> Receptionist | None:
    statement = select(Receptionist).filter_by(
        enabled=True, phone_number=convert_to_e164(dialled_number, TRUNK_COUNTRY)
    )
    receptionist = db.session.scalar(statement)
    if (
        receptionist
        and has_feature(receptionist.user, Feature.RECEPTIONIST)
        and get_remaining_allowance(receptionist.user, AllowanceKind.CALL_MINUTES)
    ):
        return receptionist
    return None


def register_call(receptionist: Receptionist, caller_number: str) -> Call:
    user = receptionist.user
    number = convert_to_e164(caller_number, TRUNK_COUNTRY) or ""
    contacts = select(Contact).where(Contact.user_id == user.id, Contact.phones.overlap([number]))
    contact = db.session.scalar(contacts.order_by(Contact.created_at).limit(1))
    state = DialogueState(
        caller_name=contact.name if contact else "",
        is_known_contact=contact is not None,
        can_send_sms=is_sms_available()
        and can_receive_sms(number)
        and not is_opted_out(number)
        and get_remaining_allowance(user, AllowanceKind.SMS) > 0,
    )
    call = Call(
        user=user, from_number=number, contact=contact, dialogue_state=state.model_dump(mode="json")
    )
    db.session.add(call)
    db.session.flush()
    return call


def describe_caller(call: Call, state: DialogueState) -> Attendee:
    return Attendee(
        name=state.caller_name,
        phone=call.from_number or None,
        locale=current_locale.get(),
        contact_id=call.contact_id,
    )


def book_for_caller(call: Call, state: DialogueState, local_start: datetime) -> None:
    page, attendee = ensure_booking_page(call.user), describe_caller(call, state)
    event = book_slot(page, local_start.astimezone(UTC), attendee, EventSource.RECEPTIONIST)
    call.event_id, call.contact_id = event.id, event.contact_id
    if state.can_send_sms:
        text = gettext(
            "Appointment with {name}: {slot}. Change or cancel: {url} Reply STOP to opt out."
        ).format(
            name=get_host_name(call.user), slot=format_slot(local_start), url=event.booking_url
        )
        queue_sms(call.user_id, f"confirmation:{event.id}", call.from_number, text)


def update_duration(call: Call) -> None:
    call.duration_sec = math.ceil((get_current_time() - call.started_at).total_seconds())


def run_turn(call: Call, action: Callable[[Dialogue], None]) -> Reply:
    receptionist = ensure_receptionist(call.user)
    # This releases the database connection for as long as the model runs.
    db.session.commit()
    state = DialogueState.model_validate(call.dialogue_state)
    dialogue = Dialogue(receptionist, state, lambda start: book_for_caller(call, state, start))
    with use_locale(receptionist.locale):
        action(dialogue)
    call.dialogue_state = state.model_dump(mode="json")
    call.turns = [*call.turns, CallTurn(speaker="receptionist", text=" ".join(dialogue.sentences))]
    update_duration(call)
    return Reply(dialogue.sentences, state)


def answer_caller(call: Call, text: str) -> Reply:
    last_question = call.turns[-1]["text"]
    if text:
        call.turns = [*call.turns, CallTurn(speaker="caller", text=text)]
    return run_turn(call, lambda dialogue: dialogue.handle_input(text, last_question))


def get_outcome(call: Call, state: DialogueState) -> CallOutcome:
    if state.has_booked:
        return CallOutcome.BOOKED
    if call.voicemail_audio_ref:
        return CallOutcome.VOICEMAIL
    return CallOutcome.TRANSFERRED if state.step == DialogueStep.TRANSFER else CallOutcome.ANSWERED


def get_caller_label(call: Call) -> str:
    with use_locale(call.user.locale):
        name = DialogueState.model_validate(call.dialogue_state).caller_name
        return name or call.display_number or gettext("Withheld number")


def announce_call(call: Call, kind: NotificationKind) -> None:
    name, path = get_caller_label(call), f"calls/{call.id}"
    notify_user(call.user_id, kind, call.id, path=path, name=name, subject=call.summary)


def finish_call(call: Call) -> None:
    """Put the call in the log and count its minutes. A repeat changes nothing."""
    db.session.flush()
    db.session.refresh(call, with_for_update=True)
    if call.is_finished:
        return
    state = DialogueState.model_validate(call.dialogue_state)
    call.is_finished = True
    call.outcome = get_outcome(call, state)
    if state.caller_name or call.voicemail_audio_ref:
        attendee = describe_caller(call, state)
        call.contact_id = link_contact(call.user_id, attendee, EventSource.RECEPTIONIST)
    record_usage(call.user, AllowanceKind.CALL_MINUTES, math.ceil(call.duration_sec / 60))
    emit_after_commit(call.user_id, NewCallEvent(call_id=call.id))
    # A booking and a voicemail have their own notification, and a transfer rang the user.
    if call.outcome == CallOutcome.ANSWERED:
        announce_call(call, NotificationKind.CALL)
