from dataclasses import replace
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import find_created_row, get_current_user, lock_user
from courlis.auth.models import User
from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.core.uploads import limit_request_size
from courlis.follow_ups.scheduling import schedule_follow_up
from courlis.follow_ups.stop_rules import apply_stop_rules_for_mail
from courlis.inbox.compose_requests import (
    build_outgoing_message,
    delete_used_uploads,
)
from courlis.mail.correspondents import record_correspondents
from courlis.mail.models import Message
from courlis.outbound_mail.address_suggestions import suggest_addresses
from courlis.outbound_mail.attachments import create_upload
from courlis.outbound_mail.drafts import discard_draft
from courlis.outbound_mail.mime import collapse_whitespace
from courlis.outbound_mail.models import Upload
from courlis.outbound_mail.outbox import build_resent_message, lock_delivery
from courlis.outbound_mail.outgoing_message import OutgoingAttachment
from courlis.outbound_mail.queueing import queue_message
from courlis.outbound_mail.rules import MAX_ATTACHMENT_BYTES, check_attachment_size
from courlis.outbound_mail.schemas import (
    AddressSuggestionPage,
    AddressSuggestionQuery,
    MessageCreate,
    QueuedMessageResponse,
    UploadQuery,
    UploadRequest,
    UploadResponse,
)
from courlis.secure_messages.content import get_owned_secure_message
from courlis.secure_messages.pins import revoke_access
from courlis.secure_messages.schemas import SecureMessageResend

blueprint = APIBlueprint("compose", __name__, url_prefix=API_PREFIX)


def queue_requested_message(user: User, request: MessageCreate) -> Message:
    # Fetching forwarded files is slow and can commit a refreshed token, so it precedes the lock.
    outgoing = replace(
        build_outgoing_message(user, request),
        pin=request.pin,
        send_at=request.send_at,
        undo_delay=timedelta(seconds=request.undo_seconds),
    )
    lock_user(user)
    if concurrent_message := find_created_row(Message, request.id, user):
        return concurrent_message
    delete_used_uploads(user, request)
    discard_draft(user.id, request.id)
    return queue_message(outgoing)


@blueprint.post("/messages")
@allow_expired_plan
@blueprint.input(MessageCreate)
@blueprint.output(QueuedMessageResponse, HTTPStatus.CREATED)
def send_message(json_data: MessageCreate) -> QueuedMessageResponse:
    """Queue a message. Repeating `id` returns the first result, even once the plan has expired."""
    user = get_current_user()
    message = find_created_row(Message, json_data.id, user)
    if message is None:
        require_feature(user, Feature.WRITE)
        message = queue_requested_message(user, json_data)
        record_correspondents(message.thread.mailbox, [message])
        apply_stop_rules_for_mail(user.id, [message])
        if json_data.schedule_follow_up:
            schedule_follow_up(message, json_data.follow_up_delay_days)
    db.session.commit()
    return QueuedMessageResponse.model_validate(message)


@blueprint.post("/secure-messages/<uuid:message_id>/resends")
@blueprint.input(SecureMessageResend)
@blueprint.output(QueuedMessageResponse, HTTPStatus.CREATED)
def resend_secure_message(
    message_id: UUID, json_data: SecureMessageResend
) -> QueuedMessageResponse:
    """Send the same content under a new link and PIN, and revoke the earlier link."""
    user = get_current_user()
    delivery = lock_delivery(user, message_id)
    message = find_created_row(Message, json_data.id, user)
    if message is None:
        revoke_access(get_owned_secure_message(user.id, message_id))
        message = queue_message(build_resent_message(delivery, json_data.id, json_data.pin))
    db.session.commit()
    return QueuedMessageResponse.model_validate(message)


@blueprint.put("/uploads/<uuid:upload_id>")
@limit_request_size(MAX_ATTACHMENT_BYTES)
@blueprint.input(UploadQuery, location="query")
@blueprint.input(UploadRequest, location="files")
@blueprint.output(UploadResponse)
def upload_attachment(
    upload_id: UUID, query_data: UploadQuery, files_data: UploadRequest
) -> UploadResponse:
    """Store a file for a message to come. Repeating `upload_id` returns the first result."""
    user = get_current_user()
    content_type = files_data.file.mimetype or "application/octet-stream"
    file = OutgoingAttachment(
        query_data.name, collapse_whitespace(content_type), files_data.file.read()
    )
    check_attachment_size(len(file.content))
    lock_user(user)
    upload = find_created_row(Upload, upload_id, user) or create_upload(user.id, upload_id, file)
    db.session.commit()
    return UploadResponse.model_validate(upload)


@blueprint.get("/address-suggestions")
@blueprint.input(AddressSuggestionQuery, location="query")
@blueprint.output(AddressSuggestionPage)
def list_address_suggestions(query_data: AddressSuggestionQuery) -> AddressSuggestionPage:
    suggestions = suggest_addresses(get_current_user().id, query_data.q)
    return AddressSuggestionPage(items=suggestions, next_cursor=None)
