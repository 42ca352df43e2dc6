from courlis.core.clock import get_current_time
from courlis.core.task_queue import enqueue_after_commit
from courlis.mailboxes.models import Mailbox


def request_sync(mailbox: Mailbox) -> None:
    """Sync `mailbox` after the commit. The due time makes the request survive a lost task."""
    mailbox.next_sync_at = get_current_time()
    enqueue_after_commit("sync.sync_mailbox", mailbox.id)
