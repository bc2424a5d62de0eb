"""The one write path for records, used by /sync, the REST paths and server code."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from django.db import transaction
from django.db.models import Q
from rest_framework.exceptions import ValidationError

from accounts.models import User
from common.clock import get_current_time
from sync.errors import ConflictError, EpochChangedError
from sync.models import SyncState, Tombstone
from sync.operations import (
    Operation,
    OperationAction,
    OperationResult,
    OperationStatus,
    build_row,
)
from sync.registry import RecordT, RecordType
from sync.resolution import Row, resolve_operation

RowKey = tuple[RecordType[Any], str]


@dataclass
class BatchResult:
    epoch: str
    results: list[OperationResult]
    # The current row of every id that the batch names, refused operations included.
    rows: dict[RowKey, Row]


def apply_operations(
    *, member: User, operations: list[Operation], epoch: str | None = None, is_restore: bool = False
) -> BatchResult:
    """Apply operations in order in one transaction. A refused one does not stop the others."""
    proposals = [_build_proposal(member, operation) for operation in operations]
    now = get_current_time()
    now = now.replace(microsecond=now.microsecond // 1000 * 1000)

    with transaction.atomic():
        state, _ = SyncState.objects.select_for_update().get_or_create(member_id=member.id)
        if epoch is not None and epoch != state.epoch.hex:
            raise EpochChangedError
        stored_rows = _load_rows(member, operations)
        changed_rows: dict[RowKey, Row] = {}
        results = []
        for operation, proposal in zip(operations, proposals, strict=True):
            if isinstance(proposal, ValidationError):
                results.append(OperationResult(OperationStatus.REFUSED, proposal))
                continue
            key = (operation.record_type, proposal.id)
            stored = changed_rows.get(key) or stored_rows.get(key)
            try:
                status, row = resolve_operation(
                    operation, stored=stored, incoming=proposal, now=now, is_restore=is_restore
                )
            except ConflictError as error:
                results.append(OperationResult(OperationStatus.REFUSED, error))
                continue
            results.append(OperationResult(status))
            if row is not None:
                state.revision += 1
                row.revision = state.revision
                state.collection_revisions[operation.record_type.collection] = state.revision
                changed_rows[key] = row
        if changed_rows:
            _replace_rows(stored_rows, changed_rows)
            state.save(update_fields=["revision", "collection_revisions"])
    return BatchResult(state.epoch.hex, results, stored_rows | changed_rows)


def _build_proposal(member: User, operation: Operation) -> Row | ValidationError:
    try:
        row = build_row(member, operation)
    except ValidationError as error:
        return error
    operation.id = row.id
    return row


def _load_rows(member: User, operations: list[Operation]) -> dict[RowKey, Row]:
    ids_by_type: dict[RecordType[Any], set[str]] = defaultdict(set)
    for operation in operations:
        if operation.id is not None:
            ids_by_type[operation.record_type].add(operation.id)

    rows: dict[RowKey, Row] = {}
    for record_type, ids in ids_by_type.items():
        condition = Q(member_id=member.id, id__in=ids)
        records = list(record_type.model.objects.filter(condition))
        rows.update({(record_type, record.id): record for record in records})
        if len(records) < len(ids):
            tombstones = Tombstone.objects.filter(condition, collection=record_type.collection)
            rows.update({(record_type, tombstone.id): tombstone for tombstone in tombstones})
    return rows


def _replace_rows(stored_rows: dict[RowKey, Row], changed_rows: dict[RowKey, Row]) -> None:
    """Delete and insert, which also moves a row between its table and the tombstones."""
    row_ids_by_model: dict[Any, list[int]] = defaultdict(list)
    rows_by_model: dict[Any, list[Row]] = defaultdict(list)
    for key, row in changed_rows.items():
        if stored := stored_rows.get(key):
            row_ids_by_model[type(stored)].append(stored.row_id)
        rows_by_model[type(row)].append(row)
    for model, row_ids in row_ids_by_model.items():
        model.objects.filter(row_id__in=row_ids).delete()
    for model, rows in rows_by_model.items():
        model.objects.bulk_create(rows, batch_size=1000)


def apply_operation(*, member: User, operation: Operation) -> Any:
    """Apply one operation and return the current row, or raise the reason for its refusal."""
    batch = apply_operations(member=member, operations=[operation])
    if error := batch.results[0].error:
        raise error
    (row,) = batch.rows.values()
    return row


@transaction.atomic
def save_records(
    *, member: User, record_type: RecordType[RecordT], items: Iterable[dict[str, Any]]
) -> list[RecordT]:
    """Create or replace records from wire (camelCase) fields. One invalid item saves nothing."""
    operations = [Operation(record_type=record_type, data=item) for item in items]
    batch = apply_operations(member=member, operations=operations)
    for result in batch.results:
        if result.error:
            raise result.error
    rows: Any = batch.rows
    return [rows[record_type, operation.id] for operation in operations]


def delete_record(*, member: User, record_type: RecordType[Any], record_id: str) -> None:
    operation = Operation(record_type=record_type, id=record_id, action=OperationAction.DELETE)
    apply_operation(member=member, operation=operation)


def rotate_epochs() -> int:
    """Make every phone upload and download again. Returns the affected member count."""
    return SyncState.objects.update(epoch=uuid4())
