"""Production logging, which must never hold a coordinate, token, code or email address."""

import logging
import logging.config
import traceback
from typing import Any

LOG_FORMAT = "%(asctime)s %(levelname)s [%(process)d] %(name)s: %(message)s"


class RedactingFormatter(logging.Formatter):
    """Prints an exception's type and stack without its message.

    Messages quote data: PostgreSQL names the conflicting key, SMTP the recipient, and Pydantic
    the input.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Further lines hold the repr of a task or a preformatted traceback, messages included.
        record.message = record.getMessage().partition("\n")[0]
        record.asctime = self.formatTime(record)
        error = record.exc_info[1] if record.exc_info else None
        return "\n".join([self.formatMessage(record), *_describe_exception(error)])


def _describe_exception(error: BaseException | None) -> list[str]:
    lines: list[str] = []
    seen_ids: set[int] = set()
    pending = [error]
    while pending:
        current = pending.pop()
        if current is None or id(current) in seen_ids:
            continue
        seen_ids.add(id(current))
        lines.append(("Caused by " if lines else "") + _describe_exception_type(current))
        lines.extend(
            f'  File "{frame.filename}", line {frame.lineno}, in {frame.name}'
            for frame in traceback.extract_tb(current.__traceback__)
        )
        pending.append(current.__cause__ or current.__context__)
        if isinstance(current, BaseExceptionGroup):
            pending.extend(current.exceptions)
    return lines


def _describe_exception_type(error: BaseException) -> str:
    """Return the type's name, with the attributes that classify a failure and hold no data."""
    details = [
        f"{name}={value}"
        for name in ("errno", "code", "sqlstate", "constraint_name")
        if (value := getattr(error, name, None)) is not None
    ]
    return " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *details])


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, Uvicorn and httpx log URLs with their query strings.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "loopin": {"level": "INFO"},
        # Its warning about a missing time zone quotes the coordinates.
        "opening_hours": {"level": "CRITICAL"},
    },
}


def configure_logging() -> None:
    logging.config.dictConfig(LOG_CONFIG)
