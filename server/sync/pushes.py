"""Stores pushes. The query count depends on their record types, not on how many there are."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q
from rest_framework.exceptions import ValidationError

from accounts.models import User
from common.clock import get_current_time
from sync.errors import ConflictError
from sync.models import SyncState, Tombstone
from sync.operations import Operation, OperationResult, OperationStatus, build_row
from sync.registry import RecordType
from sync.resolution import Row, resolve_operation

RowsByKey = dict[tuple[RecordType[Any], str], Row]


@dataclass(kw_only=True, eq=False)
class Push:
    """One member's operations, each with the row that it proposes or the reason for its refusal."""

    member_id: UUID
    operations: list[Operation]
    proposals: list[Row | ValidationError]
    # None accepts any epoch.
    epoch: str | None
    is_restore: bool

    def matches_epoch(self, state: SyncState) -> bool:
        return self.epoch in (None, state.epoch.hex)


@dataclass
class PushResult:
    epoch: str
    results: list[OperationResult]
    # The current row of every id that the push names, refused operations included.
    rows: RowsByKey


def build_push(
    member: User, operations: list[Operation], epoch: str | None, is_restore: bool
) -> Push:
    return Push(
        member_id=member.id,
        operations=operations,
        proposals=[_build_proposal(member, operation) for operation in operations],
        epoch=epoch,
        is_restore=is_restore,
    )


def _build_proposal(member: User, operation: Operation) -> Row | ValidationError:
    try:
        row = build_row(member, operation)
    except ValidationError as error:
        return error
    operation.id = row.id
    return row


def store_pushes(pushes_by_state: dict[SyncState, Push]) -> dict[Push, PushResult]:
    """Store one push for each member. The caller's transaction must have locked the states."""
    now = get_current_time()
    now = now.replace(microsecond=now.microsecond // 1000 * 1000)
    stored_rows_by_member = _load_rows(list(pushes_by_state.values()))

    push_results = {}
    changed_states = []
    old_rows: list[Row] = []
    new_rows: list[Row] = []
    for state, push in pushes_by_state.items():
        stored_rows = stored_rows_by_member[push.member_id]
        results, changed_rows = _resolve_push(push, state, stored_rows, now)
        push_results[push] = PushResult(state.epoch.hex, results, stored_rows | changed_rows)
        if changed_rows:
            changed_states.append(state)
            old_rows += [stored_rows[key] for key in changed_rows if key in stored_rows]
            new_rows += changed_rows.values()

    _replace_rows(old_rows, new_rows)
    # An upsert, because bulk_update builds a costly CASE expression for every value.
    SyncState.objects.bulk_create(
        changed_states,
        update_conflicts=True,
        unique_fields=["member"],
        update_fields=["revision", "collection_revisions"],
    )
    return push_results


def _resolve_push(
    push: Push, state: SyncState, stored_rows: RowsByKey, now: datetime
) -> tuple[list[OperationResult], RowsByKey]:
    """Return each operation's result and the rows to store, and advance state's revisions."""
    results = []
    changed_rows: RowsByKey = {}
    for operation, proposal in zip(push.operations, push.proposals, strict=True):
        if isinstance(proposal, ValidationError):
            results.append(OperationResult(OperationStatus.REFUSED, proposal))
            continue
        key = (operation.record_type, proposal.id)
        stored = changed_rows.get(key) or stored_rows.get(key)
        try:
            status, row = resolve_operation(
                operation, stored=stored, incoming=proposal, now=now, is_restore=push.is_restore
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
    return results, changed_rows


def _load_rows(pushes: list[Push]) -> dict[UUID, RowsByKey]:
    """Return, by member id, the stored record or tombstone of each id that the member names."""
    keys_by_type: dict[RecordType[Any], set[tuple[UUID, str]]] = defaultdict(set)
    for push in pushes:
        for operation in push.operations:
            if operation.id is not None:
                keys_by_type[operation.record_type].add((push.member_id, operation.id))

    rows_by_member: dict[UUID, RowsByKey] = defaultdict(dict)
    for record_type, keys in keys_by_type.items():
        member_ids, ids = (set(values) for values in zip(*keys, strict=True))
        condition = Q(member_id__in=member_ids, id__in=ids)
        tombstones = Tombstone.objects.filter(condition, collection=record_type.collection)
        rows = _filter_rows(record_type.model.objects.filter(condition), keys)
        if len(rows) < len(keys):
            rows += _filter_rows(tombstones, keys)
        for row in rows:
            rows_by_member[row.member_id][record_type, row.id] = row
    return rows_by_member


def _filter_rows(rows: Iterable[Row], keys: set[tuple[UUID, str]]) -> list[Row]:
    """Drop each row of one member that matched only because another member names its id."""
    return [row for row in rows if (row.member_id, row.id) in keys]


def _replace_rows(old_rows: list[Row], new_rows: list[Row]) -> None:
    """Delete and insert, which also moves a row between its table and the tombstones."""
    for model, rows in _group_by_model(old_rows).items():
        model.objects.filter(row_id__in=[row.row_id for row in rows]).delete()
    for model, rows in _group_by_model(new_rows).items():
        model.objects.bulk_create(rows, batch_size=1000)


def _group_by_model(rows: list[Row]) -> dict[Any, list[Row]]:
    rows_by_model = defaultdict(list)
    for row in rows:
        rows_by_model[type(row)].append(row)
    return rows_by_model
