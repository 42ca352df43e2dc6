"""Conditions on threads. They hold SQL literals, which a partial index can match."""

from datetime import timedelta

from sqlalchemy import ColumnElement, literal_column, select

from courlis.mail.models import FolderRole, Message, MessageKind, Thread

# An older conversation is over rather than unanswered.
UNANSWERED_MAX_AGE = timedelta(days=30)


def has_folder_role(*roles: FolderRole) -> ColumnElement[bool]:
    return Thread.folder_roles.bool_op("&&")(literal_column(f"'{{{','.join(roles)}}}'"))


IS_DISCARDED = has_folder_role(FolderRole.SPAM, FolderRole.TRASH)
IS_IN_INBOX = has_folder_role(FolderRole.INBOX)
IS_RETAINED = IS_IN_INBOX | ~IS_DISCARDED
# Null when no person wrote in the thread. An out-of-office neither is a reply nor needs one.
IS_LAST_HUMAN_MESSAGE_FROM_USER = (
    select(Message.sent_by_user)
    .where(Message.thread_id == Thread.id, Message.kind == MessageKind.HUMAN)
    .order_by(Message.sent_at.desc())
    .limit(1)
    .correlate(Thread)
    .scalar_subquery()
)
