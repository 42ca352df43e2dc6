"""Holds one IDLE connection for each mailbox, and requests a sync when its inbox changes."""

import logging
from threading import Event, Thread
from uuid import UUID

from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from courlis.core.database import db
from courlis.mailboxes.models import Mailbox, MailboxStatus
from courlis.mailboxes.sync_requests import request_sync
from courlis.service_interfaces.imap import INBOX_PATH
from courlis.service_interfaces.mail_server import MailConnectionError
from courlis.sync.mailbox_state import (
    SyncCancelledError,
    lock_syncable_mailbox,
    select_syncable_mailboxes,
)
from courlis.sync.mailbox_sync import connect_to_mailbox

REFRESH_INTERVAL_SECONDS = 2
# After a restart, hundreds of simultaneous TLS handshakes would exceed the login timeout.
MAX_STARTS_PER_REFRESH = 50
STOP_CHECK_INTERVAL_SECONDS = 5
MIN_RECONNECT_SECONDS = 1
MAX_RECONNECT_SECONDS = 900

logger = logging.getLogger(__name__)


class InboxWatcher(Thread):
    """It blocks on its socket and holds no database connection while it waits."""

    def __init__(self, app: Flask, mailbox_id: UUID) -> None:
        super().__init__(daemon=True)
        self.app = app
        self.mailbox_id = mailbox_id
        self.stop_event = Event()
        self.reconnect_seconds = MIN_RECONNECT_SECONDS

    def run(self) -> None:
        while not self.stop_event.is_set():
            try:
                with self.app.app_context():
                    self.watch_inbox()
                self.reconnect_seconds = MAX_RECONNECT_SECONDS
            except (MailConnectionError, SyncCancelledError, SQLAlchemyError) as error:
                logger.warning(
                    "IDLE on mailbox %s raised %s", self.mailbox_id, type(error).__name__
                )
            self.stop_event.wait(self.reconnect_seconds)
            self.reconnect_seconds = min(self.reconnect_seconds * 2, MAX_RECONNECT_SECONDS)

    def watch_inbox(self) -> None:
        """Return when the watcher is stopped, or at once if the server lacks IDLE."""
        with connect_to_mailbox(lock_syncable_mailbox(self.mailbox_id)) as session:
            session.select_folder(INBOX_PATH)
            for has_changed in session.watch_folder(STOP_CHECK_INTERVAL_SECONDS):
                if self.stop_event.is_set():
                    return
                if has_changed:
                    request_sync(lock_syncable_mailbox(self.mailbox_id))
                    db.session.commit()
                else:
                    self.reconnect_seconds = MIN_RECONNECT_SECONDS


def load_watched_mailbox_ids(app: Flask) -> set[UUID]:
    """A failing mailbox is left to the sync's backoff."""
    statement = select_syncable_mailboxes().where(
        Mailbox.failing_since.is_(None), Mailbox.status != MailboxStatus.AUTH_ERROR
    )
    with app.app_context():
        return set(db.session.scalars(statement.with_only_columns(Mailbox.id)))


def watch_mailboxes(app: Flask, stop_event: Event) -> None:
    """Keep one InboxWatcher running for each working mailbox until `stop_event` is set."""
    watchers: dict[UUID, InboxWatcher] = {}
    while not stop_event.is_set():
        try:
            mailbox_ids = load_watched_mailbox_ids(app)
        except SQLAlchemyError as error:
            logger.warning("Listing the mailboxes to watch raised %s", type(error).__name__)
            mailbox_ids = set(watchers)
        for mailbox_id in watchers.keys() - mailbox_ids:
            watchers.pop(mailbox_id).stop_event.set()
        watched_ids = {mailbox_id for mailbox_id, watcher in watchers.items() if watcher.is_alive()}
        for mailbox_id in list(mailbox_ids - watched_ids)[:MAX_STARTS_PER_REFRESH]:
            watchers[mailbox_id] = InboxWatcher(app, mailbox_id)
            watchers[mailbox_id].start()
        stop_event.wait(REFRESH_INTERVAL_SECONDS)
    for watcher in watchers.values():
        watcher.stop_event.set()
