import re
from datetime import date, timedelta
from typing import Any

from django.db.models import QuerySet
from rest_framework.exceptions import ValidationError

from accounts.models import User
from common.formats import convert_to_camel_case
from sync.errors import EpochChangedError
from sync.json_rows import join_json_rows, select_json_rows
from sync.models import SyncState, Tombstone
from sync.record_serializer import METADATA_FIELDS
from sync.registry import RecordT, RecordType, list_record_types

RecordSet = dict[str, list[dict[str, Any]]]

# A page covers this many revisions. Each row has its own, so it holds at most this many rows.
PAGE_REVISION_COUNT = 2000
CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<revision>[0-9]{1,18})")
TOMBSTONE_COLUMNS_BY_WIRE_NAME = {
    convert_to_camel_case(column): column for column in ["collection", *METADATA_FIELDS]
}
_TOMBSTONE_JSON_ROWS = select_json_rows(Tombstone, TOMBSTONE_COLUMNS_BY_WIRE_NAME)


def select_records(
    *,
    member: User,
    record_type: RecordType[RecordT],
    start_date: date | None = None,
    end_date: date | None = None,
) -> QuerySet[RecordT]:
    """Select member's records. The inclusive dates apply to time series only."""
    records = record_type.model._default_manager.filter(member_id=member.id)
    if record_type.is_time_series and start_date:
        records = records.filter(local_date__gte=start_date)
    if record_type.is_time_series and end_date:
        records = records.filter(local_date__lte=end_date)
    return records


def serialize_records(record_type: RecordType[Any], records: QuerySet[Any]) -> list[dict[str, Any]]:
    """Return records in wire format without building model instances."""
    wire_names = list(record_type.columns_by_wire_name)
    rows = records.values_list(*record_type.columns_by_wire_name.values())
    return [dict(zip(wire_names, values, strict=True)) for values in rows]


def get_changes(*, member: User, cursor: str) -> dict[str, Any]:
    """Return the page of changes after cursor ("" for the first), for encode_json."""
    # The counter is read first: every revision up to it is committed, so none can be skipped.
    state, _ = SyncState.objects.get_or_create(member_id=member.id)
    start_revision = _parse_cursor(cursor, state)
    end_revision = min(start_revision + PAGE_REVISION_COUNT, state.revision)

    records = {}
    tombstone_rows = []
    if end_revision > start_revision:
        page = {"member_id": member.id, "revision__range": (start_revision + 1, end_revision)}
        for record_type in list_record_types():
            if state.collection_revisions.get(record_type.collection, 0) <= start_revision:
                continue
            if json_rows := list(record_type.json_rows.filter(**page)):
                records[record_type.collection] = join_json_rows(json_rows)
        tombstone_rows = list(_TOMBSTONE_JSON_ROWS.filter(**page))
    return {
        "epoch": state.epoch.hex,
        "cursor": f"{state.epoch.hex}.{end_revision}",
        "hasMore": end_revision < state.revision,
        "records": records,
        "tombstones": join_json_rows(tombstone_rows),
    }


def _parse_cursor(cursor: str, state: SyncState) -> int:
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise ValidationError({"cursor": "cursor must be a value that GET /sync returned."})
    revision = int(match["revision"])
    # A cursor ahead of the counter means a restore after which the epochs were not rotated.
    if match["epoch"] != state.epoch.hex or revision > state.revision:
        raise EpochChangedError
    return revision


def get_recent_records(*, member: User, day_count: int) -> RecordSet:
    """Return the last day_count days of time series, each series' latest, and all other records."""
    start_date = member.get_local_date() - timedelta(days=day_count - 1)
    record_set = {}
    for record_type in list_record_types():
        records = select_records(member=member, record_type=record_type, start_date=start_date)
        if record_type.is_time_series:
            records = records.union(*_select_latest_records(member, record_type))
        record_set[record_type.collection] = serialize_records(record_type, records)
    return record_set


def _select_latest_records(member: User, record_type: RecordType[Any]) -> list[QuerySet[Any]]:
    records = select_records(member=member, record_type=record_type).order_by(
        "-local_date", f"-{record_type.time_field or 'revision'}"
    )
    if record_type.series_field is None:
        return [records[:1]]
    series_choices = record_type.model._meta.get_field(record_type.series_field).choices
    return [records.filter(**{record_type.series_field: value})[:1] for value, _ in series_choices]
