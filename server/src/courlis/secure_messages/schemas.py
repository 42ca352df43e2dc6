from datetime import datetime
from uuid import UUID

from courlis.auth.schemas import SixDigitCode
from courlis.core.schemas import ApiModel, RequestModel
from courlis.secure_messages.models import SecureMessageState


class SecureAttachmentResponse(ApiModel):
    name: str
    content_type: str
    size: int


class SecureMessageResponse(ApiModel):
    message_id: UUID
    state: SecureMessageState
    failed_attempts: int
    expires_at: datetime
    opened_at: datetime | None
    body_html: str
    attachments: list[SecureAttachmentResponse]


class SecureMessageResend(RequestModel):
    # The id of the new message.
    id: UUID
    pin: SixDigitCode
