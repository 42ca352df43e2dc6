from datetime import timedelta
from queue import Queue
from threading import Thread
from uuid import uuid4

import pytest
import socketio

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.video.ice_servers import list_ice_servers
from courlis.video.rooms import RoomFullError, add_participant, create_room


@pytest.fixture
def room(user):
    room = create_room(user.id, get_current_time() + timedelta(hours=1))
    db.session.commit()
    return room


@pytest.fixture
def client_ids(room):
    """The clients that fill `room`."""
    ids = [uuid4() for _ in range(4)]
    for client_id in ids:
        add_participant(room, client_id.hex, client_id)
    return ids


@pytest.fixture
def join_room(server_url):
    clients = []

    def connect_client(room):
        client = socketio.Client(reconnection=False)
        client.client_id, client.signals = str(uuid4()), Queue()
        client.on("signal", client.signals.put, "/video")
        client.connect(
            server_url,
            auth={"token": room.token, "clientId": client.client_id},
            transports=["websocket"],
            wait_timeout=10,
        )
        clients.append(client)
        return client

    yield connect_client
    for client in clients:
        Thread(target=client.disconnect, daemon=True).start()


def test_expired_room_shows_the_ended_page(room, anonymous_client, clock):
    clock.shift(timedelta(hours=2))

    assert "This meeting has ended" in anonymous_client.get(room.url).text


def test_fifth_participant_is_refused(room, client_ids):
    with pytest.raises(RoomFullError):
        add_participant(room, "fifth", uuid4())


def test_reconnecting_participant_replaces_their_own_row(room, client_ids):
    assert len(add_participant(room, "reconnected", client_ids[0])) == 3


def test_participants_without_a_heartbeat_time_out(room, client_ids, clock):
    db.session.flush()
    clock.shift(timedelta(minutes=3))

    assert add_participant(room, "late", uuid4()) == []


def test_signal_reaches_a_participant_only_from_the_same_room(room, user, join_room):
    other_room = create_room(user.id, room.expires_at)
    db.session.commit()
    recipient, sender, outsider = join_room(room), join_room(room), join_room(other_room)

    for client in (outsider, sender):
        client.call("signal", {"to": recipient.client_id, "data": {}}, "/video")

    assert recipient.signals.get(timeout=10)["from"] == sender.client_id


def test_no_ice_server_is_offered_without_the_operators_coturn(app):
    assert list_ice_servers(uuid4()) == []
