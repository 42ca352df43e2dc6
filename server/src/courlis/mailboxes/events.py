from uuid import UUID

from courlis.core.realtime import RealtimeEvent, emit_after_commit
from courlis.mailboxes.models import Mailbox, MailboxStatus


class SyncProgressEvent(RealtimeEvent):
    """The status or the initial sync's progress of a mailbox changed."""

    event_name = "sync:progress"

    mailbox_id: UUID
    status: MailboxStatus
    synced_message_count: int
    total_message_count: int


def emit_sync_progress(mailbox: Mailbox) -> None:
    event = SyncProgressEvent(
        mailbox_id=mailbox.id,
        status=mailbox.status,
        synced_message_count=mailbox.synced_message_count,
        total_message_count=mailbox.total_message_count,
    )
    emit_after_commit(mailbox.user_id, event)
