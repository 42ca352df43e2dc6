"""The shared tools as MCP presents them, each behind a scope."""

import inspect
from collections.abc import Callable
from http import HTTPStatus
from typing import Any, NamedTuple

from pydantic import BaseModel, ValidationError

from courlis.action_proposals import read_tools, write_tools
from courlis.action_proposals.tool_schemas import (
    DealMoveArguments,
    EmailArguments,
    ListArguments,
    SearchArguments,
    ThreadArguments,
    ToolCaller,
)
from courlis.ai.models import AiActivityKind, AiActivityOutcome
from courlis.assistant_gateway.models import AssistantScope, AssistantToken
from courlis.assistant_gateway.protocol import AccessError, RpcError, RpcErrorCode, RpcParams
from courlis.billing.entitlements import has_feature
from courlis.billing.rules import Feature
from courlis.core.database import db
from courlis.core.errors import ApiError

MAX_THREAD_BYTES = 60_000


class Tool(NamedTuple):
    scope: AssistantScope
    arguments_type: type[BaseModel]
    run: Callable[[ToolCaller, Any], BaseModel]


TOOLS = {
    "search_mail": Tool(AssistantScope.READ, SearchArguments, read_tools.search_mail),
    "read_thread": Tool(AssistantScope.READ, ThreadArguments, read_tools.read_thread),
    "list_contacts": Tool(AssistantScope.READ, SearchArguments, read_tools.list_contacts),
    "list_deals": Tool(AssistantScope.READ, SearchArguments, read_tools.list_deals),
    "list_follow_ups": Tool(AssistantScope.READ, ListArguments, read_tools.list_follow_ups),
    "save_draft": Tool(AssistantScope.DRAFT, EmailArguments, write_tools.save_email_draft),
    "send_email": Tool(AssistantScope.SEND, EmailArguments, write_tools.propose_email),
    "archive_thread": Tool(AssistantScope.ORGANIZE, ThreadArguments, write_tools.propose_archiving),
    "move_deal": Tool(AssistantScope.ORGANIZE, DealMoveArguments, write_tools.propose_deal_move),
}


def describe_tools(token: AssistantToken) -> list[dict[str, Any]]:
    return [
        {
            "name": name,
            "description": inspect.getdoc(tool.run),
            "inputSchema": tool.arguments_type.model_json_schema(),
            "annotations": {
                "readOnlyHint": tool.scope == AssistantScope.READ,
                "destructiveHint": False,
                "openWorldHint": tool.scope == AssistantScope.SEND,
            },
        }
        for name, tool in TOOLS.items()
        if tool.scope in token.scopes
    ]


def build_text_result(text: str, is_error: bool) -> dict[str, Any]:
    return {"content": [{"type": "text", "text": text}], "isError": is_error}


def run_tool(tool: Tool, caller: ToolCaller, raw_arguments: dict[str, Any]) -> dict[str, Any]:
    try:
        arguments = tool.arguments_type.model_validate(raw_arguments)
    except ValidationError as error:
        return build_text_result(error.json(include_url=False, include_input=False), is_error=True)
    try:
        result = tool.run(caller, arguments)
    except ApiError as error:
        db.session.rollback()
        return build_text_result(error.message, is_error=True)
    text_result = build_text_result(result.model_dump_json(), is_error=False)
    return {**text_result, "structuredContent": result.model_dump(mode="json")}


def call_tool(token: AssistantToken, params: RpcParams) -> dict[str, Any]:
    tool = TOOLS.get(params.name)
    if tool is None:
        raise RpcError(RpcErrorCode.INVALID_PARAMS, f"name must be one of {', '.join(TOOLS)}")
    caller = ToolCaller(token.user, MAX_THREAD_BYTES, token.id, token.label)
    if tool.scope not in token.scopes:
        caller.record_activity(AiActivityKind(params.name), outcome=AiActivityOutcome.REFUSED)
        raise AccessError(
            HTTPStatus.FORBIDDEN,
            f"The token lacks the scope {tool.scope}",
            f'error="insufficient_scope", scope="{tool.scope}"',
        )
    if not has_feature(token.user, Feature.WRITE):
        raise AccessError(HTTPStatus.FORBIDDEN, "The account's plan has expired")
    return run_tool(tool, caller, params.arguments or {})
