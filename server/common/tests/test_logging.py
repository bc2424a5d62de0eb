import logging
import sys

from common.logging import RedactingFormatter


def format_record(message, args=None):
    try:
        raise ValueError("value_mgdl=" + "54")
    except ValueError:
        record = logging.makeLogRecord({"msg": message, "args": args, "exc_info": sys.exc_info()})
    return RedactingFormatter().format(record)


def test_exception_keeps_type_and_frames():
    text = format_record("Request failed")

    assert "ValueError" in text
    assert "in format_record" in text


def test_exception_message_is_omitted():
    assert "value_mgdl=54" not in format_record("Request failed")


def test_celery_exception_argument_is_omitted():
    assert "value_mgdl=54" not in format_record("Task raised %(exc)s", {"exc": "value_mgdl=54"})
