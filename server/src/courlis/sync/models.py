from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from courlis.core.database import Entity


class BackfillBatch(Entity):
    """UIDs still to download. The transaction that stores their messages deletes the row."""

    __tablename__ = "backfill_batches"

    mailbox_id: Mapped[UUID] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), index=True
    )
    folder_id: Mapped[UUID] = mapped_column(
        ForeignKey("folders.id", ondelete="CASCADE"), index=True
    )
    # The index within the folder, newest first, so that recent mail of every folder comes first.
    position: Mapped[int]
    uids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
