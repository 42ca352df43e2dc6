from io import BytesIO

import pytest
from werkzeug.http import parse_options_header

from courlis.core.database import db
from courlis.core.file_store import save_file
from courlis.mail.models import Attachment
from tests.support.factories import MessageFactory

CONTENT = b"content"


@pytest.fixture
def message(mailbox):
    return MessageFactory(thread__mailbox=mailbox, body_html='<img src="cid:logo%40studio">')


def create_attachment(message, content_type, name="file", **fields):
    attachment = Attachment(
        user_id=message.user_id,
        message_id=message.id,
        name=name,
        content_type=content_type,
        size=len(CONTENT),
        file_ref=save_file(message.user_id, "attachments", BytesIO(CONTENT)),
        **fields,
    )
    db.session.add(attachment)
    db.session.commit()
    return attachment


def download_attachment(client, attachment):
    return client.get(f"/api/v1/attachments/{attachment.id}/content")


def test_message_content_has_the_body(client, message):
    response = client.get(f"/api/v1/messages/{message.id}/content")

    assert response.json["bodyText"] == message.body_text


def test_inline_images_are_the_ones_that_the_body_refers_to(client, message):
    create_attachment(message, "image/png", content_id="logo@studio")
    create_attachment(message, "image/png", content_id="unused@studio")

    response = client.get(f"/api/v1/messages/{message.id}/inline-images")

    assert response.json["items"] == [
        {"source": "cid:logo%40studio", "dataUrl": "data:image/png;base64,Y29udGVudA=="}
    ]


def test_pdf_is_served_with_its_type(client, message):
    response = download_attachment(client, create_attachment(message, "application/pdf"))

    assert (response.content_type, response.data) == ("application/pdf", CONTENT)


@pytest.mark.parametrize("content_type", ["text/html", "image/svg+xml"])
def test_attachment_that_can_hold_script_is_served_as_sandboxed_bytes(
    client, message, content_type
):
    response = download_attachment(client, create_attachment(message, content_type))

    assert response.content_type == "application/octet-stream"
    assert "sandbox" in response.headers["Content-Security-Policy"]


def test_file_name_stays_inside_its_header_parameter(client, message):
    name = 'devis "signé"\r\nSet-Cookie: a.pdf'

    response = download_attachment(client, create_attachment(message, "application/pdf", name))

    disposition = parse_options_header(response.headers["Content-Disposition"])
    assert disposition == ("attachment", {"filename": name})


@pytest.mark.parametrize("resource", ["content", "inline-images"])
def test_message_of_another_user_returns_404(client, resource):
    assert client.get(f"/api/v1/messages/{MessageFactory().id}/{resource}").status_code == 404


def test_attachment_of_another_user_returns_404(client):
    attachment = create_attachment(MessageFactory(), "application/pdf")

    assert download_attachment(client, attachment).status_code == 404
