from datetime import timedelta
from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from courlis.core.database import db
from courlis.core.realtime import emit_after_commit
from courlis.mail.events import ThreadUpdatedEvent
from tests.support.concurrency import wait_until
from tests.support.factories import UserFactory
from tests.support.realtime import SocketRecorder


def test_request_without_a_token_returns_401(anonymous_client):
    response = anonymous_client.get("/api/v1/user")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_sign_out_revokes_the_token(client):
    client.delete("/api/v1/auth/sessions/current")

    assert client.get("/api/v1/user").status_code == 401


def test_sign_out_closes_the_socket(client, socket):
    client.delete("/api/v1/auth/sessions/current")

    assert wait_until(lambda: not socket.client.connected)


def test_token_expires_after_90_idle_days(client, clock):
    clock.shift(timedelta(days=91))

    assert client.get("/api/v1/user").status_code == 401


def test_request_renews_the_token(client, clock):
    clock.shift(timedelta(days=60))
    client.get("/api/v1/user")
    clock.shift(timedelta(days=60))

    assert client.get("/api/v1/user").status_code == 200


def test_socket_with_an_invalid_token_is_refused(app, server_url):
    with pytest.raises(SocketConnectionError):
        SocketRecorder(server_url, "invalid-token")


def test_socket_receives_only_the_events_of_its_user(user, socket):
    own_thread_id = uuid4()
    emit_after_commit(UserFactory().id, ThreadUpdatedEvent(thread_ids=[uuid4()]))
    emit_after_commit(user.id, ThreadUpdatedEvent(thread_ids=[own_thread_id]))
    db.session.commit()

    assert socket.wait_for_event("thread:updated")["threadIds"] == [str(own_thread_id)]
