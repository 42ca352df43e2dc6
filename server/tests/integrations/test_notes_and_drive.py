import pytest

from courlis.integrations.models import Integration
from tests.integrations.conftest import FAULTS, connect_tool
from tests.support.attachments import store_attachment
from tests.support.factories import MessageFactory
from tests.support.queries import count_rows

pytestmark = pytest.mark.usefixtures("injector", "drive_directory")


@pytest.fixture
def message(user):
    return MessageFactory(
        thread__mailbox__user=user, body_text="Agreed ![x](https://a.example/pixel)"
    )


def save_to_drive(client, attachment):
    connect_tool(client, "drive")
    return client.post("/api/v1/drive-files", json={"attachmentId": attachment.id}).json


def save_note(client, message, **fields):
    connect_tool(client, "notes")
    return client.post("/api/v1/notes", json={"threadId": message.thread_id, **fields})


@pytest.mark.parametrize("kind", ["crm_a", "crm_b", "notes", "drive"])
def test_wrong_secret_is_refused_and_not_stored(client, kind):
    assert connect_tool(client, kind, "wrong")["code"] == "integration_unauthorized"
    assert count_rows(Integration) == 0


def test_disconnecting_deletes_the_secret(client):
    client.delete(f"/api/v1/integrations/{connect_tool(client, 'notes')['id']}")

    assert count_rows(Integration) == 0


def test_note_holds_the_mail_as_text(client, message, store):
    save_note(client, message)

    assert store.list_records("notes")[0]["content"].endswith(
        "Agreed !\\[x](https://a.example/pixel)\n"
    )


def test_summary_replaces_the_messages_in_the_note(client, message, store):
    save_note(client, message, summary="Quote accepted.")

    assert store.list_records("notes")[0]["content"] == f"# {message.subject}\n\nQuote accepted.\n"


@pytest.mark.parametrize("fault", FAULTS)
def test_note_is_saved_once_after_a_fault(client, message, store, injector, fault):
    injector.next_fault = fault

    status_codes = [save_note(client, message).status_code for _ in range(2)]

    assert (status_codes, len(store.list_records("notes"))) == ([424, 204], 1)


def test_file_with_a_taken_name_does_not_replace_the_first(client, message, drive_directory):
    for content in (b"first", b"second"):
        save_to_drive(client, store_attachment(message, "Quote #1.pdf", content))

    assert {path.name: path.read_bytes() for path in drive_directory.iterdir()} == {
        "Quote #1.pdf": b"first",
        "Quote #1 (2).pdf": b"second",
    }


def test_file_name_cannot_leave_the_directory(client, message):
    assert save_to_drive(client, store_attachment(message, "../a.pdf")) == {
        "path": "Courlis/_._a.pdf"
    }


@pytest.mark.parametrize("fault", FAULTS)
def test_file_is_saved_once_after_a_fault(client, message, drive_directory, injector, fault):
    attachment = store_attachment(message)
    injector.next_fault = fault

    save_to_drive(client, attachment)
    save_to_drive(client, attachment)

    assert [path.name for path in drive_directory.iterdir()] == ["Quote.pdf"]


def test_directory_lists_its_files(client, message):
    save_to_drive(client, store_attachment(message))

    assert client.get("/api/v1/drive-files?path=Courlis").json["items"] == [
        {"name": "Quote.pdf", "isDirectory": False, "size": 7}
    ]


def test_drive_file_becomes_an_upload(client, message):
    upload = client.post(
        "/api/v1/drive-uploads", json=save_to_drive(client, store_attachment(message))
    ).json

    assert upload["name"] == "Quote.pdf"
    assert upload["contentType"] == "application/pdf"
    assert upload["size"] == 7
