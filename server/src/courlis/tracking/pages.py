"""The pixel, the link redirect and the page of a tracked attachment."""

from base64 import b64decode

from flask import Blueprint, redirect, request, send_file
from sqlalchemy import select
from werkzeug import Response

from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.file_store import open_file
from courlis.core.page_rendering import render_page
from courlis.core.rate_limits import limiter
from courlis.mail.models import Attachment
from courlis.tracking.instrumentation import ATTACHMENT_PATH, LINK_PATH, PIXEL_PATH
from courlis.tracking.models import TrackedLink, TrackingEventKind
from courlis.tracking.request_log import store_request

TRANSPARENT_GIF = b64decode("R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7")
# Types that a browser displays without running anything in our origin.
VIEWABLE_CONTENT_TYPES = {"application/pdf", "image/gif", "image/jpeg", "image/png", "image/webp"}
VIEWER_POLICY = "default-src 'none'; img-src 'self'; object-src 'self'; style-src 'unsafe-inline'"

blueprint = Blueprint(
    "tracking_pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/t/static",
)


def get_link(token: str, kind: TrackingEventKind) -> TrackedLink:
    link = db.session.scalar(
        select(TrackedLink).where(TrackedLink.token == token, TrackedLink.kind == kind)
    )
    if link is None or link.user.deleted_at:
        raise NotFoundError("TrackedLink")
    return link


def get_linked_attachment(token: str) -> tuple[Attachment, str]:
    """Return the attachment of `token` and its file reference."""
    attachment = get_link(token, TrackingEventKind.ATTACHMENT_VIEW).attachment
    if attachment is None or attachment.file_ref is None:
        raise NotFoundError("Attachment")
    return attachment, attachment.file_ref


@blueprint.get(f"{PIXEL_PATH}<token>.gif")
@limiter.exempt
def serve_pixel(token: str) -> Response:
    """Return the same image for any token. Image proxies share addresses, so there is no limit."""
    store_request(token, TrackingEventKind.OPEN)
    db.session.commit()
    return Response(TRANSPARENT_GIF, mimetype="image/gif")


@blueprint.get(f"{LINK_PATH}<token>")
@limiter.limit("600 per minute")
def redirect_to_target(token: str) -> Response:
    link = get_link(token, TrackingEventKind.CLICK)
    store_request(token, link.kind)
    db.session.commit()
    return redirect(link.target_url)


@blueprint.get(f"{ATTACHMENT_PATH}<token>")
@limiter.limit("120 per minute")
def show_attachment(token: str) -> Response:
    attachment, _file_ref = get_linked_attachment(token)
    store_request(token, TrackingEventKind.ATTACHMENT_VIEW)
    db.session.commit()
    return render_page(
        "tracking/attachment.html",
        token=token,
        attachment=attachment,
        is_viewable=attachment.content_type in VIEWABLE_CONTENT_TYPES,
    )


@blueprint.get(f"{ATTACHMENT_PATH}<token>/content")
@limiter.limit("60 per minute")
def send_attachment(token: str) -> Response:
    attachment, file_ref = get_linked_attachment(token)
    is_inline = attachment.content_type in VIEWABLE_CONTENT_TYPES and "download" not in request.args
    response = send_file(
        open_file(file_ref),
        mimetype=attachment.content_type if is_inline else "application/octet-stream",
        as_attachment=not is_inline,
        download_name=" ".join(attachment.name.split()),
    )
    response.headers["Content-Security-Policy"] = VIEWER_POLICY
    return response
