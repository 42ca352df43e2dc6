import pytest

from courlis.core.database import db
from courlis.follow_ups.models import DraftAuthor, FollowUpState
from courlis.follow_ups.scheduling import schedule_follow_up
from courlis.service_interfaces.language_model import ModelUnavailableError
from tests.ai.support import create_thread, run_background_model_work
from tests.support.factories import MailboxFactory, MessageFactory, ThreadFactory, generate_address

pytestmark = pytest.mark.usefixtures("model")


def suggest_draft(client, thread=None, tone="friendly", **fields):
    request = {"threadId": thread and thread.id, "tone": tone, **fields}
    return client.post("/api/v1/draft-suggestions", json=request)


def create_sent_message(mailbox, text, **fields):
    recipient = {"name": "Tobias Keller", "address": generate_address()}
    thread = ThreadFactory(mailbox=mailbox)
    return MessageFactory(
        thread=thread, sent_by_user=True, to=[recipient], body_text=text, **fields
    )


@pytest.fixture
def follow_up(mailbox):
    follow_up = schedule_follow_up(create_sent_message(mailbox, "The walls are €3,400."))
    db.session.commit()
    return follow_up


def test_each_tone_gives_a_different_draft(client, thread):
    bodies = {
        suggest_draft(client, thread, tone, notes="Yes for the 1st").json["body"]
        for tone in ("formal", "friendly", "concise")
    }

    assert len(bodies) == 3


def test_new_message_is_drafted_from_the_notes(client):
    response = suggest_draft(client, notes="the files are ready", recipientName="Mei Tanaka")

    assert response.json["body"] == "Hi Mei,\n\nThe files are ready."


@pytest.mark.parametrize(
    ("text", "expected_pronoun"),
    [("Salut, tu es libre pour le devis ?", "tu"), ("Êtes-vous libre pour le devis ?", "vous")],
)
def test_prompt_keeps_the_french_pronoun(client, mailbox, model, text, expected_pronoun):
    suggest_draft(client, create_thread(mailbox, text))

    assert model.get_last_input()["frenchPronoun"] == expected_pronoun


def test_style_samples_are_the_users_own_unencrypted_mail(client, mailbox, thread, model):
    create_sent_message(mailbox, "Cheers, here you go.")
    create_sent_message(mailbox, "Encrypted notice", encrypted=True)
    create_sent_message(MailboxFactory(), "Mail of another user")

    suggest_draft(client, thread)

    assert model.get_last_input()["styleSamples"] == ["Cheers, here you go."]


def test_draft_for_a_thread_of_another_user_is_not_found(client):
    assert suggest_draft(client, create_thread(MailboxFactory())).status_code == 404


def test_model_replaces_the_template_of_a_follow_up(follow_up):
    run_background_model_work()

    assert follow_up.draft_author == DraftAuthor.AI
    assert "€3,400" in follow_up.draft_body


def test_follow_up_prompt_holds_no_mail_from_other_threads(mailbox, follow_up, model):
    create_sent_message(mailbox, "Confidential rate for another client")

    run_background_model_work()

    assert "€3,400" in model.get_all_input_text()
    assert "Confidential" not in model.get_all_input_text()


def test_follow_up_keeps_its_template_while_the_model_is_down(follow_up, model):
    model.answers["draft"] = ModelUnavailableError("refused")
    expected_body = follow_up.draft_body

    run_background_model_work()

    assert (follow_up.state, follow_up.draft_body) == (FollowUpState.PENDING, expected_body)


def test_approved_follow_up_is_not_rewritten(follow_up):
    follow_up.state = FollowUpState.APPROVED

    run_background_model_work()

    assert follow_up.draft_author == DraftAuthor.TEMPLATE


def test_edit_made_while_the_model_runs_is_kept(client, follow_up, model):
    path = f"/api/v1/follow-ups/{follow_up.id}"

    def edit_then_answer():
        client.patch(path, json={"draftBody": "My own words"})
        return {"body": "The model's words"}

    model.answers["draft"] = edit_then_answer

    run_background_model_work()

    assert follow_up.draft_body == "My own words"


def test_follow_up_of_an_encrypted_message_keeps_its_template(follow_up, model):
    follow_up.message.encrypted = True

    run_background_model_work()

    assert (follow_up.draft_author, model.requests) == (DraftAuthor.TEMPLATE, [])
