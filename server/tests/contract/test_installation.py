"""The wheel, installed outside the checkout and run through the production entry point."""

import os
import subprocess
import sys
import venv
from contextlib import ExitStack
from uuid import uuid4

import httpx
import pytest
from cryptography.fernet import Fernet

from dev.dovecot import run_dovecot
from dev.local_servers import (
    LOOPBACK_HOST,
    find_free_port,
    is_port_open,
    run_process,
    wait_until_ready,
)
from dev.settings import REPOSITORY_DIRECTORY
from dev.storage import delete_environment, ensure_database
from tests.support.concurrency import wait_until
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.provider_account import build_mail

WORKER_TIMEOUT_SECONDS = 90


def run_pip(*arguments):
    subprocess.run([sys.executable, "-m", "pip", *arguments], check=True)


@pytest.fixture(scope="module")
def bin_directory(tmp_path_factory):
    """As in deploy/Dockerfile: the locked production dependencies, then the package."""
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, symlinks=True)
    subprocess.run(
        ["poetry", "install", "--only=main", "--no-root"],
        env=os.environ | {"VIRTUAL_ENV": str(directory)},
        check=True,
    )
    subprocess.run(["poetry", "build", "--format=wheel", f"--output={directory}"], check=True)
    (wheel_path,) = directory.glob("*.whl")
    run_pip(f"--python={directory}", "install", "--no-index", "--no-compile", wheel_path)
    return directory / "bin"


@pytest.fixture(scope="module")
def environment(bin_directory, dev_settings, certificates, mail_emulator):
    settings = dev_settings.with_database_suffix("wheel")
    ensure_database(settings)
    yield {
        "PATH": f"{bin_directory}:{os.defpath}",
        "FLASK_APP": "courlis.production.app",
        "CELERY_APP": "courlis.production.app:celery",
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.database_name,
        "FILE_STORE_URL": str(settings.data_directory),
        "PUBLIC_URL": "https://courlis.example",
        "DATA_REGION": "FR",
        "SECRET_KEY": Fernet.generate_key().decode(),
        "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "SYSTEM_MAIL_SENDER": "no-reply@courlis.example",
        "SYSTEM_MAIL_HOST": LOOPBACK_HOST,
        "SYSTEM_MAIL_PORT": str(mail_emulator.ports.smtp_starttls),
        "ALLOWED_PRIVATE_NETWORKS": LOOPBACK_HOST,
        "SSL_CERT_FILE": str(certificates.authority_path),
    }
    delete_environment(settings)


@pytest.fixture(scope="module")
def api_url(bin_directory, environment):
    port = find_free_port()
    api_command = ["gunicorn", "courlis.production.app:app", f"--bind={LOOPBACK_HOST}:{port}"]
    with ExitStack() as exit_stack:
        exit_stack.enter_context(pytest.MonkeyPatch.context()).chdir(bin_directory.parent)
        subprocess.run(["flask", "db", "upgrade"], env=environment, check=True)
        exit_stack.enter_context(run_process(["celery", "worker", "--concurrency=2"], environment))
        api = exit_stack.enter_context(run_process(api_command, environment))
        wait_until_ready(api, lambda: is_port_open(port))
        yield f"http://{LOOPBACK_HOST}:{port}"


@pytest.fixture
def api_client(app, api_url):
    email = generate_address()
    with httpx.Client(base_url=f"{api_url}/api/v1", timeout=60, trust_env=False) as client:
        client.post("/auth/codes", json={"email": email}).raise_for_status()
        code = list_delivered_mail(email)[0]["Subject"][:6]
        sign_in = {"email": email, "code": code, "deviceId": "phone"}
        token = client.post("/auth/sessions", json=sign_in).raise_for_status().json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        yield client


@pytest.fixture
def mailbox_id(api_client, certificates, mail_emulator):
    address = generate_address()
    with run_dovecot(certificates, mail_emulator.ports.smtp_starttls) as dovecot:
        dovecot.deliver_messages(address, [bytes(build_mail("Devis signé"))])
        response = api_client.post("/mailboxes", json=dovecot.build_mailbox_request(address))
        yield response.raise_for_status().json()["id"]


def test_installed_server_syncs_a_mailbox(api_client, mailbox_id):
    threads = wait_until(lambda: api_client.get("/threads").json()["items"], WORKER_TIMEOUT_SECONDS)

    assert [thread["subject"] for thread in threads] == ["Devis signé"]


def test_installed_server_sends_tracked_mail(api_client, mailbox_id):
    recipient = generate_address()
    content = {"to": [recipient], "subject": "Quote", "bodyHtml": "<p>Here it is.</p>"}

    api_client.post("/messages", json={"id": str(uuid4()), "mailboxId": mailbox_id, **content})

    (mail,) = wait_until(lambda: list_delivered_mail(recipient), WORKER_TIMEOUT_SECONDS)
    assert 'src="https://courlis.example/t/' in mail.get_body(("html",)).get_content()


def test_installed_server_has_no_dev_routes(api_url):
    assert httpx.post(f"{api_url}/dev/users", timeout=60, trust_env=False).status_code == 404


def test_server_installs_from_a_git_url(tmp_path):
    url = f"git+{REPOSITORY_DIRECTORY.as_uri()}#subdirectory=server"

    run_pip("install", "--no-deps", "--no-compile", "--target", tmp_path, url)

    assert (tmp_path / "courlis/migrations/env.py").exists()
