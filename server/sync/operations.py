"""Validates an operation's data and builds the unsaved row that it proposes."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta, timezone
from typing import Any
from uuid import uuid4

from django.db import models
from rest_framework.exceptions import APIException, ValidationError

from accounts.models import User
from sync.models import Record, Tombstone
from sync.registry import RecordType

MAX_LOCAL_DATE_DISTANCE = timedelta(days=2)


class OperationAction(models.TextChoices):
    UPSERT = "upsert"
    DELETE = "delete"


class OperationStatus(models.TextChoices):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    REFUSED = "refused"


@dataclass(kw_only=True, slots=True)
class Operation:
    record_type: RecordType[Any]
    # None derives the id from data, the natural key or a new UUID.
    id: str | None = None
    action: str = OperationAction.UPSERT
    # Wire (camelCase) fields.
    data: Any = None
    version: str = field(default_factory=lambda: str(uuid4()))
    # None marks a write that the server times, which is always later than the stored row.
    modified_at: datetime | None = None
    # None skips the conflict check of a strict type.
    base_versions: list[str] | None = None


@dataclass(slots=True)
class OperationResult:
    status: OperationStatus
    error: APIException | None = None


def build_row(member: User, operation: Operation) -> Record | Tombstone:
    """Return the row that operation proposes, or raise ValidationError."""
    record_type = operation.record_type
    if operation.action == OperationAction.DELETE:
        return Tombstone(member=member, collection=record_type.collection, id=operation.id or "")

    if not isinstance(operation.data, dict):
        raise ValidationError({"data": "data must be an object when action is upsert."})
    values = record_type.serializer.run_validation(operation.data)
    for column, json_field in record_type.json_fields_by_column.items():
        if values.get(column) is not None:
            values[column] = json_field.to_representation(values[column])
    if record_type.is_time_series:
        _complete_local_time(member, record_type, values)

    record = record_type.model(member=member, **values)
    natural_id = record_type.build_id(record) if record_type.build_id else None
    record.id = operation.id or record.id or natural_id or str(uuid4())
    if natural_id and record.id != natural_id:
        raise ValidationError({"id": f"id must be {natural_id}, got {record.id}."})
    if record_type.validate:
        record_type.validate(record)
    return record


def _complete_local_time(
    member: User, record_type: RecordType[Any], values: dict[str, Any]
) -> None:
    instant = values.get(record_type.time_field) if record_type.time_field else None
    if "utc_offset_minutes" not in values:
        utc_offset = member.get_local_time(instant).utcoffset() or timedelta()
        values["utc_offset_minutes"] = utc_offset // timedelta(minutes=1)

    if instant is None:
        if "local_date" not in values:
            raise ValidationError({"local_date": "This field is required."})
    elif "local_date" not in values:
        zone = timezone(timedelta(minutes=values["utc_offset_minutes"]))
        values["local_date"] = instant.astimezone(zone).date()
    elif abs(values["local_date"] - instant.date()) > MAX_LOCAL_DATE_DISTANCE:
        raise ValidationError({"local_date": "The date doesn't match the time of this entry."})
