from datetime import timedelta

from courlis.tracking.consents import record_consent
from courlis.tracking.instrumentation import ATTACHMENT_PATH, LINK_PATH, PIXEL_PATH
from tests.support.factories import MessageFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.sending import (
    get_html_body,
    post_message,
    run_delivery_sweep,
    send_message,
    upload_file,
)


def test_message_is_tracked_by_default(client, mailbox, recipient):
    send_message(client, mailbox, to=[recipient])

    html = get_html_body(list_delivered_mail(recipient)[0])
    assert (html.count(PIXEL_PATH), html.count(LINK_PATH)) == (1, 1)


def test_sent_copy_has_no_tracked_url(client, mailbox, settings, clock):
    send_message(client, mailbox, attachments=[{**upload_file(client), "isLink": True}])

    clock.shift(timedelta(minutes=1))
    run_delivery_sweep()

    [sent_copy] = list_delivered_mail(mailbox.address, "Sent")
    assert settings.public_url not in get_html_body(sent_copy)
    assert [part.get_filename() for part in sent_copy.iter_attachments()] == ["Quote.pdf"]


def test_reply_does_not_quote_earlier_tracking(client, mailbox, recipient):
    first_recipient = generate_address()
    send_message(client, mailbox, to=[first_recipient])
    tracked_html = get_html_body(list_delivered_mail(first_recipient)[0])
    source = MessageFactory(thread__mailbox=mailbox, body_html=f"<blockquote>{tracked_html}")

    send_message(client, mailbox, to=[recipient], sourceMessageId=str(source.id), tracked=False)

    html = get_html_body(list_delivered_mail(recipient)[0])
    assert "https://studio.example/work" in html
    assert PIXEL_PATH not in html


def test_linked_file_is_replaced_by_its_link(client, mailbox, recipient):
    attachments = [{**upload_file(client), "isLink": True}]

    send_message(client, mailbox, to=[recipient], attachments=attachments)

    [mail] = list_delivered_mail(recipient)
    assert ATTACHMENT_PATH in get_html_body(mail)
    assert list(mail.iter_attachments()) == []


def test_untracked_message_attaches_a_linked_file(client, mailbox, recipient, settings):
    attachments = [{**upload_file(client), "isLink": True}]

    send_message(client, mailbox, to=[recipient], attachments=attachments, tracked=False)

    [mail] = list_delivered_mail(recipient)
    assert settings.public_url not in get_html_body(mail)
    assert [part.get_filename() for part in mail.iter_attachments()] == ["Quote.pdf"]


def test_refusal_after_queueing_sends_the_message_untracked(client, user, mailbox, recipient):
    post_message(client, mailbox, to=[recipient])
    record_consent(user.id, recipient, is_allowed=False, wording="Refuse tracking")

    run_delivery_sweep()

    assert PIXEL_PATH not in get_html_body(list_delivered_mail(recipient)[0])
