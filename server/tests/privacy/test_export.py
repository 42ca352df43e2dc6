import csv
import json
import secrets
import tracemalloc
from contextlib import closing
from datetime import timedelta
from email import message_from_bytes, policy
from io import BytesIO, StringIO
from mailbox import mbox
from uuid import uuid4
from zipfile import ZipFile

import icalendar
import pytest

from courlis.core.clock import get_current_time
from courlis.core.file_store import delete_path, get_file_system
from courlis.secure_messages.models import SecureMessage
from courlis.tracking.models import TrackedMessage
from tests.support.crm import ContactFactory, DealFactory
from tests.support.factories import MessageFactory, ThreadFactory
from tests.support.queries import get_only_row
from tests.support.sending import send_message, upload_file
from tests.support.tasks import run_queued_tasks, run_task

MEGABYTE = 1024 * 1024


def build_export(client):
    client.post("/api/v1/data-export")
    run_queued_tasks(["default"])
    return client.get("/api/v1/data-export").json["export"]


def export_entries(client):
    assert build_export(client)["state"] == "ready"
    with ZipFile(BytesIO(client.get("/api/v1/data-export/content").data)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def get_only_entry(entries, suffix):
    [content] = [content for name, content in entries.items() if name.endswith(suffix)]
    return content


def export_mail(client, tmp_path):
    path = tmp_path / "mail.mbox"
    path.write_bytes(get_only_entry(export_entries(client), ".mbox"))
    with closing(mbox(path)) as mail_file:
        return [
            message_from_bytes(mail_file.get_bytes(key), policy=policy.default)
            for key in mail_file.iterkeys()
        ]


def test_json_holds_only_the_rows_of_the_user(client, mailbox):
    MessageFactory(thread__mailbox=mailbox, subject="Devis")
    MessageFactory(subject="Another user's mail")

    rows = json.loads(export_entries(client)["data/messages.json"])

    assert [row["subject"] for row in rows] == ["Devis"]


@pytest.mark.parametrize(
    ("file_name", "column", "expected_value"),
    [("contacts.csv", "Name", "Camille Morel"), ("deals.csv", "Title", "Spring catalogue")],
)
def test_crm_is_exported_as_csv(user, client, file_name, column, expected_value):
    DealFactory(contact=ContactFactory(user_id=user.id))

    [row] = csv.DictReader(StringIO(export_entries(client)[file_name].decode("utf-8-sig")))

    assert row[column] == expected_value


def test_events_are_exported_as_ics(client):
    start = get_current_time()
    end = start + timedelta(hours=1)
    event = {"id": uuid4(), "title": "Kick-off", "start": start.isoformat(), "end": end.isoformat()}
    client.post("/api/v1/events", json=event)

    calendar = icalendar.Calendar.from_ical(export_entries(client)["events.ics"])

    assert [component["SUMMARY"] for component in calendar.walk("VEVENT")] == ["Kick-off"]


def test_mbox_keeps_headers_and_bodies(client, mailbox, tmp_path):
    MessageFactory(
        thread__mailbox=mailbox, subject="Devis d’été", from_name="Inès", body_html="<p>Été</p>"
    )

    [mail] = export_mail(client, tmp_path)

    assert mail["Subject"] == "Devis d’été"
    assert mail["From"].addresses[0].display_name == "Inès"
    assert mail.get_body(("html",)).get_content() == "<p>Été</p>"


@pytest.mark.parametrize(
    "fields",
    [
        {"body_text": "Hello\n\nFrom Monday we are closed"},
        {"subject": "Hello\n\nFrom Monday"},
        {"from_address": "inès@société.example"},
        {"from_address": "", "subject": "", "body_text": ""},
    ],
)
def test_unusual_mail_is_one_mbox_message(client, mailbox, tmp_path, fields):
    MessageFactory(thread__mailbox=mailbox, **fields)

    assert len(export_mail(client, tmp_path)) == 1


def test_sent_file_is_exported_under_its_name(client, mailbox):
    send_message(client, mailbox, attachments=[upload_file(client, "Quote.pdf", b"%PDF quote")])

    assert get_only_entry(export_entries(client), "/Quote.pdf") == b"%PDF quote"


def test_file_name_cannot_leave_its_directory(client):
    upload_file(client, "../../Quote.pdf", b"%PDF quote")

    [name] = [name for name in export_entries(client) if name.endswith("Quote.pdf")]

    assert ".." not in name


def test_secure_message_is_exported_decrypted(client, mailbox):
    attachment = upload_file(client, "Bank.pdf", b"%PDF bank")
    send_message(client, mailbox, pin="482913", bodyHtml="<p>IBAN</p>", attachments=[attachment])

    entries = export_entries(client)

    assert b"<p>IBAN</p>" in get_only_entry(entries, "/message.html")
    assert get_only_entry(entries, "/Bank.pdf") == b"%PDF bank"


def test_export_holds_no_secret(client, mailbox):
    send_message(client, mailbox, pin="482913", tracked=False)
    send_message(client, mailbox, tracked=True)
    mailbox.secret = "provider-password"
    secure_message = get_only_row(SecureMessage)
    secret_values = [
        mailbox.secret,
        secure_message.content_key,
        secure_message.pin_hash,
        secure_message.token,
        get_only_row(TrackedMessage).consent_token,
    ]

    content = b"".join(export_entries(client).values()).replace(b"=\n", b"").decode()

    assert [value for value in secret_values if value in content] == []


def test_memory_does_not_grow_with_the_mail(client, mailbox):
    thread = ThreadFactory(mailbox=mailbox)
    MessageFactory.create_batch(100, thread=thread, body_text=f"{secrets.token_hex(30)}\n" * 2000)
    build_export(client)

    tracemalloc.start()
    build_export(client)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 6 * MEGABYTE


def test_second_request_returns_the_export_in_progress(client):
    first_export = client.post("/api/v1/data-export").json

    assert client.post("/api/v1/data-export").json == first_export


def test_unreadable_file_fails_the_export(client, mailbox):
    send_message(client, mailbox, pin="482913")
    delete_path(get_only_row(SecureMessage).cipher_ref)

    assert build_export(client)["state"] == "failed"


def test_export_is_unavailable_after_7_days(client, clock):
    build_export(client)

    clock.shift(timedelta(days=7))

    assert client.get("/api/v1/data-export/content").status_code == 404


def test_expired_export_is_deleted_from_the_file_store(user, client, clock):
    build_export(client)
    clock.shift(timedelta(days=7))

    run_task("default.sweep_data_exports")

    assert get_file_system().find(str(user.id)) == []
