"""The real adapters against imapkit's reproductions of four providers."""

from typing import NamedTuple

import pytest
from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.attachment_content import stream_attachment
from courlis.mail.models import Attachment, Folder, FolderRole, MessageLocation, SendState
from courlis.mail.sent_copies import file_sent_copy
from courlis.mail.thread_actions import move_threads, set_threads_starred
from courlis.mailboxes.models import Mailbox
from dev.mail_emulator import run_mail_emulator
from dev.oauth_providers import build_emulator_oauth_providers
from tests.support.factories import MailboxFactory, MessageFactory, generate_address
from tests.support.oauth import authorize_account
from tests.support.provider_account import build_mail
from tests.support.queries import count_rows, get_only_row


class Profile(NamedTuple):
    oauth_provider: str | None
    sent_path: str
    archive_path: str
    trash_path: str


PROFILES = {
    "gmail": Profile("google", "[Gmail]/Sent Mail", "[Gmail]/All Mail", "[Gmail]/Trash"),
    "m365": Profile("microsoft", "Sent Items", "Archive", "Deleted Items"),
    "yahoo": Profile(None, "Sent", "Archive", "Trash"),
    "icloud": Profile(None, "Sent Messages", "Archive", "Deleted Messages"),
}
only_gmail = pytest.mark.parametrize("profile_name", ["gmail"], indirect=True)


@pytest.fixture(scope="module", params=PROFILES)
def profile_name(request):
    return request.param


@pytest.fixture(scope="module")
def profile_emulator(profile_name, certificates):
    with run_mail_emulator(certificates, profile_name) as emulator:
        yield emulator


@pytest.fixture
def profile(profile_name):
    return PROFILES[profile_name]


@pytest.fixture
def mailbox(app, client, user, services, profile, profile_emulator, monkeypatch):
    monkeypatch.setitem(app.extensions, "mail_emulator", profile_emulator)
    if profile.oauth_provider is None:
        return MailboxFactory(user=user)
    services.oauth_providers = build_emulator_oauth_providers(profile_emulator.ports)
    result = authorize_account(client, profile_emulator, generate_address(), profile.oauth_provider)
    response = client.post("/api/v1/oauth-mailboxes", json=result)
    assert response.status_code == 201, response.json
    return get_only_row(Mailbox)


@pytest.fixture
def thread(account, profile):
    reply = build_mail(sender=account.address, in_reply_to="<1@client.example>")
    account.add_mail(reply, profile.sent_path, ["\\Seen"])
    [thread] = account.receive_mail(build_mail(message_id="<1@client.example>"))
    return thread


def test_every_role_has_one_folder(account):
    account.sync_threads()

    assert sorted(filter(None, db.session.scalars(select(Folder.role)))) == sorted(FolderRole)


def test_conversation_is_stored_without_duplicates(thread):
    assert (thread.message_count, thread.folder_roles) == (2, ["inbox", "sent"])
    assert count_rows(MessageLocation) == 2


def test_flags_sync_in_both_directions(account, thread):
    account.set_flags(account.list_messages()[0]["uid"], ["\\Seen"])
    set_threads_starred([thread], True)

    account.sync_threads()

    assert (thread.unread, thread.starred) == (False, True)
    assert "\\Flagged" in account.list_messages()[0]["flags"]


def test_archive_leaves_the_sent_copy(account, profile, thread):
    move_threads([thread], FolderRole.ARCHIVE)
    account.sync_threads()

    assert account.count_messages("INBOX", profile.sent_path) == [0, 1]
    assert thread.folder_roles == ["archive", "sent"]


def test_archive_at_the_provider_leaves_the_inbox(account, profile, thread):
    account.move_message(account.list_messages()[0]["uid"], profile.archive_path)

    assert [thread.folder_roles for thread in account.sync_threads()] == [["archive", "sent"]]


def test_trash_takes_the_whole_conversation(account, profile, thread):
    move_threads([thread], FolderRole.TRASH)
    account.sync_threads()

    assert account.count_messages("INBOX", profile.sent_path, profile.trash_path) == [0, 0, 2]
    assert thread.folder_roles == ["trash"]


def test_conversation_is_erased_from_the_trash(client, account, profile, thread):
    move_threads([thread], FolderRole.TRASH)
    account.sync_threads()

    client.post("/api/v1/thread-actions/erase", json={"threadIds": [thread.id]})

    assert (account.sync_threads(), account.count_messages(profile.trash_path)) == ([], [0])


def test_thread_moves_to_a_created_folder(client, account, mailbox, thread):
    folder = client.post("/api/v1/folders", json={"mailboxId": mailbox.id, "name": "Clients"}).json

    move_threads([thread], db.session.get(Folder, folder["id"]))
    account.sync_threads()

    assert account.count_messages("INBOX", "Clients") == [0, 1]


@pytest.mark.parametrize("role", [FolderRole.ARCHIVE, FolderRole.TRASH])
def test_move_is_undone(account, profile, thread, role):
    for destination in (role, FolderRole.INBOX):
        move_threads([thread], destination)
        account.sync_threads()

    assert account.count_messages("INBOX", profile.sent_path, profile.trash_path) == [1, 1, 0]
    assert thread.folder_roles == ["inbox", "sent"]


def test_draft_is_listed_in_drafts_only(account):
    account.sync_threads()
    drafts_path = db.session.scalar(select(Folder.path).filter_by(role=FolderRole.DRAFTS))

    account.add_mail(build_mail(sender=account.address), drafts_path, ["\\Draft"])

    assert [thread.folder_roles for thread in account.sync_threads()] == [["drafts"]]


def test_sent_copy_of_the_provider_is_linked_and_not_repeated(account, mailbox, profile):
    message = MessageFactory(thread__mailbox=mailbox, sent_by_user=True, send_state=SendState.SENT)
    copy = build_mail(sender=account.address, message_id=f"<{message.message_id_header}>")
    account.add_mail(copy, profile.sent_path)

    file_sent_copy(mailbox, message.message_id_header, bytes(copy))
    account.sync_threads()

    assert get_only_row(MessageLocation).message_id == message.id


def test_attachment_is_fetched_on_demand(account):
    mail = build_mail()
    mail.add_attachment(b"%PDF-1.7", "application", "pdf", filename="devis.pdf")
    account.receive_mail(mail)

    assert b"".join(stream_attachment(get_only_row(Attachment))) == b"%PDF-1.7"


@only_gmail
def test_archive_keeps_other_gmail_labels(account, thread):
    account.create_folder("Clients")
    copy_request = {"uids": [account.list_messages()[0]["uid"]], "target": "Clients"}
    account.call_folder_api("POST", "INBOX", "/messages/copy", copy_request)
    account.sync_threads()

    move_threads([thread], FolderRole.ARCHIVE)
    account.sync_threads()

    assert account.count_messages("INBOX", "Clients") == [0, 1]
    assert db.session.scalar(select(Folder.id).filter_by(name="Clients")) in thread.folder_ids
