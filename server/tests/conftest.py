import os
import ssl
from dataclasses import replace

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from courlis.core.clock import get_current_time
from courlis.core.database import Base, db
from courlis.core.migrations import upgrade_database
from dev.certificates import ensure_certificates
from dev.factory import create_dev_app
from dev.mail_emulator import run_mail_emulator
from dev.settings import DevSettings
from dev.storage import delete_environment, delete_redis_keys, ensure_database
from tests.support.clients import IsolatedClient, create_signed_in_client
from tests.support.factories import MailboxFactory, UserFactory
from tests.support.http_server import run_http_server
from tests.support.language_model import ScriptedLanguageModel
from tests.support.realtime import SocketRecorder

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def dev_settings():
    """Settings with a database, Redis namespace and data directory for this process alone."""
    settings = DevSettings().with_database_suffix(f"test_{os.getpid()}")
    ensure_database(settings)
    yield settings
    delete_environment(settings)


@pytest.fixture(scope="session")
def certificates(dev_settings):
    return ensure_certificates(dev_settings.data_directory)


@pytest.fixture(scope="session")
def server_tls_context(certificates):
    """For a listener that a test starts. The application trusts its certificate."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificates.server_path)
    return context


@pytest.fixture(scope="session")
def mail_emulator(dev_settings, certificates):
    with run_mail_emulator(certificates) as emulator:
        dev_settings.emulator_ports = list(emulator.ports)
        yield emulator


def disable_synchronous_commit(connection, _record):
    """No test stops PostgreSQL, so a commit need not wait for the disk."""
    connection.execute("SET synchronous_commit = off")
    connection.commit()


@pytest.fixture(scope="session")
def migrated_app(dev_settings, mail_emulator):
    app = create_dev_app(dev_settings, mail_emulator)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    app.test_client_class = IsolatedClient
    with app.app_context():
        event.listen(db.engine, "connect", disable_synchronous_commit)
        upgrade_database()
    return app


@pytest.fixture
def app(migrated_app, dev_settings, monkeypatch):
    """The application with an active context, empty storage, and its own services and settings."""
    extensions = migrated_app.extensions
    monkeypatch.setitem(extensions, "services", replace(extensions["services"]))
    monkeypatch.setitem(extensions, "settings", extensions["settings"].model_copy())
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = reversed(Base.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
    delete_redis_keys(dev_settings)


@pytest.fixture
def services(app):
    """Assign to an attribute to replace a capability for one test."""
    return app.extensions["services"]


@pytest.fixture
def settings(app):
    """Assign to an attribute to change a setting for one test."""
    return app.extensions["settings"]


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def mailbox(user):
    return MailboxFactory(user=user)


@pytest.fixture
def model(services):
    services.language_model = ScriptedLanguageModel()
    return services.language_model


@pytest.fixture
def client(user):
    return create_signed_in_client(user)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def clock():
    """A frozen clock with `move_to(datetime)` and `shift(timedelta)`."""
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def server_url(migrated_app):
    with run_http_server(migrated_app) as url:
        yield url


@pytest.fixture
def socket(server_url, client):
    """A Socket.IO client that is connected as `user`."""
    with SocketRecorder(server_url, client.token) as recorder:
        yield recorder
