"""Decides what an operation does to the stored row. No function here touches the database."""

from copy import copy
from datetime import datetime, timedelta
from typing import Any

from sync.errors import ConflictError
from sync.models import Record, Tombstone
from sync.operations import Operation, OperationStatus
from sync.registry import RecordType

Row = Record | Tombstone

MAX_REPLACED_VERSION_COUNT = 50


def resolve_operation(
    operation: Operation, *, stored: Row | None, incoming: Row, now: datetime, is_restore: bool
) -> tuple[OperationStatus, Row | None]:
    """Return the status and the row to store (None for no change), or raise ConflictError."""
    record_type = operation.record_type
    incoming.version = operation.version
    incoming.modified_at = operation.modified_at or now
    if stored is None:
        incoming.partitions = _list_partitions(record_type, incoming, [])
        return OperationStatus.APPLIED, incoming
    if _is_replay(operation, stored, incoming):
        return OperationStatus.APPLIED, None
    if operation.modified_at is None:
        incoming.modified_at = max(now, stored.modified_at + timedelta(milliseconds=1))

    retained_row: Row | None
    if record_type.is_strict and not is_restore:
        _check_base_version(operation, stored, incoming)
        retained_row = incoming
    else:
        retained_row = _select_retained_row(record_type, stored, incoming)
    if retained_row is None:
        return OperationStatus.SUPERSEDED, None

    retained_row.version = operation.version
    retained_row.modified_at = max(stored.modified_at, incoming.modified_at)
    retained_row.partitions = _list_partitions(record_type, retained_row, stored.partitions)
    if record_type.is_strict:
        replaced_versions = [*(stored.replaced_versions or []), stored.version]
        retained_row.replaced_versions = replaced_versions[-MAX_REPLACED_VERSION_COUNT:]
    return OperationStatus.APPLIED, retained_row


def _is_replay(operation: Operation, stored: Row, incoming: Row) -> bool:
    if operation.modified_at is None:
        # A server-timed write has a new version each time, so its content identifies a replay.
        return _has_equal_content(operation.record_type, stored, incoming)
    return operation.version in (stored.version, *(stored.replaced_versions or []))


def _has_equal_content(record_type: RecordType[Any], first: Row, second: Row) -> bool:
    if isinstance(first, Record) and isinstance(second, Record):
        return record_type.has_equal_data(first, second)
    return isinstance(first, Tombstone) and isinstance(second, Tombstone)


def _check_base_version(operation: Operation, stored: Row, incoming: Row) -> None:
    record_type = operation.record_type
    if operation.base_versions is None or stored.version in operation.base_versions:
        return
    if _has_equal_content(record_type, stored, incoming):
        return
    are_records = isinstance(stored, Record) and isinstance(incoming, Record)
    if are_records and record_type.is_equivalent and record_type.is_equivalent(stored, incoming):
        return
    raise ConflictError


def _select_retained_row(record_type: RecordType[Any], stored: Row, incoming: Row) -> Row | None:
    is_newer = (incoming.modified_at, incoming.version) > (stored.modified_at, stored.version)
    if record_type.merge and isinstance(stored, Record) and isinstance(incoming, Record):
        older, newer = (stored, incoming) if is_newer else (incoming, stored)
        merged = record_type.merge(copy(older), copy(newer))
        is_incoming_kept = is_newer and record_type.has_equal_data(merged, incoming)
        if is_incoming_kept or not record_type.has_equal_data(merged, stored):
            return merged
        return None
    return incoming if is_newer else None


def _list_partitions(record_type: RecordType[Any], row: Any, previous: list[str]) -> list[str]:
    """Return every phone storage partition that row has been in, the current one last."""
    if isinstance(row, Tombstone) or not record_type.is_time_series:
        return previous
    partition = row.local_date.isoformat()[:7]
    if record_type.series_field:
        partition = f"{getattr(row, record_type.series_field)}:{partition}"
    return [*(name for name in previous if name != partition), partition]
