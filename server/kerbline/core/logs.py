import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

import psycopg

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="")


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Return the type and stack without the message, which can quote a row, an input or a URL."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description["sqlstate"] = error.sqlstate
        description["constraint"] = error.diag.constraint_name
    if isinstance(error, OSError):
        description["errno"] = error.errno
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    elif error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """One JSON object per line. Pass `extra={"fields": {...}}` to add members to it."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["requestId"] = request_id
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry, default=str)


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    # At INFO, httpx logs URLs, whose query strings hold feed keys.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {
        "kerbline": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO"},
        # It warns at every interval during which the previous run of a job is still going.
        "apscheduler": {"level": "ERROR"},
    },
}
