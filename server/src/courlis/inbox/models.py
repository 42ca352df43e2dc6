from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from courlis.auth.models import UserOwnedEntity
from courlis.inbox.views import IS_HOT, VIEW_CONDITIONS, ThreadView
from courlis.mail.models import Thread


class Unsubscription(UserOwnedEntity):
    """A request to leave the mailing list of `sender_address`."""

    __tablename__ = "unsubscriptions"
    __table_args__ = (Index(None, "mailbox_id", "sender_address"),)

    mailbox_id: Mapped[UUID] = mapped_column(ForeignKey("mailboxes.id", ondelete="CASCADE"))
    sender_address: Mapped[str]


# Partial indexes, so that a page of a view costs the same whatever the size of the other views.
INDEXED_CONDITIONS = {
    **{view.value: condition for view, condition in VIEW_CONDITIONS.items()},
    "hot": IS_HOT,
    "unread": Thread.unread.expression,
    "inbox_unread": VIEW_CONDITIONS[ThreadView.INBOX] & Thread.unread,
}

for name, condition in INDEXED_CONDITIONS.items():
    Index(
        f"ix_threads_{name}",
        Thread.user_id,
        Thread.listed_at,
        Thread.id,
        postgresql_where=condition,
    )
