"""A private Dovecot on loopback, for contract tests and benchmarks. Any address can log in."""

import grp
import os
import pwd
import shutil
import subprocess
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass, field
from pathlib import Path
from string import Template
from tempfile import TemporaryDirectory
from time import time_ns

from dev.certificates import CertificateFiles
from dev.local_servers import (
    LOOPBACK_HOST,
    find_free_port,
    is_port_open,
    run_process,
    wait_until_ready,
)
from dev.mail_emulator import ACCOUNT_PASSWORD

CONFIGURATION_TEMPLATE_PATH = Path(__file__).with_name("dovecot.conf")


def get_system_user() -> pwd.struct_passwd:
    """Dovecot refuses to read mail as root."""
    return pwd.getpwuid(os.getuid()) if os.getuid() else pwd.getpwnam("nobody")


@dataclass(frozen=True)
class Dovecot:
    directory: Path
    imap_starttls_port: int = field(default_factory=find_free_port)
    imap_tls_port: int = field(default_factory=find_free_port)
    submission_port: int = field(default_factory=find_free_port)

    @property
    def configuration_path(self) -> Path:
        return self.directory / "dovecot.conf"

    def index_inbox(self, address: str) -> None:
        """Build the index, so that the first client of a benchmark does not pay for it."""
        command = ["doveadm", "-c", str(self.configuration_path), "index", "-u", address, "INBOX"]
        subprocess.run(command, check=True)

    def deliver_messages(self, address: str, raw_messages: Iterable[bytes]) -> None:
        """Write `raw_messages` to the account's inbox, as a delivery agent does."""
        user = get_system_user()
        maildir = self.directory / "mail" / address
        for directory in (maildir, maildir / "cur", maildir / "new", maildir / "tmp"):
            directory.mkdir(exist_ok=True)
            os.chown(directory, user.pw_uid, user.pw_gid)
        for raw_message in raw_messages:
            # Dovecot assigns UIDs in the order of these names.
            seconds, microseconds = divmod(time_ns() // 1000, 1_000_000)
            path = maildir / "tmp" / f"{seconds}.M{microseconds}.courlis"
            path.write_bytes(raw_message)
            os.chown(path, user.pw_uid, user.pw_gid)
            path.rename(maildir / "new" / path.name)

    def build_mailbox_request(self, address: str) -> dict[str, object]:
        """Return a body for `POST /api/v1/mailboxes`."""
        return {
            "address": address,
            "password": ACCOUNT_PASSWORD,
            "imapHost": LOOPBACK_HOST,
            "imapPort": self.imap_tls_port,
            "imapTls": "implicit",
            "smtpHost": LOOPBACK_HOST,
            "smtpPort": self.submission_port,
        }


@contextmanager
def run_dovecot(
    certificates: CertificateFiles, relay_port: int, folder_prefix: str = ""
) -> Iterator[Dovecot]:
    """Start Dovecot. It relays submitted mail to `relay_port` on loopback."""
    program = shutil.which("dovecot", path=f"{os.environ['PATH']}:/usr/sbin")
    if program is None:
        raise RuntimeError("dovecot is not installed; see the packages in .ci/run")
    user = get_system_user()
    with TemporaryDirectory(prefix="dovecot-") as directory_name:
        dovecot = Dovecot(Path(directory_name))
        for directory in (dovecot.directory, dovecot.directory / "mail"):
            directory.mkdir(exist_ok=True)
            os.chown(directory, user.pw_uid, user.pw_gid)
        configuration = Template(CONFIGURATION_TEMPLATE_PATH.read_text()).substitute(
            asdict(dovecot),
            system_user=user.pw_name,
            system_group=grp.getgrgid(user.pw_gid).gr_name,
            certificate_path=certificates.server_path,
            password=ACCOUNT_PASSWORD,
            relay_port=relay_port,
            folder_prefix=folder_prefix,
        )
        dovecot.configuration_path.write_text(configuration)
        with run_process([program, "-F", "-c", str(dovecot.configuration_path)]) as process:
            wait_until_ready(process, lambda: is_port_open(dovecot.imap_tls_port))
            yield dovecot
