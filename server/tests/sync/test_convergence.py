"""Random changes on both sides, with dropped connections, must end in one state with all mail."""

import random
import re
from base64 import b64decode
from typing import NamedTuple

import pytest
from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.models import FolderRole, PendingOperation, Thread
from courlis.mail.thread_actions import move_threads, set_threads_starred, set_threads_unread
from courlis.sync.mailbox_sync import sync_mailbox_now
from tests.support.provider_account import build_mail
from tests.support.queries import count_rows

STEP_COUNT = 40
FOLDER_ROLES = {"INBOX": FolderRole.INBOX, "Archive": FolderRole.ARCHIVE, "Trash": FolderRole.TRASH}


class MailState(NamedTuple):
    subject: str
    roles: list[str]
    unread: bool
    starred: bool


class Scenario:
    """Each message has a unique subject and a thread of its own."""

    def __init__(self, account, seed):
        self.account = account
        self.generator = random.Random(seed)
        self.expected_subjects = set()
        self.first_thread_ids = {}

    def list_provider_messages(self):
        return [
            {
                **message,
                "folder": folder,
                "subject": re.search(r"mail-\d+", b64decode(message["raw"]).decode())[0],
            }
            for folder in FOLDER_ROLES
            for message in self.account.list_messages(folder)
        ]

    def choose_threads(self):
        threads = db.session.scalars(select(Thread).order_by(Thread.subject)).all()
        for thread in threads:
            self.first_thread_ids.setdefault(thread.subject, thread.id)
        return self.generator.sample(threads, min(len(threads), 3))

    def deliver_mail(self):
        subject = f"mail-{self.generator.getrandbits(40)}"
        self.expected_subjects.add(subject)
        self.account.add_mail(build_mail(subject))

    def flag_at_provider(self):
        message = self.generator.choice(self.list_provider_messages())
        flags = self.generator.sample(["\\Seen", "\\Flagged"], self.generator.randint(0, 2))
        self.account.set_flags(message["uid"], flags, message["folder"])

    def move_at_provider(self):
        message = self.generator.choice(self.list_provider_messages())
        target = self.generator.choice([path for path in FOLDER_ROLES if path != message["folder"]])
        self.account.move_message(message["uid"], target, message["folder"])

    def replace_at_provider(self):
        message = self.generator.choice(self.list_provider_messages())
        self.account.delete_message(message["uid"], message["folder"])
        self.expected_subjects.remove(message["subject"])
        self.deliver_mail()

    def reset_uid_validity(self):
        request = {"uids": "shuffle", "seed": self.generator.randint(1, 1000)}
        self.account.call_folder_api(
            "POST", self.generator.choice(list(FOLDER_ROLES)), "/uidvalidity", request
        )

    def flag_in_app(self):
        set_flag = self.generator.choice([set_threads_unread, set_threads_starred])
        set_flag(self.choose_threads(), self.generator.choice([True, False]))

    def move_in_app(self):
        move_threads(self.choose_threads(), self.generator.choice(list(FOLDER_ROLES.values())))

    def sync_with_dropped_connection(self):
        """Drop the connection before a random command, or after it ran and before its response."""
        timing = self.generator.choice(
            [{"on": "command"}, {"on": "response", "untagged": False, "drop": True}]
        )
        self.account.add_fault(nth=self.generator.randint(1, 35), close=True, **timing)
        sync_mailbox_now(self.account.mailbox.id)
        self.account.clear_faults()

    def run_steps(self, steps):
        for _ in range(6):
            self.deliver_mail()
        self.account.sync_threads()
        for step in self.generator.choices(steps, k=STEP_COUNT):
            step()
            db.session.commit()

    def read_provider_state(self):
        return sorted(
            MailState(
                message["subject"],
                [FOLDER_ROLES[message["folder"]]],
                "\\Seen" not in message["flags"],
                "\\Flagged" in message["flags"],
            )
            for message in self.list_provider_messages()
        )


def read_app_state():
    threads = db.session.scalars(select(Thread))
    return sorted(
        MailState(thread.subject, thread.folder_roles, thread.unread, thread.starred)
        for thread in threads
    )


@pytest.fixture(params=range(4))
def scenario(request, account, small_batches):
    return Scenario(account, request.param)


def test_both_sides_converge_and_no_mail_is_lost(account, scenario):
    scenario.run_steps(
        [
            scenario.deliver_mail,
            scenario.flag_at_provider,
            scenario.move_at_provider,
            scenario.replace_at_provider,
            scenario.reset_uid_validity,
            scenario.flag_in_app,
            scenario.move_in_app,
            *[scenario.sync_with_dropped_connection] * 2,
        ]
    )

    threads = account.sync_threads()

    assert read_app_state() == scenario.read_provider_state()
    assert {thread.subject for thread in threads} == scenario.expected_subjects
    assert all(
        scenario.first_thread_ids.get(thread.subject, thread.id) == thread.id for thread in threads
    )
    assert count_rows(PendingOperation) == 0


def test_every_action_reaches_the_provider(account, scenario):
    scenario.run_steps([scenario.flag_in_app, scenario.move_in_app, scenario.reset_uid_validity])
    expected_state = read_app_state()

    for _ in range(4):
        scenario.sync_with_dropped_connection()
    account.sync_threads()

    assert scenario.read_provider_state() == expected_state
