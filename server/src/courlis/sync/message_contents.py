"""The bodies and search entries of downloaded messages, which need no storage lock."""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete

from courlis.core.bulk_statements import copy_rows, match_any
from courlis.core.database import db
from courlis.mail.message_parsing import index_message
from courlis.mail.models import MessageBody, SearchEntry
from courlis.mailboxes.models import Mailbox
from courlis.sync.downloads import DownloadedMessage


def insert_contents(mailbox: Mailbox, messages: Sequence[DownloadedMessage]) -> dict[int, UUID]:
    """Store each content under a new message id, and return the ids by UID.

    Before the commit, the caller inserts a message with each id or calls `delete_contents`.
    """
    message_ids = {message.uid: uuid4() for message in messages}
    body_rows = [
        {"message_id": message_ids[message.uid], **message.parsed.body._asdict()}
        for message in messages
    ]
    search_rows = (
        {"message_id": message_ids[message.uid], "user_id": mailbox.user_id}
        | index_message(message.parsed)
        for message in messages
    )
    copy_rows(MessageBody, body_rows)
    copy_rows(SearchEntry, search_rows)
    return message_ids


def delete_contents(message_ids: Collection[UUID]) -> None:
    if message_ids:
        for model in (MessageBody, SearchEntry):
            db.session.execute(delete(model).where(match_any(model.message_id, message_ids)))
