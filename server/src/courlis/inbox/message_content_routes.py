from base64 import b64encode
from urllib.parse import quote
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX
from courlis.inbox.message_bodies import RASTER_IMAGE_TYPES, find_inline_images, render_body
from courlis.inbox.thread_details import build_thread_message
from courlis.inbox.thread_schemas import (
    InlineImage,
    InlineImageList,
    ThreadMessage,
    UnsubscribeResult,
)
from courlis.inbox.unsubscribing import unsubscribe_from_sender
from courlis.mail.attachment_content import stream_attachment
from courlis.mail.models import Attachment, Message

BINARY_TYPE = "application/octet-stream"
# Any other type is served as BINARY_TYPE, so that a browser cannot interpret the file.
PREVIEWABLE_TYPES = RASTER_IMAGE_TYPES | {"application/pdf"}

blueprint = APIBlueprint("message_content", __name__, url_prefix=API_PREFIX)


def build_data_url(attachment: Attachment) -> str:
    content = b"".join(stream_attachment(attachment))
    return f"data:{attachment.content_type};base64,{b64encode(content).decode()}"


@blueprint.get("/messages/<uuid:message_id>/content")
@blueprint.output(ThreadMessage)
def get_message_content(message_id: UUID) -> ThreadMessage:
    """Return a message with its body."""
    return build_thread_message(get_owned_row(Message, message_id, get_current_user()))


@blueprint.get("/messages/<uuid:message_id>/inline-images")
@blueprint.output(InlineImageList)
def list_inline_images(message_id: UUID) -> InlineImageList:
    """Return the images of a body as data URLs, so that its page needs no token or network."""
    message = get_owned_row(Message, message_id, get_current_user())
    images = find_inline_images(message, render_body(message))
    return InlineImageList(
        items=[
            InlineImage(source=source, data_url=build_data_url(image))
            for source, image in images.items()
        ]
    )


@blueprint.post("/messages/<uuid:message_id>/unsubscription")
@blueprint.output(UnsubscribeResult)
def unsubscribe_from_list(message_id: UUID) -> UnsubscribeResult:
    result = unsubscribe_from_sender(get_owned_row(Message, message_id, get_current_user()))
    db.session.commit()
    return result


@blueprint.get("/attachments/<uuid:attachment_id>/content")
@blueprint.output(FileSchema(), content_type=BINARY_TYPE)
def download_attachment(attachment_id: UUID) -> Response:
    attachment = get_owned_row(Attachment, attachment_id, get_current_user())
    is_previewable = attachment.content_type in PREVIEWABLE_TYPES
    encoded_name = quote(attachment.name, safe="")
    return Response(
        stream_attachment(attachment),
        content_type=attachment.content_type if is_previewable else BINARY_TYPE,
        headers={
            "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
            "Content-Security-Policy": "default-src 'none'; sandbox",
        },
    )
