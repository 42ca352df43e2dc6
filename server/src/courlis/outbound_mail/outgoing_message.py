"""The description of a message to send, which every feature that sends mail builds."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from courlis.mail.models import Message, Participant
from courlis.mailboxes.models import Mailbox
from courlis.outbound_mail.rules import MIN_FOLLOW_UP_DELAY_DAYS


@dataclass(frozen=True)
class OutgoingAttachment:
    name: str
    content_type: str
    content: bytes = field(repr=False)
    # A tracked message carries a link in place of the file.
    is_link: bool = False
    # Set for an image that the body shows.
    content_id: str | None = None


@dataclass(frozen=True)
class CalendarPart:
    # An iTIP method, such as REQUEST or CANCEL.
    method: str
    content: str


@dataclass(frozen=True, kw_only=True, repr=False)
class OutgoingMessage:
    id: UUID = field(default_factory=uuid4)
    mailbox: Mailbox
    to: Sequence[Participant]
    cc: Sequence[Participant] = ()
    bcc: Sequence[Participant] = ()
    subject: str
    body_html: str
    attachments: Sequence[OutgoingAttachment] = ()
    calendar_part: CalendarPart | None = None
    # The message that this one answers or forwards.
    source: Message | None = None
    is_forward: bool = False
    includes_quote: bool = True
    tracked: bool = False
    # These two are only stored, so that a withdrawn message's draft keeps them.
    schedule_follow_up: bool = False
    follow_up_delay_days: int = MIN_FOLLOW_UP_DELAY_DAYS
    pin: str | None = None
    is_ai_written: bool = False
    send_at: datetime | None = None
    # How long a message without `send_at` is held, so that the user can undo the send.
    undo_delay: timedelta = timedelta(0)
