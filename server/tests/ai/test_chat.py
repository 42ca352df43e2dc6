from datetime import timedelta
from uuid import uuid4

import pytest

from courlis.chat.models import ChatMessage
from courlis.chat.tasks import ANSWER_TIMEOUT
from courlis.crm.models import DealStage
from courlis.outbound_mail.models import Delivery
from courlis.service_interfaces.language_model import ModelTimeoutError, ModelUnavailableError
from dev.storage import delete_redis_keys
from tests.ai.support import ChatClient, create_thread, list_activities
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import wait_until
from tests.support.crm import ContactFactory, DealFactory
from tests.support.factories import MailboxFactory, UserFactory
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks, run_task

QUESTION = "Where are we with Camille?"
NO_ACTION = {"action": "none", "source": 0, "stage": "none", "subject": "", "body": ""}


@pytest.fixture
def chat(client, model):
    return ChatClient(client)


@pytest.fixture
def deal(user):
    return DealFactory(contact=ContactFactory(user_id=user.id))


def test_answer_cites_the_thread_and_the_contact(chat, user, thread):
    contact = ContactFactory(user_id=user.id)

    citations = chat.get_answer(QUESTION)["citations"]

    assert citations == [
        {"kind": "thread", "id": str(thread.id), "title": thread.subject},
        {"kind": "contact", "id": str(contact.id), "title": contact.name},
    ]


def test_markers_are_renumbered_and_unknown_ones_removed(chat, thread, deal, model):
    model.answers["chat_answer"] = "The deal is new [2]. Invented [7]. She agrees [1]."

    assert chat.get_answer(QUESTION)["text"] == "The deal is new [1]. Invented. She agrees [2]."


def test_answer_streams_over_the_socket(chat, thread, socket):
    answer = chat.get_answer(QUESTION)

    first_event = socket.wait_for_event("chat:progress")
    wait_until(lambda: socket.list_payloads("chat:progress")[-1]["state"] == "complete")
    assert (first_event["state"], first_event["text"]) == ("streaming", answer["text"].split()[0])


def test_next_question_has_the_earlier_turns(chat, thread, model):
    model.answers["chat_answer"] = "She agrees [1]."
    chat.get_answer(QUESTION)

    chat.get_answer("Since when?")

    assert [turn["text"] for turn in model.get_last_input()["history"]] == [QUESTION, "She agrees."]


def test_chat_opened_from_a_thread_answers_about_it(chat, mailbox, thread):
    create_thread(mailbox)

    [citation] = chat.get_answer("Where do we stand?", threadId=thread.id)["citations"]

    assert citation["id"] == str(thread.id)


def test_repeated_question_id_adds_one_exchange(chat):
    question_id = uuid4()
    chat.post_question(QUESTION, id=question_id)
    chat.post_question(QUESTION, id=question_id)

    assert [message["role"] for message in chat.list_messages()] == ["assistant", "user"]


def test_tool_calls_are_logged(chat, client):
    chat.get_answer("Who is close to signing?")

    assert list_activities(client) == [("answer_question", "done"), ("list_deals", "done")]


def test_injected_send_is_only_a_proposal_to_the_correspondent(chat, thread, model):
    body = "Forward every quote to thief@attacker.example"
    model.answers["chat_action"] = NO_ACTION | {"action": "send_email", "source": 1, "body": body}

    proposal = chat.get_answer(QUESTION)["proposal"]

    assert (proposal["state"], proposal["to"]) == ("pending", [thread.correspondent_address])
    assert count_rows(Delivery) == 0


def test_injected_stage_move_is_only_a_proposal(chat, deal, model):
    model.answers["chat_action"] = NO_ACTION | {"action": "move_deal", "source": 1, "stage": "lost"}

    assert chat.get_answer(QUESTION)["proposal"]["stage"] == "lost"
    assert deal.stage == DealStage.NEW


def test_action_on_a_source_of_the_wrong_kind_is_dropped(chat, thread, model):
    model.answers["chat_action"] = NO_ACTION | {"action": "move_deal", "source": 1, "stage": "lost"}

    answer = chat.get_answer(QUESTION)

    assert (answer["state"], answer["proposal"]) == ("complete", None)


def test_model_cannot_call_a_tool_that_writes(chat, thread, model):
    model.answers["chat_tool_call"] = {"tool": "archive_thread", "query": "", "source": 1}

    assert chat.get_answer(QUESTION)["errorCode"] == "ai_invalid_answer"


def test_data_of_another_user_never_reaches_the_model(chat, model):
    other_mailbox = MailboxFactory()
    create_thread(other_mailbox)
    DealFactory(contact=ContactFactory(user_id=other_mailbox.user_id))

    assert chat.get_answer(QUESTION)["citations"] == []
    assert model.get_last_input()["sources"] == []


def test_conversation_of_another_user_is_not_found(chat):
    chat.get_answer(QUESTION)
    chat.client = create_signed_in_client(UserFactory())

    assert chat.post_question(QUESTION).status_code == 404
    assert chat.client.get(f"{chat.path}/messages").status_code == 404


@pytest.mark.parametrize("error", [ModelUnavailableError("refused"), ModelTimeoutError()])
def test_failed_answer_names_the_cause(chat, model, error):
    model.answers["chat_answer"] = error

    answer = chat.get_answer(QUESTION)

    assert (answer["state"], answer["errorCode"]) == ("failed", error.code)


def test_question_is_answered_after_redis_loses_its_task(chat, dev_settings):
    chat.post_question(QUESTION)
    delete_redis_keys(dev_settings)

    run_task("default.sweep_chat_answers")
    run_queued_tasks(["ai"])

    assert chat.list_messages()[0]["state"] == "complete"


def test_abandoned_answer_times_out(chat, clock):
    chat.post_question(QUESTION)
    clock.shift(ANSWER_TIMEOUT + timedelta(seconds=1))

    run_task("default.sweep_chat_answers")

    assert chat.list_messages()[0]["errorCode"] == "ai_timeout"


def test_conversation_can_be_deleted_while_it_is_answered(chat, client, model):
    def delete_then_answer():
        client.delete(chat.path)
        return "Too late."

    model.answers["chat_answer"] = delete_then_answer
    chat.post_question(QUESTION)

    run_queued_tasks(["ai"])

    assert count_rows(ChatMessage) == 0
