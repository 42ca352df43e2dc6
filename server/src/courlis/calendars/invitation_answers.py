"""Accepting and declining a received invitation."""

from dataclasses import asdict
from datetime import datetime

from sqlalchemy import ColumnElement, delete, exists, select

from courlis.calendars.attendee_mail import queue_calendar_mail
from courlis.calendars.event_queries import select_events_in_range
from courlis.calendars.events import CalendarUpdatedEvent
from courlis.calendars.ics_reading import convert_to_instant
from courlis.calendars.ics_writing import build_address, build_calendar, build_component
from courlis.calendars.invitation_reading import Invitation
from courlis.calendars.models import (
    CalendarMail,
    Event,
    EventSource,
    InvitationAnswer,
    ItipMethod,
    ParticipationStatus,
)
from courlis.core.bulk_statements import match_any
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.i18n import gettext, use_locale
from courlis.core.locks import acquire_transaction_lock
from courlis.core.realtime import emit_after_commit


def is_outdated(invitation: Invitation) -> bool:
    answer = db.session.get(InvitationAnswer, invitation.answer_id)
    return answer is not None and answer.sequence > invitation.sequence


def find_status(invitation: Invitation) -> ParticipationStatus | None:
    """An update with a higher SEQUENCE needs a new answer."""
    answer = db.session.get(InvitationAnswer, invitation.answer_id)
    return answer.status if answer and answer.sequence == invitation.sequence else None


def match_uid(invitation: Invitation) -> ColumnElement[bool]:
    return (Event.user_id == invitation.user.id) & Event.external_uids.contains([invitation.uid])


def match_accepted_events(invitation: Invitation) -> ColumnElement[bool]:
    keys = filter(None, [invitation.occurrence_key, *invitation.occurrences])
    is_listed = match_any(Event.id, map(invitation.build_row_id, keys))
    is_in_series = match_uid(invitation) & (Event.organizer_email == invitation.organizer_email)
    return is_listed if invitation.occurrence_key else is_listed | is_in_series


def has_accepted_events(invitation: Invitation) -> bool:
    return bool(db.session.scalar(select(exists().where(match_accepted_events(invitation)))))


def list_conflicting_titles(invitation: Invitation) -> list[str]:
    details = invitation.details
    if details.all_day:
        return []
    events = db.session.scalars(select_events_in_range(invitation.user, details.start, details.end))
    return [
        event.title
        for event in events
        if event.is_busy and invitation.uid not in event.external_uids
    ]


def add_accepted_events(invitation: Invitation) -> None:
    is_synced = exists().where(match_uid(invitation), Event.calendar_id.is_not(None))
    if db.session.scalar(select(is_synced)):
        return
    db.session.add_all(
        Event(
            **asdict(details),
            id=invitation.build_row_id(key),
            user_id=invitation.user.id,
            source=EventSource.EXTERNAL,
            organizer_email=invitation.organizer_email,
            external_uids=[invitation.uid],
            is_recurring=invitation.is_recurring,
            is_editable=False,
        )
        for key, details in invitation.occurrences.items()
    )


def build_reply(invitation: Invitation, status: ParticipationStatus) -> str:
    user = invitation.user
    component = build_component(
        invitation.uid,
        invitation.details,
        DESCRIPTION="",
        SEQUENCE=invitation.sequence,
        ORGANIZER=build_address(invitation.organizer_email, invitation.organizer_name),
        ATTENDEE=build_address(
            invitation.message.thread.mailbox.address, user.name, PARTSTAT=status.upper()
        ),
    )
    if invitation.occurrence_key:
        recurrence_id = invitation.component.decoded("RECURRENCE-ID")
        if isinstance(recurrence_id, datetime):
            recurrence_id = convert_to_instant(recurrence_id, user.zone_info)
        component.add("RECURRENCE-ID", recurrence_id)
    return build_calendar([component], ItipMethod.REPLY).decode()


def mail_organizer(invitation: Invitation, status: ParticipationStatus) -> None:
    with use_locale(invitation.user.locale):
        subject = {
            ParticipationStatus.ACCEPTED: gettext("Accepted: {title}"),
            ParticipationStatus.DECLINED: gettext("Declined: {title}"),
        }[status].format(title=invitation.details.title)
    queue_calendar_mail(
        CalendarMail(
            user_id=invitation.user.id,
            mailbox_id=invitation.message.mailbox_id,
            recipient=invitation.organizer_email,
            subject=subject,
            text=subject,
            method=ItipMethod.REPLY,
            calendar_content=build_reply(invitation, status),
        )
    )


def record_answer(invitation: Invitation, status: ParticipationStatus) -> None:
    """Update the calendar and reply. Any answer to a cancellation only removes its events."""
    acquire_transaction_lock("invitations", invitation.user.id)
    if is_outdated(invitation):
        raise ConflictError("invitation_outdated", "A later version was already answered")
    is_new_answer = find_status(invitation) != status
    db.session.merge(
        InvitationAnswer(
            id=invitation.answer_id,
            user_id=invitation.user.id,
            sequence=invitation.sequence,
            status=status,
        )
    )
    db.session.execute(delete(Event).where(match_accepted_events(invitation)))
    if invitation.method == ItipMethod.REQUEST:
        if status == ParticipationStatus.ACCEPTED:
            add_accepted_events(invitation)
        if is_new_answer:
            mail_organizer(invitation, status)
    emit_after_commit(invitation.user.id, CalendarUpdatedEvent())
