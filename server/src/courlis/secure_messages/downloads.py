from io import BytesIO

from flask import Response, send_file

from courlis.core.errors import NotFoundError
from courlis.secure_messages.content import read_content
from courlis.secure_messages.encrypted_files import read_encrypted_file
from courlis.secure_messages.models import SecureMessage


def build_download_response(secure_message: SecureMessage, attachment_index: int) -> Response:
    """Return a decrypted attachment as a download that a browser does not run."""
    attachments = read_content(secure_message).attachments
    if attachment_index >= len(attachments):
        raise NotFoundError("Attachment")
    attachment = attachments[attachment_index]
    return send_file(
        BytesIO(read_encrypted_file(attachment.file_ref, secure_message.content_key)),
        mimetype="application/octet-stream",
        as_attachment=True,
        download_name="".join(filter(str.isprintable, attachment.name)),
        conditional=False,
    )
