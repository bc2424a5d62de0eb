"""Record types. Each app registers its own in records.py."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, TypeVar

from django.core.exceptions import ImproperlyConfigured
from django.db import models

from sync.json_rows import select_json_rows
from sync.models import Record, TimeSeriesRecord
from sync.record_serializer import METADATA_FIELDS, RecordSerializer

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True, kw_only=True, eq=False)
class RecordType(Generic[RecordT]):
    # The property name in a RecordSet, such as "doseLogs".
    collection: str
    # The REST path, such as "dose-logs".
    path: str
    model: type[RecordT]
    serializer_class: type[RecordSerializer]
    # Time series: the instant column that gives the default local_date and orders a day's records.
    time_field: str | None = None
    # Time series: a column with choices that splits the records into series.
    series_field: str | None = None
    # Returns the id that a record's natural key requires, or None if any id is valid.
    build_id: Callable[[RecordT], str | None] | None = None
    # Checks the unsaved record, which has its id and member. Raises DRF's ValidationError.
    validate: Callable[[RecordT], None] | None = None
    # Takes copies of the (older, newer) record and returns the one to keep, which it may change.
    merge: Callable[[RecordT, RecordT], RecordT] | None = None
    # An operation on a strict type must name the stored version in its base_versions.
    is_strict: bool = False
    # Strict types: whether (stored, incoming) differ too little to be a conflict.
    is_equivalent: Callable[[RecordT, RecordT], bool] | None = None

    @cached_property
    def is_time_series(self) -> bool:
        return issubclass(self.model, TimeSeriesRecord)

    @cached_property
    def serializer(self) -> RecordSerializer:
        """One instance for all threads: run_validation keeps no state, and fields are costly."""
        return self.serializer_class()

    @cached_property
    def columns_by_wire_name(self) -> dict[str, str]:
        return {name: str(field.source) for name, field in self.serializer.fields.items()}

    @cached_property
    def data_columns(self) -> list[str]:
        return [name for name in self.columns_by_wire_name.values() if name not in METADATA_FIELDS]

    @cached_property
    def json_fields_by_column(self) -> dict[str, Any]:
        return {
            str(field.source): field
            for field in self.serializer.fields.values()
            if isinstance(self.model._meta.get_field(str(field.source)), models.JSONField)
        }

    @cached_property
    def json_rows(self) -> models.QuerySet[Any]:
        return select_json_rows(self.model, self.columns_by_wire_name)

    def serialize_record(self, record: Record) -> dict[str, Any]:
        return {name: getattr(record, column) for name, column in self.columns_by_wire_name.items()}

    def has_equal_data(self, first: Record, second: Record) -> bool:
        return all(getattr(first, name) == getattr(second, name) for name in self.data_columns)


_record_types: dict[str, RecordType[Any]] = {}


def register_record_type(record_type: RecordType[RecordT]) -> RecordType[RecordT]:
    """Add record_type to /sync and give it a REST path."""
    if record_type.collection in _record_types:
        raise ImproperlyConfigured(f"collection {record_type.collection!r} is already registered")
    if ("member", "id") not in record_type.model._meta.unique_together:
        raise ImproperlyConfigured(f"{record_type.model.__name__}.Meta must extend its base's Meta")
    _record_types[record_type.collection] = record_type
    return record_type


def get_record_type(collection: str) -> RecordType[Any]:
    return _record_types[collection]


def list_record_types() -> list[RecordType[Any]]:
    return list(_record_types.values())
