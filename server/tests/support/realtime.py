from threading import Thread

import socketio

from tests.support.concurrency import wait_until


class SocketRecorder:
    def __init__(self, server_url, token):
        self.events = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.connect(
            server_url, auth={"token": token}, transports=["websocket"], wait_timeout=10
        )

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        # The closing handshake waits 3 s for Werkzeug, so it runs in the background.
        Thread(target=self.client.disconnect, daemon=True).start()

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_event(self, event_name):
        return wait_until(lambda: self.list_payloads(event_name))[0]
