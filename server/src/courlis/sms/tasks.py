import logging
from datetime import timedelta

from sqlalchemy import select

from courlis.billing.allowances import consume_allowance, refund_usage
from courlis.billing.rules import AllowanceKind
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.errors import ApiError
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.service_interfaces.services import get_services
from courlis.service_interfaces.sms import SmsError, SmsGateway, TemporarySmsError
from courlis.sms.models import SmsMessage, SmsState
from courlis.sms.opt_outs import is_opted_out

RETRY_DELAY = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def claim_due_sms() -> SmsMessage | None:
    return db.session.scalar(
        select(SmsMessage)
        .where(SmsMessage.state == SmsState.QUEUED, SmsMessage.due_at <= get_current_time())
        .order_by(SmsMessage.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def reserve_send(sms: SmsMessage) -> SmsState:
    """Use one SMS of the allowance and return SENDING, or return the reason not to send."""
    if sms.expires_at <= get_current_time():
        return SmsState.EXPIRED
    if is_opted_out(sms.recipient):
        return SmsState.OPTED_OUT
    try:
        consume_allowance(sms.user, AllowanceKind.SMS)
    except ApiError:
        return SmsState.OVER_ALLOWANCE
    return SmsState.SENDING


def submit_sms(gateway: SmsGateway, sms: SmsMessage) -> None:
    started_at = get_current_time()
    try:
        gateway.send_sms(sms.recipient, sms.text)
        sms.state = SmsState.SENT
    except TemporarySmsError as error:
        logger.warning("SMS %s will be retried: %s", sms.id, error)
        refund_usage(sms.user, AllowanceKind.SMS, 1, started_at)
        sms.state = SmsState.QUEUED
        sms.due_at = started_at + RETRY_DELAY
    except SmsError as error:
        logger.warning("SMS %s failed: %s", sms.id, error)
        refund_usage(sms.user, AllowanceKind.SMS, 1, started_at)
        sms.state = SmsState.FAILED


@celery.task(name="send.send_due_sms")
def send_due_sms() -> None:
    gateway = get_services().sms_gateway
    while gateway and (sms := claim_due_sms()):
        sms.state = reserve_send(sms)
        # Committed first, so that a worker that dies during the request causes no second send.
        db.session.commit()
        if sms.state == SmsState.SENDING:
            submit_sms(gateway, sms)
            db.session.commit()


schedule_periodic_task("send.send_due_sms", timedelta(seconds=30))
