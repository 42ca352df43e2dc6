from uuid import uuid4

from flask import current_app
from flask.testing import FlaskClient

from courlis.auth.schemas import DeviceDescription
from courlis.auth.sessions import create_session_token
from courlis.core.database import db


class IsolatedClient(FlaskClient):
    """Runs each request in its own database session, so that a missing commit fails the test."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **{**kwargs, "buffered": True})
        db.session.expire_all()
        return response


def create_signed_in_client(user):
    client = current_app.test_client()
    client.device_id = uuid4().hex
    client.token = create_session_token(user, DeviceDescription(device_id=client.device_id))
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    db.session.commit()
    return client
