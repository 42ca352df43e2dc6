"""Applying a provider's changes. A row with a change that is not exported yet is left alone."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import uuid5

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from courlis.calendars.event_changes import cancel_event, change_event
from courlis.calendars.events import CalendarUpdatedEvent
from courlis.calendars.models import Event, EventSource, SyncedCalendar
from courlis.core.bulk_statements import match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.service_interfaces.calendars import (
    CalendarSession,
    ChangeSet,
    EventDetails,
    FullSyncRequiredError,
    RemoteEvent,
    TimeRange,
)

PAST_WINDOW = timedelta(days=90)
FUTURE_WINDOW = timedelta(days=400)
# A sync token covers a fixed window, so only a full sync advances it.
FULL_SYNC_INTERVAL = timedelta(days=14)

IS_EXTERNAL = Event.source == EventSource.EXTERNAL


class MissingCopy(NamedTuple):
    event: Event
    # False when a full listing only lacks the copy.
    is_reported_deleted: bool


def get_sync_window(anchor: datetime) -> TimeRange:
    return TimeRange(anchor - PAST_WINDOW, anchor + FUTURE_WINDOW)


def fetch_changes(session: CalendarSession, calendar: SyncedCalendar) -> tuple[ChangeSet, bool]:
    """Return the changes, and whether they are the calendar's whole content."""
    now = get_current_time()
    if calendar.sync_token and now - calendar.full_sync_at < FULL_SYNC_INTERVAL:
        window = get_sync_window(calendar.full_sync_at)
        try:
            return session.list_changes(calendar.external_id, calendar.sync_token, window), False
        except FullSyncRequiredError:
            pass
    calendar.full_sync_at = now
    return session.list_changes(calendar.external_id, None, get_sync_window(now)), True


def build_columns(details: EventDetails) -> dict[str, Any]:
    return {
        name: value.replace("\x00", "") if isinstance(value, str) else value
        for name, value in asdict(details).items()
    }


def load_own_events(calendar: SyncedCalendar) -> Sequence[Event]:
    """Return the events made in Courlis, of which the provider may hold a copy."""
    window = get_sync_window(calendar.full_sync_at)
    statement = select(Event).where(
        Event.user_id == calendar.user_id, ~IS_EXTERNAL, Event.end >= window.start
    )
    return db.session.scalars(statement).all()


def apply_remote_details(event: Event, details: EventDetails | None) -> None:
    """Apply an edit or a deletion that the user made to an own event in the other calendar."""
    db.session.refresh(event, with_for_update=True)
    if event.needs_export or event.cancelled_at:
        return
    if details is None:
        cancel_event(event)
    else:
        local_columns = asdict(event.details)
        # Providers rewrap text, which is not an edit.
        values = {
            name: value
            for name, value in build_columns(details).items()
            if str(value).split() != str(local_columns[name]).split()
        }
        if event.video_room and "location" in values:
            values["location"] = values["location"].replace(event.video_room, "").strip()
        if any(getattr(event, name) != value for name, value in values.items()):
            change_event(event, values)
    event.needs_export = False


def link_copy(calendar: SyncedCalendar, event: Event, copy: RemoteEvent) -> None:
    """Follow a copy that moved within the account, or that an earlier connection created."""
    if event.calendar is None or event.calendar.connection_id == calendar.connection_id:
        event.calendar, event.external_id = calendar, copy.external_id
        db.session.flush()


def reconcile_own_events(
    calendar: SyncedCalendar, events: Sequence[Event], items: dict[str, RemoteEvent], is_full: bool
) -> list[MissingCopy]:
    """Update `events` from their copies in `items`, and return those whose copy is missing."""
    items_by_uid = {uid: item for item in items.values() for uid in item.uids}
    missing_copies = []
    for event in events:
        copy = items_by_uid.get(event.uid) or items.get(event.external_id or "")
        if copy and copy.occurrences and not copy.is_recurring:
            link_copy(calendar, event, copy)
            if event.calendar is calendar:
                apply_remote_details(event, next(iter(copy.occurrences.values())))
        elif event.calendar is calendar and (copy or is_full):
            missing_copies.append(MissingCopy(event, is_reported_deleted=copy is not None))
    return missing_copies


