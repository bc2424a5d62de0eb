"""Encodes rows as wire JSON inside PostgreSQL, which is several times faster than in Python."""

from typing import Any

import orjson
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast

# Django sets each connection's time zone to UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def select_json_rows(model: Any, columns_by_wire_name: dict[str, str]) -> QuerySet[Any]:
    """Select each row of model as the text of one JSON object, in revision order."""
    arguments: list[Any] = []
    for wire_name, column in columns_by_wire_name.items():
        arguments += [Value(wire_name), _build_wire_expression(model._meta.get_field(column))]
    json_object = Func(*arguments, function="json_build_object", output_field=TextField())
    return model.objects.order_by("revision").values_list(Cast(json_object, TextField()), flat=True)


def _build_wire_expression(field: Any) -> F | Func:
    """Return field's column in the format that common.formats gives it."""
    column = F(field.name)
    if isinstance(field, models.DateTimeField):
        return Func(column, Value(INSTANT_FORMAT), function="to_char", output_field=TextField())
    # The cast truncates HH:mm:ss to HH:mm.
    time_of_day_text: Any = models.CharField(max_length=5)
    if isinstance(field, models.TimeField):
        return Cast(column, time_of_day_text)
    if isinstance(field, ArrayField) and isinstance(field.base_field, models.TimeField):
        return Cast(column, ArrayField(time_of_day_text))
    return column


def join_json_rows(json_rows: list[str]) -> orjson.Fragment:
    """Return a JSON array that the renderer copies into the response without parsing it."""
    return orjson.Fragment(f"[{','.join(json_rows)}]")
