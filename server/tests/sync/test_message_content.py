import random

import pytest

from courlis.core.clock import get_current_time
from courlis.mail.attachment_content import AttachmentUnavailableError, stream_attachment
from courlis.mail.models import Attachment, Message, MessageKind
from tests.support.provider_account import build_mail
from tests.support.queries import get_only_row


def build_multipart(subtype, *parts):
    body = "".join(f"--{subtype}\n{part}\n" for part in parts)
    return f"Content-Type: multipart/{subtype}; boundary={subtype}\n\n{body}--{subtype}--\n"


def receive_raw_message(account, text, encoding="utf-8"):
    account.receive_mail(f"MIME-Version: 1.0\n{text}".replace("\n", "\r\n").encode(encoding))
    return get_only_row(Message)


def receive_report(account, *recipient_fields):
    blocks = [
        f"Final-Recipient: rfc822; {address}\nAction: {action}\nStatus: {status}\n"
        for address, action, status in recipient_fields
    ]
    status_part = "\n".join(
        ["Content-Type: message/delivery-status\n\nReporting-MTA: dns; mx\n", *blocks]
    )
    return receive_raw_message(account, build_multipart("report", "\nSorry.", status_part))


def receive_attachment(account, content, transfer_encoding="base64"):
    mail = build_mail()
    mail.add_attachment(content, "application", "pdf", cte=transfer_encoding, filename="devis.pdf")
    account.receive_mail(mail)
    return get_only_row(Attachment)


def test_latin_1_subject_is_read_as_windows_1252(account):
    message = receive_raw_message(account, "Subject: =?ISO-8859-1?Q?L=92offre_=E0_1200_=80?=\n\nx")

    assert message.subject == "L’offre à 1200 €"


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_text_without_a_declared_charset_keeps_its_accents(account, encoding):
    message = receive_raw_message(account, "Subject: Devis signé\n\nÀ très bientôt", encoding)

    assert (message.subject, message.body_text) == ("Devis signé", "À très bientôt")


def test_html_around_an_inline_file_is_kept_with_the_file(account):
    pdf_part = (
        "Content-Type: application/pdf\n"
        "Content-Disposition: inline; filename*=utf-8''devis%20sign%C3%A9.pdf\n\n%PDF"
    )
    html_parts = [f"Content-Type: text/html\n\n{text}" for text in ("Bonjour", "Cordialement")]
    mixed_part = build_multipart("mixed", html_parts[0], pdf_part, html_parts[1])

    message = receive_raw_message(account, build_multipart("alternative", "\nTexte", mixed_part))

    assert message.body_html.split() == ["Bonjour", "Cordialement"]
    assert [attachment.name for attachment in message.attachments] == ["devis signé.pdf"]
    assert message.thread.has_attachments


def test_nul_characters_are_removed(account):
    text = "Subject: =?utf-8?q?a=00b?=\nContent-Transfer-Encoding: quoted-printable\n\nc=00d"

    message = receive_raw_message(account, text)

    assert (message.subject, message.body_text) == ("ab", "cd")


def test_message_with_an_oversized_sender_is_stored(account):
    local_part = random.Random(1).randbytes(5000).hex()

    message = receive_raw_message(account, f"From: {local_part}@client.example\n\nBonjour")

    assert (message.from_address, message.body_text) == ("", "Bonjour")


def test_future_date_is_replaced_by_the_time_of_arrival(account):
    message = receive_raw_message(account, "Date: Fri, 31 Dec 2099 23:59:59 +0000\n\nx")

    assert message.sent_at <= get_current_time()


def test_bounce_lists_only_the_failed_recipients(account):
    message = receive_report(
        account, ("a@client.example", "delayed", "4.4.1"), ("B@client.example", "failed", "5.1.1")
    )

    assert (message.kind, message.is_permanent_failure) == (MessageKind.BOUNCE, True)
    assert message.failed_recipients == ["b@client.example"]


@pytest.mark.parametrize("status", ["5.2.2", "4.4.7"])
def test_bounce_with_a_transient_cause_is_not_permanent(account, status):
    message = receive_report(account, ("a@client.example", "failed", status))

    assert (message.kind, message.is_permanent_failure) == (MessageKind.BOUNCE, False)


def test_delay_warning_is_not_a_bounce(account):
    assert (
        receive_report(account, ("a@client.example", "delayed", "4.4.1")).kind == MessageKind.DELAY
    )


def test_read_receipt_is_recognised(account):
    receipt_part = "Content-Type: message/disposition-notification\n\nDisposition: displayed"

    message = receive_raw_message(account, build_multipart("report", "\nRead.", receipt_part))

    assert message.kind == MessageKind.READ_RECEIPT


def test_newsletter_keeps_its_unsubscribe_headers(account):
    headers = "List-Unsubscribe: <https://news.example/u>\nList-Unsubscribe-Post: One-Click"

    message = receive_raw_message(account, f"{headers}\n\nNews")

    assert message.thread.is_newsletter
    assert (message.list_unsubscribe, message.list_unsubscribe_post) == (
        "<https://news.example/u>",
        "One-Click",
    )


@pytest.mark.parametrize("transfer_encoding", ["base64", "quoted-printable"])
def test_attachment_streams_in_bounded_chunks(account, monkeypatch, transfer_encoding):
    monkeypatch.setattr("courlis.mail.attachment_content.CHUNK_BYTES", 1001)
    content = random.Random(1).randbytes(5000)

    chunks = list(stream_attachment(receive_attachment(account, content, transfer_encoding)))

    assert b"".join(chunks) == content
    assert max(map(len, chunks)) <= 1001


def test_attachment_is_unavailable_under_an_outdated_uidvalidity(account):
    attachment = receive_attachment(account, b"%PDF")

    account.call_folder_api("POST", "INBOX", "/uidvalidity", {})

    with pytest.raises(AttachmentUnavailableError):
        stream_attachment(attachment)
