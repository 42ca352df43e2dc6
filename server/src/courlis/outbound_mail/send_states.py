"""The transitions of a message's `send_state`. Each one notifies the user's devices."""

from datetime import datetime, timedelta

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import enqueue_after_commit
from courlis.mail.models import SendState
from courlis.mail.thread_summaries import refresh_threads
from courlis.mailboxes.models import MailboxKind
from courlis.outbound_mail.events import emit_outbox_update
from courlis.outbound_mail.models import Delivery, FailureReason

# A message that is still sending after this long lost its worker.
SEND_LEASE_DURATION = timedelta(minutes=10)
# Some providers file their own Sent copy a few seconds after submission.
SENT_COPY_DELAY = timedelta(seconds=10)


def set_send_state(delivery: Delivery, send_state: SendState, due_at: datetime | None) -> None:
    delivery.message.send_state = send_state
    delivery.due_at = due_at
    db.session.flush()
    refresh_threads([delivery.message.thread_id])
    emit_outbox_update(delivery.message)


def set_queued(delivery: Delivery, due_at: datetime) -> None:
    set_send_state(delivery, SendState.QUEUED, due_at)
    if due_at <= get_current_time():
        enqueue_after_commit("send.deliver_message", delivery.id)


def set_sending(delivery: Delivery) -> None:
    delivery.attempt_count += 1
    set_send_state(delivery, SendState.SENDING, get_current_time() + SEND_LEASE_DURATION)


def set_sent(delivery: Delivery) -> None:
    now = get_current_time()
    delivery.failure_reason = FailureReason.PARTLY_REFUSED if delivery.refused_recipients else None
    delivery.message.sent_at = now
    # Google and Microsoft always file their own copy.
    if delivery.message.thread.mailbox.kind == MailboxKind.IMAP:
        delivery.sent_copy_due_at = now + SENT_COPY_DELAY
    set_send_state(delivery, SendState.SENT, None)


def set_failed(delivery: Delivery, reason: FailureReason) -> None:
    delivery.failure_reason = reason
    set_send_state(delivery, SendState.FAILED, None)


def clear_failure(delivery: Delivery) -> None:
    delivery.failure_reason = None
    delivery.provider_reply = ""
    delivery.refused_recipients = []
