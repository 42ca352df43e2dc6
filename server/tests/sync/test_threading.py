from datetime import timedelta
from itertools import permutations

import pytest

from courlis.core.clock import get_current_time
from tests.support.provider_account import SENDER_ADDRESS, build_mail


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


def test_equal_subjects_from_unrelated_senders_are_two_threads(account):
    mails = [
        build_mail("Demande de devis", sender=sender)
        for sender in ("a@one.example", "b@two.example")
    ]

    assert len(account.receive_mail(*mails)) == 2


def test_reply_prefix_does_not_join_another_persons_thread(account):
    mails = [build_mail("Devis"), build_mail("Re: Devis", sender="stranger@two.example")]

    assert len(account.receive_mail(*mails)) == 2


def test_repeated_subject_without_a_reply_prefix_starts_a_thread(account):
    assert len(account.receive_mail(build_mail("Facture"), build_mail("Facture"))) == 2


def test_reply_prefix_does_not_join_a_thread_from_last_year(account):
    mails = [build_mail("Devis", date=get_past_time(days=365)), build_mail("Re: Devis")]

    assert len(account.receive_mail(*mails)) == 2


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_tagged_and_headerless_replies_form_one_thread_in_any_order(account, order):
    mails = [
        build_mail(
            "Devis",
            sender=account.address,
            to=SENDER_ADDRESS,
            message_id="<1@studio.example>",
            date=get_past_time(hours=3),
        ),
        build_mail("[D-42] Devis", in_reply_to="<1@studio.example>", date=get_past_time(hours=2)),
        build_mail("RE : Devis", date=get_past_time(hours=1)),
    ]

    for index in order:
        threads = account.receive_mail(mails[index])

    assert [(thread.subject, thread.message_count) for thread in threads] == [("Devis", 3)]


def test_missing_link_merges_two_threads_into_the_older_one(account):
    [older_thread] = account.receive_mail(build_mail("A", message_id="<a@client.example>"))
    account.receive_mail(build_mail("C", in_reply_to="<b@client.example>"))

    threads = account.receive_mail(
        build_mail("B", message_id="<b@client.example>", in_reply_to="<a@client.example>")
    )

    assert threads == [older_thread]
    assert older_thread.message_count == 3


def test_replies_to_an_absent_message_share_a_thread(account):
    mails = [build_mail(subject, references="<absent@client.example>") for subject in "AB"]

    assert len(account.receive_mail(*mails)) == 1


def test_out_of_office_without_reply_headers_joins_the_mail_that_caused_it(account):
    account.add_mail(build_mail("Devis", sender=account.address, to=SENDER_ADDRESS), "Sent")
    account.sync_threads()

    [thread] = account.receive_mail(build_mail("Absence", auto_submitted="auto-replied"))

    assert (thread.message_count, thread.is_last_sent_by_user) == (2, True)
