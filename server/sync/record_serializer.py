import re
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import PatternField
from common.serializers import ModelSerializer
from sync.models import ID_PATTERN, VERSION_PATTERN, TimeSeriesRecord

METADATA_FIELDS = ["id", "version", "revision", "modified_at", "partitions"]
TIME_SERIES_FIELDS = ["local_date", "utc_offset_minutes"]


@extend_schema_field({"type": "string", "pattern": f"^{ID_PATTERN}$"})
class RecordIdField(PatternField):
    pattern = re.compile(ID_PATTERN)
    default_error_messages = {"invalid": "An id is 1 to 128 characters of A-Z a-z 0-9 _ : . -"}


@extend_schema_field({"type": "string", "pattern": f"^{VERSION_PATTERN}$"})
class VersionField(PatternField):
    pattern = re.compile(VERSION_PATTERN)
    default_error_messages = {"invalid": "A version is 1 to 36 printable ASCII characters."}


class RecordSerializer(ModelSerializer):
    """Base of a record's serializer. Meta.fields lists the type's own fields only.

    Reads bypass to_representation for speed, so every field must map to one model column. A
    JSONField column stores its field's wire representation.
    """

    id = RecordIdField(required=False)
    partitions = serializers.ListField(child=serializers.CharField(), read_only=True)

    def get_field_names(self, declared_fields: Any, info: Any) -> list[str]:
        is_time_series = issubclass(self.Meta.model, TimeSeriesRecord)
        inherited_fields = METADATA_FIELDS + (TIME_SERIES_FIELDS if is_time_series else [])
        own_fields = super().get_field_names(declared_fields, info)
        return list(dict.fromkeys([*inherited_fields, *own_fields]))

    def get_extra_kwargs(self) -> dict[str, Any]:
        return {
            **{name: {"read_only": True} for name in ["version", "revision", "modified_at"]},
            **{name: {"required": False} for name in TIME_SERIES_FIELDS},
            **super().get_extra_kwargs(),
        }

    def get_validators(self) -> list[Any]:
        # Uniqueness is resolved by the upsert.
        return []
