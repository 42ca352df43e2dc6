from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.task_queue import enqueue_after_commit
from courlis.service_interfaces.services import get_services
from courlis.sms.models import SmsMessage, SmsState

MAX_SEND_DELAY = timedelta(hours=12)


def is_sms_available() -> bool:
    return get_services().sms_gateway is not None


def queue_sms(
    user_id: UUID, idempotency_key: str, recipient: str, text: str, due_at: datetime | None = None
) -> None:
    """Send `text` to the E.164 number `recipient`, once for each `idempotency_key`."""
    if not is_sms_available():
        return
    if due_at is None:
        due_at = get_current_time()
        enqueue_after_commit("send.send_due_sms")
    db.session.execute(
        insert(SmsMessage)
        .values(
            user_id=user_id,
            idempotency_key=idempotency_key,
            recipient=recipient,
            text=text,
            due_at=due_at,
            expires_at=due_at + MAX_SEND_DELAY,
        )
        .on_conflict_do_nothing()
    )


def cancel_queued_sms(user_id: UUID, idempotency_key_prefix: str) -> None:
    db.session.execute(
        delete(SmsMessage).where(
            SmsMessage.user_id == user_id,
            SmsMessage.idempotency_key.startswith(idempotency_key_prefix),
            SmsMessage.state == SmsState.QUEUED,
        )
    )
