from datetime import timedelta

import pytest

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import Base
from courlis.core.file_store import get_file_system
from courlis.oauth.models import OAuthGrant
from courlis.secure_messages.models import SecureMessage
from courlis.service_interfaces.oauth import OAuthRefusedError
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.seed.demo_account import create_demo_account
from dev.seed.receptionist import seed_phone_numbers
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import wait_until
from tests.support.factories import MessageFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.oauth import connect_account
from tests.support.privacy import delete_account, request_deletion_code, run_erasure
from tests.support.provider_account import ProviderAccount, build_mail
from tests.support.queries import count_rows, get_only_row
from tests.support.sending import run_delivery_sweep, send_message
from tests.support.sign_in import get_wrong_code, request_code, submit_code
from tests.support.tasks import run_queued_tasks


def count_rows_by_table():
    return {table.name: count_rows(table) for table in Base.metadata.sorted_tables}


def test_wrong_code_deletes_nothing(user, client):
    wrong_code = get_wrong_code(request_deletion_code(client))

    response = client.post("/api/v1/account-deletion", json={"code": wrong_code})

    assert (response.json["code"], user.deleted_at) == ("invalid_code", None)


def test_deletion_ends_the_token_of_every_device(user, client):
    delete_account(create_signed_in_client(user))

    assert client.get("/api/v1/user").status_code == 401


def test_deletion_ends_assistant_tokens(client, anonymous_client):
    token_request = {"label": "Assistant", "scopes": ["read"]}
    token = client.post("/api/v1/assistant-tokens", json=token_request).json["token"]
    ping = {"jsonrpc": "2.0", "id": 1, "method": "ping"}

    delete_account(client)

    response = anonymous_client.post(
        "/mcp", json=ping, headers={"Authorization": f"Bearer {token}"}
    )
    assert response.status_code == 401


def test_deletion_closes_the_sockets(client, socket):
    delete_account(client)

    assert wait_until(lambda: not socket.client.connected)


def test_deletion_cancels_a_scheduled_send(client, mailbox, clock):
    recipient = generate_address()
    send_at = get_current_time() + timedelta(minutes=2)
    send_message(client, mailbox, to=[recipient], sendAt=send_at.isoformat())

    delete_account(client)
    clock.move_to(send_at)
    run_delivery_sweep()

    assert list_delivered_mail(recipient) == []


def test_deletion_stops_sync(client, mailbox):
    delete_account(client)

    assert not sync_mailbox_now(mailbox.id)


def test_deletion_closes_public_pages(client, anonymous_client, mailbox):
    send_message(client, mailbox, pin="482913")

    delete_account(client)

    assert anonymous_client.get(f"/s/{get_only_row(SecureMessage).token}").status_code == 404


def test_deletion_revokes_the_provider_token(client, mail_emulator, services):
    connect_account(client, mail_emulator)
    refresh_token = get_only_row(OAuthGrant).refresh_token

    delete_account(client)
    run_queued_tasks(["default"])

    with pytest.raises(OAuthRefusedError):
        services.oauth_providers["google"].refresh_tokens(refresh_token, [])


@pytest.mark.parametrize(("day_count", "expected_user_count"), [(2, 1), (3, 0)])
def test_erasure_waits_3_days_for_an_unreachable_provider(
    client, mail_emulator, services, clock, day_count, expected_user_count
):
    connect_account(client, mail_emulator)
    services.oauth_providers = {}
    delete_account(client)

    run_erasure(clock, timedelta(days=day_count))

    assert count_rows(User) == expected_user_count


def test_address_signs_up_afresh_after_deletion(user, client, anonymous_client):
    email = user.email
    delete_account(client)

    response = submit_code(anonymous_client, email, request_code(anonymous_client, email))

    assert response.json["isNewUser"] is True


def test_erasure_leaves_the_mail_at_the_provider(client, mailbox, clock):
    account = ProviderAccount(mailbox)
    account.receive_mail(build_mail())

    delete_account(client)
    run_erasure(clock)

    assert len(account.list_messages()) == 1


def test_erasure_removes_exactly_the_rows_and_files_of_the_user(app, clock):
    MessageFactory()
    seed_phone_numbers()
    expected_counts = count_rows_by_table()
    user = create_demo_account()
    user_directory = str(user.id)
    client = create_signed_in_client(user)
    client.post("/api/v1/data-export")
    run_queued_tasks(["default"])
    assert get_file_system().exists(f"{user_directory}/exports")

    delete_account(client)
    run_erasure(clock)

    assert count_rows_by_table() == expected_counts
    assert not get_file_system().exists(user_directory)
