import pytest

from tests.support.clients import create_signed_in_client
from tests.support.concurrency import wait_until
from tests.support.factories import UserFactory


@pytest.fixture
def second_client(user):
    return create_signed_in_client(user)


def list_devices(client):
    return client.get("/api/v1/auth/sessions").json["items"]


def sign_out_device(client, target_client):
    return client.delete(f"/api/v1/auth/sessions/{list_devices(target_client)[0]['id']}")


def test_requesting_device_is_listed_first(client, second_client):
    assert [device["isCurrent"] for device in list_devices(client)] == [True, False]


def test_signed_out_device_is_not_listed(client, second_client):
    sign_out_device(second_client, client)

    assert len(list_devices(second_client)) == 1


def test_signing_out_another_device_ends_its_token(client, second_client):
    sign_out_device(second_client, client)

    assert client.get("/api/v1/user").status_code == 401


def test_signing_out_another_device_closes_its_socket(client, second_client, socket):
    sign_out_device(second_client, client)

    assert wait_until(lambda: not socket.client.connected)


def test_device_of_another_user_is_not_found(client):
    assert sign_out_device(create_signed_in_client(UserFactory()), client).status_code == 404
