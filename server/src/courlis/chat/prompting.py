from pathlib import Path
from typing import Literal

from pydantic import Field

from courlis.ai.prompting import JsonPrompt, ModelAnswer, TextPrompt
from courlis.chat.models import ChatRole
from courlis.chat.sources import Source
from courlis.core.schemas import ApiModel

PROMPT_DIRECTORY = Path(__file__).with_name("prompts")


class ToolCall(ModelAnswer):
    tool: Literal[
        "search_mail", "read_thread", "list_contacts", "list_deals", "list_follow_ups", "none"
    ]
    query: str = Field(max_length=100)
    source: int = Field(ge=0, le=99)


class ProposedAction(ModelAnswer):
    action: Literal["none", "send_email", "move_deal"]
    source: int = Field(ge=0, le=99)
    stage: Literal["none", "new", "contacted", "qualified", "proposal", "won", "lost"]
    subject: str = Field(max_length=150)
    body: str = Field(max_length=1500)


class ChatTurn(ApiModel):
    role: ChatRole
    text: str


class ChatInput(ApiModel):
    default_language: str
    today: str
    history: list[ChatTurn] = []
    tool_calls: list[ToolCall] = []
    sources: list[Source] = []
    proposed_action: str = "none"
    question: str


TOOL_CALL_PROMPT = JsonPrompt(
    path=PROMPT_DIRECTORY / "chat_tool_call.md", answer_type=ToolCall, max_tokens=200
)
ACTION_PROMPT = JsonPrompt(
    path=PROMPT_DIRECTORY / "chat_action.md", answer_type=ProposedAction, max_tokens=900
)
ANSWER_PROMPT = TextPrompt(path=PROMPT_DIRECTORY / "chat_answer.md", max_tokens=700)
