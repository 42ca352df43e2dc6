from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import UserOwnedEntity
from courlis.crm.models import Deal, DealStage
from courlis.mailboxes.models import Mailbox


class ProposalKind(StrEnum):
    SEND_EMAIL = "send_email"
    ARCHIVE_THREAD = "archive_thread"
    MOVE_DEAL = "move_deal"


class ProposalState(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"


class ActionProposal(UserOwnedEntity):
    __tablename__ = "action_proposals"

    kind: Mapped[ProposalKind]
    state: Mapped[ProposalState] = mapped_column(default=ProposalState.PENDING)
    # Both are None for a proposal from the chat.
    assistant_token_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assistant_tokens.id", ondelete="SET NULL"), index=True
    )
    assistant_label: Mapped[str | None]
    # The subject of the mail or thread, or the title of the deal.
    subject: Mapped[str]
    # The thread to archive or to reply in.
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )

    mailbox_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), index=True
    )
    to: Mapped[list[str]] = mapped_column(default=list)
    # The whole plain text that is sent, signature included.
    body: Mapped[str] = mapped_column(default="")

    deal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("deals.id", ondelete="CASCADE"), index=True
    )
    stage: Mapped[DealStage | None]

    mailbox: Mapped[Mailbox | None] = relationship(lazy="selectin")
    deal: Mapped[Deal | None] = relationship(lazy="selectin")

    @property
    def from_address(self) -> str | None:
        return self.mailbox.address if self.mailbox else None
