"""Sending a due follow-up. `scheduler` syncs its mailbox first."""

from sqlalchemy import exists

from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.core.clock import get_current_time
from courlis.core.locks import acquire_transaction_lock
from courlis.follow_ups.events import emit_follow_up_changed
from courlis.follow_ups.models import (
    OPEN_STATES,
    DraftAuthor,
    FollowUp,
    FollowUpSettings,
    FollowUpState,
)
from courlis.follow_ups.scheduling import schedule_follow_up
from courlis.follow_ups.stop_rules import apply_stop_rules, lock_follow_ups
from courlis.follow_ups.timing import get_sending_window
from courlis.mail.models import SendState
from courlis.mail.thread_summaries import lock_threads
from courlis.outbound_mail.bodies import build_body_html, build_reply_subject
from courlis.outbound_mail.outgoing_message import OutgoingMessage
from courlis.outbound_mail.queueing import queue_message

HAS_AUTO_SEND = exists().where(
    FollowUpSettings.user_id == FollowUp.user_id, FollowUpSettings.auto_send
)
IS_AUTHORIZED = (FollowUp.state == FollowUpState.APPROVED) | (
    (FollowUp.state == FollowUpState.PENDING) & HAS_AUTO_SEND
)


def can_send(follow_up: FollowUp) -> bool:
    """Return whether the plan, the mailbox and the delivery of the first message allow it."""
    message = follow_up.message
    return (
        has_feature(follow_up.user, Feature.WRITE)
        and message.thread.mailbox.is_active
        and message.send_state in (None, SendState.SENT)
    )


def queue_follow_up(follow_up: FollowUp) -> None:
    source = follow_up.message
    mailbox = source.thread.mailbox
    follow_up.state = FollowUpState.SENT
    follow_up.sent_at = get_current_time()
    outgoing = OutgoingMessage(
        id=follow_up.id,
        mailbox=mailbox,
        to=source.to,
        cc=source.cc,
        subject=build_reply_subject(source.subject),
        body_html=build_body_html(follow_up.draft_body, mailbox.signature),
        source=source,
        includes_quote=not source.encrypted,
        tracked=source.tracked,
        is_ai_written=follow_up.draft_author == DraftAuthor.AI,
    )
    schedule_follow_up(queue_message(outgoing), follow_up.delay_days)


def send_if_still_due(follow_up: FollowUp) -> None:
    """Recheck every rule under the locks, then queue the message."""
    # One at a time for each user, so that two threads cannot both reach the same contact.
    acquire_transaction_lock("follow_ups", follow_up.user_id)
    lock_threads([follow_up.thread_id])
    if not lock_follow_ups(FollowUp.id == follow_up.id, IS_AUTHORIZED):
        return
    apply_stop_rules(follow_up)
    now = get_current_time()
    if follow_up.state not in OPEN_STATES or follow_up.due_at > now:
        return
    window = get_sending_window(follow_up)
    if window.is_open(now):
        queue_follow_up(follow_up)
    else:
        follow_up.due_at = window.get_next_send_time(now)
        emit_follow_up_changed(follow_up)
