"""Rows and requests for the tests of thread lists."""

from courlis.core.database import db
from courlis.mail.models import Attachment, Folder, SearchEntry
from courlis.mail.search_index import build_search_columns
from tests.support.factories import MessageFactory, ThreadFactory


def create_folder(mailbox, name, role=None):
    folder = Folder(user_id=mailbox.user_id, mailbox_id=mailbox.id, path=name, name=name, role=role)
    db.session.add(folder)
    db.session.commit()
    return folder


def create_indexed_thread(
    mailbox, subject="Hello", sender="", recipient="", body_text="", file_name="", **thread_fields
):
    thread = ThreadFactory(mailbox=mailbox, subject=subject, **thread_fields)
    search_columns = build_search_columns(subject, sender, [recipient], body_text, [file_name])
    search_entry = SearchEntry(user_id=thread.user_id, **search_columns)
    message = MessageFactory(thread=thread, body_text=body_text, search_entry=search_entry)
    if file_name:
        message.attachments.append(
            Attachment(user_id=thread.user_id, name=file_name, content_type="text/plain", size=1)
        )
    return thread


def fetch_thread_page(client, **query):
    response = client.get("/api/v1/threads", query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def list_subjects(client, **query):
    return [item["subject"] for item in fetch_thread_page(client, **query)["items"]]
