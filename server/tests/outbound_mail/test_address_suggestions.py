import pytest

from courlis.mail.models import MessageKind, SearchEntry
from courlis.mail.search_index import build_search_columns
from tests.support.crm import ContactFactory
from tests.support.factories import MailboxFactory, MessageFactory
from tests.support.sending import post_message


def receive_message(mailbox, name, address, **fields):
    search_columns = build_search_columns("", f"{name} {address}", [], "", [])
    MessageFactory(
        thread__mailbox=mailbox,
        from_name=name,
        from_address=address,
        search_entry=SearchEntry(user_id=mailbox.user_id, **search_columns),
        **fields,
    )


def list_suggested_addresses(client, query_text):
    response = client.get("/api/v1/address-suggestions", query_string={"q": query_text})
    return [item["address"] for item in response.json["items"]]


@pytest.mark.parametrize("query_text", ["hele", "MART", "hélène m", "hm@atel"])
def test_sender_is_found_by_a_prefix_of_name_or_address(client, mailbox, query_text):
    receive_message(mailbox, "Hélène Martin", "hm@atelier.example")

    assert list_suggested_addresses(client, query_text) == ["hm@atelier.example"]


def test_matching_recipient_ranks_above_a_sender(client, mailbox):
    receive_message(mailbox, "Paul Roy", "paul@a.example")
    post_message(client, mailbox, to=["paula@b.example", "yanis@b.example"])

    assert list_suggested_addresses(client, "pau") == ["paula@b.example", "paul@a.example"]


def test_contact_without_mail_is_suggested(client, user):
    ContactFactory(user_id=user.id, name="Hélène Martin", emails=["hm@atelier.example"])

    assert list_suggested_addresses(client, "hele") == ["hm@atelier.example"]


def test_contact_of_another_user_is_not_suggested(client):
    ContactFactory(user_id=MailboxFactory().user_id, name="Hélène Martin")

    assert list_suggested_addresses(client, "hele") == []


def test_newsletter_sender_is_not_suggested(client, mailbox):
    receive_message(mailbox, "Weekly", "weekly@a.example", kind=MessageKind.NEWSLETTER)

    assert list_suggested_addresses(client, "week") == []


def test_correspondent_of_another_user_is_not_suggested(client):
    receive_message(MailboxFactory(), "Paul Roy", "paul@a.example")

    assert list_suggested_addresses(client, "paul") == []
