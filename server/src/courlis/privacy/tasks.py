import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.privacy.deletion import erase_account, list_erasable_user_ids
from courlis.privacy.exports import build_export, delete_export, try_acquire_export_lock
from courlis.privacy.models import DataExport, DataExportState

logger = logging.getLogger(__name__)


def select_unbuilt_exports() -> Select[DataExport]:
    return (
        select(DataExport)
        .join(DataExport.user)
        .where(DataExport.state == DataExportState.BUILDING, User.deleted_at.is_(None))
    )


@celery.task(name="default.build_data_export")
def build_data_export(user_id: UUID) -> None:
    if not try_acquire_export_lock(user_id):
        return
    export = db.session.scalar(select_unbuilt_exports().where(DataExport.user_id == user_id))
    if export is None:
        return
    try:
        with db.session.begin_nested():
            build_export(export)
    except Exception:
        # Left unbuilt, the export would fail at every sweep without the user knowing.
        logger.exception("The export of user %s failed", user_id)
        export.state = DataExportState.FAILED
    db.session.commit()


@celery.task(name="default.sweep_data_exports")
def sweep_data_exports() -> None:
    """Delete expired exports, and restart those whose task was lost or whose worker died."""
    expired_exports = select(DataExport).where(DataExport.expires_at <= get_current_time())
    for export in db.session.scalars(expired_exports.with_for_update(skip_locked=True)).all():
        delete_export(export)
    for export in db.session.scalars(select_unbuilt_exports()):
        enqueue_after_commit("default.build_data_export", export.user_id)
    db.session.commit()


@celery.task(name="default.erase_closed_account")
def erase_closed_account(user_id: UUID) -> None:
    erase_account(user_id)
    db.session.commit()


@celery.task(name="default.sweep_closed_accounts")
def sweep_closed_accounts() -> None:
    for user_id in list_erasable_user_ids():
        enqueue_after_commit("default.erase_closed_account", user_id)
    db.session.commit()


schedule_periodic_task("default.sweep_data_exports", timedelta(minutes=5))
schedule_periodic_task("default.sweep_closed_accounts", timedelta(minutes=5))
