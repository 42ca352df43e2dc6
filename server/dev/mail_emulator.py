"""A client for the REST API of the mail emulator in the repository's `dev/mailEmulator`."""

import json
import subprocess
from base64 import b64decode, b64encode
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from http import HTTPStatus
from typing import Any, NamedTuple
from urllib.parse import quote

import httpx
from flask import current_app

from dev.certificates import CertificateFiles
from dev.settings import REPOSITORY_DIRECTORY

EMULATOR_HOST = "127.0.0.1"
ACCOUNT_PASSWORD = "password"


class EmulatorPorts(NamedTuple):
    imap_starttls: int
    imap_tls: int
    smtp_starttls: int
    rest: int
    oauth: int
    dav: int

    @classmethod
    def from_first_port(cls, first_port: int) -> "EmulatorPorts":
        return cls(*range(first_port, first_port + len(cls._fields)))


def build_folder_path(address: str, folder: str) -> str:
    return f"/accounts/{quote(address.lower(), safe='')}/mailboxes/{quote(folder, safe='')}"


class MailEmulator:
    def __init__(self, ports: EmulatorPorts) -> None:
        self.ports = ports
        self.http_client = httpx.Client(
            base_url=f"http://{EMULATOR_HOST}:{ports.rest}/v1", timeout=30, trust_env=False
        )

    def call_api(self, method: str, path: str, body: object = None) -> Any:
        """Call imapkit's REST API, which its README documents."""
        return self.http_client.request(method, path, json=body).raise_for_status().json()

    def ensure_account(self, address: str) -> None:
        account = {"name": address.lower(), "password": ACCOUNT_PASSWORD}
        response = self.http_client.post("/users", json=account)
        if response.status_code != HTTPStatus.CONFLICT:
            response.raise_for_status()

    def add_message(
        self,
        address: str,
        raw_message: bytes,
        folder: str = "INBOX",
        flags: Sequence[str] = (),
        received_at: datetime | None = None,
    ) -> int:
        """Store `raw_message` and return its UID."""
        self.ensure_account(address)
        body = {"raw": b64encode(raw_message).decode(), "encoding": "base64", "flags": flags}
        if received_at:
            body["internaldate"] = received_at.strftime("%d-%b-%Y %H:%M:%S %z")
        return int(
            self.call_api("POST", f"{build_folder_path(address, folder)}/messages", body)["uid"]
        )

    def list_messages(self, address: str, folder: str = "INBOX") -> list[bytes]:
        """Return the raw messages of `folder`, oldest first."""
        self.ensure_account(address)
        messages = self.call_api("GET", f"{build_folder_path(address, folder)}/messages?raw=true")
        return [b64decode(message["raw"]) for message in messages]

    def build_mailbox_request(self, address: str) -> dict[str, object]:
        """Return a body for `POST /api/v1/mailboxes` that connects the account `address`."""
        self.ensure_account(address)
        return {
            "address": address,
            "password": ACCOUNT_PASSWORD,
            "imapHost": EMULATOR_HOST,
            "imapPort": self.ports.imap_tls,
            "imapTls": "implicit",
            "imapUsername": address,
            "smtpHost": EMULATOR_HOST,
            "smtpPort": self.ports.smtp_starttls,
            "smtpTls": "starttls",
            "smtpUsername": address,
        }


def get_mail_emulator() -> MailEmulator:
    mail_emulator: MailEmulator = current_app.extensions["mail_emulator"]
    return mail_emulator


@contextmanager
def run_mail_emulator(
    certificates: CertificateFiles, profile: str | None = None
) -> Iterator[MailEmulator]:
    """Start an emulator on free ports. `profile` is an imapkit provider profile, such as gmail."""
    command = ["node", "--import=tsx", "dev/mailEmulator/main.ts"]
    command.append(f"--certificate={certificates.server_path}")
    if profile:
        command.append(f"--profile={profile}")
    with subprocess.Popen(command, cwd=REPOSITORY_DIRECTORY, stdout=subprocess.PIPE) as process:
        assert process.stdout
        try:
            yield MailEmulator(EmulatorPorts(*json.loads(process.stdout.readline()).values()))
        finally:
            process.terminate()
