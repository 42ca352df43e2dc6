"""What a user can do with a message that is queued, failed or partly refused."""

from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import lazyload

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ConflictError, NotFoundError
from courlis.mail.models import Message, SendState
from courlis.mail.thread_summaries import refresh_threads
from courlis.outbound_mail.attachments import delete_file_after_commit, read_attachment
from courlis.outbound_mail.drafts import save_draft
from courlis.outbound_mail.events import emit_outbox_update
from courlis.outbound_mail.models import Delivery, Draft, FailureReason
from courlis.outbound_mail.outgoing_message import OutgoingAttachment, OutgoingMessage
from courlis.outbound_mail.send_states import (
    clear_failure,
    set_queued,
    set_sent,
)
from courlis.secure_messages.content import get_owned_secure_message, list_file_refs, read_content
from courlis.secure_messages.encrypted_files import read_encrypted_file


def lock_delivery(user: User, message_id: UUID) -> Delivery:
    # The message is loaded after the lock is taken; a joined row would predate the wait.
    delivery = db.session.scalar(
        select(Delivery)
        .where(Delivery.user_id == user.id, Delivery.message_id == message_id)
        .options(lazyload(Delivery.message))
        .with_for_update()
    )
    if delivery is None:
        raise NotFoundError("Delivery")
    return delivery


def read_stored_content(delivery: Delivery) -> tuple[str, list[OutgoingAttachment]]:
    """Return the HTML and the files of a message, decrypted if it is a secure message."""
    message = delivery.message
    if not message.encrypted:
        return message.body_html, [
            replace(read_attachment(file), is_link=file.id in delivery.linked_attachment_ids)
            for file in message.attachments
        ]
    secure_message = get_owned_secure_message(message.user_id, message.id)
    content, content_key = read_content(secure_message), secure_message.content_key
    return content.body_html, [
        OutgoingAttachment(
            file.name, file.content_type, read_encrypted_file(file.file_ref, content_key)
        )
        for file in content.attachments
    ]


def restore_outgoing_message(delivery: Delivery) -> OutgoingMessage:
    """Return the inputs from which the message was queued, except its PIN and its time."""
    message = delivery.message
    html, attachments = read_stored_content(delivery)
    source_id = delivery.source_message_id
    source = db.session.get(Message, source_id) if source_id else None
    return OutgoingMessage(
        id=message.id,
        mailbox=message.thread.mailbox,
        to=message.to,
        cc=message.cc,
        bcc=message.bcc,
        subject=message.subject,
        # Without its source the quote cannot be built again, so it stays in the body.
        body_html=html[: delivery.authored_html_length] if source else html,
        attachments=attachments,
        source=source,
        is_forward=delivery.is_forward,
        includes_quote=len(html) > delivery.authored_html_length,
        tracked=message.tracked,
        schedule_follow_up=delivery.schedule_follow_up,
        follow_up_delay_days=delivery.follow_up_delay_days,
        is_ai_written=delivery.is_ai_written,
    )


def check_message_unsent(message: Message) -> None:
    if message.send_state not in (SendState.QUEUED, SendState.FAILED):
        raise ConflictError("already_sent", f"The message is in the state {message.send_state}")


def delete_message(message: Message) -> None:
    file_refs = [attachment.file_ref for attachment in message.attachments if attachment.file_ref]
    if message.encrypted:
        file_refs = list_file_refs(get_owned_secure_message(message.user_id, message.id))
    for file_ref in file_refs:
        delete_file_after_commit(file_ref)
    db.session.delete(message)
    refresh_threads([message.thread_id])
    emit_outbox_update(message)


def convert_to_draft(delivery: Delivery) -> Draft:
    message = delivery.message
    check_message_unsent(message)
    outgoing = restore_outgoing_message(delivery)
    if delivery.failure_reason == FailureReason.UNCONFIRMED:
        # A provider that did get the first version would drop a second with its Message-ID.
        outgoing = replace(outgoing, id=uuid4())
    draft = save_draft(outgoing, message.encrypted)
    db.session.delete(delivery)
    delete_message(message)
    return draft


def send_immediately(delivery: Delivery) -> None:
    clear_failure(delivery)
    delivery.attempt_count = 0
    delivery.is_scheduled = False
    set_queued(delivery, get_current_time())


def acknowledge_failure(delivery: Delivery) -> None:
    """Take a partly refused or unconfirmed message out of the outbox, as sent."""
    if delivery.failure_reason == FailureReason.UNCONFIRMED:
        set_sent(delivery)
    elif delivery.message.send_state == SendState.SENT:
        delivery.failure_reason = None
        emit_outbox_update(delivery.message)
    else:
        raise ConflictError("not_sent", "Only a message that was or may be sent can be dismissed")


def build_resent_message(delivery: Delivery, message_id: UUID, pin: str) -> OutgoingMessage:
    """Return a secure message's whole content as a reply to it, so that it stays in its thread."""
    secure_message = get_owned_secure_message(delivery.user_id, delivery.message_id)
    return replace(
        restore_outgoing_message(delivery),
        id=message_id,
        pin=pin,
        body_html=read_content(secure_message).body_html,
        source=delivery.message,
        is_forward=False,
        includes_quote=False,
    )
