from datetime import timedelta

from sqlalchemy import select

from courlis.calendars.models import BookingConsent
from courlis.core.database import db
from courlis.core.task_queue import celery, schedule_periodic_task
from courlis.tracking.consents import load_consents, record_consent


@celery.task(name="default.record_booking_consents")
def record_booking_consents() -> None:
    statement = select(BookingConsent).with_for_update(skip_locked=True)
    for consent in db.session.scalars(statement).all():
        # The form does not verify the address, so it never overrides a refusal.
        if not load_consents(consent.user_id, [consent.address]):
            record_consent(consent.user_id, consent.address, True, consent.wording)
        db.session.delete(consent)
    db.session.commit()


schedule_periodic_task("default.record_booking_consents", timedelta(minutes=5))
