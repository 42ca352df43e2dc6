"""The one entry point through which any feature sends mail from a user's mailbox."""

from dataclasses import replace
from io import BytesIO
from uuid import uuid4

from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.file_store import save_file
from courlis.core.i18n import gettext, use_locale
from courlis.mail.models import Attachment, Message, SearchEntry, Thread
from courlis.mail.plain_text import build_snippet, convert_html_to_text
from courlis.mail.search_index import build_search_columns
from courlis.outbound_mail.bodies import build_quote_html, sanitize_body_html
from courlis.outbound_mail.mime import collapse_whitespace
from courlis.outbound_mail.models import Delivery
from courlis.outbound_mail.outgoing_message import OutgoingMessage
from courlis.outbound_mail.rules import check_attachment_size, check_recipient_count
from courlis.outbound_mail.send_states import set_queued
from courlis.outbound_mail.stored_files import ATTACHMENT_FILE_CATEGORY
from courlis.secure_messages.content import create_secure_message
from courlis.secure_messages.notice import build_notice_html

MAX_REFERENCE_COUNT = 20


def list_reference_ids(source: Message) -> list[str]:
    """Return the References of a reply. A long chain keeps its root and its newest ids."""
    reference_ids = list(filter(None, [*source.reference_ids, source.message_id_header]))
    return reference_ids[:1] + reference_ids[1:][-MAX_REFERENCE_COUNT:]


def create_message(outgoing: OutgoingMessage) -> Message:
    mailbox = outgoing.mailbox
    replied_message = None if outgoing.is_forward else outgoing.source
    now = get_current_time()
    if replied_message and replied_message.mailbox_id == mailbox.id:
        thread = replied_message.thread
    else:
        thread = Thread(
            user_id=mailbox.user_id,
            mailbox=mailbox,
            subject=outgoing.subject,
            last_message_at=now,
            is_kept_in_inbox=outgoing.tracked,
        )
    message_id_header = f"{outgoing.id}@{mailbox.address.rpartition('@')[2]}"
    message = Message(
        id=outgoing.id,
        user_id=mailbox.user_id,
        mailbox_id=mailbox.id,
        thread=thread,
        provider_id=message_id_header,
        message_id_header=message_id_header,
        reference_ids=list_reference_ids(replied_message) if replied_message else [],
        subject=outgoing.subject,
        from_address=mailbox.address,
        from_name=mailbox.display_name or mailbox.user.name,
        to=list(outgoing.to),
        cc=list(outgoing.cc),
        bcc=list(outgoing.bcc),
        sent_at=now,
        sent_by_user=True,
        tracked=outgoing.tracked,
        encrypted=outgoing.pin is not None,
    )
    db.session.add(message)
    return message


def build_attachments(outgoing: OutgoingMessage) -> list[Attachment]:
    user_id = outgoing.mailbox.user_id
    return [
        Attachment(
            id=uuid4(),
            user_id=user_id,
            position=position,
            name=attachment.name,
            content_type=attachment.content_type,
            size=len(attachment.content),
            content_id=attachment.content_id,
            is_inline=attachment.content_id is not None,
            file_ref=save_file(user_id, ATTACHMENT_FILE_CATEGORY, BytesIO(attachment.content)),
        )
        for position, attachment in enumerate(outgoing.attachments)
    ]


def set_message_body(message: Message, authored_html: str, quote_html: str = "") -> None:
    message.body_html = authored_html + quote_html
    message.body_text = convert_html_to_text(message.body_html)
    message.snippet = build_snippet(convert_html_to_text(authored_html))
    search_columns = build_search_columns(
        message.subject,
        f"{message.from_name} {message.from_address}",
        [f"{person['name']} {person['address']}" for person in message.to + message.cc],
        message.body_text,
        [attachment.name for attachment in message.attachments],
    )
    message.search_entry = SearchEntry(user_id=message.user_id, **search_columns)


def store_content(message: Message, outgoing: OutgoingMessage) -> None:
    """Store the body and files. With a PIN, `message` itself holds only the recipient's link."""
    user = outgoing.mailbox.user
    quote_html = ""
    if outgoing.source and outgoing.includes_quote:
        quote_html = build_quote_html(user, outgoing.source, outgoing.is_forward)
    if outgoing.pin:
        secure_message = create_secure_message(
            message, outgoing.body_html + quote_html, outgoing.attachments, outgoing.pin
        )
        set_message_body(message, build_notice_html(secure_message, user.locale))
        with use_locale(user.locale):
            message.snippet = gettext("Encrypted message")
    else:
        message.attachments = build_attachments(outgoing)
        set_message_body(message, outgoing.body_html, quote_html)


def create_delivery(message: Message, outgoing: OutgoingMessage) -> Delivery:
    calendar_part = outgoing.calendar_part
    delivery = Delivery(
        user_id=message.user_id,
        message=message,
        is_scheduled=outgoing.send_at is not None,
        schedule_follow_up=outgoing.schedule_follow_up,
        follow_up_delay_days=outgoing.follow_up_delay_days,
        linked_attachment_ids=[
            attachment.id
            for attachment in message.attachments
            if outgoing.attachments[attachment.position].is_link
        ],
        is_ai_written=outgoing.is_ai_written,
        calendar_method=calendar_part.method if calendar_part else None,
        calendar_content=calendar_part.content if calendar_part else None,
        source_message_id=outgoing.source.id if outgoing.source else None,
        is_forward=outgoing.is_forward,
        authored_html_length=len(outgoing.body_html),
    )
    db.session.add(delivery)
    return delivery


def queue_message(outgoing: OutgoingMessage) -> Message:
    """Store `outgoing` in its thread. It is sent, at most once, after the caller commits."""
    require_feature(outgoing.mailbox.user, Feature.WRITE)
    if not outgoing.mailbox.is_active:
        raise ConflictError("mailbox_inactive", "An inactive mailbox cannot send")
    check_recipient_count(len(outgoing.to) + len(outgoing.cc) + len(outgoing.bcc))
    check_attachment_size(sum(len(attachment.content) for attachment in outgoing.attachments))
    outgoing = replace(
        outgoing,
        subject=collapse_whitespace(outgoing.subject),
        body_html=sanitize_body_html(outgoing.body_html),
    )
    message = create_message(outgoing)
    store_content(message, outgoing)
    due_at = outgoing.send_at or message.sent_at + outgoing.undo_delay
    set_queued(create_delivery(message, outgoing), due_at)
    return message
