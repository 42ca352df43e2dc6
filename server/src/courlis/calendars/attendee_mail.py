"""The invitation, update and cancellation that an event's attendee receives."""

from enum import Enum, auto

from courlis.calendars.ics_writing import build_invitation
from courlis.calendars.models import BOOKED_SOURCES, CalendarMail, Event, ItipMethod
from courlis.calendars.wording import format_event_time, get_attendee_locale, get_host_name
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.i18n import gettext, use_locale
from courlis.core.task_queue import enqueue_after_commit
from courlis.mailboxes.selection import find_primary_mailbox


class MailReason(Enum):
    CREATED = auto()
    UPDATED = auto()
    CANCELLED = auto()


def queue_calendar_mail(mail: CalendarMail) -> None:
    db.session.add(mail)
    enqueue_after_commit("send.send_calendar_mails")


def build_subject(event: Event, reason: MailReason) -> str:
    is_booked = event.source in BOOKED_SOURCES
    template = {
        MailReason.CREATED: gettext("Confirmed: {title}")
        if is_booked
        else gettext("Invitation: {title}"),
        MailReason.UPDATED: gettext("Updated: {title}"),
        MailReason.CANCELLED: gettext("Cancelled: {title}"),
    }[reason]
    booking_title = gettext("meeting with {name}").format(name=get_host_name(event.user))
    return template.format(title=booking_title if is_booked else event.title)


def build_text(event: Event, reason: MailReason) -> str:
    paragraphs = [build_subject(event, reason), format_event_time(event)]
    if reason == MailReason.CANCELLED:
        return "\n\n".join(paragraphs)
    if event.location:
        paragraphs.append(event.location)
    if event.video_room:
        paragraphs.append(gettext("Join the video call: {url}").format(url=event.video_room))
    if event.source in BOOKED_SOURCES:
        paragraphs.append(
            gettext("Reschedule: {url}").format(url=f"{event.booking_url}/reschedule")
        )
        paragraphs.append(gettext("Cancel: {url}").format(url=f"{event.booking_url}/cancel"))
    elif event.description:
        paragraphs.append(event.description)
    return "\n\n".join(paragraphs)


def mail_attendee(event: Event, reason: MailReason) -> None:
    """Queue the mail, unless the event has no attendee or is over."""
    if event.attendee_email is None or event.end <= get_current_time():
        return
    # Mail that a visitor causes never leaves from the user's own mailbox.
    mailbox = None if event.source in BOOKED_SOURCES else find_primary_mailbox(event.user)
    method = ItipMethod.CANCEL if reason == MailReason.CANCELLED else ItipMethod.REQUEST
    organizer = event.organizer_email or event.user.email
    with use_locale(get_attendee_locale(event)):
        mail = CalendarMail(
            user_id=event.user_id,
            mailbox_id=mailbox.id if mailbox else None,
            recipient=event.attendee_email,
            subject=build_subject(event, reason),
            text=build_text(event, reason),
            method=method,
            calendar_content=build_invitation(event, method, organizer, event.attendee_email),
        )
    queue_calendar_mail(mail)
