"""Which threads each view and filter lists.

The conditions hold SQL literals, because a bound parameter cannot match a partial index.
"""

from enum import StrEnum

from sqlalchemy import ColumnElement, literal_column

from courlis.core.clock import get_current_time
from courlis.mail.models import FolderRole, Thread
from courlis.mail.thread_conditions import (
    IS_IN_INBOX,
    IS_LAST_HUMAN_MESSAGE_FROM_USER,
    IS_RETAINED,
    UNANSWERED_MAX_AGE,
    has_folder_role,
)
from courlis.tracking.score_rules import HOT_SCORE_THRESHOLD


class ThreadView(StrEnum):
    INBOX = "inbox"
    NEWSLETTERS = "newsletters"
    STARRED = "starred"
    SNOOZED = "snoozed"
    SENT = "sent"
    ARCHIVE = "archive"
    ALL = "all"
    SPAM = "spam"
    TRASH = "trash"


class ThreadFilter(StrEnum):
    UNREAD = "unread"
    HOT = "hot"
    AWAITING_REPLY = "awaitingReply"
    NEEDS_REPLY = "needsReply"


IS_SNOOZED = Thread.snoozed_until.is_not(None)
IS_HOT = Thread.intent_score >= literal_column(str(HOT_SCORE_THRESHOLD))

# ThreadView.ALL has no condition.
VIEW_CONDITIONS: dict[ThreadView, ColumnElement[bool]] = {
    ThreadView.INBOX: IS_IN_INBOX & ~IS_SNOOZED & ~Thread.is_newsletter,
    ThreadView.NEWSLETTERS: IS_IN_INBOX & ~IS_SNOOZED & Thread.is_newsletter,
    ThreadView.STARRED: IS_RETAINED & Thread.starred,
    ThreadView.SNOOZED: IS_SNOOZED,
    ThreadView.SENT: has_folder_role(FolderRole.SENT),
    ThreadView.ARCHIVE: has_folder_role(FolderRole.ARCHIVE) & ~IS_IN_INBOX,
    ThreadView.SPAM: has_folder_role(FolderRole.SPAM),
    ThreadView.TRASH: has_folder_role(FolderRole.TRASH),
}


def build_filter_condition(thread_filter: ThreadFilter) -> ColumnElement[bool]:
    is_recent = Thread.listed_at > get_current_time() - UNANSWERED_MAX_AGE
    match thread_filter:
        case ThreadFilter.UNREAD:
            return Thread.unread.expression
        case ThreadFilter.HOT:
            return IS_HOT
        case ThreadFilter.AWAITING_REPLY:
            return is_recent & IS_LAST_HUMAN_MESSAGE_FROM_USER.is_(True)
        case ThreadFilter.NEEDS_REPLY:
            return is_recent & IS_LAST_HUMAN_MESSAGE_FROM_USER.is_(False)
