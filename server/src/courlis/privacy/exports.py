"""Requesting, building and expiring a user's export."""

from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

from sqlalchemy import func, select, update

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.file_store import delete_path, save_file
from courlis.core.locks import build_lock_key
from courlis.core.task_queue import enqueue_after_commit
from courlis.privacy.archive import write_archive
from courlis.privacy.models import DataExport, DataExportState

EXPORT_LIFETIME = timedelta(days=7)
EXPORT_FILE_CATEGORY = "exports"


def find_export(user: User) -> DataExport | None:
    return db.session.scalar(
        select(DataExport).where(
            DataExport.user_id == user.id, DataExport.expires_at > get_current_time()
        )
    )


def delete_export(export: DataExport) -> None:
    db.session.delete(export)
    db.session.flush()
    delete_path(f"{export.user_id}/{EXPORT_FILE_CATEGORY}")


def request_export(user: User) -> DataExport:
    """Return the export that is being built, or else start one in place of the previous one."""
    lock_user(user)
    if previous_export := db.session.scalar(select(DataExport).filter_by(user_id=user.id)):
        if previous_export.state == DataExportState.BUILDING:
            return previous_export
        delete_export(previous_export)
    export = DataExport(user=user, expires_at=get_current_time() + EXPORT_LIFETIME)
    db.session.add(export)
    enqueue_after_commit("default.build_data_export", user.id)
    return export


def try_acquire_export_lock(user_id: UUID) -> bool:
    """Return False while another transaction is exporting or erasing this user's data."""
    lock_key = build_lock_key("data_export", user_id)
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def publish_progress(export: DataExport, progress: float) -> None:
    """Use a separate transaction, because a commit would close the session's streaming cursor."""
    with db.engine.begin() as connection:
        connection.execute(update(DataExport).filter_by(id=export.id).values(progress=progress))


def build_export(export: DataExport) -> None:
    with TemporaryFile() as output:
        for progress in write_archive(export.user, output):
            publish_progress(export, progress)
        export.size = output.tell()
        output.seek(0)
        export.file_ref = save_file(export.user_id, EXPORT_FILE_CATEGORY, output)
    export.state = DataExportState.READY
    export.progress = 1
    export.expires_at = get_current_time() + EXPORT_LIFETIME
