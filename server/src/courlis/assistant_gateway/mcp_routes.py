from http import HTTPStatus
from typing import Any
from urllib.parse import urlsplit

from flask import Blueprint, g, request
from flask.typing import ResponseReturnValue

from courlis.assistant_gateway.models import AssistantToken
from courlis.assistant_gateway.protocol import (
    HANDSHAKE_VERSIONS,
    MCP_PATH,
    SERVER_INFO_KEY,
    SUPPORTED_VERSIONS,
    AccessError,
    RpcError,
    RpcErrorCode,
    RpcRequest,
    parse_rpc_request,
    validate_envelope,
)
from courlis.assistant_gateway.tokens import find_active_token, hash_secret
from courlis.assistant_gateway.tools import call_tool, describe_tools
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.rate_limits import limiter
from courlis.core.settings import get_settings
from courlis.mailboxes.removal import hide_removed_mail

SERVER_INFO = {"name": "Courlis", "version": "1"}
SERVER_DESCRIPTION = {
    "capabilities": {"tools": {}},
    "instructions": "Sending, archiving and moving wait for the user's confirmation in Courlis.",
}
# The user can change a token's scopes at any time.
CACHE_POLICY = {"ttlMs": 0, "cacheScope": "private"}

blueprint = Blueprint("mcp", __name__)


def get_bearer_secret() -> str:
    return (request.authorization.token if request.authorization else None) or ""


def authenticate_assistant() -> AssistantToken:
    """Record the use at once, so that a refused request counts too."""
    public_url = urlsplit(get_settings().public_url)
    if request.origin not in (None, f"{public_url.scheme}://{public_url.netloc}"):
        raise AccessError(HTTPStatus.FORBIDDEN, "The Origin header is not allowed")
    token = find_active_token(get_bearer_secret())
    if token is None:
        raise AccessError(
            HTTPStatus.UNAUTHORIZED, "The token is missing or revoked", 'error="invalid_token"'
        )
    token.last_used_at = get_current_time()
    db.session.commit()
    return token


def dispatch_method(token: AssistantToken, message: RpcRequest) -> dict[str, Any]:
    match message.method:
        case "server/discover":
            return {
                **SERVER_DESCRIPTION,
                **CACHE_POLICY,
                "supportedVersions": SUPPORTED_VERSIONS,
                "_meta": {SERVER_INFO_KEY: SERVER_INFO},
            }
        case "initialize":
            version = message.params.protocol_version
            if version not in HANDSHAKE_VERSIONS:
                version = HANDSHAKE_VERSIONS[0]
            return {**SERVER_DESCRIPTION, "protocolVersion": version, "serverInfo": SERVER_INFO}
        case "ping":
            return {}
        case "tools/list":
            return {**CACHE_POLICY, "tools": describe_tools(token)}
        case "tools/call":
            return call_tool(token, message.params)
    raise RpcError(RpcErrorCode.METHOD_NOT_FOUND, "Method not found", HTTPStatus.NOT_FOUND)


@blueprint.post(MCP_PATH)
@limiter.limit("120 per minute", key_func=lambda: hash_secret(get_bearer_secret()))
def handle_mcp_message() -> ResponseReturnValue:
    token = authenticate_assistant()
    hide_removed_mail(token.user)
    message = parse_rpc_request(request.get_data())
    if message.id is None:
        return "", HTTPStatus.ACCEPTED
    g.rpc_request_id = message.id
    validate_envelope(message, request.headers)
    result = dispatch_method(token, message)
    db.session.commit()
    return {"jsonrpc": "2.0", "id": message.id, "result": {**result, "resultType": "complete"}}


@blueprint.errorhandler(RpcError)
def handle_rpc_error(error: RpcError) -> ResponseReturnValue:
    # Keeps the log entry of a refused call.
    db.session.commit()
    body = {"jsonrpc": "2.0", "id": g.get("rpc_request_id"), "error": error.body}
    return body, error.status, error.headers
