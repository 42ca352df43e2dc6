import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from selectolax.lexbor import LexborHTMLParser
from sqlalchemy import text

from courlis.core.database import Base, db
from courlis.core.file_store import get_file_system, read_file
from courlis.secure_messages.models import SecureMessage
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import MailboxFactory, UserFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.queries import get_only_row
from tests.support.sending import get_html_body, run_delivery_sweep, send_message, upload_file

PIN = "482913"
WRONG_PIN = "000000"
PLAINTEXT = "confidentialfigure"


@dataclass
class SentSecureMessage:
    sender: str
    recipient: str
    api_path: str
    page_path: str


def get_latest_page_path(recipient):
    html = get_html_body(list_delivered_mail(recipient)[-1])
    return urlsplit(LexborHTMLParser(html).css_first("a").attributes["href"]).path


@pytest.fixture
def sent(client, user, caplog):
    caplog.set_level(logging.DEBUG)
    mailbox, recipient = MailboxFactory(user=user), generate_address()
    attachment = upload_file(client, f"{PLAINTEXT}.pdf", PLAINTEXT.encode())
    message = send_message(
        client,
        mailbox,
        to=[recipient],
        bodyHtml=f"<p>{PLAINTEXT}</p><script>run()</script>",
        attachments=[attachment],
        pin=PIN,
        tracked=False,
    )
    api_path = f"/api/v1/secure-messages/{message['id']}"
    return SentSecureMessage(mailbox.address, recipient, api_path, get_latest_page_path(recipient))


@pytest.fixture
def submit_pin(anonymous_client, sent):
    return lambda pin: anonymous_client.post(sent.page_path, data={"pin": pin})


def get_download_grant(response):
    return LexborHTMLParser(response.text).css_first("[name=grant]").attributes["value"]


def test_correct_pin_shows_the_sanitised_message(submit_pin):
    response = submit_pin(PIN)

    assert f"<p>{PLAINTEXT}</p>" in response.text
    assert "run()" not in response.text


def test_opened_message_is_not_cached(submit_pin):
    assert submit_pin(PIN).headers["Cache-Control"] == "no-store"


def test_plaintext_is_stored_sent_and_logged_nowhere(user, sent, submit_pin, clock, caplog):
    submit_pin(PIN)
    clock.shift(timedelta(minutes=1))
    run_delivery_sweep()

    statements = [text(f"SELECT t::text FROM {name} t") for name in Base.metadata.tables]
    rows = [row for statement in statements for row in db.session.scalars(statement)]
    files = [read_file(file_ref) for file_ref in get_file_system().find(str(user.id))]
    mails = list_delivered_mail(sent.recipient) + list_delivered_mail(sent.sender, "Sent")
    parts = [
        (part.items(), part.get_payload(decode=True)) for mail in mails for part in mail.walk()
    ]
    logs = [record.getMessage() for record in caplog.get_records("setup") + caplog.records]
    assert (len(files), len(mails)) == (2, 2)
    assert PLAINTEXT not in repr([rows, files, parts, logs])


def test_expiry_date_is_in_the_senders_time_zone(submit_pin):
    get_only_row(SecureMessage).expires_at = datetime(2099, 2, 9, 23, 30, tzinfo=UTC)

    assert "10 February 2099" in submit_pin(PIN).text


def test_wrong_pin_shows_the_attempts_left(submit_pin):
    assert "4 attempts left" in submit_pin(WRONG_PIN).text


def test_five_wrong_pins_lock_out_the_correct_one(client, sent, submit_pin):
    for _ in range(5):
        submit_pin(WRONG_PIN)

    assert PLAINTEXT not in submit_pin(PIN).text
    assert client.get(sent.api_path).json["state"] == "locked"


def test_twenty_simultaneous_wrong_pins_spend_five_attempts(submit_pin):
    responses = run_concurrently([lambda: submit_pin(WRONG_PIN)] * 20)

    assert sorted(response.status_code for response in responses) == [410] * 16 + [422] * 4
    assert get_only_row(SecureMessage).failed_attempts == 5


def test_get_spends_no_attempt(anonymous_client, sent):
    response = anonymous_client.get(sent.page_path, query_string={"pin": WRONG_PIN})

    assert "5 attempts left" in response.text


def test_incomplete_pin_spends_no_attempt(submit_pin):
    assert "5 attempts left" in submit_pin("482").text


def test_page_follows_the_language_of_the_browser(anonymous_client, sent):
    response = anonymous_client.get(sent.page_path, headers={"Accept-Language": "fr-FR"})

    assert "Encore 5 essais" in response.text


def test_only_the_sender_keeps_access_after_30_days(client, sent, submit_pin, clock):
    clock.shift(timedelta(days=30, seconds=1))

    sender_copy = client.get(sent.api_path).json
    assert submit_pin(PIN).status_code == 410
    assert (sender_copy["state"], sender_copy["bodyHtml"]) == ("expired", f"<p>{PLAINTEXT}</p>")


def test_sender_sees_that_the_message_was_opened(client, sent, submit_pin):
    assert client.get(sent.api_path).json["openedAt"] is None

    submit_pin(PIN)

    assert client.get(sent.api_path).json["openedAt"] is not None


def test_attachment_downloads_after_the_pin(anonymous_client, sent, submit_pin):
    grant = get_download_grant(submit_pin(PIN))

    response = anonymous_client.post(f"{sent.page_path}/attachments/0", data={"grant": grant})

    assert (response.text, response.headers["Cache-Control"]) == (PLAINTEXT, "no-store")


def test_attachment_is_refused_without_the_pin(anonymous_client, sent):
    assert anonymous_client.post(f"{sent.page_path}/attachments/0").status_code == 422


def test_revocation_ends_access_to_attachments(client, anonymous_client, sent, submit_pin):
    grant = get_download_grant(submit_pin(PIN))

    client.post(f"{sent.api_path}/revocation")

    response = anonymous_client.post(f"{sent.page_path}/attachments/0", data={"grant": grant})
    assert response.status_code == 410


def test_sending_again_replaces_the_link_and_pin(client, anonymous_client, sent, submit_pin):
    client.post(f"{sent.api_path}/resends", json={"id": str(uuid4()), "pin": "111222"})
    run_delivery_sweep()

    response = anonymous_client.post(get_latest_page_path(sent.recipient), data={"pin": "111222"})
    assert f"{PLAINTEXT}.pdf" in response.text
    assert submit_pin(PIN).status_code == 410


def test_sender_downloads_an_attachment(client, sent):
    assert client.get(f"{sent.api_path}/attachments/0").text == PLAINTEXT


def test_secure_message_of_another_user_is_not_found(sent):
    assert create_signed_in_client(UserFactory()).get(sent.api_path).status_code == 404
