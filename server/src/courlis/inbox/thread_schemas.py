from datetime import datetime
from uuid import UUID

from pydantic import Field

from courlis.core.pagination import Page, PageQuery
from courlis.core.schemas import ApiModel, RequestModel, ShortText
from courlis.crm.schemas import ContactSummary, DealResponse
from courlis.follow_ups.schemas import FollowUpResponse
from courlis.inbox.views import ThreadFilter, ThreadView
from courlis.mail.models import FolderRole, MessageKind, Participant, SendState, Sentiment
from courlis.tracking.schemas import (
    ScoreComponentResponse,
    TrackingCountsResponse,
    TrackingEventResponse,
)


class ThreadScopeQuery(RequestModel):
    view: ThreadView | None = Field(
        default=None, description="Defaults to `all` with `q` or `folderId`, else to `inbox`."
    )
    mailbox_id: UUID | None = None
    folder_id: UUID | None = None


class ThreadListQuery(ThreadScopeQuery, PageQuery):
    filter: ThreadFilter | None = None
    q: ShortText | None = Field(
        default=None,
        description='Words, "phrases", `from:`, `to:`, `subject:`, `has:attachment`, `is:unread` '
        "and `is:starred`.",
    )


class ThreadFields(ApiModel):
    id: UUID
    mailbox_id: UUID
    subject: str
    snippet: str
    participants: list[Participant]
    last_message_at: datetime
    message_count: int
    unread: bool
    starred: bool
    has_attachments: bool
    is_newsletter: bool
    is_last_sent_by_user: bool
    folder_ids: list[UUID]
    folder_roles: list[FolderRole]
    snoozed_until: datetime | None
    snooze_ended_at: datetime | None
    intent_score: int
    sentiment: Sentiment | None


class SearchMatch(ApiModel):
    excerpt: str | None = Field(description="The passage of a body that matches.")
    words: list[str] = Field(description="The words to highlight, spelled as in the thread.")


class ThreadListItem(ThreadFields):
    tracking_counts: TrackingCountsResponse
    search_match: SearchMatch | None
    follow_up_due_at: datetime | None


class ThreadPage(Page[ThreadListItem]):
    pass


class ThreadCounts(ApiModel):
    """The number of threads under each filter. Counting stops at 100."""

    unread: int
    hot: int
    awaiting_reply: int
    needs_reply: int
    unread_newsletters: int


class MessageAttachment(ApiModel):
    id: UUID
    name: str
    content_type: str
    size: int
    is_inline: bool


class BodyPresentation(ApiModel):
    reply_html: str | None = Field(description="`bodyHtml` without its quoted history, if any.")
    is_designed: bool = Field(description="The body has its own colours or layout.")
    style_sheet: str
    has_remote_images: bool
    inline_image_ids: list[UUID] = Field(description="The attachments that the body displays.")
    is_simplified: bool = Field(description="The HTML exceeded a limit, so the text replaces it.")


class ThreadMessage(ApiModel):
    """The bodies and `presentation` are null for the older messages of a long thread."""

    id: UUID
    thread_id: UUID
    subject: str
    from_address: str = Field(serialization_alias="from", validation_alias="from")
    from_name: str
    to: list[str]
    cc: list[str]
    bcc: list[str]
    reply_to: list[str]
    recipient_names: dict[str, str] = Field(description="Display names by address.")
    sent_at: datetime
    snippet: str
    kind: MessageKind
    sent_by_user: bool
    unread: bool
    tracked: bool
    encrypted: bool
    send_state: SendState | None
    attachments: list[MessageAttachment]
    body_html: str | None = Field(description="Sanitised.")
    body_text: str | None
    presentation: BodyPresentation | None


class ThreadSubscription(ApiModel):
    """The mailing list that sent the thread's last message."""

    message_id: UUID
    is_unsubscribed: bool


class ThreadDetail(ThreadFields):
    messages: list[ThreadMessage]
    tracking_events: list[TrackingEventResponse]
    score_breakdown: list[ScoreComponentResponse]
    subscription: ThreadSubscription | None
    contact_id: UUID | None
    contact: ContactSummary | None
    deal: DealResponse | None
    follow_up: FollowUpResponse | None


class UnsubscribeResult(ApiModel):
    web_url: str | None = Field(description="The page on which the user must finish, if any.")


class InlineImage(ApiModel):
    source: str = Field(description="The `src` attribute in `bodyHtml` that `dataUrl` replaces.")
    data_url: str


class InlineImageList(ApiModel):
    items: list[InlineImage]
