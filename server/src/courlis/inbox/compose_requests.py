"""Conversion of a request from Compose to the message that it describes."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from courlis.auth.current_user import get_owned_row
from courlis.auth.models import User
from courlis.core.database import db
from courlis.core.errors import ApiError, NotFoundError
from courlis.crm.models import Contact
from courlis.mail.models import Message, Participant
from courlis.mailboxes.models import Mailbox
from courlis.outbound_mail.attachments import (
    delete_upload,
    read_inline_images,
    read_referenced_files,
)
from courlis.outbound_mail.models import Upload
from courlis.outbound_mail.outgoing_message import OutgoingMessage
from courlis.outbound_mail.schemas import DraftCreate


def get_source_message(user: User, message_id: UUID) -> Message:
    try:
        return get_owned_row(Message, message_id, user)
    except NotFoundError as error:
        raise ApiError(HTTPStatus.NOT_FOUND, "source_message_not_found", error.message) from error


def load_contact_names(user: User, addresses: list[str]) -> dict[str, str]:
    statement = select(Contact.name, Contact.emails).where(
        Contact.user_id == user.id, Contact.emails.overlap(addresses)
    )
    return {address: name for name, emails in db.session.execute(statement) for address in emails}


def build_outgoing_message(user: User, request: DraftCreate) -> OutgoingMessage:
    names = load_contact_names(user, request.to + request.cc + request.bcc)
    names |= request.recipient_names

    def build_participants(addresses: list[str]) -> list[Participant]:
        return [
            Participant(name=names.get(address, ""), address=address)
            for address in dict.fromkeys(addresses)
        ]

    mailbox = get_owned_row(Mailbox, request.mailbox_id, user)
    source_id = request.source_message_id
    source = get_source_message(user, source_id) if source_id else None
    attachments = read_referenced_files(user, request.attachments)
    if source and request.is_forward and request.includes_quote:
        attachments += read_inline_images(source)
    return OutgoingMessage(
        id=request.id,
        mailbox=mailbox,
        to=build_participants(request.to),
        cc=build_participants(request.cc),
        bcc=build_participants(request.bcc),
        subject=request.subject,
        body_html=request.body_html,
        attachments=attachments,
        source=source,
        is_forward=request.is_forward,
        includes_quote=request.includes_quote,
        tracked=request.tracked,
        schedule_follow_up=request.schedule_follow_up,
        follow_up_delay_days=request.follow_up_delay_days,
    )


def delete_used_uploads(user: User, request: DraftCreate) -> None:
    statement = select(Upload).where(
        Upload.user_id == user.id,
        Upload.draft_id.is_(None),
        Upload.id.in_([reference.id for reference in request.attachments]),
    )
    for upload in db.session.scalars(statement).all():
        delete_upload(upload)
