from datetime import date, datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import Plan, User, UserOwnedEntity
from courlis.billing.rules import AllowanceKind
from courlis.service_interfaces.stores import StoreName


class AllowanceUsage(UserOwnedEntity):
    __tablename__ = "allowance_usages"
    __table_args__ = (UniqueConstraint("user_id", "kind", "month"),)

    kind: Mapped[AllowanceKind]
    # The first day of the calendar month, in UTC.
    month: Mapped[date]
    amount: Mapped[int]


class Subscription(UserOwnedEntity):
    """The latest verified state of a store subscription. Its id derives from the store's own."""

    __tablename__ = "subscriptions"

    store: Mapped[StoreName]
    plan: Mapped[Plan]
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    grace_until: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=True)
    is_revoked: Mapped[bool]
    # Set permanently when a change of plan on Google Play issues a new purchase token.
    is_replaced: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()

    @property
    def paid_until(self) -> datetime:
        return max(self.expires_at, self.grace_until or self.expires_at)
