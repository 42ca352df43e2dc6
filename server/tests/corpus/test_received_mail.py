"""Public mail samples, delivered over IMAP and read back through the API."""

import json
import os
import unicodedata
from pathlib import Path

import pytest

from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.dovecot import run_dovecot
from tests.support.factories import MailboxFactory

MIN_KIND_ACCURACY = 0.97


@pytest.fixture(scope="module")
def dovecot(certificates, mail_emulator):
    with run_dovecot(certificates, mail_emulator.ports.smtp_starttls) as server:
        yield server


@pytest.fixture(params=["emulator", "dovecot"])
def deliver_to_new_mailbox(request, user, mail_emulator, dovecot):
    """The two servers describe malformed MIME differently."""

    def deliver_to_emulator(raw_message):
        mailbox = MailboxFactory(user=user, is_primary=False)
        mail_emulator.add_message(mailbox.address, raw_message)
        return mailbox

    def deliver_to_dovecot(raw_message):
        mailbox = MailboxFactory(user=user, is_primary=False, imap_port=dovecot.imap_tls_port)
        dovecot.deliver_messages(mailbox.address, [raw_message])
        return mailbox

    return deliver_to_emulator if request.param == "emulator" else deliver_to_dovecot


@pytest.fixture
def read_corpus(client, deliver_to_new_mailbox):
    def read_samples(set_name):
        """Yield each sample's expected values with the message that the API returns."""
        directory = Path(os.environ["CORPUS_DIRECTORY"]) / set_name
        for sample in json.loads((directory / "expected.json").read_text()):
            mailbox = deliver_to_new_mailbox((directory / sample["file"]).read_bytes())
            assert sync_mailbox_now(mailbox.id), sample["file"]
            [thread] = client.get(f"/api/v1/threads?view=all&mailboxId={mailbox.id}").json["items"]
            [message] = client.get(f"/api/v1/threads/{thread['id']}").json["messages"]
            yield sample, message

    return read_samples


def normalize_text(text):
    return " ".join(unicodedata.normalize("NFC", text).split())


def normalize_names(names):
    return sorted(normalize_text(name) for name in names if name)


def list_differing_fields(sample, message):
    names = normalize_names(attachment["name"] for attachment in message["attachments"])
    checks = {
        "subject": lambda expected: normalize_text(expected) == normalize_text(message["subject"]),
        "from": lambda expected: expected.lower() == message["from"],
        "attachments": lambda expected: normalize_names(expected) == names,
        "body_contains": lambda expected: (
            normalize_text(expected) in normalize_text(message["bodyText"])
        ),
    }
    return [
        field
        for field, check in checks.items()
        if sample[field] is not None and not check(sample[field])
    ]


def test_every_mime_sample_is_read_as_expected(read_corpus):
    differences = {
        sample["file"]: fields
        for sample, message in read_corpus("mime")
        if (fields := list_differing_fields(sample, message))
    }

    assert differences == {}


def test_automatic_mail_is_told_from_human_replies(read_corpus):
    results = [
        (sample["file"], sample["kind"], message["kind"])
        for sample, message in read_corpus("bounces")
    ]

    differences = [
        (name, expected, actual) for name, expected, actual in results if expected != actual
    ]
    print(f"{len(differences)} of {len(results)} files differ: {differences}")
    assert all(expected != "human" for _name, expected, _actual in differences), differences
    assert 1 - len(differences) / len(results) >= MIN_KIND_ACCURACY, differences
