import json
import os
from pathlib import Path

from tests.support.clients import create_signed_in_client
from tests.support.crm import import_contacts, list_contacts
from tests.support.factories import UserFactory


def is_imported(expected_contact, contacts):
    expected_emails = {email.lower() for email in expected_contact["emails"]}
    return any(
        expected_contact["name"] in (None, contact["name"])
        and set(contact["emails"]) == expected_emails
        for contact in contacts
    )


def imports_as_expected(directory, entry):
    client = create_signed_in_client(UserFactory())
    import_contacts(client, (directory / entry["file"]).read_bytes())
    contacts = list_contacts(client)
    return len(contacts) == len(entry["contacts"]) and all(
        is_imported(expected, contacts) for expected in entry["contacts"]
    )


def test_every_contact_file_is_imported(app):
    directory = Path(os.environ["CORPUS_DIRECTORY"]) / "contacts"
    entries = json.loads((directory / "expected.json").read_text())

    assert [entry["file"] for entry in entries if not imports_as_expected(directory, entry)] == []
