from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import InstantField
from common.openapi import ErrorSerializer, keep_optional_properties
from common.serializers import ModelSerializer, Serializer
from sync.models import Tombstone
from sync.operations import OperationAction, OperationStatus
from sync.record_serializer import METADATA_FIELDS, RecordIdField, VersionField
from sync.registry import list_record_types

MAX_OPERATION_COUNT = 500
MAX_BASE_VERSION_COUNT = 1000
COLLECTIONS = [record_type.collection for record_type in list_record_types()]


@extend_schema_field({"type": "object", "additionalProperties": True})
class RecordDataField(serializers.Field):
    """Passes a record's fields on to the serializer of its type."""

    def to_internal_value(self, data: Any) -> Any:
        return data


class OperationSerializer(Serializer):
    collection = serializers.ChoiceField(COLLECTIONS)
    id = RecordIdField()
    action = serializers.ChoiceField(OperationAction.choices)
    version = VersionField()
    modified_at = InstantField()
    base_versions = serializers.ListField(
        child=VersionField(),
        max_length=MAX_BASE_VERSION_COUNT,
        required=False,
    )

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named "data" would shadow Serializer.data.
        return {**super().get_fields(), "data": RecordDataField(required=False, allow_null=True)}


@extend_schema_field(OperationSerializer(many=True))
class OperationListField(serializers.Field):
    """Checks the list only. Each item is validated later, so that a bad one is refused alone."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if not isinstance(data, list) or len(data) > MAX_OPERATION_COUNT:
            raise serializers.ValidationError(
                f"operations must be a list of at most {MAX_OPERATION_COUNT} items."
            )
        return data


class PushSerializer(Serializer):
    epoch = serializers.CharField(max_length=64, required=False, allow_null=True)
    is_restore = serializers.BooleanField(required=False)
    operations = OperationListField()


@keep_optional_properties
class RecordSetSerializer(Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {
            record_type.collection: record_type.serializer_class(many=True, required=False)
            for record_type in list_record_types()
        }


class TombstoneSerializer(ModelSerializer):
    collection = serializers.ChoiceField(COLLECTIONS)
    partitions = serializers.ListField(child=serializers.CharField())

    class Meta:
        model = Tombstone
        fields = ["collection", *METADATA_FIELDS]


@keep_optional_properties
class OperationResultSerializer(Serializer):
    status = serializers.ChoiceField(OperationStatus.choices)
    error = ErrorSerializer(required=False)


class PushResultSerializer(Serializer):
    epoch = serializers.CharField()
    results = OperationResultSerializer(many=True)
    records = RecordSetSerializer()
    tombstones = TombstoneSerializer(many=True)


class PullQuerySerializer(Serializer):
    cursor = serializers.CharField(max_length=64, allow_blank=True, default="")


class ChangePageSerializer(Serializer):
    epoch = serializers.CharField()
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    records = RecordSetSerializer()
    tombstones = TombstoneSerializer(many=True)


class RecentQuerySerializer(Serializer):
    days = serializers.IntegerField(min_value=1, max_value=120, default=35)


class RecentRecordsSerializer(Serializer):
    records = RecordSetSerializer()


class DateRangeQuerySerializer(Serializer):
    start_date = serializers.DateField(required=False)
    end_date = serializers.DateField(required=False)
