"""The error that routes raise. The app translates `code`; `message` is for developers."""

from http import HTTPStatus
from typing import Any


class ApiError(Exception):
    def __init__(
        self, status: HTTPStatus, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details or {}


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message, details)


class InvalidInputError(ApiError):
    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, details)


class ServiceUnavailableError(ApiError):
    """An outside capability is not configured or did not answer."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, code, message)
