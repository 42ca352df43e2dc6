import pytest
from sqlalchemy import select

from courlis.core.database import db
from courlis.mail.models import Message, MessageKind, MessageLocation, SendState
from courlis.mail.sent_copies import file_sent_copy, record_rewritten_message_id
from courlis.mail.thread_summaries import refresh_threads
from tests.support.factories import MessageFactory
from tests.support.provider_account import SENDER_ADDRESS, build_mail
from tests.support.queries import get_only_row

REWRITTEN_ID = "rewritten@prod.outlook.example"


@pytest.fixture
def message(mailbox):
    return MessageFactory(
        thread__mailbox=mailbox,
        from_address=mailbox.address,
        to=[{"name": "", "address": SENDER_ADDRESS}],
        body_text="As written",
        sent_by_user=True,
        send_state=SendState.SENT,
    )


def build_copy(message, **headers):
    headers = {"message_id": f"<{message.message_id_header}>", **headers}
    return build_mail(message.subject, "As delivered", message.from_address, **headers)


def test_message_without_a_copy_counts_as_sent(message):
    refresh_threads([message.thread_id])

    assert message.thread.folder_roles == ["sent"]


def test_sent_copy_is_linked_and_keeps_the_stored_body(account, message):
    account.receive_mail(build_copy(message), folder="Sent")

    assert get_only_row(MessageLocation).message_id == message.id
    assert get_only_row(Message).body_text == "As written"


def test_sent_copy_with_a_rewritten_id_is_linked_by_the_courlis_header(account, message):
    copy = build_copy(message, message_id=f"<{REWRITTEN_ID}>", x_courlis_message_id=str(message.id))

    account.receive_mail(copy, folder="Sent")

    assert get_only_row(Message).rewritten_message_id == REWRITTEN_ID


def test_courlis_header_is_ignored_outside_sent(account, message):
    threads = account.receive_mail(build_mail(x_courlis_message_id=str(message.id)))

    assert len(threads) == 2


def test_reply_to_the_rewritten_id_joins_the_thread(account, message):
    record_rewritten_message_id(message, REWRITTEN_ID)

    [thread] = account.receive_mail(build_mail(in_reply_to=f"<{REWRITTEN_ID}>"))

    assert thread.message_count == 2


def test_reply_synced_before_the_rewritten_copy_joins_the_thread(account, message):
    account.add_mail(build_mail(in_reply_to=f"<{REWRITTEN_ID}>"))
    copy = build_copy(message, message_id=f"<{REWRITTEN_ID}>", x_courlis_message_id=str(message.id))

    [thread] = account.receive_mail(copy, folder="Sent")

    assert thread.message_count == 2


def test_reply_within_the_same_second_follows_the_original(account, clock, message):
    [thread] = account.receive_mail(build_mail(in_reply_to=f"<{message.message_id_header}>"))

    assert not thread.is_last_sent_by_user


def test_deleting_the_sent_copy_keeps_the_message_out_of_sent(account, message):
    uid = account.add_mail(build_copy(message), "Sent")
    account.sync_threads()

    account.delete_message(uid, "Sent")
    [thread] = account.sync_threads()

    assert (thread.message_count, thread.folder_roles) == (1, [])


def test_bounce_joins_the_thread_of_the_returned_message(account, message):
    text = (
        f"<{SENDER_ADDRESS}>: 550 5.1.1 User unknown\n\n"
        f"From: {account.address}\nMessage-ID: <{message.message_id_header}>\n"
    )

    account.receive_mail(build_mail("failure notice", text, "MAILER-DAEMON@client.example"))

    bounce = db.session.scalar(select(Message).filter_by(kind=MessageKind.BOUNCE))
    assert bounce.thread_id == message.thread_id
    assert (bounce.failed_recipients, bounce.is_permanent_failure) == ([SENDER_ADDRESS], True)


def test_sent_folder_is_created_for_the_first_copy(account, mailbox, message):
    account.delete_folder("Sent")

    for _ in range(2):
        file_sent_copy(mailbox, message.message_id_header, bytes(build_copy(message)))

    assert account.count_messages("Sent") == [1]
