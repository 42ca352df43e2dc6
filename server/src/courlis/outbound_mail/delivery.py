"""One attempt to hand a queued message to its provider.

`sending` is committed before the provider is contacted, and only a definite refusal queues the
message again. Any other fault ends as `unconfirmed`, so no fault sends a message twice.
"""

import logging

from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.recipients import list_recipient_addresses
from courlis.mail.sent_copies import record_rewritten_message_id
from courlis.mailboxes.credentials import get_graph_access_token, get_smtp_login
from courlis.mailboxes.models import MailboxKind
from courlis.outbound_mail.copies import build_tracked_copy, build_untracked_copy
from courlis.outbound_mail.mime import add_bcc_header, collapse_whitespace
from courlis.outbound_mail.models import Delivery, FailureReason
from courlis.outbound_mail.rules import get_retry_delay
from courlis.outbound_mail.send_states import (
    clear_failure,
    set_failed,
    set_queued,
    set_sending,
    set_sent,
)
from courlis.secure_messages.content import compute_expiry_time, get_owned_secure_message
from courlis.service_interfaces.mail_server import ConnectionStep, MailConnectionError
from courlis.service_interfaces.mail_submission import (
    MessageRefusedError,
    SmtpAuthDisabledError,
    SubmissionResult,
    SubmissionUnconfirmedError,
)
from courlis.service_interfaces.oauth import OAuthProviderName
from courlis.service_interfaces.services import get_services
from courlis.tracking.instrumentation import can_track_recipients

MAX_PROVIDER_REPLY_LENGTH = 300

logger = logging.getLogger(__name__)


def submit_message(delivery: Delivery, raw_message: bytes) -> SubmissionResult:
    mailbox = delivery.message.thread.mailbox
    services = get_services()
    recipients = list_recipient_addresses(delivery.message)
    try:
        with services.smtp_connector.connect(get_smtp_login(mailbox)) as session:
            return session.send_message(mailbox.address, recipients, raw_message)
    except SmtpAuthDisabledError:
        if mailbox.kind != MailboxKind.MICROSOFT:
            raise
    # Graph has no envelope: it reads the Bcc header and removes it.
    raw_message = add_bcc_header(raw_message, delivery.message.bcc)
    api_url = services.oauth_providers[OAuthProviderName.MICROSOFT].endpoints.api_url
    return services.graph_mailer.send_message(api_url, get_graph_access_token(mailbox), raw_message)


def record_failure(delivery: Delivery, reason: FailureReason, is_temporary: bool) -> None:
    retry_delay = get_retry_delay(delivery.attempt_count) if is_temporary else None
    if retry_delay is None:
        set_failed(delivery, reason)
    else:
        delivery.failure_reason = reason
        set_queued(delivery, get_current_time() + retry_delay)


def record_refusal(delivery: Delivery, error: MessageRefusedError) -> None:
    delivery.provider_reply = collapse_whitespace(error.reply)[:MAX_PROVIDER_REPLY_LENGTH]
    delivery.refused_recipients = list(error.refused_recipients)
    if error.refused_recipients:
        record_failure(delivery, FailureReason.RECIPIENTS_REFUSED, error.is_temporary)
    else:
        record_failure(delivery, FailureReason.MESSAGE_REFUSED, error.is_temporary)


def record_success(delivery: Delivery, result: SubmissionResult) -> None:
    delivery.refused_recipients = list(result.refused_recipients)
    if result.rewritten_message_id:
        record_rewritten_message_id(delivery.message, result.rewritten_message_id)
    set_sent(delivery)


def prepare_raw_message(delivery: Delivery) -> bytes:
    message = delivery.message
    message.sent_at = get_current_time()
    if message.encrypted:
        secure_message = get_owned_secure_message(message.user_id, message.id)
        secure_message.expires_at = compute_expiry_time(message.sent_at)
    # A recipient can refuse tracking while the message waits.
    user = message.thread.mailbox.user
    message.tracked &= can_track_recipients(user, list_recipient_addresses(message))
    return build_tracked_copy(delivery) if message.tracked else build_untracked_copy(delivery)


def attempt_submission(delivery: Delivery, raw_message: bytes) -> None:
    try:
        result = submit_message(delivery, raw_message)
    except MailConnectionError as error:
        if error.step in (ConnectionStep.AUTH, ConnectionStep.SMTP):
            set_failed(delivery, FailureReason.AUTH_FAILED)
        else:
            record_failure(delivery, FailureReason.UNREACHABLE, is_temporary=True)
    except MessageRefusedError as error:
        record_refusal(delivery, error)
    except SubmissionUnconfirmedError:
        set_failed(delivery, FailureReason.UNCONFIRMED)
    else:
        record_success(delivery, result)


def attempt_delivery(delivery: Delivery) -> None:
    """Send a due message whose `delivery` the caller has locked. The caller commits the result."""
    mailbox = delivery.message.thread.mailbox
    if not has_feature(mailbox.user, Feature.WRITE):
        set_failed(delivery, FailureReason.PLAN_EXPIRED)
        return
    if not mailbox.is_active:
        set_failed(delivery, FailureReason.MAILBOX_INACTIVE)
        return
    try:
        with db.session.begin_nested():
            raw_message = prepare_raw_message(delivery)
    except Exception:
        # Left queued, the message would fail at every sweep without the user knowing.
        logger.exception("The content of delivery %s could not be built", delivery.id)
        set_failed(delivery, FailureReason.INTERNAL_ERROR)
        return
    clear_failure(delivery)
    set_sending(delivery)
    db.session.commit()
    attempt_submission(delivery, raw_message)
