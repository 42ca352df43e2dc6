from pathlib import Path

from courlis.auth.models import User
from courlis.core.database import db
from dev.seed.account import seed_account
from dev.seed.ai import seed_ai
from dev.seed.calendar import deliver_invitation, seed_calendar
from dev.seed.crm import seed_crm
from dev.seed.follow_ups import seed_follow_ups
from dev.seed.integrations import seed_integrations
from dev.seed.letters import seed_letters
from dev.seed.mail import seed_mailbox
from dev.seed.outbound_mail import seed_outbound_mail
from dev.seed.receptionist import seed_receptionist
from dev.seed.sorting import seed_sorting
from dev.seed.tracking import seed_tracking
from dev.settings import DevSettings

DEMO_EMAIL = "alex@studio-vela.example"


def get_marker_path() -> Path:
    return DevSettings().data_directory / "seeded"


def is_seeded() -> bool:
    return get_marker_path().exists()


def create_demo_account(email: str = DEMO_EMAIL) -> User:
    user = User(email=email, name="Alex Vidal", company="Studio Vela")
    db.session.add(user)
    db.session.commit()
    deliver_invitation(user)
    seed_account(user)
    seed_mailbox(user)
    seed_tracking(user)
    seed_crm(user)
    seed_calendar(user)
    seed_receptionist(user)
    seed_follow_ups(user)
    seed_letters(user)
    seed_integrations(user)
    seed_sorting(user)
    seed_outbound_mail(user)
    seed_ai(user)
    return user


def seed_demo_account() -> None:
    create_demo_account()
    get_marker_path().touch()
