"""The RecordType options, tested on variants of the glucose type."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from rest_framework.exceptions import ValidationError

from glucose.records import GLUCOSE
from sync.operations import Operation
from sync.services import apply_operations, save_records
from tests.support import get_record_example

EXAMPLE = get_record_example("glucose")


def keep_greater_value(older, newer):
    newer.value_mgdl = max(older.value_mgdl, newer.value_mgdl)
    return newer


def reject_record(record):
    raise ValidationError({"note": f"rejected {record.id}"})


STRICT = replace(GLUCOSE, is_strict=True, is_equivalent=lambda a, b: a.value_mgdl == b.value_mgdl)
MERGED = replace(GLUCOSE, merge=keep_greater_value)
NATURAL_KEY = replace(GLUCOSE, build_id=lambda record: f"day:{record.local_date}")


@pytest.fixture
def write(member):
    """Apply one operation at `minute` and return (status, stored value or None if deleted)."""

    def apply_write(record_type, version, minute, value_mgdl, bases=(), is_restore=False, **data):
        operation = Operation(
            record_type=record_type,
            id="a",
            action="delete" if value_mgdl is None else "upsert",
            data={**EXAMPLE, "valueMgdl": value_mgdl, **data},
            version=version,
            modified_at=datetime(2026, 1, 12, tzinfo=UTC) + timedelta(minutes=minute),
            base_versions=list(bases),
        )
        push_result = apply_operations(member=member, operations=[operation], is_restore=is_restore)
        return push_result.results[0].status, getattr(
            push_result.rows[record_type, "a"], "value_mgdl", None
        )

    return apply_write


def test_strict_edit_of_stored_version_applies_despite_earlier_clock(write):
    write(STRICT, "v1", 10, 100)

    assert write(STRICT, "v2", 5, 120, bases=["v1"]) == ("applied", 120)


def test_strict_edit_of_unseen_version_is_refused(write):
    write(STRICT, "v1", 1, 100)
    write(STRICT, "v2", 2, 120, bases=["v1"])

    assert write(STRICT, "v3", 3, 90, bases=["v1"]) == ("refused", 120)


def test_strict_deletion_of_unseen_version_is_refused(write):
    write(STRICT, "v1", 1, 100)

    assert write(STRICT, "v2", 2, None) == ("refused", 100)


def test_strict_upsert_over_unseen_tombstone_is_refused(write):
    write(STRICT, "v1", 1, 100)
    write(STRICT, "v2", 2, None, bases=["v1"])

    assert write(STRICT, "v3", 3, 120, bases=["v1"]) == ("refused", None)


def test_strict_deletion_on_two_phones_is_no_conflict(write):
    write(STRICT, "v1", 1, 100)
    write(STRICT, "v2", 2, None, bases=["v1"])

    assert write(STRICT, "v3", 3, None, bases=["v1"]) == ("applied", None)


def test_strict_equivalent_record_is_no_conflict(write):
    write(STRICT, "v1", 1, 100)

    assert write(STRICT, "v2", 2, 100, note="From the other phone") == ("applied", 100)


def test_strict_replay_after_later_edit_is_no_conflict(write):
    write(STRICT, "v1", 1, 100)
    write(STRICT, "v2", 2, 120, bases=["v1"])

    assert write(STRICT, "v1", 1, 100) == ("applied", 120)


@pytest.mark.parametrize(("minute", "expected"), [(9, ("applied", 120)), (1, ("superseded", 100))])
def test_restore_applies_later_strict_record(write, minute, expected):
    write(STRICT, "v1", 5, 100)

    assert write(STRICT, "v2", minute, 120, is_restore=True) == expected


def test_merge_takes_value_from_earlier_operation(write):
    write(MERGED, "v1", 2, 100)

    assert write(MERGED, "v2", 1, 120) == ("applied", 120)


def test_merge_that_keeps_stored_record_is_superseded(write):
    write(MERGED, "v1", 1, 120)

    assert write(MERGED, "v2", 2, 100) == ("superseded", 120)


def test_merge_does_not_block_deletion(write):
    write(MERGED, "v1", 1, 120)

    assert write(MERGED, "v2", 2, None) == ("applied", None)


def test_natural_key_gives_id(member):
    (record,) = save_records(member=member, record_type=NATURAL_KEY, items=[EXAMPLE])

    assert record.id == "day:2026-01-12"


def test_id_other_than_natural_key_is_refused(member):
    with pytest.raises(ValidationError, match="id must be day:2026-01-12"):
        save_records(member=member, record_type=NATURAL_KEY, items=[{**EXAMPLE, "id": "a"}])


def test_validate_hook_receives_record_with_id(member):
    record_type = replace(GLUCOSE, validate=reject_record)

    with pytest.raises(ValidationError, match="rejected a"):
        save_records(member=member, record_type=record_type, items=[{**EXAMPLE, "id": "a"}])


def test_series_field_prefixes_partition(member):
    record_type = replace(GLUCOSE, series_field="context")

    (record,) = save_records(member=member, record_type=record_type, items=[EXAMPLE])

    assert record.partitions == ["fasting:2026-01"]


def test_save_records_saves_nothing_if_one_item_is_invalid(member):
    with pytest.raises(ValidationError):
        save_records(member=member, record_type=GLUCOSE, items=[EXAMPLE, {}])

    assert not GLUCOSE.model.objects.exists()
