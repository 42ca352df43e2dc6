"""Recognising a downloaded message as one that is already stored."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from courlis.core.bulk_statements import match_any
from courlis.core.database import db
from courlis.mail.models import Folder, FolderRole, Message
from courlis.mail.sent_copies import record_rewritten_message_id
from courlis.mailboxes.models import Mailbox
from courlis.sync.message_contents import StagedMessage

# Messages written in Courlis, by primary key, Message-ID and rewritten Message-ID.
OutgoingMessages = dict[UUID | str | None, Message]


@dataclass(frozen=True)
class MessageCopy(StagedMessage):
    """A downloaded message, with what its mailbox and folders say about it."""

    provider_id: str
    is_draft: bool
    is_in_sent: bool
    sent_by_user: bool


def describe_copy(
    mailbox: Mailbox, message: StagedMessage, folders: Sequence[Folder]
) -> MessageCopy:
    parsed = message.parsed
    roles = {folder.role for folder in folders}
    is_draft = FolderRole.DRAFTS in roles or (message.flags.is_draft and FolderRole.TRASH in roles)
    is_in_sent = FolderRole.SENT in roles
    is_from_user = parsed.columns["from_address"] == mailbox.address
    if is_draft:
        # The message that is later sent can have the same headers and another text.
        provider_id = f"draft:{parsed.content_digest}"
    elif is_from_user and parsed.columns["message_id_header"]:
        # A relay can re-encode the copy that the user addressed to themselves.
        provider_id = parsed.header_digest
    else:
        provider_id = parsed.content_digest
    return MessageCopy(
        uid=message.uid,
        flags=message.flags,
        parsed=parsed,
        new_id=message.new_id,
        provider_id=provider_id,
        is_draft=is_draft,
        is_in_sent=is_in_sent,
        sent_by_user=not is_draft
        and (is_in_sent or (is_from_user and FolderRole.SPAM not in roles)),
    )


def get_claimed_message_id(copy: MessageCopy) -> UUID | None:
    """Recipients see the Courlis id header and could repeat it, so only Sent is trusted."""
    with suppress(ValueError):
        if copy.is_in_sent and copy.parsed.courlis_message_id:
            return UUID(copy.parsed.courlis_message_id)
    return None


def load_outgoing_messages(mailbox: Mailbox, copies: Sequence[MessageCopy]) -> OutgoingMessages:
    """Return the messages written in Courlis that `copies` are or cite."""
    header_ids = {header_id for copy in copies for header_id in copy.parsed.list_header_ids()}
    statement = select(Message).where(
        Message.mailbox_id == mailbox.id,
        Message.send_state.is_not(None),
        match_any(Message.provider_id, header_ids)
        | match_any(Message.rewritten_message_id, header_ids)
        | match_any(Message.id, filter(None, map(get_claimed_message_id, copies))),
    )
    return {
        key: message
        for message in db.session.scalars(statement)
        for key in (message.id, message.provider_id, message.rewritten_message_id)
        if key
    }


def match_outgoing_message(
    copy: MessageCopy, outgoing_messages: OutgoingMessages
) -> Message | None:
    message_id_header = copy.parsed.columns["message_id_header"]
    if message := outgoing_messages.get(get_claimed_message_id(copy)):
        if message_id_header:
            record_rewritten_message_id(message, message_id_header)
        return message
    message = outgoing_messages.get(message_id_header)
    has_same_sender = message and message.from_address == copy.parsed.columns["from_address"]
    return message if copy.is_in_sent or has_same_sender else None


def find_stored_message_ids(
    mailbox: Mailbox, copies: Sequence[MessageCopy], outgoing_messages: OutgoingMessages
) -> dict[str, UUID]:
    """Return the id of the stored message by the `provider_id` of each copy that has one."""
    statement = select(Message.provider_id, Message.id).where(
        Message.mailbox_id == mailbox.id,
        match_any(Message.provider_id, (copy.provider_id for copy in copies)),
    )
    message_ids = {row.provider_id: row.id for row in db.session.execute(statement)}
    for copy in copies:
        if message := match_outgoing_message(copy, outgoing_messages):
            message_ids[copy.provider_id] = message.id
    return message_ids
