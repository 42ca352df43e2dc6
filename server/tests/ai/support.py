from uuid import uuid4

from flask import current_app

from courlis.core.database import db
from tests.support.factories import generate_address
from tests.support.tasks import run_queued_tasks, run_task
from tests.support.threads import create_indexed_thread

ACCEPTANCE_TEXT = "Looks good to us. Could you start on the 1st?"
MCP_VERSION = "2026-07-28"


def create_thread(mailbox, text=ACCEPTANCE_TEXT, address=None, **thread_fields):
    thread = create_indexed_thread(
        mailbox,
        subject="Spring catalogue",
        sender="Camille Morel",
        body_text=text,
        participants=[{"name": "Camille Morel", "address": address or generate_address()}],
        **thread_fields,
    )
    db.session.refresh(thread)
    return thread


def run_background_model_work():
    run_task("default.enqueue_due_model_work")
    run_queued_tasks(["ai"])


def list_activities(client):
    items = client.get("/api/v1/ai-activities").json["items"]
    return [(item["kind"], item["outcome"]) for item in reversed(items)]


def list_pending_proposals(client):
    return client.get("/api/v1/action-proposals").json["items"]


def decide_proposals(client, decision, *proposal_ids):
    return client.post(f"/api/v1/action-proposals/{decision}", json={"proposalIds": proposal_ids})


class ChatClient:
    def __init__(self, client):
        self.client = client
        self.path = f"/api/v1/chat-conversations/{uuid4()}"

    def post_question(self, text, **fields):
        question = {"id": uuid4(), "text": text, **fields}
        return self.client.post(f"{self.path}/messages", json=question)

    def list_messages(self):
        return self.client.get(f"{self.path}/messages").json["items"]

    def get_answer(self, text, **fields):
        self.post_question(text, **fields)
        run_queued_tasks(["ai"])
        return self.list_messages()[0]


class AssistantClient:
    def __init__(self, client, scopes=("read", "draft", "send", "organize")):
        request = {"label": "Desktop", "scopes": scopes}
        self.token = client.post("/api/v1/assistant-tokens", json=request).json
        self.token_path = f"/api/v1/assistant-tokens/{self.token['id']}"
        self.http_client = current_app.test_client()
        self.http_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token['token']}"

    def post_request(self, method, headers=None, version=MCP_VERSION, **params):
        meta = {
            "io.modelcontextprotocol/protocolVersion": version,
            "io.modelcontextprotocol/clientCapabilities": {},
        }
        default_headers = {
            "MCP-Protocol-Version": version,
            "Mcp-Method": method,
            "Mcp-Name": params.get("name", ""),
        }
        message = {"jsonrpc": "2.0", "id": 1, "method": method, "params": {"_meta": meta, **params}}
        return self.http_client.post(
            "/mcp", json=message, headers=default_headers | (headers or {})
        )

    def post_tool_call(self, name, **arguments):
        return self.post_request("tools/call", name=name, arguments=arguments)

    def call_tool(self, name, **arguments):
        return self.post_tool_call(name, **arguments).json["result"]["structuredContent"]

    def propose_email(self, address="camille@client.example", **arguments):
        email = {"to": [address], "subject": "Schedule", "body": "See you Monday.", **arguments}
        return self.call_tool("send_email", **email)["id"]
