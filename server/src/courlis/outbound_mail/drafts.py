"""Drafts that are kept on the server. A draft has the id of the message that it becomes."""

from uuid import UUID, uuid4

from courlis.core.database import db
from courlis.outbound_mail.attachments import create_upload, delete_upload
from courlis.outbound_mail.bodies import sanitize_body_html
from courlis.outbound_mail.mime import collapse_whitespace
from courlis.outbound_mail.models import Draft
from courlis.outbound_mail.outgoing_message import OutgoingMessage


def save_draft(outgoing: OutgoingMessage, encrypted: bool = False) -> Draft:
    user_id = outgoing.mailbox.user_id
    draft = Draft(
        id=outgoing.id,
        user_id=user_id,
        mailbox_id=outgoing.mailbox.id,
        source=outgoing.source,
        is_forward=outgoing.is_forward,
        includes_quote=outgoing.includes_quote,
        to=list(outgoing.to),
        cc=list(outgoing.cc),
        bcc=list(outgoing.bcc),
        subject=collapse_whitespace(outgoing.subject),
        body_html=sanitize_body_html(outgoing.body_html),
        tracked=outgoing.tracked,
        schedule_follow_up=outgoing.schedule_follow_up,
        follow_up_delay_days=outgoing.follow_up_delay_days,
        encrypted=encrypted,
        # Inline images belong to the forwarded message, from which they are read again.
        attachments=[
            create_upload(user_id, uuid4(), attachment)
            for attachment in outgoing.attachments
            if attachment.content_id is None
        ],
    )
    db.session.add(draft)
    db.session.flush()
    return draft


def discard_draft(user_id: UUID, draft_id: UUID) -> None:
    """Delete a draft with its files. A missing draft is not an error."""
    draft = db.session.get(Draft, draft_id)
    if draft and draft.user_id == user_id:
        for upload in draft.attachments:
            delete_upload(upload)
        db.session.delete(draft)
