from collections import defaultdict
from typing import Any

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsMember
from common.errors import describe_error
from common.serializers import validate_input
from sync import serializers
from sync.models import Tombstone
from sync.operations import Operation, OperationResult, OperationStatus
from sync.pushes import PushResult
from sync.registry import get_record_type
from sync.selectors import TOMBSTONE_COLUMNS_BY_WIRE_NAME, get_changes, get_recent_records
from sync.services import apply_operations

# Shared by all threads, like RecordType.serializer.
_push_serializer = serializers.PushSerializer()
_operation_serializer = serializers.OperationSerializer()


class SyncView(APIView):
    permission_classes = [IsMember]

    @extend_schema(
        operation_id="pullChanges",
        parameters=[serializers.PullQuerySerializer],
        responses=serializers.ChangePageSerializer,
    )
    @method_decorator(gzip_page)
    def get(self, request: Request) -> Response:
        """Return the records and tombstones written after the cursor, one page at a time."""
        query = validate_input(serializers.PullQuerySerializer, request.query_params)
        return Response(get_changes(member=get_request_user(request), cursor=query["cursor"]))

    @extend_schema(
        operation_id="pushOperations",
        request=serializers.PushSerializer,
        responses=serializers.PushResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Apply up to 500 operations in order, and return one result for each."""
        push = _push_serializer.run_validation(request.data)
        items = [_parse_operation(item) for item in push.pop("operations")]
        operations = [item for item in items if isinstance(item, Operation)]
        push_result = apply_operations(
            member=get_request_user(request), operations=operations, **push
        )

        applied_results = iter(push_result.results)
        results = [next(applied_results) if isinstance(item, Operation) else item for item in items]
        return Response(
            {
                "epoch": push_result.epoch,
                "results": [_serialize_result(result) for result in results],
                **_serialize_rows(push_result),
            }
        )


def _parse_operation(item: Any) -> Operation | OperationResult:
    try:
        values = _operation_serializer.run_validation(item)
    except ValidationError as error:
        return OperationResult(OperationStatus.REFUSED, error)
    values.setdefault("base_versions", [])
    return Operation(record_type=get_record_type(values.pop("collection")), **values)


def _serialize_result(result: OperationResult) -> dict[str, Any]:
    if result.error is None:
        return {"status": result.status}
    return {"status": result.status, "error": describe_error(result.error)}


def _serialize_rows(push_result: PushResult) -> dict[str, Any]:
    records = defaultdict(list)
    tombstones = []
    for (record_type, _), row in push_result.rows.items():
        if isinstance(row, Tombstone):
            columns = TOMBSTONE_COLUMNS_BY_WIRE_NAME.items()
            tombstones.append({name: getattr(row, column) for name, column in columns})
        else:
            records[record_type.collection].append(record_type.serialize_record(row))
    return {"records": records, "tombstones": tombstones}


class RecentRecordsView(APIView):
    permission_classes = [IsMember]

    @extend_schema(
        operation_id="getRecentRecords",
        parameters=[serializers.RecentQuerySerializer],
        responses=serializers.RecentRecordsSerializer,
    )
    @method_decorator(gzip_page)
    def get(self, request: Request) -> Response:
        """Return what a new phone needs for Today, ahead of the full history."""
        query = validate_input(serializers.RecentQuerySerializer, request.query_params)
        records = get_recent_records(member=get_request_user(request), day_count=query["days"])
        return Response({"records": records})
