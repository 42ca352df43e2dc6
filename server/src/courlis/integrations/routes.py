import re
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import get_current_user, get_owned_row, get_user_limit_key
from courlis.core.database import db
from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.integrations.connections import open_user_drive, save_integration, use_integration
from courlis.integrations.models import Integration
from courlis.integrations.note_content import build_note_content
from courlis.integrations.schemas import (
    DriveEntryPage,
    DriveEntryResponse,
    DriveLocation,
    DriveSaveRequest,
    IntegrationPage,
    IntegrationRequest,
    IntegrationResponse,
    NoteRequest,
)
from courlis.mail.attachment_content import stream_attachment
from courlis.mail.models import Attachment, Thread
from courlis.service_interfaces.connectors import ConnectorLogin, IntegrationKind
from courlis.service_interfaces.services import get_services

UNSAFE_FILE_NAME_PATTERN = re.compile(r'[\x00-\x1f/\\:*?"<>|]|^\.')

blueprint = APIBlueprint("integrations", __name__, url_prefix=API_PREFIX)


@blueprint.get("/integrations")
@blueprint.output(IntegrationPage)
def list_integrations() -> IntegrationPage:
    integrations = db.session.scalars(select(Integration).filter_by(user_id=get_current_user().id))
    return IntegrationPage(
        items=list(map(IntegrationResponse.model_validate, integrations)), next_cursor=None
    )


@blueprint.post("/integrations")
@limiter.limit("30 per 10 minutes", key_func=get_user_limit_key)
@blueprint.input(IntegrationRequest)
@blueprint.output(IntegrationResponse, HTTPStatus.CREATED)
def connect_integration(json_data: IntegrationRequest) -> IntegrationResponse:
    """Test the connection, then store it in place of any other of the same kind."""
    login = ConnectorLogin(
        json_data.kind, json_data.url.rstrip("/"), json_data.username, json_data.secret
    )
    integration = save_integration(get_current_user(), login)
    db.session.commit()
    return IntegrationResponse.model_validate(integration)


@blueprint.delete("/integrations/<uuid:integration_id>")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def disconnect_integration(integration_id: UUID) -> str:
    db.session.delete(get_owned_row(Integration, integration_id, get_current_user()))
    db.session.commit()
    return ""


@blueprint.post("/notes")
@blueprint.input(NoteRequest)
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def save_thread_note(json_data: NoteRequest) -> str:
    user = get_current_user()
    thread = get_owned_row(Thread, json_data.thread_id, user)
    with (
        use_integration(user, IntegrationKind.NOTES) as login,
        get_services().connectors.open_notes(login) as notes,
    ):
        notes.save_note(
            thread.subject, build_note_content(thread, json_data.summary, user.zone_info)
        )
    return ""


@blueprint.get("/drive-files")
@blueprint.input(DriveLocation, location="query")
@blueprint.output(DriveEntryPage)
def list_drive_entries(query_data: DriveLocation) -> DriveEntryPage:
    with open_user_drive(get_current_user()) as drive:
        entries = drive.list_directory(query_data.path)
    entries.sort(key=lambda entry: (not entry.is_directory, entry.name.casefold()))
    return DriveEntryPage(
        items=list(map(DriveEntryResponse.model_validate, entries)), next_cursor=None
    )


@blueprint.post("/drive-files")
@blueprint.input(DriveSaveRequest)
@blueprint.output(DriveLocation, HTTPStatus.CREATED)
def save_attachment_to_drive(json_data: DriveSaveRequest) -> DriveLocation:
    user = get_current_user()
    attachment = get_owned_row(Attachment, json_data.attachment_id, user)
    name = UNSAFE_FILE_NAME_PATTERN.sub("_", attachment.name) or "attachment"
    content = b"".join(stream_attachment(attachment))
    with open_user_drive(user) as drive:
        return DriveLocation(path=drive.add_file(name, content))
