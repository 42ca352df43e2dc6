import pytest

from tests.support.provider_account import build_mail


def create_folder(client, mailbox, name):
    return client.post("/api/v1/folders", json={"mailboxId": mailbox.id, "name": name})


def test_thread_moves_to_a_new_folder_at_the_provider(client, mailbox, account):
    [thread] = account.receive_mail(build_mail())
    folder_id = create_folder(client, mailbox, "Clients").json["id"]

    client.post(
        "/api/v1/thread-actions/move", json={"threadIds": [thread.id], "destination": folder_id}
    )
    account.sync_threads()

    assert account.count_messages("INBOX", "Clients") == [0, 1]


def test_repeated_name_returns_the_same_folder(client, mailbox):
    expected_id = create_folder(client, mailbox, "Été 2027").json["id"]

    assert create_folder(client, mailbox, "Été 2027").json["id"] == expected_id


@pytest.mark.parametrize("name", [" ", "100%", "a\r\nb"])
def test_invalid_name_is_refused(client, mailbox, name):
    assert create_folder(client, mailbox, name).json["code"] == "validation_error"


def test_folder_that_the_provider_refuses_is_not_stored(client, mailbox, account):
    account.add_fault(command="CREATE", send="$TAG NO Quota exceeded\r\n")

    response = create_folder(client, mailbox, "Clients")

    assert response.json["code"] == "provider_refused"
    assert client.get("/api/v1/folders").json["items"] == []
