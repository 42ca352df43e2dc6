"""The gateway against the official MCP SDK's client."""

import asyncio

import httpx2
import pytest
from mcp import Client
from mcp.client.streamable_http import streamable_http_client

from courlis.assistant_gateway.tools import TOOLS
from tests.ai.support import AssistantClient, create_thread, list_pending_proposals
from tests.support.factories import MailboxFactory

VERSIONS_BY_MODE = {"auto": "2026-07-28", "legacy": "2025-11-25"}


@pytest.fixture(params=VERSIONS_BY_MODE)
def mode(request):
    return request.param


@pytest.fixture
def run_session(server_url, client, mode):
    """Return a function that awaits `operation(sdk_client)` in a new connection."""
    headers = {"Authorization": f"Bearer {AssistantClient(client).token['token']}"}

    async def connect_and_run(operation):
        async with httpx2.AsyncClient(headers=headers) as http_client:
            transport = streamable_http_client(f"{server_url}/mcp", http_client=http_client)
            async with Client(transport, mode=mode) as sdk_client:
                return await operation(sdk_client)

    return lambda operation: asyncio.run(connect_and_run(operation))


def test_client_negotiates_its_revision(run_session, mode):
    async def get_version(sdk_client):
        return sdk_client.protocol_version

    assert run_session(get_version) == VERSIONS_BY_MODE[mode]


def test_client_lists_the_tools(run_session):
    result = run_session(lambda sdk_client: sdk_client.list_tools())

    assert [tool.name for tool in result.tools] == list(TOOLS)


def test_client_searches_mail(run_session, user):
    thread = create_thread(MailboxFactory(user=user))

    result = run_session(lambda sdk_client: sdk_client.call_tool("search_mail", {"query": "start"}))

    assert [item["id"] for item in result.structured_content["items"]] == [str(thread.id)]


def test_client_proposes_an_email(run_session, client, user):
    MailboxFactory(user=user)
    email = {"to": ["camille@client.example"], "subject": "Planning d’été", "body": "À lundi."}

    run_session(lambda sdk_client: sdk_client.call_tool("send_email", email))

    assert [proposal["subject"] for proposal in list_pending_proposals(client)] == [
        email["subject"]
    ]


def test_client_receives_a_tool_error(run_session):
    assert run_session(lambda sdk_client: sdk_client.call_tool("read_thread", {})).is_error
