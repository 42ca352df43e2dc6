"""One sync of a connection: its list of calendars, the provider's changes, then ours."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from uuid import UUID

from courlis.calendars.connections import (
    list_connection_calendars,
    lock_connection,
    remove_calendar,
)
from courlis.calendars.events import CalendarUpdatedEvent
from courlis.calendars.models import CalendarConnection, CalendarStatus, SyncedCalendar
from courlis.calendars.sync_export import export_next_event
from courlis.calendars.sync_import import import_changes
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.oauth.grants import get_access_token, get_provider
from courlis.oauth.scopes import CALENDAR_SCOPES
from courlis.service_interfaces.calendars import (
    CalendarAuthError,
    CalendarError,
    CalendarKind,
    CalendarLogin,
    CalendarSession,
    CalendarUnavailableError,
)
from courlis.service_interfaces.oauth import (
    OAuthProviderName,
    OAuthRefusedError,
    OAuthUnavailableError,
)
from courlis.service_interfaces.services import get_services

FIRST_RETRY_DELAY = timedelta(seconds=30)
# The delay doubles until this many failures, which take about a quarter of an hour.
UNREACHABLE_FAILURE_COUNT = 6

logger = logging.getLogger(__name__)


class SyncSuspendedError(Exception):
    """The connection was removed, needs new credentials or is backing off."""


@contextmanager
def begin_sync_step(connection_id: UUID) -> Iterator[CalendarConnection]:
    """Run one transaction on fresh rows, serialised with the other syncs of the connection."""
    db.session.rollback()
    lock_connection(connection_id)
    db.session.expire_all()
    connection = db.session.get(CalendarConnection, connection_id)
    if (
        connection is None
        or connection.user.deleted_at
        or connection.status == CalendarStatus.AUTH_ERROR
        or (connection.retry_at and connection.retry_at > get_current_time())
    ):
        raise SyncSuspendedError
    yield connection
    db.session.commit()


def build_login(connection: CalendarConnection) -> CalendarLogin:
    if connection.kind == CalendarKind.CALDAV:
        url, secret = connection.server_url, connection.password
    elif connection.oauth_grant_id:
        provider_name = OAuthProviderName(connection.kind)
        url = get_provider(provider_name).endpoints.api_url
        secret = get_access_token(connection.oauth_grant_id, CALENDAR_SCOPES[provider_name])
    else:
        raise CalendarAuthError(f"connection {connection.id} has no OAuth grant")
    return CalendarLogin(
        kind=connection.kind,
        url=url,
        username=connection.account,
        secret=secret,
        timezone=connection.user.timezone,
    )


def update_calendar_list(session: CalendarSession, connection: CalendarConnection) -> None:
    remote_calendars = session.list_calendars()
    unlisted_calendars = {
        calendar.external_id: calendar for calendar in list_connection_calendars(connection)
    }
    for remote in remote_calendars:
        calendar = unlisted_calendars.pop(remote.external_id, None) or SyncedCalendar(
            user_id=connection.user_id, connection_id=connection.id, external_id=remote.external_id
        )
        calendar.is_writable = remote.is_writable
        db.session.add(calendar)
    for calendar in unlisted_calendars.values():
        remove_calendar(calendar)


def exchange_changes(connection_id: UUID) -> None:
    with begin_sync_step(connection_id) as connection:
        login = build_login(connection)
    with get_services().calendar_connector.connect(login) as session:
        with begin_sync_step(connection_id) as connection:
            update_calendar_list(session, connection)
            import_changes(session, list_connection_calendars(connection))
        has_exported = True
        while has_exported:
            with begin_sync_step(connection_id) as connection:
                has_exported = export_next_event(session, connection)


def set_status(connection: CalendarConnection, status: CalendarStatus) -> None:
    if connection.status != status:
        connection.status = status
        emit_after_commit(connection.user_id, CalendarUpdatedEvent())


def record_success(connection: CalendarConnection) -> None:
    connection.last_sync_at = get_current_time()
    connection.failure_count = 0
    connection.retry_at = None
    set_status(connection, CalendarStatus.OK)


def record_failure(connection: CalendarConnection, error: Exception) -> None:
    logger.warning("Calendar connection %s failed with %s", connection.id, type(error).__name__)
    if isinstance(error, CalendarAuthError | OAuthRefusedError):
        connection.next_sync_at = None
        set_status(connection, CalendarStatus.AUTH_ERROR)
        return
    connection.failure_count = min(connection.failure_count + 1, UNREACHABLE_FAILURE_COUNT)
    delay = FIRST_RETRY_DELAY * 2 ** (connection.failure_count - 1)
    if isinstance(error, CalendarUnavailableError):
        delay = max(delay, error.retry_after)
    connection.next_sync_at = connection.retry_at = get_current_time() + delay
    if connection.failure_count == UNREACHABLE_FAILURE_COUNT:
        set_status(connection, CalendarStatus.UNREACHABLE)


def sync_connection(connection_id: UUID) -> None:
    """Sync both ways and record the result. It commits after each step."""
    with suppress(SyncSuspendedError):
        try:
            exchange_changes(connection_id)
        except (CalendarError, OAuthRefusedError, OAuthUnavailableError) as error:
            with begin_sync_step(connection_id) as connection:
                record_failure(connection, error)
        else:
            with begin_sync_step(connection_id) as connection:
                record_success(connection)
