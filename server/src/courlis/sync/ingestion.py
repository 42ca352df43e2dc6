"""Storing a batch of downloaded messages, in the caller's transaction."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import update

from courlis.core.bulk_statements import copy_rows, insert_rows, match_any
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.header_threading import assign_threads
from courlis.mail.locks import lock_mail_storage
from courlis.mail.models import Attachment, Folder, Message, MessageLocation
from courlis.mail.subject_threading import link_replies_by_subject
from courlis.mail.subjects import build_subject_key, has_reply_prefix
from courlis.mail.thread_summaries import AUTOMATIC_RESPONSE_KINDS, refresh_threads
from courlis.mailboxes.models import Mailbox
from courlis.service_interfaces.imap import ImapSession
from courlis.sync.downloads import download_messages
from courlis.sync.locations import LabelResolver, refresh_messages
from courlis.sync.message_contents import StagedMessage, delete_contents, insert_contents
from courlis.sync.message_identity import (
    MessageCopy,
    OutgoingMessages,
    describe_copy,
    find_stored_message_ids,
    load_outgoing_messages,
)
from courlis.sync.new_messages import handle_new_messages


def get_ordered_sent_time(copy: MessageCopy, outgoing_messages: OutgoingMessages) -> datetime:
    """Date has whole seconds and another clock, but a response follows the message it cites."""
    columns = copy.parsed.columns
    cited_messages = filter(None, map(outgoing_messages.get, columns["reference_ids"]))
    lower_bounds = [message.sent_at + timedelta(milliseconds=1) for message in cited_messages]
    return max([columns["sent_at"], *lower_bounds])


def build_message_row(copy: MessageCopy) -> dict[str, Any]:
    columns = copy.parsed.columns
    is_response = (
        has_reply_prefix(columns["subject"]) or columns["kind"] in AUTOMATIC_RESPONSE_KINDS
    )
    return {
        **columns,
        "provider_id": copy.provider_id,
        "subject_key": build_subject_key(columns["subject"]),
        "is_unlinked_reply": is_response and not columns["reference_ids"] and not copy.is_draft,
        "is_draft": copy.is_draft,
        "sent_by_user": copy.sent_by_user,
        "unread": copy.flags.unread,
        "starred": copy.flags.starred,
        "is_expunged": False,
        "tracked": False,
        "encrypted": False,
        "send_state": None,
        "rewritten_message_id": None,
        "created_at": get_current_time(),
    }


def insert_messages(
    mailbox: Mailbox, copies: Mapping[UUID, MessageCopy], outgoing_messages: OutgoingMessages
) -> set[UUID]:
    """Insert and thread the messages, and return the ids of the threads to refresh."""
    # A draft has a thread of its own, so that it is not shown as part of the exchange.
    header_ids = {
        message_id: [] if copy.is_draft else copy.parsed.list_header_ids()
        for message_id, copy in copies.items()
    }
    assignment = assign_threads(mailbox, header_ids)
    message_rows = [
        {
            **build_message_row(copy),
            "id": message_id,
            "user_id": mailbox.user_id,
            "mailbox_id": mailbox.id,
            "thread_id": assignment.thread_ids_by_message[message_id],
            "sent_at": get_ordered_sent_time(copy, outgoing_messages),
        }
        for message_id, copy in copies.items()
    ]
    attachment_rows = [
        {**attachment, "message_id": message_id, "user_id": mailbox.user_id}
        for message_id, copy in copies.items()
        for attachment in copy.parsed.attachments
    ]
    copy_rows(Message, message_rows)
    insert_rows(Attachment, attachment_rows)
    subject_keys = {row["subject_key"] for row in message_rows}
    return assignment.changed_thread_ids | link_replies_by_subject(mailbox, subject_keys)


def mark_sent_by_user(message_ids: Sequence[UUID]) -> None:
    """A message from an alias is recognised as the user's only when its Sent copy arrives."""
    if message_ids:
        db.session.execute(
            update(Message).where(match_any(Message.id, message_ids)).values(sent_by_user=True)
        )


def ingest_messages(mailbox: Mailbox, folder: Folder, messages: Sequence[StagedMessage]) -> None:
    """Store the new messages and give every message its location. Stored content never changes."""
    if not messages:
        return
    lock_mail_storage(mailbox.id)
    label_resolver = LabelResolver(folder)
    copies = [
        describe_copy(mailbox, message, label_resolver.list_folders(message.flags))
        for message in messages
    ]
    outgoing_messages = load_outgoing_messages(mailbox, copies)
    message_ids = find_stored_message_ids(mailbox, copies, outgoing_messages)
    new_copies: dict[UUID, MessageCopy] = {}
    known_copies = []
    for copy in copies:
        if copy.provider_id in message_ids:
            known_copies.append(copy)
        else:
            message_ids[copy.provider_id] = copy.new_id
            new_copies[copy.new_id] = copy
    delete_contents([copy.new_id for copy in known_copies])
    changed_thread_ids = insert_messages(mailbox, new_copies, outgoing_messages)
    location_rows = [
        {"folder_id": folder.id, "uid": copy.uid, "message_id": message_ids[copy.provider_id]}
        | label_resolver.build_location_state(copy.flags)
        for copy in copies
    ]
    copy_rows(MessageLocation, location_rows)
    messages_by_thread = refresh_threads(changed_thread_ids)
    mark_sent_by_user([message_ids[copy.provider_id] for copy in known_copies if copy.is_in_sent])
    refresh_messages({message_ids[copy.provider_id] for copy in known_copies})
    handle_new_messages(mailbox, messages_by_thread, new_copies.keys())


def ingest_uids(
    session: ImapSession, mailbox: Mailbox, folder: Folder, uids: Sequence[int]
) -> bool:
    """Store `uids` of the selected `folder`, and return whether the server delivered them all."""
    messages: list[StagedMessage] = []
    for chunk in download_messages(session, uids):
        messages += insert_contents(mailbox, chunk)
    ingest_messages(mailbox, folder, messages)
    return len(messages) == len(uids)
