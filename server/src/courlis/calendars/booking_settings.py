import re
import secrets

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from courlis.auth.models import User
from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.calendars.models import BookingPage
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.text import fold_text

MAX_SLUG_NAME_LENGTH = 40


def generate_slug(name: str) -> str:
    words = re.findall(r"[a-z0-9]+", fold_text(name)[:MAX_SLUG_NAME_LENGTH])
    return "-".join([*words, secrets.token_hex(3)])


def ensure_booking_page(user: User) -> BookingPage:
    """Return the user's booking settings, which are created with their defaults on first use."""
    statement = select(BookingPage).where(BookingPage.user_id == user.id)
    while (page := db.session.scalar(statement)) is None:
        db.session.execute(
            insert(BookingPage)
            .values(user_id=user.id, slug=generate_slug(user.name))
            .on_conflict_do_nothing()
        )
    return page


def is_page_public(page: BookingPage) -> bool:
    return page.enabled and has_feature(page.user, Feature.WRITE)


def get_public_page(slug: str) -> BookingPage:
    page = db.session.scalar(select(BookingPage).where(BookingPage.slug == slug.lower()))
    if page is None or not is_page_public(page):
        raise NotFoundError("BookingPage")
    return page
