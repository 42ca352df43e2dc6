"""One list, newest first, merged from each feature's rows for a contact."""

from sqlalchemy import select

from courlis.calendars.event_queries import select_active_events
from courlis.calendars.models import Event
from courlis.contact_history.schemas import HistoryEntry, HistoryEntryKind, HistoryPage
from courlis.core.pagination import PageQuery, encode_cursor, fetch_page
from courlis.crm.models import Contact
from courlis.mail.correspondents import select_contact_threads
from courlis.mail.models import Thread
from courlis.telephony.models import Call


def list_thread_entries(contact: Contact, query: PageQuery) -> list[HistoryEntry]:
    threads, _ = fetch_page(
        select_contact_threads(contact), query, [Thread.last_message_at, Thread.id]
    )
    return [
        HistoryEntry(
            kind=HistoryEntryKind.THREAD,
            id=thread.id,
            at=thread.last_message_at,
            title=thread.subject,
            detail=thread.snippet,
        )
        for thread in threads
    ]


def list_event_entries(contact: Contact, query: PageQuery) -> list[HistoryEntry]:
    statement = select_active_events(contact.user_id).where(Event.contact_id == contact.id)
    events, _ = fetch_page(statement, query, [Event.start, Event.id])
    return [
        HistoryEntry(
            kind=HistoryEntryKind.EVENT,
            id=event.id,
            at=event.start,
            title=event.title,
            detail=event.location,
        )
        for event in events
    ]


def list_call_entries(contact: Contact, query: PageQuery) -> list[HistoryEntry]:
    statement = select(Call).where(Call.contact_id == contact.id, Call.is_finished)
    calls, _ = fetch_page(statement, query, [Call.started_at, Call.id])
    return [
        HistoryEntry(
            kind=HistoryEntryKind.CALL,
            id=call.id,
            at=call.started_at,
            title="",
            detail=call.summary,
        )
        for call in calls
    ]


# Each source pages on (time, id), so that one cursor serves them all.
ENTRY_SOURCES = (list_thread_entries, list_event_entries, list_call_entries)


def load_history_page(contact: Contact, query: PageQuery) -> HistoryPage:
    source_query = query.model_copy(update={"limit": query.limit + 1})
    entries = [
        entry for list_entries in ENTRY_SOURCES for entry in list_entries(contact, source_query)
    ]
    entries.sort(key=lambda entry: (entry.at, entry.id), reverse=True)
    items = entries[: query.limit]
    has_more = len(entries) > query.limit
    return HistoryPage(
        items=items, next_cursor=encode_cursor([items[-1].at, items[-1].id]) if has_more else None
    )
