"""Adding, reconnecting and removing calendar accounts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.calendars.events import CalendarUpdatedEvent
from courlis.calendars.models import (
    CalendarConnection,
    CalendarStatus,
    Event,
    EventSource,
    SyncedCalendar,
)
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import InvalidInputError
from courlis.core.locks import acquire_transaction_lock
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import enqueue_after_commit
from courlis.oauth.flows import complete_flow
from courlis.oauth.grants import release_grant
from courlis.oauth.models import OAuthPurpose
from courlis.oauth.schemas import OAuthResult
from courlis.service_interfaces.calendars import (
    CalendarAuthError,
    CalendarKind,
    CalendarLogin,
    CalendarRequestError,
    CalendarUnavailableError,
)
from courlis.service_interfaces.services import get_services


def lock_connection(connection_id: UUID) -> None:
    acquire_transaction_lock("calendar_sync", connection_id)


def list_user_connections(user_id: UUID) -> Sequence[CalendarConnection]:
    return db.session.scalars(
        select(CalendarConnection)
        .where(CalendarConnection.user_id == user_id)
        .order_by(CalendarConnection.created_at)
    ).all()


def set_destination(destination: CalendarConnection) -> None:
    for connection in list_user_connections(destination.user_id):
        connection.is_destination = connection is destination


def ensure_destination(user_id: UUID) -> None:
    connections = list_user_connections(user_id)
    if connections and not any(connection.is_destination for connection in connections):
        set_destination(connections[0])


def save_connection(
    user: User, kind: CalendarKind, account: str, server_url: str = ""
) -> CalendarConnection:
    """Add the connection or reset the existing one, which an expired plan may also do."""
    lock_user(user)
    identity = {"user_id": user.id, "kind": kind, "account": account, "server_url": server_url}
    connection = db.session.scalar(select(CalendarConnection).filter_by(**identity))
    if connection is None:
        require_feature(user, Feature.WRITE)
        connection = CalendarConnection(**identity)
        db.session.add(connection)
    connection.status = CalendarStatus.SYNCING
    connection.next_sync_at = get_current_time()
    connection.failure_count = 0
    connection.retry_at = None
    ensure_destination(user.id)
    enqueue_after_commit("sync.sync_calendar_connection", connection.id)
    return connection


def connect_oauth_account(user: User, result: OAuthResult) -> CalendarConnection:
    grant, _access_token = complete_flow(user, OAuthPurpose.CALENDAR, result)
    connection = save_connection(user, CalendarKind(grant.provider), grant.account_address)
    if connection.oauth_grant_id:
        release_grant(connection.oauth_grant_id)
    connection.oauth_grant_id = grant.id
    return connection


def verify_login(login: CalendarLogin) -> None:
    try:
        with get_services().calendar_connector.connect(login) as session:
            calendars = session.list_calendars()
    except CalendarAuthError as error:
        raise InvalidInputError("calendar_login_refused", str(error)) from error
    except CalendarUnavailableError as error:
        raise InvalidInputError("calendar_unreachable", str(error)) from error
    except CalendarRequestError as error:
        raise InvalidInputError("calendar_not_found", str(error)) from error
    if not calendars:
        raise InvalidInputError("calendar_not_found", "The account has no event calendar")


def connect_caldav_account(user: User, login: CalendarLogin) -> CalendarConnection:
    verify_login(login)
    connection = save_connection(user, login.kind, login.username, login.url)
    connection.password = login.secret
    return connection


def list_connection_calendars(connection: CalendarConnection) -> Sequence[SyncedCalendar]:
    return db.session.scalars(select(SyncedCalendar).filter_by(connection_id=connection.id)).all()


def remove_calendar(calendar: SyncedCalendar) -> None:
    """Delete the imported events. Upcoming events made in Courlis go to the next destination."""
    in_calendar = Event.calendar_id == calendar.id
    db.session.execute(delete(Event).where(in_calendar, Event.source == EventSource.EXTERNAL))
    db.session.execute(
        update(Event)
        .where(in_calendar)
        .values(calendar_id=None, external_id=None, needs_export=Event.end > get_current_time())
    )
    db.session.delete(calendar)
    emit_after_commit(calendar.user_id, CalendarUpdatedEvent())


def remove_connection(connection: CalendarConnection) -> None:
    lock_connection(connection.id)
    for calendar in list_connection_calendars(connection):
        remove_calendar(calendar)
    if connection.oauth_grant_id:
        release_grant(connection.oauth_grant_id)
    db.session.delete(connection)
    ensure_destination(connection.user_id)
