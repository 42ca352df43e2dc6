from io import BytesIO

from courlis.core.database import db
from courlis.core.file_store import save_file
from courlis.mail.models import Attachment


def store_attachment(message, name="Quote.pdf", content=b"content", content_type="application/pdf"):
    file_ref = save_file(message.user_id, "attachments", BytesIO(content))
    attachment = Attachment(
        user_id=message.user_id,
        message=message,
        name=name,
        content_type=content_type,
        size=len(content),
        file_ref=file_ref,
    )
    db.session.add(attachment)
    db.session.flush()
    return attachment
