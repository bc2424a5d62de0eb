"""The one write path for records, used by /sync, the REST paths and server code."""

import logging
from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from django.db import InterfaceError, OperationalError, connection, transaction

from accounts.models import User
from common.batching import Batcher
from sync.errors import EpochChangedError
from sync.models import SyncState
from sync.operations import Operation, OperationAction
from sync.pushes import Push, PushResult, build_push, store_pushes
from sync.registry import RecordT, RecordType

logger = logging.getLogger(__name__)

# A larger push has a transaction of its own, so that it does not delay other members' pushes.
MAX_GROUPED_OPERATION_COUNT = 10


def apply_operations(
    *, member: User, operations: list[Operation], epoch: str | None = None, is_restore: bool = False
) -> PushResult:
    """Apply operations in order in one transaction. A refused one does not stop the others."""
    if len(operations) <= MAX_GROUPED_OPERATION_COUNT and not connection.in_atomic_block:
        push = build_push(member, operations, epoch, is_restore)
        if result := _push_batcher.process_item(push):
            return result
    # Built again, because a group that was rolled back has changed the proposed rows.
    return _commit_push(build_push(member, operations, epoch, is_restore))


@transaction.atomic
def _commit_push(push: Push) -> PushResult:
    state, _ = SyncState.objects.select_for_update().get_or_create(member_id=push.member_id)
    if not push.matches_epoch(state):
        raise EpochChangedError
    return store_pushes({state: push})[push]


def commit_push_group(pushes: list[Push]) -> list[PushResult | None]:
    """Commit pushes in one transaction. None marks a push that must be committed on its own.

    That is a member's second push in the group, one whose state is missing, locked or of another
    epoch, and every push of a group that failed, so that no member's push can fail another's.
    """
    pushes_by_member = {push.member_id: push for push in reversed(pushes)}
    states = SyncState.objects.select_for_update(skip_locked=True).filter(pk__in=pushes_by_member)
    try:
        with transaction.atomic():
            pairs = [(state, pushes_by_member[state.member_id]) for state in states]
            results = store_pushes(
                {state: push for state, push in pairs if push.matches_epoch(state)}
            )
    except (InterfaceError, OperationalError):
        raise
    except Exception:
        logger.exception("A group of %d pushes failed, so each is retried alone", len(pushes))
        results = {}
    return [results.get(push) for push in pushes]


_push_batcher = Batcher(commit_push_group)


def apply_operation(*, member: User, operation: Operation) -> Any:
    """Apply one operation and return the current row, or raise the reason for its refusal."""
    push_result = apply_operations(member=member, operations=[operation])
    if error := push_result.results[0].error:
        raise error
    (row,) = push_result.rows.values()
    return row


@transaction.atomic
def save_records(
    *, member: User, record_type: RecordType[RecordT], items: Iterable[dict[str, Any]]
) -> list[RecordT]:
    """Create or replace records from wire (camelCase) fields. One invalid item saves nothing."""
    operations = [Operation(record_type=record_type, data=item) for item in items]
    push_result = apply_operations(member=member, operations=operations)
    for result in push_result.results:
        if result.error:
            raise result.error
    rows: Any = push_result.rows
    return [rows[record_type, operation.id] for operation in operations]


def delete_record(*, member: User, record_type: RecordType[Any], record_id: str) -> None:
    operation = Operation(record_type=record_type, id=record_id, action=OperationAction.DELETE)
    apply_operation(member=member, operation=operation)


def rotate_epochs() -> int:
    """Make every phone upload and download again. Returns the affected member count."""
    return SyncState.objects.update(epoch=uuid4())
