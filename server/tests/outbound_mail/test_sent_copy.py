from datetime import timedelta

from courlis.mail.models import Message, MessageLocation, SendState, Thread
from courlis.sync.mailbox_sync import sync_mailbox_now
from dev.mail_emulator import ACCOUNT_PASSWORD
from tests.support.mail_emulator import list_delivered_mail
from tests.support.queries import get_only_row
from tests.support.sending import run_delivery_sweep, send_message


def test_one_copy_is_filed_when_the_provider_files_none(client, mailbox, recipient, clock):
    send_message(client, mailbox, bcc=[recipient])

    for _ in range(2):
        clock.shift(timedelta(hours=1))
        run_delivery_sweep()

    [sent_copy] = list_delivered_mail(mailbox.address, "Sent")
    assert sent_copy["Bcc"] == recipient


def test_no_copy_is_added_to_one_that_the_provider_files_late(
    client, mailbox, recipient, mail_emulator, clock
):
    send_message(client, mailbox, to=[recipient])
    clock.shift(timedelta(seconds=3))
    run_delivery_sweep()
    mail_emulator.add_message(mailbox.address, mail_emulator.list_messages(recipient)[0], "Sent")

    clock.shift(timedelta(minutes=1))
    run_delivery_sweep()

    assert len(list_delivered_mail(mailbox.address, "Sent")) == 1


def test_failure_to_file_retries_only_the_copy(client, mailbox, recipient, clock):
    send_message(client, mailbox, to=[recipient])
    mailbox.secret = "wrong password"
    clock.shift(timedelta(minutes=1))
    run_delivery_sweep()
    assert list_delivered_mail(mailbox.address, "Sent") == []
    assert get_only_row(Message).send_state == SendState.SENT

    mailbox.secret = ACCOUNT_PASSWORD
    clock.shift(timedelta(minutes=5))
    run_delivery_sweep()

    assert len(list_delivered_mail(mailbox.address, "Sent")) == 1
    assert len(list_delivered_mail(recipient)) == 1


def test_synced_copy_is_the_same_message(client, mailbox, clock):
    send_message(client, mailbox)
    clock.shift(timedelta(minutes=1))
    run_delivery_sweep()

    sync_mailbox_now(mailbox.id)

    assert get_only_row(MessageLocation).message_id == get_only_row(Message).id


def test_answer_that_precedes_the_copy_joins_the_thread(client, mailbox, recipient, mail_emulator):
    send_message(client, mailbox, to=[recipient])
    message_id = list_delivered_mail(recipient)[0]["Message-ID"]
    answer = f"From: {recipient}\r\nSubject: Yes\r\nIn-Reply-To: {message_id}\r\n\r\nAgreed"
    mail_emulator.add_message(mailbox.address, answer.encode())

    sync_mailbox_now(mailbox.id)

    assert get_only_row(Thread).message_count == 2
