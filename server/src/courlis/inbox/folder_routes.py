from http import HTTPStatus

from apiflask import APIBlueprint
from sqlalchemy import ColumnElement, func, select

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX
from courlis.inbox.folder_schemas import FolderCreate, FolderPage, FolderResponse
from courlis.inbox.provider_sessions import open_provider_session
from courlis.mail.locks import lock_mail_storage
from courlis.mail.models import Folder
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.sync_requests import request_sync

blueprint = APIBlueprint("folders", __name__, url_prefix=API_PREFIX)


def find_folder(mailbox: Mailbox, condition: ColumnElement[bool]) -> Folder | None:
    return db.session.scalar(select(Folder).where(Folder.mailbox_id == mailbox.id, condition))


def create_provider_folder(mailbox: Mailbox, name: str) -> Folder:
    """The requested sync completes the row with its Gmail label or its role."""
    with open_provider_session(mailbox) as session:
        path = session.create_folder(name)
    lock_mail_storage(mailbox.id)
    # A running sync can have stored the folder already.
    folder = find_folder(mailbox, Folder.path == path)
    if folder is None:
        folder = Folder(user_id=mailbox.user_id, mailbox_id=mailbox.id, path=path, name=name)
        db.session.add(folder)
    request_sync(mailbox)
    return folder


@blueprint.get("/folders")
@blueprint.output(FolderPage)
def list_folders() -> FolderPage:
    folders = db.session.scalars(
        select(Folder)
        .where(Folder.user_id == get_current_user().id)
        .order_by(func.lower(Folder.name))
    )
    items = [FolderResponse.model_validate(folder) for folder in folders]
    return FolderPage(items=items, next_cursor=None)


@blueprint.post("/folders")
@blueprint.input(FolderCreate)
@blueprint.output(FolderResponse, HTTPStatus.CREATED)
def create_folder(json_data: FolderCreate) -> FolderResponse:
    """Create a folder at the provider. Repeating `name`, in any case, returns the same folder."""
    mailbox = get_owned_row(Mailbox, json_data.mailbox_id, get_current_user())
    has_same_name = func.lower(Folder.name) == func.lower(json_data.name)
    folder = find_folder(mailbox, has_same_name) or create_provider_folder(mailbox, json_data.name)
    db.session.commit()
    return FolderResponse.model_validate(folder)
