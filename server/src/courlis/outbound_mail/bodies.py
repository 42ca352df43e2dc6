"""The HTML and text of outgoing mail."""

import re
from html import escape

from babel.dates import format_datetime
from selectolax.lexbor import LexborHTMLParser

from courlis.auth.models import User
from courlis.core.errors import InvalidInputError
from courlis.core.i18n import gettext, use_locale
from courlis.mail.models import Message
from courlis.mail.plain_text import convert_html_to_text
from courlis.mail.sanitizing import HtmlLimitError, parse_html, sanitize_document, sanitize_html
from courlis.tracking.restoration import remove_tracking

REPLY_PREFIX_PATTERN = re.compile(r"\s*re\s*:", re.IGNORECASE)
QUOTE_STYLE = "margin:0 0 0 0.8ex;border-left:1px solid #ccc;padding-left:1ex"


def build_reply_subject(subject: str) -> str:
    return subject if REPLY_PREFIX_PATTERN.match(subject) else f"Re: {subject}"


def build_body_html(text: str, signature: str = "") -> str:
    """Return plain `text`, followed by `signature`, as HTML."""
    lines = "\n\n".join(filter(None, [text, signature])).splitlines()
    return "".join(f"<div>{escape(line, quote=False) or '<br>'}</div>" for line in lines)


def sanitize_body_html(html: str) -> str:
    try:
        return sanitize_html(html)
    except HtmlLimitError as error:
        raise InvalidInputError("body_too_complex", str(error)) from error


def convert_to_plain_text(html: str) -> str:
    """Return the text alternative of `html`, with each link's target after its label."""
    document = LexborHTMLParser(html)
    for link in document.css("a[href^=http]"):
        if link.text().strip() != link.attributes["href"]:
            link.insert_after(f" <{link.attributes['href']}>")
    return convert_html_to_text(document.html or "")


def build_source_html(source: Message, keeps_inline_images: bool) -> str:
    if not source.body_html:
        return remove_tracking(source.user_id, build_body_html(source.body_text))
    try:
        document = parse_html(source.body_html)
    except HtmlLimitError:
        return remove_tracking(source.user_id, build_body_html(source.body_text))
    if not keeps_inline_images:
        for image in document.css('img[src^="cid:" i]'):
            image.decompose()
    return remove_tracking(source.user_id, sanitize_document(document))


def build_quote_html(user: User, source: Message, is_forward: bool) -> str:
    """Return the history that follows a reply or a forward. It carries no earlier tracking."""
    values = {
        "sender": f"{source.from_name} <{source.from_address}>".strip(),
        "date": format_datetime(source.sent_at, "d MMM y, HH:mm", user.zone_info, user.locale),
        "subject": source.subject,
        "recipients": ", ".join(participant["address"] for participant in source.to),
    }
    source_html = build_source_html(source, keeps_inline_images=is_forward)
    with use_locale(user.locale):
        if is_forward:
            header = gettext(
                "---------- Forwarded message ----------\n"
                "From: {sender}\nDate: {date}\nSubject: {subject}\nTo: {recipients}"
            )
            return f"<br>{build_body_html(header.format(**values))}<br>{source_html}"
        attribution = build_body_html(gettext("On {date}, {sender} wrote:").format(**values))
    # Most mail clients fold the history that has this class or this blockquote type.
    return (
        f'<br><div class="gmail_quote">{attribution}'
        f'<blockquote type="cite" style="{QUOTE_STYLE}">{source_html}</blockquote></div>'
    )
