import json
import subprocess
from contextlib import contextmanager
from email import message_from_bytes, policy

from dev.mail_emulator import EmulatorPorts, MailEmulator, get_mail_emulator
from dev.settings import REPOSITORY_DIRECTORY


@contextmanager
def run_mail_emulator(certificates, profile=None):
    """Start an emulator on free ports. `profile` is an imapkit provider profile, such as gmail."""
    command = ["node", "--import=tsx", "dev/mailEmulator/main.ts"]
    command.append(f"--certificate={certificates.server_path}")
    if profile:
        command.append(f"--profile={profile}")
    with subprocess.Popen(command, cwd=REPOSITORY_DIRECTORY, stdout=subprocess.PIPE) as process:
        try:
            yield MailEmulator(EmulatorPorts(*json.loads(process.stdout.readline()).values()))
        finally:
            process.terminate()


def list_delivered_mail(address, folder="INBOX"):
    raw_messages = get_mail_emulator().list_messages(address, folder)
    return [message_from_bytes(raw_message, policy=policy.default) for raw_message in raw_messages]
