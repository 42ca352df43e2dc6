"""The two copies of an outgoing message: the recipients' and the one filed in Sent."""

from html import escape

from courlis.mail.models import Attachment
from courlis.outbound_mail.attachments import read_attachment
from courlis.outbound_mail.mime import add_bcc_header, build_raw_message
from courlis.outbound_mail.models import Delivery
from courlis.tracking.instrumentation import add_tracking, create_attachment_link


def build_link_html(attachment: Attachment) -> str:
    url = create_attachment_link(attachment)
    return f'<p><a href="{escape(url)}">{escape(attachment.name)}</a></p>'


def build_untracked_copy(delivery: Delivery) -> bytes:
    files = list(map(read_attachment, delivery.message.attachments))
    return build_raw_message(delivery, delivery.message.body_html, files)


def build_tracked_copy(delivery: Delivery) -> bytes:
    message = delivery.message
    links_html = ""
    files = []
    for attachment in message.attachments:
        if attachment.id in delivery.linked_attachment_ids:
            links_html += build_link_html(attachment)
        else:
            files.append(read_attachment(attachment))
    quote_offset = delivery.authored_html_length
    html = message.body_html[:quote_offset] + links_html + message.body_html[quote_offset:]
    return build_raw_message(delivery, add_tracking(message, html), files)


def build_sent_copy(delivery: Delivery) -> bytes:
    return add_bcc_header(build_untracked_copy(delivery), delivery.message.bcc)
