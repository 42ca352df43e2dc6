"""The provider's side of a mailbox, as another mail client would see and change it."""

from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime

from sqlalchemy import select

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import Thread
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.mail_emulator import build_folder_path, get_mail_emulator
from tests.support.factories import generate_address

SENDER_ADDRESS = "camille@client.example"


def build_mail(
    subject="Devis", text="Bonjour", sender=f"Camille Morel <{SENDER_ADDRESS}>", **headers
):
    """Build a message. `in_reply_to="<a@b>"` sets In-Reply-To, and None leaves a header out."""
    defaults = {
        "from": sender,
        "to": "alex@studio.example",
        "subject": subject,
        "date": format_datetime(get_current_time()),
        "message_id": f"<{generate_address()}>",
    }
    mail = EmailMessage(SMTP)
    for name, value in (defaults | headers).items():
        if value is not None:
            mail[name.replace("_", "-").title()] = value
    mail.set_content(text)
    return mail


class ProviderAccount:
    def __init__(self, mailbox):
        self.mailbox = mailbox
        self.address = mailbox.address
        self.emulator = get_mail_emulator()

    def call_folder_api(self, method, folder, path="", body=None):
        return self.emulator.call_api(method, build_folder_path(self.address, folder) + path, body)

    def add_mail(self, mail, folder="INBOX", flags=()):
        return self.emulator.add_message(self.address, bytes(mail), folder, flags)

    def list_messages(self, folder="INBOX"):
        return self.call_folder_api("GET", folder, "/messages?raw=true")

    def count_messages(self, *folders):
        return [len(self.list_messages(folder)) for folder in folders]

    def set_flags(self, uid, flags, folder="INBOX"):
        self.call_folder_api("POST", folder, "/messages/flags", {"uids": [uid], "flags": flags})

    def move_message(self, uid, target, folder="INBOX"):
        self.call_folder_api("POST", folder, "/messages/move", {"uids": [uid], "target": target})

    def delete_message(self, uid, folder="INBOX"):
        self.call_folder_api("DELETE", folder, f"/messages/{uid}")

    def list_folder_paths(self):
        folders = self.emulator.call_api("GET", f"/accounts/{self.address}/mailboxes")
        return [folder["path"] for folder in folders]

    def create_folder(self, path):
        self.emulator.call_api("POST", f"/accounts/{self.address}/mailboxes", {"path": path})

    def delete_folder(self, path):
        self.call_folder_api("DELETE", path)

    def add_fault(self, **rule):
        """Add an imapkit script rule for this account's authenticated sessions."""
        self.emulator.call_api(
            "POST", "/script/rules", {"on": "command", "user": self.address, **rule}
        )

    def refuse_login(self, response):
        rule = {"on": "command", "command": "LOGIN", "match": self.address}
        self.emulator.call_api("POST", "/script/rules", {**rule, "send": f"$TAG {response}\r\n"})

    def clear_faults(self):
        self.emulator.call_api("DELETE", "/script/rules")

    def sync_threads(self):
        """Sync the mailbox and return its threads, oldest first."""
        assert sync_mailbox_now(self.mailbox.id)
        statement = select(Thread).filter_by(mailbox_id=self.mailbox.id)
        return db.session.scalars(statement.order_by(Thread.last_message_at)).all()

    def receive_mail(self, *mails, folder="INBOX"):
        for mail in mails:
            self.add_mail(mail, folder)
        return self.sync_threads()
