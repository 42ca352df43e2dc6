from datetime import timedelta

import pytest
from sqlalchemy import delete

from courlis.core.database import db
from courlis.core.file_store import get_file_system
from courlis.mail.models import Message
from tests.support.sending import send_message, upload_file
from tests.support.tasks import run_queued_tasks, run_task

# One upload, one attachment, and the body and attachment of a secure message.
STORED_FILE_COUNT = 4


@pytest.fixture(autouse=True)
def store_files(client, mailbox):
    upload_file(client)
    for pin in (None, "123456"):
        send_message(client, mailbox, attachments=[upload_file(client)], pin=pin)


def count_files_after_sweep(user):
    run_task("default.sweep_orphaned_files")
    run_queued_tasks(["default"])
    return len(get_file_system().find(str(user.id)))


def test_referenced_files_are_kept(user, clock):
    clock.shift(timedelta(days=2))

    assert count_files_after_sweep(user) == STORED_FILE_COUNT


def test_files_of_deleted_messages_are_deleted(user, clock):
    db.session.execute(delete(Message))
    clock.shift(timedelta(days=2))

    assert count_files_after_sweep(user) == 1


def test_recent_unreferenced_files_are_kept(user):
    db.session.execute(delete(Message))

    assert count_files_after_sweep(user) == STORED_FILE_COUNT
