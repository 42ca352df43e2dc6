import random

import pytest

from courlis.mail import search, search_index
from tests.support.factories import MailboxFactory
from tests.support.threads import create_indexed_thread, fetch_thread_page, list_subjects


@pytest.fixture
def quote_thread(mailbox):
    return create_indexed_thread(
        mailbox,
        subject="Devis signé",
        sender="Hélène Martin helene@atelier.example",
        recipient="Paul Roy paul@studio.example",
        body_text="Bonjour,\nComme convenu hier, voici la maquette au cœur du projet 東京都.",
        file_name="annexe_technique.pdf",
        has_attachments=True,
        folder_roles=["archive"],
    )


@pytest.mark.parametrize(
    "query",
    [
        "SIGNE",
        "hélène",
        "helene@atelier.example",
        "helene@atel",
        "paul",
        "maq",
        "coeur",
        "technique",
        "京都",
        "devis maquette",
        '"voici la maquette"',
        "from:helene",
        'from:"Hélène Martin"',
        "From: atelier.example",
        "to:paul",
        "subject:devis",
        "has:attachment",
        "devis from:",
    ],
)
def test_query_finds_the_thread(client, mailbox, quote_thread, query):
    create_indexed_thread(mailbox, body_text="Unrelated")

    assert list_subjects(client, q=query) == [quote_thread.subject]


@pytest.mark.parametrize(
    "query",
    [
        "from:paul",
        "devis facture",
        '"maquette voici"',
        '"voici la maq"',
        "helene@stud",
        "devis is:unread",
        "'&|!:*\\ (",
        "from:",
    ],
)
def test_query_does_not_find_the_thread(client, quote_thread, query):
    assert list_subjects(client, q=query) == []


def test_phrase_does_not_match_other_words_with_equal_hashes(client, mailbox, monkeypatch):
    monkeypatch.setattr(search_index, "crc32", lambda _word: 0)
    create_indexed_thread(mailbox, body_text="Voici la maquette")

    assert list_subjects(client, q='"maquette voici"') == []


def test_phrase_is_found_at_the_end_of_a_long_message(client, mailbox):
    thread = create_indexed_thread(mailbox, body_text="la " * 20_000 + "maquette finale")

    assert list_subjects(client, q='"la maquette finale"') == [thread.subject]


def test_search_excludes_mail_of_other_users(client):
    create_indexed_thread(MailboxFactory(), subject="Devis")

    assert list_subjects(client, q="devis") == []


def test_result_has_the_matching_passage_and_words(client, quote_thread):
    [item] = fetch_thread_page(client, q="signe coeur")["items"]

    assert item["searchMatch"] == {
        "excerpt": "…maquette au cœur du projet 東京都.",
        "words": ["cœur", "signé"],
    }


def test_excerpt_is_the_file_name_when_only_that_matches(client, quote_thread):
    [item] = fetch_thread_page(client, q="annexe")["items"]

    assert item["searchMatch"]["excerpt"] == "annexe_technique.pdf"


def test_pages_continue_from_recent_threads_into_the_index(client, mailbox, monkeypatch):
    monkeypatch.setattr(search, "SCANNED_THREAD_COUNTS", (1, 4))
    for index in range(6):
        create_indexed_thread(mailbox, subject=f"Devis {index}")

    first_page = fetch_thread_page(client, q="devis", limit=3)
    second_page = fetch_thread_page(client, q="devis", limit=3, cursor=first_page["nextCursor"])

    subjects = [item["subject"] for item in first_page["items"] + second_page["items"]]
    assert subjects == [f"Devis {index}" for index in reversed(range(6))]


def test_body_larger_than_a_tsvector_is_searchable(client, mailbox):
    body_text = " ".join(f"w{index}" for index in range(400_000))
    thread = create_indexed_thread(mailbox, body_text=body_text)

    assert list_subjects(client, q="w20000") == [thread.subject]


def test_body_that_folding_lengthens_is_searchable(client, mailbox):
    syllables = random.Random(1).choices([chr(code) for code in range(0xAC00, 0xD7A4)], k=150_000)
    thread = create_indexed_thread(mailbox, body_text="Devis " + "".join(syllables))

    assert list_subjects(client, q="devis") == [thread.subject]
