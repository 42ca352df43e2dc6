"""The model adapter against llama-server. This checks the protocol, not the answers' quality."""

from contextlib import suppress
from dataclasses import replace

import httpx
import pytest

from courlis.adapters.language_model import HttpLanguageModel, LanguageModelSettings
from courlis.ai.drafting import DRAFT_PROMPT
from courlis.ai.prompting import run_prompt, stream_prompt
from courlis.ai.sentiment import SENTIMENT_PROMPT
from courlis.ai.summaries import SUMMARY_PROMPT
from courlis.ai.translations import TRANSLATION_PROMPT, TranslationInput
from courlis.briefing.wording import NEXT_ACTION_PROMPT
from courlis.chat.prompting import ACTION_PROMPT, ANSWER_PROMPT, TOOL_CALL_PROMPT
from courlis.service_interfaces.language_model import InvalidAnswerError, ModelUnavailableError
from dev.local_servers import find_free_port, run_process, wait_until_ready
from tests.contract.random_model import write_random_model

API_KEY = "contract-key"
PROMPT_INPUT = TranslationInput(language="German", text="Reçu, merci.")
JSON_PROMPTS = [
    SUMMARY_PROMPT,
    DRAFT_PROMPT,
    TRANSLATION_PROMPT,
    SENTIMENT_PROMPT,
    NEXT_ACTION_PROMPT,
    TOOL_CALL_PROMPT,
    ACTION_PROMPT,
]


def is_ready(url):
    with suppress(httpx.TransportError):
        return httpx.get(f"{url}/health").is_success


@pytest.fixture(scope="module")
def base_url(tmp_path_factory):
    model_path = tmp_path_factory.mktemp("llama") / "random.gguf"
    write_random_model(model_path)
    port = find_free_port()
    options = f"--port {port} --api-key {API_KEY} --chat-template chatml --threads 1 --seed 1"
    command = ["llama-server", "--offline", "--model", model_path, *options.split()]
    with run_process(command) as process:
        wait_until_ready(process, lambda: is_ready(f"http://127.0.0.1:{port}"))
        yield f"http://127.0.0.1:{port}/v1"


@pytest.fixture(autouse=True)
def use_llama_server(services, base_url):
    services.language_model = HttpLanguageModel(base_url, LanguageModelSettings(ai_api_key=API_KEY))


@pytest.mark.parametrize("prompt", JSON_PROMPTS, ids=lambda prompt: prompt.path.stem)
def test_server_enforces_the_schema_of_each_prompt(prompt):
    answer = run_prompt(replace(prompt, temperature=1), PROMPT_INPUT)

    assert answer.model_fields_set == set(prompt.answer_type.model_fields)


def test_text_streams_until_truncation_is_reported():
    fragments = stream_prompt(replace(ANSWER_PROMPT, max_tokens=8), PROMPT_INPUT)

    assert len(next(fragments)) < 8
    with pytest.raises(InvalidAnswerError, match="length"):
        list(fragments)


def test_prompt_longer_than_the_context_is_refused():
    with pytest.raises(ModelUnavailableError, match="400"):
        run_prompt(TRANSLATION_PROMPT, TranslationInput(language="German", text="a" * 20_000))


def test_wrong_key_is_refused(services, base_url):
    services.language_model = HttpLanguageModel(base_url, LanguageModelSettings(ai_api_key="wrong"))

    with pytest.raises(ModelUnavailableError, match="401"):
        run_prompt(TRANSLATION_PROMPT, PROMPT_INPUT)
