from datetime import date

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from courlis.auth.models import UserOwnedEntity
from courlis.billing.rules import AllowanceKind


class AllowanceUsage(UserOwnedEntity):
    __tablename__ = "allowance_usages"
    __table_args__ = (UniqueConstraint("user_id", "kind", "month"),)

    kind: Mapped[AllowanceKind]
    # The first day of the calendar month, in UTC.
    month: Mapped[date]
    amount: Mapped[int]
