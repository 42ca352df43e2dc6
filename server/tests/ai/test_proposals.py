import pytest

from courlis.action_proposals import proposals
from courlis.crm.models import DealStage
from courlis.outbound_mail.models import Delivery
from tests.ai.support import (
    AssistantClient,
    decide_proposals,
    list_activities,
    list_pending_proposals,
)
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.crm import ContactFactory, DealFactory
from tests.support.factories import UserFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.provider_account import ProviderAccount, build_mail
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def assistant(client, mailbox):
    return AssistantClient(client)


@pytest.fixture
def deal(user):
    return DealFactory(contact=ContactFactory(user_id=user.id))


def deliver_and_list_texts(address):
    run_queued_tasks(["send"])
    bodies = [mail.get_body(("plain",)) for mail in list_delivered_mail(address)]
    return [body.get_content().replace("\r\n", "\n").strip() for body in bodies]


def test_unconfirmed_email_is_not_sent(assistant):
    assistant.propose_email()

    assert count_rows(Delivery) == 0


def test_confirmed_reply_holds_exactly_the_text_shown(client, assistant, mailbox, thread):
    mailbox.signature = "Alex, Studio Vela"
    address = generate_address()
    assistant.propose_email(address, threadId=thread.id)
    [proposal] = list_pending_proposals(client)

    decide_proposals(client, "confirm", proposal["id"])

    assert proposal["body"] == "See you Monday.\n\nAlex, Studio Vela"
    assert deliver_and_list_texts(address) == [proposal["body"]]


def test_confirming_twice_sends_once(user, assistant):
    address = generate_address()
    proposal_id = assistant.propose_email(address)
    clients = [create_signed_in_client(user) for _ in range(2)]

    responses = run_concurrently(
        [
            lambda client=client: decide_proposals(client, "confirm", proposal_id)
            for client in clients
        ]
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert len(deliver_and_list_texts(address)) == 1


def test_edited_proposal_is_sent_as_edited(client, assistant):
    proposal_id = assistant.propose_email()
    address = generate_address()
    client.patch(f"/api/v1/action-proposals/{proposal_id}", json={"to": [address], "body": "Hi"})

    decide_proposals(client, "confirm", proposal_id)

    assert deliver_and_list_texts(address) == ["Hi"]


def test_declined_proposal_cannot_be_confirmed(client, assistant):
    proposal_id = assistant.propose_email()
    decide_proposals(client, "decline", proposal_id)

    assert decide_proposals(client, "confirm", proposal_id).json["code"] == "proposal_closed"


def test_batch_archives_a_thread_and_moves_a_deal(client, assistant, mailbox, deal):
    [thread] = ProviderAccount(mailbox).receive_mail(build_mail())
    archiving = assistant.call_tool("archive_thread", threadId=thread.id)
    move = assistant.call_tool("move_deal", dealId=deal.id, stage="won")
    assert (thread.folder_roles, deal.stage) == (["inbox"], DealStage.NEW)

    decide_proposals(client, "confirm", archiving["id"], move["id"])

    assert (thread.folder_roles, deal.stage) == (["archive"], DealStage.WON)


def test_batch_with_a_failing_proposal_executes_nothing(client, assistant, mailbox, deal):
    move = assistant.call_tool("move_deal", dealId=deal.id, stage="won")
    email_id = assistant.propose_email()
    mailbox.is_active = False

    response = decide_proposals(client, "confirm", move["id"], email_id)

    assert (response.json["code"], deal.stage) == ("mailbox_inactive", DealStage.NEW)


def test_proposal_of_another_user_is_not_found(assistant):
    other_client = create_signed_in_client(UserFactory())

    assert decide_proposals(other_client, "confirm", assistant.propose_email()).status_code == 404


def test_assistant_cannot_confirm_its_own_proposal(assistant):
    response = decide_proposals(assistant.http_client, "confirm", assistant.propose_email())

    assert response.status_code == 401


def test_revoking_a_token_declines_its_proposals(client, assistant):
    assistant.propose_email()

    client.delete(assistant.token_path)

    assert list_pending_proposals(client) == []


def test_pending_proposals_are_limited(assistant, thread, monkeypatch):
    monkeypatch.setattr(proposals, "MAX_PENDING_COUNT", 1)
    assistant.propose_email()

    assert assistant.post_tool_call("archive_thread", threadId=thread.id).json["result"]["isError"]


def test_log_shows_what_was_read_proposed_and_confirmed(client, assistant, thread):
    assistant.call_tool("read_thread", threadId=thread.id)
    decide_proposals(client, "confirm", assistant.propose_email())

    assert list_activities(client) == [
        ("read_thread", "done"),
        ("send_email", "proposed"),
        ("send_email", "confirmed"),
    ]


def test_repeated_tool_calls_add_no_duplicate_proposals(client, assistant, thread):
    for _ in range(2):
        assistant.propose_email()
        assistant.call_tool("archive_thread", threadId=thread.id)

    kinds = [proposal["kind"] for proposal in list_pending_proposals(client)]
    assert kinds == ["send_email", "archive_thread"]
