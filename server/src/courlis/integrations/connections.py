from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

from sqlalchemy import select

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ConflictError
from courlis.core.task_queue import enqueue_after_commit
from courlis.integrations.models import CRM_KINDS, Integration
from courlis.service_interfaces.connectors import (
    Connector,
    ConnectorError,
    ConnectorFailure,
    ConnectorLogin,
    DriveConnector,
    IntegrationKind,
)
from courlis.service_interfaces.services import get_services


def find_integration(user: User, kind: IntegrationKind) -> Integration | None:
    return db.session.scalar(select(Integration).filter_by(user_id=user.id, kind=kind))


def open_connector(login: ConnectorLogin) -> AbstractContextManager[Connector]:
    connectors = get_services().connectors
    if login.kind in CRM_KINDS:
        return connectors.open_crm(login)
    return (
        connectors.open_notes(login)
        if login.kind == IntegrationKind.NOTES
        else connectors.open_drive(login)
    )


def save_integration(user: User, login: ConnectorLogin) -> Integration:
    """Test `login`, then store it. A new key for the same address keeps the links to records."""
    with open_connector(login) as connector:
        connector.verify_access()
    lock_user(user)
    integration = find_integration(user, login.kind)
    if integration and integration.url != login.url:
        db.session.delete(integration)
        db.session.flush()
        integration = None
    integration = integration or Integration(user_id=user.id, kind=login.kind, url=login.url)
    integration.username = login.username
    integration.secret = login.secret
    integration.failure = None
    db.session.add(integration)
    if login.kind in CRM_KINDS:
        integration.next_sync_at = get_current_time()
        enqueue_after_commit("default.enqueue_crm_syncs")
    return integration


@contextmanager
def use_integration(user: User, kind: IntegrationKind) -> Iterator[ConnectorLogin]:
    """Yield the login for one action, then commit its outcome as the integration's status."""
    integration = find_integration(user, kind)
    if integration is None:
        raise ConflictError("integration_missing", f"No integration of kind {kind} is connected")
    try:
        yield integration.login
    except ConnectorError as error:
        if error.failure != ConnectorFailure.REJECTED:
            integration.failure = error.failure
            db.session.commit()
        raise
    integration.failure = None
    integration.last_sync_at = get_current_time()
    db.session.commit()


@contextmanager
def open_user_drive(user: User) -> Iterator[DriveConnector]:
    with (
        use_integration(user, IntegrationKind.DRIVE) as login,
        get_services().connectors.open_drive(login) as drive,
    ):
        yield drive
