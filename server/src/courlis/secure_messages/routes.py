from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from courlis.auth.current_user import get_current_user
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.secure_messages.content import get_owned_secure_message, read_content
from courlis.secure_messages.downloads import build_download_response
from courlis.secure_messages.pins import revoke_access
from courlis.secure_messages.schemas import SecureAttachmentResponse, SecureMessageResponse

blueprint = APIBlueprint("secure_messages", __name__, url_prefix=API_PREFIX)


@blueprint.get("/secure-messages/<uuid:message_id>")
@blueprint.output(SecureMessageResponse)
def get_secure_message(message_id: UUID) -> SecureMessageResponse:
    """Return the sender's copy, which stays readable whatever the recipient's access."""
    secure_message = get_owned_secure_message(get_current_user().id, message_id)
    content = read_content(secure_message)
    return SecureMessageResponse(
        message_id=message_id,
        state=secure_message.state,
        failed_attempts=secure_message.failed_attempts,
        expires_at=secure_message.expires_at,
        opened_at=secure_message.opened_at,
        body_html=content.body_html,
        attachments=list(map(SecureAttachmentResponse.model_validate, content.attachments)),
    )


@blueprint.get("/secure-messages/<uuid:message_id>/attachments/<int:attachment_index>")
@blueprint.doc(hide=True)
def download_secure_attachment(message_id: UUID, attachment_index: int) -> Response:
    secure_message = get_owned_secure_message(get_current_user().id, message_id)
    return build_download_response(secure_message, attachment_index)


@blueprint.post("/secure-messages/<uuid:message_id>/revocation")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def revoke_secure_message(message_id: UUID) -> str:
    revoke_access(get_owned_secure_message(get_current_user().id, message_id))
    db.session.commit()
    return ""
