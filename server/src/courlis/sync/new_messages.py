"""The features that react to new mail."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from uuid import UUID

from courlis.ai.sentiment import request_analysis
from courlis.follow_ups.stop_rules import apply_stop_rules_for_mail
from courlis.mail.correspondents import record_correspondents, update_bounced_addresses
from courlis.mail.models import Message, Thread
from courlis.mailboxes.models import Mailbox
from courlis.sync.new_mail_alerts import send_new_mail_alerts
from courlis.tracking.scores import recompute_scores


def end_snoozes(threads: Iterable[Thread], new_messages: Sequence[Message]) -> None:
    """Older mail that the backfill adds to a thread does not end its snooze."""
    snoozed_threads = {thread.id: thread for thread in threads if thread.snoozed_until}
    for message in new_messages:
        thread = snoozed_threads.get(message.thread_id)
        if thread and not message.sent_by_user and message.sent_at == thread.last_message_at:
            thread.snoozed_until = None


def handle_new_messages(
    mailbox: Mailbox,
    messages_by_thread: Mapping[Thread, Sequence[Message]],
    new_message_ids: Collection[UUID],
) -> None:
    """Call each feature once for each new message, in chronological order."""
    new_messages = [
        message
        for messages in messages_by_thread.values()
        for message in messages
        if message.id in new_message_ids and not message.is_draft
    ]
    new_messages.sort(key=lambda message: message.sent_at)
    end_snoozes(messages_by_thread.keys(), new_messages)
    send_new_mail_alerts(mailbox, new_messages)
    record_correspondents(mailbox, new_messages)
    update_bounced_addresses(mailbox, new_messages)
    apply_stop_rules_for_mail(mailbox.user_id, new_messages)
    # New mail changes a score only in an exchange in which the user wrote.
    recompute_scores(
        {
            thread.id
            for thread, messages in messages_by_thread.items()
            if len(messages) > 1 and any(message.sent_by_user for message in messages)
        }
    )
    request_analysis(mailbox, new_messages)
