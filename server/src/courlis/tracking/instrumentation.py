"""Adding tracked URLs to outgoing HTML."""

import re
from collections.abc import Iterable
from uuid import UUID

from flask import render_template
from selectolax.lexbor import LexborHTMLParser
from sqlalchemy import select

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.i18n import use_locale
from courlis.core.page_rendering import build_public_url
from courlis.mail.models import Attachment, Message
from courlis.tracking.consents import check_recipients
from courlis.tracking.models import TrackedLink, TrackedMessage, TrackingEventKind, generate_token

PIXEL_PATH = "/t/o/"
LINK_PATH = "/t/c/"
ATTACHMENT_PATH = "/t/f/"
CONSENT_PATH = "/t/p/"
TOKEN_PATTERN = "([0-9a-f]{32})"
MAX_LABEL_LENGTH = 80

# Links in quoted history belong to other people's mail and stay as they are.
OWN_LINK_SELECTOR = "a[href]:not(blockquote a)"


def can_track_recipients(user: User, addresses: Iterable[str]) -> bool:
    return check_recipients(user, addresses).can_track


class MessageLinks:
    """The tracked links of one message. A repeated send reuses their tokens."""

    def __init__(self, message: Message) -> None:
        self.message = message
        links = db.session.scalars(select(TrackedLink).where(TrackedLink.message_id == message.id))
        self.tokens = {
            (link.kind, link.target_url, link.attachment_id): link.token for link in links
        }

    def ensure_token(
        self,
        kind: TrackingEventKind,
        label: str = "",
        target_url: str = "",
        attachment_id: UUID | None = None,
    ) -> str:
        key = (kind, target_url, attachment_id)
        if key not in self.tokens:
            self.tokens[key] = generate_token()
            link = TrackedLink(
                user_id=self.message.user_id,
                message_id=self.message.id,
                kind=kind,
                token=self.tokens[key],
                label=" ".join(label.split())[:MAX_LABEL_LENGTH],
                target_url=target_url,
                attachment_id=attachment_id,
            )
            db.session.add(link)
        return self.tokens[key]


def create_attachment_link(attachment: Attachment) -> str:
    """Return the URL of the public page of `attachment`, whose bytes are in the file store."""
    db.session.flush()
    token = MessageLinks(attachment.message).ensure_token(
        TrackingEventKind.ATTACHMENT_VIEW, attachment.name, attachment_id=attachment.id
    )
    return build_public_url(ATTACHMENT_PATH + token)


def is_trackable_url(url: str) -> bool:
    return url.lower().startswith(("http://", "https://")) and not url.startswith(
        build_public_url("/t/")
    )


def rewrite_links(links: MessageLinks, html: str) -> str:
    document = LexborHTMLParser(html)
    for anchor in document.css(OWN_LINK_SELECTOR):
        # Browsers ignore tabs and line breaks in a URL; a Location header cannot hold them.
        url = re.sub(r"[\t\r\n]", "", anchor.attrs["href"] or "").strip()
        if is_trackable_url(url):
            token = links.ensure_token(TrackingEventKind.CLICK, anchor.text().strip() or url, url)
            anchor.attrs["href"] = build_public_url(LINK_PATH + token)
    return (document.body.inner_html if document.body else None) or ""


def add_tracking(message: Message, html: str) -> str:
    """Return `html` with rewritten links, the consent line and the pixel. Commit before sending."""
    tracked_message = db.session.scalar(
        select(TrackedMessage).where(TrackedMessage.message_id == message.id)
    ) or TrackedMessage(user_id=message.user_id, message_id=message.id)
    tracked_message.instrumented_at = get_current_time()
    db.session.add(tracked_message)
    db.session.flush()
    links = MessageLinks(message)
    with use_locale(tracked_message.user.locale):
        footer = render_template(
            "tracking/mail_footer.html",
            consent_url=build_public_url(CONSENT_PATH + tracked_message.consent_token),
            pixel_url=build_public_url(
                f"{PIXEL_PATH}{links.ensure_token(TrackingEventKind.OPEN)}.gif"
            ),
        )
    return rewrite_links(links, html) + footer
