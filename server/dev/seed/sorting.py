"""Stars, snoozes and files some of the demo mail, so that each view has content."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Folder, FolderRole, Thread
from courlis.mail.thread_actions import move_threads, set_threads_starred

FOLDER_NAME = "Accounting"


def load_threads(user: User, *subjects: str) -> Sequence[Thread]:
    statement = select(Thread).where(Thread.user_id == user.id, Thread.subject.in_(subjects))
    return db.session.scalars(statement).all()


def seed_sorting(user: User) -> None:
    set_threads_starred(load_threads(user, "Pitch deck for our seed round", "Bon à tirer"), True)
    move_threads(load_threads(user, "Font licence", "Votre colis a été livré"), FolderRole.ARCHIVE)
    move_threads(load_threads(user, "Votre commande est expédiée"), FolderRole.TRASH)

    filed_threads = load_threads(user, "Virement reçu", "Votre relevé est disponible")
    folder = Folder(
        user_id=user.id,
        mailbox_id=filed_threads[0].mailbox_id,
        path=FOLDER_NAME,
        name=FOLDER_NAME,
        is_pending_creation=True,
    )
    db.session.add(folder)
    db.session.flush()
    move_threads(filed_threads, folder)

    this_morning = get_current_time().astimezone(user.zone_info).replace(hour=8, minute=0)
    for thread in load_threads(user, "Renouvellement de votre bureau"):
        thread.snoozed_until = this_morning + timedelta(days=3)
    db.session.commit()
