"""The model's calls to the read-only tools."""

from courlis.action_proposals import read_tools
from courlis.action_proposals.tool_schemas import (
    ResultItem,
    SearchArguments,
    ThreadArguments,
    ToolCaller,
)
from courlis.ai.prompting import run_prompt
from courlis.chat.prompting import TOOL_CALL_PROMPT, ChatInput, ToolCall
from courlis.chat.sources import SourceRegistry, build_citation
from courlis.core.database import db
from courlis.outbound_mail.mime import collapse_whitespace

MAX_TOOL_CALL_COUNT = 4
MAX_RESULT_COUNT = 5

LIST_TOOLS = {
    "search_mail": read_tools.search_mail,
    "list_contacts": read_tools.list_contacts,
    "list_deals": read_tools.list_deals,
    "list_follow_ups": read_tools.list_follow_ups,
}


def run_tool_call(caller: ToolCaller, call: ToolCall, registry: SourceRegistry) -> list[ResultItem]:
    if call.tool in LIST_TOOLS:
        arguments = SearchArguments(query=collapse_whitespace(call.query), limit=MAX_RESULT_COUNT)
        items = LIST_TOOLS[call.tool](caller, arguments).items
        # An excerpt must not replace a thread that has been read in full.
        known_ids = {source.item.id for source in registry.sources}
        return [item for item in items if item.id not in known_ids]
    item = registry.find_item(call.source)
    if item and (citation := build_citation(item)).kind == "thread":
        return read_tools.read_thread(caller, ThreadArguments(thread_id=citation.id)).items
    return []


def gather_sources(caller: ToolCaller, chat_input: ChatInput, registry: SourceRegistry) -> None:
    """Fill `chat_input.sources` with the results of the tools that the model chooses."""
    for _ in range(MAX_TOOL_CALL_COUNT):
        call = run_prompt(TOOL_CALL_PROMPT, chat_input)
        if call.tool == "none" or call in chat_input.tool_calls:
            return
        registry.add_items(run_tool_call(caller, call, registry))
        db.session.commit()
        chat_input.tool_calls.append(call)
        chat_input.sources = registry.sources
