"""One JSON object per log line.

Paths hold tokens and exception messages can quote mail or addresses, so a line has the route's
pattern, and an exception's type and stack, but never a path or an exception's message.
"""

import json
import logging
import time
import traceback
from uuid import uuid4

from celery import current_task
from flask import Flask, Response, g, has_request_context, request, request_started

FLASK_LOGGER_NAME = "courlis.core"

logger = logging.getLogger(__name__)


def describe_exception(error: BaseException) -> dict[str, object]:
    cause = error.__cause__ or error.__context__
    return {
        "type": type(error).__name__,
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
        "cause": cause and describe_exception(cause),
    }


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        fields: dict[str, object] = {
            "time": self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            fields |= {"requestId": g.get("request_id"), "route": str(request.url_rule)}
        if current_task:
            fields |= {"taskId": current_task.request.id, "task": current_task.name}
        if record.exc_info and record.exc_info[1]:
            fields["exception"] = describe_exception(record.exc_info[1])
            # Flask, gunicorn and Celery put the path or the exception in their own message.
            if record.name == FLASK_LOGGER_NAME or not record.name.startswith("courlis."):
                fields["message"] = "Unhandled exception"
        return json.dumps(fields)


def configure_logging(**_signal_arguments: object) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("courlis").setLevel(logging.INFO)
    logging.getLogger("gunicorn.error").handlers = [handler]


def assign_request_id(_app: Flask) -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    duration_ms = round((time.perf_counter() - g.request_start_time) * 1000, 1)
    fields = {"method": request.method, "status": response.status_code, "durationMs": duration_ms}
    logger.info("Request", extra={"fields": fields})
    response.headers["X-Request-Id"] = g.request_id
    return response


def init_request_logging(app: Flask) -> None:
    # The signal precedes every `before_request` function, any of which can end the request.
    request_started.connect(assign_request_id, app)
    app.after_request(log_response)
