from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest

from courlis.core.file_store import save_file
from courlis.mail.models import Attachment
from courlis.outbound_mail.models import Upload
from tests.support.clients import create_signed_in_client
from tests.support.factories import MessageFactory, UserFactory
from tests.support.mail_emulator import list_delivered_mail
from tests.support.queries import count_rows
from tests.support.sending import get_html_body, post_message, send_message, upload_file
from tests.support.tasks import run_task


@pytest.fixture
def source(mailbox):
    return MessageFactory(thread__mailbox=mailbox, reference_ids=["root@client.example"])


def add_attachment(message, name, **fields):
    file_ref = save_file(message.user_id, "attachments", BytesIO(b"content"))
    attachment = Attachment(
        user_id=message.user_id,
        id=uuid4(),
        name=name,
        content_type="image/png",
        size=7,
        file_ref=file_ref,
        **fields,
    )
    message.attachments.append(attachment)
    return attachment


def list_files(recipient):
    [mail] = list_delivered_mail(recipient)
    return [
        (part.get_filename(), part.get_content()) for part in mail.walk() if part.get_filename()
    ]


def test_reply_continues_the_thread(client, mailbox, source, recipient):
    result = send_message(client, mailbox, to=[recipient], sourceMessageId=str(source.id))

    [mail] = list_delivered_mail(recipient)
    assert result["threadId"] == str(source.thread_id)
    assert mail["In-Reply-To"] == f"<{source.message_id_header}>"
    assert mail["References"].split() == ["<root@client.example>", mail["In-Reply-To"]]


@pytest.mark.parametrize("includes_quote", [True, False])
def test_reply_quotes_its_source_unless_removed(client, mailbox, source, recipient, includes_quote):
    send_message(
        client,
        mailbox,
        to=[recipient],
        sourceMessageId=str(source.id),
        includesQuote=includes_quote,
    )

    [mail] = list_delivered_mail(recipient)
    assert (source.body_text in get_html_body(mail)) is includes_quote


def test_forward_carries_the_chosen_attachments(client, mailbox, source, recipient):
    attachments = [{"id": str(add_attachment(source, "plan.png").id)}]
    add_attachment(source, "removed.png")

    send_message(
        client,
        mailbox,
        to=[recipient],
        sourceMessageId=str(source.id),
        isForward=True,
        attachments=attachments,
    )

    assert list_files(recipient) == [("plan.png", b"content")]


def test_forward_carries_inline_images(client, mailbox, source, recipient):
    source.body_html = '<img src="cid:logo">'
    add_attachment(source, "logo.png", is_inline=True, content_id="logo")

    send_message(client, mailbox, to=[recipient], sourceMessageId=str(source.id), isForward=True)

    assert list_files(recipient) == [("logo.png", b"content")]


def test_uploaded_file_arrives_with_its_name_and_bytes(client, mailbox, recipient):
    attachment = upload_file(client, "devis signé.pdf", bytes(range(256)))

    send_message(client, mailbox, to=[recipient], attachments=[attachment])

    assert list_files(recipient) == [("devis signé.pdf", bytes(range(256)))]
    assert count_rows(Upload) == 0


def test_attachments_above_25_megabytes_are_refused_with_the_limit(client, mailbox):
    attachments = [upload_file(client, content=bytes(13 * 1024 * 1024)) for _ in range(2)]

    response = post_message(client, mailbox, attachments=attachments)

    assert (response.json["code"], response.json["details"]) == (
        "attachments_too_large",
        {"limit": 25},
    )


def test_upload_of_another_user_is_not_found(client, mailbox):
    attachment = upload_file(create_signed_in_client(UserFactory()))

    assert post_message(client, mailbox, attachments=[attachment]).status_code == 404


def test_abandoned_upload_is_deleted_after_30_days(client, clock):
    upload_file(client)

    clock.shift(timedelta(days=31))
    run_task("default.purge_uploads")

    assert count_rows(Upload) == 0
