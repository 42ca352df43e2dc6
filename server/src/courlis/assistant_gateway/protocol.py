"""The JSON-RPC envelope of MCP 2026-07-28, and of the earlier revisions that use `initialize`."""

import re
from base64 import b64decode
from enum import IntEnum
from http import HTTPStatus
from typing import Any, Literal

from pydantic import BaseModel, Field, StrictInt, ValidationError
from werkzeug.datastructures import Headers

MCP_PATH = "/mcp"
CURRENT_VERSION = "2026-07-28"
HANDSHAKE_VERSIONS = ["2025-11-25", "2025-06-18"]
SUPPORTED_VERSIONS = [CURRENT_VERSION, *HANDSHAKE_VERSIONS]

VERSION_KEY = "io.modelcontextprotocol/protocolVersion"
CAPABILITIES_KEY = "io.modelcontextprotocol/clientCapabilities"
SERVER_INFO_KEY = "io.modelcontextprotocol/serverInfo"
ENCODED_HEADER_PATTERN = re.compile(r"=\?base64\?(.*)\?=")


class RpcErrorCode(IntEnum):
    PARSE_ERROR = -32700
    INVALID_REQUEST = -32600
    METHOD_NOT_FOUND = -32601
    INVALID_PARAMS = -32602
    HEADER_MISMATCH = -32020
    UNSUPPORTED_VERSION = -32022


class RpcError(Exception):
    def __init__(
        self,
        code: RpcErrorCode,
        message: str,
        status: HTTPStatus = HTTPStatus.BAD_REQUEST,
        data: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = {"code": code, "message": message, "data": data}
        self.headers: dict[str, str] = {}


class AccessError(RpcError):
    def __init__(self, status: HTTPStatus, message: str, challenge: str = "") -> None:
        super().__init__(RpcErrorCode.INVALID_REQUEST, message, status)
        if challenge:
            self.headers["WWW-Authenticate"] = f"Bearer {challenge}"


class RpcParams(BaseModel):
    meta: dict[str, Any] = Field(default={}, alias="_meta")
    # Of `initialize`.
    protocol_version: str = Field(default="", alias="protocolVersion")
    # Of `tools/call`.
    name: str = ""
    arguments: dict[str, Any] | None = None


class RpcRequest(BaseModel):
    jsonrpc: Literal["2.0"]
    # None in a notification.
    id: StrictInt | str | None = None
    method: str
    params: RpcParams = RpcParams()


def parse_rpc_request(body: bytes) -> RpcRequest:
    try:
        return RpcRequest.model_validate_json(body)
    except ValidationError as error:
        is_json = error.errors()[0]["type"] != "json_invalid"
        code = RpcErrorCode.INVALID_REQUEST if is_json else RpcErrorCode.PARSE_ERROR
        raise RpcError(code, "The body must be one JSON-RPC 2.0 message") from None


def require_header(headers: Headers, name: str, expected_value: object) -> None:
    mismatch_error = RpcError(RpcErrorCode.HEADER_MISMATCH, f"{name} must match the body")
    value = headers.get(name, "")
    if encoded_value := ENCODED_HEADER_PATTERN.fullmatch(value):
        try:
            value = b64decode(encoded_value[1]).decode()
        except ValueError:
            raise mismatch_error from None
    if value != expected_value:
        raise mismatch_error


def validate_envelope(message: RpcRequest, headers: Headers) -> None:
    meta = message.params.meta
    header_version = headers.get("MCP-Protocol-Version")
    if VERSION_KEY not in meta and header_version in (None, *HANDSHAKE_VERSIONS):
        return
    if not {VERSION_KEY, CAPABILITIES_KEY} <= meta.keys():
        raise RpcError(
            RpcErrorCode.INVALID_PARAMS, f"_meta must hold {VERSION_KEY} and {CAPABILITIES_KEY}"
        )
    require_header(headers, "MCP-Protocol-Version", meta[VERSION_KEY])
    if meta[VERSION_KEY] not in SUPPORTED_VERSIONS:
        versions = {"supported": SUPPORTED_VERSIONS, "requested": meta[VERSION_KEY]}
        raise RpcError(RpcErrorCode.UNSUPPORTED_VERSION, "Unsupported version", data=versions)
    require_header(headers, "Mcp-Method", message.method)
    if message.method == "tools/call":
        require_header(headers, "Mcp-Name", message.params.name)
