from datetime import timedelta

from courlis.auth.models import TRIAL_DURATION, DeviceSession, User
from courlis.core.clock import get_current_time
from courlis.core.database import db

TRIAL_AGE = timedelta(days=5)


def seed_account(user: User) -> None:
    user.created_at = get_current_time() - TRIAL_AGE
    user.trial_ends_at = user.created_at + TRIAL_DURATION
    db.session.add(
        DeviceSession(
            user=user, device_id="demo-pixel", device_name="Pixel 9", last_used_at=user.created_at
        )
    )
    db.session.commit()
