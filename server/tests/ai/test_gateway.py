import pytest
from sqlalchemy import select

from courlis.assistant_gateway.models import AssistantToken
from courlis.core.clock import get_current_time
from courlis.core.database import db
from tests.ai.support import ACCEPTANCE_TEXT, AssistantClient, create_thread, list_activities
from tests.support.factories import MailboxFactory, MessageFactory

EMAIL = {"to": ["camille@client.example"], "subject": "Schedule", "body": "See you Monday."}


@pytest.fixture
def assistant(client):
    return AssistantClient(client, scopes=["read", "draft"])


def list_tokens(client):
    return client.get("/api/v1/assistant-tokens").json["items"]


def test_secret_is_neither_stored_nor_listed(client, assistant):
    stored_row = db.session.execute(select(AssistantToken.__table__)).one()

    assert assistant.token["token"] not in f"{tuple(stored_row)} {list_tokens(client)}"


def test_token_works_on_no_other_route(assistant):
    assert assistant.http_client.get("/api/v1/threads").status_code == 401


def test_session_token_is_refused_by_the_gateway(client):
    assert client.post("/mcp", json={}).status_code == 401


def test_missing_scope_is_refused(assistant):
    response = assistant.post_tool_call("send_email", **EMAIL)

    assert response.status_code == 403
    assert "insufficient_scope" in response.headers["WWW-Authenticate"]


def test_refused_call_updates_last_used_at(client, assistant):
    assistant.post_tool_call("send_email", **EMAIL)

    assert list_tokens(client)[0]["lastUsedAt"] is not None


def test_refused_call_is_logged(client, assistant):
    assistant.post_tool_call("send_email", **EMAIL)

    assert list_activities(client) == [("send_email", "refused")]


def test_scope_change_applies_to_the_next_request(client, assistant):
    client.patch(assistant.token_path, json={"scopes": ["send"]})

    tools = assistant.post_request("tools/list").json["result"]["tools"]

    assert [tool["name"] for tool in tools] == ["send_email"]


def test_revoked_token_is_refused_at_once(client, assistant):
    client.delete(assistant.token_path)

    assert assistant.post_request("tools/list").status_code == 401


def test_token_of_a_deleted_account_is_refused(user, assistant):
    user.deleted_at = get_current_time()

    assert assistant.post_request("tools/list").status_code == 401


def test_expired_plan_refuses_tool_calls(user, assistant):
    user.trial_ends_at = get_current_time()

    assert assistant.post_tool_call("search_mail").status_code == 403


def test_read_thread_leaves_out_encrypted_messages(assistant, thread):
    MessageFactory(thread=thread, encrypted=True, body_text="https://courlis.example/s/secret")

    [item] = assistant.call_tool("read_thread", threadId=thread.id)["items"]

    assert [message["text"] for message in item["messages"]] == [ACCEPTANCE_TEXT]


def test_thread_of_another_user_is_a_tool_error(assistant):
    response = assistant.post_tool_call("read_thread", threadId=create_thread(MailboxFactory()).id)

    assert response.json["result"]["content"] == [{"type": "text", "text": "Thread not found"}]


@pytest.mark.parametrize("query", ["", "Camille"])
def test_search_leaves_out_excluded_mailbox_kinds(assistant, thread, settings, query):
    assert len(assistant.call_tool("search_mail", query=query)["items"]) == 1

    settings.ai_mailbox_kinds = ["google"]

    assert assistant.call_tool("search_mail", query=query)["items"] == []


def test_saved_draft_is_listed_for_the_user(client, assistant, mailbox):
    assistant.call_tool("save_draft", **EMAIL)

    assert [draft["subject"] for draft in client.get("/api/v1/drafts").json["items"]] == [
        "Schedule"
    ]


@pytest.mark.parametrize("change", [{"to": ["nobody"]}, {"subject": "a\nBcc: b"}, {"body": "\x00"}])
def test_invalid_arguments_are_a_tool_error(assistant, mailbox, change):
    assert assistant.post_tool_call("save_draft", **EMAIL | change).json["result"]["isError"]


@pytest.mark.parametrize(
    ("method", "options", "expected_status", "expected_code"),
    [
        ("tools/list", {"headers": {"Mcp-Method": "tools/call"}}, 400, -32020),
        (
            "tools/call",
            {"name": "list_deals", "headers": {"Mcp-Name": "=?base64?x?="}},
            400,
            -32020,
        ),
        ("tools/list", {"version": "2099-01-01"}, 400, -32022),
        ("tools/list", {"_meta": {}}, 400, -32602),
        ("tools/call", {"name": "delete_everything"}, 400, -32602),
        ("resources/list", {}, 404, -32601),
    ],
)
def test_protocol_fault_has_its_code(assistant, method, options, expected_status, expected_code):
    response = assistant.post_request(method, **options)

    assert response.status_code == expected_status
    assert response.json["error"]["code"] == expected_code


def test_encoded_tool_name_header_is_decoded(assistant):
    headers = {"Mcp-Name": "=?base64?bGlzdF9kZWFscw==?="}

    assert assistant.post_request("tools/call", headers, name="list_deals").status_code == 200


def test_foreign_origin_is_refused(assistant):
    headers = {"Origin": "https://other.example"}

    assert assistant.post_request("tools/list", headers).status_code == 403


@pytest.mark.parametrize(("body", "expected_code"), [(b"{", -32700), (b"[]", -32600)])
def test_malformed_body_is_refused(assistant, body, expected_code):
    assert assistant.http_client.post("/mcp", data=body).json["error"]["code"] == expected_code


def test_get_is_not_allowed(assistant):
    assert assistant.http_client.get("/mcp").status_code == 405
