import json
from collections.abc import Mapping
from datetime import date, datetime, time
from typing import IO, Any, NoReturn

import orjson
from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from common.errors import BodyTooLargeError
from common.formats import format_instant, format_time_of_day


def encode_json(data: Any) -> bytes:
    return orjson.dumps(data, default=_encode_value, option=orjson.OPT_PASSTHROUGH_DATETIME)


def _encode_value(value: object) -> str:
    if isinstance(value, datetime):
        return format_instant(value)
    if isinstance(value, date):
        return value.isoformat()
    if isinstance(value, time):
        return format_time_of_day(value)
    raise TypeError(f"value of type {type(value).__name__} is not JSON serializable")


class JSONRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)


class BoundedJSONParser(BaseParser):
    """Parses JSON within settings.MAX_JSON_BYTES and settings.MAX_JSON_DEPTH."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(settings.MAX_JSON_BYTES + 1)
        if len(body) > settings.MAX_JSON_BYTES:
            raise BodyTooLargeError(settings.MAX_JSON_BYTES)
        # orjson rejects a lone surrogate, so one truncated emoji would fail a whole sync batch.
        # The json module leaves it to the field's validator, which refuses that record only.
        try:
            data = json.loads(body, parse_constant=_reject_constant)
        except RecursionError:
            _reject_depth()
        except ValueError as error:
            raise ParseError("The request body is not valid JSON.") from error
        _check_depth(data)
        return data


def _reject_constant(constant: str) -> NoReturn:
    raise ValueError(f"{constant} is not a JSON value")


def _reject_depth() -> NoReturn:
    raise ParseError(f"The request body is nested deeper than {settings.MAX_JSON_DEPTH} levels.")


def _check_depth(data: Any) -> None:
    containers = [data] if isinstance(data, dict | list) else []
    for _ in range(settings.MAX_JSON_DEPTH):
        containers = [
            child
            for container in containers
            for child in (container.values() if isinstance(container, dict) else container)
            if isinstance(child, (dict, list))
        ]
        if not containers:
            return
    _reject_depth()
