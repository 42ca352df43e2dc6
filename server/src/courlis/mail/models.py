from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship
from typing_extensions import TypedDict

from courlis.auth.models import UserOwnedEntity
from courlis.core.database import Base
from courlis.core.tsvector import TextSearchVector
from courlis.mail.subjects import build_subject_key
from courlis.mailboxes.models import Mailbox


class Participant(TypedDict):
    name: str
    # Lower case.
    address: str


class FolderRole(StrEnum):
    INBOX = "inbox"
    SENT = "sent"
    DRAFTS = "drafts"
    ARCHIVE = "archive"
    SPAM = "spam"
    TRASH = "trash"


class Sentiment(StrEnum):
    POSITIVE = "positive"
    NEUTRAL = "neutral"
    NEGATIVE = "negative"


class MessageKind(StrEnum):
    HUMAN = "human"
    NEWSLETTER = "newsletter"
    # Mail from a program, such as a receipt from a no-reply address.
    NOTIFICATION = "notification"
    AUTO_REPLY = "auto_reply"
    BOUNCE = "bounce"
    DELAY = "delay"
    READ_RECEIPT = "read_receipt"


class SendState(StrEnum):
    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class OperationKind(StrEnum):
    # The value of a flag operation is the name of the Message attribute that it writes.
    UNREAD = "unread"
    STARRED = "starred"
    MOVE = "move"


def build_default_subject_key(context: DefaultExecutionContext) -> str:
    parameters = context.current_parameters or {}
    return build_subject_key(parameters["subject"])


class Folder(UserOwnedEntity):
    __tablename__ = "folders"
    __table_args__ = (UniqueConstraint("mailbox_id", "path"),)

    mailbox_id: Mapped[UUID] = mapped_column(ForeignKey("mailboxes.id", ondelete="CASCADE"))
    path: Mapped[str]
    name: Mapped[str]
    role: Mapped[FolderRole | None]
    # Set on a Gmail label. Its messages are read from All Mail, so it has no UIDs.
    label: Mapped[str | None]
    is_pending_creation: Mapped[bool] = mapped_column(default=False)

    # The provider's state at the last sync.
    uid_validity: Mapped[int | None] = mapped_column(BigInteger)
    uid_next: Mapped[int | None] = mapped_column(BigInteger)
    highest_modseq: Mapped[int | None] = mapped_column(BigInteger)
    message_count: Mapped[int] = mapped_column(default=0)
    # Set when a message was refused by the server, or may have changed during its download.
    needs_full_scan: Mapped[bool] = mapped_column(default=False)


class Thread(UserOwnedEntity):
    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint("intent_score BETWEEN 0 AND 100", name="intent_score_range"),
        Index(None, "user_id", "listed_at", "id"),
        Index(None, "user_id", "correspondent_address"),
    )

    mailbox_id: Mapped[UUID] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), index=True
    )
    subject: Mapped[str]

    # Derived from the thread's messages by `refresh_threads`, so that a list reads one table.
    last_message_at: Mapped[datetime]
    snippet: Mapped[str] = mapped_column(default="")
    # The people other than the user, the main correspondent first.
    participants: Mapped[list[Participant]] = mapped_column(JSONB, default=list)
    correspondent_address: Mapped[str] = mapped_column(
        Computed("left(coalesce(participants -> 0 ->> 'address', ''), 320)", persisted=True)
    )
    message_count: Mapped[int] = mapped_column(default=0)
    unread: Mapped[bool] = mapped_column(default=False)
    starred: Mapped[bool] = mapped_column(default=False)
    has_attachments: Mapped[bool] = mapped_column(default=False)
    is_newsletter: Mapped[bool] = mapped_column(default=False)
    is_last_sent_by_user: Mapped[bool] = mapped_column(default=False)
    folder_ids: Mapped[list[UUID]] = mapped_column(default=list)
    folder_roles: Mapped[list[str]] = mapped_column(default=list)

    # Lists a thread that the user started with tracking in the inbox until it is archived.
    is_kept_in_inbox: Mapped[bool] = mapped_column(default=False)
    snoozed_until: Mapped[datetime | None]
    snooze_ended_at: Mapped[datetime | None]
    # The sort key of lists, so that a thread returns to the top when its snooze ends.
    listed_at: Mapped[datetime] = mapped_column(
        Computed("GREATEST(last_message_at, snooze_ended_at)", persisted=True)
    )
    intent_score: Mapped[int] = mapped_column(default=0)
    sentiment: Mapped[Sentiment | None]

    mailbox: Mapped[Mailbox] = relationship()


