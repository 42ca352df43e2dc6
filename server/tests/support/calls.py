import asyncio
from contextlib import contextmanager
from threading import Thread
from uuid import UUID

from flask import current_app

from courlis.core.database import db
from courlis.core.settings import get_settings
from courlis.telephony.call_server import CallServer
from courlis.telephony.models import PhoneNumber
from courlis.telephony.receptionists import ensure_receptionist
from courlis.telephony.speech import load_prompt_audio
from dev.local_servers import LOOPBACK_HOST
from tests.support.concurrency import wait_until

RECEPTIONIST_NUMBER = "+33199004217"
CALLER_NUMBER = "+33639987701"
TRANSFER_NUMBER = "+33639980100"


def enable_receptionist(user):
    db.session.add(PhoneNumber(number=RECEPTIONIST_NUMBER))
    receptionist = ensure_receptionist(user)
    receptionist.phone_number, receptionist.enabled = RECEPTIONIST_NUMBER, True
    db.session.commit()
    return receptionist


def build_transfer_rule(condition, **fields):
    period = {"weekdays": [1, 2, 3, 4, 5, 6, 7], "start": "00:00", "end": "24:00"}
    return {"condition": condition, "number": TRANSFER_NUMBER, "topic": "", **period, **fields}


def request_as_dialplan(method, path, **form):
    credentials = ("asterisk", get_settings().telephony_secret.get_secret_value())
    client = current_app.test_client()
    return client.open(f"/telephony{path}", method=method, data=form, auth=credentials).text


def announce_incoming_call():
    """Return the call's id, or None if the receptionist does not answer."""
    call_id = request_as_dialplan(
        "POST", "/calls", **{"from": CALLER_NUMBER, "to": RECEPTIONIST_NUMBER}
    )
    return UUID(call_id) if call_id else None


def wait_for_logged_call(client):
    return wait_until(lambda: client.get("/api/v1/calls").json["items"])[0]


@contextmanager
def run_call_server(app):
    """Yield the port of an AudioSocket server."""
    handle_connection = CallServer(app, load_prompt_audio()).handle_connection
    with asyncio.Runner() as runner:
        server = runner.run(asyncio.start_server(handle_connection, LOOPBACK_HOST, 0))
        loop = runner.get_loop()
        thread = Thread(target=loop.run_forever)
        thread.start()
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            server.close()
