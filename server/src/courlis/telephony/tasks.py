import logging
from datetime import timedelta

from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.file_store import read_file
from courlis.core.notifications import NotificationKind
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.service_interfaces.system_mailer import SystemMailError
from courlis.telephony.calls import MAX_CALL_DURATION, announce_call, finish_call
from courlis.telephony.events import NewCallEvent
from courlis.telephony.models import Call
from courlis.telephony.voicemail import send_voicemail_mail, transcribe_voicemail

RETRY_DELAY = timedelta(minutes=5)
# A transferred call can last as long again as its conversation.
ABANDONED_CALL_AGE = 3 * MAX_CALL_DURATION

logger = logging.getLogger(__name__)


def claim_due_voicemail() -> Call | None:
    now = get_current_time()
    statement = select(Call).where(
        Call.voicemail_mail_due_at <= now, Call.user.has(User.deleted_at.is_(None))
    )
    if call := db.session.scalar(statement.with_for_update(skip_locked=True).limit(1)):
        call.voicemail_mail_due_at = now + RETRY_DELAY
    db.session.commit()
    return call


def deliver_voicemail(call: Call) -> None:
    wav = read_file(str(call.voicemail_audio_ref))
    if call.voicemail_transcript is None:
        call.voicemail_transcript = transcribe_voicemail(call, wav)
        emit_after_commit(call.user_id, NewCallEvent(call_id=call.id))
        announce_call(call, NotificationKind.VOICEMAIL)
        db.session.commit()
    send_voicemail_mail(call, wav)
    call.voicemail_mail_due_at = None
    db.session.commit()


@celery.task(name="default.deliver_voicemails")
def deliver_voicemails() -> None:
    while call := claim_due_voicemail():
        try:
            deliver_voicemail(call)
        except SystemMailError as error:
            logger.warning("The voicemail of call %s will be mailed later: %s", call.id, error)


@celery.task(name="default.finish_abandoned_calls")
def finish_abandoned_calls() -> None:
    """Log the calls whose end was never reported, because a process stopped."""
    is_abandoned = ~Call.is_finished & (Call.started_at < get_current_time() - ABANDONED_CALL_AGE)
    for call in db.session.scalars(select(Call).where(is_abandoned)).all():
        finish_call(call)
        db.session.commit()


schedule_periodic_task("default.deliver_voicemails", timedelta(minutes=1))
schedule_periodic_task("default.finish_abandoned_calls", timedelta(minutes=5))