class Message(UserOwnedEntity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("mailbox_id", "provider_id"),
        Index(None, "thread_id", "sent_at"),
        Index("ix_messages_sent_by_user", "user_id", "sent_at", postgresql_where="sent_by_user"),
        Index(None, "mailbox_id", "subject_key", "sent_at"),
        Index("ix_messages_sent", "mailbox_id", "sent_at", postgresql_where=text("sent_by_user")),
        Index(
            "ix_messages_outgoing", "mailbox_id", postgresql_where=text("send_state IS NOT NULL")
        ),
        Index("ix_messages_expunged", "mailbox_id", postgresql_where=text("is_expunged")),
        Index("ix_messages_unlinked", "mailbox_id", postgresql_where=text("is_unlinked_reply")),
    )

    mailbox_id: Mapped[UUID] = mapped_column(ForeignKey("mailboxes.id", ondelete="CASCADE"))
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # The message's identity in its mailbox, independent of folder and UID.
    provider_id: Mapped[str]
    # Message-ID values are stored without angle brackets.
    message_id_header: Mapped[str | None]
    # The Message-ID that the provider substituted when it sent the message.
    rewritten_message_id: Mapped[str | None]
    # References followed by In-Reply-To, oldest first.
    reference_ids: Mapped[list[str]] = mapped_column(default=list)
    subject_key: Mapped[str] = mapped_column(default=build_default_subject_key)
    # A reply with no reply headers, whose original has not been found yet.
    is_unlinked_reply: Mapped[bool] = mapped_column(default=False)

    subject: Mapped[str]
    from_address: Mapped[str]
    from_name: Mapped[str] = mapped_column(default="")
    to: Mapped[list[Participant]] = mapped_column(JSONB, default=list)
    cc: Mapped[list[Participant]] = mapped_column(JSONB, default=list)
    bcc: Mapped[list[Participant]] = mapped_column(JSONB, default=list)
    reply_to: Mapped[list[Participant]] = mapped_column(JSONB, default=list)
    sent_at: Mapped[datetime]
    snippet: Mapped[str] = mapped_column(default="")
    body_text: AssociationProxy[str] = association_proxy(
        "body", "text", creator=lambda value: MessageBody(text=value)
    )
    body_html: AssociationProxy[str] = association_proxy(
        "body", "html", creator=lambda value: MessageBody(html=value)
    )

    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.HUMAN)
    # The values of the List-Unsubscribe and List-Unsubscribe-Post headers.
    list_unsubscribe: Mapped[str | None]
    list_unsubscribe_post: Mapped[str | None]
    # The addresses that a bounce or a delay warning is about.
    failed_recipients: Mapped[list[str]] = mapped_column(default=list)
    # False for a bounce whose cause is transient, such as a full mailbox.
    is_permanent_failure: Mapped[bool] = mapped_column(default=False)

    # A draft that another mail client saved at the provider.
    is_draft: Mapped[bool] = mapped_column(default=False)
    # The message had a location and has none now: it was deleted, or a move is being synced.
    is_expunged: Mapped[bool] = mapped_column(default=False)
    sent_by_user: Mapped[bool] = mapped_column(default=False)
    unread: Mapped[bool] = mapped_column(default=False)
    starred: Mapped[bool] = mapped_column(default=False)
    tracked: Mapped[bool] = mapped_column(default=False)
    encrypted: Mapped[bool] = mapped_column(default=False)
    # None unless the message was written in Courlis.
    send_state: Mapped[SendState | None]

    thread: Mapped[Thread] = relationship()
    attachments: Mapped[list["Attachment"]] = relationship(
        back_populates="message",
        order_by="Attachment.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    body: Mapped["MessageBody"] = relationship(cascade="all, delete-orphan", passive_deletes=True)
    search_entry: Mapped["SearchEntry"] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )


class MessageContent(Base):
    """A large part of a message. Sync inserts it before the message, so the check is deferred."""

    __abstract__ = True

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        primary_key=True,
        sort_order=-1,
    )


class MessageBody(MessageContent):
    __tablename__ = "message_bodies"

    text: Mapped[str] = mapped_column(default="")
    # As received. It is sanitised when it is read.
    html: Mapped[str] = mapped_column(default="")


class SearchEntry(MessageContent):
    __tablename__ = "search_entries"
    __table_args__ = (Index(None, "user_id", "search_vector", postgresql_using="gin"),)

    user_id: Mapped[UUID]
    search_vector: Mapped[TextSearchVector] = mapped_column(TSVECTOR)
    # The lexemes in the order of the text, each between spaces. The vector has no positions.
    word_sequence: Mapped[str]
    # One byte for each word of the sequence. Unlike the sequence, it usually fits in the row.
    word_hashes: Mapped[bytes]


class MessageLocation(Base):
    """Where the provider keeps a message. A message can be in several folders."""

    __tablename__ = "message_locations"

    folder_id: Mapped[UUID] = mapped_column(
        ForeignKey("folders.id", ondelete="CASCADE"), primary_key=True
    )
    uid: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    unread: Mapped[bool] = mapped_column(default=False)
    starred: Mapped[bool] = mapped_column(default=False)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # On Gmail, the folders that list this copy in place of `folder_id`.
    label_folder_ids: Mapped[list[UUID]] = mapped_column(default=list)


class ThreadReference(Base):
    """The thread of every Message-ID that a synced message has or cites."""

    __tablename__ = "thread_references"

    mailbox_id: Mapped[UUID] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), primary_key=True
    )
    message_id_header: Mapped[str] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )


class PendingOperation(UserOwnedEntity):
    """A local change that sync has not written to the provider yet."""

    __tablename__ = "pending_operations"
    __table_args__ = (UniqueConstraint("message_id", "kind"),)

    mailbox_id: Mapped[UUID] = mapped_column(
        ForeignKey("mailboxes.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    kind: Mapped[OperationKind]
    # For a move, every folder that must hold the message afterwards.
    folder_ids: Mapped[list[UUID]] = mapped_column(default=list)


class Attachment(UserOwnedEntity):
    """A file of a message. Its bytes are at the provider (`part_number`) or in the file store."""

    __tablename__ = "attachments"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int] = mapped_column(default=0)
    # Empty if the sender gave the part no name.
    name: Mapped[str]
    content_type: Mapped[str]
    size: Mapped[int]
    content_id: Mapped[str | None]
    is_inline: Mapped[bool] = mapped_column(default=False)
    part_number: Mapped[str | None]
    transfer_encoding: Mapped[str | None]
    file_ref: Mapped[str | None]

    message: Mapped[Message] = relationship(back_populates="attachments")
