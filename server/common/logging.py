import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Formats an exception as its frames and type.

    Exception messages are omitted because they quote data: PostgreSQL prints the failing row, and
    SMTP servers print the recipient.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Celery also interpolates the exception's repr into the message, as "exc".
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "(message omitted)"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exception_type, _, exception_traceback = exc_info
        frames = "".join(traceback.format_tb(exception_traceback))
        return f"Traceback (most recent call last):\n{frames}{exception_type!r}"
