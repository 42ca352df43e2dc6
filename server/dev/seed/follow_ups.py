from datetime import timedelta

from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.follow_ups.models import FollowUp, FollowUpState
from courlis.follow_ups.rules import MIN_GAP
from courlis.follow_ups.scheduling import schedule_thread_follow_up
from courlis.mail.models import Thread


def schedule_for_subject(user: User, subject: str) -> FollowUp:
    thread = db.session.scalars(select(Thread).filter_by(user_id=user.id, subject=subject)).one()
    return schedule_thread_follow_up(thread, MIN_GAP.days)


def seed_follow_ups(user: User) -> None:
    schedule_for_subject(user, "Packaging photos").due_at = get_current_time() - timedelta(days=1)
    schedule_for_subject(user, "Revised budget")
    schedule_for_subject(user, "Book cover series")
    schedule_for_subject(user, "Atelier d’équipe").state = FollowUpState.APPROVED
    db.session.commit()
