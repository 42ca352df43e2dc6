import mimetypes
from http import HTTPStatus
from pathlib import PurePosixPath
from uuid import uuid4

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX
from courlis.integrations.connections import open_user_drive
from courlis.integrations.schemas import DriveLocation
from courlis.outbound_mail.attachments import create_upload
from courlis.outbound_mail.outgoing_message import OutgoingAttachment
from courlis.outbound_mail.rules import MAX_ATTACHMENT_BYTES, check_attachment_size
from courlis.outbound_mail.schemas import UploadResponse

blueprint = APIBlueprint("drive_uploads", __name__, url_prefix=API_PREFIX)


@blueprint.post("/drive-uploads")
@blueprint.input(DriveLocation)
@blueprint.output(UploadResponse, HTTPStatus.CREATED)
def upload_from_drive(json_data: DriveLocation) -> UploadResponse:
    """Copy a file of the user's drive, for a message to come."""
    user = get_current_user()
    with open_user_drive(user) as drive:
        content = drive.read_file(json_data.path, MAX_ATTACHMENT_BYTES + 1)
    check_attachment_size(len(content))
    name = PurePosixPath(json_data.path).name
    content_type = mimetypes.guess_type(name)[0] or "application/octet-stream"
    upload = create_upload(user.id, uuid4(), OutgoingAttachment(name, content_type, content))
    db.session.commit()
    return UploadResponse.model_validate(upload)
