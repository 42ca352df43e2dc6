from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import hold_lock
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.integrations.crm_export import export_changes
from courlis.integrations.crm_import import import_people
from courlis.integrations.models import Integration
from courlis.service_interfaces.connectors import ConnectorError, ConnectorFailure
from courlis.service_interfaces.services import get_services

SYNC_INTERVAL = timedelta(minutes=1)


@celery.task(name="default.enqueue_crm_syncs")
def enqueue_crm_syncs() -> None:
    now = get_current_time()
    statement = (
        update(Integration)
        .where(Integration.next_sync_at <= now)
        .values(next_sync_at=now + SYNC_INTERVAL)
    )
    for integration_id in db.session.scalars(statement.returning(Integration.id)):
        enqueue_after_commit("sync.sync_crm", integration_id)
    db.session.commit()


def run_crm_sync(integration: Integration) -> None:
    try:
        with get_services().connectors.open_crm(integration.login) as crm:
            import_people(integration, crm)
            export_changes(integration, crm)
    except ConnectorError as error:
        integration.failure = error.failure
        if error.failure == ConnectorFailure.UNAUTHORIZED:
            integration.next_sync_at = None
    else:
        integration.failure = None
        integration.last_sync_at = get_current_time()


@celery.task(name="sync.sync_crm")
def sync_crm(integration_id: UUID) -> None:
    with hold_lock("crm_sync", integration_id, blocking=False) as is_acquired:
        integration = db.session.get(Integration, integration_id)
        if is_acquired and integration and has_feature(integration.user, Feature.WRITE):
            run_crm_sync(integration)
            db.session.commit()


schedule_periodic_task("default.enqueue_crm_syncs", timedelta(seconds=20))
