from datetime import date

import pytest

from courlis.ai.translations import MAX_TEXT_LENGTH, translate_chunk
from courlis.mail.language import detect_language
from courlis.service_interfaces.language_model import ModelTimeoutError
from dev.console.recipient_actions import REPLIES
from dev.seed.conversations import load_conversations
from tests.support.factories import MessageFactory

pytestmark = pytest.mark.usefixtures("model")


def translate_message(client, message, language="de"):
    return client.post(f"/api/v1/messages/{message.id}/translation", json={"language": language})


def translate_draft(client, text):
    return client.post("/api/v1/draft-translations", json={"language": "de", "text": text})


@pytest.fixture
def message(thread):
    return MessageFactory(thread=thread, body_text="Of course, go ahead.")


def test_translation_keeps_the_original(client, message):
    assert translate_message(client, message).json == {"text": "Natürlich, nur zu."}
    assert message.body_text == "Of course, go ahead."


def test_translation_is_cached_for_its_language_only(client, message, model):
    translate_message(client, message, "de")
    model.answers["translation"] = ModelTimeoutError()

    assert translate_message(client, message, "de").status_code == 200
    assert translate_message(client, message, "fr").status_code == 503


def test_encrypted_message_is_not_translated(client, message, model):
    message.encrypted = True

    assert translate_message(client, message).json["code"] == "ai_no_readable_text"
    assert model.requests == []


def test_long_text_is_translated_in_chunks_that_keep_its_paragraphs(client, model):
    model.answers["translation"] = [{"text": "Eins."}, {"text": "Zwei."}]

    response = translate_draft(client, f"{'one ' * 300}end.\n\n{'two ' * 300}end.")

    assert response.json == {"text": "Eins.\n\nZwei."}


def test_text_past_the_limit_is_refused(client):
    response = translate_draft(client, "a" * (MAX_TEXT_LENGTH + 1))

    assert response.json["code"] == "ai_text_too_long"


@pytest.mark.parametrize("language", ["de", "fr"])
def test_dev_fake_translates_all_english_sample_mail(language):
    texts = [reply.format(return_date=date(2027, 2, 1)) for reply in REPLIES.values()]
    for conversation in load_conversations():
        message_texts = [message.text for message in conversation.messages]
        if detect_language(" ".join(message_texts), default="fr") == "en":
            texts += message_texts

    assert [text for text in texts if "[Sample" in translate_chunk(text, language)] == []


def test_dev_fake_marks_any_other_translation_as_a_sample(client):
    assert translate_draft(client, "An unknown sentence.").json["text"].startswith("[Sample")
