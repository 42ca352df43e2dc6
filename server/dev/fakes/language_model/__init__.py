"""A stand-in for the model. It derives each answer from the input with keyword rules."""

import re
import time
from collections.abc import Callable, Iterator

from pydantic import BaseModel

from courlis.service_interfaces.language_model import ModelRequest
from dev.fakes.language_model import analysis, calls, chat, drafts, translations

# Each takes the prompt's input as JSON.
RESPONDERS: dict[str, Callable[[str], BaseModel | str]] = {
    "summary": analysis.summarize_thread,
    "sentiment": analysis.analyze_sentiment,
    "next_action": analysis.suggest_next_action,
    "draft": drafts.write_draft,
    "translation": translations.translate_text,
    "call_turn": calls.interpret_call_turn,
    "chat_tool_call": chat.choose_tool_call,
    "chat_action": chat.choose_action,
    "chat_answer": chat.write_answer,
}


class FakeLanguageModel:
    context_tokens = 8192
    word_delay_seconds = 0.02

    def stream_answer(self, request: ModelRequest) -> Iterator[str]:
        answer = RESPONDERS[request.prompt_name](request.input_json)
        if isinstance(answer, BaseModel):
            yield answer.model_dump_json()
            return
        for word in re.findall(r"\s*\S+", answer):
            time.sleep(self.word_delay_seconds)
            yield word
