from datetime import timedelta

import pytest
from imapclient import IMAPClient
from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.attachment_content import stream_attachment
from courlis.mail.models import Attachment, Folder, FolderRole, Message, MessageLocation, Thread
from courlis.mail.thread_actions import move_threads, set_threads_unread
from courlis.mailboxes.credentials import get_imap_login
from courlis.mailboxes.models import Mailbox
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.dovecot import run_dovecot
from dev.mail_emulator import ACCOUNT_PASSWORD
from tests.support.concurrency import wait_until
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.provider_account import build_mail
from tests.support.queries import count_rows, get_only_row
from tests.support.sending import run_delivery_sweep, send_message


@pytest.fixture(scope="module")
def dovecot(certificates, mail_emulator):
    """It has no SPECIAL-USE folder, and every path starts with `INBOX.`."""
    with run_dovecot(certificates, mail_emulator.ports.smtp_starttls, "INBOX.") as server:
        yield server


@pytest.fixture
def mailbox(client, dovecot):
    response = client.post(
        "/api/v1/mailboxes", json=dovecot.build_mailbox_request(generate_address())
    )
    assert response.status_code == 201, response.json
    return get_only_row(Mailbox)


@pytest.fixture
def other_client(mailbox, services):
    tls_context = services.network_policy.get_tls_context()
    with IMAPClient(mailbox.imap_host, mailbox.imap_port, ssl_context=tls_context) as imap_client:
        imap_client.login(mailbox.address, ACCOUNT_PASSWORD)
        yield imap_client


@pytest.fixture
def thread(dovecot, mailbox):
    mail = build_mail("Devis signé", "À bientôt")
    mail.add_attachment(b"%PDF-1.7", "application", "pdf", filename=f"{'très ' * 20}long.pdf")
    dovecot.deliver_messages(mailbox.address, [bytes(mail)])
    assert sync_mailbox_now(mailbox.id)
    return get_only_row(Thread)


def test_wrong_password_fails_at_auth(client, dovecot):
    request = dovecot.build_mailbox_request(generate_address()) | {"password": "wrong"}

    assert client.post("/api/v1/mailboxes", json=request).json["details"]["step"] == "auth"


def test_connects_with_starttls(client, dovecot):
    request = dovecot.build_mailbox_request(generate_address())
    request |= {"imapTls": "starttls", "imapPort": dovecot.imap_starttls_port}

    assert client.post("/api/v1/mailboxes", json=request).status_code == 201


def test_sync_reads_the_inbox(thread):
    assert (thread.subject, thread.snippet, thread.unread) == ("Devis signé", "À bientôt", True)


def test_attachment_with_a_continued_name_is_fetched(thread):
    attachment = get_only_row(Attachment)

    assert attachment.name == f"{'très ' * 20}long.pdf"
    assert b"".join(stream_attachment(attachment)) == b"%PDF-1.7"


def test_provider_flag_is_read(mailbox, thread, other_client):
    other_client.select_folder("INBOX")
    other_client.add_flags([1], ["\\Flagged"])

    sync_mailbox_now(mailbox.id)

    assert thread.starred


def test_local_flag_is_written(mailbox, thread, other_client):
    set_threads_unread([thread], False)

    sync_mailbox_now(mailbox.id)

    other_client.select_folder("INBOX")
    assert other_client.search("SEEN") == [1]


def test_expunged_message_is_removed(mailbox, thread, other_client):
    other_client.select_folder("INBOX")
    other_client.delete_messages([1])
    other_client.expunge()

    sync_mailbox_now(mailbox.id)

    assert count_rows(Thread) == 0


def test_archive_folder_is_created_in_the_personal_namespace(mailbox, thread, other_client):
    move_threads([thread], FolderRole.ARCHIVE)

    sync_mailbox_now(mailbox.id)

    assert other_client.select_folder("INBOX.Archive")[b"EXISTS"] == 1
    assert thread.folder_roles == ["archive"]


def test_idle_reports_a_delivery(dovecot, mailbox, services):
    with services.imap_connector.connect(get_imap_login(mailbox)) as session:
        session.select_folder("INBOX")
        changes = session.watch_folder(0.1)
        assert [next(changes), next(changes)] == [True, False]

        dovecot.deliver_messages(mailbox.address, [bytes(build_mail())])

        assert wait_until(lambda: next(changes))


def test_submitted_mail_reaches_its_recipient(client, mailbox):
    recipient = generate_address()

    send_message(client, mailbox, to=[recipient], subject="Devis signé")

    assert [mail["Subject"] for mail in list_delivered_mail(recipient)] == ["Devis signé"]


def test_localised_folder_receives_the_sent_copy(client, mailbox, other_client, clock):
    other_client.create_folder("INBOX.Éléments envoyés")
    send_message(client, mailbox)

    clock.shift(timedelta(minutes=5))
    run_delivery_sweep()
    sync_mailbox_now(mailbox.id)

    folders = db.session.scalars(select(Folder))
    assert {folder.name: folder.role for folder in folders} == {
        "INBOX": "inbox",
        "Éléments envoyés": "sent",
    }
    assert get_only_row(MessageLocation).message_id == get_only_row(Message).id
