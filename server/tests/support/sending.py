from io import BytesIO
from uuid import uuid4

from tests.support.factories import generate_address
from tests.support.tasks import run_queued_tasks, run_task


def build_message_request(mailbox, **fields):
    return {
        "id": str(uuid4()),
        "mailboxId": str(mailbox.id),
        "to": [generate_address()],
        "subject": "Quote for the spring catalogue",
        "bodyHtml": '<p>Here is my <a href="https://studio.example/work">portfolio</a>.</p>',
        **fields,
    }


def post_message(client, mailbox, **fields):
    return client.post("/api/v1/messages", json=build_message_request(mailbox, **fields))


def send_message(client, mailbox, **fields):
    """Queue a message, run its delivery and return the API's response body."""
    response = post_message(client, mailbox, **fields)
    assert response.status_code == 201, response.json
    run_queued_tasks(["send"])
    return response.json


def upload_file(client, name="Quote.pdf", content=b"%PDF-1.7 quote"):
    """Return an item of a message request's `attachments`."""
    response = client.put(
        f"/api/v1/uploads/{uuid4()}",
        query_string={"name": name},
        data={"file": (BytesIO(content), "file", "application/pdf")},
    )
    assert response.status_code == 200, response.json
    return {"id": response.json["id"]}


def run_delivery_sweep():
    run_task("send.sweep_deliveries")
    run_queued_tasks(["send", "default"])


def get_html_body(mail):
    return mail.get_body(("html",)).get_content()
