"""Conversion of every exception to `{code, message, details}`, or to a page for a browser."""

from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, make_response, request
from werkzeug.exceptions import HTTPException

from courlis.core.errors import ApiError
from courlis.core.page_rendering import render_page
from courlis.core.route_access import is_api_request

ERROR_CODES = {
    HTTPStatus.UNAUTHORIZED: "unauthorized",
    HTTPStatus.FORBIDDEN: "forbidden",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "request_too_large",
    HTTPStatus.UNPROCESSABLE_ENTITY: "validation_error",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internal_error",
}


def handle_api_error(error: ApiError) -> Response:
    content_type = request.accept_mimetypes.best_match(["application/json", "text/html"])
    if not is_api_request() and content_type == "text/html":
        return render_page("error.html", error.status, status_code=error.status.value)
    body = jsonify(code=error.code, message=error.message, details=error.details)
    return make_response(body, error.status)


def handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = ERROR_CODES.get(status, "bad_request")
    if status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        max_bytes = request.max_content_length
        message = f"The request body exceeds the limit of {max_bytes} bytes"
        return handle_api_error(ApiError(status, code, message, {"maxBytes": max_bytes}))
    return handle_api_error(ApiError(status, code, error.description or status.phrase))


def handle_validation_error(error: HTTPError) -> Response:
    """Handle APIFlask's error, whose `detail` maps a location to its fields' messages."""
    status = HTTPStatus(error.status_code)
    code = ERROR_CODES.get(status, "bad_request")
    return handle_api_error(ApiError(status, code, error.message or status.phrase, error.detail))


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(HTTPError, handle_validation_error)
