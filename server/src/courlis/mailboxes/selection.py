"""Which of a user's mailboxes are active, and which one is primary."""

from collections.abc import Sequence

from sqlalchemy import Select, select

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.billing.entitlements import PlanLimitError, has_feature, require_feature
from courlis.billing.rules import PLAN_LIMITS, Feature
from courlis.core.database import db
from courlis.mailboxes.models import Mailbox


def select_mailboxes(user: User) -> Select[Mailbox]:
    return (
        select(Mailbox)
        .where(Mailbox.user_id == user.id, ~Mailbox.is_removed)
        .order_by(Mailbox.is_active.desc(), Mailbox.is_primary.desc(), Mailbox.created_at)
    )


def list_user_mailboxes(user: User) -> Sequence[Mailbox]:
    """Return the active mailboxes first, and among them the primary one, then the oldest."""
    return db.session.scalars(select_mailboxes(user)).all()


def find_primary_mailbox(user: User) -> Mailbox | None:
    return db.session.scalar(select_mailboxes(user).where(Mailbox.is_active).limit(1))


def set_primary_mailbox(user: User, primary_mailbox: Mailbox | None) -> None:
    for mailbox in list_user_mailboxes(user):
        mailbox.is_primary = mailbox is primary_mailbox


def ensure_primary_mailbox(user: User) -> None:
    set_primary_mailbox(user, find_primary_mailbox(user))


def require_mailbox_capacity(user: User) -> None:
    """Raise a 403 unless the plan allows one more active mailbox. It locks `user` until commit."""
    require_feature(user, Feature.WRITE)
    lock_user(user)
    max_count = PLAN_LIMITS[user.plan].mailbox_count
    if sum(mailbox.is_active for mailbox in list_user_mailboxes(user)) >= max_count:
        raise PlanLimitError("mailboxes", f"plan {user.plan} allows {max_count} active mailboxes")


def deactivate_excess_mailboxes(user: User) -> None:
    """Apply a smaller plan's limit. An expired account keeps reading all its mailboxes."""
    if not has_feature(user, Feature.WRITE):
        return
    lock_user(user)
    for mailbox in list_user_mailboxes(user)[PLAN_LIMITS[user.plan].mailbox_count :]:
        mailbox.is_active = False
