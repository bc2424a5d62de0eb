from typing import Any

from rest_framework import serializers

from common.serializers import ModelSerializer
from sync.models import ID_PATTERN, TimeSeriesRecord

METADATA_FIELDS = ["id", "version", "revision", "modified_at", "partitions"]
TIME_SERIES_FIELDS = ["local_date", "utc_offset_minutes"]


class RecordIdField(serializers.RegexField):
    default_error_messages = {"invalid": "id must be 1 to 128 characters of A-Z a-z 0-9 _ : . -"}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(rf"^{ID_PATTERN}$", **kwargs)


class RecordSerializer(ModelSerializer):
    """Base of a record's serializer. Meta.fields lists the type's own fields only.

    Reads bypass to_representation for speed, so every field must map to one model column. A
    JSONField column stores its field's wire representation.
    """

    id = RecordIdField(required=False)

    def get_field_names(self, declared_fields: Any, info: Any) -> list[str]:
        is_time_series = issubclass(self.Meta.model, TimeSeriesRecord)
        inherited_fields = METADATA_FIELDS + (TIME_SERIES_FIELDS if is_time_series else [])
        own_fields = super().get_field_names(declared_fields, info)
        return list(dict.fromkeys([*inherited_fields, *own_fields]))

    def get_extra_kwargs(self) -> dict[str, Any]:
        return {
            **{name: {"read_only": True} for name in METADATA_FIELDS if name != "id"},
            **{name: {"required": False} for name in TIME_SERIES_FIELDS},
            **super().get_extra_kwargs(),
        }

    def get_validators(self) -> list[Any]:
        # Uniqueness is resolved by the upsert.
        return []
