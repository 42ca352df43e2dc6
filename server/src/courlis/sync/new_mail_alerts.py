from collections.abc import Sequence
from datetime import timedelta

from courlis.core.clock import get_current_time
from courlis.core.notifications import NotificationKind, notify_user
from courlis.mail.models import FolderRole, Message, MessageKind
from courlis.mailboxes.models import Mailbox

MAX_MESSAGE_AGE = timedelta(days=1)


def is_unread_personal_mail(message: Message) -> bool:
    return (
        message.kind == MessageKind.HUMAN
        and message.unread
        and not message.sent_by_user
        and FolderRole.INBOX in message.thread.folder_roles
    )


def send_new_mail_alerts(mailbox: Mailbox, new_messages: Sequence[Message]) -> None:
    """Alert once per thread. Backfilled mail predates the mailbox, so it alerts nobody."""
    if mailbox.last_sync_at is None:
        return
    # A Date header has no fraction of a second.
    connected_at = mailbox.created_at.replace(microsecond=0)
    earliest_sent_at = max(connected_at, get_current_time() - MAX_MESSAGE_AGE)
    latest_messages = {
        message.thread_id: message
        for message in new_messages
        if message.sent_at >= earliest_sent_at and is_unread_personal_mail(message)
    }
    for thread_id, message in latest_messages.items():
        notify_user(
            mailbox.user_id,
            NotificationKind.NEW_MAIL,
            thread_id,
            path=f"threads/{thread_id}",
            name=message.from_name or message.from_address,
            subject=message.subject,
        )