def build_external_rows(
    calendar: SyncedCalendar, item: RemoteEvent, own_events: dict[str, Event]
) -> list[dict[str, Any]]:
    own_event = next(filter(None, map(own_events.get, [item.external_id, *item.uids])), None)
    window = get_sync_window(calendar.full_sync_at)
    return [
        {
            **build_columns(details),
            "id": uuid5(calendar.id, f"{item.external_id}/{key}"),
            "user_id": calendar.user_id,
            "source": EventSource.EXTERNAL,
            "calendar_id": calendar.id,
            "external_id": item.external_id,
            "external_series_id": item.series_id,
            "external_uids": sorted(item.uids),
            "is_recurring": item.is_recurring,
            "is_editable": item.is_editable and calendar.is_writable,
        }
        for key, details in item.occurrences.items()
        if details.start < window.end and details.end >= window.start
        # Of an own event that the user made recurring, only the added occurrences are external.
        if own_event is None or (item.is_recurring and details.start != own_event.start)
    ]


def store_external_rows(calendar: SyncedCalendar, rows: list[dict[str, Any]]) -> None:
    if not rows:
        return
    statement = insert(Event)
    upsert = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={name: statement.excluded[name] for name in rows[0]},
        where=~Event.needs_export,
    )
    db.session.connection().execute(upsert, rows)
    # Providers add received invitations by themselves, and their copy replaces the accepted one.
    uids = list({uid for row in rows for uid in row["external_uids"]})
    db.session.execute(
        delete(Event).where(
            Event.user_id == calendar.user_id,
            IS_EXTERNAL,
            Event.calendar_id.is_(None),
            Event.external_uids.overlap(uids),
        )
    )


def import_calendar(session: CalendarSession, calendar: SyncedCalendar) -> list[MissingCopy]:
    """Apply the calendar's changes, and return the own events that it no longer lists."""
    changes, is_full = fetch_changes(session, calendar)
    calendar.sync_token = changes.sync_token
    if not (changes.events or is_full):
        return []
    # A listing can repeat an item, and its last state is the current one.
    items = {item.external_id: item for item in changes.events}
    events = load_own_events(calendar)
    missing_copies = reconcile_own_events(calendar, events, items, is_full)
    own_events = {uid: event for event in events for uid in (event.uid, event.external_id) if uid}
    rows = [
        row for item in items.values() for row in build_external_rows(calendar, item, own_events)
    ]
    stale_rows = delete(Event).where(
        Event.calendar_id == calendar.id,
        IS_EXTERNAL,
        ~Event.needs_export,
        ~match_any(Event.id, [row["id"] for row in rows]),
    )
    if not is_full:
        stale_rows = stale_rows.where(
            match_any(Event.external_id, items) | match_any(Event.external_series_id, items)
        )
    db.session.execute(stale_rows)
    store_external_rows(calendar, rows)
    emit_after_commit(calendar.user_id, CalendarUpdatedEvent())
    return missing_copies


def resolve_missing_copy(session: CalendarSession, missing_copy: MissingCopy) -> None:
    event = missing_copy.event
    if event.cancelled_at or not (event.calendar and event.external_id):
        return
    # An event that left the window, or moved to another calendar, is listed like a deleted one.
    details = session.fetch_event(event.calendar.external_id, event.external_id)
    if details or (missing_copy.is_reported_deleted and not event.needs_export):
        apply_remote_details(event, details)
    else:
        # A provider that lost data must not cancel meetings, so the copy is written again.
        event.external_id, event.needs_export = None, True


def import_changes(session: CalendarSession, calendars: Sequence[SyncedCalendar]) -> None:
    missing_copies = [copy for calendar in calendars for copy in import_calendar(session, calendar)]
    for missing_copy in missing_copies:
        resolve_missing_copy(session, missing_copy)
