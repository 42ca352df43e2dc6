from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from uuid import uuid4

import pytest

from courlis.core.clock import get_current_time
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.mail_emulator import get_mail_emulator
from tests.support.clients import create_signed_in_client
from tests.support.factories import MailboxFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_queued_tasks, run_task

MONDAY_MORNING = datetime(2027, 8, 2, 7, tzinfo=UTC)


class Conversation:
    """A message that the user sent with a follow-up scheduled."""

    def __init__(self, mailbox, clock, recipient, body_html="<p>Here is the quote.</p>", **fields):
        self.mailbox, self.clock, self.recipient = mailbox, clock, recipient
        self.client = create_signed_in_client(mailbox.user)
        self.message = self.send_message(bodyHtml=body_html, scheduleFollowUp=True, **fields)
        self.message_id_header = list_delivered_mail(recipient)[-1]["Message-ID"]

    def send_message(self, **fields):
        body = {
            "id": uuid4(),
            "mailboxId": self.mailbox.id,
            "to": [self.recipient],
            "subject": "Quote",
        }
        message = self.client.post("/api/v1/messages", json=body | fields).json
        run_queued_tasks(["send"])
        return message

    def list_follow_ups(self):
        return self.client.get(f"/api/v1/follow-ups?threadId={self.message['threadId']}").json[
            "items"
        ]

    def list_states(self):
        return [follow_up["state"] for follow_up in self.list_follow_ups()]

    def get_follow_up(self):
        return self.list_follow_ups()[-1]

    def get_path(self):
        return f"/api/v1/follow-ups/{self.get_follow_up()['id']}"

    def get_contact(self):
        return self.client.get(f"/api/v1/contacts?q={self.recipient}").json["items"][0]

    def approve_follow_up(self):
        self.client.post(f"{self.get_path()}/approval")

    def run_scheduler(self):
        run_task("default.enqueue_due_follow_ups")
        run_queued_tasks(["sync", "send"])

    def move_to_due_time(self):
        self.clock.move_to(datetime.fromisoformat(self.get_follow_up()["dueAt"]))

    def run_at_due_time(self):
        self.move_to_due_time()
        self.run_scheduler()

    def count_delivered_mail(self):
        return len(list_delivered_mail(self.recipient))

    def deliver_mail(self, headers, body="Thank you."):
        self.clock.shift(timedelta(minutes=1))
        now = get_current_time()
        lines = [
            *headers,
            f"Date: {format_datetime(now)}",
            "Content-Transfer-Encoding: 8bit",
            "",
            body,
        ]
        get_mail_emulator().add_message(
            self.mailbox.address, "\r\n".join(lines).encode(), received_at=now
        )

    def deliver_reply(self, sender):
        self.deliver_mail([f"From: {sender}", f"In-Reply-To: {self.message_id_header}"])

    def sync_mailbox(self):
        assert sync_mailbox_now(self.mailbox.id)


@pytest.fixture
def mailbox(app, clock):
    clock.move_to(MONDAY_MORNING)
    return MailboxFactory(user__paid_plan="pro", signature="Studio Vela")


@pytest.fixture
def conversation(mailbox, clock):
    return Conversation(mailbox, clock, generate_address())
