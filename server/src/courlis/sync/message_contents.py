"""The bodies and search entries of downloaded messages, which need no storage lock."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from sqlalchemy import delete

from courlis.core.bulk_statements import copy_rows, match_any
from courlis.core.database import db
from courlis.mail.message_bodies import BodyContent
from courlis.mail.message_parsing import index_message
from courlis.mail.models import MessageBody, SearchEntry
from courlis.mailboxes.models import Mailbox
from courlis.sync.downloads import DownloadedMessage

EMPTY_BODY = BodyContent(text="", html="")


@dataclass(frozen=True)
class StagedMessage(DownloadedMessage):
    """A message whose contents are stored under `new_id`, and whose body has left memory."""

    new_id: UUID


def insert_contents(mailbox: Mailbox, messages: Sequence[DownloadedMessage]) -> list[StagedMessage]:
    """Before the commit, the caller passes the result to `ingest_messages`."""
    messages_by_id = {uuid4(): message for message in messages}
    body_rows = [
        {"message_id": new_id, **message.parsed.body._asdict()}
        for new_id, message in messages_by_id.items()
    ]
    search_rows = [
        {"message_id": new_id, "user_id": mailbox.user_id, **index_message(message.parsed)}
        for new_id, message in messages_by_id.items()
    ]
    copy_rows(MessageBody, body_rows)
    copy_rows(SearchEntry, search_rows)
    return [
        StagedMessage(message.uid, message.flags, replace(message.parsed, body=EMPTY_BODY), new_id)
        for new_id, message in messages_by_id.items()
    ]


def delete_contents(message_ids: Collection[UUID]) -> None:
    if message_ids:
        for model in (MessageBody, SearchEntry):
            db.session.execute(delete(model).where(match_any(model.message_id, message_ids)))
